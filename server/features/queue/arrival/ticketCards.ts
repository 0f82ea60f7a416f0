import {isActive} from '#common/domain/queue/states';
import {isAdvice} from '#common/domain/queue/waitAdvice';
import {isoOrNull} from '#common/domain/time';
import type {CardReader, OpenCard} from '#server/features/notify';
import {readAdviceCard} from '../today/advice';
import type {TicketRow} from '../today/rows';
import {loadToday, queueIn, type Today} from '../today/today';
import {readBookingAdviceCard} from './bookingForecasts';

/** Release 1.0 named a card's ticket in `refId` alone. */
function ticketIdOf({ticketId, refId, type, trigger}: OpenCard): string | null {
  const cameWithTicket = trigger ? trigger.startsWith('ticket_') && type !== 'form' : type === 'notice';
  return ticketId ?? (cameWithTicket ? refId : null);
}

/** Its patient has joined again that day, or has been through a later visit. */
function isSuperseded(ticket: TicketRow, {byId}: Today): boolean {
  if (isActive(ticket) || !ticket.deviceRef) return false;
  return [...byId.values()].some(
    other =>
      other.deviceRef === ticket.deviceRef &&
      (isActive(other) ? other.day === ticket.day : Number(other.doneAt) > Number(ticket.doneAt)),
  );
}

function isTrueOf(ticket: TicketRow, {type, kind, trigger, createdAt}: OpenCard): boolean {
  // A form may still be filled in after the visit.
  if (type === 'form') return isActive(ticket) || ticket.state === 'done';
  if (kind === 'moved_queue') return isActive(ticket) && createdAt >= (ticket.movedAt ?? 0);
  if (type === 'reminder') return isActive(ticket);
  if (kind !== 'broadcast') return kind === ticket.endReason;
  if (trigger === 'ticket_called') return ticket.calledAt !== null;
  // Staff write to those who wait. It may explain why the queue was then cleared, but is no news to someone who was seen.
  return trigger !== null || (ticket.state !== 'in_room' && ticket.state !== 'done');
}

/** A card about a ticket shows only while it is true of that ticket, so an undo brings it back too. */
export const readTicketCard: CardReader = async (scope, card) => {
  if (isAdvice(card.kind)) return (card.bookingId ? readBookingAdviceCard : readAdviceCard)(scope, card);
  const ticketId = ticketIdOf(card);
  if (!ticketId) return card;
  const today = await loadToday(scope);
  const ticket = today.byId.get(ticketId);
  if (!ticket || !isTrueOf(ticket, card) || isSuperseded(ticket, today)) return undefined;
  if (ticket.bookedFor !== null) card = {...card, person: scope.open(ticket, 'patientName')};
  if (card.kind === 'moved_queue') return {...card, text: queueIn(today, ticket.queueId).queue.name};
  return card.kind === 'day_ended' ? {...card, at: isoOrNull(ticket.calledAt) ?? undefined} : card;
};
