// A check-in only links a booking to a ticket. Whether the booking counts as checked in is read from that ticket.
import {bookingStateAt} from '#common/domain/booking/booking';
import {DAY} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {removeCards} from './bookingCards';
import type {BookingRow} from './tables';

declare module '#server/core/events' {
  interface Events {
    /** A booking is no longer linked to the ticket that its check-in made, so that ticket is to be erased. */
    check_in_withdrawn: {ticketId: string};
  }
}

export async function withStates(scope: Scope, rows: readonly Row<'bookings'>[]): Promise<BookingRow[]> {
  const all = rows.some(({ticketId}) => ticketId) ? await scope.allRows('tickets') : [];
  const tickets = new Map(all.map(ticket => [ticket.id, ticket]));
  const kinds = rows.some(({kindId}) => kindId) ? await scope.allRows('kinds') : [];
  return rows.map(row => ({
    // Before the row, which makes the copy five times faster.
    kind: kinds.find(({id}) => id === row.kindId) ?? null,
    ...row,
    ...bookingStateAt(scope.now, scope.practice.timeZone, row, tickets.get(row.ticketId ?? '')),
  }));
}

const UNLINKED = {state: 'booked', ticketId: null, ticketOnDevice: false} as const;

/** Erases the booking's ticket, if it has one, so that no desk can bring it back beside a newer one. */
export async function releaseTicket(scope: Scope, booking: BookingRow): Promise<BookingRow> {
  if (!booking.ticketId) return booking;
  await scope.updateRow('bookings', booking.id, UNLINKED);
  await scope.emit({type: 'check_in_withdrawn', ticketId: booking.ticketId});
  return {...booking, ...UNLINKED, ticketState: null};
}

/** Comes before the ticket is made, so that its forecast no longer expects the booking as well. */
export async function linkTicket(
  scope: Scope,
  booking: BookingRow,
  ticket: {id: string; deviceRef: string | null},
): Promise<void> {
  await releaseTicket(scope, booking);
  await removeCards(scope, booking, ({kind}) => kind === 'earlier_slot');
  await scope.updateRow('bookings', booking.id, {
    ticketId: ticket.id,
    ticketOnDevice: ticket.deviceRef !== null,
    wantsEarlier: false,
  });
}

/** Before tickets are deleted ahead of their time: a visit that is over stays over without its ticket. */
export async function keepVisits(scope: Scope, isDeleted: (ticket: Row<'tickets'>) => boolean): Promise<void> {
  const ids = (await scope.allRows('tickets')).filter(isDeleted).map(({id}) => id);
  if (ids.length === 0) return;
  // A ticket lives for a day, and is made on the day of its booking.
  const near = scope
    .from('bookings')
    .selectAll()
    .where('start', '<', scope.now + DAY);
  for (const {id, ticketState} of await withStates(scope, await near.where('ticketId', 'in', ids).execute())) {
    if (ticketState === 'done') await scope.updateRow('bookings', id, {state: 'visited'});
  }
}
