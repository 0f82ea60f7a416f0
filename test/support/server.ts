import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {queueDaySpan} from '#common/domain/queue/opening';
import {MINUTE, queueDayOf, SECOND} from '#common/domain/time';
import type * as App from '#server/app';
import {readConfig} from '#server/config';
import {sqliteFileIn} from '#server/db/database';
import {checkClock, confirmClock} from '#server/jobs/clockWatch';
import {peopleOf} from './client';
import {eventually} from './eventually';
import {startMailbox} from './mailbox';
import {reservePort} from './ports';

/** Monday, 09:00 in Berlin. */
export const MONDAY_MORNING = '2027-02-01T08:00:00Z';

/** Runs at the usual speed from wherever it is set. */
export function movableClock(start: string | number = MONDAY_MORNING) {
  let offset = new Date(start).getTime() - Date.now();
  return {
    now: () => Date.now() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (instant: string | number) => void (offset = new Date(instant).getTime() - Date.now()),
  };
}

/**
 * For tests beside a command or an emulator, which read the real time. Tickets end with the queue's day, in the night,
 * so just before that this waits for the next.
 */
export async function realClock() {
  const dayEndsIn = queueDaySpan(queueDayOf(Date.now(), 'Europe/Berlin'), 'Europe/Berlin').until - Date.now();
  if (dayEndsIn < MINUTE) await sleep(dayEndsIn + SECOND);
  return movableClock(Date.now());
}

export interface TestServerOptions {
  env?: Record<string, string | undefined>;
  clock?: ReturnType<typeof movableClock>;
  clockJumps?: boolean;
  webRoot?: string;
  /** A SQLite file to start from, unless `env` names a place. */
  sqliteFile?: Buffer;
}

/** The real server in this process, on loopback, with a mailbox and a clock that can be moved. */
export async function startTestServer({
  env: given = {},
  clock = movableClock(),
  webRoot = resolve('dist/web'),
  sqliteFile,
  clockJumps,
}: TestServerOptions = {}) {
  const {startServer}: typeof App = await (process.env.SERVER_MODULE
    ? import(process.env.SERVER_MODULE)
    : import('#server/app'));
  const folder = mkdtempSync(join(tmpdir(), 'waiting-room-'));
  const mailbox = await startMailbox();
  const env = {
    PORT: '0',
    DATA_DIR: join(folder, 'data'),
    MASTER_KEY_FILE: join(folder, 'master.key'),
    LOG_LEVEL: 'debug',
    BACKUP_DIR: 'off',
    SMTP_URL: mailbox.url,
    ...given,
  };
  if (sqliteFile && !given.DATA_DIR) {
    mkdirSync(env.DATA_DIR, {mode: 0o700});
    writeFileSync(sqliteFileIn(env.DATA_DIR), sqliteFile);
  }
  const log: string[] = [];
  const config = {...env, PORT: String(await reservePort())};
  const start = () =>
    startServer(readConfig(config), {clock: clock.now, webRoot, logTo: {write: line => log.push(line)}});
  const cleanUp = async () => {
    await mailbox.close();
    rmSync(folder, {recursive: true, force: true});
  };
  let server = await start().catch(async error => {
    await cleanUp();
    throw error;
  });
  const {url} = server;

  return {
    url,
    env,
    clock,
    mailbox,
    log,
    ...peopleOf(url, mailbox, Math.abs(clock.now() - Date.now()) < MINUTE),
    get services() {
      return server.services;
    },
    get background() {
      return server.background;
    },
    /** Runs every job now and empties the outbox: call it after moving the clock. */
    async catchUp() {
      // Days that a test skips have passed; only the tests of the clock make it jump.
      const {database} = server.services;
      if (!clockJumps && (await checkClock(server.services))) await database.write(db => confirmClock(db, clock.now()));
      await server.background.catchUp();
    },
    /** Empties the outbox only. */
    drainOutbox: () => server.background.drainOutbox(),
    stop: () => server.close(),
    /** On the same port and data. */
    async restart() {
      await server.close();
      server = await start();
      // The first request may still meet a kept-alive connection to the old server.
      await eventually(() =>
        fetch(`${url}/health`).then(
          answer => answer.text(),
          () => false,
        ),
      );
    },
    errors: () => log.filter(line => JSON.parse(line).level >= 50),
    async close() {
      await server.close();
      await cleanUp();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
