import {ticketProblems} from '#common/contract/tickets';
import {lastPosition, placeBefore, placeUrgent} from '#common/domain/queue/order';
import {isActive, isWaiting} from '#common/domain/queue/states';
import type {Instant} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import type {QueueRow} from '../today/queues';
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

/** To the end of another queue, in the order given. An urgent case stays urgent. */
export function moveTo(edit: DayEdit, tickets: readonly TicketRow[], queue: QueueRow): void {
  let position = lastPosition(edit.inQueue(queue.id));
  for (const ticket of tickets) {
    requireMove(isActive(ticket) && ticket.queueId !== queue.id);
    const fresh = {
      urgent: false,
      formerPosition: null,
      promisedFrom: null,
      promisedUntil: null,
      movedAt: edit.scope.now,
    };
    const earlierVisits = visitsAfterMove(ticket, edit.scope.now);
    edit.change(ticket.id, {...WAITING, ...fresh, earlierVisits, queueId: queue.id, position: position++});
    setUrgent(edit, ticket.id, ticket.urgent);
    edit.tell(ticket, {kind: 'moved_queue'});
  }
  refuseOverflow(edit, queue.id);
}
