import {expect, test} from 'vitest';
import {lateMorning, tuesday} from '#test/support/lateMorning';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';

/** Ayşe's 10:00 is 15 minutes away from her home. */
async function morning(travelMinutes: number | null = 15) {
  const scene = await lateMorning(await testServer());
  const {device, path, mine, cards} = scene.ayse;
  await device.patch(path, {travelMinutes});
  return {
    ...scene,
    forecast: async () => (await mine())[0].forecast,
    advice: async () => (await cards()).filter(({bookingId}) => bookingId).map(({kind, at}) => [kind, at]),
    atDesk: async () => (await scene.admin.get('/bookings')).items.find(({id}) => id === scene.ayse.id),
  };
}

test('with no delay known, the alert fires once, in time for the appointment', async () => {
  const {server, forecast, advice, clockAt, atDesk} = await morning();
  expect(await forecast()).toBeNull();
  await clockAt('09:44');
  expect(await forecast()).toEqual({
    delayMinutes: null,
    comeAt: tuesday('10:00'),
    leaveAt: tuesday('09:45'),
    alertedAt: null,
  });
  expect(await advice()).toEqual([]);
  await clockAt('09:45');
  await server.restart();
  await clockAt('09:46');
  expect(await advice()).toEqual([['leave_now', undefined]]);
  expect((await atDesk()).excusedUntil).toBeNull();
});

test('a sure delay moves the time to leave, and the desk sees who was told', async () => {
  const {forecast, advice, clockAt, pauseUntil, atDesk} = await morning();
  await clockAt('09:30');
  await pauseUntil('10:25');
  expect(await forecast()).toMatchObject({delayMinutes: 25, comeAt: tuesday('10:22'), leaveAt: tuesday('10:07')});
  expect((await atDesk()).excusedUntil).toBe(tuesday('10:22'));
  await clockAt('10:06');
  expect(await advice()).toEqual([['leave_later', tuesday('10:07')]]);
  await clockAt('10:07');
  expect(await advice()).toEqual([['leave_now', undefined]]);
});

test('without travel minutes the delay is shown, and nobody is told to come later', async () => {
  const {forecast, advice, clockAt, pauseUntil, atDesk} = await morning(null);
  await clockAt('09:30');
  await pauseUntil('10:25');
  expect(await forecast()).toEqual({delayMinutes: 25, comeAt: tuesday('10:00'), leaveAt: null, alertedAt: null});
  expect(await advice()).toEqual([]);
  expect((await atDesk()).excusedUntil).toBeNull();
});

test('the alert is withdrawn by a long pause, and fires again when the doctor is back early', async () => {
  const {forecast, advice, clockAt, pauseUntil, atDesk} = await morning();
  await clockAt('09:45');
  await pauseUntil('10:09');
  expect(await advice()).toEqual([['leave_now', undefined]]);
  await pauseUntil('11:00');
  expect(await forecast()).toMatchObject({leaveAt: tuesday('10:42'), alertedAt: null});
  expect(await advice()).toEqual([['leave_later', tuesday('10:42')]]);
  await clockAt('10:20');
  await pauseUntil(null);
  expect(await advice()).toEqual([['leave_now', undefined]]);
  // She may have read 10:42 and put the phone away.
  expect((await atDesk()).excusedUntil).toBe(tuesday('10:57'));
});

test('whoever follows the advice checks in, goes before later bookings, and is expected by walk-ins', async () => {
  const {admin, server, queueId, ayse, book, slotAt, clockAt, pauseUntil, advice} = await morning();
  const ben = await book(slotAt('10:15'), {name: 'Ben'});
  await clockAt('09:30');
  await pauseUntil('11:00');
  await clockAt('10:10');
  await admin.post(`${ben.path}/check-in`);
  await clockAt('10:45');
  const walkIn = await server.patient().post('/tickets', {queueId, patientName: 'Carla'});
  // Two visits of 15 minutes come first.
  expect(walkIn.forecast.likely > tuesday('11:22')).toBe(true);

  await clockAt('11:00');
  const {ticketId} = await ayse.device.post(`${ayse.path}/check-in`);
  expect(await advice()).toEqual([]);
  expect((await admin.post(`/queues/${queueId}/call-next`)).id).toBe(ticketId);
});

