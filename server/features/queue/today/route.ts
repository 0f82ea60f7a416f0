// "Lab, then back to me": where a ticket is expected back, and when.
import type {BoardTicket, Ticket} from '#common/contract/tickets';
import type {DueBooking} from '#common/domain/forecast/types';
import {isActive} from '#common/domain/queue/states';
import {isoOrNull} from '#common/domain/time';
import type {QueueToday} from './queueToday';
import type {TicketRow} from './rows';
import {earlierVisitsOf} from './visits';

export interface ReturnStop {
  queueId: string;
  roomId: string | null;
}

export type Returning = DueBooking & {ticketId: string};

/** The latest first: the lab may itself send someone on, and have them back before the doctor does. */
export const returnStopsOf = ({returnStops}: TicketRow): ReturnStop[] =>
  returnStops === null ? [] : (JSON.parse(returnStops) as ReturnStop[]);

export const storedStops = (stops: readonly ReturnStop[]): string | null =>
  stops.length > 0 ? JSON.stringify(stops) : null;

const queueWithId = (queues: readonly QueueToday[], id: string | null): QueueToday | undefined =>
  queues.find(({queue}) => queue.id === id);

/** A queue that was deleted meanwhile is left out. */
export function nextStopOf(queues: readonly QueueToday[], ticket: TicketRow): QueueToday | undefined {
  if (ticket.returnStops === null || !isActive(ticket)) return undefined;
  return returnStopsOf(ticket).flatMap(({queueId}) => queueWithId(queues, queueId) ?? [])[0];
}

export const returningTo = (queues: readonly QueueToday[], queueId: string): Returning[] =>
  queues.flatMap(present =>
    present.tickets
      .filter(ticket => nextStopOf(queues, ticket)?.queue.id === queueId)
      .map(ticket => ({ticketId: ticket.id, dueAt: present.visitEnd(ticket), returns: true})),
  );

export function routeForPatient(queues: readonly QueueToday[], ticket: TicketRow): Pick<Ticket, 'afterwards'> {
  const next = nextStopOf(queues, ticket);
  const present = next && queueWithId(queues, ticket.queueId);
  if (!next || !present) return {};
  const turn = present.forecast.tickets.get(ticket.id);
  const likely = turn?.vague ? null : next.turnOnReturn(ticket, present.visitEnd(ticket, turn?.likely));
  return {afterwards: {queueName: next.queue.name, likely: isoOrNull(likely)}};
}

export function routeForStaff(
  queues: readonly QueueToday[],
  ticket: TicketRow,
): Pick<BoardTicket, 'returnsTo' | 'backFrom' | 'waitingSince'> | undefined {
  if (ticket.earlierVisits === null) return undefined;
  return {
    returnsTo: nextStopOf(queues, ticket)?.queue.name,
    backFrom: queueWithId(queues, ticket.backFromQueueId)?.queue.name,
    waitingSince: isoOrNull(earlierVisitsOf(ticket).at(-1)?.doneAt ?? null) ?? undefined,
  };
}
