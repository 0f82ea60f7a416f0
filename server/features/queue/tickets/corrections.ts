import type {Events} from '#server/core/events';
import type {Scope} from '#server/db/scope';
import {findBooking} from '#server/features/booking';
import {loadToday} from '../today/today';
import {changeAsStaff} from './changes';
import {editDay} from './dayEdit';

/** Only the corrected fields, since the board may have corrected others on the ticket. */
export async function correctTicketOfBooking(
  scope: Scope,
  {bookingId, fields}: Events['booking_corrected'],
): Promise<void> {
  const booking = await findBooking(scope, bookingId);
  const ticket = booking?.ticketId && (await loadToday(scope)).byId.get(booking.ticketId);
  if (!booking || !ticket) return;
  await editDay(scope, 'staff', edit =>
    changeAsStaff(edit, ticket.id, {
      patientName: fields.includes('name') ? scope.open(booking, 'name') : undefined,
      phone: fields.includes('phone') ? scope.open(booking, 'phone') : undefined,
      birthDate: fields.includes('birthDate') ? scope.open(booking, 'birthDate') : undefined,
    }),
  );
}
