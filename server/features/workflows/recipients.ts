import type {Trigger} from '#common/contract/cards';
import type {Kind} from '#common/contract/kinds';
import {endOf} from '#common/domain/booking/booking';
import type {Instant} from '#common/domain/time';
import type {Event} from '#server/core/events';
import type {Scope} from '#server/db/scope';
import {bookingsOfDay, findBooking, findKind} from '#server/features/booking';
import type {Correspondent} from '#server/features/chat';
import {lookUpTicket} from '#server/features/queue';
import type {Occasion} from './ticketRuns';

export interface Recipient extends Omit<Correspondent, 'deviceRef'> {
  /** Null for a booking at the desk, which may still be reminded by mail or SMS. */
  deviceRef: string | null;
  /** The ticket or the booking. */
  refId: string;
  /** Of the booking, also once that is checked in. */
  kind: Kind | null;
  occasion?: Occasion;
  slot?: {start: Instant; end: Instant};
}

/** That of the booking which it was checked in from. */
export async function kindOfTicket(scope: Scope, id: string): Promise<Kind | null> {
  const ticket = await lookUpTicket(scope, id);
  const booking = ticket && (await bookingsOfDay(scope, ticket.day)).find(({ticketId}) => ticketId === id);
  return booking?.kindId ? findKind(scope, booking.kindId) : null;
}

async function patientOfTicket(scope: Scope, id: string, trigger: Trigger): Promise<Recipient | undefined> {
  const ticket = await lookUpTicket(scope, id);
  if (!ticket?.deviceRef || ticket.state === 'left') return undefined;
  if (trigger === 'ticket_called' && ticket.calledAt === null) return undefined;
  const {deviceRef, language, expiresAt} = ticket;
  const calledAt = trigger === 'ticket_called' ? ticket.calledAt : null;
  return {
    deviceRef,
    language,
    refId: id,
    kind: await kindOfTicket(scope, id),
    occasion: {ticketId: id, calledAt, expiresAt},
  };
}

async function patientOfBooking(scope: Scope, id: string): Promise<Recipient | undefined> {
  const booking = await findBooking(scope, id);
  if (!booking || booking.state === 'cancelled' || endOf(booking) <= scope.now) return undefined;
  const {deviceRef, language, kind, start} = booking;
  return {deviceRef, language, refId: id, kind, slot: {start, end: endOf(booking)}};
}

/** Nobody, for a ticket without a device, or where the event was taken back while it waited in the outbox. */
export const recipientOf = (scope: Scope, event: Event<Trigger>): Promise<Recipient | undefined> =>
  'ticketId' in event ? patientOfTicket(scope, event.ticketId, event.type) : patientOfBooking(scope, event.bookingId);
