import {ticketProblems} from '#common/contract/tickets';
import {LIMITS} from '#common/domain/limits';
import {isWaiting} from '#common/domain/queue/states';
import {Refusal} from '#server/core/refusal';
import type {TicketRow} from '../today/rows';
import {activeTicketOf} from '../today/today';
import type {DayEdit} from './dayEdit';

export function requireMove(allowed: boolean): void {
  if (!allowed) throw new Refusal(ticketProblems.invalid_move);
}

export function refuseSecondTicket(edit: DayEdit, deviceRef: string | null): void {
  const held = activeTicketOf(edit.tickets, deviceRef);
  if (held) throw new Refusal(ticketProblems.active_ticket, {details: {ticketId: held.id}});
}

/** The ticket that keeps an ended one from coming back. Check-ins stand beside any other, since they may be relatives'. */
export const rivalOf = (edit: DayEdit, {deviceRef, bookedFor}: TicketRow): TicketRow | undefined =>
  bookedFor === null
    ? activeTicketOf(
        edit.tickets.filter(other => other.bookedFor === null),
        deviceRef,
      )
    : undefined;

/** Call it after the change. Only the desk's own tickets count, so that patients cannot get staff refused. */
export function refuseOverflow(edit: DayEdit, queueId: string): void {
  const waiting = edit.inQueue(queueId).filter(ticket => isWaiting(ticket) && !ticket.deviceRef);
  if (waiting.length > LIMITS.waitingInQueue) throw new Refusal(ticketProblems.queue_full);
}
