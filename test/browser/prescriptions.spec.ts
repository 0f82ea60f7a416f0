import {HOUR, MINUTE} from '#common/domain/time';
import {copiedOn, expect, expectAccessible, test} from '#test/support/browser';
import {askOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';
import {button} from '#test/support/locators';

test('staff ask for the card, decline with a reason, undo and copy', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/prescription`);
  const desk = await open.desk('/staff/prescriptions', {
    token: admin.token,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.getByLabel('Date of birth').fill('03/04/48');
  await askOnScreen(phone, 'Ramipril 5 <mg>');
  await expect(phone.getByLabel('Date of birth')).toBeFocused();
  await expect(phone.getByRole('alert')).toContainText('which is the day and which the month');
  await expectAccessible(phone);
  await phone.getByLabel('Date of birth').fill('14.3.1948');
  await button(phone, 'Send request').click();
  await expect(desk.getByRole('tab', {name: 'Prescriptions, 1 to do'})).toBeVisible();

  await button(desk, 'Copy for your practice software').click();
  await expect.poll(() => copiedOn(desk)).toBe('Anna Berg, 14.03.1948\nRamipril 5 <mg>');
  const status = phone.getByRole('article').getByRole('status');
  await button(desk, 'Card first').click();
  await expect(status).toContainText('Please bring your insurance card to the practice first.');
  await expect(button(desk, 'Card first')).toBeHidden();

  await button(desk, 'Decline').click();
  await desk.getByRole('radio', {name: 'It is too early for a new prescription.'}).click();
  await desk.getByLabel('In your own words').fill('From 1 March.');
  await expectAccessible(desk);
  await desk.getByRole('dialog').getByRole('button', {name: 'Decline'}).click();
  await expect(status).toContainText(/Declined.*It is too early for a new prescription.\sFrom 1 March./);
  await expectAccessible(phone);
  await expectAccessible(desk);

  await desk.getByRole('radio', {name: 'Answered 1'}).click();
  await desk.getByRole('article').getByRole('button', {name: 'Undo'}).click();
  await expect(status).toContainText('The practice has your request');
});

test('a device that was away until the request expired still reads the whole answer', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/prescription`, {movableClock: true});
  await askOnScreen(phone, 'Ibuprofen 400');
  await expect(phone.getByRole('article')).toBeVisible();
  await phone.goto('/');
  await letTimePass(server, [phone], 5 * HOUR);
  const [request] = (await admin.get('/prescriptions')).items;
  await admin.patch(`/prescriptions/${request.id}`, {state: 'ready', pickup: 'paper'});

  await letTimePass(server, [phone], 19 * HOUR + MINUTE);
  await phone.goto(`/p/${code}`);
  await button(phone, 'See request').click();
  await expect(phone.getByRole('article')).toHaveText([/Ibuprofen 400.*Ready.*Collect the paper prescription/]);
});
