import {openCalendar} from '#test/support/appointments';
import {chooseAndName} from '#test/support/bookingScreens';
import {expect, test} from '#test/support/browser';
import {button, heading} from '#test/support/locators';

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
