import type {RemindersSent} from '#common/contract/reminders';
import type {Scope} from '#server/db/scope';
import {takeTomorrowsReminders} from '#server/features/booking';
import {reachOf} from '#server/features/notify';
import {runWorkflows} from './engine';

/** Runs the rules in this transaction, not through the outbox, so that it can say what came of them. */
export async function remindAndCount(scope: Scope): Promise<RemindersSent> {
  const counts = {sent: 0, already: 0, unreachable: 0, withoutRule: 0};
  for (const {id, queueId, deviceRef} of await takeTomorrowsReminders(scope)) {
    await scope.letOthersIn();
    const canBeReached = deviceRef !== null || (await reachOf(scope, id, [])).channel !== null;
    const outcome = await runWorkflows(scope, {type: 'slot_tomorrow', bookingId: id, queueId});
    counts[canBeReached ? (outcome ?? 'withoutRule') : 'unreachable']++;
  }
  return counts;
}
