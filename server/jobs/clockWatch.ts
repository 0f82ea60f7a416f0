// A clock that jumps ahead makes everything look expired. Such rows are hidden at once, but deleting them waits.
import {DAY, HOUR, iso, MINUTE, RETENTION, SECOND, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {TableName} from '#server/db/database';
import {readState, saveState, type Jump} from '#server/db/serverState';
import type {Transaction} from '#server/db/store';
import type {Db} from '#server/db/tables';
import {anyTable} from '#server/migrations/storedData';

/** A shorter jump deletes no booking that is still to come. Downtime cannot be told from a jump, so it counts as one. */
const LONGEST_GAP = RETENTION;
/** After a shorter one, the 24-hour records go in any case: that the server was down is likelier. */
const LONGEST_DOWNTIME = 30 * DAY;
const TIME_TO_NOTICE = 3 * DAY;

/** Their rows go by a date in the calendar, not by when they were made. */
const DATED: readonly TableName[] = [
  'slots',
  'bookings',
  'absences',
  'queueDays',
  'erasedCounts',
  'retiredNumbers',
  'imports',
  'importedRows',
  'calendarCopies',
];

/** As SQLite and PostgreSQL name the same type. */
const INSTANT_TYPES = ['bigint', 'int8'];

/** The jumps that a person may still put right, taken together. */
export type Doubt = Jump;

export const describeDoubt = ({from, to, doubtedUntil}: Doubt): string =>
  `The clock went from ${iso(from)} to ${iso(to)}. Bookings, slots and backups are kept until ${iso(doubtedUntil)}, ` +
  'so put it right before then. If it is right, run: waiting-room confirm-clock';

export const isFarAhead = (doubt?: Doubt): boolean => doubt !== undefined && doubt.to - doubt.from > LONGEST_DOWNTIME;

/** Up to when this table's rows may be deleted. */
export function surelyPast(table: TableName, now: Instant, doubt?: Doubt): Instant {
  if (!doubt) return now;
  if (isFarAhead(doubt)) return doubt.from;
  // One that was over before the jump is a 24-hour record like any other.
  if (table === 'bookings') return Math.min(now, doubt.from + RETENTION);
  return DATED.includes(table) ? doubt.from : now;
}

const stillDoubted = (jumps: Jump[], now: Instant): Jump[] => jumps.filter(({doubtedUntil}) => doubtedUntil > now);

export async function readDoubt(db: Db, now: Instant): Promise<Doubt | undefined> {
  const jumps = stillDoubted((await readState(db, 'clock'))?.jumps ?? [], now);
  const [first, last] = [jumps[0], jumps.at(-1)];
  return first && last && {...first, to: last.to};
}

/** How many of the jumps stand after the clock was set back: it undoes the latest, as far as it reaches. */
function jumpsLeft(jumps: Jump[], setBackBy: number): number {
  let [left, unexplained] = [jumps.length, setBackBy];
  for (const {from, to} of jumps.toReversed()) {
    if (unexplained <= (to - from) / 2) break;
    unexplained -= to - from;
    left--;
  }
  return left;
}

export const confirmClock = (db: Db, now: Instant): Promise<void> => saveState(db, 'clock', {seenAt: now});

/** What was made under the wrong clock would otherwise outlive its 24 hours by the whole error. */
async function dateBack({database}: Services, db: Db, tables: TableName[], since: Instant, by: number): Promise<void> {
  const {columns, expiring} = database.catalog;
  for (const table of tables) {
    const instants = Object.keys(columns[table] ?? {}).filter(
      column => /(At|Until|From|To|For)$/.test(column) && INSTANT_TYPES.includes(columns[table]?.[column] ?? ''),
    );
    // An older row may rightly expire that late. `createdAt` tells them apart, and so goes last.
    const isNewRow = expiring.has(table) && instants.includes('createdAt');
    for (const column of instants.sort((a, b) => Number(a === 'createdAt') - Number(b === 'createdAt'))) {
      await anyTable(db)
        .updateTable(table as string)
        .set(eb => ({[column]: eb(column, '-', by)}))
        .where(column, '>=', since)
        .where(isNewRow ? 'createdAt' : column, '>=', since)
        .execute();
    }
  }
}

/** Rows are dated back only where the jump was seen, since nothing else tells which are meant. */
async function followCorrection(services: Services, transaction: Transaction, by: number, jump?: Jump): Promise<void> {
  const {db, inPractice} = transaction;
  const practices = await db
    .selectFrom('practices')
    .select('id')
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  if (jump) {
    const tables = services.database.catalog.all.filter(table => !DATED.includes(table));
    // Takes their locks, and ends what was cached.
    for (const {id} of practices) await inPractice(id, async scope => tables.forEach(table => scope.touch(table)));
    await dateBack(services, db, tables, jump.to - HOUR, by);
  }
  for (const {id} of practices) await inPractice(id, scope => scope.emit({type: 'clock_corrected'}));
}

/** Compares the clock with the last time that any process saw. Whoever deletes by the clock asks this first. */
export async function checkClock(services: Services): Promise<Doubt | undefined> {
  const {database, store, clock, log} = services;
  const known = await readState(database.db, 'clock');
  if (!known || Math.abs(clock() - known.seenAt) >= (known.jumps?.length ? MINUTE : HOUR)) {
    await store.transaction(async transaction => {
      const {db, now} = transaction;
      await database.lock(db, 'clock');
      const {seenAt = now, jumps = []} = (await readState(db, 'clock')) ?? {};
      const gap = now - seenAt;
      if (gap > LONGEST_GAP) {
        // Each has its own time to be noticed, in which a gap does not count. So a server that is often off still deletes.
        const earlier = stillDoubted(jumps, seenAt).map(jump => ({...jump, doubtedUntil: jump.doubtedUntil + gap}));
        const next = {from: seenAt, to: now, doubtedUntil: now + TIME_TO_NOTICE};
        log.warn({task: 'clock'}, describeDoubt(next));
        return saveState(db, 'clock', {seenAt: now, jumps: [...earlier, next]});
      }
      const left = jumpsLeft(jumps, -gap);
      if (-gap > HOUR) {
        log.warn({task: 'clock'}, `The clock went back from ${iso(seenAt)} to ${iso(now)}.`);
        await followCorrection(services, transaction, -gap, jumps[left]);
      }
      const undone = left < jumps.length ? gap : 0;
      const standing = jumps.slice(0, left).map(jump => ({...jump, doubtedUntil: jump.doubtedUntil + undone}));
      await saveState(db, 'clock', {seenAt: now, jumps: standing});
    });
  }
  return readDoubt(database.db, clock());
}

export const watchClock: Job = {
  name: 'clock',
  every: 10 * SECOND,
  run: async services => void (await checkClock(services)),
};
