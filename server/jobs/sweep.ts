import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {SelectQueryBuilder} from 'kysely';
import {MINUTE, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {partIdsOf} from '#server/db/blobs';
import type {TableName} from '#server/db/database';
import type {Scope} from '#server/db/scope';
import type {Db, Tables} from '#server/db/tables';
import {expiredBy} from '#server/db/unexpired';
import {checkClock, surelyPast} from './clockWatch';
import {forEachPractice} from './eachPractice';
import {throttled} from '#server/db/throttled';

const ROWS_READ_AT_ONCE = 2000;
const MOST_ROWS_IN_A_STEP = 25;
/** In milliseconds. Steps go by time, since one stored answer can be as large as thousands of others. */
const LONGEST_STEP = 3;

/** Stand for any table with `id` and `expiresAt`, since the real name is only known at run time. */
type AnyPracticeTable = 'cards';
type AnyOtherTable = 'sessions';

type UpTo = (table: TableName) => Instant;

/** A practice's expired ids, by table. */
type Due = Map<AnyPracticeTable, string[]>;

/** As far as one round goes: a table's owners wait until it is through, since they would take its rows with them. */
async function nextExpired(
  db: Db,
  tables: AnyPracticeTable[],
  upTo: UpTo,
  skipped: string[],
): Promise<{due: Map<string, Due>; isAll: boolean}> {
  const due = new Map<string, Due>();
  for (const table of tables) {
    const rows = await db
      .selectFrom(table)
      .select(['id', 'practiceId'])
      .where('expiresAt', '<=', upTo(table))
      .$if(skipped.length > 0, query => query.where('practiceId', 'not in', skipped))
      .orderBy('expiresAt')
      .limit(ROWS_READ_AT_ONCE)
      .execute();
    for (const {id, practiceId} of rows) {
      const own: Due = due.get(practiceId) ?? new Map();
      if (!own.get(table)?.push(id)) own.set(table, [id]);
      due.set(practiceId, own);
    }
    if (rows.length === ROWS_READ_AT_ONCE) return {due, isAll: false};
    await letRequestsIn();
  }
  return {due, isAll: true};
}

interface Batch {
  table: AnyPracticeTable;
  ids: string[];
}

function* batchesOf(due: Due = new Map()): Generator<Batch> {
  for (const [table, all] of due) {
    for (let first = 0; first < all.length; first += MOST_ROWS_IN_A_STEP)
      yield {table, ids: all.slice(first, first + MOST_ROWS_IN_A_STEP)};
  }
}

async function deleteExpired(scope: Scope, {table, ids}: Batch, upTo: UpTo): Promise<void> {
  await scope.emit({type: 'expiring', table, ids});
  scope.touch(table);
  const rows = scope.shared.deleteFrom(table).where('id', 'in', ids);
  await rows.where(expiredBy(upTo(table))).execute();
}

/** Goes through the practice's own transaction, so that features can count what expires and screens follow. */
async function sweepPractices(services: Services, ownersLast: TableName[], upTo: UpTo): Promise<void> {
  const {database, store} = services;
  const failed: string[] = [];
  for (;;) {
    const {due, isAll} = await nextExpired(database.db, ownersLast as AnyPracticeTable[], upTo, failed);
    await forEachPractice(services, 'sweep', [...due.keys()], practiceId =>
      throttled(database, () =>
        store.writeEach(practiceId, [...batchesOf(due.get(practiceId))], (scope, batch) =>
          deleteExpired(scope, batch, upTo),
        ),
      ).catch((error: unknown) => {
        failed.push(practiceId);
        throw error;
      }),
    );
    if (isAll) return;
  }
}

async function sweepTable({database}: Services, table: AnyOtherTable, now: Instant): Promise<void> {
  const expired = (db: Db): SelectQueryBuilder<Tables, AnyOtherTable, {id: string}> =>
    db.selectFrom(table).select('id').where('expiresAt', '<=', now).orderBy('expiresAt');
  /** False once all that is left is locked. */
  const step = (): Promise<boolean> =>
    database.write(async db => {
      const rows = await expired(db)
        .limit(MOST_ROWS_IN_A_STEP)
        // A request that is renewing its counters may hold one and want the next: waiting for it would be a deadlock.
        .$if(database.locksRows, query => query.forUpdate().skipLocked())
        .execute();
      const endsAt = performance.now() + LONGEST_STEP;
      for (const {id} of rows) {
        await db.deleteFrom(table).where('id', '=', id).execute();
        if (performance.now() > endsAt) break;
      }
      return rows.length > 0;
    });
  while (await expired(database.db).limit(1).executeTakeFirst()) if (!(await throttled(database, step))) return;
}

async function sweepBlobs({database, clock}: Services): Promise<void> {
  const ownerless = database.db.selectFrom('blobs').where('requestId', 'is', null).where('uploadId', 'is', null);
  for (const blob of await ownerless.where('writingUntil', '<=', clock()).select(['id', 'size']).execute()) {
    for (const id of partIdsOf(blob)) {
      await throttled(database, () => database.write(db => db.deleteFrom('blobParts').where('id', '=', id).execute()));
    }
    await database.write(db => db.deleteFrom('blobs').where('id', '=', blob.id).execute());
  }
}

export const sweep: Job = {
  name: 'sweep',
  every: MINUTE,
  async run(services) {
    const {all, expiring, ofPractice} = services.database.catalog;
    // Taken before the check, so that a jump just after it deletes nothing.
    const now = services.clock();
    const doubt = await checkClock(services);
    const upTo: UpTo = table => surelyPast(table, now, doubt);
    await sweepPractices(services, all.filter(table => expiring.has(table) && ofPractice.has(table)).reverse(), upTo);
    for (const table of expiring)
      if (!ofPractice.has(table)) await sweepTable(services, table as AnyOtherTable, upTo(table));
    await sweepBlobs(services);
    await services.database.scrub();
  },
};
