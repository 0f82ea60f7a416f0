import type {Answer} from '#common/contract/route';
import {MOST_LISTED_OUTSIDE, type scheduleRoutes} from '#common/contract/schedules';
import {isOutside} from '#common/domain/booking/schedule';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {bookingPages, bookingView} from '../appointments/queries';
import type {BookingRow} from '../appointments/tables';
import {withStates} from '../appointments/ticketLink';

/** The bookings to come that do not lie within the queue's schedule, earliest first. */
export async function timesOutside(
  scope: Scope,
  queueId: string,
): Promise<Pick<BookingRow, 'id' | 'start' | 'minutes'>[]> {
  const schedule = await scope.findRow('schedules', queueId);
  if (!schedule) return [];
  const outside = [];
  for await (const page of bookingPages(scope, scope.now + 1)) {
    for (const {id, start, minutes} of page.filter(booking => booking.queueId === queueId)) {
      if (isOutside({start, minutes}, schedule.weeks, scope.practice.timeZone)) outside.push({id, start, minutes});
    }
  }
  return outside;
}

export async function listOutside(scope: Scope, queueId: string): Promise<Answer<typeof scheduleRoutes.outside>> {
  found(await scope.findRow('queues', queueId));
  const ids = (await timesOutside(scope, queueId)).map(({id}) => id);
  if (ids.length === 0) return {items: [], count: 0};
  const first = scope.from('bookings').selectAll().where('id', 'in', ids.slice(0, MOST_LISTED_OUTSIDE));
  const rows = await withStates(
    scope,
    (await first.execute()).sort((a, b) => a.start - b.start),
  );
  return {items: rows.map(row => bookingView(scope, row)), count: ids.length};
}
