import type {JSONColumnType} from 'kysely';
import type {OpeningTime, QueueAccess} from '#common/domain/queue/hours';
import type {Instant} from '#common/domain/time';
import {found} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    queues: {
      id: string;
      practiceId: string;
      name: string;
      letter: string;
      access: QueueAccess;
      avgMinutes: number;
      doctors: number;
      maxLength: number | null;
      open: boolean;
      /** Set by closing the day. */
      closedUntil: Instant | null;
      /** Set by closing for joining on the board. */
      joiningClosedUntil: Instant | null;
      hours: JSONColumnType<OpeningTime[]>;
      earlyJoinMinutes: number;
      autoClose: boolean;
      /** The latest pause, also after it has ended: the forecast must not take it for a long visit. */
      pausedFrom: Instant | null;
      pausedUntil: Instant | null;
      staffActedAt: Instant | null;
      sortIndex: number;
    };
  }
}

export type QueueRow = Row<'queues'>;

export const listQueues = cached(scope => scope.from('queues').selectAll().orderBy('sortIndex').execute());

export const findQueue = async (scope: Scope, id: string): Promise<QueueRow> =>
  found((await listQueues(scope)).find(queue => queue.id === id));

export const pauseEnd = ({pausedUntil}: QueueRow, now: Instant): Instant | null =>
  pausedUntil !== null && pausedUntil > now ? pausedUntil : null;
