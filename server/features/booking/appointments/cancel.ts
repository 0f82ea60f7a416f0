import {bookingProblems} from '#common/contract/bookings';
import {kindProblems} from '#common/contract/kinds';
import {queueProblems} from '#common/contract/queues';
import {awaitedUntil} from '#common/domain/booking/booking';
import {DAY, iso} from '#common/domain/time';
import type {Patient} from '#server/core/caller';
import type {Events} from '#server/core/events';
import {found, notFound, Refusal} from '#server/core/refusal';
import {forgetAnswersAbout} from '#server/db/idempotency';
import type {Scope} from '#server/db/scope';
import {accessTo, addCard} from '#server/features/notify';
import {removeCards, tellPatient} from './bookingCards';
import {offerEarlier} from './earlierSlots';
import {unsentMove} from './moveNews';
import {bookingsDuring, freeSlotsDuring, type QueueTime} from './occupancy';
import {
  bookingsOfDevice,
  bookingsOnDevice,
  findBooking,
  findSlot,
  reachable,
  reachableBooking,
  updateBooking,
  type Booker,
} from './queries';
import {deleteSlotsIn} from './slotSteps';
import type {BookingRow} from './tables';
import {releaseTicket, withStates} from './ticketLink';

declare module '#server/core/events' {
  interface Events {
    /** A patient has cancelled their booking, or moved it away from this time. */
    patient_left_time: QueueTime & {bookingId: string; wasOnline: boolean};
  }
}

/** Refuses if the booking was cancelled, or has moved since the caller saw it at this `sequence`. */
export function refuseIfChanged(booking: BookingRow, sequence = booking.sequence): void {
  if (booking.state === 'cancelled') throw new Refusal(bookingProblems.booking_cancelled);
  if (booking.sequence !== sequence) throw new Refusal(bookingProblems.booking_moved);
}

/** Call it while the booking still exists, with the time that it had. */
export async function notePatientLeft(scope: Scope, caller: Patient, booking: BookingRow): Promise<void> {
  const {id, queueId, start, minutes, deviceRef} = booking;
  await scope.emit({type: 'patient_left_time', bookingId: id, queueId, start, minutes, wasOnline: deviceRef !== null});
  // The link may have gone to a mistyped address, and whoever booked must not come for nothing.
  if (!deviceRef || (await accessTo(scope, caller.deviceRef, booking)) !== 'limited') return;
  const expiresAt = awaitedUntil(booking);
  if (expiresAt > scope.now)
    await addCard(scope, {type: 'booking', kind: 'changed_by_link', deviceRef, content: {at: iso(start)}, expiresAt});
}

/** Call it once the booking has left that time: moved, cancelled or erased. */
export async function freeTimeOf(scope: Scope, booking: QueueTime & {id?: string}): Promise<void> {
  await offerEarlier(scope, await freeSlotsDuring(scope, booking), booking.id);
}

async function eraseBooking(scope: Scope, booking: BookingRow): Promise<void> {
  await removeCards(scope, booking);
  await scope.delete('bookings').where('id', '=', booking.id).execute();
  await scope.emit({type: 'removed'});
  await forgetAnswersAbout(scope, [booking.id]);
}

/** Removes the booking's waiting ticket. Once that has been called, it is too late to cancel. */
function leaveQueue(scope: Scope, booking: BookingRow): Promise<BookingRow> {
  if (booking.state === 'checked_in' && booking.ticketState !== 'waiting') {
    throw new Refusal(bookingProblems.booking_begun);
  }
  return releaseTicket(scope, booking);
}

/** Keeps only what it takes to tell the patient. What becomes of the slot is the caller's business. */
export async function cancelByPractice(scope: Scope, standing: BookingRow): Promise<BookingRow> {
  const booking = await leaveQueue(scope, standing);
  const unsent = await unsentMove(scope, booking);
  await removeCards(scope, booking);
  await forgetAnswersAbout(scope, [booking.id]);
  await tellPatient(scope, booking, 'cancelled', {at: unsent?.from.start});
  await scope.emit({type: 'removed'});
  return updateBooking(scope, booking, {
    state: 'cancelled',
    sequence: booking.sequence + 1,
    reason: null,
    birthDate: null,
    wantsEarlier: false,
    remindAt: null,
    travelMinutes: null,
  });
}

