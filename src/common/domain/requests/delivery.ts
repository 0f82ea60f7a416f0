import {minutesWithin} from '../forecast/spans';
import type {Span} from '../forecast/types';
import {DAY, HOUR, RETENTION, type Instant} from '../time';

/** A record lies sealed for at most this long before its 24 hours start. */
export const LONGEST_HOLD = 7 * DAY;
const ENOUGH_OPEN_MINUTES = 120;
const STAFF_AWAY_AFTER = 2 * HOUR;
const ACTIVITY_REPORTED_AFTER = HOUR / 2;

export interface Openings {
  /** Merged, from now on. Without opening hours, they are all the time that is not closed by a holiday or an absence. */
  spans: readonly Span[];
  hasHours: boolean;
  staffActiveAt: Instant | null;
}

/** `at_opening` has the `deliverAt`; `when_active` waits for staff to act; `closed` is for longer than a hold lasts. */
export const DELIVERY_MODES = ['now', 'at_opening', 'when_active', 'closed'] as const;
export type Delivery =
  | {mode: 'at_opening'; deliverAt: Instant}
  | {mode: Exclude<(typeof DELIVERY_MODES)[number], 'at_opening'>; deliverAt: null};

const leavesTime = (spans: readonly Span[], from: Instant): boolean =>
  minutesWithin(spans, from, from + RETENTION) >= ENOUGH_OPEN_MINUTES;

/** When the practice is next open, which is `now` while it is. Null where that is not known. */
export function nextOpen({spans}: Openings, now: Instant): Instant | null {
  const span = spans.find(({until}) => until > now);
  return span ? Math.max(span.from, now) : null;
}

export const isAtWork = (openings: Openings, now: Instant): boolean =>
  openings.hasHours
    ? nextOpen(openings, now) === now
    : openings.staffActiveAt !== null && now - openings.staffActiveAt < STAFF_AWAY_AFTER;

/** Reading changes nothing, so staff who only read would count as away. */
export const asksForActivity = ({hasHours, staffActiveAt}: Openings, now: Instant): boolean =>
  !hasHours && now - (staffActiveAt ?? -Infinity) >= ACTIVITY_REPORTED_AFTER;

/** For a record that waits since `sentAt`. An opening that is too short to deal with it is passed over, if a longer follows. */
export function heldDelivery(openings: Openings, sentAt: Instant, now: Instant): Delivery {
  const {spans, hasHours} = openings;
  if (!hasHours && isAtWork(openings, now)) return {mode: 'now', deliverAt: null};
  const starts = spans
    .filter(({from, until}) => until > now && (from > sentAt || !hasHours))
    .map(({from}) => Math.max(from, now))
    .filter(start => start <= sentAt + LONGEST_HOLD);
  const deliverAt = starts.find(start => leavesTime(spans, start)) ?? starts[0];
  if (deliverAt === undefined) return {mode: 'closed', deliverAt: null};
  return hasHours ? {mode: 'at_opening', deliverAt} : {mode: 'when_active', deliverAt: null};
}

/** What the patient's main button offers. */
export const offeredDelivery = (openings: Openings, now: Instant): Delivery =>
  openings.hasHours && leavesTime(openings.spans, now)
    ? {mode: 'now', deliverAt: null}
    : heldDelivery(openings, now, now);

/** What becomes of `deliver: "when_open"`. */
export const deliveryWhenOpen = (openings: Openings, now: Instant): Delivery =>
  isAtWork(openings, now) ? offeredDelivery(openings, now) : heldDelivery(openings, now, now);

/** The first opening after today's work: what expires before it is lost unless staff deal with it today. */
export const nextWorkday = ({spans}: Openings, dayEndsAt: Instant): Instant | null =>
  spans.filter(({until}) => until > dayEndsAt).map(({from}) => Math.max(from, dayEndsAt))[0] ?? null;
