import {expect, test} from 'vitest';
import {LIMITS} from '#common/domain/limits';
import {REPLY_PRESETS} from '#common/domain/notices/presets';
import {HOUR, MINUTE} from '#common/domain/time';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

async function openChat() {
  const room = await openWaitingRoom();
  const path = `/practices/${room.code}/messages`;
  const patient = room.server.patient();
  const threads = async () => (await room.admin.get('/threads')).items;
  return {
    ...room,
    path,
    patient,
    threads,
    write: (body: string, patientName = 'Anna Weiß', headers = {}) => patient.post(path, {patientName, body}, headers),
    reply: async (body: string, more = {}) =>
      room.admin.post(`/threads/${(await threads())[0].id}/messages`, {body, ...more}),
    rows: (table: 'threads' | 'messages') => room.server.services.database.db.selectFrom(table).selectAll().execute(),
  };
}

test('both sides read one conversation, live and in order', async () => {
  const {admin, patient, path, write, reply, threads} = await openChat();
  const [desk, phone] = await Promise.all([admin.watch('threads'), patient.watch(path.slice(1))]);
  expect(await write(' Hallo\r\nPraxis ')).toMatchObject({from: 'patient', body: 'Hallo\nPraxis', read: false});
  await write('Noch etwas');
  expect((await desk.until(view => view.items[0]?.unread === 2)).items).toMatchObject([{patientName: 'Anna Weiß'}]);

  await reply('Guten Tag');
  const {items} = await phone.until(view => view.items.length === 3);
  expect(items.map(({from, body, read}) => [from, body, read])).toEqual([
    ['patient', 'Hallo\nPraxis', true],
    ['patient', 'Noch etwas', true],
    ['staff', 'Guten Tag', false],
  ]);
  const [thread] = await threads();
  expect(thread.unread).toBe(0);
  expect((await admin.get(`/threads/${thread.id}/messages`)).items).toEqual(items);
});

test('reading marks only what was seen', async () => {
  const {admin, patient, path, write, reply, threads} = await openChat();
  const first = await write('Eins');
  await write('Zwei');
  await admin.post(`/threads/${(await threads())[0].id}/read`, {messageId: first.id});
  expect((await threads())[0].unread).toBe(1);

  const answer = await reply('Drei');
  await reply('Vier');
  await patient.post(`${path}/read`, {messageId: answer.id});
  expect((await patient.get(path)).items.map(message => message.read)).toEqual([true, true, true, false]);
});

test('names and text come back unchanged, and are stored encrypted', async () => {
  const {server, path, threads, rows} = await openChat();
  const names = ["Zoë D'Angelo-Weiß", 'Mia & Ben <Kind>', 'Олена Коваленко', 'Ayşe Yılmaz'];
  for (const patientName of names) await server.patient().post(path, {patientName, body: 'Blutwerte?'});
  expect((await threads()).map(thread => thread.patientName).reverse()).toEqual(names);
  expect(JSON.stringify([await rows('threads'), await rows('messages'), server.log])).not.toMatch(/Angelo|Blutwerte/);
});

test('a message is 1 to 1000 code points', async () => {
  const {patient, path} = await openChat();
  const send = (body: string) => outcome(patient.request('POST', path, {patientName: 'Anna', body}));
  expect(await send('🤒'.repeat(1000))).toBe('201');
  expect(await send('a'.repeat(1001))).toBe('400 invalid_input');
  expect(await send(' \n ')).toBe('400 invalid_input');
});

test('a message that is sent again hours later arrives once, in one thread', async () => {
  const {server, write, threads} = await openChat();
  const again = () => write('Hallo', 'Anna', {'idempotency-key': 'from-the-outbox'});
  const [first] = await Promise.all([again(), again(), write('Anderes')]);
  server.clock.advance(23 * HOUR);
  await server.catchUp();
  expect((await again()).id).toBe(first.id);
  expect(await threads()).toMatchObject([{unread: 2}]);
});

test('a chat belongs to its device and its practice', async () => {
  const {server, path, write, threads} = await openChat();
  const {id: messageId} = await write('Privat');
  const stranger = server.patient();
  expect((await stranger.get(path)).items).toEqual([]);
  await stranger.post(path, {patientName: 'Ben', body: 'Hallo'});
  expect(await outcome(stranger.request('POST', `${path}/read`, {messageId}))).toBe('404 not_found');

  const {admin} = await server.createPractice();
  const thread = `/threads/${(await threads())[1].id}`;
  expect((await admin.get('/threads')).items).toEqual([]);
  expect(await outcome(admin.request('GET', `${thread}/messages`))).toBe('404 not_found');
  expect(await outcome(admin.request('POST', `${thread}/messages`, {body: 'Hallo'}))).toBe('404 not_found');
  expect(await outcome(stranger.request('GET', `${thread}/messages`))).toBe('403 forbidden');
});

test('each message goes 24 hours after it was sent, even before the sweep', async () => {
  const {server, patient, path, write, threads, rows} = await openChat();
  await write('Alt');
  server.clock.advance(2 * HOUR);
  await write('Neu');
  await threads();
  server.clock.advance(22 * HOUR + MINUTE);
  expect((await patient.get(path)).items.map(message => message.body)).toEqual(['Neu']);
  expect((await threads())[0].unread).toBe(1);

  server.clock.advance(2 * HOUR);
  expect(await threads()).toEqual([]);
  await server.catchUp();
  expect([await rows('threads'), await rows('messages')]).toEqual([[], []]);
});

