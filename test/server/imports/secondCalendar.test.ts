import {expect, test} from 'vitest';
import {tokenOf} from '#common/domain/practice/personalLink';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';

async function twoCalendars() {
  const calendar = await openCalendar(await testServer());
  const {admin} = calendar;
  await admin.put('/second-calendar', {isOn: true});
  const list = async () => (await admin.get('/second-calendar')).items;
  const tick = (id: string, {queueId, start, minutes}, isEntered = true) =>
    admin.put(`/second-calendar/${id}`, {queueId, start, minutes, isEntered});
  return {...calendar, slots: await calendar.addSlots(), list, tick};
}

test('an online booking, its move and its cancellation are each listed until they are ticked', async () => {
  const {admin, slots, book, list, tick, queueId} = await twoCalendars();
  await admin.post(`/slots/${slots[3].id}/book`, {name: 'By phone'});
  const booking = await book(slots[0]);
  expect(await list()).toMatchObject([{entered: null, booking: {name: 'Ayşe Yılmaz'}}]);
  await tick(booking.id, slots[0]);
  expect(await list()).toEqual([]);

  await booking.device.patch(booking.path, {slotId: slots[1].id});
  expect(await list()).toMatchObject([{entered: {start: slots[0].start}, booking: {start: slots[1].start}}]);
  await tick(booking.id, slots[1]);

  await booking.device.delete(booking.path);
  const cancelled = [{id: booking.id, booking: null, entered: {queueId, start: slots[1].start, minutes: 15}}];
  expect(await list()).toEqual(cancelled);
  await tick(booking.id, slots[1], false);
  expect(await list()).toEqual([]);
  await tick(booking.id, slots[1]);
  expect(await list()).toEqual(cancelled);
});

test('a tick for a time that the patient has just left lists the move', async () => {
  const {slots, book, list, tick} = await twoCalendars();
  const booking = await book(slots[0]);
  await booking.device.patch(booking.path, {slotId: slots[1].id});
  await tick(booking.id, slots[0]);
  expect(await list()).toMatchObject([{entered: {start: slots[0].start}, booking: {start: slots[1].start}}]);
});

test("a desk's booking is listed once its patient cancels it by link, and nothing once it is past", async () => {
  const {server, admin, code, slots, list} = await twoCalendars();
  const booking = await admin.post(`/slots/${slots[0].id}/book`, {name: 'By phone'});
  const device = server.patient();
  await device.post(`/practices/${code}/claims`, {token: tokenOf(booking)});
  await device.delete(`/bookings/${booking.id}`);
  expect(await list()).toMatchObject([{booking: null, entered: {start: slots[0].start}}]);
  server.clock.set(slots[1].start);
  expect(await list()).toEqual([]);
});
