import {randomUUID} from 'node:crypto';
import {RETENTION, type Instant} from '#common/domain/time';
import type {Event} from '#server/core/events';
import {insertRow, placeholders, run} from './statements';
import type {Db} from './tables';

export interface Queued {
  consumer: string;
  event: Event;
  practiceId: string | null;
}

export async function addToOutbox(db: Db, now: Instant, queued: readonly Queued[]): Promise<void> {
  for (const {consumer, practiceId, event} of queued) {
    const times = {createdAt: now, dueAt: now, expiresAt: now + RETENTION};
    await insertRow(db, 'outbox', {
      id: randomUUID(),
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
