import type {StaffBooking} from '#common/contract/bookings';
import type {BoardQueue} from '#common/contract/desk';
import type {BoardTicket} from '#common/contract/tickets';
import {searchForPatient} from '#common/domain/input/search';

export interface Found {
  called: readonly BoardTicket[];
  waiting: readonly BoardTicket[];
  bookings: readonly StaffBooking[];
}

export function ticketsFound(tickets: readonly BoardTicket[], search: string): readonly BoardTicket[] {
  if (!search) return tickets;
  const matches = searchForPatient(search);
  return tickets.filter(ticket => matches({...ticket, name: ticket.patientName}));
}

/** What a queue's column shows: everything, or what the search finds by name, number, phone or date of birth. */
export function foundIn(queue: BoardQueue, bookings: readonly StaffBooking[], search: string): Found {
  const matches = searchForPatient(search);
  return {
    called: ticketsFound(queue.called, search),
    waiting: ticketsFound(queue.waiting, search),
    bookings: bookings.filter(
      booking => booking.queueId === queue.id && booking.state === 'booked' && (!search || matches(booking)),
    ),
  };
}

export const rowsOf = ({called, waiting}: Pick<Found, 'called' | 'waiting'>): BoardTicket[] => [...called, ...waiting];
