import {isActive} from '#common/domain/queue/states';
import {isUnfinished} from '#common/domain/requests/status';
import type {Staff} from '#server/core/caller';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {findBooking, type BookingRow} from '#server/features/booking';
import {foreignOrigins, holdsPlace, holdsTime, originOf, sentFrom, type SentTable} from '#server/features/identity';
import {contactOf} from '#server/features/notify';
import {findRequest} from '#server/features/requests';

/** Who made a record. The practice's own network is no source, since the whole waiting room shares it. */
export interface Sender {
  recordId: string;
  /** The record's own comes first. */
  deviceRefs: [string, ...string[]];
  sourceRefs: string[];
  /** Where it came from the practice's own network. */
  ownSourceRef?: string;
}

export interface Gathered {
  tickets: Row<'tickets'>[];
  bookings: BookingRow[];
  threads: Row<'threads'>[];
  requests: Row<'requests'>[];
}

/** Not found for a record that the desk made. */
export async function senderOf(scope: Scope, caller: Staff, recordId: string): Promise<Sender> {
  const thread = await scope.findRow('threads', recordId);
  const record =
    thread ??
    (await scope.findRow('tickets', recordId)) ??
    (await scope.findRow('bookings', recordId)) ??
    (await findRequest(scope, caller, recordId));
  // A chat came from where its messages did, and a check-in from where its booking did.
  const sent = thread
    ? await scope
        .from('messages')
        .select('id')
        .where('threadId', '=', recordId)
        .where('sender', '=', 'patient')
        .execute()
    : [(await contactOf(scope, recordId)) ?? record];
  const ids = sent.map(({id}) => id);
  const sourceRefs = await foreignOrigins(scope, ids);
  const ownSourceRef = sourceRefs.length === 0 ? await originOf(scope, ids[0] ?? '') : undefined;
  return {recordId, deviceRefs: [found(record.deviceRef)], sourceRefs, ownSourceRef};
}

export const devicesOf = ({deviceRefs}: Sender, {tickets, bookings, threads, requests}: Gathered): string[] => [
  ...new Set([...deviceRefs, ...[tickets, bookings, threads, requests].flat().flatMap(row => row.deviceRef ?? [])]),
];

/** What is still open. Whoever has been let into a room or has had an answer is real, unless reception says otherwise. */
export async function gather(scope: Scope, {recordId, deviceRefs, sourceRefs}: Sender): Promise<Gathered> {
  async function rowsOf<Table extends 'tickets' | 'bookings' | 'threads' | 'requests'>(
    table: Table,
    sentAs: SentTable,
  ): Promise<Row<Table>[]> {
    const own = await scope
      .from(table as 'threads')
      .selectAll()
      .where('deviceRef', 'in', deviceRefs)
      .execute();
    const rows = new Map(own.map(row => [row.id, row]));
    for (const sourceRef of sourceRefs) {
      for (const sent of await sentFrom(scope, sourceRef, sentAs)) {
        const id = 'threadId' in sent ? String(sent.threadId) : sent.id;
        const row = rows.get(id) ?? (await scope.findRow(table as 'threads', id));
        if (row) rows.set(id, row);
      }
    }
    return [...rows.values()].sort((a, b) => a.expiresAt - b.expiresAt) as Row<Table>[];
  }

  const bookings: BookingRow[] = [];
  for (const row of await rowsOf('bookings', 'bookings')) {
    const booking = found(await findBooking(scope, row.id));
    const wasSeen = booking.ticketState === 'in_room' || booking.ticketState === 'done';
    if (!wasSeen && (holdsTime(scope, row) || row.id === recordId)) bookings.push(booking);
  }
  const sent = new Set([
    ...(await rowsOf('tickets', 'tickets')).map(({id}) => id),
    ...bookings.map(({ticketId}) => ticketId),
  ]);
  return {
    tickets: (await scope.allRows('tickets'))
      .filter(ticket => (ticket.id === recordId ? isActive(ticket) : sent.has(ticket.id) && holdsPlace(scope, ticket)))
      .sort((a, b) => a.joinedRev - b.joinedRev),
    bookings,
    threads: await rowsOf('threads', 'messages'),
    requests: (await rowsOf('requests', 'requests')).filter(row => isUnfinished(row) || row.id === recordId),
  };
}
