import * as z from 'zod/mini';
import {CHECK_IN_MINUTES} from '#common/domain/booking/booking';
import {LIMITS} from '#common/domain/limits';
import {DAY} from '#common/domain/time';
import {
  BirthDateInput,
  DayInput,
  Email,
  Id,
  InstantInput,
  InstantText,
  list,
  optionalInput,
  PersonName,
  Phone,
  queryNumber,
  text,
  TextOrNull,
  whole,
  withLink,
} from './fields';
import {problems} from './problems';
import {Reach} from './reach';
import {route} from './route';
import {ticketProblems} from './tickets';

/** What a visit is for. Screens show name and hint through `kindWords`, which translates a `starter` kind. */
export const BookedKind = z.object({
  id: z.string(),
  name: z.string(),
  hint: TextOrNull,
  starter: TextOrNull,
  color: z.string(),
  online: z.boolean(),
  needsReferral: z.boolean(),
});
export type BookedKind = z.infer<typeof BookedKind>;

/** `id` stays the same when the booking moves to another slot. */
export const Booking = z.object({
  id: z.string(),
  /** The slot that it begins with. Null where the desk has put it between or outside the slots. */
  slotId: TextOrNull,
  queueId: z.string(),
  start: InstantText,
  minutes: z.number(),
  kindId: TextOrNull,
  kind: z.nullable(BookedKind),
  /** A move keeps its minutes. Otherwise it becomes as long as its new slot. */
  keepsLength: z.boolean(),
  /**
   * `checked_in` while its ticket is active or done; `booked` again once that is left, missed or removed.
   * `cancelled` by the practice, and the patient has not yet seen or been told so.
   */
  state: z.enum(['booked', 'checked_in', 'cancelled']),
  /** Empty, and with no reason or kind, on a device that opened the link without a date of birth. */
  name: z.string(),
  reason: TextOrNull,
  wantsEarlier: z.boolean(),
  /** The ticket that the check-in made. A patient gets it only if it is on their device. */
  ticketId: TextOrNull,
  /** With these, the patient is told when to leave. */
  travelMinutes: z.nullable(z.number()),
  /** The latest time at which the patient was advised to come, because of a delay. Until then they are not late. */
  excusedUntil: z.nullable(InstantText),
  /** Checked in, and the visit is over. */
  visited: z.boolean(),
  /** Rises with each move or cancellation, as does the calendar file's SEQUENCE. */
  sequence: z.number(),
  expiresAt: InstantText,
});
export type Booking = z.infer<typeof Booking>;

export const OwnBooking = z.extend(Booking, {
  /** It is today, and staff have closed the day. */
  dayClosed: z.optional(z.boolean()),
  /** The doctor is away at its time, so it has to move. */
  doctorAbsent: z.optional(z.boolean()),
  /** The device has it by its link, so it does not count towards the device's limit. */
  linked: z.optional(z.boolean()),
  /** With `wantsEarlier`: a few earlier times that are free now. */
  earlier: z.optional(z.array(z.object({id: z.string(), start: InstantText}))),
  /** On the day, for as long as the patient has not checked in and still can. */
  forecast: z.nullable(
    z.object({
      /** The likely delay, in steps of 5 minutes. Null where the board gives nothing to go by. */
      delayMinutes: z.nullable(z.number()),
      /** `start`, or later where travel minutes were given and the delay is sure enough. */
      comeAt: InstantText,
      /** Null without travel minutes. Once the alert has fired, its time. */
      leaveAt: z.nullable(InstantText),
      alertedAt: z.nullable(InstantText),
    }),
  ),
});
export type OwnBooking = z.infer<typeof OwnBooking>;

export const StaffBooking = z.extend(Booking, {
  birthDate: TextOrNull,
  phone: TextOrNull,
  /** Without a device, only a phone call reaches the patient. */
  hasDevice: z.boolean(),
  /** Put on top of another booking on purpose. */
  squeezed: z.boolean(),
});
export type StaffBooking = z.infer<typeof StaffBooking>;

/** `reach` is what became of the news. */
export const CancelledBooking = z.extend(StaffBooking, {reach: Reach});
export type CancelledBooking = z.infer<typeof CancelledBooking>;

export const bookingProblems = problems({
  slot_taken: [409, 'Slot just taken'],
  slot_not_bookable: [422, 'This slot is over, too soon, too far ahead or on a closed day'],
  slot_too_short: [422, 'The visit would run into a break'],
  kind_not_offered: [422, 'This kind of visit is not offered there, or not to this caller'],
  doctor_absent: [422, 'The doctor is away at this time'],
  booking_limit: [429, `A device can hold at most ${LIMITS.futureBookings} future bookings in a practice`],
  booking_cancelled: [409, 'The practice has cancelled this booking'],
  booking_moved: [409, 'This booking has moved to another slot'],
  booking_begun: [409, 'This booking has begun or is checked in'],
  check_in_early: [409, `Check-in opens ${CHECK_IN_MINUTES} minutes before the slot, and for staff on its day`],
  check_in_late: [409, 'It is too late to check in for this booking'],
  check_in_closed: [409, 'The practice has closed the day'],
  ticket_held: [409, 'Somebody with this name or device holds a ticket'],
});
const {slot_taken, slot_not_bookable, booking_limit, booking_cancelled, booking_moved, booking_begun} = bookingProblems;

/** Why a time cannot be taken. */
export const timeProblems = [
  slot_taken,
  slot_not_bookable,
  bookingProblems.slot_too_short,
  bookingProblems.kind_not_offered,
  bookingProblems.doctor_absent,
];

/** Whether a refusal to book or move means that another slot has to be chosen. */
export const isSlotLost = (code?: string): boolean =>
  code === 'not_found' || timeProblems.some(problem => problem.code === code);

