import type {JSONColumnType} from 'kysely';
import {STATISTICS_DAYS} from '#common/contract/statistics';
import {HISTORY_DAYS, type DayLesson} from '#common/domain/forecast';
import type {HourCounts} from '#common/domain/queue/statistics';
import {DAY, type Day, type Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import {keptFor} from '#server/db/retention';
import {unexpired} from '#server/db/unexpired';

declare module '#server/db/tables' {
  interface Tables {
    /** A queue's finished day. It outlives the tickets, so it holds sums only: no name, ticket or device. */
    queueDays: {
      id: string;
      practiceId: string;
      queueId: string;
      queueName: string;
      day: Day;
      lesson: JSONColumnType<DayLesson | null, string | null>;
      hours: JSONColumnType<HourCounts[]>;
      expiresAt: Instant;
    };
  }
}

export const queueDayExpiry = keptFor(STATISTICS_DAYS * DAY);

/** What the forecast has learnt from the queue's working days before `day`, the latest first. */
export const historyOf = cached(async (scope, queueId: string, day: Day): Promise<DayLesson[]> => {
  scope.noteRead('queueDays');
  // By the queue alone: given the practice too, SQLite goes through the days of all its queues.
  const rows = await scope.shared
    .selectFrom('queueDays')
    .select('lesson')
    .where('queueId', '=', queueId)
    .where('day', '<', day)
    .where('lesson', 'is not', null)
    .where(unexpired(scope.now))
    .orderBy('day', 'desc')
    .limit(HISTORY_DAYS)
    .execute();
  return rows.flatMap(({lesson}) => lesson ?? []);
});
