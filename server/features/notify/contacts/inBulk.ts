// For some hundred bookings at a time, where a query for each would take too long.
import type {Scope} from '#server/db/scope';
import {newContactRow, type NewContact} from './contacts';

/** Sends no confirmation. */
export async function addSilentContacts(scope: Scope, bookings: (NewContact & {id: string})[]): Promise<void> {
  const rows = bookings.map(given => newContactRow(scope, 'booking', given.id, given));
  await scope.insertRows('contacts', rows);
}

/** By booking. The ids must be the practice's own: with the practice in the query, SQLite would walk all its contacts. */
export async function emailsOf(scope: Scope, bookingIds: string[]): Promise<Map<string, string | null>> {
  const rows = await scope.shared
    .selectFrom('contacts')
    .select(['id', 'email'])
    .where('id', 'in', bookingIds)
    .execute();
  return new Map(rows.map(row => [row.id, scope.open(row, 'email')]));
}

/** The practice's bookings whose patients have had a message from us, or have opened the link. */
export async function informedAmong(scope: Scope, bookingIds: string[]): Promise<Set<string>> {
  const [linked, notified] = [scope.shared.selectFrom('linkedDevices'), scope.shared.selectFrom('notifications')];
  const rows = await linked
    .select('contactId')
    .where('contactId', 'in', bookingIds)
    .union(
      notified.select('contactId').where('contactId', 'in', bookingIds).where('state', 'in', ['sent', 'delivered']),
    )
    .execute();
  return new Set(rows.map(({contactId}) => contactId));
}
