import type {Blocked, Span} from '../forecast/types';
import {addDays, instantOf, MINUTE, RETENTION, weekdayOf, type Day, type Instant, type WallTime} from '../time';

/** One stretch of a weekday. The gap between two is a break. */
export interface OpeningTime {
  weekday: number;
  from: WallTime;
  until: WallTime;
}

export interface Calendar {
  timeZone: string;
  /** Public holidays and the practice's own closed days. */
  closedDays: ReadonlySet<Day>;
}

/** How far ahead the next opening is looked for. */
export const LOOK_AHEAD_DAYS = 60;

export interface HoursFault {
  index: number;
  field: 'from' | 'until';
  code: 'hours_backwards' | 'hours_overlap';
}

/** An overlap is laid on the time that starts inside another. */
export function faultsIn(hours: readonly OpeningTime[]): HoursFault[] {
  return hours.flatMap((time, index): HoursFault[] => {
    if (time.until <= time.from) return [{index, field: 'until', code: 'hours_backwards'}];
    const startsInside = hours.some(
      (other, otherIndex) =>
        other.weekday === time.weekday &&
        time.from < other.until &&
        (other.from < time.from || (other.from === time.from && otherIndex < index)),
    );
    return startsInside ? [{index, field: 'from', code: 'hours_overlap'}] : [];
  });
}

function spansOn(day: Day, hours: readonly OpeningTime[], {timeZone, closedDays}: Calendar): Span[] {
  if (closedDays.has(day)) return [];
  const weekday = weekdayOf(day);
  return hours
    .filter(time => time.weekday === weekday)
    .map(({from, until}) => ({from: instantOf(day, from, timeZone), until: instantOf(day, until, timeZone)}))
    .sort((a, b) => a.from - b.from);
}

/** The first opening time, from `day` on, that ends after `after`. */
export function nextSpan(hours: readonly OpeningTime[], calendar: Calendar, day: Day, after: Instant): Span | null {
  for (let ahead = 0; ahead <= LOOK_AHEAD_DAYS; ahead++) {
    const span = spansOn(addDays(day, ahead), hours, calendar).find(({until}) => until > after);
    if (span) return span;
  }
  return null;
}

/** The opening times inside one queue day, which reaches into the next date. */
export function spansWithin(hours: readonly OpeningTime[], calendar: Calendar, day: Day, bounds: Span): Span[] {
  return [day, addDays(day, 1)]
    .flatMap(date => spansOn(date, hours, calendar))
    .map(({from, until}) => ({from: Math.max(from, bounds.from), until: Math.min(until, bounds.until)}))
    .filter(({from, until}) => from < until);
}

/** The time before the first opening, and the breaks. */
export function gapsBefore(spans: readonly Span[], dayStartsAt: Instant): Blocked[] {
  return spans
    .map(({from}, index): Blocked => {
      const earlier = spans[index - 1];
      return {kind: earlier ? 'break' : 'opening', from: earlier?.until ?? dayStartsAt, until: from};
    })
    .filter(({from, until}) => from < until);
}

export const joiningStarts = (span: Span, earlyJoinMinutes: number): Instant => span.from - earlyJoinMinutes * MINUTE;

/** What a queue's public view tells of its hours. */
export interface KnownHours {
  hasHours: boolean;
  withinHours: boolean;
  startsAt: string | null;
}

/** Whether something sent now can be read before it expires. Null where no hours are set. */
export function opensWithinRetention(queues: readonly KnownHours[], now: Instant): boolean | null {
  if (!queues.some(({hasHours}) => hasHours)) return null;
  const start = nextStartOf(queues);
  return queues.some(({withinHours}) => withinHours) || (start !== null && Date.parse(start) < now + RETENTION);
}

/** The earliest start of any queue that is outside its hours. */
export const nextStartOf = (queues: readonly KnownHours[]): string | null =>
  queues.flatMap(({startsAt}) => startsAt ?? []).sort()[0] ?? null;
