import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {expect, test} from '#test/support/browser';
import {conversation, cutOffApi, storedOn, writeOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';
import {button} from '#test/support/locators';

const TEXT = 'Are my blood results back?';

test('a cached message expires on a device that stayed offline', async ({open, server}) => {
  const {code} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`, {movableClock: true});
  await writeOnScreen(phone, TEXT, 'Anna Berg');
  await expect(conversation(phone).getByText(/· Sent$/)).toBeVisible();
  await expect.poll(() => phone.evaluate(() => localStorage.views)).toContain(TEXT);

  await cutOffApi(phone);
  await phone.reload();
  await letTimePass(server, [phone], 23 * HOUR);
  await expect(phone.getByText(/^Offline, updated/)).toBeVisible();
  await expect(conversation(phone).getByText(TEXT)).toBeVisible();

  await letTimePass(server, [phone], HOUR + MINUTE);
  // Staff may have read it meanwhile.
  await expect(phone.getByText('No longer with the practice')).toBeVisible();
  await expect(phone.getByText(TEXT)).toHaveCount(0);
  await expect.poll(() => phone.evaluate(() => localStorage.views)).not.toContain(TEXT);

  await letTimePass(server, [phone], 13 * DAY);
  await expect.poll(() => storedOn(phone)).not.toContain(TEXT);
});

test("on a family's phone, each person's unread messages are reported and put away apart", async ({open, server}) => {
  const {code} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`, {movableClock: true});
  await writeOnScreen(phone, 'She has a cough', 'Mia Roth');
  await button(phone, 'More').click();
  await phone.getByRole('menuitem', {name: 'Not Mia Roth?'}).click();
  await writeOnScreen(phone, TEXT, 'Eva Roth');
  await expect(conversation(phone).getByText(/· Sent$/)).toHaveCount(2);

  await letTimePass(server, [phone], DAY + MINUTE);
  const notices = phone.getByRole('article');
  await expect(notices).toHaveText([/For Mia Roth.*Expired/, /For Eva Roth.*Expired/]);
  await button(phone, 'Dismiss').first().click();
  await expect(notices).toHaveText([/For Eva Roth/]);
});
