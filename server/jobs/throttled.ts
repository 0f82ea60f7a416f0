import {setTimeout as sleep} from 'node:timers/promises';
import type {Database} from '#server/db/database';

const LONGEST_REST = 50;

/** One step of a bulk job. It writes its own pages out while they are few, then leaves the disk to requests for as long. */
export async function throttled<Result>(database: Database, step: () => Promise<Result>): Promise<Result> {
  const started = performance.now();
  const result = await step();
  await database.flush();
  await sleep(Math.min(performance.now() - started, LONGEST_REST));
  return result;
}
