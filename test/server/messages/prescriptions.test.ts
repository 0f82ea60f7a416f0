import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {LIMITS} from '#common/domain/limits';
import {HOUR, MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

async function openPrescriptions() {
  const room = await openWaitingRoom();
  const patient = room.server.patient();
  const input = {practiceId: room.id, patientName: 'Anna Weiß', medication: 'Ibuprofen 400'};
  return {
    ...room,
    patient,
    ask: (more = {}) => patient.post('/prescriptions', {...input, ...more}),
    tryAsking: (more = {}) => patient.request('POST', '/prescriptions', {...input, ...more}),
    answer: ({id}, body) => room.admin.patch(`/prescriptions/${id}`, body),
    cards: async () => (await patient.get(`/practices/${room.code}/cards`)).items,
    rows: () => room.server.services.database.db.selectFrom('requests').selectAll().execute(),
  };
}

test('a request reaches staff, and their answer reaches the patient live', async () => {
  const {admin, patient, ask, answer} = await openPrescriptions();
  const request = await ask({note: 'Kleine Packung', birthDate: '14.3.1948'});
  expect(request).toMatchObject({state: 'open', medication: 'Ibuprofen 400'});
  expect(request).not.toHaveProperty('patientName');
  expect((await admin.get('/prescriptions')).items).toMatchObject([
    {patientName: 'Anna Weiß', note: 'Kleine Packung', birthDate: '1948-03-14'},
  ]);

  const live = await patient.watch(`prescriptions/${request.id}`);
  await answer(request, {state: 'ready', pickup: 'e_prescription'});
  expect(await live.until(view => view.state === 'ready')).toMatchObject({pickup: 'e_prescription'});
});

test('each change leaves one card, which replaces the one before; the same answer again leaves none', async () => {
  const {ask, answer, cards} = await openPrescriptions();
  const request = await ask();
  const after = async body => (await answer(request, body), await cards());

  expect(await after({state: 'open'})).toEqual([]);
  expect(await after({state: 'open', cardNeeded: true})).toMatchObject([{kind: 'card_needed', refId: request.id}]);
  const ready = await after({state: 'ready'});
  expect(ready).toMatchObject([{type: 'prescription', kind: 'ready'}]);
  expect(await after({state: 'ready'})).toEqual(ready);
  expect(await after({state: 'open'})).toMatchObject([{kind: 'reopened'}]);
  expect(await after({state: 'declined', reason: 'Bitte anrufen'})).toMatchObject([{kind: 'declined'}]);
});

test('an answer keeps only what belongs to its state', async () => {
  const {ask, answer} = await openPrescriptions();
  const request = await ask();
  const all = {pickup: 'paper', reason: 'Zu früh', reasonPreset: 'too_early', cardNeeded: true};
  const none = {pickup: null, reason: null, reasonPreset: null, cardNeeded: false};
  expect(await answer(request, {...all, state: 'declined'})).toMatchObject({...all, pickup: null, cardNeeded: false});
  expect(await answer(request, {...all, state: 'ready'})).toMatchObject({...none, pickup: 'paper'});
  expect(await answer(request, {state: 'open'})).toMatchObject(none);
});

test('bad input names its field and cause', async () => {
  const {tryAsking} = await openPrescriptions();
  const fields = async more => (await tryAsking(more)).body.fields;
  expect(await fields({medication: ' '})).toEqual({medication: {code: 'required'}});
  expect(await fields({medication: 'a'.repeat(201)})).toEqual({medication: {code: 'too_long', limit: 200}});
  expect(await fields({note: 'a'.repeat(501)})).toEqual({note: {code: 'too_long', limit: 500}});
  expect(await fields({birthDate: '03/04/48'})).toEqual({birthDate: {code: 'ambiguous_date'}});
  expect(await fields({birthDate: '14.03.2048'})).toEqual({birthDate: {code: 'born_in_future'}});
  expect(await outcome(tryAsking({birthDate: '', note: ' '}))).toBe('201');
  expect(await outcome(tryAsking({practiceId: randomUUID()}))).toBe('404 not_found');
});

test('a request is encrypted, and only its patient and its practice reach it', async () => {
  const {server, code, patient, ask, answer, rows} = await openPrescriptions();
  const request = await ask({note: 'Migräne', birthDate: '1948-03-14'});
  await answer(request, {state: 'declined', reason: 'Nierenwerte'});
  expect(JSON.stringify([await rows(), server.log])).not.toMatch(/Anna W|Ibuprofen|Migräne|1948-03|Nierenwerte/);

  const path = `/prescriptions/${request.id}`;
  const {admin: elsewhere} = await server.createPractice();
  expect(await outcome(server.patient().request('GET', path))).toBe('404 not_found');
  expect((await server.patient().get(`/practices/${code}/prescriptions`)).items).toEqual([]);
  expect(await outcome(elsewhere.request('GET', path))).toBe('404 not_found');
  expect(await outcome(elsewhere.request('PATCH', path, {state: 'ready'}))).toBe('404 not_found');
  expect(await outcome(patient.request('PATCH', path, {state: 'ready'}))).toBe('403 forbidden');
});

test('requests go after 24 hours, and staff get a count of the unanswered', async () => {
  const {server, admin, patient, ask, answer, rows} = await openPrescriptions();
  const unanswered = await ask();
  await answer(await ask(), {state: 'ready'});
  await answer(await ask(), {state: 'open', cardNeeded: true});
  server.clock.advance(24 * HOUR + MINUTE);
  expect(await outcome(patient.request('GET', `/prescriptions/${unanswered.id}`))).toBe('404 not_found');
  await server.catchUp();
  expect(await rows()).toEqual([]);
  expect((await admin.get('/unanswered')).items).toMatchObject([{kind: 'prescription', count: 2}]);
});

test("a device's open requests are limited", async () => {
  const {server, ask, tryAsking, answer} = await openPrescriptions();
  const first = await ask();
  for (let open = 1; open < LIMITS.openRequests; open++) {
    server.clock.advance(10 * MINUTE);
    await ask();
  }
  expect(await outcome(tryAsking())).toBe('422 prescription_limit');
  await answer(first, {state: 'ready'});
  expect(await outcome(tryAsking())).toBe('201');
});
