import {DEFAULT_TRAVEL_MINUTES} from '../forecast/arrival';
import type {Presence} from '../forecast/types';
import {MINUTE, type Instant} from '../time';

/** The cards that carry the advice. A ticket has at most one. */
export const ADVICE_KINDS = ['leave_now', 'leave_later', 'delayed'] as const;
export type AdviceKind = (typeof ADVICE_KINDS)[number];

export const isAdvice = (kind: string): kind is AdviceKind => ADVICE_KINDS.some(each => each === kind);

interface WaitingTicket {
  presence: Presence;
  calling: boolean;
  /** Null again once the alert is withdrawn. */
  alertedAt: string | null;
  delayed: boolean;
  forecast: {earliest: string; leaveAt: string | null; vague: boolean} | null;
}

export type Advice =
  | {kind: 'here' | 'onWay' | 'delayed' | 'hold' | 'noTelling' | 'leaveNow'}
  | {kind: 'leaveAt' | 'beThereBy'; at: Instant};

/** The one instruction that a waiting patient reads. */
export function adviceFor({presence, calling, alertedAt, delayed, forecast}: WaitingTicket, now: Instant): Advice {
  if (presence === 'here') return {kind: 'here'};
  if (presence === 'on_way') return {kind: delayed ? 'delayed' : 'onWay'};
  if (!calling || !forecast) return {kind: 'hold'};
  if (forecast.vague) return {kind: 'noTelling'};
  const at = Date.parse(forecast.leaveAt ?? forecast.earliest);
  // The clock decides too, so that a phone without a connection still says when to go.
  if (alertedAt || at <= now) return {kind: 'leaveNow'};
  return {kind: forecast.leaveAt ? 'leaveAt' : 'beThereBy', at};
}

/** More than an alert's head start and tolerance together. */
const EARLY_MINUTES = 40;

/** While nobody is being called the time to leave stays put, so "Leave now" may show beside a much later window. */
export const arrivesEarly = (travelMinutes: number | null, earliest: string, now: Instant): boolean =>
  (Date.parse(earliest) - now) / MINUTE - (travelMinutes ?? DEFAULT_TRAVEL_MINUTES) > EARLY_MINUTES;

/** A longer wait is easier to plan as a clock time. */
const LONGEST_IN_MINUTES = 60;

/** Of a ticket, or of a queue for someone who would join it now. */
export interface Wait {
  etaMinutes: number;
  waitMinutes: number;
  calling?: boolean;
}

export interface Headline {
  /** Null where there is no telling. */
  minutes: number | null;
  /** The clock time to lead with. */
  turnAt: string | null;
}

export function headlineFor(
  {etaMinutes, waitMinutes, calling}: Wait,
  forecast?: {likely: string | null; vague: boolean} | null,
): Headline {
  if (forecast?.vague) return {minutes: null, turnAt: null};
  // While nobody calls, the time holds only if it is known when they will.
  const timeHolds = calling || waitMinutes !== etaMinutes;
  return {minutes: waitMinutes, turnAt: (waitMinutes > LONGEST_IN_MINUTES && timeHolds && forecast?.likely) || null};
}
