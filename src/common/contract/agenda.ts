// The desk's calendar. It counts in times and minutes, where patients count in slots.
import * as z from 'zod/mini';
import {SLOT_ONLINE} from '#common/domain/booking/fitting';
import {KIND_LIMITS} from '#common/domain/booking/kinds';
import {LANGUAGES} from '#common/domain/languages';
import {bookingProblems, bookingRoutes, StaffBooking, timeProblems} from './bookings';
import {dayRange} from './dayRange';
import {DayInput, Id, InstantInput, InstantOrNull, InstantText, list, queryNumber, whole} from './fields';
import {route} from './route';
import {FreeDays} from './slots';

export const MOST_REPEATS = 19;
export const LONGEST_VISIT = KIND_LIMITS.minutes;
const MOST_DAYS = 7;
const MINUTES_A_DAY = 1440;

export const Agenda = z.object({
  /** A queue's slots that follow each other and are alike; `minutes` is the length of all of them. */
  stretches: z.array(
    z.object({
      queueId: z.string(),
      start: InstantText,
      minutes: z.number(),
      slotMinutes: z.number(),
      state: z.enum(['free', 'booked', 'cancelled']),
      kindIds: z.nullable(z.array(z.string())),
      online: z.enum(SLOT_ONLINE),
      evenIfClosed: z.boolean(),
    }),
  ),
  bookings: z.array(StaffBooking),
  /** The queues for which staff have closed today. */
  closedQueueIds: z.array(z.string()),
});
export type Agenda = z.infer<typeof Agenda>;

const place = {
  queueId: Id,
  start: InstantInput,
  minutes: whole(1, MINUTES_A_DAY),
  /** On purpose: beside other bookings, outside the slots, or in time that is kept for something else. */
  squeeze: z.optional(z.boolean()),
};

export const DeskBooking = z.extend(bookingRoutes.book.body, {
  ...place,
  /** Of the mail, SMS and slip for this patient. Without it, the desk's own. */
  language: z.optional(z.enum(LANGUAGES)),
  /** The starts of further visits of the same kind and length. These are never squeezed in. */
  repeats: z.optional(z.array(InstantInput).check(z.maxLength(MOST_REPEATS))),
});

export const BookingDetails = z.partial(
  z.pick(bookingRoutes.book.body, {name: true, phone: true, birthDate: true, reason: true, kindId: true}),
);

export const Repeat = z.object({
  day: z.string(),
  /** The same time of day if that is free, or else the nearest; null where nothing fits on that day. */
  start: InstantOrNull,
});
export type Repeat = z.infer<typeof Repeat>;

const {booking_begun, booking_cancelled} = bookingProblems;

export const agendaRoutes = {
  view: route({
    method: 'GET',
    path: '/agenda',
    summary: `The slots of up to ${MOST_DAYS} days as stretches, and their bookings`,
    who: ['staff'],
    query: dayRange(MOST_DAYS, {queueId: z.optional(Id)}),
    answer: Agenda,
    live: true,
  }),
  bookedWhileClosed: route({
    method: 'GET',
    path: '/agenda/closed-days',
    summary: 'The closed days of the coming year that have bookings to come, and how many',
    who: ['staff'],
    answer: list(z.object({day: z.string(), bookings: z.number()})),
    live: true,
  }),
  freeDays: route({
    method: 'GET',
    path: '/agenda/free-days',
    summary: 'The next days on which a visit fits, with the time that is kept for the desk',
    who: ['staff'],
    query: z.partial(
      z.object({
        from: DayInput,
        queueId: Id,
        kindId: Id,
        minutes: queryNumber(1, MINUTES_A_DAY),
        days: queryNumber(1, MOST_DAYS),
      }),
    ),
    answer: FreeDays,
    live: true,
  }),
  repeats: route({
    method: 'GET',
    path: '/agenda/repeats',
    summary: 'Proposes times for the visits that follow one at `start`',
    who: ['staff'],
    query: z.object({
      queueId: Id,
      start: InstantInput,
      minutes: queryNumber(1, MINUTES_A_DAY),
      kindId: z.optional(Id),
      everyDays: queryNumber(1, 366),
      count: queryNumber(1, MOST_REPEATS),
    }),
    answer: list(Repeat),
    live: true,
  }),
  book: route({
    method: 'POST',
    path: '/bookings',
    summary: 'Books any time and length for a patient, and its repeats: all or none',
    who: ['staff'],
    body: DeskBooking,
    answer: list(StaffBooking),
    creates: true,
    problems: timeProblems,
  }),
  booking: route({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One booking',
    who: ['staff'],
    answer: StaffBooking,
    live: true,
  }),
  move: route({
    method: 'POST',
    path: '/bookings/:id/move',
    summary: 'Gives a booking another doctor, start or length. Once it is checked in, only the length can change',
    who: ['staff'],
    body: z.partial(z.object(place)),
    shown: StaffBooking,
    answer: StaffBooking,
    problems: [...timeProblems, booking_begun, booking_cancelled],
  }),
  correct: route({
    method: 'PATCH',
    path: '/bookings/:id/details',
    summary: "Corrects a booking's details, and those of its ticket. Its time and length stay",
    who: ['staff'],
    body: BookingDetails,
    shown: StaffBooking,
    answer: StaffBooking,
    problems: [booking_cancelled],
  }),
  cancelAndBlock: route({
    method: 'POST',
    path: '/bookings/:id/block',
    summary: 'Cancels a booking together with its slots, so that nobody else is offered them',
    who: ['staff'],
    shown: StaffBooking,
    problems: [booking_begun, booking_cancelled],
  }),
  block: route({
    method: 'POST',
    path: '/slots/block',
    summary: 'Cancels the free slots of some time, or offers its cancelled ones again. Bookings stay',
    who: ['staff'],
    body: z.object({queueId: Id, start: InstantInput, minutes: place.minutes, blocked: z.boolean()}),
    answer: z.object({slots: z.number()}),
  }),
};
