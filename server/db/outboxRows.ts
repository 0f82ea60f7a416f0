import {randomUUID} from 'node:crypto';
import {RETENTION, type Instant} from '#common/domain/time';
import type {Event} from '#server/core/events';
import {inBackups} from './retention';
import {insertRow, placeholders, run} from './statements';
import type {Db} from './tables';

inBackups('outbox', 'never');

export interface Queued {
  consumer: string;
  event: Event;
  practiceId: string | null;
}

/** The rows of a long write begin with its `mark`, by which they are held back until it is whole. */
export async function addToOutbox(db: Db, now: Instant, queued: readonly Queued[], mark?: string): Promise<void> {
  for (const [place, {consumer, practiceId, event}] of queued.entries()) {
    const times = {createdAt: now, dueAt: now, expiresAt: now + RETENTION};
    await insertRow(db, 'outbox', {
      id: mark ? `${mark}/${place}` : randomUUID(),
      consumer,
      practiceId,
      event: JSON.stringify(event),
      attempts: 0,
      ...times,
    });
  }
}

/** Returns those that no other process has taken. */
export const takeFromOutbox = (db: Db, ids: string[]): Promise<{id: string}[]> =>
  run(db, `delete from "outbox" where "id" in ${placeholders(ids.length)} returning "id"`, ids);
