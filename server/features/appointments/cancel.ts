import {endOf} from '../../../src/common/domain/booking';
import {forgetAnswersAbout} from '../../core/idempotency';
import type {Scope} from '../../core/scope';
import {removeCards, tellPatient} from './bookingCards';
import {offerEarlier} from './earlierSlots';
import {updateBooking, type Booker} from './queries';
import type {BookingRow} from './tables';

/** A slot that is over stays booked, as the calendar's record of the day. */
export async function freeSlotOf(scope: Scope, booking: BookingRow): Promise<void> {
  if (endOf(booking) <= scope.now) return;
  const freeing = scope.update('slots').set({state: 'free'}).where('id', '=', booking.slotId);
  await offerEarlier(scope, await freeing.returningAll().execute(), booking.id);
}

export async function eraseBooking(scope: Scope, booking: BookingRow): Promise<void> {
  await removeCards(scope, booking);
  await scope.delete('bookings').where('id', '=', booking.id).execute();
  await forgetAnswersAbout(scope, [booking.id]);
}

/** Keeps only what it takes to tell the patient. What becomes of the slot is the caller's business. */
export async function cancelByPractice(scope: Scope, booking: BookingRow): Promise<BookingRow> {
  await removeCards(scope, booking);
  await forgetAnswersAbout(scope, [booking.id]);
  await tellPatient(scope, booking, 'cancelled');
  return updateBooking(scope, booking, {
    state: 'cancelled',
    sequence: booking.sequence + 1,
    reason: null,
    birthDate: null,
    wantsEarlier: false,
    offeredSlotId: null,
    remindAt: null,
  });
}

export async function cancelBooking(scope: Scope, by: Booker['kind'], booking: BookingRow): Promise<void> {
  if (by === 'staff') await cancelByPractice(scope, booking);
  else await eraseBooking(scope, booking);
  await freeSlotOf(scope, booking);
}
