import {randomUUID} from 'node:crypto';
import type {RequestKind} from '#common/domain/requests/expiry';
import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    /** Anonymous, so it may outlive what it counts. */
    unanswered: {id: string; practiceId: string; kind: RequestKind; count: number; since: Instant};
  }
}

/** Call it from an `expiring` listener, with the number of rows that nobody dealt with. */
export async function countUnanswered(scope: Scope, kind: RequestKind, count: number): Promise<void> {
  if (count === 0) return;
  await scope
    .insert('unanswered', {id: randomUUID(), kind, count, since: scope.now})
    .onConflict(conflict =>
      conflict.columns(['practiceId', 'kind']).doUpdateSet(eb => ({count: eb('unanswered.count', '+', count)})),
    )
    .execute();
}

/** Those that expired since staff looked stay counted. */
export async function acknowledge(scope: Scope, kind: RequestKind, seen: number): Promise<void> {
  await scope.delete('unanswered').where('kind', '=', kind).where('count', '<=', seen).execute();
  await scope
    .update('unanswered')
    .set(eb => ({count: eb('count', '-', seen)}))
    .where('kind', '=', kind)
    .execute();
}
