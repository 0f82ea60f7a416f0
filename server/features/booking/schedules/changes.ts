import {scheduleProblems, type ScheduleInput} from '#common/contract/schedules';
import {currentWeeks, SCHEDULE_LIMITS, withoutDeletedKinds, withWeek} from '#common/domain/booking/schedule';
import {isSame} from '#common/domain/input/merge';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {findKind} from '../kinds/kinds';
import {todayOf} from './rows';

/** Only notes the change. The slots follow in steps: see `fillSchedules`. */
export async function setWeek(scope: Scope, queueId: string, input: ScheduleInput): Promise<void> {
  found(await scope.findRow('queues', queueId));
  const week = input.week.map(({kindIds = [], online = 'always', ...block}) => ({...block, kindIds, online}));
  for (const kindId of new Set(week.flatMap(({kindIds}) => kindIds))) await findKind(scope, kindId);

  const today = todayOf(scope);
  const from = input.from && input.from > today ? input.from : today;
  const stored = await scope.findRow('schedules', queueId);
  const weeks = withWeek(stored?.weeks ?? [], {from, week}, today, input.keepLater);
  if (weeks.filter(one => one.from > today).length > SCHEDULE_LIMITS.plannedChanges) {
    throw new Refusal(scheduleProblems.schedule_limit, {details: {limit: SCHEDULE_LIMITS.plannedChanges}});
  }
  // A week that is postponed gives its days back to the one before.
  const dropped = currentWeeks(stored?.weeks ?? [], today).find(one => !weeks.includes(one) && one.from > today);
  const [fillFrom = from] = [from, dropped?.from, stored?.fillFrom].filter(day => day !== undefined).sort();
  const replacesSeriesFrom = input.replaceSeries ? from : null;
  const changes = {weeks: JSON.stringify(weeks), fillFrom, replacesSeriesFrom, dueAt: 0};
  if (stored) await scope.updateRow('schedules', queueId, changes);
  else await scope.insertRow('schedules', {id: queueId, skippedDays: '[]', ...changes});
}

/** Its slots stay as they are, since filling again would bring back deleted ones. They are read by `withoutDeletedKinds`. */
export async function takeKindOutOfSchedules(scope: Scope, kindId: string): Promise<void> {
  for (const {id, weeks} of await scope.allRows('schedules')) {
    const without = weeks.map(({from, week}) => ({
      from,
      week: week.map(block => withoutDeletedKinds(block, id => id !== kindId)),
    }));
    if (isSame(without, weeks)) continue;
    await scope.updateRow('schedules', id, {weeks: JSON.stringify(without)});
  }
}

/** Days that were skipped may be open now. */
export async function markSchedulesDue(scope: Scope): Promise<void> {
  await scope.update('schedules').set({dueAt: 0}).execute();
}
