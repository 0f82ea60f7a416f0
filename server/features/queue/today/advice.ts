// What a ticket's patient is advised at this moment. The ticket's columns only say what has been sent.
import {DEFAULT_TRAVEL_MINUTES} from '#common/domain/forecast';
import {alertStep, delayStep, type AlertStep, type DelayStep} from '#common/domain/queue/leaveAlert';
import {isoOrNull, type Instant} from '#common/domain/time';
import type {CardReader} from '#server/features/notify';
import type {QueueToday} from './queueToday';
import type {TicketRow} from './rows';
import {loadToday, queueIn} from './today';

/** Null where nobody should be sent off. */
export const departAtOf = (queue: QueueToday, ticket: TicketRow): Instant | null =>
  queue.calls(ticket) ? (queue.forecast.tickets.get(ticket.id)?.departAt ?? null) : null;

export function alertStepOf(queue: QueueToday, ticket: TicketRow, now: Instant): AlertStep | null {
  if (ticket.state !== 'waiting' || ticket.presence !== 'home') return null;
  return alertStep(ticket.alertedAt !== null, departAtOf(queue, ticket), now);
}

export function delayStepOf(queue: QueueToday, ticket: TicketRow, now: Instant): DelayStep | null {
  const {presence, expectedAt, delayedTo} = ticket;
  if (presence !== 'on_way' || expectedAt === null) return null;
  const forecast = queue.forecast.tickets.get(ticket.id);
  return forecast ? delayStep({expectedAt, delayedTo}, forecast.likely, now) : null;
}

/** Someone on the way has been told of a delay, and it still holds. */
export const isDelayed = (queue: QueueToday, ticket: TicketRow, now: Instant): boolean =>
  ticket.state === 'waiting' && ticket.delayedTo !== null && delayStepOf(queue, ticket, now) !== 'withdraw';

/** A card shows only while its advice holds, and with the time that holds now. */
export const readAdviceCard: CardReader = async (scope, card) => {
  const today = await loadToday(scope);
  const ticket = today.byId.get(card.refId ?? '');
  if (!ticket) return card;
  if (ticket.state !== 'waiting' || ticket.presence !== (card.kind === 'delayed' ? 'on_way' : 'home')) return undefined;
  const queue = queueIn(today, ticket.queueId);

  if (card.kind === 'delayed') {
    if (!isDelayed(queue, ticket, scope.now)) return undefined;
    const forecast = queue.forecast.tickets.get(ticket.id);
    return {...card, at: isoOrNull(forecast && !forecast.vague ? forecast.likely : null) ?? undefined};
  }
  if (alertStepOf(queue, ticket, scope.now) || (card.kind === 'leave_now') !== (ticket.alertedAt !== null)) {
    return undefined;
  }
  const minutes = ticket.travelMinutes === null ? DEFAULT_TRAVEL_MINUTES : undefined;
  if (card.kind === 'leave_now') return {...card, minutes};
  if (!queue.calls(ticket)) return {...card, at: undefined, preset: 'hold'};
  const at = isoOrNull(departAtOf(queue, ticket));
  return at ? {...card, at, minutes} : {...card, at: undefined};
};
