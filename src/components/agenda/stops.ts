// What the arrow keys walk through.
import {restOf} from '#common/domain/booking/agenda';
import {endOf, type Timed} from '#common/domain/booking/booking';
import type {Instant} from '#common/domain/time';
import type {AgendaColumn, Visit} from './columns';

export interface Stop extends Timed {
  id: string;
  stretch?: AgendaColumn['stretches'][number];
  visit?: Visit;
}

export const idOfBooking = (bookingId: string): string => `agenda-${bookingId}`;

/** All that can be pressed in a column, from the top. Slots that are over cannot. */
export function stopsOf({key, stretches, visits}: AgendaColumn, now: Instant): Stop[] {
  const open = stretches.flatMap(whole => {
    const rest = whole.state !== 'booked' && restOf(whole, now);
    return rest ? {id: `agenda-${key}-${whole.start}`, start: rest.start, minutes: rest.minutes, stretch: rest} : [];
  });
  const booked = visits.map(visit => ({...visit, id: idOfBooking(visit.booking.id), visit}));
  return [...open, ...booked].sort((a, b) => a.start - b.start);
}

export const stopNearest = (stops: readonly Stop[], instant: Instant): Stop | undefined =>
  stops.find(stop => endOf(stop) > instant) ?? stops.at(-1);
