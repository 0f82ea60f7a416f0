import {sql, SqliteAdapter} from 'kysely';
import type {Schema} from './columns';
import type {StoredData} from './storedData';

const READ_BY_THE_SEARCH = ['id', 'minutes', 'evenIfClosed', 'kindIds', 'online', 'state'];

/**
 * So that the search for a free time steps over no booked slot. On SQLite it holds all that is read, which saves a
 * third; PostgreSQL cannot index JSON.
 */
export async function freeSlots(schema: Schema, {db}: StoredData): Promise<void> {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  await schema
    .createIndex('slots_free')
    .on('slots')
    .columns(['queueId', 'practiceId', 'start', ...(isSqlite ? READ_BY_THE_SEARCH : [])])
    .where(sql.ref('state'), '=', sql.lit('free'))
    .execute();
}
