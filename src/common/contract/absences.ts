import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {StaffBooking} from './bookings';
import {allRead, dayRange} from './dayRange';
import {Id, InstantText, line, list, optionalInput, Phone, text, TimeInput, whole} from './fields';
import {Absence} from './practices';
import {problems} from './problems';
import {Reach} from './reach';
import {route} from './route';
import {FreeSlot} from './slots';

export const MOST_ABSENCES = 100;
/** Bookings in one plan, and in one request that moves them. */
export const MOST_PLANNED = 200;
const MOST_DAYS = 366;

export const NewAbsence = dayRange(MOST_DAYS, {
  queueIds: z.array(Id).check(z.minLength(1, 'required'), z.maxLength(LIMITS.queues)),
  /** On the first day, and on the last. Without its time, a day counts whole. */
  fromTime: optionalInput(TimeInput),
  untilTime: optionalInput(TimeInput),
  notice: optionalInput(text(LIMITS.note)),
  coverName: optionalInput(line(LIMITS.reason)),
  coverPhone: optionalInput(Phone),
}).check(
  z.refine(({from, until, fromTime, untilTime}) => !untilTime || from < until || untilTime > (fromTime ?? '00:00'), {
    error: 'hours_backwards',
    path: ['untilTime'],
    when: allRead,
  }),
);

/** `from` and `until` are its first and last day. */
export const StaffAbsence = z.extend(Absence, {from: z.string(), until: z.string()});
export type StaffAbsence = z.infer<typeof StaffAbsence>;

export const AbsenceSummary = z.extend(StaffAbsence, {
  /** Bookings that it keeps from taking place, those of checked-in patients included. */
  toMove: z.number(),
  /** Moved patients whom no message reaches. */
  toTell: z.number(),
});
export type AbsenceSummary = z.infer<typeof AbsenceSummary>;

const Unmoved = z.object({booking: StaffBooking, proposal: z.nullable(FreeSlot)});
export type Unmoved = z.infer<typeof Unmoved>;

const Moved = z.object({
  booking: StaffBooking,
  fromStart: InstantText,
  reach: Reach,
  /** Was in the waiting room, and is told in person. */
  wasHere: z.boolean(),
  /** Staff ticked it, or the patient put the card away. */
  told: z.boolean(),
  toTell: z.boolean(),
});
export type Moved = z.infer<typeof Moved>;

export const Rebooking = z.object({
  unmoved: z.array(Unmoved),
  /** Bookings beyond these, which are listed as these are moved. */
  more: z.number(),
  moved: z.array(Moved),
});
export type Rebooking = z.infer<typeof Rebooking>;

const Move = z.object({bookingId: Id, ifSequence: whole(0, 1_000_000), slotId: Id});
export type Move = z.infer<typeof Move>;

export const absenceProblems = problems({
  absence_over: [422, 'This time is already over'],
  absence_limit: [422, `A practice can have at most ${MOST_ABSENCES} absences ahead`],
});

export const absenceRoutes = {
  list: route({
    method: 'GET',
    path: '/absences',
    summary: 'Running and planned absences, and ended ones with patients left to tell; earliest first',
    who: ['staff'],
    answer: list(AbsenceSummary),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/absences',
    summary: 'Closes the calendar and the queue of these doctors, and shows patients a notice. Bookings are kept',
    who: ['staff'],
    body: NewAbsence,
    answer: StaffAbsence,
    creates: true,
    problems: [absenceProblems.absence_over, absenceProblems.absence_limit],
  }),
  end: route({
    method: 'DELETE',
    path: '/absences/:id',
    summary: 'Ends an absence now, or calls a planned one off',
    who: ['staff'],
    /** `moveBack` returns moved bookings to their old times, where those are free and ahead, and tells the patients. */
    query: z.object({moveBack: z.optional(z.enum(['true', 'false']))}),
    shown: StaffAbsence,
    answer: z.object({movedBack: z.number()}),
  }),
  rebooking: route({
    method: 'GET',
    path: '/absences/:id/bookings',
    summary: 'Its bookings, each with a proposed new time, and those that were moved',
    who: ['staff'],
    /** Queue ids with commas between them, which are not proposed. */
    query: z.object({without: z.optional(line(101 * LIMITS.queues, 0))}),
    answer: Rebooking,
    live: true,
  }),
  move: route({
    method: 'POST',
    path: '/absences/:id/moves',
    summary: 'Moves its bookings and tells the patients. One that has changed, or whose new time is taken, is skipped',
    who: ['staff'],
    body: z.object({moves: z.array(Move).check(z.maxLength(MOST_PLANNED))}),
    answer: z.object({moved: z.number(), skipped: z.array(z.string())}),
  }),
  told: route({
    method: 'POST',
    path: '/bookings/:id/told',
    summary: 'Notes whether a patient whom an absence moved knows of the new time',
    who: ['staff'],
    body: z.object({told: z.boolean()}),
    shown: StaffBooking,
  }),
};
