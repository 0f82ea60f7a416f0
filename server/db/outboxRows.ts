import {randomUUID} from 'node:crypto';
import {RETENTION, type Instant} from '#common/domain/time';
import type {Event} from '#server/core/events';
import type {Db} from './tables';

export interface Queued {
  consumer: string;
  event: Event;
  practiceId: string | null;
}

const ROWS_AT_ONCE = 500;

export async function addToOutbox(db: Db, now: Instant, queued: readonly Queued[]): Promise<void> {
  const rows = queued.map(row => ({
    ...row,
    id: randomUUID(),
    event: JSON.stringify(row.event),
    attempts: 0,
    createdAt: now,
    dueAt: now,
    expiresAt: now + RETENTION,
  }));
  while (rows.length > 0) await db.insertInto('outbox').values(rows.splice(0, ROWS_AT_ONCE)).execute();
}
