import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {findPostgres} from '../../scripts/postgres.mjs';
import {reservePort} from './ports';

/** PostgreSQL refuses to run as root. */
function postgresUser() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? {uid: id('-u'), gid: id('-g')} : undefined;
}

/**
 * A throw-away cluster on loopback. Only a `durable` one syncs to disk, and vacuums by itself: that would change query
 * plans and remove files in the middle of a test.
 */
export async function startCluster({durable = false} = {}) {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed');
  const dir = mkdtempSync(join(tmpdir(), 'waiting-room-pg-'));
  const user = postgresUser();
  if (user) chownSync(dir, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(bin, program), args, {...user, cwd: dir, stdio: 'ignore'});
  const port = await reservePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -c max_connections=300 -c fsync=${durable} -c autovacuum=${durable}`;
  const start = () => run('pg_ctl', '-D', 'data', '-l', 'log', '-o', options, '-w', 'start');
  const stop = () => run('pg_ctl', '-D', 'data', '-m', 'fast', '-w', 'stop');
  run('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir: join(dir, 'data'),
    start,
    stop,
    remove() {
      stop();
      rmSync(dir, {recursive: true, force: true});
    },
  };
}

export async function query(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new database in the cluster, empty or a copy of the one at `templateUrl`; returns its URL. */
export async function createDatabase(clusterUrl: string, templateUrl = new URL('template1', clusterUrl).href) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(clusterUrl, `create database ${name} template ${new URL(templateUrl).pathname.slice(1)}`);
  return new URL(name, clusterUrl).href;
}

export const dropDatabase = (clusterUrl: string, url: string) =>
  query(clusterUrl, `drop database ${new URL(url).pathname.slice(1)} with (force)`);
