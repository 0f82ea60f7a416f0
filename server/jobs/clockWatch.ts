// A clock that jumps ahead makes everything look expired. Such rows are hidden at once, but deleting them waits.
import {DAY, HOUR, iso, MINUTE, RETENTION, SECOND, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import {perServer} from '#server/core/perServer';
import type {Services} from '#server/core/services';
import type {TableName} from '#server/db/database';
import {readState, saveState} from '#server/db/serverState';
import type {Transaction} from '#server/db/store';
import type {Db} from '#server/db/tables';
import {anyTable} from '#server/migrations/storedData';

/** A shorter gap cannot be told from a machine that was off over the weekend. */
const LONGEST_GAP = 3 * DAY;
/** While a server runs there is no downtime to allow for. A shorter jump deletes no booking that is still to come. */
const LONGEST_SKIP = RETENTION;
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

export interface Doubt {
  /** The last time that was sure, and the one that followed it. */
  from: Instant;
  to: Instant;
  doubtedUntil: Instant;
}

export const describeDoubt = ({from, to, doubtedUntil}: Doubt): string =>
  `The clock went from ${iso(from)} to ${iso(to)}. Bookings, slots and backups are kept until ${iso(doubtedUntil)}, ` +
  'so put it right before then. If it is right, run: waiting-room confirm-clock';

/** Up to when this table's rows may be deleted. */
export const surelyPast = (table: TableName, now: Instant, doubt?: Doubt): Instant =>
  doubt && (DATED.includes(table) || doubt.to - doubt.from > LONGEST_DOWNTIME) ? doubt.from : now;

export async function readDoubt(db: Db, now: Instant): Promise<Doubt | undefined> {
  const {jump} = (await readState(db, 'clock')) ?? {};
  return jump && jump.doubtedUntil > now ? jump : undefined;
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
async function followCorrection(services: Services, transaction: Transaction, by: number, jump?: Doubt): Promise<void> {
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

const watchOf = perServer(() => ({hasLooked: false}));

/** Compares the clock with the last time that any process saw. Whoever deletes by the clock asks this first. */
export async function checkClock(services: Services): Promise<Doubt | undefined> {
  const {database, store, clock, log} = services;
  const watch = watchOf(services);
  const known = await readState(database.db, 'clock');
  if (!known || Math.abs(clock() - known.seenAt) >= (known.jump ? MINUTE : HOUR)) {
    await store.transaction(async transaction => {
      const {db, now} = transaction;
      await database.lock(db, 'clock');
      const {seenAt = now, jump} = (await readState(db, 'clock')) ?? {};
      if (now - seenAt > (watch.hasLooked ? LONGEST_SKIP : LONGEST_GAP)) {
        const earlier = await readDoubt(db, seenAt);
        const next = {from: earlier?.from ?? seenAt, to: earlier?.to ?? now, doubtedUntil: now + TIME_TO_NOTICE};
        log.warn({task: 'clock'}, describeDoubt({...next, to: now}));
        return saveState(db, 'clock', {seenAt: now, jump: next});
      }
      const setBackBy = seenAt - now;
      const undoesJump = jump && setBackBy > (jump.to - jump.from) / 2;
      if (setBackBy > HOUR) {
        log.warn({task: 'clock'}, `The clock went back from ${iso(seenAt)} to ${iso(now)}.`);
        await followCorrection(services, transaction, setBackBy, undoesJump ? jump : undefined);
      }
      await saveState(db, 'clock', {seenAt: now, jump: undoesJump ? undefined : jump});
    });
  }
  watch.hasLooked = true;
  return readDoubt(database.db, clock());
}

export const watchClock: Job = {
  name: 'clock',
  every: 10 * SECOND,
  run: async services => void (await checkClock(services)),
};
