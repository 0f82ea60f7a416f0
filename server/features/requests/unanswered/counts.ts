import {randomUUID} from 'node:crypto';
import type {SentKind} from '#common/domain/requests/expiry';
import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    /** Anonymous, so it may outlive what it counts. */
    unanswered: {id: string; practiceId: string; kind: SentKind; count: number; since: Instant};
  }
}

export async function countUnanswered(scope: Scope, kind: SentKind, count: number): Promise<void> {
  await scope
    .insert('unanswered', {id: randomUUID(), kind, count, since: scope.now})
    .onConflict(conflict =>
      conflict.columns(['practiceId', 'kind']).doUpdateSet(eb => ({count: eb('unanswered.count', '+', count)})),
    )
    .execute();
}

/** Those that expired since staff looked stay counted. */
export async function acknowledge(scope: Scope, kind: SentKind, seen: number): Promise<void> {
  await scope.delete('unanswered').where('kind', '=', kind).where('count', '<=', seen).execute();
  await scope
    .update('unanswered')
    .set(eb => ({count: eb('count', '-', seen)}))
    .where('kind', '=', kind)
    .execute();
}
