import * as z from 'zod/mini';
import {SLOT_ONLINE} from '#common/domain/booking/fitting';
import {KIND_LIMITS} from '#common/domain/booking/kinds';
import {SCHEDULE_LIMITS} from '#common/domain/booking/schedule';
import {faultsIn} from '#common/domain/queue/hours';
import {minutesOf} from '#common/domain/time';
import {StaffBooking} from './bookings';
import {DayInput, Id, list, TimeInput, whole} from './fields';
import {problems} from './problems';
import {route} from './route';

const Week = z.array(
  z.object({
    weekday: z.number(),
    from: z.string(),
    until: z.string(),
    minutes: z.number(),
    kindIds: z.array(z.string()),
    online: z.enum(SLOT_ONLINE),
  }),
);

export const Schedule = z.object({
  queueId: z.string(),
  /** The latest week that was set, and the day from which it holds: today, unless it has yet to begin. */
  week: Week,
  from: z.string(),
  /** The weeks that hold until then. */
  earlier: z.array(z.object({from: z.string(), week: Week})),
});
export type Schedule = z.infer<typeof Schedule>;

const BlockInput = z.object({
  weekday: whole(1, 7),
  from: TimeInput,
  until: TimeInput,
  minutes: whole(SCHEDULE_LIMITS.shortestSlot, 1440),
  /** The only kinds that it takes; without any, all. */
  kindIds: z.optional(z.array(Id).check(z.maxLength(KIND_LIMITS.kinds))),
  /** When patients may book it themselves; `never` keeps it for the desk. */
  online: z.optional(z.enum(SLOT_ONLINE)),
});

export const ScheduleInput = z.object({
  week: z.array(BlockInput).check(
    z.maxLength(7 * SCHEDULE_LIMITS.blocksADay),
    z.superRefine((week, context) => {
      // A time that could not be read cannot be compared.
      if (context.issues.length > 0) return;
      const tooShort = week.flatMap(({from, until, minutes}, index) =>
        from < until && minutesOf(until) - minutesOf(from) < minutes
          ? {index, field: 'minutes', code: 'block_too_short'}
          : [],
      );
      for (const {index, field, code} of [...faultsIn(week), ...tooShort]) {
        context.addIssue({code: 'custom', message: code, path: [index, field], input: week});
      }
    }),
  ),
  /** Today, unless it is later. */
  from: z.optional(DayInput),
  /** Changes that are planned for a later day stay. Without it, this week replaces them. */
  keepLater: z.optional(z.boolean()),
  /** Free slots that were added as a series give way too. */
  replaceSeries: z.optional(z.boolean()),
});
export type ScheduleInput = z.infer<typeof ScheduleInput>;

export const MOST_LISTED_OUTSIDE = 200;

export const scheduleProblems = problems({
  schedule_limit: [422, `At most ${SCHEDULE_LIMITS.plannedChanges} changes can be planned ahead`],
});

export const scheduleRoutes = {
  list: route({
    method: 'GET',
    path: '/schedules',
    summary: "Each queue's weekly schedule; its week is empty where none is set",
    who: ['staff'],
    answer: list(Schedule),
    live: true,
  }),
  set: route({
    method: 'PUT',
    path: '/queues/:id/schedule',
    summary: 'Sets the week from a day onward, and keeps the calendar filled a year ahead. No booking is touched',
    who: ['staff'],
    body: ScheduleInput,
    shown: Schedule,
    /** `outside` are the bookings to come that do not lie within the schedule. */
    answer: z.extend(Schedule, {outside: z.array(z.pick(StaffBooking, {id: true, start: true, minutes: true}))}),
    problems: [scheduleProblems.schedule_limit],
  }),
  outside: route({
    method: 'GET',
    path: '/queues/:id/schedule/outside',
    summary: `The first ${MOST_LISTED_OUTSIDE} bookings to come that do not lie within the schedule, and how many there are`,
    who: ['staff'],
    answer: z.object({items: z.array(StaffBooking), count: z.number()}),
    live: true,
  }),
};
