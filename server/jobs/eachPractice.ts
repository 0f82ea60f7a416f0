import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {isNotFound} from '#server/core/refusal';
import type {Services} from '#server/core/services';

/** A job's work, one practice at a time. One that fails holds up no other, and one that was just deleted is no fault. */
export async function forEachPractice(
  {log}: Services,
  task: string,
  practiceIds: readonly string[],
  work: (practiceId: string) => Promise<unknown>,
): Promise<void> {
  for (const practiceId of practiceIds) {
    await work(practiceId).catch((err: unknown) => {
      if (!isNotFound(err)) log.error({task, err}, 'job failed in a practice');
    });
    await letRequestsIn();
  }
}
