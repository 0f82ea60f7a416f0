import {merged, without} from '#common/domain/forecast/spans';
import type {Span} from '#common/domain/forecast/types';
import {LOOK_AHEAD_DAYS, queueDaySpan, spansOfDay} from '#common/domain/queue/opening';
import type {Openings} from '#common/domain/requests/delivery';
import {addDays, queueDayOf} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {absentSpans, closedDaysOf} from '#server/features/booking';
import {listQueues} from '#server/features/queue';
import {staffActiveAt} from './activity';

/** The practice is open while any queue with opening hours is. */
const openSpans = cached(async (scope): Promise<Omit<Openings, 'staffActiveAt'>> => {
  const {timeZone} = scope.practice;
  const today = queueDayOf(scope.now, timeZone);
  const days = Array.from({length: LOOK_AHEAD_DAYS}, (_, ahead) => addDays(today, ahead));
  const closedDays = await closedDaysOf(scope.practice, today, addDays(today, LOOK_AHEAD_DAYS));
  const queues = await listQueues(scope);
  const withHours = queues.filter(({hours}) => hours.length > 0);
  const hasHours = withHours.length > 0;
  const spans: Span[] = [];
  for (const {id, hours, closedUntil} of hasHours ? withHours : queues) {
    const planned = hasHours
      ? days.flatMap(day => spansOfDay(day, hours, {timeZone, closedDays}))
      : days.filter(day => !closedDays.has(day)).map(day => queueDaySpan(day, timeZone));
    const left = planned.filter(({until}) => until > (closedUntil ?? 0));
    spans.push(...without(merged(left), await absentSpans(scope, id)));
  }
  return {spans: merged(spans), hasHours};
});

export const openingsOf = async (scope: Scope): Promise<Openings> => ({
  ...(await openSpans(scope)),
  staffActiveAt: await staffActiveAt(scope),
});
