import {once} from 'node:events';
import {accessSync, constants, statfsSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {Worker} from 'node:worker_threads';
import {faultError} from '#server/db/faults';

/** The log must be able to grow by this much. */
const LEAST_FREE_BYTES = 10_000_000;

export const QUICK_CHECK = 'quick_check(1)';

export function refuseDamaged(verdict: unknown): void {
  if (verdict !== 'ok') throw faultError('SQLITE_CORRUPT');
}

/** SQLite would take it for a new database. */
export function refuseEmptyFile(file: string): void {
  if (statSync(file, {throwIfNoEntry: false})?.size === 0) throw faultError('SQLITE_CORRUPT');
}

export function refuseUnwritable(file: string): void {
  refuseEmptyFile(file);
  accessSync(file, constants.W_OK);
  const {bavail, bsize} = statfsSync(dirname(file));
  if (bavail * bsize < LEAST_FREE_BYTES) throw faultError('ENOSPC');
}

const PRAGMA_IN_THREAD = `
  const {parentPort, workerData: {driver, file, pragma, readonly}} = require('node:worker_threads');
  const database = new (require(driver))(file, {readonly, fileMustExist: true});
  let row;
  try {
    [row] = database.pragma(pragma);
  } finally {
    database.close();
  }
  parentPort.postMessage(row);`;

/** For work that cannot be cut into slices. */
export async function pragmaInThread<Row>(file: string, pragma: string, {readonly = false} = {}): Promise<Row> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const workerData = {driver, file, pragma, readonly};
  const [row] = await once(new Worker(PRAGMA_IN_THREAD, {eval: true, execArgv: [], workerData}), 'message');
  return row as Row;
}

export async function checkInThread(file: string): Promise<void> {
  refuseDamaged((await pragmaInThread<{quick_check: string}>(file, QUICK_CHECK, {readonly: true})).quick_check);
}
