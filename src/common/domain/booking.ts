import {LIMITS} from './limits';
import type {TicketState} from './queue/states';
import {addDays, dayOf, instantOf, MINUTE, queueDayOf, wallTimeOf, type Day, type Instant} from './time';

export interface Timed {
  start: Instant;
  minutes: number;
}

export interface BookingRules {
  timeZone: string;
  bookingNoticeMinutes: number;
  bookingHorizonDays: number;
}

export const CHECK_IN_MINUTES = 30;

export const endOf = ({start, minutes}: Timed): Instant => start + minutes * MINUTE;

export const isOver = ({start, minutes}: {start: string; minutes: number}, now: Instant): boolean =>
  endOf({start: Date.parse(start), minutes}) <= now;

/** Patients may book slots that start from `from` and before `before`. The horizon's last day counts whole. */
export function bookableSpan(rules: BookingRules, now: Instant): {from: Instant; before: Instant} {
  const lastDay = lastBookableDay(rules, now);
  return {from: now + rules.bookingNoticeMinutes * MINUTE, before: instantOf(lastDay, '24:00', rules.timeZone)};
}

export const lastBookableDay = (rules: BookingRules, now: Instant): Day =>
  addDays(dayOf(now, rules.timeZone), rules.bookingHorizonDays);

export const holdsMostBookings = (held: readonly {state: string; start: Instant}[], now: Instant): boolean =>
  held.filter(({state, start}) => state !== 'cancelled' && start > now).length >= LIMITS.futureBookings;

export interface BookingState {
  state: 'booked' | 'checked_in' | 'cancelled';
  /** Of the ticket that a check-in made, while the booking is checked in. */
  ticketState: TicketState | null;
}

interface LinkedTicket {
  state: TicketState;
  calledAt: Instant | null;
  endReason: string | null;
}

const STILL_BOOKED: BookingState = {state: 'booked', ticketState: null};
const VISITED: BookingState = {state: 'checked_in', ticketState: 'done'};

/** A booking is checked in while its ticket stands or led to a visit. If that is left, missed or lost, it is booked again. */
export function bookingStateAt(
  now: Instant,
  timeZone: string,
  booking: {state: string; start: Instant; ticketId: string | null},
  ticket: LinkedTicket | undefined,
): BookingState {
  if (booking.state === 'cancelled') return {state: 'cancelled', ticketState: null};
  if (!booking.ticketId) return STILL_BOOKED;
  // A ticket expires a little before its booking does, on the next day.
  if (!ticket) return queueDayOf(booking.start, timeZone) < queueDayOf(now, timeZone) ? VISITED : STILL_BOOKED;
  // Nobody clicked Done, but the patient had been seen.
  if (ticket.endReason === 'day_ended' && ticket.calledAt !== null) return VISITED;
  if (ticket.state === 'left' || ticket.state === 'no_show') return STILL_BOOKED;
  return {state: 'checked_in', ticketState: ticket.state};
}

/** A ticket whose time has come goes next, so somebody who is very late has to ask at reception. */
export function ownCheckIn(slot: Timed, now: Instant): 'early' | 'open' | 'late' {
  if (now < slot.start - CHECK_IN_MINUTES * MINUTE) return 'early';
  return now > Math.max(endOf(slot), slot.start + CHECK_IN_MINUTES * MINUTE) ? 'late' : 'open';
}

export const staffMayCheckIn = (slot: Timed, now: Instant, timeZone: string): boolean =>
  ownCheckIn(slot, now) === 'open' || queueDayOf(slot.start, timeZone) === queueDayOf(now, timeZone);

/** 17:00 on the day before. Null for a booking made on the day itself, which has only just had its reminder. */
export function reminderTime(start: Instant, bookedAt: Instant, timeZone: string): Instant | null {
  const day = dayOf(start, timeZone);
  return day > dayOf(bookedAt, timeZone) ? instantOf(addDays(day, -1), '17:00', timeZone) : null;
}

export function isNight(now: Instant, timeZone: string): boolean {
  const time = wallTimeOf(now, timeZone);
  return time >= '21:00' || time < '07:00';
}

/** The slots that start closest to `wanted`, in the order of time. */
export const nearestTo = <Slot extends {start: string}>(
  wanted: string,
  slots: readonly Slot[],
  count: number,
): Slot[] =>
  [...slots]
    .sort((a, b) => distance(a.start, wanted) - distance(b.start, wanted))
    .slice(0, count)
    .sort((a, b) => a.start.localeCompare(b.start));

const distance = (a: string, b: string): number => Math.abs(Date.parse(a) - Date.parse(b));
