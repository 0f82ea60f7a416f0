import {MINUTE} from '../../src/common/domain/time';
import type {TableName} from '../adapters/database/database';
import type {Job} from '../core/feature';
import type {Services} from '../core/services';

const ROWS_AT_ONCE = 500;

/** Stand for any table with `id` and `expiresAt`, since the real name is only known at run time. */
type AnyPracticeTable = 'cards';
type AnyOtherTable = 'sessions';

const letRequestsIn = (): Promise<void> => new Promise(resolve => setImmediate(resolve));

/** Goes through the practice's own transaction, so that features can count what expires and screens follow. */
async function sweepPractices({database, store, clock, log}: Services, tables: TableName[]): Promise<void> {
  const due = new Map<string, AnyPracticeTable[]>();
  for (const table of tables as AnyPracticeTable[]) {
    const owners = await database.db
      .selectFrom(table)
      .select('practiceId')
      .where('expiresAt', '<=', clock())
      .groupBy('practiceId')
      .execute();
    for (const {practiceId} of owners) due.set(practiceId, [...(due.get(practiceId) ?? []), table]);
    await letRequestsIn();
  }
  for (const [practiceId, dueTables] of due) {
    await store
      .write(practiceId, async scope => {
        for (const table of dueTables) await scope.emit({type: 'expiring', table});
        for (const table of dueTables) await scope.delete(table).where('expiresAt', '<=', scope.now).execute();
      })
      .catch((err: unknown) => log.error({task: 'sweep', err}, 'a practice was not swept'));
    await letRequestsIn();
  }
}

async function sweepTable({database: {db}, clock}: Services, table: AnyOtherTable): Promise<void> {
  const expired = db.selectFrom(table).select('id').where('expiresAt', '<=', clock()).limit(ROWS_AT_ONCE);
  while ((await db.deleteFrom(table).where('id', 'in', expired).executeTakeFirst()).numDeletedRows > 0) {
    await letRequestsIn();
  }
}

export const sweep: Job = {
  name: 'sweep',
  every: MINUTE,
  async run(services) {
    const {expiring, ofPractice} = services.database.catalog;
    await sweepPractices(
      services,
      [...expiring].filter(table => ofPractice.has(table)),
    );
    for (const table of expiring) if (!ofPractice.has(table)) await sweepTable(services, table as AnyOtherTable);
    await services.database.scrub();
  },
};
