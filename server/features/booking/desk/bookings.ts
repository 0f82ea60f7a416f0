import type * as z from 'zod/mini';
import type {agendaRoutes, BookingDetails, DeskBooking} from '#common/contract/agenda';
import {bookingProblems} from '#common/contract/bookings';
import {SERIES_YEARS_AHEAD} from '#common/domain/booking/series';
import type {Language} from '#common/domain/languages';
import {DAY, type Instant} from '#common/domain/time';
import {refuseFutureBirth} from '#server/core/birthDate';
import type {Staff} from '#server/core/caller';
import {refuseImpossiblePhone} from '#server/core/phone';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {addressChanged} from '#server/features/notify';
import {book, moveBooking} from '../appointments/book';
import {refuseIfChanged} from '../appointments/cancel';
import {updateBooking} from '../appointments/queries';
import type {BookingRow} from '../appointments/tables';

type Details = z.output<typeof BookingDetails>;

declare module '#server/core/events' {
  interface Events {
    /** The ticket of a check-in holds a copy of these details. */
    booking_corrected: {bookingId: string; fields: ('name' | 'phone' | 'birthDate')[]};
  }
}

/** A squeeze-in needs no slot, so nothing else would stop a slip in the year. */
function readStart({now}: Scope, text: string): Instant {
  const start = Date.parse(text);
  if (start > now + SERIES_YEARS_AHEAD * 366 * DAY) throw new Refusal(bookingProblems.slot_not_bookable);
  return start;
}

export async function bookAtDesk(
  scope: Scope,
  caller: Staff,
  {queueId, start, minutes, kindId, squeeze, repeats = [], ...details}: z.output<typeof DeskBooking>,
  language: Language,
): Promise<BookingRow[]> {
  const booked: BookingRow[] = [];
  for (const [index, each] of [start, ...repeats].entries()) {
    const place = {queueId, start: readStart(scope, each), minutes, kindId, squeeze: squeeze && index === 0};
    booked.push(await book(scope, caller, place, details, details.language ?? language));
  }
  return booked;
}

export async function moveAtDesk(
  scope: Scope,
  caller: Staff,
  booking: BookingRow,
  wanted: z.output<typeof agendaRoutes.move.body>,
): Promise<BookingRow> {
  refuseIfChanged(booking);
  const {queueId = booking.queueId, minutes = booking.minutes, squeeze} = wanted;
  const start = wanted.start ? readStart(scope, wanted.start) : booking.start;
  const stays = queueId === booking.queueId && start === booking.start;
  if (stays && minutes === booking.minutes) return booking;
  if (!stays && booking.state === 'checked_in') throw new Refusal(bookingProblems.booking_begun);
  return moveBooking(scope, caller, booking, {queueId, start, minutes, squeeze});
}

export async function correctBooking(
  scope: Scope,
  caller: Staff,
  booking: BookingRow,
  {kindId = booking.kindId, ...details}: Details,
): Promise<BookingRow> {
  refuseIfChanged(booking);
  refuseFutureBirth(scope, details.birthDate);
  const differs = (field: keyof typeof details): boolean =>
    details[field] !== undefined && details[field] !== scope.open(booking, field);
  if (differs('phone')) refuseImpossiblePhone(scope, details.phone);
  const fields = (['name', 'phone', 'birthDate', 'reason'] as const).filter(differs);
  const sealed = fields.map(field => [field, details[field] ? scope.seal(booking.id, field, details[field]) : null]);

  // It keeps the time that it holds, so no rule about kinds and blocks is asked.
  const sameTime = {kindId, minutes: booking.minutes, squeeze: true};
  const ofKind = kindId === booking.kindId ? booking : await moveBooking(scope, caller, booking, sameTime);
  if (fields.length === 0) return ofKind;
  const corrected = await updateBooking(scope, ofKind, Object.fromEntries(sealed) as Partial<BookingRow>);
  await scope.emit({type: 'booking_corrected', bookingId: booking.id, fields: fields.filter(one => one !== 'reason')});
  // A checked-in booking's ticket has just done so.
  if (booking.state !== 'checked_in') await addressChanged(scope, booking.id, {phone: scope.open(booking, 'phone')});
  return corrected;
}
