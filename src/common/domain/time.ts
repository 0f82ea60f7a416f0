import moment from 'moment-timezone';

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A calendar date in practice time: `2027-03-22`. */
export type Day = string;
/** A wall-clock time: `08:00`. */
export type WallTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** How long a patient's record is kept. */
export const RETENTION = DAY;

const QUEUE_DAY_STARTS = 4 * HOUR;

const MOST_DATES_KEPT = 2000;
const dates = new Map<number, Day>();
const TWO_DIGITS = Array.from({length: 100}, (_, number) => String(number).padStart(2, '0'));

function utcDateOf(instant: Instant): Day {
  const days = Math.floor(instant / DAY);
  let date = dates.get(days);
  if (!date) {
    if (dates.size >= MOST_DATES_KEPT) dates.clear();
    date = new Date(days * DAY).toISOString().slice(0, -'T00:00:00.000Z'.length);
    dates.set(days, date);
  }
  return date;
}

/** What `toISOString` gives, which is slow enough to show in every list. */
export function iso(instant: Instant): string {
  const whole = Math.trunc(instant);
  const time = whole - Math.floor(whole / DAY) * DAY;
  const digits = (unit: number, below: number): string | undefined => TWO_DIGITS[Math.floor(time / unit) % below];
  return `${utcDateOf(whole)}T${digits(HOUR, 24)}:${digits(MINUTE, 60)}:${digits(SECOND, 60)}.${digits(10, 100)}${time % 10}Z`;
}

export const isoOrNull = (instant: Instant | null): string | null => (instant === null ? null : iso(instant));

const zones: Record<string, moment.MomentZone | null> = {};

function offsetAt(instant: Instant, timeZone: string): number {
  const zone = (zones[timeZone] ??= moment.tz.zone(timeZone));
  if (!zone) throw new Error(`Unknown time zone ${timeZone}`);
  return -zone.utcOffset(instant) * MINUTE;
}

/** The wall clock, written as if it were UTC. Far cheaper than building a moment. */
const wallClock = (instant: Instant, timeZone: string): number => instant + offsetAt(instant, timeZone);

export const dayOf = (instant: Instant, timeZone: string): Day => utcDateOf(wallClock(instant, timeZone));

export const wallTimeOf = (instant: Instant, timeZone: string): WallTime =>
  iso(wallClock(instant, timeZone)).slice(11, 16);

export const addDays = (day: Day, days: number): Day => utcDateOf(Date.parse(day) + days * DAY);

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export const minutesOf = (time: WallTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Null for a time that a clock change skips; the first of a time that it repeats. */
export function existingInstant(day: Day, minutesIntoDay: number, timeZone: string): Instant | null {
  const wall = Date.parse(day) + minutesIntoDay * MINUTE;
  const candidates = [wall - offsetAt(wall - DAY, timeZone), wall - offsetAt(wall + DAY, timeZone)];
  return candidates.find(instant => wallClock(instant, timeZone) === wall) ?? null;
}

/** Like `existingInstant`, but a skipped time moves on with the clock. */
export function instantOf(day: Day, time: WallTime, timeZone: string): Instant {
  const wall = Date.parse(day) + minutesOf(time) * MINUTE;
  return existingInstant(day, minutesOf(time), timeZone) ?? wall - offsetAt(wall - DAY, timeZone);
}

/** A queue's day runs from 04:00 to 04:00, so that a late evening is not cut at midnight. */
export const queueDayOf = (instant: Instant, timeZone: string): Day =>
  utcDateOf(wallClock(instant, timeZone) - QUEUE_DAY_STARTS);

export const queueDayEnd = (day: Day, timeZone: string): Instant => instantOf(addDays(day, 1), '04:00', timeZone);
