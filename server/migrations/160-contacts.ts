import {sql} from 'kysely';
import {hashOfToken, newLinkToken} from '#server/adapters/crypto/linkToken';
import {index, partOf, practiceTable, required, requiredPartOf, startingAt, type Schema} from './columns';
import type {StoredData, StoredRow} from './storedData';

/** Most rows leave the column empty, and then cost no entry. */
export const indexWhereSet = (schema: Schema, name: string, column: string): Promise<void> =>
  schema.createIndex(`${name}_${column}`).on(name).column(column).where(sql.ref(column), 'is not', null).execute();

/** Gives a stored record its personal link. */
export async function addLink({db, sealerOf}: StoredData, record: StoredRow, columns: StoredRow): Promise<void> {
  const {id, practiceId, language} = record;
  const token = newLinkToken();
  const sealed = (await sealerOf(String(practiceId))).seal(String(id), 'token', token);
  const row = {id, practiceId, language: language ?? 'de', token: sealed, tokenHash: hashOfToken(token)};
  await db
    .insertInto('contacts')
    .values({...row, ...columns})
    .execute();
}

export async function contacts(schema: Schema, data: StoredData): Promise<void> {
  await practiceTable(schema, 'contacts')
    .addColumn('kind', 'text', required)
    .addColumn('ticketId', 'text', partOf('tickets'))
    .addColumn('bookingId', 'text', partOf('bookings'))
    .addColumn('checkInId', 'text')
    .addColumn('token', 'text', required)
    .addColumn('tokenHash', 'text', required)
    .addColumn('wrongDates', 'text')
    .addColumn('email', 'text')
    .addColumn('language', 'text', required)
    .addColumn('stopped', 'boolean', startingAt(false))
    .execute();
  await index(schema, 'contacts', ['practiceId', 'tokenHash'], true);
  for (const column of ['ticketId', 'bookingId', 'checkInId']) await indexWhereSet(schema, 'contacts', column);

  await practiceTable(schema, 'linkedDevices')
    .addColumn('contactId', 'text', requiredPartOf('contacts'))
    .addColumn('deviceRef', 'text', required)
    .addColumn('verified', 'boolean', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(schema, 'linkedDevices', ['contactId']);
  await index(schema, 'linkedDevices', ['practiceId']);
  await index(schema, 'linkedDevices', ['deviceRef']);

  await schema.alterTable('practices').addColumn('bookingNeedsContact', 'boolean', startingAt(false)).execute();

  const bookings = await data.db.selectFrom('bookings').selectAll().execute();
  for (const row of bookings) await addLink(data, row, {kind: 'booking', bookingId: row.id, checkInId: row.ticketId});
  const checkIns = new Set(bookings.map(row => row.ticketId));
  for (const row of await data.db.selectFrom('tickets').selectAll().execute()) {
    if (!checkIns.has(row.id)) await addLink(data, row, {kind: 'ticket', ticketId: row.id});
  }
}
