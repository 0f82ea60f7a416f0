import {LIMITS} from '../limits';
import type {TicketState} from '../queue/states';
import {addDays, dayOf, instantOf, MINUTE, queueDayOf, wallTimeOf, type Day, type Instant} from '../time';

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

/** A booking, with the latest time at which its patient was advised to come. */
export interface Advised extends Timed {
  excusedUntil?: Instant | null;
}

/** Nobody who follows our advice is late: they are due when they were told to come. */
export const dueAtOf = ({start, excusedUntil}: Omit<Advised, 'minutes'>): Instant => excusedUntil ?? start;

/** The end of the visit as it is now planned. Until then a cancellation is still news to the patient. */
export const awaitedUntil = (booking: Advised): Instant => endOf({...booking, start: dueAtOf(booking)});

/** From a booking as the API gives it. */
export const timesOf = (booking: {start: string; minutes: number; excusedUntil?: string | null}): Advised => ({
  start: Date.parse(booking.start),
  minutes: booking.minutes,
  excusedUntil: booking.excusedUntil ? Date.parse(booking.excusedUntil) : null,
});

export const isOver = (slot: Parameters<typeof timesOf>[0], now: Instant): boolean =>
  awaitedUntil(timesOf(slot)) <= now;

/** Patients may book slots that start from `from` and before `before`. The horizon's last day counts whole. */
export function bookableSpan(rules: BookingRules, now: Instant): {from: Instant; before: Instant} {
  const lastDay = lastBookableDay(rules, now);
  return {from: now + rules.bookingNoticeMinutes * MINUTE, before: instantOf(lastDay, '24:00', rules.timeZone)};
}

const lastBookableDay = (rules: BookingRules, now: Instant): Day =>
  addDays(dayOf(now, rules.timeZone), rules.bookingHorizonDays);

/** How many more a device may book. */
export const bookingsLeft = (held: readonly (Omit<Advised, 'minutes'> & {state: string})[], now: Instant): number =>
  LIMITS.futureBookings - held.filter(each => each.state !== 'cancelled' && dueAtOf(each) > now).length;

export interface BookingState {
  state: 'booked' | 'checked_in' | 'cancelled';
  /** Of the ticket that a check-in made, while the booking is checked in. Waiting for the lab after the doctor is `in_room`. */
  ticketState: TicketState | null;
}

interface LinkedTicket {
  state: TicketState;
  calledAt: Instant | null;
  endReason: string | null;
  /** Set once the patient has been seen in one queue and sent on to another. */
  earlierVisits: string | null;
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
  if (booking.state === 'visited') return VISITED;
  // A ticket expires a little before its booking does, on the next day.
  if (!ticket) return queueDayOf(booking.start, timeZone) < queueDayOf(now, timeZone) ? VISITED : STILL_BOOKED;
  // Nobody clicked Done, but the patient had been seen.
  if (ticket.endReason === 'day_ended' && ticket.calledAt !== null) return VISITED;
  const wasSeen = ticket.earlierVisits !== null;
  if (ticket.state === 'left' || ticket.state === 'no_show') return wasSeen ? VISITED : STILL_BOOKED;
  return {state: 'checked_in', ticketState: wasSeen && ticket.state !== 'done' ? 'in_room' : ticket.state};
}

/** A booking that checks in after its time goes to the front of the queue, so the very late must ask at reception. */
export const checkInCloses = (booking: Advised): Instant =>
  Math.max(awaitedUntil(booking), dueAtOf(booking) + CHECK_IN_MINUTES * MINUTE);

export function ownCheckIn(slot: Advised, now: Instant): 'early' | 'open' | 'late' {
  if (now < slot.start - CHECK_IN_MINUTES * MINUTE) return 'early';
  return now > checkInCloses(slot) ? 'late' : 'open';
}

export const staffMayCheckIn = (slot: Advised, now: Instant, timeZone: string): boolean =>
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
