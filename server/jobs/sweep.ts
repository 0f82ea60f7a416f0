import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {SelectQueryBuilder} from 'kysely';
import {MINUTE, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {partIdsOf} from '#server/db/blobs';
import type {TableName} from '#server/db/database';
import type {Db, Tables} from '#server/db/tables';
import {checkClock, surelyPast} from './clockWatch';
import {forEachPractice} from './eachPractice';
import {throttled} from '#server/db/throttled';

const ROWS_READ_AT_ONCE = 2000;
const MOST_ROWS_IN_A_STEP = 100;
/** In milliseconds. Steps go by time, since one stored answer can be as large as thousands of others. */
const LONGEST_STEP = 3;

/** Stand for any table with `id` and `expiresAt`, since the real name is only known at run time. */
type AnyPracticeTable = 'cards';
type AnyOtherTable = 'sessions';

type UpTo = (table: TableName) => Instant;

/** Walks along the index in steps. Asked for all of them at once, SQLite reads the whole table. */
async function ownersOfExpired(db: Db, table: AnyPracticeTable, now: Instant): Promise<Set<string>> {
  const owners = new Set<string>();
  for (let after = -1; after < now; await letRequestsIn()) {
    const expired = db.selectFrom(table).where('expiresAt', '>', after).where('expiresAt', '<=', now);
    const last = await expired
      .select('expiresAt')
      .orderBy('expiresAt')
      .limit(1)
      .offset(ROWS_READ_AT_ONCE)
      .executeTakeFirst();
    const upTo = last?.expiresAt ?? now;
    const step = db.selectFrom(table).where('expiresAt', '>', after).where('expiresAt', '<=', upTo);
    for (const {practiceId} of await step.select('practiceId').execute()) owners.add(practiceId);
    after = upTo;
  }
  return owners;
}

/** Goes through the practice's own transaction, so that features can count what expires and screens follow. */
async function sweepPractices(services: Services, tables: TableName[], upTo: UpTo): Promise<void> {
  const {database, store} = services;
  const due = new Map<string, AnyPracticeTable[]>();
  for (const table of tables as AnyPracticeTable[]) {
    for (const practiceId of await ownersOfExpired(database.db, table, upTo(table)))
      due.set(practiceId, [...(due.get(practiceId) ?? []), table]);
  }
  await forEachPractice(services, 'sweep', [...due.keys()], practiceId =>
    throttled(database, () =>
      store.write(practiceId, async scope => {
        const dueTables = due.get(practiceId) ?? [];
        for (const table of dueTables) await scope.emit({type: 'expiring', table});
        for (const table of dueTables) await scope.delete(table).where('expiresAt', '<=', upTo(table)).execute();
      }),
    ),
  );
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
    const {expiring, ofPractice} = services.database.catalog;
    // Taken before the check, so that a jump just after it deletes nothing.
    const now = services.clock();
    const doubt = await checkClock(services);
    const upTo: UpTo = table => surelyPast(table, now, doubt);
    await sweepPractices(
      services,
      [...expiring].filter(table => ofPractice.has(table)),
      upTo,
    );
    for (const table of expiring)
      if (!ofPractice.has(table)) await sweepTable(services, table as AnyOtherTable, upTo(table));
    await sweepBlobs(services);
    await services.database.scrub();
  },
};
