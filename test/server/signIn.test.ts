import {decodeJwt} from 'jose';
import {expect, test} from 'vitest';
import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {secondServer, testServer} from '#test/support/onBothDatabases';
import {tablesHolding} from '#test/support/rows';

const email = 'empfang@praxis.example';
const RECEPTION = '192.0.2.1';
const STRANGER = '192.0.2.2';
const otherThan = (code: string) => (code === '00000000' ? '00000001' : '00000000');

/** Behind a proxy, so that one test can be several client addresses. */
async function door() {
  const server = await testServer({env: {TRUST_PROXY: 'loopback'}});
  async function ask(from = RECEPTION) {
    await server.nobody.post('/auth/code', {email}, {'x-forwarded-for': from});
    return server.mailbox.takeCode(email);
  }
  const verify = async (code: string, from = RECEPTION) =>
    (await server.nobody.request('POST', '/auth/verify', {email, code}, {'x-forwarded-for': from})).status;
  async function guess(times: number, code: string, from = RECEPTION) {
    for (let tried = 0; tried < times; tried++) expect(await verify(otherThan(code), from)).toBe(401);
  }
  return {server, ask, verify, guess};
}

test('a code has 8 digits, works once, and is neither stored readably nor logged', async () => {
  const {server, ask, verify} = await door();
  const code = await ask();
  expect(await tablesHolding(server, `"${code}`)).toEqual([]);
  expect(await tablesHolding(server, email)).toEqual([]);

  const statuses = await Promise.all(Array.from({length: 5}, () => verify(code)));
  expect(statuses.sort()).toEqual([200, 401, 401, 401, 401]);
  expect(server.log.join()).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

test('a code lasts ten minutes, and a new one replaces it', async () => {
  const {server, ask, verify} = await door();
  const replaced = await ask();
  const code = await ask();
  expect(await verify(replaced)).toBe(401);
  server.clock.advance(9 * MINUTE);
  expect(await verify(code)).toBe(200);

  const late = await ask();
  server.clock.advance(10 * MINUTE);
  expect(await verify(late)).toBe(401);
});

test('the fifth try may be right; after five wrong ones it is too late', async () => {
  const {ask, verify, guess} = await door();
  const first = await ask();
  await guess(4, first);
  expect(await verify(first)).toBe(200);

  const second = await ask();
  await guess(5, second);
  expect(await verify(second)).toBe(401);
});

test('five wrong tries from five addresses close a code to all but whoever asked for it', async () => {
  const {ask, verify, guess} = await door();
  const code = await ask();
  for (const last of [11, 12, 13, 14, 15]) await guess(1, code, `192.0.2.${last}`);
  expect([await verify(code, '192.0.2.16'), await verify(code)]).toEqual([401, 200]);
});

test('a phone may change networks between asking and typing', async () => {
  const {ask, verify} = await door();
  expect(await verify(await ask(), '192.0.2.3')).toBe(200);
});

test("a stranger on the practice's Wi-Fi uses up nothing of the browser that asked", async () => {
  const {server, ask, guess} = await door();
  const wifi = {'x-forwarded-for': RECEPTION};
  await server.nobody.post('/auth/code', {email, attempt: 'desk'}, wifi);
  const code = await server.mailbox.takeCode(email);
  for (let round = 0; round < 5; round++) await guess(6, await ask());
  const answer = await server.nobody.request('POST', '/auth/verify', {email, code, askedWith: 'desk'}, wifi);
  expect(answer.status).toBe(200);
});

test('after twenty guesses, a week of codes is too long to guess, and no guess ends one', async () => {
  const {server, ask, verify, guess} = await door();
  for (let round = 0; round < 4; round++) await guess(5, await ask());
  const code = await ask();
  expect(code).toMatch(/^\d{20}$/);
  await guess(30, code);
  await ask();
  expect(await verify(code, STRANGER)).toBe(200);

  server.clock.advance(7 * DAY);
  expect(await ask()).toMatch(/^\d{8}$/);
});

test('however many ask and guess, short codes take under 190 tries a week, which is 1 in 10,000 a year', async () => {
  const {server} = await door();
  const fromEach = (count: number, path: string, body: object) =>
    Promise.all(
      Array.from({length: count}, (_, last) =>
        server.nobody.post(path, body, {'x-forwarded-for': `192.0.2.${last}`}).catch(() => {}),
      ),
    );
  let tries = 0;
  for (let day = 0; day < 7; day++) {
    await fromEach(15, '/auth/code', {email});
    for (let round = 0; round < 6; round++) await fromEach(15, '/auth/verify', {email, code: '00000000'});
    const open = server.services.database.db.selectFrom('signInCodes').where('expiresAt', '>', server.clock.now());
    for (const {ownTries, otherTries} of await open.selectAll().execute()) tries += ownTries + otherTries;
    server.clock.advance(DAY - HOUR);
  }
  expect(tries).toBe(100);
});

test('a known and an unknown address get the same replies', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const repliesTo = async (address: string) =>
    [
      await server.nobody.request('POST', '/auth/code', {email: address}),
      await server.nobody.request('POST', '/auth/verify', {email: address, code: '00000000'}),
    ].map(({status, body}) => ({status, body}));
  const known = await repliesTo(admin.email);
  expect(known).toMatchObject([{status: 204}, {status: 401, body: {code: 'wrong_code'}}]);
  expect(await repliesTo(email)).toEqual(known);
});

test('email and code are read as people type them, on any server', async () => {
  const server = await testServer();
  await server.nobody.post('/auth/code', {email: ' Empfang@Praxis.EXAMPLE '});
  const code = await server.mailbox.takeCode(email);
  const typed = {email: 'EMPFANG@praxis.example ', code: `${code.slice(0, 4)} ${code.slice(4)}\n`};
  const {token} = await (await secondServer(server)).nobody.post('/auth/verify', typed);

  expect(decodeJwt(token)).toEqual({sid: expect.any(String), practiceId: null, role: null});
  expect(await clientOf(server.url, {token}).get('/account')).toMatchObject({email, practices: []});
  expect((await clientOf(server.url, {token}).request('GET', '/practice')).status).toBe(403);
});

test("a session lasts 12 hours, or 30 days on the practice's computer", async () => {
  const server = await testServer();
  const sessions = [await server.signIn(email, false), await server.signIn(email, true)];
  const statusesAfter = (time: number) => {
    server.clock.advance(time);
    return Promise.all(sessions.map(async session => (await session.request('GET', '/account')).status));
  };
  expect(await statusesAfter(12 * HOUR - 5 * MINUTE)).toEqual([200, 200]);
  expect(await statusesAfter(5 * MINUTE)).toEqual([401, 200]);
  expect(await statusesAfter(29 * DAY)).toEqual([401, 200]);
  expect(await statusesAfter(12 * HOUR)).toEqual([401, 401]);
});

test('signing in picks the practice last used, and staff can switch only among their own', async () => {
  const server = await testServer();
  const [north, foreign] = [await server.createPractice(), await server.createPractice()];
  const {practice: south} = await north.admin.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  const picked = async () => decodeJwt((await server.signIn(north.admin.email)).token);
  expect(await picked()).toMatchObject({practiceId: south.id, role: 'admin'});

  await north.admin.post('/auth/switch', {practiceId: north.id});
  expect(await picked()).toMatchObject({practiceId: north.id});
  expect((await north.admin.request('POST', '/auth/switch', {practiceId: foreign.id})).status).toBe(404);
});

test('sessions are listed, and ending one reaches its open socket on another server', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const [laptop, phone] = [await server.signIn(admin.email, false), await server.signIn(admin.email)];
  const socket = await clientOf((await secondServer(server)).url, {token: laptop.token}).watch('practice');
  const {items} = await admin.get('/account/sessions');
  expect(items).toMatchObject([{current: false}, {current: false, trusted: false}, {current: true}]);

  expect((await (await server.signIn()).request('DELETE', `/account/sessions/${items[1].id}`)).status).toBe(404);
  await admin.delete(`/account/sessions/${items[1].id}`);
  expect(await socket.refusal()).toMatchObject({status: 401});
  await phone.get('/practice');

  await admin.delete('/account/sessions');
  expect((await phone.request('GET', '/practice')).status).toBe(401);
  await admin.post('/auth/sign-out');
  expect((await admin.request('GET', '/account')).status).toBe(401);
});

