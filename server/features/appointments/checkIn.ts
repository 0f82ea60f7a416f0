import {bookingProblems} from '../../../src/common/contract/bookings';
import {ownCheckIn, staffMayCheckIn} from '../../../src/common/domain/booking';
import {Refusal} from '../../core/refusal';
import type {Scope} from '../../core/scope';
import {refuseBlocked} from '../tickets/blocks';
import {editDay} from '../tickets/dayEdit';
import {checkIn} from '../tickets/join';
import {withdrawOffer} from './earlierSlots';
import {updateBooking, type Booker} from './queries';
import type {BookingRow} from './tables';

/** A second check-in, as when patient and reception both press, changes nothing. */
export async function checkInBooking(scope: Scope, caller: Booker, booking: BookingRow): Promise<BookingRow> {
  if (booking.state === 'checked_in') return booking;
  if (booking.state === 'cancelled') throw new Refusal(bookingProblems.booking_cancelled);
  const byStaff = caller.kind === 'staff';
  const phase = ownCheckIn(booking, scope.now);
  if (byStaff ? !staffMayCheckIn(booking, scope.now, scope.practice.timeZone) : phase !== 'open') {
    throw new Refusal(phase === 'early' ? bookingProblems.check_in_early : bookingProblems.check_in_late);
  }
  if (!byStaff) await refuseBlocked(scope, caller.deviceRef);

  // First, so that the new ticket's forecast no longer expects this booking as well.
  const arrived = await updateBooking(scope, await withdrawOffer(scope, booking), {
    state: 'checked_in',
    wantsEarlier: false,
  });
  const ticket = await checkIn(scope, {
    queueId: booking.queueId,
    bookedFor: booking.start,
    deviceRef: booking.deviceRef,
    language: booking.language,
    patientName: scope.open(booking, 'name'),
    phone: scope.open(booking, 'phone'),
    birthDate: scope.open(booking, 'birthDate'),
    note: scope.open(booking, 'reason'),
    byStaff,
  });
  return updateBooking(scope, arrived, {ticketId: ticket.id, ticketOnDevice: ticket.deviceRef !== null});
}

export async function undoCheckIn(scope: Scope, booking: BookingRow): Promise<void> {
  const {ticketId} = booking;
  if (!ticketId) return;
  await updateBooking(scope, booking, {state: 'booked', ticketId: null, ticketOnDevice: false});
  await editDay(scope, 'staff', edit => {
    const isWaiting = edit.tickets.some(({id, state}) => id === ticketId && state === 'waiting');
    if (!isWaiting) throw new Refusal(bookingProblems.booking_begun);
    edit.remove(ticketId);
  });
  await scope.delete('cards').where('refId', '=', ticketId).execute();
}
