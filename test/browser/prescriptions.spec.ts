import {HOUR, MINUTE} from '#common/domain/time';
import {expect, expectAccessible, test} from '#test/support/browser';
import {askOnScreen, letTimePass, storedOn, writeOnScreen} from '#test/support/chatScreens';
import {button} from '#test/support/locators';

const WEEKDAYS = [1, 2, 3, 4, 5].map(weekday => ({weekday, from: '08:00', until: '17:00'}));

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
  expect(await desk.evaluate(() => navigator.clipboard.readText())).toBe('Anna Berg, 14.03.1948\nRamipril 5 <mg>');
  const status = phone.getByRole('article').getByRole('status');
  await button(desk, 'Card first').click();
  await expect(status).toContainText('Please bring your insurance card to the practice first.');

  await button(desk, 'Decline').click();
  await desk.getByRole('radio', {name: 'It is too early for a new prescription.'}).click();
  await desk.getByLabel('In your own words').fill('From 1 March.');
  await expectAccessible(desk);
  await desk.getByRole('dialog').getByRole('button', {name: 'Decline'}).click();
  await expect(status).toContainText(/Declined.*It is too early for a new prescription.\sFrom 1 March./);
  await expectAccessible(phone);
  await expectAccessible(desk);

  await desk.getByRole('article').getByRole('button', {name: 'Undo'}).click();
  await expect(status).toContainText('The practice has your request');
});

test('on a Friday evening the patient is warned, and keeps a draft until Monday', async ({open, server}) => {
  server.clock.set('2027-02-05T18:00:00Z');
  const {code, queueId, admin} = await server.createPractice();
  await admin.patch(`/queues/${queueId}`, {hours: WEEKDAYS});
  const phone = await open.phone(`/p/${code}/prescription`, {movableClock: true});
  await expect(phone.getByText(/closed until Monday, 8 February 2027, 08:00/)).toBeVisible();
  await askOnScreen(phone, 'Ibuprofen 400');
  await button(phone, 'Keep as draft').click();

  await phone.goto(`/p/${code}/chat`);
  await writeOnScreen(phone, 'A question', 'Anna Berg');
  await expect(phone.getByRole('dialog')).toContainText('deleted after 24 hours');
  await button(phone, 'Keep as draft').click();
  expect([(await admin.get('/prescriptions')).items, (await admin.get('/threads')).items]).toEqual([[], []]);

  await letTimePass(server, [phone], 62 * HOUR);
  await phone.reload();
  await expect(phone.getByLabel('Your message')).toHaveValue('A question');
  await phone.goto(`/p/${code}/prescription`);
  await expect(phone.getByLabel('Which medicine do you need?')).toHaveValue('Ibuprofen 400');
  await button(phone, 'Send request').click();
  await button(phone, 'Ask for another').click();
  await expect(phone.getByLabel('Which medicine do you need?')).toHaveValue('');
  await expect(phone.getByLabel('What is the patient’s name?')).toHaveValue('Anna Berg');
});

test('a request that expires unanswered leaves the patient a receipt and staff a count', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/prescription`, {movableClock: true});
  const desk = await open.desk('/staff/prescriptions', {token: admin.token});
  await expect(phone.getByText('What you send is kept for 24 hours.')).toBeVisible();
  await askOnScreen(phone, 'Ibuprofen 400');
  await expect(phone.getByRole('article')).toBeVisible();
  await letTimePass(server, [phone], 22.5 * HOUR);
  await desk.reload();
  await expect(desk.getByText('1 h left')).toBeVisible();

  await letTimePass(server, [phone], 2 * HOUR);
  await phone.goto(`/p/${code}`);
  await expect(phone.getByText('Expired, please send again')).toBeVisible();
  await expect.poll(() => storedOn(phone)).not.toContain('Ibuprofen');
  await expectAccessible(phone);
  await button(phone, 'Dismiss').click();
  await expect(phone.getByText('Expired, please send again')).toHaveCount(0);

  await expect(desk.getByText('1 request expired unanswered')).toBeVisible();
  await button(desk, 'Noted').click();
  await expect(desk.getByText('1 request expired unanswered')).toHaveCount(0);
});

test('a device that was away until the request expired still learns its last status', async ({open, server}) => {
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
  await expect(phone.getByText('Last status: Ready')).toBeVisible();
  await expect(phone.getByText('Expired, please send again')).toHaveCount(0);
});
