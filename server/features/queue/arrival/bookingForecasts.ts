// What a booked patient reads on the day, before checking in. It is worked out anew; the row only says what was sent.
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {ownCheckIn} from '#common/domain/booking/booking';
import {forecastBookings, toldAfter, type BookingForecast} from '#common/domain/forecast/bookings';
import {iso, isoOrNull, queueDayOf} from '#common/domain/time';
import {implement} from '#server/core/feature';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {
  bookingsDue,
  bookingsOnDevice,
  bookingViewFor,
  earlierOffers,
  findBooking,
  isDoctorAbsent,
  type Booker,
  type BookingRow,
} from '#server/features/booking';
import type {CardReader} from '#server/features/notify';
import {loadToday, queueIn, type Today} from '../today/today';

/** Such a booking can be checked in again, but only the desk knows whether its patient should come. */
function wasSentAway({byId}: Today, {ticketId}: BookingRow): boolean {
  const ticket = byId.get(ticketId ?? '');
  return ticket !== undefined && ticket.endReason !== 'by_patient';
}

/** None once staff have closed the day: nobody is sent to a locked door. */
const forecastsOfQueue = cached(async (scope, queueId: string): Promise<Map<string, BookingForecast>> => {
  const today = await loadToday(scope);
  const {closed, forecastInput} = queueIn(today, queueId);
  if (closed) return new Map();
  const awaited = (await bookingsDue(scope, today.day)).filter(
    booking => booking.queueId === queueId && ownCheckIn(booking, scope.now) !== 'late' && !wasSentAway(today, booking),
  );
  return forecastBookings(forecastInput, awaited);
});

/** Undefined unless the patient is awaited today. */
export async function forecastOfBooking(scope: Scope, booking: BookingRow): Promise<BookingForecast | undefined> {
  const {timeZone, suspendedAt} = scope.practice;
  const isToday = queueDayOf(booking.start, timeZone) === queueDayOf(scope.now, timeZone);
  if (booking.state !== 'booked' || !isToday || suspendedAt) return undefined;
  return (await forecastsOfQueue(scope, booking.queueId)).get(booking.id);
}

async function isOnClosedDay(scope: Scope, {queueId, start, state}: BookingRow): Promise<boolean> {
  const {timeZone} = scope.practice;
  if (state !== 'booked' || queueDayOf(start, timeZone) !== queueDayOf(scope.now, timeZone)) return false;
  return queueIn(await loadToday(scope), queueId).closed;
}

async function ownBooking(scope: Scope, caller: Booker, booking: BookingRow): Promise<OwnBooking> {
  const view = {
    ...(await bookingViewFor(scope, caller, booking)),
    dayClosed: await isOnClosedDay(scope, booking),
    doctorAbsent: booking.state === 'booked' && (await isDoctorAbsent(scope, booking)),
    linked: caller.kind === 'patient' && booking.deviceRef !== caller.deviceRef,
    earlier: await earlierOffers(scope, booking),
  };
  const forecast = await forecastOfBooking(scope, booking);
  if (!forecast) return {...view, forecast: null};
  const alertedAt = toldAfter(booking, forecast, scope.now).alertedAt && booking.alertedAt;
  const {delayMinutes, comeAt, departAt} = forecast;
  return {
    ...view,
    forecast: {
      delayMinutes,
      comeAt: iso(comeAt),
      leaveAt: isoOrNull(alertedAt ?? departAt),
      alertedAt: isoOrNull(alertedAt),
    },
  };
}

export const ownBookingEndpoints = implement(
  {mine: bookingRoutes.mine},
  {
    async mine({scope, caller}) {
      const items: OwnBooking[] = [];
      for (const booking of await bookingsOnDevice(scope, caller.deviceRef))
        items.push(await ownBooking(scope, caller, booking));
      return {items};
    },
  },
);

/** A card shows only while its advice holds, and with the time that holds now. */
export const readBookingAdviceCard: CardReader = async (scope, card) => {
  const booking = await findBooking(scope, card.bookingId ?? '');
  const forecast = booking && (await forecastOfBooking(scope, booking));
  if (!forecast?.departAt || !booking) return undefined;
  const mustLeave = toldAfter(booking, forecast, scope.now).alertedAt !== null;
  if (card.kind === 'leave_now') return mustLeave ? card : undefined;
  return mustLeave ? undefined : {...card, at: iso(forecast.departAt)};
};