test('a reply does not keep the name for longer', async () => {
  const {server, write, reply, threads, rows} = await openChat();
  await write('Hallo');
  server.clock.advance(20 * HOUR);
  await reply('Guten Tag');
  expect((await threads())[0].patientName).toBe('Anna Weiß');

  server.clock.advance(4 * HOUR + MINUTE);
  expect(await threads()).toMatchObject([{patientName: null, last: {body: 'Guten Tag'}}]);
  await server.catchUp();
  expect(await rows('messages')).toMatchObject([{sender: 'staff', patientName: null}]);
  await write('Danke', 'Anna W.');
  expect(await threads()).toMatchObject([{patientName: 'Anna W.'}]);
});

test('staff start a chat from a ticket, which lends its name only while it lasts', async () => {
  const {server, admin, path, join, walkIns, reply, threads} = await openChat();
  const {id: ticketId, device} = await join('Ben Ort');
  const {id} = await admin.post('/threads', {ticketId});
  expect(await admin.post('/threads', {ticketId})).toEqual({id});
  server.clock.advance(HOUR);
  await reply('Wo sind Sie?');
  expect(await threads()).toMatchObject([{id, ticketId, patientName: 'Ben Ort', automatic: false}]);
  expect((await device.get(path)).items).toMatchObject([{from: 'staff', body: 'Wo sind Sie?'}]);

  const [walkIn] = await walkIns('Ohne Handy');
  expect(await outcome(admin.request('POST', '/threads', {ticketId: walkIn.id}))).toBe('409 ticket_without_device');
  server.clock.advance(23 * HOUR + MINUTE);
  expect(await threads()).toMatchObject([{patientName: null, ticketId: null}]);
});

test("staff see the patient's language, and a built-in reply travels with its key", async () => {
  const {patient, path, write, reply, threads} = await openChat();
  await write('Привіт', 'Олена', {'accept-language': 'uk'});
  expect((await threads())[0].language).toBe('uk');
  await reply('Danke, wir haben es notiert.', {preset: 'noted'});
  expect((await patient.get(path)).items[1].preset).toBe('noted');
});

test('with chat off nobody writes, and what was written stays readable', async () => {
  const {admin, patient, path, write, threads} = await openChat();
  await write('Hallo');
  await admin.patch('/practice', {chatEnabled: false});
  expect(await outcome(patient.request('POST', path, {patientName: 'Anna', body: 'Da?'}))).toBe('409 chat_off');
  const messages = `/threads/${(await threads())[0].id}/messages`;
  expect(await outcome(admin.request('POST', messages, {body: 'Ja'}))).toBe('409 chat_off');
  expect((await patient.get(path)).items).toHaveLength(1);
});

test('a full thread refuses the patient until its oldest message has gone', async () => {
  const {server, patient, path, write} = await openChat();
  await write('Erste');
  server.clock.advance(HOUR);
  await write('Zweite');
  await server.services.database.db
    .updateTable('threads')
    .set({lastPosition: LIMITS.messagesInThread - 1})
    .execute();
  const send = () => outcome(patient.request('POST', path, {patientName: 'Anna', body: 'Mehr'}));
  expect([await send(), await send()]).toEqual(['201', '422 thread_full']);
  server.clock.advance(23 * HOUR + MINUTE);
  expect(await send()).toBe('201');
});

test('staff see when unread messages will go, and count those that did', async () => {
  const {server, admin, write, reply, threads} = await openChat();
  await write('Gelesen');
  await reply('Ungelesene Antwort');
  const unread = await write('Ungelesen');
  await write('Auch ungelesen');
  expect((await threads())[0].unreadExpiresAt).toBe(unread.expiresAt);

  server.clock.advance(24 * HOUR + MINUTE);
  await server.catchUp();
  await server.catchUp();
  expect((await admin.get('/unanswered')).items).toMatchObject([{kind: 'message', count: 2}]);

  await write('Wieder ungelesen');
  server.clock.advance(24 * HOUR + MINUTE);
  await server.catchUp();
  await admin.post('/unanswered/seen', {kind: 'message', count: 2});
  expect((await admin.get('/unanswered')).items).toMatchObject([{count: 1}]);
  await admin.post('/unanswered/seen', {kind: 'message', count: 1});
  expect((await admin.get('/unanswered')).items).toEqual([]);
});

test('saved replies start as the built-in ones, which can be changed, deleted and restored', async () => {
  const {addStaff} = await openChat();
  const staff = await addStaff();
  const replies = async () => (await staff.get('/saved-replies')).items;
  const [first, second] = await replies();
  expect((await replies()).map(reply => reply.preset)).toEqual(REPLY_PRESETS);

  expect(await staff.patch(`/saved-replies/${first.id}`, {text: 'Passt.'})).toMatchObject({preset: null});
  await staff.delete(`/saved-replies/${second.id}`);
  await staff.post('/saved-replies/built-in');
  expect((await replies()).flatMap(reply => reply.preset ?? [])).toEqual(REPLY_PRESETS);
  expect((await replies()).flatMap(reply => reply.text ?? [])).toEqual(['Passt.']);

  for (let own = 1; own < LIMITS.savedReplies; own++) await staff.post('/saved-replies', {text: `Vorlage ${own}`});
  expect(await outcome(staff.request('POST', '/saved-replies', {text: 'Zu viel'}))).toBe('422 saved_reply_limit');
  expect(await outcome(staff.request('PATCH', `/saved-replies/${first.id}`, {text: 'Gut.'}))).toBe('200');
});
