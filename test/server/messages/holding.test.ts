import {expect, test} from 'vitest';
import {DAY, HOUR, iso, MINUTE} from '#common/domain/time';
import {FRIDAY_EVENING, inboxPractice, MONDAY_OPENING, WEEKDAY_HOURS} from '#test/support/inbox';
import {testServer} from '#test/support/onBothDatabases';
import {movableClock} from '#test/support/server';
import {outcome} from '#test/support/waitingRoom';
import {tablesQuoting} from '../trust/tables';

const HELD = {deliver: 'when_open'};
const openAt = async (instant: string, hours = WEEKDAY_HOURS) =>
  inboxPractice(await testServer({clock: movableClock(instant)}), hours);
const idsIn = async (desk, path: string) => (await desk.get(path)).items.map(({id}) => id);
const heldCount = async desk => (await desk.get('/inbox/summary')).kinds.reduce((sum, {held}) => sum + held, 0);

test('what is held on Friday is only a count for staff, and has all its 24 hours from Monday', async () => {
  const {server, id, admin, patient, send, submit, delivery, atDesk} = await openAt(FRIDAY_EVENING);
  expect(await delivery()).toMatchObject({mode: 'at_opening', deliverAt: MONDAY_OPENING, atWork: true});
  const referral = await send({kind: 'referral', ...HELD});
  const insulin = await patient.post('/prescriptions', {
    practiceId: id,
    patientName: 'A',
    medication: 'Insulin',
    ...HELD,
  });
  const form = await submit(HELD);
  for (const held of [referral, insulin, form]) {
    expect(held).toMatchObject({held: true, deliverAt: MONDAY_OPENING, expiresAt: '2027-02-09T06:30:00.000Z'});
  }

  for (const path of ['/requests', '/prescriptions', '/submissions', '/inbox', '/inbox/names']) {
    expect(await idsIn(admin, path), path).toEqual([]);
  }
  for (const path of [`/requests/${referral.id}`, `/prescriptions/${insulin.id}`, `/submissions/${form.id}`]) {
    expect(await outcome(admin.request('GET', path)), path).toBe('404 not_found');
  }
  expect(await outcome(admin.request('PATCH', `/requests/${referral.id}`, {state: 'ready'}))).toBe('404 not_found');
  expect(await heldCount(admin)).toBe(3);

  // Work on Sunday, with Monday already within 24 hours, delivers nothing early.
  server.clock.set('2027-02-07T12:00:00Z');
  await server.catchUp();
  await (await atDesk()).post('/rooms', {name: 'Raum 1'});
  expect(await patient.get(`/requests/${referral.id}`)).toMatchObject({held: true, text: 'Insulin'});

  server.clock.set(MONDAY_OPENING);
  expect(await idsIn(await atDesk(), '/inbox')).toEqual([referral.id, insulin.id, form.id]);
  server.clock.advance(DAY - MINUTE);
  expect(await idsIn(await atDesk(), '/requests')).toEqual([referral.id, insulin.id]);
  server.clock.advance(MINUTE);
  await server.catchUp();
  expect(await tablesQuoting(server, ['Insulin', 'Anna Berg', 'Baker'])).toEqual([]);
});

test('over Easter it waits from Thursday until Tuesday, across the change of the clocks', async () => {
  const {send} = await openAt('2027-03-25T16:30:00Z');
  expect((await send(HELD)).deliverAt).toBe('2027-03-30T05:30:00.000Z');
});

test('without `deliver` nothing is held, and with it nothing while there is time', async () => {
  const {server, send} = await openAt('2027-02-05T09:00:00Z');
  expect(await send(HELD)).toMatchObject({held: false, deliverAt: null});
  server.clock.set(FRIDAY_EVENING);
  expect(await send()).toMatchObject({held: false, deliverAt: null});
});

test('a closed day that is added, or taken away, moves the delivery', async () => {
  const {admin, patient, send} = await openAt(FRIDAY_EVENING);
  const {id} = await send(HELD);
  await admin.patch('/practice/holidays', {closedDays: [{from: '2027-02-08', until: '2027-02-08'}]});
  expect((await patient.get(`/requests/${id}`)).deliverAt).toBe('2027-02-09T06:30:00.000Z');
  await admin.patch('/practice/holidays', {closedDays: []});
  expect((await patient.get(`/requests/${id}`)).deliverAt).toBe(MONDAY_OPENING);
});

