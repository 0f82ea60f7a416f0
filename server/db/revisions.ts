import {found} from '#server/core/refusal';
import type {Db} from './tables';

export const readRevision = async (db: Db, practiceId: string): Promise<number> =>
  found(await db.selectFrom('practices').select('rev').where('id', '=', practiceId).executeTakeFirst()).rev;

/** Also takes the practice's row lock, on both databases. */
export async function raiseRevision(db: Db, practiceId: string): Promise<number> {
  const raise = db.updateTable('practices').set(eb => ({rev: eb('rev', '+', 1)}));
  return found(await raise.where('id', '=', practiceId).returning('rev').executeTakeFirst()).rev;
}
