import type {Forecast, ForecastReason} from '../forecast/types';
import {LIMITS} from '../limits';
import {MINUTE, type Instant} from '../time';
import type {TicketState} from './states';

export interface Visit {
  state: TicketState;
  persons: number;
  calledAt: Instant | null;
  doneAt: Instant | null;
  /** Nobody clicked Done: a later call into the room ended the visit. */
  endedByCall: boolean;
}

const VISITS_NEEDED = 3;
const VISITS_USED = 10;
/** A visit that a later call ended after this many usual visits was forgotten. */
const FORGOTTEN_AFTER = 3;

/** The mean of the day's latest visits, per person, or the setting while there are too few. */
export function visitMinutes(avgMinutes: number, today: readonly Visit[]): number {
  const lengths = today
    .flatMap(({state, calledAt, doneAt, persons, endedByCall}) => {
      if (state !== 'done' || calledAt === null || doneAt === null) return [];
      const minutes = (doneAt - calledAt) / MINUTE;
      if (endedByCall && minutes > FORGOTTEN_AFTER * avgMinutes) return [];
      return {doneAt, minutes: Math.min(Math.max(minutes / persons, 1), LIMITS.visitMinutes)};
    })
    .sort((a, b) => a.doneAt - b.doneAt)
    .slice(-VISITS_USED);
  if (lengths.length < VISITS_NEEDED) return avgMinutes;
  return lengths.reduce((sum, {minutes}) => sum + minutes, 0) / lengths.length;
}

export const etaMinutes = (ahead: number, minutesPerVisit: number, doctors: number): number =>
  Math.round((ahead * minutesPerVisit) / doctors);

const KNOWN_FACTS: readonly ForecastReason['kind'][] = [
  'opening',
  'break',
  'appointment',
  'bookings',
  'returning',
  'doctors',
];

/** The headline: the formula's minutes, or the forecast's where a known fact puts it over 10 minutes away. */
export const waitMinutes = (
  eta: number,
  {likely, reason}: Pick<Forecast, 'likely' | 'reason'>,
  now: Instant,
): number => (reason && KNOWN_FACTS.includes(reason.kind) ? Math.max(1, Math.ceil((likely - now) / MINUTE)) : eta);
