import {closeSync, existsSync, openSync, readFileSync, rmSync, statSync, truncateSync, writeSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {HOUR} from '#common/domain/time';
import {backupsIn} from '#server/db/backupFolder';
import {sqliteFileIn} from '#server/db/database';
import {newDatabaseUrl, onPostgres, testServer} from '#test/support/onBothDatabases';
import {runCommand} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';
import {realClock} from '#test/support/server';

async function serverInUse() {
  const server = await testServer({clock: await realClock(), logsErrors: true, env: {BACKUP_DIR: scratchFolder()}});
  const practice = await server.createPractice();
  await server.catchUp();
  const run = (...args: string[]) => runCommand(args, server.env);
  const health = () => server.nobody.request('GET', '/health');
  return {server, ...practice, run, health, file: sqliteFileIn(server.env.DATA_DIR)};
}

function zeroPagesOf(file: string) {
  const handle = openSync(file, 'r+');
  writeSync(handle, Buffer.alloc(65_536), 0, 65_536, statSync(file).size - 65_536);
  closeSync(handle);
}

test("doctor gives the last backup's age, and asks for one where there is none", async () => {
  const {server, run} = await serverInUse();
  expect((await run('doctor')).stdout).toMatch(/^ok +Backups: the last is \d minutes old: .*hourly-/m);
  const {stdout, status} = await runCommand(['doctor'], {...server.env, BACKUP_DIR: scratchFolder()});
  expect([status, stdout]).toEqual([1, expect.stringMatching(/^MEND +Backups: There is none/m)]);
});

test('doctor names a jump of the clock until the operator confirms it', async () => {
  const {server, run} = await serverInUse();
  await server.stop();
  server.clock.advance(-200 * HOUR);
  await server.restart();
  await server.background.catchUp();
  server.clock.advance(200 * HOUR);
  await server.background.catchUp();
  expect((await run('doctor')).stdout).toMatch(/^MEND +Clock: The clock went from .*confirm-clock/m);
  await run('confirm-clock');
  expect((await run('doctor')).stdout).toMatch(/^ok +Clock/m);
});

test('a lost database does not start empty beside its backups', async () => {
  const {server, admin} = await serverInUse();
  const env = {...server.env, DATA_DIR: scratchFolder(), DATABASE_URL: await newDatabaseUrl()};
  const [, file] = /^MEND +Database: The database is empty.*restore (\S+)\. /m.exec(
    (await runCommand(['doctor'], env)).stdout,
  );
  expect(await runCommand(['serve'], env)).toMatchObject({status: 1, stderr: expect.stringContaining(file)});
  await server.stop();
  expect((await runCommand(['restore', file], env)).status).toBe(0);
  const next = await testServer({clock: server.clock, env: {...env, SMTP_URL: undefined, PORT: undefined}});
  expect(await next.services.database.db.selectFrom('accounts').select('email').execute()).toEqual([
    {email: admin.email},
  ]);
});

test('/health names a database that takes no writes', async () => {
  const {server, health} = await serverInUse();
  const refuseWrites = onPostgres
    ? `create function read_only() returns trigger language plpgsql as 'begin raise read_only_sql_transaction; end';
       create trigger read_only before delete on "serverSettings" execute function read_only()`
    : 'pragma query_only = on';
  for (const statement of refuseWrites.split(/;\n/)) await sql.raw(statement).execute(server.services.database.db);
  expect(await health()).toMatchObject({status: 503, body: {message: expect.stringContaining('cannot be written')}});
  expect(server.log.join()).toMatch(/cannot be written\. (Let this user|Point DATABASE_URL)/);
});

describe.skipIf(onPostgres)('a SQLite file', () => {
  test.each([
    ['that was cut to nothing', (file: string) => truncateSync(file)],
    ['with 64 kB of zeros', zeroPagesOf],
  ])('%s is named by every command, with the way back', async (_, damage) => {
    const {server, run, file} = await serverInUse();
    await server.stop();
    damage(file);
    const damaged = readFileSync(file);
    const wayBack = /The database is damaged\. Move .* and run: waiting-room restore (\S+hourly\S+),/;
    const copy = join(scratchFolder(), 'copy');
    expect(await run('doctor')).toMatchObject({status: 1, stdout: expect.stringMatching(wayBack)});
    expect(await run('backup', copy)).toMatchObject({status: 1, stderr: expect.stringMatching(wayBack)});
    const {status, stderr} = await run('serve');
    expect([status, existsSync(copy), readFileSync(file).equals(damaged)]).toEqual([1, false, true]);

    for (const ending of ['', '-wal', '-shm']) rmSync(file + ending, {force: true});
    expect((await run('restore', wayBack.exec(stderr)[1])).status).toBe(0);
    expect((await run('doctor')).stdout).toMatch(/^ok +Database.*practices: 1/);
  });

  test('that is damaged under a running server fails /health, and pushes no backup out', async () => {
    const {server, health, file} = await serverInUse();
    const backups = backupsIn(server.env.BACKUP_DIR);
    await server.services.database.scrub();
    zeroPagesOf(file);
    server.clock.advance(25 * HOUR);
    await server.background.catchUp();
    expect(await health()).toMatchObject({status: 503, body: {message: expect.stringContaining('damaged')}});
    expect(backupsIn(server.env.BACKUP_DIR)).toEqual(backups);
  });
});
