import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';

/** Into the record that holds it, and into the ticket of a booking's check-in, which has a copy. */
export async function savePhone(scope: Scope, contactId: string, phone: string | null): Promise<void> {
  const {ticketId, checkInId, bookingId, requestId} = found(await scope.findRow('contacts', contactId));
  if (bookingId)
    await scope.updateRow('bookings', bookingId, {phone: phone ? scope.seal(bookingId, 'phone', phone) : null});
  if (requestId) {
    const content = {...scope.open(found(await scope.findRow('requests', requestId)), 'content'), phone};
    await scope.updateRow('requests', requestId, {content: scope.seal(requestId, 'content', content)});
  }
  const ticket = await scope.findRow('tickets', ticketId ?? checkInId ?? '');
  if (!ticket) return;
  const details = scope.seal(ticket.id, 'details', {...scope.open(ticket, 'details'), phone});
  // With `changedRev`, no undo of an earlier step puts the old number back.
  await scope.updateRow('tickets', ticket.id, {details, changedRev: scope.rev});
}
