import {expect, test} from 'vitest';
import {HOUR, MINUTE} from '#common/domain/time';
import {endpoints} from '#server/app';
import {STEP, totpAt, turnOnSecondFactor} from '#test/support/authenticator';
import {clientOf, type Client} from '#test/support/client';
import {secondServer, testServer} from '#test/support/onBothDatabases';
import {tablesHolding} from '#test/support/rows';

async function protectedAdmin() {
  const server = await testServer();
  const practice = await server.createPractice();
  const factor = await turnOnSecondFactor(server, practice.admin);
  return {server, ...practice, ...factor, signIn: () => server.signIn(practice.admin.email)};
}

const prove = async (session: Client, code: string) =>
  (await session.request('POST', '/auth/second-factor', {code})).status;

test("the tests' authenticator agrees with RFC 6238", () => {
  expect(totpAt('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', 59_000)).toBe('287082');
});

test('a secret counts only once a code has confirmed it, and is stored sealed', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const {secret, uri} = await admin.post('/account/second-factor', {}, {'idempotency-key': 'one'});
  expect(new URL(uri).searchParams.get('secret')).toBe(secret);
  const confirm = (at: number) => admin.request('POST', '/account/second-factor/confirm', {code: totpAt(secret, at)});
  expect((await confirm(0)).status).toBe(422);
  await (await server.signIn(admin.email)).get('/practice');

  const {recoveryCodes} = (await confirm(server.clock.now())).body;
  expect(await admin.get('/account/second-factor')).toEqual({on: true, recoveryCodesLeft: 10});
  expect((await admin.request('POST', '/account/second-factor')).status).toBe(409);
  for (const hidden of [secret, recoveryCodes[0], recoveryCodes[0].replaceAll('-', '')]) {
    expect(await tablesHolding(server, hidden)).toEqual([]);
  }
});

test('before the proof, a session is refused on every route but the proof and signing out', async () => {
  const {signIn, nextCode} = await protectedAdmin();
  const session = await signIn();
  const passed = [];
  for (const {route} of endpoints) {
    if (!route.who.some(who => ['account', 'staff', 'admin'].includes(who)) || route.path === '/auth/sign-out')
      continue;
    const {body} = await session.request(route.method, route.path.replace(/:\w+/g, 'x'));
    if (body.code !== 'second_factor_needed') passed.push(route.path);
  }
  expect(passed).toEqual(['/auth/second-factor']);
  expect(await (await session.watch('practice')).refusal()).toMatchObject({code: 'second_factor_needed'});

  expect(await prove(session, nextCode().replace(/^.../, '$& '))).toBe(204);
  await session.get('/practice');
  await (await signIn()).post('/auth/sign-out');
});

test('a code works once, even on two servers at the same moment, and no older one after it', async () => {
  const {server, signIn, nextCode, secret} = await protectedAdmin();
  const sessions = [await signIn(), clientOf((await secondServer(server)).url, {token: (await signIn()).token})];
  const third = await signIn();
  const skipped = nextCode();
  const code = nextCode();
  expect((await Promise.all(sessions.map(session => prove(session, code)))).sort()).toEqual([204, 422]);
  expect(await prove(third, skipped)).toBe(422);
  expect(await prove(third, totpAt(secret, server.clock.now() + 4 * STEP))).toBe(422);
  expect(await prove(third, totpAt(secret, server.clock.now() + STEP))).toBe(204);
});

test('guessing pauses the account for ever longer, across sessions; a recovery code still works, once', async () => {
  const {server, signIn, secret, recoveryCodes, admin} = await protectedAdmin();
  const [session, other] = [await signIn(), await signIn()];
  const [wrong, right] = [totpAt(secret, 0), () => totpAt(secret, server.clock.now() + STEP)];
  const statuses = await Promise.all(Array.from({length: 8}, () => prove(session, wrong)));
  expect(statuses.sort()).toEqual([422, 422, 422, 422, 422, 429, 429, 429]);
  expect(await prove(other, right())).toBe(429);

  server.clock.advance(MINUTE);
  expect(await prove(session, wrong)).toBe(422);
  server.clock.advance(MINUTE);
  expect(await prove(other, right())).toBe(429);

  expect(await prove(other, ` ${recoveryCodes[3].toLowerCase()}\n`)).toBe(204);
  expect(await prove(session, recoveryCodes[3])).toBe(422);
  expect(await prove(session, right())).toBe(204);
  expect((await admin.get('/account/second-factor')).recoveryCodesLeft).toBe(9);
});