export async function cancelBooking(
  scope: Scope,
  caller: Booker,
  booking: BookingRow,
  ifSequence?: number,
): Promise<void> {
  refuseIfChanged(booking, ifSequence);
  if (caller.kind === 'patient') await notePatientLeft(scope, caller, booking);
  if (caller.kind === 'staff') await cancelByPractice(scope, booking);
  else await eraseBooking(scope, await leaveQueue(scope, booking));
  await freeTimeOf(scope, booking);
}

/** Any of a booking's slots leads to it. */
export async function cancelInSlot(
  scope: Scope,
  caller: Booker,
  slotId: string,
  {bookingId, ifSequence}: {bookingId?: string; ifSequence?: number},
): Promise<void> {
  const inSlot = await bookingsDuring(scope, await findSlot(scope, slotId));
  const onDevice = caller.kind === 'patient' ? await bookingsOnDevice(scope, caller.deviceRef) : inSlot;
  const own = inSlot.find(({id}) => onDevice.some(booking => booking.id === id));
  const booking = await reachable(scope, caller, bookingId ? await findBooking(scope, bookingId) : own);
  refuseIfChanged(booking, ifSequence);
  if (!inSlot.some(({id}) => id === booking.id)) throw notFound();
  await cancelBooking(scope, caller, booking);
}

/** A kind stays for as long as a patient is expected with it. */
export async function takeKindOffBookings(scope: Scope, kindId: string): Promise<void> {
  const ofKind = scope.from('bookings').select('id').where('kindId', '=', kindId).where('state', '!=', 'cancelled');
  if (await ofKind.where('start', '>', scope.now).limit(1).executeTakeFirst()) {
    throw new Refusal(kindProblems.kind_in_use);
  }
  await scope.update('bookings').set({kindId: null}).where('kindId', '=', kindId).execute();
}

export async function markTold(scope: Scope, caller: Booker, id: string): Promise<void> {
  const booking = await reachableBooking(scope, caller, id);
  await eraseBooking(scope, found(booking.state === 'cancelled' ? booking : undefined));
}

/** Putting the card about a cancellation away shows that the patient knows. */
export async function eraseIfSeen(scope: Scope, {kind, refId}: Events['card_dismissed']): Promise<void> {
  const booking = kind === 'cancelled' && refId ? await findBooking(scope, refId) : undefined;
  if (booking) await eraseBooking(scope, booking);
}

export async function eraseCalendarOfQueue(scope: Scope, queueId: string): Promise<void> {
  const ofQueue = scope.from('bookings').selectAll().where('queueId', '=', queueId).where('state', '!=', 'cancelled');
  await scope.letOthersIn();
  // Asked first, so that a full calendar is refused without being read.
  if (
    await ofQueue
      .where('start', '>', scope.now + DAY)
      .limit(1)
      .executeTakeFirst()
  ) {
    throw new Refusal(queueProblems.queue_not_empty);
  }
  await scope.letOthersIn();
  const bookings = await withStates(scope, await ofQueue.where('start', '<=', scope.now + DAY).execute());
  if (bookings.some(booking => booking.state === 'booked' && awaitedUntil(booking) > scope.now)) {
    throw new Refusal(queueProblems.queue_not_empty);
  }
  for (const booking of bookings) {
    await scope.letOthersIn();
    await eraseBooking(scope, booking);
  }
  await deleteSlotsIn(scope, queueId, {from: 0, before: Number.MAX_SAFE_INTEGER}, {keepBooked: false});
}

export async function eraseBookingsOfDevice(scope: Scope, deviceRef: string): Promise<void> {
  for (const booking of await bookingsOfDevice(scope, deviceRef)) {
    await eraseBooking(scope, await releaseTicket(scope, booking));
    if (booking.state !== 'cancelled') await freeTimeOf(scope, booking);
  }
}
