import {dayOf, instantOf} from '#common/domain/time';
import type {Scope} from '#server/db/scope';

/** A clock that was ahead has reminded of appointments that are days away. Each is due again on its real eve. */
export async function takeBackEarlyReminders(scope: Scope): Promise<void> {
  const {timeZone} = scope.practice;
  const early = await scope
    .update('bookings')
    .set({reminded: false, alertedAt: null})
    .where('reminded', '=', true)
    .where('remindAt', '>', instantOf(dayOf(scope.now, timeZone), '24:00', timeZone))
    .returning('id')
    .execute();
  for (const {id} of early) {
    await scope.delete('workflowRuns').where('bookingId', '=', id).execute();
    await scope.delete('notifications').where('recordId', '=', id).where('topic', '=', 'reminder').execute();
    await scope.delete('cards').where('refId', '=', id).where('trigger', '=', 'slot_tomorrow').execute();
  }
}
