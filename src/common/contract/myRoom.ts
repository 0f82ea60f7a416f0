import * as z from 'zod/mini';
import {deskProblems} from './desk';
import {Id, TextOrNull} from './fields';
import {route} from './route';
import {BoardTicket, UndoId} from './ticketViews';

export const MyRoom = z.object({
  /** In the room, or else the latest who was called to it. */
  present: z.nullable(BoardTicket),
  /** Whom a call would take now. */
  next: z.nullable(BoardTicket),
  /** The tickets that wait in the queue. */
  waiting: z.number(),
  /** Sent on from this queue, and expected back. */
  away: z.array(BoardTicket),
});
export type MyRoom = z.infer<typeof MyRoom>;

export const NextVisit = z.object({ended: z.nullable(BoardTicket), called: z.nullable(BoardTicket), undoId: UndoId});
export type NextVisit = z.infer<typeof NextVisit>;

/** Without a room, patients are called to reception. */
const InRoom = z.object({roomId: z.optional(Id)});

export const myRoomRoutes = {
  view: route({
    method: 'GET',
    path: '/queues/:id/room',
    summary: 'The present and the next patient of one room that serves this queue',
    who: ['staff'],
    query: InRoom,
    answer: MyRoom,
    live: true,
  }),
  nextVisit: route({
    method: 'POST',
    path: '/queues/:id/next-visit',
    summary: "Ends the room's present visit and calls the next patient, if one waits; one undo takes both back",
    who: ['staff'],
    body: InRoom,
    shown: z.object({presentId: TextOrNull}),
    answer: NextVisit,
    problems: [deskProblems.queue_empty],
  }),
};
