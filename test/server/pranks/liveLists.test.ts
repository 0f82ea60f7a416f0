import {once} from 'node:events';
import {expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {LIVE_LIMITS} from '#common/contract/live';
import {READ_LIMITS, readLimitsOf} from '#server/http/readLimits';
import {HOME, outcomeOf, PHONE, practiceBehindProxy, tally, WIFI} from './practice';

const LONGEST = '😀'.repeat(1000);
const bytesOf = (view: unknown) => Buffer.byteLength(JSON.stringify(view));

test(
  'the list of chats fits its socket whatever patients send, and staff can still write',
  {timeout: 120_000},
  async () => {
    const {admin, phone} = await practiceBehindProxy();
    expect(await tally(501, () => phone({}, '😀'.repeat(40)).write(LONGEST))).toEqual({201: 500, '422 thread_full': 1});
    const anna = phone(HOME);
    expect((await anna.write()).body.details).toEqual({phone: PHONE});
    const {id} = await admin.post('/threads', {ticketId: (await anna.join()).body.id});
    await admin.post(`/threads/${id}/messages`, {body: 'Guten Tag'});
    expect(outcomeOf(await anna.write())).toBe('201');

    const list = await (await admin.watch('threads')).until(({items}) => items.length === 501);
    expect(list.items[1]).toMatchObject({unread: 1, last: {body: '😀'.repeat(200)}});
    expect(bytesOf(list)).toBeLessThan(LIVE_LIMITS.viewBytes / 2);
  },
);

test('so does one chat, and staff can still answer in a full one', async () => {
  const {admin, phone} = await practiceBehindProxy();
  const writer = phone(HOME);
  expect(await tally(113, () => writer.write(LONGEST))).toEqual({201: 112, '422 thread_full': 1});
  const path = `threads/${(await admin.get('/threads')).items[0].id}/messages`;
  await admin.post(`/${path}`, {body: 'Bitte rufen Sie an'});
  const chat = await (await admin.watch(path)).until(({items}) => items.length === 113);
  expect(bytesOf(chat)).toBeLessThan(LIVE_LIMITS.viewBytes / 2);
});

test('the board lists the 1,000 latest of the tickets that have ended', async () => {
  const {server, admin, id, phone} = await practiceBehindProxy();
  const ticket = (await phone(HOME).join()).body;
  await admin.post(`/tickets/${ticket.id}/remove`);
  await server.services.store.write(id, async scope => {
    const row = await scope.findRow('tickets', ticket.id);
    for (let count = 1; count <= 1000; count++) {
      const copy = {...row, id: `copy${count}`, number: `A${count + 1}`, doneAt: row.doneAt - count};
      const patientName = scope.seal(copy.id, 'patientName', 'X');
      const details = scope.seal(copy.id, 'details', scope.open(row, 'details'));
      await scope.insert('tickets', {...copy, patientName, details}).execute();
    }
  });
  const {items} = await (await admin.watch('board/finished')).until(() => true);
  expect([items.length, items[0].id, items.at(-1).id]).toEqual([1000, ticket.id, 'copy999']);
});

test('any view over 2 MB ends its own topic only, and is still given over HTTP', {timeout: 120_000}, async () => {
  const {admin, phone} = await practiceBehindProxy();
  await phone(HOME).write();
  const path = `threads/${(await admin.get('/threads')).items[0].id}/messages`;
  await tally(500, () => admin.request('POST', `/${path}`, {body: LONGEST}));
  const live = await admin.watch(path);
  expect(await live.refusal()).toMatchObject({code: 'too_large'});
  live.socket.send(JSON.stringify({subscribe: 'threads'}));
  await live.until(({items}) => items.length === 1);
  expect((await admin.get(`/${path}`)).items).toHaveLength(501);
});

test('patients who use up the sockets and reads of the Wi-Fi keep out neither the desk nor the TV', async () => {
  const {server, admin, pairTv, code} = await practiceBehindProxy();
  const sockets = [];
  async function open() {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`, {headers: WIFI});
    await once(socket, 'open');
    sockets.push(socket);
    return socket;
  }
  async function firstAnswer(credential: object) {
    const socket = await open();
    socket.send(JSON.stringify({...credential, subscribe: `practices/${code}`}));
    const [answer] = await Promise.race([once(socket, 'message'), once(socket, 'close')]);
    return typeof answer === 'number' ? answer : JSON.parse(String(answer)).view?.code;
  }
  const tvToken = await pairTv();
  while (sockets.length < 500) await open();
  const wifi = {key: WIFI['x-forwarded-for'], isExempt: false};
  for (let read = 0; read < READ_LIMITS.aMinute; read++) readLimitsOf(server.services).count(wifi);
  expect((await server.nobody.request('GET', `/practices/${code}`, undefined, WIFI)).status).toBe(429);
  expect(await firstAnswer({deviceId: crypto.randomUUID()})).toBe(1013);
  // One of them has signed up with a practice of their own.
  const {token} = (await server.createPractice()).admin;
  for (let count = 0; count < 100; count++) expect(await firstAnswer({token})).not.toBe(1013);
  expect(await firstAnswer({token})).toBe(1013);
  expect([await firstAnswer({token: admin.token}), await firstAnswer({token: tvToken})]).toEqual([code, code]);
  sockets.forEach(socket => socket.terminate());
});
