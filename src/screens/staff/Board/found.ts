import type {StaffBooking} from '../../../common/contract/bookings';
import type {BoardQueue} from '../../../common/contract/desk';
import type {BoardTicket} from '../../../common/contract/tickets';
import {searchFor} from '../../../common/domain/search';

export interface Found {
  called: readonly BoardTicket[];
  waiting: readonly BoardTicket[];
  bookings: readonly StaffBooking[];
}

const asTyped = (day: string | null): string | null => day && day.split('-').reverse().join('.');

export function ticketsFound(tickets: readonly BoardTicket[], search: string): readonly BoardTicket[] {
  if (!search) return tickets;
  const matches = searchFor(search);
  return tickets.filter(({number, patientName, phone, birthDate}) =>
    matches(number, patientName, phone, asTyped(birthDate)),
  );
}

/** What a queue's column shows: everything, or what the search finds by name, number, phone or date of birth. */
export function foundIn(queue: BoardQueue, bookings: readonly StaffBooking[], search: string): Found {
  const matches = searchFor(search);
  return {
    called: ticketsFound(queue.called, search),
    waiting: ticketsFound(queue.waiting, search),
    bookings: bookings.filter(
      ({queueId, state, name, phone, birthDate}) =>
        queueId === queue.id && state === 'booked' && (!search || matches(name, phone, asTyped(birthDate))),
    ),
  };
}

export const rowsOf = ({called, waiting}: Pick<Found, 'called' | 'waiting'>): BoardTicket[] => [...called, ...waiting];
