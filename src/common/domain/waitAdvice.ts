import type {Presence} from './forecast/types';
import type {Instant} from './time';

interface WaitingTicket {
  presence: Presence;
  calling: boolean;
  /** Null again once the alert is withdrawn. */
  alertedAt: string | null;
  forecast: {earliest: string; leaveAt: string | null; vague: boolean} | null;
}

export type Advice =
  {kind: 'here' | 'onWay' | 'hold' | 'noTelling' | 'leaveNow'} | {kind: 'leaveAt' | 'beThereBy'; at: Instant};

/** The one instruction that a waiting patient reads. */
export function adviceFor({presence, calling, alertedAt, forecast}: WaitingTicket, now: Instant): Advice {
  if (presence === 'here') return {kind: 'here'};
  if (presence === 'on_way') return {kind: 'onWay'};
  if (!calling || !forecast) return {kind: 'hold'};
  if (forecast.vague) return {kind: 'noTelling'};
  const at = Date.parse(forecast.leaveAt ?? forecast.earliest);
  // The clock decides too, so that a phone without a connection still says when to go.
  if (alertedAt || at <= now) return {kind: 'leaveNow'};
  return {kind: forecast.leaveAt ? 'leaveAt' : 'beThereBy', at};
}

/** A longer wait is easier to plan as a clock time. */
const LONGEST_IN_MINUTES = 60;

/** Of a ticket, or of a queue for someone who would join it now. */
export interface Wait {
  etaMinutes: number;
  /** Missing in a view that an earlier release saved on the device. */
  waitMinutes?: number;
  calling?: boolean;
}

export interface Headline {
  /** Null where there is no telling. */
  minutes: number | null;
  /** The clock time to lead with. */
  turnAt: string | null;
}

export function headlineFor(
  {etaMinutes, waitMinutes = etaMinutes, calling}: Wait,
  forecast?: {likely: string | null; vague: boolean} | null,
): Headline {
  if (forecast?.vague) return {minutes: null, turnAt: null};
  // While nobody calls, the time holds only if it is known when they will.
  const timeHolds = calling || waitMinutes !== etaMinutes;
  return {minutes: waitMinutes, turnAt: (waitMinutes > LONGEST_IN_MINUTES && timeHolds && forecast?.likely) || null};
}
