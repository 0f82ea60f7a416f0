import type {Presence} from './forecast/types';
import type {Instant} from './time';

interface WaitingTicket {
  presence: Presence;
  calling: boolean;
  alertedAt: string | null;
  forecast: {earliest: string; leaveAt: string | null} | null;
}

export type Advice = {kind: 'here' | 'onWay' | 'hold' | 'leaveNow'} | {kind: 'leaveAt' | 'beThereBy'; at: Instant};

/** The one instruction that a waiting patient reads. */
export function adviceFor({presence, calling, alertedAt, forecast}: WaitingTicket, now: Instant): Advice {
  if (presence === 'here') return {kind: 'here'};
  if (presence === 'on_way') return {kind: 'onWay'};
  // An alert is never withdrawn; without one, nobody is sent to a locked door.
  if (alertedAt) return {kind: 'leaveNow'};
  if (!calling || !forecast) return {kind: 'hold'};
  const at = Date.parse(forecast.leaveAt ?? forecast.earliest);
  // The clock decides too, so that a phone without a connection still says when to go.
  if (at <= now) return {kind: 'leaveNow'};
  return {kind: forecast.leaveAt ? 'leaveAt' : 'beThereBy', at};
}
