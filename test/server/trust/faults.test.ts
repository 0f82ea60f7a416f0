import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, existsSync, openSync} from 'node:fs';
import {Agent, request, type IncomingMessage} from 'node:http';
import {json} from 'node:stream/consumers';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {addressOf} from '#common/contract/route';
import {LIMITS} from '#common/domain/limits';
import {MINUTE} from '#common/domain/time';
import type {Client} from '#test/support/client';
import {eventually} from '#test/support/eventually';
import {startMailbox} from '#test/support/mailbox';
import {onPostgres, testServer} from '#test/support/onBothDatabases';
import type {TestServer} from '#test/support/server';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';
import {busyPractice, stoppedClock} from './busyPractice';
import {portOf, spawnOn, startProxy} from './processes';
import {nameOf, ROUTES, samplesOf} from './samples';

const isUp = ({nobody}: TestServer) => nobody.get('/health').then(Boolean, () => false);

/** A request whose body is up to the test, on a connection that is kept open as a proxy would. */
function begin({url}: TestServer, client: Client, method: string, path: string, more = {}) {
  const credential = client.token ? {authorization: `Bearer ${client.token}`} : {'x-device-id': client.deviceId ?? ''};
  const headers = {'content-type': 'application/json', ...credential, ...more};
  const sending = request(url + path, {method, headers, agent: new Agent({keepAlive: true})});
  const answer = new Promise<IncomingMessage>(resolve => sending.on('response', resolve).on('error', () => {}));
  onTestFinished(() => void sending.destroy());
  sending.flushHeaders();
  return {sending, answer};
}

/** SQLite really runs out of pages. PostgreSQL is made to raise its error for a full disk, late in the transaction. */
const DISK = onPostgres
  ? {
      full: `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
             create trigger no_room before insert on "idempotencyKeys" execute function no_room()`,
      freed: 'drop function no_room cascade',
    }
  : {full: 'pragma max_page_count = 1', freed: 'pragma max_page_count = 1000000'};

test('a full disk refuses writes with a clear error, keeps reading, and loses nothing', async () => {
  const {server, code, join} = await openWaitingRoom({logsErrors: true});
  const {device, view} = await join('Anna Berg');
  const path = `/practices/${code}/messages`;
  const say = (number: number) =>
    device.request(
      'POST',
      path,
      {patientName: 'Anna', body: `${number} `.repeat(300)},
      {'idempotency-key': `${number}`},
    );
  const said = async () => (await device.get(path)).items.map(({body}) => parseInt(body));
  const upTo = (count: number) => [...Array(count).keys()];

  await sql.raw(DISK.full).execute(server.services.database.db);
  let saved = 0;
  while (saved < 90 && (await say(saved)).status === 201) saved++;
  expect(await outcome(say(saved))).toBe('503 unavailable');
  expect(await said()).toEqual(upTo(saved));
  expect(await server.nobody.request('GET', '/health')).toMatchObject({
    status: 503,
    body: {message: expect.stringContaining('disk is full')},
  });
  expect(await view()).toMatchObject({state: 'waiting'});

  await sql.raw(DISK.freed).execute(server.services.database.db);
  expect(await outcome(say(saved))).toBe('201');
  await server.restart();
  expect(await said()).toEqual(upTo(saved + 1));
});

test.runIf(existsSync('/dev/full'))('a log that cannot be written does not stop the server', async () => {
  const {server, queueId} = await openWaitingRoom();
  await server.stop();
  const full = openSync('/dev/full', 'w');
  const env = {...server.env, PORT: String(portOf(server.url))};
  const child = spawn(process.execPath, ['bin/waiting-room.mjs', 'serve'], {env, stdio: ['ignore', full, 'ignore']});
  closeSync(full);
  const ended = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));

  await eventually(async () => child.exitCode !== null || (await isUp(server)), 'the start', MINUTE);
  for (const patientName of ['Anna', 'Ben', 'Cem']) await server.patient().post('/tickets', {queueId, patientName});
  child.kill('SIGTERM');
  expect(await ended).toEqual([0, null]);
});

test('a hanging mail server holds up no request or call, and the mail goes out afterwards', async () => {
  const mailbox = await startMailbox();
  onTestFinished(async () => void (await mailbox.close()));
  let hangs = false;
  const line = await startProxy(() => (hangs ? undefined : portOf(mailbox.url)));
  const server = await testServer({env: {SMTP_URL: `smtp://127.0.0.1:${line.port}`}});
  server.mailbox.takeCode = mailbox.takeCode;
  const {admin, code, queueId} = await server.createPractice();

  hangs = true;
  const addresses = [...Array(20).keys()].map(number => `desk${number}@praxis.example`);
  for (const email of addresses) await server.nobody.post('/auth/code', {email});
  await eventually(() => [...line.links].filter(({far}) => !far).length >= addresses.length);
  const patient = server.patient();
  const ticket = await patient.post('/tickets', {queueId, patientName: 'Anna Berg'});
  const [wait, cards] = [await patient.watch(`tickets/${ticket.id}`), await patient.watch(`practices/${code}/cards`)];
  await admin.post(`/queues/${queueId}/call-next`);
  await wait.until(({state}) => state === 'called');
  await cards.until(({items}) => items.length > 0);
  expect(mailbox.unread).toEqual([]);

  // The server gives up on the silent connections by itself.
  hangs = false;
  for (const email of addresses) await server.nobody.post('/auth/verify', {email, code: await mailbox.takeCode(email)});
});

