import {expect, test} from 'vitest';
import {minutesWaited} from '#common/domain/queue/waited';
import {MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

/** Anna, who has a phone, is called to the doctor's room. The others wait. */
async function withAnnaCalled(...others: string[]) {
  const practice = await openWaitingRoom();
  const {admin, queueId} = practice;
  await admin.patch(`/queues/${queueId}`, {name: 'Dr. Albers', avgMinutes: 10});
  const lab = (await admin.post('/queues', {name: 'Labor', avgMinutes: 5})).id;
  const [room, labRoom] = [await admin.post('/rooms', {name: 'Raum 1'}), await admin.post('/rooms', {name: 'Raum 2'})];
  const anna = await practice.join('Anna');
  const waiting = await practice.walkIns(...others);
  const next = (queue = queueId, {id: roomId} = room, more = {}) =>
    admin.post(`/queues/${queue}/next-visit`, {roomId, ...more});
  await next();
  return {
    ...practice,
    ...{lab, room, labRoom, anna, next, others: waiting},
    view: ({id} = room) => admin.get(`/queues/${queueId}/room?roomId=${id}`),
    sendOn: ({id}: {id: string} = anna, to = lab) => admin.post(`/tickets/${id}/move`, {queueId: to, thenBack: true}),
  };
}

test('Done, call next is one write, which one undo takes back', async () => {
  const {admin, next, view, anna, row, roomStates} = await withAnnaCalled('Ben');
  expect(await view()).toMatchObject({present: {patientName: 'Anna'}, next: {patientName: 'Ben'}, waiting: 1});

  const {ended, called, undoId} = await next();
  expect([ended.state, called.patientName, called.roomName]).toEqual(['done', 'Ben', 'Raum 1']);
  await admin.post(`/undo/${undoId}`);
  expect((await row(anna)).state).toBe('called');
  expect(await view()).toMatchObject({present: {patientName: 'Anna'}, next: {patientName: 'Ben'}});

  await next();
  expect(await next()).toMatchObject({ended: {patientName: 'Ben'}, called: null});
  expect(await roomStates()).toEqual(['free', 'free']);
});

test('a queue keeps its room when the one who was called there is sent on', async () => {
  const {admin, queueId, room, labRoom, sendOn, next} = await withAnnaCalled('Ben');
  const lastRoom = async () => (await admin.get('/queues')).items.find(({id}) => id === queueId).lastRoomId;
  await sendOn();
  expect(await lastRoom()).toBe(room.id);
  await next(queueId, labRoom);
  expect(await lastRoom()).toBe(labRoom.id);
});

test('it ends no visit but the one that was shown', async () => {
  const {admin, queueId, room, next, anna, waiting} = await withAnnaCalled('Ben', 'Cem');
  await next();
  const body = {roomId: room.id, shown: {presentId: anna.id}};
  expect(await outcome(admin.request('POST', `/queues/${queueId}/next-visit`, body))).toBe('409 changed_meanwhile');
  expect(await waiting()).toEqual(['Cem']);
});

test('someone who was already called to the room comes next, and nobody else is called', async () => {
  const {change, anna, others, room, next, waiting} = await withAnnaCalled('Ben', 'Cem');
  await change(others[0], {state: 'called', roomId: room.id});
  await change(anna, {state: 'in_room'});
  expect(await next()).toMatchObject({ended: {patientName: 'Anna'}, called: {patientName: 'Ben'}});
  expect(await waiting()).toEqual(['Cem']);
});

test.each(['Done', 'the next call'])('%s in the lab returns a patient to the front', async end => {
  const {admin, lab, labRoom, anna, others, sendOn, next, view, change, waiting, row, server} = await withAnnaCalled(
    'Ben',
    'Cem',
    'Dora',
  );
  await sendOn();
  await admin.post('/tickets', {queueId: lab, patientName: 'Emil'});
  await change(others[2], {urgent: true});
  expect((await view()).away).toMatchObject([{patientName: 'Anna', returnsTo: 'Dr. Albers'}]);
  await next(lab, labRoom);
  await change(anna, {state: 'in_room'});
  server.clock.advance(4 * MINUTE);

  const {undoId} = await (end === 'Done'
    ? change(anna, {state: 'done'})
    : admin.post(`/queues/${lab}/call-next`, {roomId: labRoom.id}));
  expect(await waiting()).toEqual(['Dora', 'Anna', 'Ben', 'Cem']);
  const back = await row(anna);
  expect([back.backFrom, minutesWaited(back, Date.parse(back.waitingSince) + 3 * MINUTE)]).toEqual(['Labor', 3]);
  expect((await anna.view()).afterwards).toBeUndefined();
  expect(await anna.notices()).toMatchObject([{kind: 'moved_queue', text: 'Dr. Albers'}]);

  await admin.post(`/undo/${undoId}`);
  expect(await row(anna)).toMatchObject({state: 'in_room', queueId: lab, returnsTo: 'Dr. Albers'});
});

test('the forecast counts those who will come back, and the phone names their turn', async () => {
  const {admin, anna, others, sendOn, next, row, lab, queueId} = await withAnnaCalled('Ben', 'Cem', 'Dora', 'Emil');
  const turnOfLast = async () => Date.parse((await row(others[3])).forecast.likely);
  const {undoId} = await admin.post(`/tickets/${anna.id}/move`, {queueId: lab});
  const withoutReturn = await turnOfLast();
  await admin.post(`/undo/${undoId}`);
  await sendOn();
  expect(await turnOfLast()).toBeGreaterThan(withoutReturn + 4 * MINUTE);

  await next(queueId);
  const {afterwards, forecast} = await anna.view();
  expect(afterwards.queueName).toBe('Dr. Albers');
  expect(Date.parse(afterwards.likely)).toBeGreaterThanOrEqual(Date.parse(forecast.likely) + 5 * MINUTE);
  expect(Date.parse(afterwards.likely)).toBeLessThan(Date.parse((await row(others[2])).forecast.likely));
});

test('in a shared queue they are left for the room that sent them', async () => {
  const {admin, queueId, lab, labRoom, anna, sendOn, change, view} = await withAnnaCalled('Ben');
  await admin.patch(`/queues/${queueId}`, {doctors: 2});
  await sendOn();
  await admin.post(`/queues/${lab}/call-next`, {});
  await change(anna, {state: 'done'});
  expect([(await view()).next.patientName, (await view(labRoom)).next.patientName]).toEqual(['Anna', 'Ben']);
});

test('the lab may send them on in turn, and a queue that was deleted is left out', async () => {
  const {admin, queueId, lab, anna, sendOn, change} = await withAnnaCalled();
  const ecg = (await admin.post('/queues', {name: 'EKG'})).id;
  await sendOn();
  const early = admin.request('POST', `/tickets/${anna.id}/move`, {queueId: ecg, thenBack: true});
  expect(await outcome(early)).toBe('409 invalid_move');
  await change(anna, {state: 'called'});
  expect((await sendOn(anna, ecg)).returnsTo).toBe('Labor');
  await admin.delete(`/queues/${lab}`);
  await change(anna, {state: 'called'});
  expect(await change(anna, {state: 'done'})).toMatchObject({state: 'waiting', queueId, backFrom: 'EKG'});
});

test('a guessed room may hold only the patient whom that desk called', async () => {
  const {admin, queueId, room, anna} = await withAnnaCalled('Ben', 'Cem', 'Dora');
  const callAfter = (roomFreeExcept: string | null) =>
    admin.request('POST', `/queues/${queueId}/call-next`, {roomId: room.id, roomFreeExcept});
  expect(await outcome(callAfter(null))).toBe('409 room_occupied');
  const {body: ben} = await callAfter(anna.id);
  expect(await outcome(callAfter(anna.id))).toBe('409 room_occupied');
  expect(await outcome(callAfter(ben.id))).toBe('200');
});

test('a call to the lab gives the desk that sent the patient there no claim to the room that they left', async () => {
  const {admin, queueId, room, lab, labRoom, anna, sendOn, next} = await withAnnaCalled('Ben', 'Cem');
  await sendOn();
  await next();
  await next(lab, labRoom);
  const guess = {roomId: room.id, roomFreeExcept: anna.id};
  expect(await outcome(admin.request('POST', `/queues/${queueId}/call-next`, guess))).toBe('409 room_occupied');
});
