import {setTimeout as sleep} from 'node:timers/promises';
import type {Database} from './database';

const LONGEST_REST = 50;

export const restAfter = (started: number): Promise<void> => sleep(Math.min(performance.now() - started, LONGEST_REST));

/** Runs one step of a bulk job, flushes its writes while they are few, and then rests as long as the step took. */
export async function throttled<Result>(database: Database, step: () => Promise<Result>): Promise<Result> {
  const started = performance.now();
  const result = await step();
  await database.flush();
  await restAfter(started);
  return result;
}
