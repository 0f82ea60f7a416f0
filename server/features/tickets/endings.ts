import {ACTIVE_STATES, isActive} from '../../../src/common/domain/queue/states';
import {SECOND} from '../../../src/common/domain/time';
import type {Job} from '../../core/feature';
import {forgetAnswersAbout} from '../../core/idempotency';
import type {Scope} from '../../core/scope';
import {editDay} from './dayEdit';
import {endedFor} from './rows';
import {forgetUndoOf} from './undo';

/** Reads already show yesterday's tickets as ended. This stores it, and so tells their owners why. */
export const endDays: Job = {
  name: 'endDays',
  every: 10 * SECOND,
  async run({database, store, clock}) {
    const due = await database.db
      .selectFrom('tickets')
      .select('practiceId')
      .where('state', 'in', ACTIVE_STATES)
      .where('dayEndsAt', '<=', clock())
      .where('expiresAt', '>', clock())
      .groupBy('practiceId')
      .execute();
    for (const {practiceId} of due) await store.write(practiceId, scope => editDay(scope, 'clock', () => {}));
  },
};

/** The rows themselves are deleted by whoever raised the event. */
export async function releaseDevice(scope: Scope, deviceRef: string): Promise<void> {
  const ids = await editDay(scope, 'patient', edit => {
    const own = [...edit.before.values()].filter(ticket => ticket.deviceRef === deviceRef);
    for (const {id} of own.filter(isActive)) edit.change(id, endedFor('by_patient', scope.now));
    return own.map(({id}) => id);
  });
  await forgetUndoOf(scope, ids);
  await forgetAnswersAbout(scope, ids);
}
