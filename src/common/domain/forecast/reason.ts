import {MINUTE, type Instant} from '../time';
import {minutesWithin} from './spans';
import type {Blocked, ForecastInput, ForecastReason} from './types';

const NOTICEABLE_MINUTES = 10;

export interface Circumstances {
  input: ForecastInput;
  blocked: readonly Blocked[];
  /** When the bookings are due that go before this patient's turn, if it comes later. */
  bookings: readonly Instant[];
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
  personsAhead: number,
  ownBookingAt: Instant,
  circumstances: Circumstances,
): ForecastReason | null {
  const {input, blocked, bookings, serving, visitMinutes, busyMinutes} = circumstances;
  const gap = (likely - input.now) / MINUTE - Math.round(personsAhead * input.headlineMinutes);
  if (Math.abs(gap) <= NOTICEABLE_MINUTES) return null;
  // Only a booking is called outside opening hours.
  const outsideHours = blocked.find(({from, until}) => from <= likely && likely < until);
  if ((gap < 0 || outsideHours) && ownBookingAt <= likely) return {kind: 'appointment', until: ownBookingAt};
  if (gap < 0) return serving > input.doctors ? {kind: 'doctors', count: serving} : {kind: 'faster'};

  // Their own appointment is among the bookings.
  const count = bookings.filter(due => due <= likely).length - (ownBookingAt <= likely ? 1 : 0);
  const minutesAhead = personsAhead * visitMinutes;
  const facts: Cause[] = [
    [minutesAhead / serving - minutesAhead / input.doctors, {kind: 'doctors', count: serving}],
    [(count * visitMinutes) / serving, {kind: 'bookings', count}],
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
  const explainedByFacts = facts.reduce((sum, [minutes]) => sum + Math.max(0, minutes), 0);
  const causes = explainedByFacts > NOTICEABLE_MINUTES ? facts : [...guesses, ...facts];
  const [minutes, reason] = causes.reduce((largest, cause) => (cause[0] > largest[0] ? cause : largest));
  return minutes > 0 ? reason : {kind: 'slower'};
}
