import {isNotFound} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {placeholders, run} from '#server/db/statements';
import type {Transaction} from '#server/db/store';
import {unexpired} from '#server/db/unexpired';

/** The devices with a ticket or a link in this practice that a push can reach. */
export async function devicesWithPush(scope: Scope): Promise<ReadonlySet<string>> {
  scope.noteRead('pushAddresses');
  const devices = scope.from('tickets').select('deviceRef').unionAll(scope.from('linkedDevices').select('deviceRef'));
  const addresses = scope.shared.selectFrom('pushAddresses').select('deviceRef').where('refused', '=', false);
  return new Set((await addresses.where('deviceRef', 'in', devices).execute()).map(row => row.deviceRef));
}

/** `refused`: there are addresses, but the last push to each was refused for good. */
export async function pushStateOf(scope: Scope, deviceRefs: readonly string[]): Promise<'on' | 'refused' | 'none'> {
  if (deviceRefs.length === 0) return 'none';
  scope.noteRead('pushAddresses');
  const text = `select "refused" from "pushAddresses" where "deviceRef" in ${placeholders(deviceRefs.length)}`;
  const rows = await run<{refused: boolean}>(scope.shared, text, [...deviceRefs]);
  if (rows.length === 0) return 'none';
  return rows.every(row => row.refused) ? 'refused' : 'on';
}

/** An address belongs to no practice, so the boards that show its device have to be told. */
export async function reachChanged({db, now, inPractice}: Transaction, deviceRef: string): Promise<void> {
  const practices = await db
    .selectFrom('tickets')
    .select('practiceId')
    .where('deviceRef', '=', deviceRef)
    .where(unexpired(now))
    .union(db.selectFrom('linkedDevices').select('practiceId').where('deviceRef', '=', deviceRef))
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
