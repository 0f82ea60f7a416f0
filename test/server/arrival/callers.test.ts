import {expect, test} from 'vitest';
import {MINUTE} from '#common/domain/time';
import {openWaitingRoom} from '#test/support/waitingRoom';

/** Frau Roth has phoned, is first in line, and should be rung. */
async function withCaller(details = {}) {
  const room = await openWaitingRoom();
  const body = {queueId: room.queueId, patientName: 'Frau Roth', phone: '040 123456', presence: 'home'};
  const caller = await room.admin.post('/tickets', {...body, ...details});
  await room.server.catchUp();
  return {...room, caller, nextName: async () => (await room.callNext()).patientName};
}

test('a caller is passed over until rung, and then for the length of her journey', async () => {
  const {server, caller, walkIns, nextName, row, change} = await withCaller({travelMinutes: 20});
  await walkIns('Ben', 'Cem', 'Dora');
  server.clock.advance(30 * MINUTE);
  expect(await nextName()).toBe('Ben');
  expect(await row(caller)).toMatchObject({ahead: 0, passedOver: true, ringNow: true});

  await change(caller, {rung: true});
  server.clock.advance(19 * MINUTE);
  expect(await nextName()).toBe('Cem');
  server.clock.advance(MINUTE);
  expect(await nextName()).toBe('Frau Roth');
});

test('also without travel minutes, and for someone who never said that they are here', async () => {
  const {caller, join, nextName, change} = await withCaller();
  await join('Ben');
  await join('Cem');
  expect(await nextName()).toBe('Ben');
  await change(caller, {rung: true});
  expect(await nextName()).toBe('Frau Roth');
});

test('and for someone who is still on the way', async () => {
  const {join, nextName} = await withCaller();
  await join('Ben', {travelMinutes: 5, presence: 'on_way'});
  expect(await nextName()).toBe('Ben');
});

test('called for want of anyone else, she is still to be rung', async () => {
  const {caller, callNext, change} = await withCaller();
  expect(await callNext()).toMatchObject({id: caller.id, ringNow: true});
  expect((await change(caller, {rung: true})).ringNow).toBe(false);
});

test('the desk is asked to ring again about a long pause, and once more when it ends', async () => {
  const {server, admin, queueId, caller, row, change} = await withCaller({travelMinutes: 20});
  await change(caller, {rung: true});
  await admin.post(`/queues/${queueId}/pause`, {until: '2027-02-01T09:30:00Z'});
  await server.catchUp();
  expect(await row(caller)).toMatchObject({ringNow: false, ringAboutDelay: true});
  expect(await change(caller, {rung: true})).toMatchObject({ringNow: false, ringAboutDelay: false});

  server.clock.set('2027-02-01T09:10:00Z');
  await server.catchUp();
  expect(await row(caller)).toMatchObject({ringNow: true, ringAboutDelay: false});
});

test('also when the desk has marked her as on the way', async () => {
  const {server, admin, queueId, caller, row, change} = await withCaller({travelMinutes: 20});
  await change(caller, {rung: true, presence: 'on_way'});
  await admin.post(`/queues/${queueId}/pause`, {until: '2027-02-01T09:30:00Z'});
  await server.catchUp();
  expect((await row(caller)).ringAboutDelay).toBe(true);
});
