import {randomUUID} from 'node:crypto';
import {AUDIT_DAYS, type AuditEntry} from '#common/contract/audit';
import {DAY, iso, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';

export type Deed = Omit<AuditEntry, 'id' | 'at'>;

declare module '#server/db/tables' {
  interface Tables {
    auditEntries: {
      id: string;
      practiceId: string;
      position: number;
      deed: Sealed<Deed>;
      createdAt: Instant;
      expiresAt: Instant;
    };
  }
}

const entryExpiry = keptFor(AUDIT_DAYS * DAY);

const PAGE = 25;

/** Call it at most once in a write: entries are ordered by the write's revision. */
export async function record(scope: Scope, deed: Deed): Promise<void> {
  const id = randomUUID();
  const {rev: position, now} = scope;
  const sealed = scope.seal(id, 'deed', deed);
  await scope.insertRow('auditEntries', {id, position, deed: sealed, createdAt: now, expiresAt: entryExpiry(now)});
}

export async function readLog(scope: Scope, before: number): Promise<{items: AuditEntry[]; older: string | null}> {
  const rows = await scope
    .from('auditEntries')
    .selectAll()
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(PAGE + 1)
    .execute();
  return {
    items: rows.slice(0, PAGE).map(row => ({id: row.id, at: iso(row.createdAt), ...scope.open(row, 'deed')})),
    older: rows.length > PAGE ? String(rows[PAGE - 1]?.position) : null,
  };
}
