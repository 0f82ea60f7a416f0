import {expect, test} from 'vitest';
import {TICKET_STATES} from '#common/domain/queue/states';
import {HOUR, MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

test('a patient joins, moves up live, and is called into a room', async () => {
  const {admin, queueId, join, walkIns, callNext, addRoom, change, publicQueue} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {avgMinutes: 12});
  await walkIns('Anna', 'Ben', 'Cem');
  expect(await publicQueue()).toMatchObject({open: true, length: 3, etaMinutes: 36});

  const dora = await join('Dora');
  expect(dora.ticket).toMatchObject({number: 'A04', state: 'waiting', ahead: 3, etaMinutes: 36, roomName: null});
  const {earliest, likely, latest, leaveAt} = dora.ticket.forecast;
  expect([earliest <= likely, likely <= latest, leaveAt]).toEqual([true, true, null]);

  const live = await dora.device.watch(`tickets/${dora.id}`);
  expect((await callNext()).patientName).toBe('Anna');
  expect(await live.until(view => view.ahead === 2)).toMatchObject({etaMinutes: 24});
  await change(dora, {state: 'called', roomId: await addRoom('Raum 2')});
  expect(await live.until(view => view.state === 'called')).toMatchObject({
    roomName: 'Raum 2',
    ahead: 0,
    forecast: null,
  });
});

test('staff can make the allowed moves and no others', async () => {
  const {admin, join, change} = await openWaitingRoom();
  const ways = {
    waiting: [],
    called: ['called'],
    in_room: ['called', 'in_room'],
    done: ['called', 'done'],
    no_show: ['no_show'],
  };
  const allowed = [];
  for (const from of TICKET_STATES) {
    for (const to of TICKET_STATES) {
      const patient = await join('Anna');
      if (from === 'left') await patient.device.patch(patient.path, {state: 'left'});
      else for (const state of ways[from]) await change(patient, {state});
      const {status, body} = await admin.request('PATCH', patient.path, {state: to});
      if (from === to) expect([status, body.undoId]).toEqual([200, null]);
      else if (status === 200) allowed.push(`${from}>${body.state}`);
      else expect([status, body.code]).toEqual([409, 'invalid_move']);
    }
  }
  expect(allowed).toEqual([
    'waiting>called',
    'waiting>no_show',
    'called>in_room',
    'called>done',
    'called>no_show',
    'in_room>done',
  ]);
});

test('a patient may leave and tell where they are, and nothing else', async () => {
  const {join, change, row} = await openWaitingRoom();
  const anna = await join('Anna', {travelMinutes: 10});
  const patch = body => outcome(anna.device.request('PATCH', anna.path, body));
  for (const body of [{state: 'called'}, {beforeId: null}, {urgent: true}, {roomId: null}, {note: 'x'}]) {
    expect(await patch(body)).toBe('403 forbidden');
  }
  for (const travelMinutes of [-1, 181, 1.5]) expect(await patch({travelMinutes})).toBe('400 invalid_input');

  await patch({presence: 'on_way', wantsFetching: true});
  expect(await row(anna)).toMatchObject({presence: 'on_way', arrived: false, wantsFetching: true});
  await patch({arrived: true});
  expect(await row(anna)).toMatchObject({presence: 'here', arrived: true});
  await patch({arrived: false});
  expect((await row(anna)).presence).toBe('home');

  await change(anna, {state: 'called'});
  await change(anna, {state: 'in_room'});
  expect(await patch({state: 'left'})).toBe('409 invalid_move');
});

test('a device holds one active ticket in a practice, and may join again after leaving', async () => {
  const {server, code, join, addQueue} = await openWaitingRoom();
  const anna = await join('Anna');
  const current = await anna.device.watch(`practices/${code}/ticket`);
  await current.until(view => view.ticket?.id === anna.id);
  expect(
    await anna.device.request('POST', '/tickets', {queueId: await addQueue('Labor'), patientName: 'Anna'}),
  ).toMatchObject({status: 409, body: {code: 'active_ticket', details: {ticketId: anna.id}}});
  await anna.device.post('/tickets', {queueId: (await server.createPractice()).queueId, patientName: 'Anna'});

  expect(await anna.device.patch(anna.path, {state: 'left'})).toMatchObject({state: 'left', endReason: 'by_patient'});
  await current.until(view => view.ticket === null);
  expect((await join('Anna', {}, anna.device)).ticket.number).toBe('A02');
});

test('what belongs to someone else is not found', async () => {
  const {server, admin, queueId, join} = await openWaitingRoom();
  const anna = await join('Anna');
  const other = await server.createPractice();
  const theirRoom = await other.admin.post('/rooms', {name: 'Raum 1'});
  const theirTicket = await other.admin.post('/tickets', {queueId: other.queueId, patientName: 'Ben'});
  const answers = await Promise.all([
    server.patient().request('GET', anna.path),
    server.patient().request('PATCH', anna.path, {state: 'left'}),
    server.patient().request('POST', `${anna.path}/let-one-ahead`),
    server.patient().request('POST', '/tickets', {queueId: 'none', patientName: 'Cem'}),
    other.admin.request('GET', anna.path),
    other.admin.request('PATCH', anna.path, {state: 'called'}),
    other.admin.request('POST', `/queues/${queueId}/call-next`),
    other.admin.request('POST', '/tickets', {queueId, patientName: 'Cem', evenIfClosed: true}),
    admin.request('POST', `/queues/${queueId}/call-next`, {roomId: theirRoom.id}),
    admin.request('PATCH', anna.path, {beforeId: theirTicket.id}),
    admin.request('POST', `${anna.path}/move`, {queueId: other.queueId}),
    admin.request('POST', `/undo/${theirTicket.undoId}`),
  ]);
  expect(answers.map(({status}) => status)).toEqual(answers.map(() => 404));
  expect((await anna.view()).state).toBe('waiting');
});

