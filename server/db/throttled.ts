import {setTimeout as sleep} from 'node:timers/promises';
import type {Database} from './database';

const LONGEST_REST = 50;
/** A log that has grown large slows every statement, and moving it keeps the disk from every commit. */
const RESTS_BEHIND_A_BACKUP = 10;

export const restAfter = (started: number, times = 1): Promise<void> =>
  sleep(times * Math.min(performance.now() - started, LONGEST_REST));

/** Runs one step of a bulk job, flushes its writes while they are few, and then rests as long as the step took. */
export async function throttled<Result>(database: Database, step: () => Promise<Result>): Promise<Result> {
  const started = performance.now();
  const result = await step();
  await restAfter(started, (await database.flush()) ? 1 : RESTS_BEHIND_A_BACKUP);
  return result;
}
