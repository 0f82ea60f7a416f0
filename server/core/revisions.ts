import DataLoader from 'dataloader';
import {prepared} from '../adapters/database/prepared';
import type {Db} from '../adapters/database/tables';
import {found} from './refusal';

const MOST_IN_ONE_LOOK = 16;

const selectRevisions = prepared((db, ids: readonly string[]) =>
  db.selectFrom('practices').select(['id', 'rev']).where('id', 'in', ids),
);

const raise = prepared((db, id: string) =>
  db
    .updateTable('practices')
    .set(eb => ({rev: eb('rev', '+', 1)}))
    .where('id', '=', id)
    .returning('rev'),
);

export const readRevision = async (db: Db, practiceId: string): Promise<number> =>
  found((await selectRevisions(db, [practiceId]))[0]).rev;

/** Also takes the practice's row lock, on both databases. */
export const raiseRevision = async (db: Db, practiceId: string): Promise<number> =>
  found((await raise(db, practiceId))[0]).rev;

/** Reads that arrive together share one look. It begins after each of them asked, so none gets an old revision. */
export function sharedRevisionReader(db: Db): (practiceId: string) => Promise<number> {
  const loader = new DataLoader<string, number | undefined>(
    async ids => {
      const rows = await selectRevisions(db, ids);
      return ids.map(id => rows.find(row => row.id === id)?.rev);
    },
    {cache: false, maxBatchSize: MOST_IN_ONE_LOOK, batchScheduleFn: setImmediate},
  );
  return async practiceId => found(await loader.load(practiceId));
}
