import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

async function booked() {
  const calendar = await openCalendar(await testServer());
  const slots = await calendar.addSlots();
  return {...calendar, slots, slot: `/slots/${slots[0].id}`, anna: await calendar.book(slots[0], {name: 'Anna'})};
}

test("cancelling Anna's booking or slot leaves Ben's alone, and names him", async () => {
  const {admin, book, calendar, slots, slot, anna} = await booked();
  await anna.device.delete(`${slot}/booking`);
  await book(slots[0], {name: 'Ben'});
  const shown = {booking: {id: anna.id}};
  const refusal = {status: 409, body: {code: 'changed_meanwhile', current: {booking: {name: 'Ben'}}}};
  expect(await admin.request('DELETE', `${slot}/booking`, {shown})).toMatchObject(refusal);
  expect(await admin.request('PATCH', slot, {state: 'cancelled', shown})).toMatchObject(refusal);
  expect((await calendar())[0]).toMatchObject({state: 'booked', booking: {name: 'Ben'}});
});

test('a booking that has moved is not moved, checked in or cancelled by someone who saw its old time', async () => {
  const {server, admin, book, slots, slot, anna} = await booked();
  const {device, path, id, start} = anna;
  await admin.patch(path, {slotId: slots[1].id});
  await book(slots[0], {name: 'Her son'}, device);
  server.clock.set('2027-02-02T07:45:00Z');

  const [shown, move] = [{start}, {slotId: slots[2].id}];
  expect(await outcome(admin.request('PATCH', path, {...move, shown}))).toBe('409 changed_meanwhile');
  expect(await outcome(admin.request('POST', `${path}/check-in`, {shown}))).toBe('409 changed_meanwhile');
  expect(await outcome(device.request('PATCH', path, {...move, ifSequence: 0}))).toBe('409 booking_moved');
  expect(await outcome(device.request('DELETE', `${slot}/booking?bookingId=${id}&ifSequence=0`))).toBe(
    '409 booking_moved',
  );
  expect(await outcome(device.request('DELETE', `${slot}/booking?bookingId=${id}`))).toBe('404 not_found');
  expect(await anna.mine()).toMatchObject([{name: 'Her son'}, {name: 'Anna', slotId: slots[1].id, state: 'booked'}]);
});

test('an old Undo does not take a newer check-in back', async () => {
  const {server, admin, anna} = await booked();
  server.clock.set('2027-02-02T07:45:00Z');
  const checkIn = `${anna.path}/check-in`;
  const {ticketId} = await admin.post(checkIn);
  await anna.device.patch(`/tickets/${ticketId}`, {state: 'left'});
  await anna.device.post(checkIn);
  expect(await outcome(admin.request('DELETE', checkIn, {shown: {ticketId}}))).toBe('409 changed_meanwhile');
});

test('a day is not cancelled over a booking that the desk had not seen', async () => {
  const {admin, book, queueId, slots, anna} = await booked();
  const ben = await book(slots[1], {name: 'Ben'});
  const days = {queueId, from: '2027-02-02', until: '2027-02-02'};
  const both = {bookingIds: [anna.id, ben.id].sort()};
  expect(await admin.request('POST', '/slots/cancel', {...days, shown: {bookingIds: [anna.id]}})).toMatchObject({
    status: 409,
    body: {code: 'changed_meanwhile', current: both},
  });
  expect(await admin.post('/slots/cancel', {...days, shown: both})).toMatchObject({bookings: 2});
});
