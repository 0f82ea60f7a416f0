import {isNotFound} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Transaction} from '#server/db/store';
import {unexpired} from '#server/db/unexpired';

/** The devices with a ticket in this practice that a push can reach. */
export async function devicesWithPush(scope: Scope): Promise<ReadonlySet<string>> {
  scope.noteRead('pushAddresses');
  const addresses = scope.shared.selectFrom('pushAddresses').select('deviceRef').where('refused', '=', false);
  const rows = await addresses.where('deviceRef', 'in', scope.from('tickets').select('deviceRef')).execute();
  return new Set(rows.map(row => row.deviceRef));
}

/** `refused`: there are addresses, but the last push to each was refused for good. */
export async function pushStateOf(scope: Scope, deviceRefs: readonly string[]): Promise<'on' | 'refused' | 'none'> {
  if (deviceRefs.length === 0) return 'none';
  scope.noteRead('pushAddresses');
  const addresses = scope.shared.selectFrom('pushAddresses').select('refused');
  const rows = await addresses.where('deviceRef', 'in', deviceRefs).execute();
  if (rows.length === 0) return 'none';
  return rows.every(row => row.refused) ? 'refused' : 'on';
}

/** An address belongs to no practice, so the boards that show its device have to be told. */
export async function reachChanged({db, now, inPractice}: Transaction, deviceRef: string): Promise<void> {
  const practices = await db
    .selectFrom('tickets')
    .select('practiceId')
    .distinct()
    .where('deviceRef', '=', deviceRef)
    .where(unexpired(now))
    // Always in the same order, since each takes a lock.
    .orderBy('practiceId')
    .execute();
  for (const {practiceId} of practices) {
    await inPractice(practiceId, async scope => scope.touch('pushAddresses')).catch((error: unknown) => {
      // A practice that was deleted meanwhile has no board.
      if (!isNotFound(error)) throw error;
    });
  }
}
