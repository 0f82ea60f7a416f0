import {expect, test} from 'vitest';
import {whoWaits} from '#common/contract/desk';
import {HOUR, iso} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

async function twoRooms() {
  const practice = await openWaitingRoom();
  const {admin, addRoom, join} = practice;
  const rooms = [await addRoom('Raum 1'), await addRoom('Raum 2')];
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  return {
    ...practice,
    rooms,
    anna,
    ben,
    states: async () => (await admin.get('/tickets')).items.map(({state}) => state),
    undo: ({undoId}) => outcome(admin.request('POST', `/undo/${undoId}`)),
  };
}

test('no action of the slower desk runs over what the quicker one did', async () => {
  const {server, admin, queueId, rooms, anna, ben, addQueue, callNext, change, row} = await twoRooms();
  const lab = await addQueue('Labor');
  const beforeTheCall = whoWaits([anna, ben]);
  const {state, roomId} = await callNext(rooms[0]);
  await change(anna, {state: 'in_room'});
  await admin.post(`/queues/${queueId}/pause`, {until: iso(server.clock.now() + HOUR)});
  const shown = {state, queueId, roomId};
  const late: [string, string, object][] = [
    ['POST', `${anna.path}/move`, {queueId: lab, shown}],
    ['POST', `${anna.path}/back-to-waiting`, {shown}],
    ['POST', `${anna.path}/remove`, {shown}],
    ['POST', `${anna.path}/call-again`, {shown}],
    ['PATCH', anna.path, {roomId: rooms[1], shown}],
    ['POST', `/queues/${queueId}/move`, {queueId: lab, shown: beforeTheCall}],
    ['POST', `/queues/${queueId}/clear`, {shown: beforeTheCall}],
    ['POST', '/close-day', {shown: beforeTheCall}],
    ['POST', `/queues/${queueId}/pause`, {until: null, shown: {pausedUntil: null}}],
    ['PATCH', `/rooms/${rooms[0]}`, {status: 'free', shown: {ticketId: null}}],
  ];
  for (const [method, path, body] of late) {
    expect(await outcome(admin.request(method, path, body)), path).toBe('409 changed_meanwhile');
  }
  expect(await row(anna)).toMatchObject({state: 'in_room', queueId, roomId});
  expect(await admin.post(`/queues/${queueId}/clear`, {shown: whoWaits([ben])})).toMatchObject({count: 1});
});

test('a second patient goes into a room only as the visit there ends, and one undo takes both back', async () => {
  const {admin, rooms, anna, ben, callNext, change, states, undo} = await twoRooms();
  await callNext(rooms[0]);
  await callNext(rooms[0]);
  await change(ben, {state: 'in_room', endsVisitOf: null});
  expect((await admin.request('PATCH', anna.path, {state: 'in_room', endsVisitOf: null})).body).toMatchObject({
    code: 'room_occupied',
    details: {ticketId: ben.id, number: 'A02', room: 'Raum 1'},
  });
  for (const agreement of [{endsVisitOf: ben.id}, {}]) {
    const goneIn = await change(anna, {state: 'in_room', ...agreement});
    expect(await states()).toEqual(['in_room', 'done']);
    await undo(goneIn);
    expect(await states()).toEqual(['called', 'in_room']);
  }

  await change(anna, {state: 'in_room', roomId: rooms[1], endsVisitOf: null});
  const across = admin.request('PATCH', anna.path, {roomId: rooms[0], endsVisitOf: null});
  expect(await outcome(across)).toBe('409 room_occupied');
});

test('an undo of Done puts nobody back into a room that has been taken', async () => {
  const {rooms, anna, ben, callNext, change, states, undo} = await twoRooms();
  await callNext(rooms[0]);
  await change(anna, {state: 'in_room'});
  const done = await change(anna, {state: 'done'});
  await callNext(rooms[0]);
  expect(await undo(done)).toBe('409 room_occupied');
  await change(ben, {state: 'in_room'});
  expect(await undo(done)).toBe('409 room_occupied');
  await change(ben, {roomId: rooms[1]});
  expect(await undo(done)).toBe('204');
  expect(await states()).toEqual(['in_room', 'in_room']);
});

test('Delete my data frees the room of someone who was only called, and not one that they are in', async () => {
  const {rooms, anna, ben, join, callNext, change, states, roomStates} = await twoRooms();
  await callNext(rooms[0]);
  await change(anna, {state: 'in_room'});
  await callNext(rooms[1]);
  for (const {device} of [anna, ben]) await device.delete('/devices/me');
  expect([await states(), await roomStates()]).toEqual([[], ['busy', 'free']]);

  const cem = await join('Cem');
  await callNext(rooms[0]);
  await change(cem, {state: 'done'});
  expect(await roomStates()).toEqual(['free', 'free']);
});

test('what the board closed or marked busy is open and free the next day; the switch in Settings lasts', async () => {
  const {server, admin, code, queueId, rooms, addQueue, roomStates, undo} = await twoRooms();
  const lab = await addQueue('Labor');
  const reasons = async () => (await server.nobody.get(`/practices/${code}`)).queues.map(one => one.closedReason);
  const closeToday = () => admin.patch(`/queues/${queueId}`, {open: false, onlyToday: true});
  await undo(await closeToday());
  expect(await reasons()).toEqual([null, null]);
  await closeToday();
  await admin.patch(`/queues/${queueId}`, {open: true});
  expect(await reasons()).toEqual([null, null]);

  expect(await closeToday()).toMatchObject({open: false});
  await admin.patch(`/queues/${lab}`, {open: false});
  await admin.patch(`/rooms/${rooms[0]}`, {status: 'busy'});
  server.clock.set('2027-02-02T02:59:00Z');
  expect([await reasons(), await roomStates()]).toEqual([
    ['day_closed', 'switched_off'],
    ['busy', 'free'],
  ]);
  server.clock.advance(HOUR);
  expect([await reasons(), await roomStates()]).toEqual([
    [null, 'switched_off'],
    ['free', 'free'],
  ]);
});

test('hours for all queues reach every queue or none', async () => {
  const {admin, queueId} = await openWaitingRoom();
  const lab = await admin.post('/queues', {name: 'Labor'});
  const from = (time: string) => [{weekday: 1, from: time, until: '12:00'}];
  const hoursOfAll = async () => (await admin.get('/queues')).items.map(({hours}) => hours);
  const setAll = (labHours: object[]) =>
    admin.request('PUT', '/hours', {
      hours: from('08:00'),
      earlyJoinMinutes: 0,
      autoClose: true,
      shown: {queues: {[queueId]: {hours: []}, [lab.id]: {hours: labHours}}},
    });
  await admin.patch(`/queues/${lab.id}`, {hours: from('07:00')});

  expect(await outcome(setAll([]))).toBe('409 changed_meanwhile');
  expect(await hoursOfAll()).toEqual([[], from('07:00')]);
  await setAll(from('07:00'));
  expect(await hoursOfAll()).toEqual([from('08:00'), from('08:00')]);
});
