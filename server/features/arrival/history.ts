import type {JSONColumnType} from 'kysely';
import {HISTORY_DAYS, type DayLesson} from '../../../src/common/domain/forecast';
import type {HourCounts} from '../../../src/common/domain/statistics';
import type {Day, Instant} from '../../../src/common/domain/time';
import {cached} from '../../core/cached';
import {keptFor} from '../../core/retention';
import {DAY} from '../../../src/common/domain/time';
import {STATISTICS_DAYS} from '../../../src/common/contract/statistics';

declare module '../../adapters/database/tables' {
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

/** What the queue's working days before `day` taught, the latest first. */
export const historyOf = cached(async (scope, queueId: string, day: Day): Promise<DayLesson[]> => {
  const rows = await scope
    .from('queueDays')
    .select('lesson')
    .where('queueId', '=', queueId)
    .where('day', '<', day)
    .where('lesson', 'is not', null)
    .orderBy('day', 'desc')
    .limit(HISTORY_DAYS)
    .execute();
  return rows.flatMap(({lesson}) => lesson ?? []);
});
