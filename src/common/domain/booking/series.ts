import {LIMITS} from '../limits';
import {
  addDays,
  dayOf,
  existingInstant,
  instantOf,
  MINUTE,
  minutesOf,
  weekdayOf,
  type Day,
  type Instant,
  type WallTime,
} from '../time';
import {endOf, type Timed} from './booking';
import {daysBetween} from './calendar';

export interface Series {
  from: Day;
  until: Day;
  weekdays: readonly number[];
  startTime: WallTime;
  endTime: WallTime;
  minutes: number;
  includeHolidays?: boolean;
}

export interface PlannedSlot extends Timed {
  day: Day;
}

export type SeriesFault = 'series_empty' | 'series_past' | 'series_closed' | 'series_limit' | 'series_too_far';
export type Plan = {slots: PlannedSlot[]; skipped: Day[]; fault?: undefined} | {fault: SeriesFault};

export const SERIES_YEARS_AHEAD = 5;

/** The days that a series can touch: none that is over, and none beyond the furthest that we plan. */
export function seriesSpan(series: Pick<Series, 'from' | 'until'>, today: Day): {from: Day; until: Day} {
  const furthest = addDays(today, SERIES_YEARS_AHEAD * 366);
  return {from: series.from > today ? series.from : today, until: series.until < furthest ? series.until : furthest};
}

export function slotsOn(
  day: Day,
  {startTime, endTime, minutes}: Pick<Series, 'startTime' | 'endTime' | 'minutes'>,
  timeZone: string,
): PlannedSlot[] {
  const closes = instantOf(day, endTime, timeZone);
  const slots: PlannedSlot[] = [];
  let freeFrom = -Infinity;
  for (let wall = minutesOf(startTime); wall + minutes <= minutesOf(endTime); wall += minutes) {
    const start = existingInstant(day, wall, timeZone);
    // When the clock jumps forward, a slot can run into the next one, or past the end.
    if (start === null || start < freeFrom || start + minutes * MINUTE > closes) continue;
    slots.push({day, start, minutes});
    freeFrom = start + minutes * MINUTE;
  }
  return slots;
}

/** The slots of a series in order, without those that are over, or the reason why it makes none. */
export function planSeries(series: Series, closed: ReadonlySet<Day>, timeZone: string, now: Instant): Plan {
  const today = dayOf(now, timeZone);
  if (series.until < today) return {fault: 'series_past'};
  const {from, until} = seriesSpan(series, today);
  const slots: PlannedSlot[] = [];
  const skipped: Day[] = [];
  let someAreOver = false;
  for (const day of daysBetween(from, until)) {
    if (!series.weekdays.includes(weekdayOf(day))) continue;
    if (closed.has(day) && !series.includeHolidays) {
      skipped.push(day);
      continue;
    }
    for (const slot of slotsOn(day, series, timeZone)) {
      if (endOf(slot) > now) slots.push(slot);
      else someAreOver = true;
    }
    if (slots.length > LIMITS.slotsInSeries) return {fault: 'series_limit'};
  }
  if (until < series.until) return {fault: 'series_too_far'};
  if (slots.length > 0) return {slots, skipped};
  if (someAreOver) return {fault: 'series_past'};
  return {fault: skipped.length > 0 ? 'series_closed' : 'series_empty'};
}

/** Those of `existing` that overlap one of `planned`. Both lists are in order, and neither overlaps itself. */
export function overlapping<Slot extends Timed>(existing: readonly Slot[], planned: readonly Timed[]): Slot[] {
  let index = 0;
  return existing.filter(slot => {
    let next = planned[index];
    while (next && endOf(next) <= slot.start) next = planned[++index];
    return next !== undefined && next.start < endOf(slot);
  });
}
