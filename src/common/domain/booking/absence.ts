import type {Span} from '../forecast/types';
import {instantOf, type Day, type WallTime} from '../time';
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
