import {isNight} from '#common/domain/booking/booking';
import {dayOf, instantOf, SECOND, type Instant} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {forEachPractice} from '#server/jobs/eachPractice';

/** The workflow engine keeps the record of what it has sent, so a booking's event may safely be raised twice. */
async function emitDueReminders(scope: Scope, dueBy: Instant, again: boolean): Promise<void> {
  const bookings = await scope
    .update('bookings')
    .set({reminded: true})
    .where('remindAt', '<=', dueBy)
    .where('start', '>', scope.now)
    .where('state', '=', 'booked')
    .where('ticketId', 'is', null)
    .$if(!again, due => due.where('reminded', '=', false))
    .returning(['id', 'queueId'])
    .execute();
  for (const {id, queueId} of bookings) await scope.emit({type: 'slot_tomorrow', bookingId: id, queueId});
}

/** A run by staff ignores the hour: it takes all that would be due by the end of today. */
export function remindNow(scope: Scope): Promise<void> {
  const {timeZone} = scope.practice;
  return emitDueReminders(scope, instantOf(dayOf(scope.now, timeZone), '24:00', timeZone), true);
}

/** For a `slot_tomorrow` workflow that is added or switched on after today's reminders went out. */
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
      store.write(id, scope => emitDueReminders(scope, scope.now, false)),
    );
  },
};
