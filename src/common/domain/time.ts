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

export const iso = (instant: Instant): string => new Date(instant).toISOString();
export const isoOrNull = (instant: Instant | null): string | null => (instant === null ? null : iso(instant));

function offsetAt(instant: Instant, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`Unknown time zone ${timeZone}`);
  return -zone.utcOffset(instant) * MINUTE;
}

/** The wall clock, written as if it were UTC. Far cheaper than building a moment. */
const wallClock = (instant: Instant, timeZone: string): number => instant + offsetAt(instant, timeZone);

export const dayOf = (instant: Instant, timeZone: string): Day => iso(wallClock(instant, timeZone)).slice(0, 10);

export const wallTimeOf = (instant: Instant, timeZone: string): WallTime =>
  iso(wallClock(instant, timeZone)).slice(11, 16);

export const addDays = (day: Day, days: number): Day => iso(Date.parse(day) + days * DAY).slice(0, 10);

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
  iso(wallClock(instant, timeZone) - QUEUE_DAY_STARTS).slice(0, 10);

export const queueDayEnd = (day: Day, timeZone: string): Instant => instantOf(addDays(day, 1), '04:00', timeZone);