test('a sign-in whose answer got lost gives its retry the same session, and the code alone nothing', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  await server.nobody.post('/auth/code', {email: admin.email});
  const code = await server.mailbox.takeCode(admin.email);
  const verify = (more: object) => server.nobody.request('POST', '/auth/verify', {email: admin.email, code, ...more});

  const answers = await Promise.all([verify({attempt: 'one'}), verify({attempt: 'one'})]);
  expect(answers.map(({status}) => status)).toEqual([200, 200]);
  expect(answers[1].body).toEqual(answers[0].body);
  expect((await admin.get('/account/sessions')).items).toHaveLength(2);
  expect((await admin.get('/audit')).items.filter(({action}) => action === 'signed_in')).toHaveLength(2);

  for (const other of [{}, {attempt: 'two'}, {attempt: 'one', code: otherThan(code)}, {attempt: 'one', email}])
    expect((await verify(other)).status).toBe(401);
  server.clock.advance(10 * MINUTE);
  expect((await verify({attempt: 'one'})).status).toBe(401);
});

test('a retry cannot be guessed at without end either', async () => {
  const server = await testServer();
  await server.nobody.post('/auth/code', {email});
  const code = await server.mailbox.takeCode(email);
  const verify = async (typed: string) =>
    (await server.nobody.request('POST', '/auth/verify', {email, code: typed, attempt: 'one'})).status;
  expect(await verify(code)).toBe(200);
  for (let guess = 0; guess < 20; guess++) expect(await verify(String(guess))).toBe(401);
  expect(await verify(code)).toBe(401);
});

