import {join} from 'node:path';
import {expect, test} from 'vitest';
import {turnOnSecondFactor} from '#test/support/authenticator';
import {testServer} from '#test/support/onBothDatabases';
import {runCommand} from '#test/support/process';
import {realClock} from '#test/support/server';

/** The built command, in its own process, beside a running server on the same clock. */
async function operated() {
  const server = await testServer({clock: await realClock()});
  const run = (...args: string[]) => runCommand(args, server.env);
  return {server, run, ...(await server.createPractice())};
}

test('closing sign-up stops new practices, but neither sign-ins nor invitations', async () => {
  const {run, admin, addStaff} = await operated();
  const create = () => admin.request('POST', '/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  expect(await run('sign-up', 'close')).toMatchObject({status: 0, stdout: expect.stringContaining('closed')});
  expect(await create()).toMatchObject({status: 403, body: {code: 'sign_up_closed'}});
  expect(await (await addStaff()).get('/account')).toMatchObject({role: 'staff', canCreatePractice: false});

  await run('sign-up', 'open');
  expect((await create()).status).toBe(201);
});

test('a suspended practice is shut to patients, staff and open sockets until it is resumed', async () => {
  const {server, run, admin, code} = await operated();
  const socket = await admin.watch('rooms');
  await run('practices', 'suspend', code.toLowerCase());
  expect((await run('practices', 'list')).stdout).toMatch(
    new RegExp(`${code}  suspended .*Praxis Nord.*${admin.email}`),
  );
  expect((await server.nobody.request('GET', `/practices/${code}`)).body.code).toBe('practice_suspended');
  expect((await admin.request('POST', '/rooms', {name: 'Raum 1'})).body.code).toBe('practice_suspended');
  await server.catchUp();
  expect(await socket.refusal()).toMatchObject({code: 'practice_suspended'});

  await run('practices', 'resume', code);
  expect((await admin.get('/audit')).items.slice(0, 2)).toMatchObject([
    {actor: null, action: 'resumed'},
    {actor: null, action: 'suspended'},
  ]);
});

test('deleting needs --yes, and reaches open sockets', async () => {
  const {server, run, admin, code} = await operated();
  const socket = await admin.watch('rooms');
  expect(await run('practices', 'delete', code)).toMatchObject({status: 1, stderr: expect.stringContaining('--yes')});
  await admin.get('/practice');

  expect((await run('practices', 'delete', code, '--yes')).status).toBe(0);
  expect((await server.nobody.request('GET', `/practices/${code}`)).status).toBe(404);
  await server.catchUp();
  expect(await socket.refusal()).toMatchObject({status: 404});
  expect(await run('practices', 'resume', code)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No practice'),
  });
});

test('resetting a second factor signs the account out and lets the mailed code suffice again', async () => {
  const {server, run, admin} = await operated();
  await turnOnSecondFactor(server, admin);
  expect((await run('reset-second-factor', admin.email.toUpperCase())).status).toBe(0);
  expect((await admin.request('GET', '/practice')).status).toBe(401);
  const {items} = await (await server.signIn(admin.email)).get('/audit');
  expect(items[1]).toMatchObject({actor: null, action: 'second_factor_off', subject: admin.email});
});

test('a mistyped DATA_DIR does not pass for an empty server', async () => {
  const {env} = await testServer();
  const mistyped = {DATA_DIR: join(env.DATA_DIR, 'typo'), MASTER_KEY_FILE: env.MASTER_KEY_FILE};
  expect(await runCommand(['sign-up', 'close'], mistyped)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no data'),
  });
});
