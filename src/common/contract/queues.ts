import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {CLOSED_REASONS, faultsIn, QUEUE_ACCESS} from '#common/domain/queue/hours';
import {InstantOrNull, line, list, TextOrNull, TimeInput, whole} from './fields';
import {problems} from './problems';
import {route} from './route';

export const PublicQueue = z.object({
  id: z.string(),
  name: z.string(),
  access: z.enum(QUEUE_ACCESS),
  /** A patient can join now. Never where `access` is not `walk_in`, which alone gives no `closedReason`. */
  open: z.boolean(),
  /** The persons who are waiting. */
  length: z.number(),
  closedReason: z.nullable(z.enum(CLOSED_REASONS)),
  /** While closed: when the hours next allow joining. */
  opensAt: InstantOrNull,
  hasHours: z.boolean(),
  withinHours: z.boolean(),
  /** Outside the hours: when they next begin. Someone who joins early reads this. */
  startsAt: InstantOrNull,
  pausedUntil: InstantOrNull,
  /** False shows "The practice is not calling patients right now". */
  calling: z.boolean(),
  /** What someone who joins now would read as `etaMinutes`. */
  etaMinutes: z.number(),
  /** And as `waitMinutes`, the headline. */
  waitMinutes: z.number(),
  /** The forecast of that person's call, and the end of its window; null while closed. */
  likelyAt: InstantOrNull,
  latestAt: InstantOrNull,
  /** That window is too wide to plan by: there is no telling. */
  vague: z.boolean(),
});
export type PublicQueue = z.infer<typeof PublicQueue>;

export const Queue = z.extend(PublicQueue, {
  /** The staff's switch. Whether patients can join is told by `access` and `closedReason`. */
  open: z.boolean(),
  /** Its tickets' numbers start with this. */
  letter: z.string(),
  avgMinutes: z.number(),
  doctors: z.number(),
  /** Patients cannot join once this many persons wait. */
  maxLength: z.nullable(z.number()),
  /** Empty: the switch alone decides. */
  hours: z.array(z.object({weekday: z.number(), from: z.string(), until: z.string()})),
  earlyJoinMinutes: z.number(),
  autoClose: z.boolean(),
  /** The room of its latest call. */
  lastRoomId: TextOrNull,
});
export type Queue = z.infer<typeof Queue>;

export const QueueDetails = z.object({
  name: line(LIMITS.name),
  access: z.optional(z.enum(QUEUE_ACCESS)),
  avgMinutes: z.optional(whole(1, LIMITS.visitMinutes)),
  doctors: z.optional(whole(1, LIMITS.doctors)),
  maxLength: z.optional(z.nullable(whole(1, LIMITS.waitingInQueue))),
});

export const QueueHours = z.object({
  hours: z.array(z.object({weekday: whole(1, 7), from: TimeInput, until: TimeInput})).check(
    z.maxLength(7 * LIMITS.openingTimesADay),
    z.superRefine((hours, context) => {
      // A time that could not be read cannot be compared.
      if (context.issues.length > 0) return;
      for (const {index, field, code} of faultsIn(hours)) {
        context.addIssue({code: 'custom', message: code, path: [index, field], input: hours});
      }
    }),
  ),
  /** How long before each opening time patients may join. */
  earlyJoinMinutes: whole(0, LIMITS.earlyJoinMinutes),
  /** Close once a newcomer's turn would fall after the day's last opening time. */
  autoClose: z.boolean(),
});

export const queueProblems = problems({
  queue_limit: [422, `A practice can have at most ${LIMITS.queues} queues`],
  queue_not_empty: [409, 'The queue still has patients or future bookings'],
});

export const queueRoutes = {
  list: route({
    method: 'GET',
    path: '/queues',
    summary: "The practice's queues",
    who: ['staff'],
    answer: list(Queue),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/queues',
    summary: 'Adds an open queue',
    who: ['admin'],
    body: QueueDetails,
    answer: Queue,
    creates: true,
    problems: [queueProblems.queue_limit],
  }),
  change: route({
    method: 'PATCH',
    path: '/queues/:id',
    summary: "Changes a queue's settings or hours, or opens or closes it",
    who: ['staff'],
    shown: Queue,
    body: z.partial(
      z.object({
        ...QueueDetails.shape,
        ...QueueHours.shape,
        open: z.boolean(),
        /** With `open: false`: it opens again by itself on the next day. */
        onlyToday: z.boolean(),
      }),
    ),
    /** `undoId` takes back the opening or closing alone. */
    answer: z.extend(Queue, {undoId: z.nullable(z.string())}),
  }),
  setAllHours: route({
    method: 'PUT',
    path: '/hours',
    summary: 'Gives every queue the same hours',
    who: ['staff'],
    body: QueueHours,
    /** By the queues' ids. */
    shown: z.object({queues: z.record(z.string(), Queue)}),
    answer: list(Queue),
  }),
  remove: route({
    method: 'DELETE',
    path: '/queues/:id',
    summary: "Deletes a queue, with today's finished tickets",
    who: ['admin'],
    shown: Queue,
    problems: [queueProblems.queue_not_empty],
  }),
};
