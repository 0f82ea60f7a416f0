import {expect, test} from 'vitest';
import {MINUTE} from '#common/domain/time';
import {EVERY_DAY} from '#test/support/appointments';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

const MONDAY = '2027-02-01';
const names = (count: number) => Array.from({length: count}, (_, place) => `Walk-in ${place}`);

async function slotsToday({admin, queueId}, startTime: string, endTime: string) {
  const series = {queueId, from: MONDAY, until: MONDAY, weekdays: EVERY_DAY, startTime, endTime, minutes: 10};
  return (await admin.post('/slots/series', series)).items;
}

test('the headline is the formula while no known fact is against it', async () => {
  const {admin, queueId, join, walkIns, callNext, publicQueue} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {avgMinutes: 12});
  await walkIns(...names(3));
  expect(await publicQueue()).toMatchObject({etaMinutes: 36, waitMinutes: 36, vague: false});
  const anna = await join('Anna');
  expect(anna.ticket.waitMinutes).toBe(36);
  await callNext();
  expect((await anna.view()).waitMinutes).toBe(24);
});

test('at 14:35 it counts from the first call at 16:00', async () => {
  const {server, admin, queueId, join, row, publicQueue} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 1, from: '16:00', until: '18:00'}], earlyJoinMinutes: 90});
  server.clock.set(`${MONDAY}T13:35:00Z`);
  expect(await publicQueue()).toMatchObject({etaMinutes: 0, waitMinutes: 85});
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  expect(await row(anna)).toMatchObject({etaMinutes: 0, waitMinutes: 85});
  expect(ben.ticket).toMatchObject({etaMinutes: 10, waitMinutes: expect.closeTo(95, -1)});
});

test('a short break counts, though the visit in progress adds more', async () => {
  const {server, admin, queueId, join, walkIns, callNext} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {avgMinutes: 30});
  await walkIns(...names(3));
  await callNext();
  await admin.post(`/queues/${queueId}/pause`, {until: new Date(server.clock.now() + 15 * MINUTE)});
  const {waitMinutes, forecast} = (await join('Anna')).ticket;
  expect(waitMinutes).toBe(Math.ceil((Date.parse(forecast.likely) - server.clock.now()) / MINUTE));
  expect(waitMinutes).toBeGreaterThan(70);
});

test('at 10:59 the 11:00 appointment reads minutes, whoever stands in front', async () => {
  const room = await openWaitingRoom();
  const {server} = room;
  const [slot] = await slotsToday(room, '11:00', '11:10');
  const device = server.patient();
  const booking = await device.post(`/slots/${slot.id}/book`, {name: 'Anna'});
  server.clock.set(`${MONDAY}T09:59:00Z`);
  await room.walkIns(...names(9));
  const {ticketId} = await device.post(`/bookings/${booking.id}/check-in`);
  const {ahead, etaMinutes, waitMinutes} = await device.get(`/tickets/${ticketId}`);
  expect([ahead, etaMinutes]).toEqual([9, 90]);
  expect(waitMinutes).toBeLessThanOrEqual(12);
});

test('a booked-out morning says that there is no telling, and sends nobody off until there is', async () => {
  const room = await openWaitingRoom();
  const {server, admin, code, join, walkIns, publicQueue} = room;
  const slots = await slotsToday(room, '09:10', '13:00');
  for (const {id} of slots) await admin.post(`/slots/${id}/book`, {name: 'Booked'});
  await walkIns('Ben', 'Cem');
  expect(await publicQueue()).toMatchObject({open: true, vague: true});

  const anna = await join('Anna', {travelMinutes: 30});
  await server.catchUp();
  expect(await anna.view()).toMatchObject({alertedAt: null, forecast: {vague: true, leaveAt: null}});
  expect((await anna.device.get(`/practices/${code}/cards`)).items.map(({kind}) => kind)).not.toContain('leave_now');

  for (const {id} of slots) await admin.delete(`/slots/${id}/booking`);
  server.clock.advance(MINUTE);
  await server.catchUp();
  expect(await anna.view()).toMatchObject({alertedAt: expect.any(String), forecast: {vague: false}});
});

test('a waiting patient changes the size of their party, which those behind see', async () => {
  const {join, callNext} = await openWaitingRoom();
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  const resize = persons => outcome(anna.device.request('PATCH', anna.path, {persons}));
  expect([await resize(3), await resize(5)]).toEqual(['200', '400 invalid_input']);
  expect(await ben.view()).toMatchObject({ahead: 3, waitMinutes: 30});
  await callNext();
  expect([await resize(3), await resize(1)]).toEqual(['200', '409 invalid_move']);
});

test.each([0, 1, 20_000, 59_999])('a break that ends %i ms after the minute is in the headline', async extra => {
  const {server, admin, queueId, join} = await openWaitingRoom();
  const anna = await join('Anna');
  const until = new Date(Date.parse('2027-02-01T08:30:00Z') + extra);
  server.clock.set('2027-02-01T08:01:00Z');
  await admin.post(`/queues/${queueId}/pause`, {until});
  const {waitMinutes, forecast} = await anna.view();
  expect([waitMinutes >= 29, forecast.reason.kind]).toEqual([true, 'break']);
});
