import {DAY, type Instant} from '#common/domain/time';

/** Few enough days that their bookings and slots are read at once. */
const LONGEST_SPAN = 3 * DAY;

/** On SQLite every practice waits for a write, so each has to be over in a few milliseconds. */
export const ROWS_AT_ONCE = 150;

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
