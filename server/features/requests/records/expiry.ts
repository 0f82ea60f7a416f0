import {isUnfinished} from '#common/domain/requests/status';
import type {Scope} from '#server/db/scope';
import {noteEndings} from '../unanswered/endings';

/** Both sides learn of what expires unfinished. */
export async function noteExpired(scope: Scope): Promise<void> {
  const rows = await scope.expired('requests').select(['id', 'deviceRef', 'kind', 'state', 'read']).execute();
  await noteEndings(
    scope,
    rows.map(row => ({id: row.id, kind: row.kind, finished: !isUnfinished(row)})),
  );
}
