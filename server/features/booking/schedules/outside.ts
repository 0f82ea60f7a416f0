import type {Answer} from '#common/contract/route';
import {MOST_LISTED_OUTSIDE, type scheduleRoutes} from '#common/contract/schedules';
import {isOutside} from '#common/domain/booking/schedule';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {bookingView} from '../appointments/queries';
import type {BookingRow} from '../appointments/tables';
import {withStates} from '../appointments/ticketLink';

/** The bookings to come that do not lie within the queue's schedule, earliest first. */
export async function timesOutside(
  scope: Scope,
  queueId: string,
): Promise<Pick<BookingRow, 'id' | 'start' | 'minutes'>[]> {
  const schedule = await scope.findRow('schedules', queueId);
  if (!schedule) return [];
  const coming = await scope
    .from('bookings')
    .select(['id', 'start', 'minutes'])
    .where('start', '>', scope.now)
    .where('queueId', '=', queueId)
    .where('state', '!=', 'cancelled')
    .orderBy('start')
    .execute();
  return coming.filter(booking => isOutside(booking, schedule.weeks, scope.practice.timeZone));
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
