import {openCalendar} from '#test/support/appointments';
import {expect, test} from '#test/support/browser';
import {button} from '#test/support/locators';

test('9. Reminder', async ({open, server}) => {
  const {code, admin, addSlots, book} = await openCalendar(server);
  const {device, cards} = await book((await addSlots())[0]);
  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId});
  const reminder = page.getByText('Please bring your insurance card and referral', {exact: true});
  // Booking sends the same reminder, which must not be taken for the one of the day before.
  await button(page, /^Dismiss: Please bring/).click();
  await expect(reminder).toBeHidden();

  const desk = await open.desk('/staff/settings/workflows', {token: admin.token});
  await button(desk, 'Send tomorrow’s reminders now').click();

  await expect(desk.getByText('Reminders sent: 1.')).toBeVisible();
  await expect(reminder).toBeVisible();
  await expect(page.getByText('For your appointment tomorrow at 09:00')).toBeVisible();
  expect(await cards()).toMatchObject([{trigger: 'slot_tomorrow', kind: 'insurance_card_and_referral'}]);
});
