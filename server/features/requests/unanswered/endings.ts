import {createHash} from 'node:crypto';
import {COPY_LASTS, type SentKind} from '#common/domain/requests/expiry';
import {DAY, type Instant} from '#common/domain/time';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import {countUnanswered} from './counts';

declare module '#server/db/tables' {
  interface Tables {
    /**
     * One bit for each expired record, for a device that was away when it ended. It names no device, kind or time of day,
     * and its id is a hash that only someone who knows the record's id can find.
     */
    endings: {id: string; practiceId: string; finished: boolean; expiresAt: Instant};
  }
}

inBackups('endings', 'not daily');

interface Ending {
  id: string;
  finished: boolean;
}

const ROWS_AT_ONCE = 500;

const hashOf = (scope: Scope, id: string): string =>
  createHash('sha256').update(`${scope.practice.id} ${id}`).digest('base64url');

/** Call it from an `expiring` listener, with all that patients sent. Staff get a count of the unfinished. */
export async function noteEndings(scope: Scope, ended: readonly (Ending & {kind: SentKind})[]): Promise<void> {
  const expiresAt = Math.ceil(scope.now / DAY) * DAY + COPY_LASTS;
  const rows = ended.map(({id, finished}) => ({id: hashOf(scope, id), finished, expiresAt}));
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    const some = scope.insert('endings', rows.slice(first, first + ROWS_AT_ONCE));
    await some.onConflict(conflict => conflict.column('id').doNothing()).execute();
  }
  const unfinished = ended.filter(({finished}) => !finished).map(({kind}) => kind);
  for (const kind of new Set(unfinished)) {
    await countUnanswered(scope, kind, unfinished.filter(other => other === kind).length);
  }
}

export async function findEndings(scope: Scope, ids: readonly string[]): Promise<Ending[]> {
  const endings: Ending[] = [];
  for (const id of ids) {
    const row = await scope.findRow('endings', hashOf(scope, id));
    if (row) endings.push({id, finished: row.finished});
  }
  return endings;
}
