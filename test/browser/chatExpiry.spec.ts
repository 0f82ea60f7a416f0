import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {expect, test} from '#test/support/browser';
import {conversation, cutOffApi, storedOn, writeOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';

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
