import {randomUUID} from 'node:crypto';
import {bookingProblems} from '#common/contract/bookings';
import {dueAtOf, endOf, holdsMostBookings, reminderTime} from '#common/domain/booking/booking';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {dayOf} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {refuseFutureBirth} from '#server/core/birthDate';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {refuseBlocked} from '#server/features/identity';
import {moveCards, tellPatient} from './bookingCards';
import {freeSlotOf, refuseIfChanged} from './cancel';
import {withdrawLostOffers, withdrawOffer} from './earlierSlots';
import {takeOffered} from './freeSlots';
import {bookingsOfDevice, endsAfter, findSlot, reachableBooking, updateBooking, type Booker} from './queries';
import {bookingExpiry, type BookingRow, type SlotRow} from './tables';
import {releaseTicket} from './ticketLink';

interface Details {
  name: string;
  reason?: string | null;
  birthDate?: string | null;
  phone?: string | null;
}

/** Staff are not bound by notice, horizon or closed days. */
const markUnlessOver = (scope: Scope, id: string): Promise<SlotRow | undefined> =>
  scope
    .update('slots')
    .set({state: 'booked'})
    .where('id', '=', id)
    .where('state', '=', 'free')
    .where(endsAfter(scope.now))
    .returningAll()
    .executeTakeFirst();

/** The compare-and-set from free to booked. A later refusal rolls it back. */
async function takeSlot(scope: Scope, caller: Booker, slotId: string): Promise<SlotRow> {
  const slot = await (caller.kind === 'staff' ? markUnlessOver : takeOffered)(scope, slotId);
  if (!slot) {
    const {state} = await findSlot(scope, slotId);
    throw new Refusal(state === 'free' ? bookingProblems.slot_not_bookable : bookingProblems.slot_taken);
  }
  await withdrawLostOffers(scope, slot.queueId);
  return slot;
}

type Placement = Pick<
  BookingRow,
  'slotId' | 'queueId' | 'start' | 'minutes' | 'expiresAt' | 'alertedAt' | 'excusedUntil'
>;

const placeIn = (slot: SlotRow): Placement => ({
  slotId: slot.id,
  queueId: slot.queueId,
  start: slot.start,
  minutes: slot.minutes,
  expiresAt: bookingExpiry(endOf(slot)),
  alertedAt: null,
  excusedUntil: null,
});

function reminderFor({now, practice}: Scope, {start}: SlotRow): Pick<BookingRow, 'remindAt' | 'reminded'> {
  return {remindAt: reminderTime(start, now, practice.timeZone), reminded: false};
}

export async function book(
  scope: Scope,
  caller: Booker,
  slotId: string,
  details: Details,
  language: Language,
): Promise<BookingRow> {
  refuseFutureBirth(scope, details.birthDate);
  const deviceRef = caller.kind === 'patient' ? caller.deviceRef : null;
  if (deviceRef) await refuseBlocked(scope, deviceRef);
  const slot = await takeSlot(scope, caller, slotId);
  const held = deviceRef ? await bookingsOfDevice(scope, deviceRef) : [];
  if (holdsMostBookings(held, scope.now)) {
    throw new Refusal(bookingProblems.booking_limit, {details: {limit: LIMITS.futureBookings}});
  }

  const id = randomUUID();
  const sealIfGiven = (field: keyof Details): Sealed<string> | null =>
    details[field] ? scope.seal(id, field, details[field]) : null;
  const booking: Row<'bookings'> = {
    id,
    practiceId: scope.practice.id,
    ...placeIn(slot),
    ...reminderFor(scope, slot),
    state: 'booked',
    deviceRef,
    language: deviceRef ? language : null,
    name: scope.seal(id, 'name', details.name),
    reason: sealIfGiven('reason'),
    birthDate: sealIfGiven('birthDate'),
    phone: sealIfGiven('phone'),
    sequence: 0,
    wantsEarlier: false,
    offeredSlotId: null,
    // The way is the same as for the device's other bookings here.
    travelMinutes: held.find(({travelMinutes}) => travelMinutes !== null)?.travelMinutes ?? null,
    ticketId: null,
    ticketOnDevice: false,
  };
  await scope.insertRow('bookings', booking);
  await scope.emit({type: 'slot_booked', bookingId: id, queueId: slot.queueId});
  return {...booking, ticketState: null};
}

/** Takes the new slot before it frees the old one, so a refusal leaves the booking where it was. */
async function move(scope: Scope, caller: Booker, booking: BookingRow, slotId: string): Promise<BookingRow> {
  const slot = await takeSlot(scope, caller, slotId);
  const moved = await updateBooking(scope, await releaseTicket(scope, booking), {
    ...placeIn(slot),
    ...(slot.day !== dayOf(booking.start, scope.practice.timeZone) && reminderFor(scope, slot)),
    sequence: booking.sequence + 1,
    offeredSlotId: null,
  });
  await moveCards(scope, booking, moved);
  if (caller.kind === 'staff') await tellPatient(scope, moved, 'moved');
  await freeSlotOf(scope, booking);
  return moved;
}

export async function changeBooking(
  scope: Scope,
  caller: Booker,
  id: string,
  changes: {slotId?: string; ifSequence?: number; wantsEarlier?: boolean; travelMinutes?: number | null},
): Promise<BookingRow> {
  const booking = await reachableBooking(scope, caller, id);
  const {slotId = booking.slotId, ifSequence, wantsEarlier = booking.wantsEarlier, travelMinutes} = changes;
  refuseIfChanged(booking, slotId === booking.slotId ? undefined : ifSequence);
  // Moving a missed booking into the future would get a device past its limit.
  const isMissed =
    caller.kind === 'patient' &&
    dueAtOf(booking) <= scope.now &&
    (slotId !== booking.slotId || wantsEarlier !== booking.wantsEarlier);
  if (booking.state === 'checked_in' || isMissed) {
    throw new Refusal(bookingProblems.booking_begun);
  }
  let placed = slotId === booking.slotId ? booking : await move(scope, caller, booking, slotId);
  // Without a device, the advice would reach nobody.
  if (travelMinutes !== undefined && booking.deviceRef) {
    placed = await updateBooking(scope, placed, {
      travelMinutes,
      alertedAt: travelMinutes === null ? null : placed.alertedAt,
    });
  }
  if (wantsEarlier === booking.wantsEarlier) return placed;
  return updateBooking(scope, await withdrawOffer(scope, placed), {wantsEarlier});
}
