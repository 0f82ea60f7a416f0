import {bookingProblems} from '#common/contract/bookings';
import {isSamePerson} from '#common/domain/input/search';
import {isActive} from '#common/domain/queue/states';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Booker, BookingRow} from '#server/features/booking';
import {loadToday, queueIn} from '../today/today';

/** What the desk has been asked, or wants to be asked. */
export interface DeskChoices {
  evenIfClosed?: boolean;
  unlessTicketHeld?: boolean;
}

/** Refuses what staff may only do on purpose: a check-in after closing the day, or beside the patient's own ticket. */
export async function refuseUnmeant(
  scope: Scope,
  caller: Booker,
  booking: BookingRow,
  {evenIfClosed, unlessTicketHeld}: DeskChoices,
): Promise<void> {
  if (booking.state !== 'booked') return;
  const today = await loadToday(scope);
  const atDesk = caller.kind === 'staff';
  if (queueIn(today, booking.queueId).closed && !(atDesk && evenIfClosed)) {
    throw new Refusal(bookingProblems.check_in_closed);
  }
  if (!atDesk || !unlessTicketHeld) return;
  const name = scope.open(booking, 'name');
  const held = today.tickets.filter(isActive).find(
    ticket =>
      isSamePerson(scope.open(ticket, 'patientName'), name) ||
      // A ticket from another booking on this phone is a relative's.
      (ticket.deviceRef !== null && ticket.deviceRef === booking.deviceRef && ticket.bookedFor === null),
  );
  if (!held) return;
  const details = {number: held.number, queue: queueIn(today, held.queueId).queue.name};
  throw new Refusal(bookingProblems.ticket_held, {details});
}
