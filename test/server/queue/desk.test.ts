import {expect, test} from 'vitest';
import {HOUR, iso, MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

test('reordering moves one ticket in front of another, or last', async () => {
  const {admin, walkIns, change, waiting, addQueue, callNext} = await openWaitingRoom();
  const [anna, ben, cem] = await walkIns('Anna', 'Ben', 'Cem');
  await change(cem, {beforeId: anna.id});
  expect(await waiting()).toEqual(['Cem', 'Anna', 'Ben']);
  await change(anna, {beforeId: null});
  expect(await waiting()).toEqual(['Cem', 'Ben', 'Anna']);
  expect((await change(ben, {beforeId: ben.id})).undoId).toBeNull();

  const inLab = await admin.post('/tickets', {queueId: await addQueue('Labor'), patientName: 'Dora'});
  await callNext();
  for (const {id} of [inLab, cem]) {
    expect(await outcome(admin.request('PATCH', `/tickets/${ben.id}`, {beforeId: id}))).toBe('409 invalid_move');
  }
});

test('urgent cases go to the front in their own order, and back when they are not', async () => {
  const {walkIns, change, waiting} = await openWaitingRoom();
  const [, , cem, dora] = await walkIns('Anna', 'Ben', 'Cem', 'Dora');
  await change(dora, {urgent: true});
  await change(cem, {urgent: true});
  expect(await waiting()).toEqual(['Dora', 'Cem', 'Anna', 'Ben']);
  await change(dora, {urgent: false});
  expect(await waiting()).toEqual(['Cem', 'Anna', 'Ben', 'Dora']);
});

test('back to waiting finds the old place, also after a no-show', async () => {
  const {admin, walkIns, join, change, waiting} = await openWaitingRoom();
  await walkIns('Anna');
  const ben = await join('Ben');
  await walkIns('Cem');
  for (const state of ['called', 'no_show']) {
    await change(ben, {state});
    expect(await admin.post(`${ben.path}/back-to-waiting`)).toMatchObject({ahead: 1, calledAt: null, doneAt: null});
    expect(await waiting()).toEqual(['Anna', 'Ben', 'Cem']);
  }
  await change(ben, {state: 'no_show'});
  await join('Ben', {}, ben.device);
  expect(await outcome(admin.request('POST', `${ben.path}/back-to-waiting`))).toBe('409 active_ticket');
});

test('from the lab to the doctor, a patient keeps ticket and number', async () => {
  const {admin, queueId, join, walkIns, addQueue, addRoom, callNext, change, roomStates} = await openWaitingRoom();
  const lab = await addQueue('Labor');
  await walkIns('Anna');
  const ben = await join('Ben', {queueId: lab});
  await callNext(await addRoom('Labor'), lab);
  await change(ben, {state: 'in_room'});

  await admin.post(`${ben.path}/move`, {queueId});
  expect(await ben.view()).toMatchObject({
    number: 'B01',
    queueId,
    state: 'waiting',
    ahead: 1,
    roomName: null,
    arrived: true,
  });
  expect(await roomStates()).toEqual(['free']);
  expect(await ben.notices()).toMatchObject([{kind: 'moved_queue', text: 'Sprechstunde'}]);
  expect((await join('Cem', {queueId: lab})).ticket.number).toBe('B02');
});

test('a whole queue is moved in its order, or cleared', async () => {
  const {admin, queueId, join, walkIns, addQueue, waiting} = await openWaitingRoom();
  const other = await addQueue('Dr. Süd');
  await walkIns('Anna', 'Ben');
  const cem = await join('Cem', {queueId: other});
  expect((await admin.post(`/queues/${queueId}/move`, {queueId: other})).count).toBe(2);
  expect(await waiting(other)).toEqual(['Cem', 'Anna', 'Ben']);

  expect((await admin.post(`/queues/${other}/clear`)).count).toBe(3);
  expect(await cem.view()).toMatchObject({state: 'left', endReason: 'queue_cleared'});
  expect(await cem.notices()).toMatchObject([{kind: 'queue_cleared'}]);
  expect((await admin.get('/board/finished')).items).toHaveLength(3);
});

test('a broadcast reaches those who wait, as text or as a preset', async () => {
  const {admin, queueId, join, walkIns, addQueue, callNext} = await openWaitingRoom();
  const [called, ben, inLab] = [
    await join('Anna'),
    await join('Ben'),
    await join('Cem', {queueId: await addQueue('Labor')}),
  ];
  await walkIns('Dora');
  await callNext();
  expect((await admin.post('/broadcasts', {queueId, text: 'Bitte <Maske> tragen'})).count).toBe(1);
  expect((await admin.post('/broadcasts', {preset: 'emergency_delay', minutes: 20})).count).toBe(2);
  expect(await ben.notices()).toMatchObject([{text: 'Bitte <Maske> tragen'}, {preset: 'emergency_delay', minutes: 20}]);
  expect([(await called.notices()).length, (await inLab.notices()).length]).toEqual([0, 1]);
  for (const body of [{}, {preset: 'emergency_delay'}, {text: ' '}]) {
    expect(await outcome(admin.request('POST', '/broadcasts', body))).toBe('400 invalid_input');
  }
});

test('a pause holds back the forecast, and ends by time, by hand or by a call', async () => {
  const {server, admin, queueId, join, callNext, publicQueue} = await openWaitingRoom();
  const anna = await join('Anna');
  const inMinutes = minutes => iso(server.clock.now() + minutes * MINUTE);
  const pause = until => admin.request('POST', `/queues/${queueId}/pause`, {until});
  const until = inMinutes(30);
  await pause(until);
  const {pausedUntil, forecast} = await anna.view();
  expect(pausedUntil).toBe(until);
  expect(Date.parse(forecast.likely)).toBeGreaterThan(Date.parse(until) - MINUTE);

  const callByName = async () => admin.patch((await join('Ben')).path, {state: 'called'});
  for (const end of [() => server.clock.advance(30 * MINUTE), () => pause(null), callByName, () => callNext()]) {
    expect((await publicQueue()).pausedUntil).not.toBeNull();
    await end();
    expect(await publicQueue()).toMatchObject({pausedUntil: null, open: true});
    await pause(inMinutes(30));
  }
  for (const minutes of [-1, 24 * 60])
    expect((await pause(inMinutes(minutes))).body.fields.until.code).toBe('pause_not_today');
});

test('closing the day sends away those who wait, and the queues open again tomorrow', async () => {
  const {server, admin, join, callNext, publicQueue} = await openWaitingRoom();
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  await callNext();
  expect((await admin.post('/close-day')).count).toBe(1);
  expect((await anna.view()).state).toBe('called');
  expect(await ben.view()).toMatchObject({state: 'left', endReason: 'day_closed'});
  expect(await ben.notices()).toMatchObject([{kind: 'day_closed'}]);
  expect(await publicQueue()).toMatchObject({open: false, closedReason: 'day_closed'});
  server.clock.set('2027-02-02T03:00:00Z');
  expect((await publicQueue()).open).toBe(true);
});

test('a blocked device is refused for 24 hours', async () => {
  const {server, admin, queueId, join} = await openWaitingRoom();
  const prank = await join('Donald Duck');
  await admin.post(`${prank.path}/remove`, {block: true});
  expect(await prank.view()).toMatchObject({state: 'left', endReason: 'removed'});
  const joinAgain = () => outcome(prank.device.request('POST', '/tickets', {queueId, patientName: 'Daisy'}));
  server.clock.advance(23 * HOUR);
  expect(await joinAgain()).toBe('403 device_blocked');
  server.clock.advance(HOUR);
  expect(await joinAgain()).toBe('201');
});

test('a date of birth in the future is refused, on a new ticket and on an edited one', async () => {
  const {admin, queueId, walkIn} = await openWaitingRoom();
  const birthDate = '14.03.2048';
  const {id} = await walkIn('Anna');
  for (const {body} of [
    await admin.request('POST', '/tickets', {queueId, patientName: 'Ben', birthDate}),
    await admin.request('PATCH', `/tickets/${id}`, {birthDate}),
  ]) {
    expect(body.fields).toEqual({birthDate: {code: 'born_in_future'}});
  }
});

test('a call changes only its own row of the board', async () => {
  const {admin, join, walkIns, addQueue, callNext} = await openWaitingRoom();
  await walkIns('Anna', 'Ben', 'Cem');
  await join('Dora', {queueId: await addQueue('Labor'), presence: 'here'});
  const board = await admin.watch('board');
  const before = await board.until(view => view.queues.length === 2);
  await callNext();
  const after = await board.until(view => view.queues[0].called.length === 1);
  expect(after.queues[0].waiting).toEqual(before.queues[0].waiting.slice(1));
  expect(after.queues[1].waiting).toEqual(before.queues[1].waiting);
});

test('a checked-in booking becomes next at its time, with nothing written in between', async () => {
  const {server, admin, queueId, walkIns, waiting, callNext} = await openWaitingRoom();
  await walkIns('Anna', 'Ben');
  const bookedFor = Date.parse('2027-02-01T08:20:00Z');
  const series = {from: '2027-02-01', until: '2027-02-01', weekdays: [1], startTime: '09:20', endTime: '09:30'};
  const [slot] = (await admin.post('/slots/series', {...series, queueId, minutes: 10})).items;
  const booking = await admin.post(`/slots/${slot.id}/book`, {name: 'Cem'});
  await admin.post(`/bookings/${booking.id}/check-in`);
  expect(await waiting()).toEqual(['Anna', 'Ben', 'Cem']);
  server.clock.set(bookedFor);
  expect(await waiting()).toEqual(['Cem', 'Anna', 'Ben']);
  expect((await callNext()).patientName).toBe('Cem');
});
