import type {StaffBooking} from '#common/contract/bookings';
import type {Lane, Stretch} from '#common/domain/booking/agenda';
import type {Timed} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import type {Day} from '#common/domain/time';

export interface Visit extends Timed, Lane {
  booking: StaffBooking;
}

/** A doctor's day: one for each doctor in the day view, one for each day in the week view. */
export interface AgendaColumn {
  key: string;
  day: Day;
  queueId: string;
  title: string;
  /** The day and the doctor in full, for a screen reader. */
  place: string;
  today: boolean;
  /** Why the practice is closed on that day. */
  closed?: string;
  /** Staff have closed the day. */
  ended: boolean;
  /** Within this day. */
  absences: Timed[];
  /** With `note`, only some kinds or only the desk may book it. */
  stretches: (Stretch & {note?: string})[];
  visits: Visit[];
}

/** A booking's details go a day after the visit, and its slots stay as the record. */
export const erasedIn = ({stretches, visits}: AgendaColumn): Stretch[] =>
  stretches.filter(one => one.state === 'booked' && !visits.some(visit => overlaps(visit, one)));

/** Where a booking is about to go. */
export interface Proposal extends Timed {
  booking: StaffBooking;
  column: AgendaColumn;
}

export const changesTime = ({booking, column, start, minutes}: Proposal): boolean =>
  column.queueId !== booking.queueId || start !== Date.parse(booking.start) || minutes !== booking.minutes;
