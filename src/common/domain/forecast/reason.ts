import {MINUTE, type Instant} from '../time';
import {sum} from './maths';
import {minutesWithin} from './spans';
import type {Blocked, ForecastInput, ForecastReason} from './types';

const NOTICEABLE_MINUTES = 10;

/** The usual visits that a booking adds to the wait of those whose turn comes after `from`. */
interface BookedVisit {
  from: Instant;
  visits: number;
  /** A patient who comes back from another queue, rather than a booking. */
  returns?: boolean;
  /** Of its ticket, once it is checked in. */
  id?: string;
  /** Its place, once its time has come: it then holds up only those behind it. */
  personsAhead?: number;
}

export interface Circumstances {
  input: ForecastInput;
  blocked: readonly Blocked[];
  bookings: readonly BookedVisit[];
  serving: number;
  visitMinutes: number;
  /** Until the first doctor is free; 0 unless all are in a visit. */
  busyMinutes: number;
}

/** With the minutes that it adds. */
type Cause = [number, ForecastReason];

/** The largest cause of a gap between the formula and the likely call. Known facts go before guesses about the pace. */
export function reasonFor(
  likely: Instant,
  {id, personsAhead}: {id: string; personsAhead: number},
  ownBookingAt: Instant,
  circumstances: Circumstances,
): ForecastReason | null {
  const {input, blocked, bookings, serving, visitMinutes, busyMinutes} = circumstances;
  const gap = (likely - input.now) / MINUTE - Math.round(personsAhead * input.headlineMinutes);
  if (Math.abs(gap) <= NOTICEABLE_MINUTES) return null;
  // Only a booking is called outside opening hours. A call at a break's end is rounded to its minute, and is not one.
  const outsideHours = blocked.find(({from, until}) => from <= likely && likely + MINUTE <= until);
  if ((gap < 0 || outsideHours) && ownBookingAt <= likely) return {kind: 'appointment', until: ownBookingAt};
  if (gap < 0) return serving > input.doctors ? {kind: 'doctors', count: serving} : {kind: 'faster'};

  const before = bookings.filter(
    booking => booking.id !== id && booking.from <= likely && (booking.personsAhead ?? -1) < personsAhead,
  );
  const minutesAhead = personsAhead * visitMinutes;
  const delayBy = (kind: 'bookings' | 'returning'): Cause => {
    const meant = before.filter(({returns = false}) => returns === (kind === 'returning'));
    return [(sum(meant.map(({visits}) => visits)) * visitMinutes) / serving, {kind, count: meant.length}];
  };
  const facts: Cause[] = [
    [minutesAhead / serving - minutesAhead / input.doctors, {kind: 'doctors', count: serving}],
    delayBy('bookings'),
    delayBy('returning'),
    ...blocked
      .filter(block => block !== outsideHours)
      .map(({kind, from, until}): Cause => [
        minutesWithin([{from, until}], input.now, likely),
        {kind: kind === 'opening' ? kind : 'break', until},
      ]),
  ];
  const guesses: Cause[] = [
    [minutesAhead / Math.max(serving, input.doctors) - personsAhead * input.headlineMinutes, {kind: 'slower'}],
    [busyMinutes, {kind: 'visit'}],
  ];
  const explainedByFacts = sum(facts.map(([minutes]) => Math.max(0, minutes)));
  const causes = explainedByFacts > NOTICEABLE_MINUTES ? facts : [...guesses, ...facts];
  const [minutes, reason] = causes.reduce((largest, cause) => (cause[0] > largest[0] ? cause : largest));
  return minutes > 0 ? reason : {kind: 'slower'};
}
