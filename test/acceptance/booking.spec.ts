import {openCalendar} from '../support/appointments';
import {chooseAndName, heading} from '../support/bookingScreens';
import {expect, test} from '../support/browser';
import {button} from '../support/patientScreens';

test('8. Booking race', async ({open, server}) => {
  const {code, addSlots, calendar} = await openCalendar(server);
  await addSlots({endTime: '09:15'});
  const names = ['Anna Berg', 'Ben Roth'];
  const phones = await Promise.all(names.map(() => open.phone(`/p/${code}/book`)));
  await Promise.all(phones.map((page, index) => chooseAndName(page, '09:00', names[index])));

  await Promise.all(phones.map(page => button(page, 'Confirm booking').click()));

  await expect.poll(async () => (await calendar())[0].state).toBe('booked');
  const winner = names.indexOf((await calendar())[0].booking.name);
  await expect(heading(phones[winner], 'Appointment booked')).toBeVisible();
  await expect(heading(phones[1 - winner], 'Slot just taken')).toBeVisible();
});

test('9. Reminder', async ({open, server}) => {
  const {code, admin, addSlots, book} = await openCalendar(server);
  const {device, cards} = await book((await addSlots())[0]);
  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId});
  const reminder = page.getByText('Please bring your insurance card and referral', {exact: true});
  // Booking sends the same reminder, which must not be taken for the one of the day before.
  await button(page, /^Dismiss: Please bring/).click();
  await expect(reminder).toBeHidden();

  const desk = await open.desk('/staff/appointments', {token: admin.token});
  await button(desk, 'More calendar actions').click();
  await desk.getByRole('menuitem', {name: 'Send tomorrow’s reminders now'}).click();

  await expect(reminder).toBeVisible();
  await expect(page.getByText('For your appointment tomorrow at 09:00')).toBeVisible();
  expect(await cards()).toMatchObject([{trigger: 'slot_tomorrow', kind: 'insurance_card_and_referral'}]);
});
