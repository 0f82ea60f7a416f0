import {expect, test} from 'vitest';
import {MINUTE} from '#common/domain/time';
import {callStands} from '#server/features/queue/tickets/calls';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

test('Call next needs no body and no room, and says when nobody waits', async () => {
  const {admin, queueId, walkIns} = await openWaitingRoom();
  await walkIns('Anna');
  const press = () => admin.request('POST', `/queues/${queueId}/call-next`);
  expect(await press()).toMatchObject({status: 200, body: {state: 'called', roomName: null}});
  expect(await outcome(press())).toBe('409 queue_empty');
});

test.each(['done', 'no_show', 'left', 'back-to-waiting', 'remove'])('a call holds its room until %s', async end => {
  const {admin, join, callNext, addRoom, change, roomStates} = await openWaitingRoom();
  const anna = await join('Anna');
  await callNext(await addRoom('Raum 1'));
  expect(await roomStates()).toEqual(['busy']);
  if (end === 'left') await anna.device.patch(anna.path, {state: end});
  else if (end === 'done' || end === 'no_show') await change(anna, {state: end});
  else await admin.post(`${anna.path}/${end}`);
  expect(await roomStates()).toEqual(['free']);
});

test('the next call into a room ends the visit there, but only asks about one who was merely called', async () => {
  const {admin, walkIns, callNext, addRoom, change, row, roomStates} = await openWaitingRoom();
  const [anna, ben, cem] = await walkIns('Anna', 'Ben', 'Cem');
  const room = await addRoom('Raum 1');
  await callNext(room);
  await change(anna, {state: 'in_room'});
  await callNext(room);
  expect(await row(anna)).toMatchObject({state: 'done', doneAt: expect.any(String)});

  await callNext(room);
  expect(await row(ben)).toMatchObject({state: 'called', overtaken: true});
  expect((await row(cem)).overtaken).toBe(false);
  await change(ben, {state: 'no_show'});
  expect(await roomStates()).toEqual(['busy']);
  expect((await admin.get('/queues')).items[0].lastRoomId).toBe(room);
});

test('a change of room frees the old one and calls the patient anew', async () => {
  const {server, admin, join, callNext, addRoom, change, roomStates} = await openWaitingRoom();
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  const [first, second] = [await addRoom('Raum 1'), await addRoom('Raum 2')];
  const call = await callNext(first);
  await anna.device.patch(anna.path, {callSeen: true});
  server.clock.advance(MINUTE);

  const changed = await change(anna, {roomId: second});
  expect(changed).toMatchObject({state: 'called', roomName: 'Raum 2', calledAt: call.calledAt, callSeen: false});
  expect(changed.lastCalledAt > call.lastCalledAt).toBe(true);
  expect(await roomStates()).toEqual(['free', 'busy']);
  expect(await outcome(admin.request('PATCH', ben.path, {roomId: first}))).toBe('409 invalid_move');

  await admin.delete(`/rooms/${second}`);
  expect(await anna.view()).toMatchObject({state: 'called', roomName: null});
});

test('staff are warned 10 minutes after a call, and Call again starts the time anew', async () => {
  const {server, admin, join, callNext, row} = await openWaitingRoom();
  const anna = await join('Anna');
  await callNext();
  await anna.device.patch(anna.path, {callSeen: true});
  server.clock.advance(8 * MINUTE);
  expect(await row(anna)).toMatchObject({unanswered: false, callSeen: true});
  server.clock.advance(2 * MINUTE);
  expect((await row(anna)).unanswered).toBe(true);
  expect(await admin.post(`${anna.path}/call-again`)).toMatchObject({unanswered: false, callSeen: false});
});

test('a desk that was slower is told so', async () => {
  const {admin, walkIns, callNext, row} = await openWaitingRoom();
  const [anna] = await walkIns('Anna');
  await callNext();
  const late = admin.request('PATCH', `/tickets/${anna.id}`, {state: 'no_show', ifState: 'waiting'});
  expect(await outcome(late)).toBe('409 ticket_changed');
  expect((await row(anna)).state).toBe('called');
});

test('someone who cannot be here yet is passed over for someone who is, and keeps their place', async () => {
  const {server, join, walkIns, callNext, row} = await openWaitingRoom();
  const anna = await join('Anna', {travelMinutes: 20, presence: 'on_way'});
  await walkIns('Ben', 'Cem');
  expect((await row(anna)).cannotBeHereYet).toBe(true);
  expect((await callNext()).patientName).toBe('Ben');
  expect(await anna.view()).toMatchObject({passedOver: true, ahead: 0});
  server.clock.advance(20 * MINUTE);
  expect(await callNext()).toMatchObject({patientName: 'Anna', passedOver: false});
});

test('the desk is prompted to ring a caller whose time to leave has come', async () => {
  const {server, admin, queueId, change, row} = await openWaitingRoom();
  const caller = await admin.post('/tickets', {queueId, patientName: 'Anna', phone: '040 1234', travelMinutes: 20});
  await server.catchUp();
  expect(await row(caller)).toMatchObject({presence: 'home', ringNow: true});
  expect((await change(caller, {rung: true})).ringNow).toBe(false);
});

test('a call that was undone no longer stands, also once the patient is called again', async () => {
  const {server, id, admin, walkIns, callNext} = await openWaitingRoom();
  await walkIns('Anna');
  const stands = call =>
    server.services.store.read(id, scope => callStands(scope, {ticketId: call.id, callRev: call.rev}));
  const first = await callNext();
  expect(await stands(first)).toBe(true);
  await admin.post(`/undo/${first.undoId}`);
  expect(await stands(first)).toBe(false);
  const second = await callNext();
  expect([await stands(first), await stands(second)]).toEqual([false, true]);
});
