import {randomBytes} from 'node:crypto';
import {rmSync, statSync, writeFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {newDatabaseUrl, onPostgres, testServer} from '#test/support/onBothDatabases';
import {reservePort} from '#test/support/ports';
import {query} from '#test/support/postgres';
import {runCommand} from '#test/support/process';

async function expectOneLine(env: Record<string, string>, pattern: RegExp) {
  const {status, stderr} = await runCommand(['serve'], env);
  expect(stderr).toMatch(pattern);
  expect({status, lines: stderr.trim().split('\n').length}).toEqual({status: 1, lines: 1});
}

async function stoppedServer() {
  const server = await testServer();
  await server.stop();
  return server.env;
}

test.each([
  [{PORT: 'eighty'}, /PORT must be a number/],
  [{DATABASE_URL: 'mysql://127.0.0.1/x'}, /DATABASE_URL must be/],
  [{SMTP_URL: 'mail'}, /SMTP_URL must be/],
  [{TRUST_PROXY: 'true'}, /TRUST_PROXY must be/],
  [{HOST: '0.0.0.0'}, /needs TLS/],
  [{PUBLIC_URL: 'http://wait.example'}, /https:\/\//],
  [{PUBLIC_URL: 'https://wait.example', SMTP_URL: ''}, /Set SMTP_URL/],
  [{TLS_CERT_FILE: '/missing.pem', TLS_KEY_FILE: '/missing.key'}, /TLS certificate/],
])('the setting %j stops the server with one line', async (bad, pattern) => {
  await expectOneLine({...(await stoppedServer()), ...bad}, pattern);
});

test('a taken port stops the server with one line', async () => {
  const other = await testServer();
  await expectOneLine({...(await stoppedServer()), PORT: new URL(other.url).port}, /is taken.*PORT=/);
});

test('the master key is private, and is never made anew for old data', async () => {
  const env = await stoppedServer();
  expect(statSync(env.MASTER_KEY_FILE).mode & 0o777).toBe(0o600);
  writeFileSync(env.MASTER_KEY_FILE, randomBytes(32).toString('base64'));
  await expectOneLine(env, /does not fit this data/);
  writeFileSync(env.MASTER_KEY_FILE, 'hello');
  await expectOneLine(env, /is not a master key/);
  rmSync(env.MASTER_KEY_FILE);
  await expectOneLine(env, /is missing/);
});

if (onPostgres) {
  test('a database that is down, or is not ours, stops the server with one line', async () => {
    const env = await stoppedServer();
    await expectOneLine(
      {...env, DATABASE_URL: `postgres://127.0.0.1:${await reservePort()}/x`},
      /Cannot reach PostgreSQL/,
    );
    const foreign = await newDatabaseUrl();
    await query(foreign, 'create table invoices (id text, "expiresAt" bigint)');
    await expectOneLine({...env, DATABASE_URL: foreign}, /another program's tables/);
  });
} else {
  test('a second server on one SQLite folder is refused', async () => {
    await expectOneLine((await testServer()).env, /Another server is using/);
  });
}