const MOST_MOVES = 1_000_000;

export const bookingRoutes = {
  book: route({
    method: 'POST',
    path: '/slots/:id/book',
    summary: 'Books a free slot, or all that the kind needs from there. Staff are not held to notice and horizon',
    who: ['patient', 'staff'],
    body: z.object({
      name: PersonName,
      kindId: z.nullish(Id),
      reason: optionalInput(text(LIMITS.reason)),
      birthDate: optionalInput(BirthDateInput),
      phone: optionalInput(Phone),
      email: optionalInput(Email),
    }),
    answer: z.extend(Booking, withLink),
    staffAnswer: z.extend(StaffBooking, withLink),
    creates: true,
    problems: [...timeProblems, booking_limit, ticketProblems.device_blocked, ticketProblems.address_limit],
    limits: [{counts: 'bookings', by: ['patient'], per: 'address and practice', most: 200, window: DAY}],
  }),
  cancel: route({
    method: 'DELETE',
    path: '/slots/:id/booking',
    summary:
      'Cancels the booking and frees the slot; a waiting ticket goes with it. When staff cancel, the patient gets a card',
    who: ['patient', 'staff'],
    /** With `bookingId`, only that booking is cancelled, and with `ifSequence` only if it has not moved since. */
    query: z.object({bookingId: z.optional(Id), ifSequence: z.optional(queryNumber(0, MOST_MOVES))}),
    shown: z.object({booking: z.nullable(StaffBooking)}),
    problems: [booking_cancelled, booking_moved, booking_begun],
  }),
  cancelById: route({
    method: 'DELETE',
    path: '/bookings/:id',
    summary: 'The same, by the booking: it may have no slot',
    who: ['patient', 'staff'],
    query: z.object({ifSequence: z.optional(queryNumber(0, MOST_MOVES))}),
    shown: StaffBooking,
    problems: [booking_cancelled, booking_moved, booking_begun],
  }),
  mine: route({
    method: 'GET',
    path: '/practices/:code/bookings',
    summary: "This device's bookings, earliest first; today's with their delay and the time to leave",
    who: ['patient'],
    answer: list(OwnBooking),
    live: true,
    whileSuspended: true,
  }),
  list: route({
    method: 'GET',
    path: '/bookings',
    summary: 'The bookings of one day, or all that are kept, earliest first; without cancelled ones',
    who: ['staff'],
    query: z.object({day: z.optional(DayInput)}),
    answer: list(StaffBooking),
    live: true,
  }),
  untold: route({
    method: 'GET',
    path: '/cancellations',
    summary: 'Bookings that staff cancelled, whose patients have not yet seen or been told so',
    who: ['staff'],
    answer: list(CancelledBooking),
    live: true,
  }),
  told: route({
    method: 'DELETE',
    path: '/cancellations/:id',
    summary: 'The patient knows of the cancellation, so what is left of the booking is erased',
    who: ['patient', 'staff'],
  }),
  change: route({
    method: 'PATCH',
    path: '/bookings/:id',
    summary: 'Moves a booking to a free slot in one step, asks to hear of an earlier slot, or gives travel minutes',
    who: ['patient', 'staff'],
    /** With `ifSequence`, it moves only if nobody has moved it since. */
    body: z.partial(
      z.object({
        slotId: Id,
        ifSequence: whole(0, MOST_MOVES),
        wantsEarlier: z.boolean(),
        travelMinutes: z.nullable(whole(0, LIMITS.travelMinutes)),
      }),
    ),
    shown: StaffBooking,
    answer: Booking,
    staffAnswer: StaffBooking,
    problems: [...timeProblems, booking_cancelled, booking_moved, booking_begun],
  }),
  calendarFile: route({
    method: 'GET',
    path: '/bookings/:id/calendar',
    summary: 'The booking as a calendar file, without name or reason',
    who: ['patient'],
    file: 'text/calendar; charset=utf-8',
  }),
  cancellationFile: route({
    method: 'GET',
    path: '/practices/:code/calendar-cancellation',
    summary: 'A calendar file that withdraws an entry. A cancelled booking is erased, so the caller describes it',
    who: ['patient'],
    query: z.object({id: Id, start: InstantInput, minutes: queryNumber(1, 1440), sequence: queryNumber(0, MOST_MOVES)}),
    file: 'text/calendar; charset=utf-8',
  }),
};

export const checkInRoutes = {
  checkIn: route({
    method: 'POST',
    path: '/bookings/:id/check-in',
    summary: 'Turns a booking into a ticket: behind those who wait until its time, then next',
    who: ['patient', 'staff'],
    /** `together` names the bookings of those who come along, and checks in all or none. The others are for staff. */
    body: z.partial(
      z.object({
        together: z.array(Id).check(z.maxLength(10)),
        evenIfClosed: z.boolean(),
        unlessTicketHeld: z.boolean(),
      }),
    ),
    shown: StaffBooking,
    answer: Booking,
    /** `companions` have the same device or phone number, are due soon, and are not checked in. */
    staffAnswer: z.extend(StaffBooking, {companions: z.optional(z.array(StaffBooking))}),
    problems: [
      bookingProblems.check_in_early,
      bookingProblems.check_in_late,
      bookingProblems.check_in_closed,
      bookingProblems.ticket_held,
      bookingProblems.doctor_absent,
      booking_cancelled,
      ticketProblems.device_blocked,
      ticketProblems.queue_full,
    ],
  }),
  undo: route({
    method: 'DELETE',
    path: '/bookings/:id/check-in',
    summary: 'Takes a check-in back, as long as its ticket is still waiting',
    who: ['staff'],
    shown: StaffBooking,
    problems: [booking_begun],
  }),
};
