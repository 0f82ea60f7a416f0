import type {Span} from '../forecast/types';
import {dayOf, instantOf, minutesOf, wallTimeOf, type Day, type WallTime} from '../time';
import {endOf, type Timed} from './booking';

/** Both days are included. Without its time, a day counts whole. */
export interface AbsentDays {
  from: Day;
  until: Day;
  fromTime?: WallTime | null;
  untilTime?: WallTime | null;
}

export const spanOfAbsence = ({from, until, fromTime, untilTime}: AbsentDays, timeZone: string): Span => ({
  from: instantOf(from, fromTime ?? '00:00', timeZone),
  until: instantOf(until, untilTime ?? '24:00', timeZone),
});

/** One minute in common is enough. */
export const runsInto = (visit: Timed, spans: readonly Span[]): boolean =>
  spans.some(({from, until}) => visit.start < until && endOf(visit) > from);

export interface DoctorTime extends Timed {
  queueId: string;
}

/** With its day and its minute of the day in practice time. */
export interface LocalTime extends DoctorTime {
  day: Day;
  minuteOfDay: number;
}

export const inLocalTime = ({queueId, start, minutes}: DoctorTime, timeZone: string): LocalTime => ({
  queueId,
  start,
  minutes,
  day: dayOf(start, timeZone),
  minuteOfDay: minutesOf(wallTimeOf(start, timeZone)),
});

/** The soonest day, then the nearest time of day, then the patient's own doctor. */
export function isBetterReplacement(lost: LocalTime, one: LocalTime, other: LocalTime): boolean {
  if (one.day !== other.day) return one.day < other.day;
  const nearer = Math.abs(other.minuteOfDay - lost.minuteOfDay) - Math.abs(one.minuteOfDay - lost.minuteOfDay);
  return nearer === 0 ? one.queueId === lost.queueId && other.queueId !== lost.queueId : nearer > 0;
}
