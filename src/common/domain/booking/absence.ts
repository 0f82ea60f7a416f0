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

/** The soonest day, then the nearest time of day, then the patient's own doctor. */
export function bestReplacement<Time extends DoctorTime>(
  lost: DoctorTime,
  free: readonly Time[],
  timeZone: string,
): Time | undefined {
  const timeOfDay = ({start}: Timed): number => minutesOf(wallTimeOf(start, timeZone));
  const ranked = free.map(time => ({
    time,
    day: dayOf(time.start, timeZone),
    distance: Math.abs(timeOfDay(time) - timeOfDay(lost)),
    colleague: Number(time.queueId !== lost.queueId),
  }));
  ranked.sort((a, b) => Date.parse(a.day) - Date.parse(b.day) || a.distance - b.distance || a.colleague - b.colleague);
  return ranked[0]?.time;
}
