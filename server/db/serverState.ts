import type {JSONColumnType} from 'kysely';
import type {Instant} from '#common/domain/time';
import {inBackups} from './retention';
import type {Db} from './tables';

export interface Jump {
  /** The last time that was sure, and the one that followed it. */
  from: Instant;
  to: Instant;
  doubtedUntil: Instant;
}

/** What all processes know about running this database. */
interface State {
  /** The oldest jump comes first. */
  clock: {seenAt: Instant; jumps?: Jump[]};
  /** Of the latest removal or erasure, which a backup must not undo. */
  removal: {at: Instant};
  /** Stands until every practice has been told. */
  restore: {madeAt: Instant; hasBookings: boolean; untold: string[]};
  /** Stays, since calendar apps hold entries from before it. */
  lastRestore: {at: Instant};
}

declare module './tables' {
  interface Tables {
    serverState: {id: keyof State; value: JSONColumnType<object>};
  }
}

inBackups('serverState', 'never');

export async function readState<Name extends keyof State>(db: Db, id: Name): Promise<State[Name] | undefined> {
  const row = await db
    .selectFrom('serverState')
    .select('value')
    .where('id', '=', id as keyof State)
    .executeTakeFirst();
  return row?.value as State[Name] | undefined;
}

export async function saveState<Name extends keyof State>(db: Db, id: Name, state: State[Name]): Promise<void> {
  const value = JSON.stringify(state);
  await db
    .insertInto('serverState')
    .values({id, value})
    .onConflict(conflict => conflict.column('id').doUpdateSet({value}))
    .execute();
}

export async function dropState(db: Db, id: keyof State): Promise<void> {
  await db.deleteFrom('serverState').where('id', '=', id).execute();
}
