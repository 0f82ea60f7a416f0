import {expect, test} from 'vitest';
import {HOUR, MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

const WEEKDAYS = [1, 2, 3, 4, 5].flatMap(weekday => [
  {weekday, from: '08:00', until: '12:00'},
  {weekday, from: '15:00', until: '18:00'},
]);

test('a new practice has one open queue without hours; only admins add and delete', async () => {
  const {admin, queueId, addStaff} = await openWaitingRoom();
  expect((await admin.get('/queues')).items).toMatchObject([{avgMinutes: 10, open: true, length: 0, hours: []}]);
  expect(await admin.post('/queues', {name: 'Labor', avgMinutes: 5})).toMatchObject({
    avgMinutes: 5,
    open: true,
    letter: 'B',
  });

  const staff = await addStaff();
  expect(await outcome(staff.request('POST', '/queues', {name: 'EKG'}))).toBe('403 forbidden');
  expect(await outcome(staff.request('DELETE', `/queues/${queueId}`))).toBe('403 forbidden');
  expect(await staff.patch(`/queues/${queueId}`, {name: 'Dr. Nord'})).toMatchObject({name: 'Dr. Nord', avgMinutes: 10});
  expect((await staff.patch(`/queues/${queueId}`)).name).toBe('Dr. Nord');
  for (const avgMinutes of [0, 121]) {
    expect(await outcome(staff.request('PATCH', `/queues/${queueId}`, {avgMinutes}))).toBe('400 invalid_input');
  }
});

test('a queue is deleted only once no ticket in it is active', async () => {
  const {admin, queueId, walkIns, change} = await openWaitingRoom();
  const [anna] = await walkIns('Anna');
  const remove = () => outcome(admin.request('DELETE', `/queues/${queueId}`));
  for (const state of ['called', 'in_room', 'done']) {
    expect(await remove()).toBe('409 queue_not_empty');
    await change(anna, {state});
  }
  expect([await remove(), await remove()]).toEqual(['204', '404 not_found']);
  expect((await admin.get('/tickets')).items).toEqual([]);
});

test('a closed or capped queue refuses, unless staff insist', async () => {
  const {server, admin, queueId, join, publicQueue} = await openWaitingRoom();
  const tryJoin = (who = server.patient(), more = {}) =>
    outcome(who.request('POST', '/tickets', {queueId, patientName: 'Anna', ...more}));
  await admin.patch(`/queues/${queueId}`, {open: false});
  expect([await tryJoin(), await tryJoin(admin)]).toEqual(['409 queue_closed', '409 queue_closed']);
  expect(await tryJoin(server.patient(), {evenIfClosed: true})).toBe('403 forbidden');
  expect(await tryJoin(admin, {evenIfClosed: true})).toBe('201');

  await admin.patch(`/queues/${queueId}`, {open: true, maxLength: 2});
  await join('Ben');
  expect(await publicQueue()).toMatchObject({open: false, closedReason: 'full'});
  expect([await tryJoin(), await tryJoin(admin, {evenIfClosed: true})]).toEqual(['422 queue_full', '201']);
});

test('the desk cannot make more than 200 walk-ins wait in a queue', {timeout: 120_000}, async () => {
  const {admin, queueId, walkIns, addQueue} = await openWaitingRoom();
  const tickets = await walkIns(...Array<string>(200).fill('Anna'));
  expect(tickets.at(-1)).toMatchObject({number: 'A200', ahead: 199});
  const inLab = await admin.post('/tickets', {patientName: 'Ben', queueId: await addQueue('Labor')});
  expect(await outcome(admin.request('POST', '/tickets', {queueId, patientName: 'Cem', evenIfClosed: true}))).toBe(
    '422 queue_full',
  );
  expect(await outcome(admin.request('POST', `/tickets/${inLab.id}/move`, {queueId}))).toBe('422 queue_full');
  expect((await admin.get(`/tickets/${inLab.id}`)).queueId).toBe(inLab.queueId);
});

test('hours are read as typed; those that overlap or run backwards are refused at their field', async () => {
  const {admin, queueId} = await openWaitingRoom();
  const save = (...times: [string, string][]) =>
    admin.request('PATCH', `/queues/${queueId}`, {hours: times.map(([from, until]) => ({weekday: 1, from, until}))});
  expect((await save(['12', '18.00'], ['8:00', '12'])).body.hours).toMatchObject([
    {from: '08:00', until: '12:00'},
    {from: '12:00', until: '18:00'},
  ]);
  expect((await save(['8', '12'], ['11', '14'])).body.fields).toEqual({'hours.1.from': {code: 'hours_overlap'}});
  expect((await save(['12', '8'])).body.fields).toEqual({'hours.0.until': {code: 'hours_backwards'}});
  expect((await save(['8', '12'], ['soon', '14'])).body.fields).toEqual({'hours.1.from': {code: 'invalid_time'}});
});

test('the hours open and close a queue, and someone who joins early reads when it starts', async () => {
  const {server, admin, queueId, join, publicQueue} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {hours: WEEKDAYS, earlyJoinMinutes: 30});
  expect(await publicQueue()).toMatchObject({open: true, withinHours: true, startsAt: null, calling: true});

  server.clock.set('2027-02-01T11:00:00Z');
  const startsAt = '2027-02-01T14:00:00.000Z';
  expect(await publicQueue()).toMatchObject({
    open: false,
    closedReason: 'hours',
    opensAt: '2027-02-01T13:30:00.000Z',
    startsAt,
  });
  expect(await outcome(server.patient().request('POST', '/tickets', {queueId, patientName: 'A'}))).toBe(
    '409 queue_closed',
  );

  server.clock.set('2027-02-01T13:30:00Z');
  const anna = await join('Anna');
  expect(anna.ticket.startsAt).toBe(startsAt);
  expect(anna.ticket.forecast.earliest >= startsAt).toBe(true);

  server.clock.set('2027-02-01T17:05:00Z');
  expect(await anna.view()).toMatchObject({state: 'waiting', startsAt: null});
});

test('on Good Friday the next opening is the Tuesday after Easter, in summer time', async () => {
  const {server, admin, queueId, publicQueue} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {hours: WEEKDAYS});
  server.clock.set('2027-03-26T08:00:00Z');
  expect(await publicQueue()).toMatchObject({
    closedReason: 'holiday',
    opensAt: '2027-03-30T06:00:00.000Z',
    calling: false,
  });
});

test("a queue closes by itself when a newcomer's turn would fall after closing", async () => {
  const {server, admin, queueId, join, publicQueue} = await openWaitingRoom();
  await admin.patch(`/queues/${queueId}`, {hours: WEEKDAYS});
  server.clock.set('2027-02-01T16:40:00Z');
  await join('Familie Weiß', {persons: 4});
  expect(await publicQueue()).toMatchObject({closedReason: 'after_closing', opensAt: '2027-02-02T07:00:00.000Z'});
  await admin.patch(`/queues/${queueId}`, {autoClose: false});
  expect((await publicQueue()).open).toBe(true);
});

test('without hours, the practice is calling from the first act of staff until two hours after the last', async () => {
  const {server, join, walkIns} = await openWaitingRoom();
  const anna = await join('Anna');
  expect(anna.ticket).toMatchObject({calling: false, forecast: {likely: expect.any(String)}});
  await walkIns('Ben');
  server.clock.advance(2 * HOUR - 2 * MINUTE);
  expect((await anna.view()).calling).toBe(true);
  server.clock.advance(2 * MINUTE);
  expect((await anna.view()).calling).toBe(false);
});
