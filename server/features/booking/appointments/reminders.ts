import {runsInto} from '#common/domain/booking/absence';
import {isNight} from '#common/domain/booking/booking';
import {dayOf, instantOf, SECOND, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {forEachPractice} from '#server/jobs/eachPractice';
import {absentSpansByQueue} from './absentTime';
import type {BookingRow} from './tables';

type Due = Pick<BookingRow, 'id' | 'queueId' | 'deviceRef'>;

/**
 * The workflow engine keeps the record of what it has sent, so a booking may safely be taken twice. One whose doctor is
 * away is left out, and taken again when it is moved or the absence ends.
 */
async function takeDueReminders(scope: Scope, dueBy: Instant, again: boolean): Promise<Due[]> {
  const absent = await absentSpansByQueue(scope);
  const taken = await scope
    .update('bookings')
    .set({reminded: true})
    .where('remindAt', '<=', dueBy)
    .where('start', '>', scope.now)
    .where('state', '=', 'booked')
    .where('ticketId', 'is', null)
    .$if(!again, due => due.where('reminded', '=', false))
    .returning(['id', 'queueId', 'deviceRef', 'start', 'minutes'])
    .execute();
  return taken.filter(booking => !runsInto(booking, absent.get(booking.queueId) ?? []));
}

async function emitReminders(scope: Scope, due: Promise<Due[]>): Promise<void> {
  for (const {id, queueId} of await due) await scope.emit({type: 'slot_tomorrow', bookingId: id, queueId});
}

/** A run by staff ignores the hour: it takes all that would be due by the end of today. */
export function takeTomorrowsReminders(scope: Scope): Promise<Due[]> {
  const {timeZone} = scope.practice;
  return takeDueReminders(scope, instantOf(dayOf(scope.now, timeZone), '24:00', timeZone), true);
}

export const remindNow = (scope: Scope): Promise<void> => emitReminders(scope, takeTomorrowsReminders(scope));

/** For what changes after today's reminders went out: a workflow is added or switched on, or an absence ends. */
export async function remindAgain(scope: Scope): Promise<void> {
  await scope.update('bookings').set({reminded: false}).where('reminded', '=', true).execute();
}

export const reminders: Job = {
  name: 'reminders',
  every: 5 * SECOND,
  async run(services) {
    const {database, store, clock} = services;
    const now = clock();
    const practices = await database.db
      .selectFrom('bookings')
      .innerJoin('practices', 'practices.id', 'bookings.practiceId')
      .select(['practices.id', 'practices.timeZone'])
      .distinct()
      .where('bookings.reminded', '=', false)
      .where('bookings.remindAt', '<=', now)
      .where('bookings.start', '>', now)
      .where('bookings.state', '=', 'booked')
      .where('bookings.ticketId', 'is', null)
      .where('practices.suspendedAt', 'is', null)
      .execute();
    const ids = practices.filter(({timeZone}) => !isNight(now, timeZone)).map(({id}) => id);
    await forEachPractice(services, 'reminders', ids, id =>
      store.write(id, scope => emitReminders(scope, takeDueReminders(scope, scope.now, false))),
    );
  },
};