test("a patient's view holds nothing that is for staff only", async () => {
  const {join, change} = await openWaitingRoom();
  const anna = await join('Anna');
  await change(anna, {infectious: true, needsFetching: true, note: 'Husten', urgent: true});
  expect(JSON.stringify(await anna.view())).not.toMatch(
    /Anna|Husten|infectious|needsFetching|urgent|deviceRef|unanswered/,
  );
});

test('persons count as ahead, and doctors divide the minutes', async () => {
  const {admin, queueId, join} = await openWaitingRoom();
  await join('Familie Weiß', {persons: 4});
  await join('Ben');
  const cem = await join('Cem');
  expect(cem.ticket).toMatchObject({ahead: 5, etaMinutes: 50});
  await admin.patch(`/queues/${queueId}`, {doctors: 3});
  expect(await cem.view()).toMatchObject({ahead: 5, etaMinutes: 17});
  expect(await outcome(admin.request('POST', '/tickets', {queueId, patientName: 'Dora', persons: 5}))).toBe(
    '400 invalid_input',
  );
});

test("from the third visit on, the day's mean replaces the setting without overwriting it", async () => {
  const {server, admin, join, walkIns, callNext, change} = await openWaitingRoom();
  await walkIns('A', 'B', 'C', 'D', 'E');
  const last = await join('F');
  const etas = [];
  for (const minutes of [4, 5, 9]) {
    const called = await callNext();
    server.clock.advance(minutes * MINUTE);
    await change(called, {state: 'done'});
    etas.push((await last.view()).etaMinutes);
  }
  expect(etas).toEqual([40, 30, 12]);
  expect((await admin.get('/queues')).items[0].avgMinutes).toBe(10);
});

test('at 04:00 the day ends, without waiting for a job', async () => {
  const {server, admin, join, callNext, addRoom, roomStates, publicQueue} = await openWaitingRoom();
  const [anna, ben] = [await join('Anna'), await join('Ben')];
  await callNext(await addRoom('Raum 1'));
  server.clock.set('2027-02-02T02:58:00Z');
  expect((await ben.view()).state).toBe('waiting');

  server.clock.set('2027-02-02T03:00:00Z');
  for (const patient of [anna, ben])
    expect(await patient.view()).toMatchObject({state: 'left', endReason: 'day_ended'});
  expect((await admin.get('/tickets')).items).toEqual([]);
  expect(await roomStates()).toEqual(['free']);
  expect((await publicQueue()).length).toBe(0);
  expect(await outcome(admin.request('POST', `${ben.path}/back-to-waiting`))).toBe('409 invalid_move');
  expect((await join('Ben', {}, ben.device)).ticket).toMatchObject({number: 'A01', ahead: 0});

  await server.catchUp();
  for (const patient of [anna, ben]) expect(await patient.notices()).toMatchObject([{kind: 'day_ended'}]);
});

test('the end of the day is told also when nothing else happens', async () => {
  const {server, join} = await openWaitingRoom();
  const anna = await join('Anna');
  server.clock.set('2027-02-02T03:00:00Z');
  await server.catchUp();
  expect(await anna.notices()).toMatchObject([{kind: 'day_ended', refId: anna.id}]);
});

test('a ticket is gone after 24 hours', async () => {
  const {server, admin, join} = await openWaitingRoom();
  const anna = await join('Anna');
  server.clock.advance(24 * HOUR - MINUTE);
  await anna.view();
  server.clock.advance(MINUTE);
  for (const who of [anna.device, admin]) expect((await who.request('GET', anna.path)).status).toBe(404);
  await server.catchUp();
  expect(await server.services.database.db.selectFrom('tickets').selectAll().execute()).toEqual([]);
});

test('a slip attaches one phone to a walk-in', async () => {
  const {server, admin, code, queueId, join, row} = await openWaitingRoom();
  const details = {patientName: 'Oma Erna', phone: '040 123456', birthDate: '14.3.1948', note: 'Rollator'};
  const walkIn = await admin.post('/tickets', {queueId, ...details});
  expect(walkIn).toMatchObject({...details, birthDate: '1948-03-14', presence: 'here', reach: 'phone', language: null});

  const claim = (device, token = walkIn.claimToken) =>
    outcome(device.request('POST', `/practices/${code}/claims`, {token}, {'accept-language': 'uk'}));
  const phone = server.patient();
  expect(await claim(phone, 'A01-guessed')).toBe('404 not_found');
  expect(await claim((await join('Ben')).device)).toBe('409 active_ticket');
  expect([await claim(phone), await claim(phone)]).toEqual(['200', '200']);
  expect(await claim(server.patient())).toBe('409 claim_used');
  expect((await phone.get(`/tickets/${walkIn.id}`)).number).toBe('A01');
  expect(await row(walkIn)).toMatchObject({reach: 'screen', language: 'uk', claimToken: null});
});

test('a patient lets one go ahead, until nobody is behind', async () => {
  const {join, walkIns, waiting} = await openWaitingRoom();
  const anna = await join('Anna');
  await walkIns('Ben', 'Cem');
  const letOneAhead = () => anna.device.request('POST', `${anna.path}/let-one-ahead`);
  expect((await letOneAhead()).body).toMatchObject({ahead: 1, canLetOneAhead: true});
  expect(await waiting()).toEqual(['Ben', 'Anna', 'Cem']);
  expect((await letOneAhead()).body).toMatchObject({ahead: 2, canLetOneAhead: false});
  expect(await outcome(letOneAhead())).toBe('409 nobody_behind');
});
