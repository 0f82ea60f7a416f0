import {randomUUID} from 'node:crypto';
import {bookingProblems} from '#common/contract/bookings';
import {bookingsLeft, dueAtOf, endOf, reminderTime} from '#common/domain/booking/booking';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {dayOf} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {refuseFutureBirth} from '#server/core/birthDate';
import {refuseImpossiblePhone} from '#server/core/phone';
import {invalidInput, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {refuseBlocked} from '#server/features/identity';
import {addContact, notifyPatient} from '#server/features/notify';
import {moveCards, retimeCards} from './bookingCards';
import {freeTimeOf, notePatientLeft, refuseIfChanged} from './cancel';
import {withdrawOffer} from './earlierSlots';
import {tellOfMove, unsentMove} from './moveNews';
import {bookingsOfDevice, reachableBooking, updateBooking, type Booker} from './queries';
import {bookingExpiry, type BookingRow} from './tables';
import {takeTime, type Place, type TakenTime} from './takeTime';
import {releaseTicket} from './ticketLink';

declare module '#server/core/events' {
  interface Events {
    /** It has another length or kind, and with that this new `sequence`, but stays where it was. */
    booking_altered: {bookingId: string; sequence: number};
    /** The cards of the day before have gone with the old day. */
    booking_changed_day: {bookingId: string};
  }
}

export interface Details {
  name: string;
  reason?: string | null;
  birthDate?: string | null;
  phone?: string | null;
  email?: string | null;
}

function refuseMissingContact({phone, birthDate}: Details): void {
  const required = {code: 'required'};
  if (!phone || !birthDate)
    throw invalidInput({...(!birthDate && {birthDate: required}), ...(!phone && {phone: required})});
}

const placedAt = ({kind: _kind, ...time}: TakenTime): Omit<TakenTime, 'kind'> & Pick<BookingRow, 'expiresAt'> => ({
  ...time,
  expiresAt: bookingExpiry(endOf(time)),
});

const NO_ADVICE = {alertedAt: null, excusedUntil: null};

function reminderFor({now, practice}: Scope, {start}: TakenTime): Pick<BookingRow, 'remindAt' | 'reminded'> {
  return {remindAt: reminderTime(start, now, practice.timeZone), reminded: false};
}

/** As the desk makes it, with no device. */
export function newBooking(scope: Scope, id: string, time: TakenTime, details: Details): Row<'bookings'> {
  const sealIfGiven = (field: keyof Details): Sealed<string> | null =>
    details[field] ? scope.seal(id, field, details[field]) : null;
  return {
    id,
    practiceId: scope.practice.id,
    ...placedAt(time),
    ...NO_ADVICE,
    ...reminderFor(scope, time),
    state: 'booked',
    deviceRef: null,
    language: null,
    name: scope.seal(id, 'name', details.name),
    reason: sealIfGiven('reason'),
    birthDate: sealIfGiven('birthDate'),
    phone: sealIfGiven('phone'),
    sequence: 0,
    wantsEarlier: false,
    travelMinutes: null,
    ticketId: null,
    ticketOnDevice: false,
  };
}

export async function book(
  scope: Scope,
  caller: Booker,
  place: Place,
  details: Details,
  language: Language,
): Promise<BookingRow> {
  refuseFutureBirth(scope, details.birthDate);
  refuseImpossiblePhone(scope, details.phone);
  if (caller.kind === 'patient' && scope.practice.bookingNeedsContact) refuseMissingContact(details);
  const deviceRef = caller.kind === 'patient' ? caller.deviceRef : null;
  if (deviceRef) await refuseBlocked(scope, deviceRef);
  const time = await takeTime(scope, caller.kind, place);
  const held = deviceRef ? await bookingsOfDevice(scope, deviceRef) : [];
  if (bookingsLeft(held, scope.now) <= 0) {
    throw new Refusal(bookingProblems.booking_limit, {details: {limit: LIMITS.futureBookings}});
  }

  const id = randomUUID();
  const booking: Row<'bookings'> = {
    ...newBooking(scope, id, time, details),
    deviceRef,
    language: deviceRef ? language : null,
    // The way is the same as for the device's other bookings here.
    travelMinutes: held.find(({travelMinutes}) => travelMinutes !== null)?.travelMinutes ?? null,
  };
  await scope.insertRow('bookings', booking);
  await addContact(scope, 'booking', id, {...details, language});
  await scope.emit({type: 'slot_booked', bookingId: id, queueId: time.queueId});
  return {...booking, state: 'booked', kind: time.kind, ticketState: null};
}

/**
 * Moves, lengthens or shortens a booking, or changes its kind. It takes the new time before it frees the old one, so a
 * refusal leaves the booking where it was. Only a move to another start or doctor ends a check-in and is told.
 */
export async function moveBooking(
  scope: Scope,
  caller: Booker,
  booking: BookingRow,
  place: Place,
): Promise<BookingRow> {
  const {timeZone} = scope.practice;
  const time = await takeTime(scope, caller.kind, place, booking);
  const isMove = time.start !== booking.start || time.queueId !== booking.queueId;
  const isOtherDay = dayOf(time.start, timeZone) !== dayOf(booking.start, timeZone);
  const placed = await updateBooking(scope, isMove ? await releaseTicket(scope, booking) : booking, {
    ...placedAt(time),
    ...(isMove && NO_ADVICE),
    // Another doctor or kind may have workflows of its own.
    reminded: false,
    ...(isOtherDay && reminderFor(scope, time)),
    sequence: booking.sequence + 1,
  });
  const moved = {...placed, kind: time.kind};
  const unsent = await unsentMove(scope, booking);
  await (isMove ? moveCards : retimeCards)(scope, booking, moved);
  if (isOtherDay) await scope.emit({type: 'booking_changed_day', bookingId: moved.id});
  if (isMove && caller.kind === 'staff') await tellOfMove(scope, booking, moved, unsent);
  // Their calendar still has the old time.
  else if (isMove) await notifyPatient(scope, moved.id, 'confirmed');
  else await scope.emit({type: 'booking_altered', bookingId: moved.id, sequence: moved.sequence});
  if (isMove && caller.kind === 'patient') await notePatientLeft(scope, caller, booking);
  await freeTimeOf(scope, booking);
  return moved;
}

/** To another doctor at the same time, whether or not that is free. It stays checked in, and its ticket tells the patient. */
export async function reassignBooking(scope: Scope, booking: BookingRow, queueId: string): Promise<void> {
  const time = await takeTime(scope, 'staff', {queueId, squeeze: true}, booking);
  const placed = await updateBooking(scope, booking, {...placedAt(time), sequence: booking.sequence + 1});
  await retimeCards(scope, booking, placed);
  await freeTimeOf(scope, booking);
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
  let placed = slotId && slotId !== booking.slotId ? await moveBooking(scope, caller, booking, {slotId}) : booking;
  // Without a device, the advice would reach nobody.
  if (travelMinutes !== undefined && (booking.deviceRef || caller.kind === 'patient')) {
    placed = await updateBooking(scope, placed, {
      travelMinutes,
      alertedAt: travelMinutes === null ? null : placed.alertedAt,
    });
  }
  if (wantsEarlier === booking.wantsEarlier) return placed;
  await withdrawOffer(scope, placed);
  return updateBooking(scope, placed, {wantsEarlier});
}
