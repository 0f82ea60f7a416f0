import {setImmediate as letOthersRun} from 'node:timers/promises';
import {DAY, type Instant} from '#common/domain/time';
import type {Database} from '#server/db/database';

/** Few enough days that their bookings and slots are read at once. */
const LONGEST_SPAN = 3 * DAY;

/** On SQLite every practice waits for a write, so each has to be short. PostgreSQL spends its time on round trips. */
export const rowsAtOnce = ({locksRows}: Database): number => (locksRows ? 200 : 90);

/** The first rows of those from `first` on that fit one transaction. The rows are in order. */
function batchAt<Timed extends {start: Instant}>(rows: readonly Timed[], first: number, most: number): Timed[] {
  const before = (rows[first]?.start ?? 0) + LONGEST_SPAN;
  return rows.slice(first, first + most).filter(({start}) => start < before);
}

export function* batchesOf<Timed extends {start: Instant}>(rows: readonly Timed[], most: number): Generator<Timed[]> {
  for (let first = 0; first < rows.length;) {
    const batch = batchAt(rows, first, most);
    yield batch;
    first += batch.length;
  }
}

const BATCHES_A_FLUSH = 4;

/** Left alone, SQLite's log would grow until one commit has to move all of it, while everybody waits. */
export async function pauseAfter(batches: number, database: Database): Promise<void> {
  await letOthersRun();
  if (batches % BATCHES_A_FLUSH > 0) return;
  await database.flush();
  await letOthersRun();
}
