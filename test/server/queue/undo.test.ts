import {expect, test} from 'vitest';
import {HOUR, iso, MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

/** Anna is in Raum 1, Ben is called to Raum 2, Cem and Dora wait, and Raum 3 was marked busy by hand. */
async function midMorning() {
  const practice = await openWaitingRoom();
  const {admin, join, addRoom, addQueue, callNext, change} = practice;
  const rooms = [await addRoom('Raum 1'), await addRoom('Raum 2'), await addRoom('Raum 3'), await addRoom('Raum 4')];
  await admin.patch(`/rooms/${rooms[2]}`, {status: 'busy'});
  const patients = [];
  for (const name of ['Anna', 'Ben', 'Cem', 'Dora']) patients.push(await join(name, {presence: 'here'}));
  const [anna, ben, cem, dora] = patients;
  await callNext(rooms[0]);
  await change(anna, {state: 'in_room'});
  await callNext(rooms[1]);

  async function everything() {
    const {queues, rooms: roomList} = await admin.get('/board');
    const notices = await Promise.all(patients.map(patient => patient.notices()));
    const {items: finished} = await admin.get('/board/finished');
    return {
      queues: queues.map(queue => ({...queue, likelyAt: null, latestAt: null, waitMinutes: null})),
      roomList,
      notices,
      finished,
    };
  }
  const undo = ({undoId}) => outcome(admin.request('POST', `/undo/${undoId}`));
  return {...practice, rooms, anna, ben, cem, dora, lab: await addQueue('Labor'), everything, undo};
}

test('every board action can be undone, and leaves no trace', async () => {
  const {server, admin, queueId, rooms, lab, anna, ben, cem, dora, change, callNext, everything, undo} =
    await midMorning();
  const actions = {
    'walk-in': () => admin.post('/tickets', {queueId, patientName: 'Emil'}),
    'call that ends a visit': () => callNext(rooms[0]),
    'call that overtakes a call': () => callNext(rooms[1]),
    'call into a room held by hand': () => callNext(rooms[2]),
    'call any': () => change(dora, {state: 'called', roomId: rooms[3]}),
    'call again': () => admin.post(`${ben.path}/call-again`),
    'change room': () => change(ben, {roomId: rooms[3]}),
    'in room': () => change(ben, {state: 'in_room'}),
    done: () => change(anna, {state: 'done'}),
    'no-show': () => change(cem, {state: 'no_show'}),
    'back to waiting': () => admin.post(`${ben.path}/back-to-waiting`),
    reorder: () => change(dora, {beforeId: cem.id}),
    urgent: () => change(dora, {urgent: true}),
    details: () => change(cem, {infectious: true, note: 'Fieber', patientName: 'Cem Y.', persons: 2}),
    presence: () => change(cem, {presence: 'on_way'}),
    move: () => admin.post(`${anna.path}/move`, {queueId: lab}),
    'remove and block': () => admin.post(`${cem.path}/remove`, {block: true}),
    pause: () => admin.post(`/queues/${queueId}/pause`, {until: iso(server.clock.now() + HOUR)}),
    'move all': () => admin.post(`/queues/${queueId}/move`, {queueId: lab}),
    clear: () => admin.post(`/queues/${queueId}/clear`),
    broadcast: () => admin.post('/broadcasts', {text: 'Es dauert'}),
    'close for joining': () => admin.patch(`/queues/${queueId}`, {open: false}),
    'close the day': () => admin.post('/close-day'),
  };
  const before = await everything();
  for (const [name, action] of Object.entries(actions)) {
    const answer = await action();
    expect(await everything(), name).not.toEqual(before);
    expect(await undo(answer), name).toBe('204');
    expect(await everything(), name).toEqual(before);
  }
  await cem.device.patch(cem.path, {state: 'left'});
  expect(await outcome(cem.device.request('POST', '/tickets', {queueId, patientName: 'Cem'}))).toBe('201');
});

test('an undo never runs over what happened since, but actions can be undone in turn', async () => {
  const {cem, rooms, callNext, change, everything, undo} = await midMorning();
  const before = await everything();
  const call = await callNext(rooms[0]);
  const goneIn = await change(cem, {state: 'in_room'});
  expect(await undo(call)).toBe('409 cannot_undo');
  expect([await undo(goneIn), await undo(call), await undo(call)]).toEqual(['204', '204', '404 not_found']);
  expect(await everything()).toEqual(before);
});

test("a patient's leaving stands in an undo's way, but their having seen the call does not", async () => {
  const {cem, callNext, undo} = await midMorning();
  const first = await callNext();
  await cem.device.patch(cem.path, {callSeen: true, wantsFetching: true});
  expect(await undo(first)).toBe('204');
  expect(await cem.view()).toMatchObject({state: 'waiting', callSeen: false, wantsFetching: true});

  const second = await callNext();
  await cem.device.patch(cem.path, {state: 'left'});
  expect(await undo(second)).toBe('409 cannot_undo');
});

test('an undo gives no device a second ticket', async () => {
  const {admin, queueId, cem, ben, join, change, waiting, undo} = await midMorning();
  const cleared = await admin.post(`/queues/${queueId}/clear`);
  await join('Cem again', {}, cem.device);
  expect(await undo(cleared)).toBe('204');
  expect(await waiting()).toEqual(['Dora', 'Cem again']);

  const noShow = await change(ben, {state: 'no_show'});
  await join('Ben again', {}, ben.device);
  expect(await undo(noShow)).toBe('409 cannot_undo');
});

test('nothing returns to a deleted queue, and nothing after 30 minutes', async () => {
  const {server, admin, queueId, lab, join, callNext, undo} = await midMorning();
  const moved = await admin.post(`${(await join('Emil', {queueId: lab})).path}/move`, {queueId});
  await admin.delete(`/queues/${lab}`);
  expect(await undo(moved)).toBe('409 cannot_undo');

  const call = await callNext();
  server.clock.advance(30 * MINUTE);
  expect(await undo(call)).toBe('404 not_found');
});

test('a queue that was reopened by mistake after closing the day is open again tomorrow', async () => {
  const {server, admin, queueId, publicQueue, undo} = await midMorning();
  await admin.post('/close-day');
  expect(await undo(await admin.patch(`/queues/${queueId}`, {open: true}))).toBe('204');
  expect(await publicQueue()).toMatchObject({open: false, closedReason: 'day_closed'});
  server.clock.advance(24 * HOUR);
  expect(await publicQueue()).toMatchObject({open: true});
});

test("an undone call takes its workflows' cards with it", async () => {
  const {server, admin, code, cem, callNext, undo} = await midMorning();
  await server.drainOutbox();
  await admin.post('/workflows', {trigger: 'ticket_called', action: 'send_reminder', payload: 'insurance_card'});
  const triggers = async () =>
    (await cem.device.get(`/practices/${code}/cards`)).items.flatMap(card => card.trigger ?? []);
  const call = await callNext();
  await server.drainOutbox();
  expect(await triggers()).toEqual(['ticket_created', 'ticket_called']);
  await undo(call);
  expect(await triggers()).toEqual(['ticket_created']);
});

test('the number of a ticket that was undone, erased or deleted with its queue is not given again that day', async () => {
  const {server, admin, join, walkIns, addQueue, change} = await openWaitingRoom();
  const [undone] = await walkIns('Anna');
  await admin.post(`/undo/${undone.undoId}`);
  const erased = await join('Ben');
  await erased.device.delete('/devices/me');
  const queueId = await addQueue('Labor');
  const deleted = await change(await join('Cem', {queueId}), {state: 'no_show'});
  await admin.delete(`/queues/${queueId}`);
  const later = [await join('Dora'), await join('Emil', {queueId: await addQueue('Impfen')})];
  const tickets = [undone, erased.ticket, deleted, ...later.map(({ticket}) => ticket)];
  expect(tickets.map(ticket => ticket.number)).toEqual(['A01', 'A02', 'B01', 'A03', 'B02']);
  server.clock.advance(20 * HOUR);
  expect((await join('Finn')).ticket.number).toBe('A01');
});
