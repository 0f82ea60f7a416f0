import {expect, test} from 'vitest';
import {openCalendar} from '#test/support/appointments';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

const waiting = async admin =>
  (await admin.get('/tickets')).items.filter(({state}) => state === 'waiting').map(ticket => ticket.patientName);

test('a patient checks in from 30 minutes before: behind those who wait until the time, then next', async () => {
  const {server, admin, queueId, addSlots, book} = await openCalendar(await testServer());
  const {device, path} = await book((await addSlots())[0]);
  server.clock.set('2027-02-02T07:29:00Z');
  expect(await outcome(device.request('POST', `${path}/check-in`))).toBe('409 check_in_early');
  for (const patientName of ['Anna', 'Ben']) await admin.post('/tickets', {queueId, patientName});

  server.clock.set('2027-02-02T07:30:00Z');
  const {state, ticketId} = await device.post(`${path}/check-in`);
  expect(state).toBe('checked_in');
  expect(await device.get(`/tickets/${ticketId}`)).toMatchObject({state: 'waiting', ahead: 2});
  expect((await admin.post(`${path}/check-in`)).ticketId).toBe(ticketId);
  expect(await waiting(admin)).toEqual(['Anna', 'Ben', 'Ayşe Yılmaz']);

  server.clock.set('2027-02-02T08:00:00Z');
  expect((await admin.post(`/queues/${queueId}/call-next`)).id).toBe(ticketId);
});

test('staff check in all day, also into a closed queue; a very late patient has to ask them', async () => {
  const {server, admin, queueId, addSlots, book} = await openCalendar(await testServer());
  const slots = await addSlots();
  const {device, path} = await book(slots[0]);
  expect(await outcome(admin.request('POST', `${path}/check-in`))).toBe('409 check_in_early');
  await admin.patch(`/queues/${queueId}`, {open: false});
  server.clock.set('2027-02-02T08:31:00Z');
  expect(await outcome(device.request('POST', `${path}/check-in`))).toBe('409 check_in_late');
  const {ticketId} = await admin.post(`${path}/check-in`);
  expect(await device.get(`/tickets/${ticketId}`)).toMatchObject({state: 'waiting'});
  expect(await outcome(admin.request('PATCH', path, {slotId: slots[3].id}))).toBe('409 booking_begun');
});

test('staff take a check-in back, until the ticket is called', async () => {
  const {server, admin, queueId, addSlots, book} = await openCalendar(await testServer());
  const {path, mine, cards} = await book((await addSlots())[0]);
  await server.drainOutbox();
  server.clock.set('2027-02-02T07:45:00Z');
  await admin.post(`${path}/check-in`);
  await server.drainOutbox();
  await admin.delete(`${path}/check-in`);
  expect(await waiting(admin)).toEqual([]);
  expect(await mine()).toMatchObject([{state: 'booked', ticketId: null}]);
  expect((await cards()).map(card => card.trigger)).not.toContain('ticket_created');

  await admin.post(`${path}/check-in`);
  await admin.post(`/queues/${queueId}/call-next`);
  expect(await outcome(admin.request('DELETE', `${path}/check-in`))).toBe('409 booking_begun');
  expect(await mine()).toMatchObject([{state: 'checked_in'}]);
});

/** A patient who has just checked in, a quarter of an hour before the first of four slots. */
async function checkedIn() {
  const calendar = await openCalendar(await testServer());
  const slots = await calendar.addSlots();
  const booking = await calendar.book(slots[0]);
  calendar.server.clock.set('2027-02-02T07:45:00Z');
  const {ticketId} = await booking.device.post(`${booking.path}/check-in`);
  const names = async () => (await calendar.admin.get('/tickets')).items.map(ticket => ticket.patientName);
  return {...calendar, ...booking, slots, names, ticketId, ticket: `/tickets/${ticketId}`};
}

const ENDINGS = {
  left: ({device, ticket}) => device.patch(ticket, {state: 'left'}),
  missed: ({admin, ticket}) => admin.patch(ticket, {state: 'no_show'}),
  cleared: ({admin, queueId}) => admin.post(`/queues/${queueId}/clear`),
  async 'lost in a restore'({server, ticketId}) {
    await server.services.database.db.deleteFrom('tickets').where('id', '=', ticketId).execute();
    await server.restart();
  },
};

