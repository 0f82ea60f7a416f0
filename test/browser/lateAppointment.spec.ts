import {expect, expectAccessible, test} from '#test/support/browser';
import {lateMorning} from '#test/support/lateMorning';
import {button} from '#test/support/locators';

test('a booked patient waits out a delay at home, and is still first on arriving', async ({open, server}) => {
  const {admin, code, queueId, ayse, book, slotAt, clockAt, pauseUntil} = await lateMorning(server);
  const ben = await book(slotAt('10:15'), {name: 'Ben Roth'});
  await clockAt('09:30');
  const page = await open.phone(`/p/${code}`, {deviceId: ayse.device.deviceId});
  const shown = (text: string) => expect(page.getByRole('main').getByText(text)).toBeVisible();
  await shown('No delay is known for your 10:00.');

  await pauseUntil('10:25');
  await shown('Your 10:00 is running about 25 minutes late.');
  await shown('Be at the practice by 10:00.');
  await button(page, /^Your next appointment/).click();
  await button(page, 'Add travel time').click();
  await page.getByLabel('How many minutes does it take you to get there?').fill('15');
  await button(page, 'Save').click();
  await shown('Leave at 10:07.');
  await server.catchUp();
  await shown('You keep your turn.');
  await expectAccessible(page);
  const desk = await open.desk('/staff', {token: admin.token});
  await expect(desk.getByText('Told of the delay, due by 10:22')).toBeVisible();

  await clockAt('10:07');
  await shown('Leave now.');
  await pauseUntil('10:50');
  await shown('Leave at 10:32.');
  await admin.post(`${ben.path}/check-in`);
  await clockAt('10:32');
  await shown('Leave now.');

  await clockAt('10:50');
  await button(page, 'Check in').click();
  await page.waitForURL('**/wait/*');
  await admin.post(`/queues/${queueId}/call-next`);
  await shown('Please come to reception');
});

test('the time to leave, and its withdrawal, reach a booked patient on any screen', async ({open, server}) => {
  const {code, ayse, clockAt, pauseUntil} = await lateMorning(server);
  await ayse.device.patch(ayse.path, {travelMinutes: 15});
  await clockAt('09:30');
  const page = await open.phone(`/p/${code}`, {deviceId: ayse.device.deviceId});
  await expect(page.getByText('Leave at 09:45.')).toBeVisible();
  await button(page, /^Chat/).click();
  await page.getByLabel('Your message').fill('Half a sentence');

  await clockAt('09:45');
  await expect(button(page, 'My appointments')).toBeVisible();
  await pauseUntil('11:00');
  await expect(page.getByText('No need to leave yet').first()).toBeVisible();
  await clockAt('10:42');
  await button(page, 'My appointments').click();
  await expect(page.getByRole('main').getByText('Leave now.')).toBeVisible();
  await page.goBack();
  await expect(page.getByLabel('Your message')).toHaveValue('Half a sentence');
});
