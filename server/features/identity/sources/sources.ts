// A source is one network address as one practice sees it. Only a keyed hash of it is stored, which differs by practice.
import {LRUCache} from 'lru-cache';
import {DAY, HOUR, type Instant} from '#common/domain/time';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import {isLoopback} from '#server/config';
import {perServer} from '#server/core/perServer';
import type {Services} from '#server/core/services';
import {inBackups, keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import {run} from '#server/db/statements';
import type {Db} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** Where a patient's record came from, under that record's id. The database deletes it with the record. */
    origins: {
      id: string;
      practiceId: string;
      sourceRef: string;
      ticketId: string | null;
      bookingId: string | null;
      messageId: string | null;
      requestId: string | null;
      uploadId: string | null;
      createdAt: Instant | null;
    };
    /** Where staff have lately worked, and so a practice's own Wi-Fi. Each is noted for its practice and for `ANY_PRACTICE`. */
    staffSources: {id: string; expiresAt: Instant};
  }
}

inBackups('origins', 'never');
inBackups('staffSources', 'never');

const ANY_PRACTICE = '';
const staffSourceExpiry = keptFor(DAY);

/** None for this machine itself, since a proxy names its clients. */
export const sourceOf = (keys: ServerKeys, practiceId: string, address: string): string | undefined =>
  isLoopback(address) ? undefined : keys.hash('source', `${practiceId} ${address}`);

export const originOf = async (scope: Scope, recordId: string): Promise<string | undefined> =>
  (await scope.findRow('origins', recordId))?.sourceRef;

async function isStaffSource(db: Db, now: Instant, sourceRef: string): Promise<boolean> {
  const [row] = await run<{expiresAt: Instant}>(db, 'select "expiresAt" from "staffSources" where "id" = ?', [
    sourceRef,
  ]);
  return row !== undefined && row.expiresAt > now;
}

export const isOwnNetwork = (scope: Scope, sourceRef: string): Promise<boolean> =>
  isStaffSource(scope.shared, scope.now, sourceRef);

/** Whether staff work at this address: those of one practice, or else of any. */
export const hasStaffAt = (
  db: Db,
  {keys, clock}: Services,
  address: string,
  practiceId = ANY_PRACTICE,
): Promise<boolean> => isStaffSource(db, clock(), sourceOf(keys, practiceId, address) ?? '');

/** The sources of these records, but never the practice's own network. */
export async function foreignOrigins(scope: Scope, recordIds: readonly string[]): Promise<string[]> {
  const sourceRefs = new Set<string | undefined>();
  for (const id of recordIds) sourceRefs.add(await originOf(scope, id));
  const foreign: string[] = [];
  for (const ref of sourceRefs) if (ref && !(await isOwnNetwork(scope, ref))) foreign.push(ref);
  return foreign;
}

const lastNotedOf = perServer(() => new LRUCache<string, Instant>({max: 10_000}));

/** For every request of staff. It writes once an hour, and a failure must not keep them from reading. */
export async function noteStaffSource(services: Services, practiceId: string, address: string): Promise<void> {
  const id = sourceOf(services.keys, practiceId, address);
  const [lastNoted, now] = [lastNotedOf(services), services.clock()];
  if (!id || Math.abs(now - (lastNoted.get(id) ?? 0)) < HOUR) return;
  lastNoted.set(id, now);
  const expiresAt = staffSourceExpiry(now);
  const ids = [id, sourceOf(services.keys, ANY_PRACTICE, address) ?? ''];
  await services.database
    .write(db =>
      db
        .insertInto('staffSources')
        .values(ids.map(one => ({id: one, expiresAt})))
        .onConflict(conflict => conflict.column('id').doUpdateSet({expiresAt}))
        .execute(),
    )
    .catch(() => lastNoted.delete(id));
}
