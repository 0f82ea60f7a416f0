import {SECOND} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {throttled} from '#server/db/throttled';
import {noteLoss} from '#server/features/identity';
import {anyTable} from '#server/migrations/storedData';
import {sayFarewell} from '../privacy/farewell';

declare module '#server/core/events' {
  interface Events {
    /** Nothing of it can be read by then, so this one reaches consumers with no practice of its own. */
    practice_deleted: {practiceId: string};
  }
}

const ROWS_AT_ONCE = 25;
/** In milliseconds. */
const LONGEST_STEP = 8;
/** A request waits this long for the rows to go, and a job's run too, so that neither holds up a shutdown. */
const PATIENCE = 3 * SECOND;

/** Deletes a deleted practice's rows in steps, owners last, for as long as patience lasts. */
async function clearAway({database}: Services, practiceId: string): Promise<void> {
  const {all, columns} = database.catalog;
  const tables: string[] = all.filter(table => columns[table]?.practiceId && columns[table].id);
  const step = (): Promise<boolean> =>
    database.write(async db => {
      const endsAt = performance.now() + LONGEST_STEP;
      for (let table = tables.at(-1); table; table = tables.at(-1)) {
        const some = anyTable(db)
          .selectFrom(table)
          .select('id')
          .where('practiceId', '=', practiceId)
          .limit(ROWS_AT_ONCE);
        const {numDeletedRows} = await anyTable(db).deleteFrom(table).where('id', 'in', some).executeTakeFirstOrThrow();
        if (numDeletedRows < ROWS_AT_ONCE) tables.pop();
        if (performance.now() > endsAt) return false;
      }
      await db.deleteFrom('practices').where('id', '=', practiceId).execute();
      return true;
    }, practiceId);
  const givesUpAt = performance.now() + PATIENCE;
  while (!(await throttled(database, step)) && performance.now() < givesUpAt);
  await database.scrub();
}

/** It is gone for everybody at once, with the only copy of its key. A large one's rows are cleared away afterwards. */
export async function deletePractice(services: Services, practiceId: string): Promise<void> {
  await services.store.write(practiceId, async scope => {
    // The practice stays locked, so nobody joins or books afterwards.
    await sayFarewell(scope);
    await noteLoss(services, scope.shared, {practiceId}, 'deleted');
    for (const table of ['members', 'displays'] as const) await scope.delete(table).execute();
    await scope.updatePractice({deletedAt: scope.now, suspendedAt: scope.now, wrappedKey: ''});
    scope.enqueue({type: 'practice_deleted', practiceId});
  });
  await clearAway(services, practiceId);
}

export const clearDeleted: Job = {
  name: 'deleted practices',
  every: 5 * SECOND,
  async run(services) {
    const deleted = services.database.db.selectFrom('practices').select('id').where('deletedAt', '>', 0);
    const first = await deleted.orderBy('deletedAt').limit(1).executeTakeFirst();
    if (first) await clearAway(services, first.id);
  },
};
