import {ticketProblems} from '#common/contract/tickets';
import {lastPosition, placeBefore, placeReturned, placeUrgent} from '#common/domain/queue/order';
import {isActive, isWaiting} from '#common/domain/queue/states';
import type {Instant} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import {listQueues, type QueueRow} from '../today/queues';
import {returnStopsOf, storedStops} from '../today/route';
import type {TicketRow} from '../today/rows';
import {visitsAfterMove} from '../today/visits';
import type {DayEdit} from './dayEdit';
import {refuseOverflow, refuseSecondTicket, requireMove, rivalOf} from './guards';

declare module '#server/core/events' {
  interface Events {
    /** By an undo, or by Back to waiting. */
    call_withdrawn: {ticketId: string; calledAt: Instant};
  }
}

export const WAITING = {
  state: 'waiting',
  endReason: null,
  roomId: null,
  calledAt: null,
  lastCalledAt: null,
  callRev: null,
  doneAt: null,
  endedByCall: false,
  passedOver: false,
} satisfies Partial<TicketRow>;

export function reorder(edit: DayEdit, id: string, beforeId: string | null): void {
  const ticket = edit.ticket(id);
  const behind = beforeId === null ? null : edit.ticket(beforeId);
  requireMove(isWaiting(ticket) && (!behind || (isWaiting(behind) && behind.queueId === ticket.queueId)));
  const waiting = edit.waitingIn(ticket.queueId);
  const standsThere = behind === ticket || behind === (waiting[waiting.indexOf(ticket) + 1] ?? null);
  if (!standsThere) edit.place(placeBefore(edit.inQueue(ticket.queueId), id, beforeId));
}

export function setUrgent(edit: DayEdit, id: string, urgent: boolean): void {
  const ticket = edit.ticket(id);
  if (ticket.urgent === urgent) return;
  requireMove(!urgent || isWaiting(ticket));
  if (urgent) {
    edit.change(id, {urgent, formerPosition: ticket.position});
    edit.place(placeUrgent(edit.inQueue(ticket.queueId), id));
  } else {
    edit.change(id, {urgent, position: ticket.formerPosition ?? ticket.position, formerPosition: null});
  }
}

export function letOneAhead(edit: DayEdit, id: string): void {
  const ticket = edit.ticket(id);
  requireMove(isWaiting(ticket));
  const waiting = edit.waitingIn(ticket.queueId);
  const [next, afterNext] = waiting.slice(waiting.indexOf(ticket) + 1);
  if (!next) throw new Refusal(ticketProblems.nobody_behind);
  reorder(edit, id, afterNext?.id ?? null);
}

/** Whatever was sent because of the ticket's call goes too. */
export function withdrawCall(edit: DayEdit, {id: ticketId, calledAt}: TicketRow): void {
  if (calledAt !== null) edit.emit({type: 'call_withdrawn', ticketId, calledAt});
}

export function backToWaiting(edit: DayEdit, id: string): void {
  const ticket = edit.ticket(id);
  requireMove(ticket.day === edit.day);
  if (isWaiting(ticket)) return;
  if (!isActive(ticket) && rivalOf(edit, ticket)) refuseSecondTicket(edit, ticket.deviceRef);
  edit.change(id, WAITING);
  withdrawCall(edit, ticket);
  refuseOverflow(edit, ticket.queueId);
}

/** To `position`, or to the front of a queue that expects them back. An urgent case stays urgent. */
function enterQueue(edit: DayEdit, ticket: TicketRow, queueId: string, position: number): void {
  const {now} = edit.scope;
  const stops = returnStopsOf(ticket);
  const reached = stops.findIndex(stop => stop.queueId === queueId);
  const stop = stops[reached];
  edit.change(ticket.id, {
    ...WAITING,
    queueId,
    position,
    urgent: false,
    formerPosition: null,
    promisedFrom: null,
    promisedUntil: null,
    movedAt: now,
    earlierVisits: visitsAfterMove(ticket, now),
    returnStops: storedStops(stops.slice(reached + 1)),
    backFromQueueId: stop ? ticket.queueId : null,
    backForRoomId: stop?.roomId ?? null,
  });
  if (stop) edit.place(placeReturned(edit.inQueue(queueId), ticket.id));
  setUrgent(edit, ticket.id, ticket.urgent);
  edit.tell(ticket, {kind: 'moved_queue'});
}

/** To the end of another queue, in the order given. */
export function moveTo(edit: DayEdit, tickets: readonly TicketRow[], queue: QueueRow): void {
  let position = lastPosition(edit.inQueue(queue.id));
  for (const ticket of tickets) {
    requireMove(isActive(ticket) && ticket.queueId !== queue.id);
    enterQueue(edit, ticket, queue.id, position++);
  }
  refuseOverflow(edit, queue.id);
}

/** "Lab, then back to me", for someone who was called. */
export function sendOn(edit: DayEdit, id: string, queue: QueueRow): void {
  const ticket = edit.ticket(id);
  requireMove(!isWaiting(ticket));
  moveTo(edit, [ticket], queue);
  edit.change(id, {
    returnStops: storedStops([{queueId: ticket.queueId, roomId: ticket.roomId}, ...returnStopsOf(edit.ticket(id))]),
    presence: 'here',
    arrivedAt: ticket.arrivedAt ?? edit.scope.now,
  });
}

/** The ticket is done, unless a queue expects it back. `endedByCall`: nobody pressed Done. */
export async function endVisit(edit: DayEdit, id: string, endedByCall = false): Promise<void> {
  const stops = returnStopsOf(edit.ticket(id));
  const queues = stops.length > 0 ? await listQueues(edit.scope) : [];
  const stop = stops.find(({queueId}) => queues.some(queue => queue.id === queueId));
  if (!stop) return edit.change(id, {state: 'done', doneAt: edit.scope.now, endedByCall});
  enterQueue(edit, {...edit.ticket(id), endedByCall}, stop.queueId, lastPosition(edit.inQueue(stop.queueId)));
}
