import {found} from '#server/core/refusal';
import {run} from './statements';
import type {Db} from './tables';

export const readRevision = async (db: Db, practiceId: string): Promise<number> =>
  found(
    (
      await run<{rev: number}>(db, 'select "rev" from "practices" where "id" = ? and "deletedAt" is null', [practiceId])
    )[0],
  ).rev;

/** Also takes the practice's row lock, on both databases. */
export async function raiseRevision(db: Db, practiceId: string): Promise<number> {
  const raise = 'update "practices" set "rev" = "rev" + 1 where "id" = ? and "deletedAt" is null returning "rev"';
  return found((await run<{rev: number}>(db, raise, [practiceId]))[0]).rev;
}