test('a patient who waits at home past the slot can move it, and hears if the day is cancelled', async () => {
  const {admin, queueId, ayse, book, slotAt, clockAt, pauseUntil, advice} = await morning();
  const ben = await book(slotAt('10:15'), {name: 'Ben'});
  await ben.device.patch(ben.path, {travelMinutes: 5});
  await clockAt('09:30');
  await pauseUntil('11:00');
  await clockAt('10:35');

  expect(await ayse.device.patch(ayse.path, {slotId: slotAt('11:45').id})).toMatchObject({excusedUntil: null});
  expect(await advice()).toEqual([]);
  await admin.post('/slots/cancel', {queueId, from: '2027-02-02', until: '2027-02-02'});
  expect((await ben.cards()).map(({kind}) => kind)).toEqual(['cancelled']);
});

test('nobody is sent off once the day is closed', async () => {
  const {admin, forecast, advice, clockAt} = await morning();
  await clockAt('09:45');
  await admin.post('/close-day');
  expect(await forecast()).toBeNull();
  expect(await advice()).toEqual([]);
});

test('travel minutes are given once: the next booking and the ticket have them too', async () => {
  const {ayse, book, slotAt, clockAt} = await morning();
  const {device, path} = ayse;
  expect(await outcome(device.request('PATCH', path, {travelMinutes: 181}))).toBe('400 invalid_input');
  expect(await book(slotAt('11:00'), {name: 'Her son'}, device)).toMatchObject({travelMinutes: 15});
  await clockAt('09:40');
  const {ticketId} = await device.post(`${path}/check-in`);
  expect(await device.get(`/tickets/${ticketId}`)).toMatchObject({travelMinutes: 15});
});

const hoursOf = (...spans: string[]) =>
  spans.map(span => ({weekday: 2, from: span.slice(0, 5), until: span.slice(-5)}));

test.each([
  ['in a break', hoursOf('08:00-09:00', '15:00-18:00')],
  ['before the opening', hoursOf('11:00-18:00')],
  ['after closing time', hoursOf('08:00-09:00')],
])('an appointment %s keeps its time, also once it is checked in', async (_, hours) => {
  const {server, admin, queueId, ayse, forecast, clockAt} = await morning();
  await admin.patch(`/queues/${queueId}`, {hours});
  await clockAt('08:59');
  await admin.post('/tickets', {queueId, patientName: 'Ben', evenIfClosed: true, presence: 'home'});
  await clockAt('09:35');
  expect(await forecast()).toMatchObject({comeAt: tuesday('10:00'), leaveAt: tuesday('09:45')});
  expect((await forecast()).delayMinutes).toBeLessThanOrEqual(5);

  const {ticketId} = await ayse.device.post(`${ayse.path}/check-in`);
  await clockAt('09:45');
  await server.catchUp();
  const ticket = await ayse.device.get(`/tickets/${ticketId}`);
  expect(ticket).toMatchObject({calling: true, startsAt: null, alertedAt: expect.any(String)});
  expect(ticket.waitMinutes).toBeLessThanOrEqual(20);
  expect(ticket.forecast.reason?.kind ?? 'appointment').toBe('appointment');
});

test('an appointment that runs late is seen into the break, not after it', async () => {
  const {admin, queueId, forecast, clockAt, pauseUntil} = await morning();
  await admin.patch(`/queues/${queueId}`, {hours: hoursOf('08:00-10:15', '15:00-18:00')});
  await clockAt('09:30');
  await pauseUntil('10:25');
  expect(await forecast()).toMatchObject({delayMinutes: 25, leaveAt: tuesday('10:07')});
});

test('checking in before the desk has begun does not take the alert back', async () => {
  const {server, ayse, clockAt} = await morning();
  await clockAt('09:45');
  const {ticketId} = await ayse.device.post(`${ayse.path}/check-in`);
  await server.catchUp();
  expect(await ayse.device.get(`/tickets/${ticketId}`)).toMatchObject({calling: true, alertedAt: expect.any(String)});
  expect((await ayse.cards()).map(({kind}) => kind)).not.toContain('leave_later');
});

test("a patient's own lateness is not put down to the doctor", async () => {
  const {admin, queueId, forecast, clockAt} = await morning();
  await clockAt('10:15');
  await admin.post('/tickets', {queueId, patientName: 'Ben'});
  expect((await forecast()).delayMinutes).toBeNull();
  await admin.post(`/queues/${queueId}/call-next`);
  expect((await forecast()).delayMinutes).toBeNull();
});

test('whoever was checked in and then sent away is not sent off by their booking', async () => {
  const {admin, queueId, ayse, forecast, advice, clockAt} = await morning();
  await clockAt('09:35');
  await ayse.device.post(`${ayse.path}/check-in`);
  await admin.post(`/queues/${queueId}/clear`);
  await clockAt('09:45');
  expect([await forecast(), await advice()]).toEqual([null, []]);
});
