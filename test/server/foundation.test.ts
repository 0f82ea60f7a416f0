import {once} from 'node:events';
import {connect} from 'node:net';
import {expect, test} from 'vitest';
import {HOUR} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {secondServer, testServer} from '#test/support/onBothDatabases';

test('a change reaches a socket on another server, with a rising revision', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const rooms = await clientOf((await secondServer(server)).url, {token: admin.token}).watch('rooms');

  await admin.post('/rooms', {name: '  Raum 1 '});
  expect(await rooms.until(view => view.items.length === 1)).toMatchObject({items: [{name: 'Raum 1', status: 'free'}]});
  expect(rooms.messages[1].rev).toBeGreaterThan(rooms.messages[0].rev);
});

test('a view that did not change is not sent again', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const rooms = await admin.watch('rooms');
  await admin.patch('/practice', {city: 'Kiel'});
  await server.catchUp();
  await admin.post('/rooms', {name: 'Raum 1'});
  await rooms.until(view => view.items.length === 1);
  expect(rooms.messages).toHaveLength(2);
});

test('a write that is sent many times with one key happens once', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const add = (name: string) => admin.request('POST', '/rooms', {name}, {'idempotency-key': 'one-tap'});

  const answers = await Promise.all(Array.from({length: 10}, () => add('Raum 1')));
  expect(new Set(answers.map(({status, body}) => `${status} ${body.id}`)).size).toBe(1);
  expect(answers[0].status).toBe(201);
  expect((await add('Raum 2')).body.code).toBe('key_reused');
  expect((await admin.get('/rooms')).items).toHaveLength(1);
});

test('a stored answer is replayed although it lacks a field that a later release added', async () => {
  const server = await testServer();
  const {id, code} = await server.createPractice();
  const patient = server.patient();
  const message = {patientName: 'Anna', body: 'Hallo'};
  const send = () => patient.post(`/practices/${code}/messages`, message, {'idempotency-key': 'k'});
  const {patientName, ...older} = await send();
  expect(patientName).toBe('Anna');
  await server.services.store.write(id, async scope => {
    const row = await scope.shared.selectFrom('idempotencyKeys').select('id').executeTakeFirstOrThrow();
    const answer = scope.seal(row.id, 'answer', {...older, deviceRef: 'never declared'});
    await scope.shared.updateTable('idempotencyKeys').set({answer}).execute();
  });
  expect(await send()).toEqual(older);
});

test('one key makes one practice', async () => {
  const server = await testServer();
  const account = await server.signIn();
  const create = () =>
    account.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'}, {'idempotency-key': 'k'});
  const [first, second] = await Promise.all([create(), create()]);
  expect(second).toEqual(first);
  expect((await account.get('/account')).practices).toHaveLength(1);
});

test('an answer holds only the declared fields', async () => {
  const server = await testServer();
  const {code} = await server.createPractice();
  const practice = await server.nobody.get(`/practices/${code}`);
  expect(practice).toMatchObject({name: 'Praxis Nord', timeZone: 'Europe/Berlin', chatEnabled: true, logoUrl: null});
  expect(practice).not.toHaveProperty('wrappedKey');
});

test('a code is read as people type it', async () => {
  const server = await testServer();
  const {code, id} = await server.createPractice();
  for (const typed of [
    code.toLowerCase(),
    `${code.slice(0, 3)} ${code.slice(3)}`,
    `${code.slice(0, 3)}-${code.slice(3)}`,
    `${server.url}/p/${code}`,
  ]) {
    expect((await server.nobody.get(`/practices/${encodeURIComponent(typed)}`)).id).toBe(id);
  }
  expect(await server.nobody.request('GET', '/practices/AAAAA0')).toMatchObject({
    status: 404,
    body: {code: 'not_found'},
  });
});

test('bad requests get the status and the field that they deserve', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const json = {'content-type': 'application/json'};
  expect(await admin.request('POST', '/rooms', {name: 'x'.repeat(41)})).toMatchObject({
    status: 400,
    body: {fields: {name: {code: 'too_long', limit: 40}}},
  });
  expect((await admin.request('POST', '/rooms', {name: '😀'.repeat(40)})).status).toBe(201);
  expect((await admin.request('POST', '/rooms', Buffer.from('{'), json)).status).toBe(400);
  expect((await admin.request('POST', '/rooms', {name: 'x'.repeat(70_000)})).status).toBe(413);
  expect((await admin.request('PATCH', '/practice', Buffer.alloc(0), json)).status).toBe(200);
  expect((await admin.request('DELETE', '/rooms/%00')).status).toBe(404);
  expect((await admin.request('GET', '/nothing')).body.code).toBe('not_found');
  expect((await server.nobody.request('GET', '/rooms')).status).toBe(401);
  expect((await server.patient().request('GET', '/rooms')).status).toBe(403);
});

test('a caller who hangs up at once leaves no error in the log', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write(`GET /rooms HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer ${admin.token}\r\n\r\n`);
  await once(socket.resetAndDestroy(), 'close');
  await admin.post('/rooms', {name: 'Raum 1'});
  expect(server.errors()).toEqual([]);
});

test('removal and the end of a session reach open sockets', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const member = await addStaff();
  const removed = await member.watch('rooms');
  await admin.delete(`/members/${member.memberId}`);
  expect((await removed.refusal()).code).toBe('membership_ended');

  const shortSession = await (await server.signIn(admin.email, false)).watch('rooms');
  server.clock.advance(12 * HOUR);
  await server.catchUp();
  expect((await shortSession.refusal()).code).toBe('unauthorized');
});

test('the OpenAPI document describes the routes', async () => {
  const {paths} = await (await testServer()).nobody.get('/openapi.json');
  expect(paths['/rooms'].post.requestBody.content['application/json'].schema.properties.name.maxLength).toBe(40);
  expect(Object.keys(paths['/rooms/{id}'])).toEqual(['patch', 'delete']);
});
