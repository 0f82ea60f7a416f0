import {runsInto} from '#common/domain/booking/absence';
import {awaitedUntil} from '#common/domain/booking/booking';
import {DAY} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {BookingRow} from '../appointments/tables';
import {withStates} from '../appointments/ticketLink';
import {isAhead, spanOf, type AbsenceRow} from '../appointments/absentTime';

/** The bookings that the absence keeps from taking place: checked-in patients first, then by time. */
export async function affectedBookings(scope: Scope, absence: AbsenceRow): Promise<BookingRow[]> {
  const {now} = scope;
  const {queueIds, startsAt, endsAt} = absence;
  if (!isAhead(absence, now)) return [];
  const rows = await scope
    .from('bookings')
    .selectAll()
    .where('start', '>', Math.max(startsAt, now) - DAY)
    .where('start', '<', endsAt)
    .where('queueId', 'in', queueIds)
    .where('state', '!=', 'cancelled')
    .orderBy('start')
    .orderBy('id')
    .execute();
  const bookings = await withStates(scope, rows);
  const isLost = (booking: BookingRow): boolean => runsInto(booking, [spanOf(absence)]);
  const tickets = bookings.some(({ticketId}) => ticketId) ? await scope.allRows('tickets') : [];
  // A ticket may have been handed to a colleague, or still wait although its time was before the doctor left.
  const waitsInVain = (booking: BookingRow): boolean =>
    booking.ticketState === 'waiting' &&
    tickets.some(({id, queueId}) => id === booking.ticketId && queueIds.includes(queueId)) &&
    (startsAt <= now || isLost(booking));
  return [
    ...bookings.filter(waitsInVain),
    ...bookings.filter(booking => booking.state === 'booked' && awaitedUntil(booking) > now && isLost(booking)),
  ];
}
