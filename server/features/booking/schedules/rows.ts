import type {JSONColumnType} from 'kysely';
import type {Schedule} from '#common/contract/schedules';
import {currentWeeks, type DatedWeek} from '#common/domain/booking/schedule';
import {dayOf, type Day, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    schedules: {
      /** That of its queue. */
      id: string;
      practiceId: string;
      /** In order. */
      weeks: JSONColumnType<DatedWeek[]>;
      /** The first day whose slots have yet to be made, or made to match. */
      fillFrom: Day;
      /** Days before that which got no slots because they were closed. */
      skippedDays: JSONColumnType<Day[]>;
      /** While a change that asked for it is being filled in. */
      replacesSeriesFrom: Day | null;
      /** When there is filling to do next. */
      dueAt: Instant;
    };
  }
}

export type ScheduleRow = Row<'schedules'>;

export const todayOf = ({now, practice}: Scope): Day => dayOf(now, practice.timeZone);

export async function scheduleView(scope: Scope, queueId: string): Promise<Schedule> {
  const today = todayOf(scope);
  const weeks = currentWeeks((await scope.findRow('schedules', queueId))?.weeks ?? [], today);
  const {from = today, week = []} = weeks.at(-1) ?? {};
  return {queueId, week, from: from > today ? from : today, earlier: weeks.slice(0, -1)};
}

/** Whether any doctor has appointment times. */
export const hasSchedule = async (scope: Scope): Promise<boolean> =>
  (await scope.allRows('schedules')).some(({weeks}) => weeks.some(({week}) => week.length > 0));