test("turning it on stops the account's other sessions and their sockets", async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const socket = await (await server.signIn(admin.email)).watch('practice');
  await turnOnSecondFactor(server, admin);
  expect(await socket.refusal()).toMatchObject({code: 'second_factor_needed'});
});

test('new recovery codes and turning it off need a fresh proof; unproved sessions end with it', async () => {
  const {server, admin, signIn, nextCode, recoveryCodes} = await protectedAdmin();
  const unproved = await signIn();
  server.clock.advance(5 * MINUTE);
  expect((await admin.request('POST', '/account/second-factor/recovery-codes')).body.code).toBe('second_factor_stale');
  expect((await admin.request('DELETE', '/account/second-factor')).body.code).toBe('second_factor_stale');

  await prove(admin, nextCode());
  await admin.post('/account/second-factor/recovery-codes');
  expect(await prove(unproved, recoveryCodes[0])).toBe(422);
  await admin.delete('/account/second-factor');
  expect((await unproved.request('GET', '/practice')).status).toBe(401);
  await (await signIn()).get('/practice');
});

test('an admin with a second factor can require one: others are out, sockets too, until they have it', async () => {
  const server = await testServer();
  const {admin, addStaff} = await server.createPractice();
  const staff = await addStaff();
  const socket = await clientOf((await secondServer(server)).url, {token: staff.token}).watch('rooms');
  const require = () => admin.request('PUT', '/practice/second-factor', {required: true});
  expect((await require()).body.code).toBe('second_factor_first');

  await turnOnSecondFactor(server, admin);
  expect((await require()).status).toBe(204);
  expect(await socket.refusal()).toMatchObject({code: 'second_factor_required'});
  expect((await staff.request('GET', '/rooms')).body.code).toBe('second_factor_required');
  expect((await admin.get('/members')).items).toMatchObject([{hasSecondFactor: true}, {hasSecondFactor: false}]);

  await turnOnSecondFactor(server, staff);
  await staff.get('/rooms');
  await staff.delete('/account/second-factor');
  expect((await staff.request('GET', '/rooms')).body.code).toBe('second_factor_required');
});

test('two devices that set it up get one key, until that has been left alone for 12 hours', async () => {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const phone = await server.signIn(admin.email);
  const stale = await admin.post('/account/second-factor');
  server.clock.advance(12 * HOUR);
  const made = await admin.post('/account/second-factor');
  expect(made.secret).not.toBe(stale.secret);
  expect(await phone.post('/account/second-factor')).toEqual(made);
  await admin.post('/account/second-factor/confirm', {code: totpAt(made.secret, server.clock.now())});
  expect(await prove(phone, totpAt(made.secret, server.clock.now() + STEP))).toBe(204);
});

test('a proof whose answer got lost is right again for its retry, and for nobody else', async () => {
  const {server, signIn, nextCode, recoveryCodes} = await protectedAdmin();
  const [session, other] = [await signIn(), await signIn()];
  for (const code of [nextCode(), recoveryCodes[0]]) {
    const send = async (client: Client, attempt: string) =>
      (await client.request('POST', '/auth/second-factor', {code, attempt})).status;
    expect([await send(session, 'one'), await send(session, 'one')]).toEqual([204, 204]);
    expect([await send(session, 'two'), await send(other, 'one')]).toEqual([422, 422]);
  }
  expect((await session.get('/account/second-factor')).recoveryCodesLeft).toBe(9);

  server.clock.advance(5 * MINUTE);
  await session.post('/auth/second-factor', {code: recoveryCodes[0], attempt: 'one'});
  expect((await session.request('DELETE', '/account/second-factor')).body.code).toBe('second_factor_stale');
});
