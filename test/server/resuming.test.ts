import {expect, test} from 'vitest';
import {HOUR, RETENTION} from '#common/domain/time';
import {testServer} from '#test/support/onBothDatabases';

const isUsed = async (client, key: string) => (await client.get(`/idempotency-keys?key=${key}`)).used;

test('a key counts as used once its write has succeeded, for its own caller, while it is remembered', async () => {
  const server = await testServer();
  const {admin, queueId} = await server.createPractice();
  const patient = server.patient();
  await admin.request('POST', `/queues/${queueId}/call-next`, {}, {'idempotency-key': 'refused'});
  await patient.post('/tickets', {queueId, patientName: 'Anna'}, {'idempotency-key': 'join'});
  await admin.post('/rooms', {name: 'Raum 1'}, {'idempotency-key': 'room'});

  expect([await isUsed(patient, 'join'), await isUsed(admin, 'room')]).toEqual([true, true]);
  expect([await isUsed(admin, 'refused'), await isUsed(admin, 'join')]).toEqual([false, false]);
  expect(await isUsed(server.patient(), 'join')).toBe(false);
  server.clock.advance(RETENTION);
  expect(await isUsed(patient, 'join')).toBe(false);
});

test('a walk-in whose answer was lost in the morning is not added twice in the afternoon', async () => {
  const server = await testServer();
  const {admin, queueId} = await server.createPractice();
  const add = () => admin.post('/tickets', {queueId, patientName: 'Anna'}, {'idempotency-key': 'draft'});
  const {id} = await add();
  server.clock.advance(8 * HOUR);
  await add();
  expect((await admin.get('/tickets')).items).toMatchObject([{id}]);
});

test('a session always gets the same key for its drafts, no other gets it, and it ends with the session', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const {key} = await admin.get('/draft-key');
  expect(key).toMatch(/^[\da-f]{32}$/);
  expect(await admin.get('/draft-key')).toEqual({key});
  expect((await (await server.signIn(admin.email)).get('/draft-key')).key).not.toBe(key);
  await admin.post('/auth/sign-out');
  expect((await admin.request('GET', '/draft-key')).status).toBe(401);
});
