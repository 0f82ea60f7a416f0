import {preparedByTable} from '../../adapters/database/prepared';
import {unexpired} from '../../adapters/database/unexpired';
import {preparedInPractice} from '../../core/preparedInPractice';
import {isNotFound} from '../../core/refusal';
import type {Scope} from '../../core/scope';
import type {Transaction} from '../../core/store';

const selectWithPush = preparedInPractice((scope, _: void) => {
  scope.noteRead('pushAddresses');
  return scope.shared
    .selectFrom('pushAddresses')
    .select('deviceRef')
    .where('deviceRef', 'in', scope.from('tickets').select('deviceRef'));
});

/** The devices with a ticket in this practice that a push can reach. */
export const devicesWithPush = (scope: Scope): Promise<ReadonlySet<string>> =>
  scope.remember('devicesWithPush', async fresh => new Set((await selectWithPush(fresh)).map(row => row.deviceRef)));

const selectAddressFor = preparedByTable((table: 'cards' | 'messages') =>
  preparedInPractice((scope, id: string) =>
    scope.shared
      .selectFrom('pushAddresses')
      .select('id')
      .where(
        'deviceRef',
        'in',
        scope
          .from(table as 'cards')
          .select('deviceRef')
          .where('id', '=', id),
      ),
  ),
);

/** Whether a push can reach the device that this row belongs to. */
export const canReach = async (scope: Scope, table: 'cards' | 'messages', id: string): Promise<boolean> =>
  (await selectAddressFor(table)(scope, id)).length > 0;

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