test('a client that never reads its socket is dropped, and the others go on', async () => {
  const {admin, code, server} = await openWaitingRoom();
  const fields = [...Array(LIMITS.formFields).keys()].map(key => ({
    key: `q${key}`,
    label: 'x'.repeat(200),
    type: 'text',
  }));
  const addForm = () => admin.post('/forms', {title: 'Lang', fields, published: true});
  const topic = `practices/${code}/forms`;
  const [reader, deaf, pinging] = await Promise.all([1, 2, 3].map(() => server.patient().watch(topic)));
  const isDropped = ({socket}) => (socket.ping(), socket.readyState === socket.CLOSED);
  pinging.socket.send(JSON.stringify({unsubscribe: topic}));

  deaf.socket.pause();
  for (let copy = 0; copy < 60; copy++) deaf.socket.send(JSON.stringify({subscribe: `${topic}?${copy}`}));
  for (let forms = 0; forms < 12; forms++) await addForm();
  await eventually(() => isDropped(deaf), 'the socket to be dropped');
  await reader.until(({items}) => items.length === 12);

  pinging.socket.pause();
  for (let batch = 0; batch < 300 && !isDropped(pinging); batch++) {
    for (let ping = 0; ping < 1000; ping++) pinging.socket.ping('x'.repeat(125));
    await new Promise(resolve => pinging.socket.ping('', true, resolve));
  }
  await eventually(() => isDropped(pinging), 'the pinging socket to be dropped', 10_000);
});

test('SIGTERM finishes the requests under way, and no client can hold it up', async () => {
  const {server, queueId, code, waiting} = await openWaitingRoom();
  await server.stop();
  const running = await spawnOn(server);
  const watching = await server.patient().watch(`practices/${code}`);
  watching.socket.pause();
  const [slow, stalled] = [1, 2].map(() =>
    begin(server, server.patient(), 'POST', '/tickets', {expect: '100-continue'}),
  );
  await Promise.all([slow, stalled].map(({sending}) => once(sending, 'continue')));

  const stopped = running.stop('SIGTERM');
  await eventually(async () => !(await isUp(server)), 'the server to take nothing new');
  slow.sending.end(JSON.stringify({queueId, patientName: 'Anna Berg'}));
  expect((await slow.answer).statusCode).toBe(201);
  await eventually(() => stalled.sending.socket.destroyed, 'the stalled request to be cut off');
  expect(await stopped).toMatchObject({status: 0, stderr: ''});

  await server.restart();
  expect(await waiting()).toEqual(['Anna Berg']);
});

test('with a heap of 128 MB, what is too large is refused before it is read', async () => {
  const server = await testServer({clock: stoppedClock()});
  const practice = await busyPractice(server);
  await server.stop();
  const running = await spawnOn(server, {}, ['--max-old-space-size=128']);
  const tooLarge = async (answer: Promise<IncomingMessage>, what: string) =>
    expect([(await answer).statusCode, await json(await answer)], what).toMatchObject([413, {code: 'too_large'}]);

  for (const route of ROUTES.filter(({body, upload}) => body ?? upload)) {
    const [sample] = samplesOf(route, route.who[0], practice);
    const start = (headers = {}) =>
      begin(server, sample.as ?? server.nobody, route.method, `/${addressOf(route, sample)}`, headers);
    // Neither body ever ends, so an answer shows that the server did not wait for it.
    await tooLarge(start({'content-length': 5e9}).answer, nameOf(route));
    const unannounced = start();
    unannounced.sending.write(Buffer.alloc((route.upload ?? LIMITS.jsonBytes) + 1, '['));
    await tooLarge(unannounced.answer, nameOf(route));
  }

  const manyFaults = {title: 'Lang', fields: Array(LIMITS.jsonBytes / 4).fill({})};
  const flood = Array.from({length: 30}, () => outcome(practice.staff.request('POST', '/forms', manyFaults)));
  expect(new Set(await Promise.all(flood))).toEqual(new Set(['400 invalid_input']));
  expect(await outcome(server.nobody.request('GET', `/practices/${'x'.repeat(20_000)}`))).toBe('413 too_large');
  expect(await running.stop()).toMatchObject({status: 0, stderr: ''});
});
