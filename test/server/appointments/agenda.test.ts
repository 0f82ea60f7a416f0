import {expect, test} from 'vitest';
import {openCalendar, TUESDAY} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

const at = (time: string, day = TUESDAY) => `${day}T${time}:00.000Z`;

async function openDesk() {
  const calendar = await openCalendar(await testServer());
  const {admin, queueId} = calendar;
  const visit = (start: string, more = {}) => ({queueId, start, minutes: 15, name: 'Karl Roth', ...more});
  const agenda = () => admin.get(`/agenda?from=${TUESDAY}&until=${TUESDAY}`);
  const stretches = async () => (await agenda()).stretches.map(({state, minutes}) => `${minutes} ${state}`);
  return {...calendar, visit, agenda, stretches};
}

test('a day of five-minute slots is a few stretches', async () => {
  const {addSlots, book, agenda, stretches} = await openDesk();
  const slots = await addSlots({startTime: '08:00', endTime: '18:00', minutes: 5});
  await book(slots[12]);
  expect(await stretches()).toEqual(['60 free', '5 booked', '535 free']);
  expect((await agenda()).bookings).toMatchObject([{name: 'Ayşe Yılmaz', start: at('08:00')}]);
});

test('a run keeps its time of day across the clock change, and is booked whole or not at all', async () => {
  const {admin, queueId, addSlots, book, visit} = await openDesk();
  const slots = await addSlots({from: '2027-03-22', until: '2027-04-05', weekdays: [1]});
  const {start} = slots[0];
  const {items} = await admin.get(`/agenda/repeats?queueId=${queueId}&start=${start}&minutes=15&everyDays=7&count=2`);
  expect(items).toEqual([
    {day: '2027-03-29', start: null},
    {day: '2027-04-05', start: at('07:00', '2027-04-05')},
  ]);
  const run = visit(start, {repeats: [items[1].start], squeeze: true});
  const other = await book(slots[4]);
  expect(await outcome(admin.request('POST', '/bookings', run))).toBe('409 slot_taken');
  expect((await admin.get('/bookings')).items).toHaveLength(1);
  await other.device.delete(other.path);
  expect((await admin.post('/bookings', run)).items).toHaveLength(2);
});

test('a checked-in visit can grow but not move, and a correction reaches its ticket', async () => {
  const {server, admin, addSlots, visit, stretches} = await openDesk();
  await addSlots();
  const [{id}] = (await admin.post('/bookings', visit(at('08:00'), {phone: '040 123456'}))).items;
  server.clock.set(at('07:50'));
  const {ticketId} = await admin.post(`/bookings/${id}/check-in`);
  expect(await outcome(admin.request('POST', `/bookings/${id}/move`, {start: at('08:30')}))).toBe('409 booking_begun');
  expect(await admin.post(`/bookings/${id}/move`, {minutes: 20})).toMatchObject({state: 'checked_in', minutes: 20});
  expect(await stretches()).toEqual(['30 booked', '30 free']);

  const corrected = await admin.patch(`/bookings/${id}/details`, {name: 'Carl Roth', phone: ''});
  expect(corrected).toMatchObject({name: 'Carl Roth', phone: null, minutes: 20});
  expect(await admin.get(`/tickets/${ticketId}`)).toMatchObject({patientName: 'Carl Roth', phone: null});
});

test('blocking spares bookings, and a cancellation can block its time', async () => {
  const {admin, queueId, addSlots, book, free, stretches, untold} = await openDesk();
  const {path} = await book((await addSlots())[1]);
  const time = {queueId, start: at('08:00'), minutes: 45};
  expect(await admin.post('/slots/block', {...time, blocked: true})).toEqual({slots: 2});
  expect(await stretches()).toEqual(['15 cancelled', '15 booked', '15 cancelled', '15 free']);
  await admin.post(`${path}/block`);
  expect(await stretches()).toEqual(['45 cancelled', '15 free']);
  expect(await untold()).toHaveLength(1);
  await admin.post('/slots/block', {...time, blocked: false});
  expect(await free()).toHaveLength(4);
});
