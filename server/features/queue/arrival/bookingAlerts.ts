// Sends booked patients the leave-now alert and news of a delay, and notes for the desk until when they are excused.
import {checkInCloses} from '#common/domain/booking/booking';
import {ADVICE_AHEAD, toldAfter, type Told} from '#common/domain/forecast/bookings';
import {LIMITS} from '#common/domain/limits';
import {isAdvice} from '#common/domain/queue/waitAdvice';
import {HOUR, isoOrNull, MINUTE, queueDayOf, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Db} from '#server/db/tables';
import {bookingsDue, removeCards, updateBooking, type BookingRow} from '#server/features/booking';
import {addCard} from '#server/features/notify';
import {forecastOfBooking} from './bookingForecasts';

/** No delay keeps a patient at home for longer. */
const LONGEST_DELAY = 12 * HOUR;

/** The practices in which the clock alone may make an update due. */
export const practicesAwaitingBookings = (db: Db, now: Instant): Promise<{practiceId: string}[]> =>
  db
    .selectFrom('bookings')
    .select('practiceId')
    .where('start', '>', now - LONGEST_DELAY)
    .where('start', '<=', now + ADVICE_AHEAD + LIMITS.travelMinutes * MINUTE)
    .where('travelMinutes', 'is not', null)
    .execute();

interface Update {
  booking: BookingRow;
  told: Told;
  departAt: Instant | null;
}

export async function dueBookingUpdates(scope: Scope): Promise<Update[]> {
  const updates = [];
  for (const booking of await bookingsDue(scope, queueDayOf(scope.now, scope.practice.timeZone))) {
    const forecast = booking.travelMinutes !== null && (await forecastOfBooking(scope, booking));
    if (!forecast) continue;
    await scope.letOthersIn();
    const told = toldAfter(booking, forecast, scope.now);
    if (told.alertedAt !== booking.alertedAt || told.excusedUntil !== booking.excusedUntil)
      updates.push({booking, told, departAt: forecast.departAt});
  }
  return updates;
}

/** As a delay grows or shrinks, the screen follows, and the alert comes when it is time. */
function newsOf(before: Told, after: Told): 'leave_now' | 'leave_later' | null {
  if (after.alertedAt !== before.alertedAt) return after.alertedAt === null ? 'leave_later' : 'leave_now';
  return before.excusedUntil === null ? 'leave_later' : null;
}

export async function sendBookingUpdates(scope: Scope): Promise<void> {
  for (const {booking, told, departAt} of await dueBookingUpdates(scope)) {
    const {id, deviceRef} = booking;
    const expiresAt = checkInCloses(await updateBooking(scope, booking, told));
    const kind = newsOf(booking, told);
    if (!kind) continue;
    await removeCards(scope, booking, card => isAdvice(card.kind));
    const about = {deviceRef, refId: id, content: {bookingId: id}, expiresAt};
    const at = isoOrNull(departAt) ?? undefined;
    if (kind === 'leave_now') await addCard(scope, {...about, type: 'reminder', kind});
    else await addCard(scope, {...about, type: 'notice', kind, content: {...about.content, at}});
  }
}
