import type {Instant} from '../time';
import {isWaiting, type TicketState} from './states';

/** A ticket keeps its position in every state, which is how it finds its old place again. */
export interface Placed {
  id: string;
  state: TicketState;
  position: number;
  /** Breaks a tie: the earlier ticket stands in front. */
  joinedRev: number;
  urgent: boolean;
  bookedFor: Instant | null;
  /** A checked-in booking's time, until it has moved to the front. */
  dueAt: Instant | null;
  /** Set for someone who was sent on from this queue and has come back. */
  backFromQueueId?: string | null;
}

/** New positions by ticket id. Nearly always there is only one. */
export type Positions = Map<string, number>;

export const inOrder = <Ticket extends Placed>(tickets: readonly Ticket[]): Ticket[] =>
  [...tickets].sort((a, b) => a.position - b.position || a.joinedRev - b.joinedRev);

export const lastPosition = (queue: readonly Placed[]): number =>
  queue.reduce((last, {position}) => Math.max(last, position), 0) + 1;

/** `queue` holds one queue's tickets in every state. A `beforeId` of null means last. */
export function placeBefore(queue: readonly Placed[], id: string, beforeId: string | null): Positions {
  const others = inOrder(queue).filter(ticket => ticket.id !== id);
  const index = others.findIndex(ticket => ticket.id === beforeId);
  const behind = others[index];
  if (!behind) return new Map([[id, lastPosition(others)]]);

  const inFront = others[index - 1]?.position ?? behind.position - 2;
  const between = (inFront + behind.position) / 2;
  if (inFront < between && between < behind.position) return new Map([[id, between]]);

  // Halving has used up the gap.
  const ids = others.map(ticket => ticket.id);
  ids.splice(index, 0, id);
  return new Map(ids.map((each, place) => [each, place + 1]));
}

/** Forward to the front, but behind those at the front who have precedence. */
function placeInFront(queue: readonly Placed[], id: string, hasPrecedence: (ticket: Placed) => boolean): Positions {
  const ordered = inOrder(queue);
  const first = ordered.find(ticket => isWaiting(ticket) && (ticket.id === id || !hasPrecedence(ticket)));
  if (!first || first.id === id) return new Map();
  // Also in front of those already called, in case one of them is sent back to waiting.
  const leads = first === ordered.find(isWaiting);
  return placeBefore(queue, id, (leads ? (ordered[0] ?? first) : first).id);
}

export const placeUrgent = (queue: readonly Placed[], id: string): Positions =>
  placeInFront(queue, id, ({urgent}) => urgent);

const standsInFront = ({urgent, backFromQueueId}: Placed): boolean => urgent || Boolean(backFromQueueId);

/** Someone back from the lab is next, after urgent cases and those who came back earlier. */
export const placeReturned = (queue: readonly Placed[], id: string): Positions =>
  placeInFront(queue, id, standsInFront);

/** A checked-in booking waits like anyone else until its time. Then it is next, after all who stand in front by right. */
export function withBookingsDue<Ticket extends Placed>(queue: readonly Ticket[], now: Instant): readonly Ticket[] {
  const due = queue.filter(ticket => isWaiting(ticket) && ticket.dueAt !== null && ticket.dueAt <= now);
  const goesFirst = (ticket: Placed): boolean =>
    standsInFront(ticket) || (ticket.bookedFor !== null && ticket.dueAt === null);
  return inOrder(due)
    .sort((a, b) => Number(a.dueAt) - Number(b.dueAt))
    .reduce((tickets, {id}) => {
      const positions = placeInFront(tickets, id, goesFirst);
      return tickets.map(ticket => {
        const position = positions.get(ticket.id) ?? ticket.position;
        if (ticket.id === id) return {...ticket, position, dueAt: null};
        return position === ticket.position ? ticket : {...ticket, position};
      });
    }, queue);
}
