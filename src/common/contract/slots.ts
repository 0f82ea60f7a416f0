import * as z from 'zod/mini';
import {SERIES_YEARS_AHEAD} from '#common/domain/booking/series';
import {LIMITS} from '#common/domain/limits';
import {bookingProblems, StaffBooking} from './bookings';
import {allRead, dayRange, inOrder} from './dayRange';
import {DayInput, Id, InstantText, list, queryNumber, TextOrNull, TimeInput, whole} from './fields';
import {problems} from './problems';
import {route} from './route';

const SlotTime = z.object({id: z.string(), queueId: z.string(), start: InstantText, minutes: z.number()});

export const FreeSlot = z.extend(SlotTime, {
  /** With `kindId` or `minutes`: it leaves no useless gap beside it, so it is offered first. */
  gapFree: z.optional(z.boolean()),
});
export type FreeSlot = z.infer<typeof FreeSlot>;

const Slot = z.extend(SlotTime, {state: z.enum(['free', 'booked', 'cancelled'])});

export const CalendarSlot = z.extend(Slot, {
  /** Null also for a booked slot whose personal data has expired. */
  booking: z.nullable(StaffBooking),
});
export type CalendarSlot = z.infer<typeof CalendarSlot>;

export const FreeDays = z.object({
  days: z.array(z.object({day: z.string(), slots: z.array(FreeSlot)})),
  /** The next day with a free slot after these, and the very last. */
  nextDay: TextOrNull,
  lastDay: TextOrNull,
  /** The queues that have any free slot, whatever was asked for. */
  queueIds: z.array(z.string()),
});
export type FreeDays = z.infer<typeof FreeDays>;

export const FIRST_FREE_DAYS = 3;
export const MOST_FREE_DAYS = 24;
const MOST_CALENDAR_DAYS = 31;
/** Free days pass theirs by at most one day's slots. `inFirstFreeDays` holds where no number of days is asked for. */
export const MOST_SLOTS = {inPractice: 500_000, inCalendar: 30_000, inFreeDays: 8000, inFirstFreeDays: 400} as const;

export const SeriesInput = z
  .object({
    queueId: Id,
    from: DayInput,
    until: DayInput,
    weekdays: z.array(whole(1, 7)).check(z.minLength(1), z.maxLength(7)),
    startTime: TimeInput,
    endTime: TimeInput,
    minutes: whole(1, 1440),
    includeHolidays: z.optional(z.boolean()),
  })
  .check(
    inOrder,
    z.refine(({startTime, endTime}) => startTime < endTime, {
      error: 'ends_before_start',
      path: ['endTime'],
      when: allRead,
    }),
  );

/** `minutes` is for moving a booking that is longer or shorter than its kind or slot. */
const wanted = {queueId: Id, kindId: Id, minutes: queryNumber(1, 1440)};

const QueueDays = z.object({queueId: Id, from: DayInput, until: DayInput}).check(inOrder);
const ToCancel = z.object({bookingIds: z.array(z.string())});

export const slotProblems = problems({
  slot_overlap: [409, 'The series overlaps a slot of this queue'],
  series_empty: [422, 'The series makes no slot: none of its weekdays falls on these dates, or no slot fits the hours'],
  series_past: [422, 'The series makes no slot: its times are over'],
  series_closed: [422, 'The series makes no slot: its days are public holidays or closed days'],
  series_limit: [422, `A series can have at most ${LIMITS.slotsInSeries} slots`],
  slot_limit: [422, `A practice can have at most ${MOST_SLOTS.inPractice} slots`],
  series_too_far: [422, `A series can reach at most ${SERIES_YEARS_AHEAD} years ahead`],
});

export const calendarProblems = problems({
  too_many_slots: [422, `These days have over ${MOST_SLOTS.inCalendar} slots. Ask for fewer days, or for one queue`],
});

export const slotRoutes = {
  free: route({
    method: 'GET',
    path: '/practices/:code/slots',
    summary:
      'The starts that a patient can book, earliest first; with `kindId`, where the whole kind fits. To follow them live, use `free-days`',
    who: ['anyone'],
    query: z.partial(z.object({from: DayInput, until: DayInput, ...wanted})).check(inOrder),
    answer: list(FreeSlot),
  }),
  freeDays: route({
    method: 'GET',
    path: '/practices/:code/free-days',
    summary: 'The next few days that have a free slot, however far away they are. Very full days come fewer at a time',
    who: ['anyone'],
    query: z.partial(z.object({from: DayInput, ...wanted, days: queryNumber(1, MOST_FREE_DAYS)})),
    answer: FreeDays,
    live: true,
  }),
  daysToMoveTo: route({
    method: 'GET',
    path: '/bookings/:id/free-days',
    summary: 'The next days on which the caller could move this booking to a free time',
    who: ['staff', 'patient'],
    query: z.partial(z.object({from: DayInput, queueId: Id, days: queryNumber(1, MOST_FREE_DAYS)})),
    answer: FreeDays,
    live: true,
  }),
  calendar: route({
    method: 'GET',
    path: '/slots',
    summary: `Every slot of up to ${MOST_CALENDAR_DAYS} days, with its booking`,
    who: ['staff'],
    query: dayRange(MOST_CALENDAR_DAYS, {queueId: z.optional(Id)}),
    answer: list(CalendarSlot),
    problems: [calendarProblems.too_many_slots],
    live: true,
  }),
  addSeries: route({
    method: 'POST',
    path: '/slots/series',
    summary: 'Adds slots by weekday and wall-clock time, skipping holidays, closed days and times that are over',
    who: ['staff'],
    body: SeriesInput,
    answer: list(Slot),
    creates: true,
    problems: Object.values(slotProblems),
  }),
  change: route({
    method: 'PATCH',
    path: '/slots/:id',
    summary: 'Cancels a slot together with its booking (refused with `keepBooked`), or offers a cancelled one again',
    who: ['staff'],
    body: z.object({state: z.enum(['cancelled', 'free']), keepBooked: z.optional(z.boolean())}),
    shown: CalendarSlot,
    answer: Slot,
    problems: [bookingProblems.slot_taken, bookingProblems.booking_begun],
  }),
  cancelDays: route({
    method: 'POST',
    path: '/slots/cancel',
    summary: "Cancels a queue's remaining slots and bookings on these days; each patient gets a card",
    who: ['staff'],
    body: QueueDays,
    /** The bookings that it would cancel, sorted by id. */
    shown: ToCancel,
    /** `unreachable` are the bookings without a device. `GET /cancellations` has their names and phone numbers. */
    answer: z.object({slots: z.number(), bookings: z.number(), unreachable: z.array(z.string())}),
  }),
  toCancel: route({
    method: 'GET',
    path: '/slots/cancel',
    summary: 'The bookings that cancelling these days would cancel, sorted by id',
    who: ['staff'],
    query: QueueDays,
    answer: ToCancel,
    live: true,
  }),
  clearDays: route({
    method: 'POST',
    path: '/slots/clear',
    summary: "Deletes a queue's slots on these days, except the booked ones",
    who: ['staff'],
    body: QueueDays,
    answer: z.object({slots: z.number()}),
  }),
};

export const reminderRoutes = {
  run: route({
    method: 'POST',
    path: '/workflows/run',
    summary: "Sends the reminders for tomorrow's bookings now; nobody gets one twice",
    who: ['staff'],
    body: z.object({trigger: z.literal('slot_tomorrow')}),
  }),
};