test.each(Object.keys(ENDINGS))('a booking whose ticket was %s can be checked in, moved and cancelled', async how => {
  const scene = await checkedIn();
  const {device, path, mine, slots, names, free} = scene;
  await ENDINGS[how](scene);
  expect(await mine()).toMatchObject([{state: 'booked', ticketId: null}]);

  const {ticketId} = await device.post(`${path}/check-in`);
  expect(await device.get(`/tickets/${ticketId}`)).toMatchObject({state: 'waiting'});
  expect(await names()).toEqual(['Ayşe Yılmaz']);

  await ENDINGS[how]({...scene, ticketId, ticket: `/tickets/${ticketId}`});
  expect(await device.patch(path, {slotId: slots[2].id})).toMatchObject({state: 'booked', slotId: slots[2].id});
  await device.delete(`/slots/${slots[2].id}/booking`);
  expect(await free()).toHaveLength(4);
  expect(await names()).toEqual([]);
});

test('a booking follows its ticket back to waiting and to the end of the visit', async () => {
  const {server, admin, ticket, ticketId, mine} = await checkedIn();
  const {undoId} = await admin.patch(ticket, {state: 'no_show'});
  await admin.post(`/undo/${undoId}`);
  expect(await mine()).toMatchObject([{state: 'checked_in', ticketId, visited: false}]);
  for (const state of ['called', 'done']) await admin.patch(ticket, {state});
  expect(await mine()).toMatchObject([{state: 'checked_in', visited: true}]);
  server.clock.set('2027-02-03T08:00:00Z');
  expect(await mine()).toMatchObject([{state: 'checked_in', visited: true}]);
});

test('whoever was seen and waits for the lab has had their appointment, however that wait ends', async () => {
  const {admin, device, path, ticket, slots, mine, names} = await checkedIn();
  const lab = await admin.post('/queues', {name: 'Labor'});
  await admin.patch(ticket, {state: 'called'});
  await admin.post(`${ticket}/move`, {queueId: lab.id, thenBack: true});
  expect(await outcome(admin.request('DELETE', `${path}/check-in`))).toBe('409 booking_begun');
  expect(await outcome(device.request('DELETE', `/slots/${slots[0].id}/booking`))).toBe('409 booking_begun');
  expect(await names()).toEqual(['Ayşe Yılmaz']);
  expect(await mine()).toMatchObject([{state: 'checked_in', visited: false}]);
  await admin.post('/close-day');
  expect(await mine()).toMatchObject([{state: 'checked_in', visited: true}]);
});

test('a visit that ended in the lab stays over when the lab is deleted', async () => {
  const {admin, device, path, ticket, mine} = await checkedIn();
  const lab = await admin.post('/queues', {name: 'Labor'});
  await admin.post(`${ticket}/move`, {queueId: lab.id});
  for (const state of ['called', 'done']) await admin.patch(ticket, {state});
  await admin.delete(`/queues/${lab.id}`);
  expect(await mine()).toMatchObject([{state: 'checked_in', visited: true}]);
  await device.post(`${path}/check-in`);
  expect((await admin.get('/tickets')).items).toEqual([]);
});

test('Delete my data after a check-in frees the slot', async () => {
  const {device, calendar, names} = await checkedIn();
  await device.delete('/devices/me');
  expect((await calendar())[0]).toMatchObject({state: 'free', booking: null});
  expect(await names()).toEqual([]);
});

test.each(['device', 'admin'])('cancelling just after a check-in takes the name off the board (%s)', async who => {
  const scene = await checkedIn();
  await scene[who].delete(`/slots/${scene.slotId}/booking`);
  expect(await scene.names()).toEqual([]);
  expect(await scene.free()).toHaveLength(4);
});

test('once the patient is called, neither booking nor slot can be cancelled', async () => {
  const {admin, device, ticket, slotId, calendar} = await checkedIn();
  await admin.patch(ticket, {state: 'called'});
  expect(await outcome(device.request('DELETE', `/slots/${slotId}/booking`))).toBe('409 booking_begun');
  expect(await outcome(admin.request('PATCH', `/slots/${slotId}`, {state: 'cancelled'}))).toBe('409 booking_begun');
  expect((await calendar())[0]).toMatchObject({state: 'booked', booking: {state: 'checked_in'}});
});
