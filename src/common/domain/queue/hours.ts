import type {WallTime} from '../time';

/** One stretch of a weekday. The gap between two is a break. */
export interface OpeningTime {
  weekday: number;
  from: WallTime;
  until: WallTime;
}

/** Patients join a `walk_in` queue themselves, book a time for `appointments`, and never see an `internal` one listed. */
export const QUEUE_ACCESS = ['walk_in', 'appointments', 'internal'] as const;
export type QueueAccess = (typeof QUEUE_ACCESS)[number];

/** `switched_off` by staff; outside the `hours`; a newcomer's turn would fall `after_closing`; `full` to its cap. */
export const CLOSED_REASONS = [
  'switched_off',
  'day_closed',
  'holiday',
  'absence',
  'hours',
  'after_closing',
  'full',
] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

export interface HoursFault {
  index: number;
  field: 'from' | 'until';
  code: 'hours_backwards' | 'hours_overlap';
}

/** Of two opening times that overlap, the fault is reported on the one that starts later. */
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

/** The earliest start of any queue that is outside its hours. */
export const nextStartOf = (queues: readonly {startsAt: string | null}[]): string | null =>
  queues.flatMap(({startsAt}) => startsAt ?? []).sort()[0] ?? null;

/** The times at which at least one of several queues is open, in order. */
export function combinedHours(hours: readonly OpeningTime[]): OpeningTime[] {
  const combined: OpeningTime[] = [];
  for (const time of [...hours].sort((a, b) => a.weekday - b.weekday || a.from.localeCompare(b.from))) {
    const last = combined.at(-1);
    if (last?.weekday !== time.weekday || last.until < time.from) combined.push({...time});
    else if (last.until < time.until) last.until = time.until;
  }
  return combined;
}
