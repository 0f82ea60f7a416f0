import {once} from 'node:events';
import {expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {HOUR, MINUTE} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {secondServer, testServer} from '#test/support/onBothDatabases';

// The addresses are only ever written into a header; all traffic is on loopback.
const from = (address: string) => ({'x-forwarded-for': address});
const WIFI = from('203.0.113.7');
const ELSEWHERE = from('198.51.100.9');

async function behindProxy() {
  const server = await testServer({env: {TRUST_PROXY: '127.0.0.1'}});
  const urls = [server.url, (await secondServer(server)).url];
  /** A new device, at each server in turn. */
  const device = (turn: number) => clientOf(urls[turn % 2], {deviceId: crypto.randomUUID()});
  return {server, device, ...(await server.createPractice())};
}

async function statuses(count: number, request: (turn: number) => Promise<{status: number}>) {
  const tally = {};
  for (let turn = 0; turn < count; turn++) {
    const {status} = await request(turn);
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}

async function freeSlots(admin, queueId: string) {
  const series = {
    queueId,
    from: '2027-02-02',
    until: '2027-02-04',
    weekdays: [2, 3, 4],
    startTime: '08:00',
    endTime: '18:00',
    minutes: 5,
  };
  return (await admin.post('/slots/series', series)).items;
}

test('60 patients on one Wi-Fi all look up, join, book three times and watch', async () => {
  const {device, admin, queueId, code} = await behindProxy();
  await admin.get('/queues', undefined, WIFI);
  const slots = await freeSlots(admin, queueId);
  for (let turn = 0; turn < 60; turn++) {
    const phone = device(turn);
    expect((await phone.request('GET', '/practices/AAAAA0', undefined, WIFI)).status).toBe(404);
    await phone.get(`/practices/${code}`, undefined, WIFI);
    await phone.post('/tickets', {queueId, patientName: 'Mia'}, WIFI);
    for (const {id} of slots.splice(0, 3)) await phone.post(`/slots/${id}/book`, {name: 'Mia'}, WIFI);
  }
  expect((await admin.get('/queues')).items[0].length).toBe(60);
});

test("even the practice's Wi-Fi cannot fill a queue, on however many servers", async () => {
  const {server, admin, device, queueId} = await behindProxy();
  await admin.get('/queues', undefined, WIFI);
  const join = (turn: number, headers = WIFI) =>
    device(turn).request('POST', '/tickets', {queueId, patientName: 'X'}, headers);
  expect(await statuses(95, join)).toEqual({201: 90, 429: 5});
  await admin.post(`/queues/${queueId}/clear`);
  expect(await statuses(35, join)).toEqual({201: 30, 429: 5});
  expect(Number((await join(0)).headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await join(0, ELSEWHERE)).status).toBe(201);
  server.clock.advance(HOUR);
  expect((await join(0)).status).toBe(201);
});

test('nor hoard the calendar, even as a whole IPv6 network', async () => {
  const {device, admin, queueId} = await behindProxy();
  await admin.get('/queues', undefined, from('2001:db8::ffff'));
  const slots = await freeSlots(admin, queueId);
  const book = (turn: number) =>
    device(turn).request('POST', `/slots/${slots[turn].id}/book`, {name: 'X'}, from(`2001:db8::${turn + 1}`));
  expect(await statuses(205, book)).toEqual({201: 200, 429: 5});
});

test('guessing practice codes stops, and those who knew a code keep it', async () => {
  const {server, device, code} = await behindProxy();
  const other = await server.createPractice();
  const guesser = from('203.0.113.99');
  const lookUp = (turn: number, typed: string, headers = guesser) =>
    device(turn).request('GET', `/practices/${typed}`, undefined, headers);
  await lookUp(0, code);
  expect((await statuses(110, turn => lookUp(turn, `000${100 + turn}`)))[429]).toBeGreaterThanOrEqual(8);
  expect((await lookUp(0, other.code)).status).toBe(429);
  expect((await lookUp(0, code)).status).toBe(200);
  expect((await lookUp(0, other.code, ELSEWHERE)).status).toBe(200);
  server.clock.advance(10 * MINUTE);
  expect((await lookUp(0, other.code)).status).toBe(200);
});

test('a mailbox cannot be flooded, and its owner still signs in', async () => {
  const {server, device} = await behindProxy();
  const email = 'empfang@praxis.example';
  const ask = (turn: number) => device(turn).request('POST', '/auth/code', {email, attempt: `${turn}`}, WIFI);
  expect(await statuses(55, ask)).toEqual({204: 55});
  await server.drainOutbox();
  const codes = server.mailbox.unread.map(({text}) => /\d{8,}/.exec(text)[0]).sort((a, b) => a.length - b.length);
  expect(codes.map(code => code.length)).toEqual([...Array(10).fill(8), 20]);
  expect((await server.nobody.request('POST', '/auth/verify', {email, code: codes.at(-1)}, WIFI)).status).toBe(200);
});

test('one address cannot mail one stranger after another, nor keep reception out by trying', async () => {
  const {server, admin, device} = await behindProxy();
  const ask = (email: string, attempt: string) => device(0).request('POST', '/auth/code', {email, attempt}, WIFI);
  expect(await statuses(65, turn => ask(`stranger${turn}@example.org`, `${turn}`))).toEqual({204: 65});
  await server.drainOutbox();
  expect(server.mailbox.unread).toHaveLength(60);

  await Promise.all([ask(admin.email, 'known'), ask('nobody@example.org', 'unknown')]);
  for (const attempt of ['known', 'unknown'])
    expect(await device(0).get(`/auth/code/${attempt}`)).toEqual({mail: null});
  const body = {email: admin.email, code: await server.mailbox.takeCode(admin.email), askedWith: 'known'};
  await statuses(10, () => device(0).request('POST', '/auth/verify', {email: admin.email, code: '00000000'}, WIFI));
  expect((await server.nobody.request('POST', '/auth/verify', body, WIFI)).status).toBe(200);
});

test.each([
  [{}, 25],
  [{TRUST_PROXY: '192.0.2.99'}, 25],
  [{TRUST_PROXY: 'loopback'}, 20],
  [{PUBLIC_URL: 'https://wait.example'}, 20],
])('X-Forwarded-For is believed from a trusted proxy, or one on loopback in front of https: %o', async (env, made) => {
  const server = await testServer({env});
  const owner = await server.signIn();
  const create = () => owner.request('POST', '/practices', {name: 'Praxis', country: 'DE', city: 'Kiel'}, WIFI);
  expect((await statuses(25, create))[201]).toBe(made);
});

test('sockets, their topics and their messages are limited', async () => {
  const {server, admin} = await behindProxy();
  const open = async () => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, {headers: WIFI});
    await once(socket, 'open');
    return socket;
  };
  const sockets = [];
  while (sockets.length < 500) sockets.push(await open());
  const refused = new WebSocket(`${server.url.replace('http', 'ws')}/live`, {headers: WIFI});
  expect((await once(refused, 'close'))[0]).toBe(1013);

  sockets[0].send('x'.repeat(5000));
  await once(sockets[0], 'close');
  sockets.forEach(socket => socket.terminate());

  const greedy = await admin.watch('rooms');
  for (let topic = 0; topic < 64; topic++) greedy.socket.send(JSON.stringify({subscribe: `rooms?${topic}`}));
  await expect
    .poll(() => greedy.messages.filter(({error}) => error).map(({error}) => error.code), {timeout: 30_000})
    .toEqual(['too_many_requests']);
});

test('one address cannot keep a server busy with whole years of slots, but may go on looking at weeks', async () => {
  const {server, device, admin, queueId, code} = await behindProxy();
  const hours = {weekdays: [1, 2, 3, 4, 5, 6, 7], startTime: '06:00', endTime: '20:00', minutes: 5};
  const {items} = await admin.post('/slots/series', {...hours, queueId, from: '2027-02-02', until: '2027-03-05'});
  const list = (turn: number, query = '', headers = WIFI) =>
    device(turn).request('GET', `/practices/${code}/slots${query}`, undefined, headers);

  expect(await statuses(32, list)).toEqual({200: 30, 429: 2});
  expect((await list(0, '?until=2027-02-08')).status).toBe(200);
  expect((await list(0, '', ELSEWHERE)).body.items).toHaveLength(items.length);
  server.clock.advance(10 * MINUTE);
  expect((await list(0)).status).toBe(200);
});