test('retries neither replace the mailed code nor use up its tries', async () => {
  const server = await testServer();
  for (let tried = 0; tried < 3; tried++) await server.nobody.post('/auth/code', {email, attempt: 'asked'});
  await server.drainOutbox();
  expect(server.mailbox.triesTo(email)).toBe(1);

  const code = await server.mailbox.takeCode(email);
  const verify = async (typed: string) =>
    (await server.nobody.request('POST', '/auth/verify', {email, code: typed, attempt: 'one'})).status;
  for (let tried = 0; tried < 8; tried++) expect(await verify(otherThan(code))).toBe(401);
  expect(await verify(code)).toBe(200);
});

test('different guesses count, whatever attempt they name', async () => {
  const server = await testServer();
  await server.nobody.post('/auth/code', {email});
  const code = await server.mailbox.takeCode(email);
  const verify = async (typed: string) =>
    (await server.nobody.request('POST', '/auth/verify', {email, code: typed, attempt: 'one'})).status;
  for (const guess of '12345') await verify(guess);
  expect(await verify(code)).toBe(401);
});

test("a code's mail is known as sent, delayed or refused, and a refused one is not tried again", async () => {
  const server = await testServer();
  const states = {sent: undefined, delayed: 451, refused: 550};
  const stateOf = async (attempt: string) => (await server.nobody.get(`/auth/code/${attempt}`)).mail;
  for (const [attempt, answer] of Object.entries(states)) {
    server.mailbox.refusing.set(`${attempt}@praxis.example`, answer);
    const asked = await server.nobody.request('POST', '/auth/code', {email: `${attempt}@praxis.example`, attempt});
    expect(asked.status).toBe(204);
    await server.drainOutbox();
    expect(await stateOf(attempt)).toBe(attempt);
  }

  server.mailbox.refusing.clear();
  server.clock.advance(6 * MINUTE);
  await server.drainOutbox();
  expect([await stateOf('delayed'), await stateOf('refused')]).toEqual(['sent', 'refused']);
  expect(server.mailbox.triesTo('refused@praxis.example')).toBe(1);
  expect(server.log.join()).not.toContain('refused@');
  server.clock.advance(4 * MINUTE);
  expect([await stateOf('sent'), await stateOf('never-asked')]).toEqual([null, null]);
});

test('a sign-out that is reported later ends that session and no other', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const laptop = await server.signIn(admin.email);
  const report = async (session: unknown) =>
    (await server.nobody.request('POST', '/auth/signed-out', {session})).status;
  const {sid} = decodeJwt(laptop.token);
  expect(await Promise.all([report(sid), report(sid), report('unknown')])).toEqual([204, 204, 204]);
  expect((await laptop.request('GET', '/account')).status).toBe(401);
  expect((await admin.get('/audit')).items.filter(({action}) => action === 'signed_out')).toHaveLength(1);
});
