import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {BROADCAST_PRESETS, takesMinutes} from '#common/domain/notices/presets';
import {Id, InstantInput, list, text, whole} from './fields';
import {problems} from './problems';
import {Queue} from './queues';
import {Room} from './rooms';
import {route} from './route';
import {TicketChanges, ticketProblems} from './tickets';
import {BoardTicket, ChangedTicket, UndoId} from './ticketViews';

export const BoardQueue = z.extend(Queue, {
  /** Called or in a room, the earliest call first. */
  called: z.array(BoardTicket),
  /** In the order in which they stand. */
  waiting: z.array(BoardTicket),
});
export type BoardQueue = z.infer<typeof BoardQueue>;

export const Board = z.object({day: z.string(), queues: z.array(BoardQueue), rooms: z.array(Room)});
export type Board = z.infer<typeof Board>;

/** `count` is the number of tickets that it reached. */
export const BulkResult = z.object({count: z.number(), undoId: UndoId});
export type BulkResult = z.infer<typeof BulkResult>;

/** The tickets that an action on all who wait would reach, sorted by id. */
const WhoWaits = z.object({waitingIds: z.array(z.string())});
export type WhoWaits = z.infer<typeof WhoWaits>;

export const whoWaits = (waiting: readonly {id: string}[]): WhoWaits => ({
  waitingIds: waiting.map(({id}) => id).sort(),
});

export const Broadcast = z
  .object({
    /** Left out: every queue. */
    queueId: z.optional(Id),
    text: z.optional(text(LIMITS.note)),
    /** A built-in broadcast, which each patient reads in their own language. */
    preset: z.optional(z.enum(BROADCAST_PRESETS)),
    minutes: z.optional(whole(1, 24 * 60)),
  })
  .check(
    z.refine(body => Boolean(body.text) !== Boolean(body.preset), {error: 'required', path: ['text']}),
    z.refine(({preset, minutes}) => !preset || !takesMinutes(preset) || minutes !== undefined, {
      error: 'required',
      path: ['minutes'],
    }),
  );

export const deskProblems = problems({
  queue_empty: [409, 'Nobody is waiting in this queue'],
  cannot_undo: [409, 'This can no longer be undone, because something has changed since'],
});

export const deskRoutes = {
  board: route({
    method: 'GET',
    path: '/board',
    summary: 'The queues with their active tickets, and the rooms',
    who: ['staff'],
    answer: Board,
    live: true,
  }),
  finished: route({
    method: 'GET',
    path: '/board/finished',
    summary: "Today's 1,000 latest ended tickets, the latest first",
    who: ['staff'],
    answer: list(BoardTicket),
    live: true,
  }),
  callNext: route({
    method: 'POST',
    path: '/queues/:id/call-next',
    summary: 'Calls the next patient, into a room or to reception; this ends a pause',
    who: ['staff'],
    body: z.pick(TicketChanges, {roomId: true, roomFreeExcept: true}),
    answer: ChangedTicket,
    problems: [deskProblems.queue_empty, ticketProblems.room_occupied],
  }),
  callAgain: route({
    method: 'POST',
    path: '/tickets/:id/call-again',
    summary: 'Repeats a call',
    who: ['staff'],
    shown: BoardTicket,
    answer: ChangedTicket,
    problems: [ticketProblems.invalid_move],
  }),
  backToWaiting: route({
    method: 'POST',
    path: '/tickets/:id/back-to-waiting',
    summary: "Puts one of today's tickets back in its old place, also after it has ended",
    who: ['staff'],
    shown: BoardTicket,
    answer: ChangedTicket,
    problems: [ticketProblems.invalid_move, ticketProblems.active_ticket, ticketProblems.queue_full],
  }),
  move: route({
    method: 'POST',
    path: '/tickets/:id/move',
    summary: 'Lets an active ticket wait in another queue: last, or in front of `beforeId`',
    who: ['staff'],
    body: z.object({
      queueId: Id,
      beforeId: z.optional(z.nullable(Id)),
      /** For someone who was called: the end of the visit there returns them to the front of their present queue. */
      thenBack: z.optional(z.boolean()),
    }),
    shown: BoardTicket,
    answer: ChangedTicket,
    problems: [ticketProblems.invalid_move, ticketProblems.queue_full],
  }),
  remove: route({
    method: 'POST',
    path: '/tickets/:id/remove',
    summary: 'Ends a ticket as `left`; with `block`, its device and address are refused for 24 hours',
    who: ['staff'],
    body: z.object({block: z.optional(z.boolean())}),
    shown: BoardTicket,
    answer: ChangedTicket,
    problems: [ticketProblems.invalid_move],
  }),
  pause: route({
    method: 'POST',
    path: '/queues/:id/pause',
    summary: 'Pauses a queue until a time later today; null ends the pause',
    who: ['staff'],
    body: z.object({until: z.nullable(InstantInput)}),
    shown: z.pick(Queue, {pausedUntil: true}),
    answer: BulkResult,
  }),
  moveAll: route({
    method: 'POST',
    path: '/queues/:id/move',
    summary: 'Moves all who wait to the end of another queue',
    who: ['staff'],
    body: z.object({queueId: Id}),
    shown: WhoWaits,
    answer: BulkResult,
    problems: [ticketProblems.queue_full],
  }),
  clear: route({
    method: 'POST',
    path: '/queues/:id/clear',
    summary: 'Ends every waiting ticket of a queue, and tells the patients',
    who: ['staff'],
    shown: WhoWaits,
    answer: BulkResult,
  }),
  broadcast: route({
    method: 'POST',
    path: '/broadcasts',
    summary: 'Sends a card to all who wait and have a device',
    who: ['staff'],
    body: Broadcast,
    answer: BulkResult,
    creates: true,
  }),
  closeDay: route({
    method: 'POST',
    path: '/close-day',
    summary: 'Stops joins, online bookings and check-ins until the next day, and tells those still waiting',
    who: ['staff'],
    shown: WhoWaits,
    answer: BulkResult,
  }),
  undo: route({
    method: 'POST',
    path: '/undo/:id',
    summary: 'Takes back a board action of the last 30 minutes, with its rooms, cards and the visit that it ended',
    who: ['staff'],
    problems: [deskProblems.cannot_undo, ticketProblems.room_occupied],
  }),
};