test('what waits goes to the staff who close the practice for longer than it can wait', async () => {
  const {admin, queueId, send} = await openAt(FRIDAY_EVENING);
  const {id} = await send(HELD);
  await admin.post('/absences', {queueIds: [queueId], from: '2027-02-08', until: '2027-02-26'});
  expect(await idsIn(admin, '/inbox')).toEqual([id]);
  expect((await admin.get('/inbox/summary')).kinds[0].expiring).toBe(1);
});

test('staff can open what waits, which starts its 24 hours; until then the patient can withdraw it', async () => {
  const {server, admin, patient, send, request} = await openAt(FRIDAY_EVENING);
  const keyed = {'idempotency-key': 'one'};
  const withdrawn = await patient.post('/requests', request({text: 'Zurückgezogen', ...HELD}), keyed);
  const kept = await send(HELD);
  expect(await outcome(server.patient().request('DELETE', `/requests/${withdrawn.id}`))).toBe('404 not_found');
  await patient.delete(`/requests/${withdrawn.id}`);
  await server.drainOutbox();
  expect(await tablesQuoting(server, ['Zurückgezogen', withdrawn.id])).toEqual([]);

  expect(await admin.post('/inbox/deliver')).toEqual({count: 1});
  const {deliverAt, expiresAt} = await admin.get(`/requests/${kept.id}`);
  expect([deliverAt.slice(0, 10), expiresAt]).toEqual(['2027-02-05', iso(Date.parse(deliverAt) + DAY)]);
  expect(await outcome(patient.request('DELETE', `/requests/${kept.id}`))).toBe('409 already_delivered');
});

test('with no hours it goes at once for two hours after staff acted, and otherwise when they next do', async () => {
  const {server, admin, patient, send, delivery} = await openAt(FRIDAY_EVENING, []);
  server.clock.advance(2 * HOUR - 2 * MINUTE);
  expect((await send(HELD)).held).toBe(false);
  server.clock.advance(3 * MINUTE);
  expect((await delivery()).mode).toBe('when_active');
  const waiting = await send(HELD);
  expect(waiting).toMatchObject({held: true, deliverAt: null});
  expect(await heldCount(admin)).toBe(1);

  await admin.post('/rooms', {name: 'Raum 1'});
  const delivered = await patient.get(`/requests/${waiting.id}`);
  expect(delivered).toMatchObject({held: false, expiresAt: iso(Date.parse(delivered.deliverAt) + DAY)});
});

test('nothing lies sealed for more than 7 days', async () => {
  const {server, patient, send} = await openAt(FRIDAY_EVENING, []);
  server.clock.advance(3 * HOUR);
  const {id} = await send(HELD);
  server.clock.advance(7 * DAY);
  expect((await patient.get(`/requests/${id}`)).held).toBe(false);
});

test.each([WEEKDAY_HOURS, []].map(hours => [hours]))('an absence of over 7 days is refused as such', async hours => {
  const {server, admin, patient, queueId, request, delivery} = await openAt(FRIDAY_EVENING, hours);
  await admin.post('/absences', {queueIds: [queueId], from: '2027-02-06', until: '2027-02-21'});
  server.clock.advance(DAY);
  expect(await delivery()).toMatchObject({mode: 'closed', opensAt: expect.stringMatching(/^2027-02-2[12]/)});
  expect(await outcome(patient.request('POST', '/requests', request(HELD)))).toBe('422 closed_too_long');
});

test('"Delete my data" lists and erases what is held', async () => {
  const {server, admin, code, patient, send, submit} = await openAt(FRIDAY_EVENING);
  const ids = [(await send(HELD)).id, (await submit(HELD)).id];
  const {items} = await patient.get(`/practices/${code}/my-data`);
  expect(items[0].facts).toContainEqual({name: 'deliverAt', value: MONDAY_OPENING});
  await patient.delete('/devices/me');
  await server.drainOutbox();
  expect(await tablesQuoting(server, ['Insulin', 'Baker', ...ids])).toEqual([]);
  expect(await heldCount(admin)).toBe(0);
});

test('staff are told what expires before they next open', async () => {
  const {server, admin, send, atDesk} = await openAt('2027-02-04T09:00:00Z');
  const expiring = async desk => (await desk.get('/inbox/summary')).kinds[0].expiring;
  await send();
  expect(await expiring(admin)).toBe(0);
  server.clock.set('2027-02-05T08:00:00Z');
  const desk = await atDesk();
  await desk.patch(`/requests/${(await send()).id}`, {state: 'open', cardNeeded: true});
  await desk.patch(`/requests/${(await send()).id}`, {state: 'ready'});
  expect(await expiring(desk)).toBe(2);
  expect((await desk.get('/inbox/summary')).nextWorkdayAt).toBe(MONDAY_OPENING);
});
