import {MINUTE, type Instant} from '../time';
import type {Forecast, Journey} from './types';

/** The alert is timed as for this journey where the patient gave none. */
export const DEFAULT_TRAVEL_MINUTES = 15;

/** Visits alone spread a window by less than the wait itself; this much more comes of bookings or a long break. */
const VAGUE_MINUTES = 90;
/** Extra room for someone who has been sent off, so that a window at the limit does not flap. */
const VAGUE_SLACK_MINUTES = 20;
/** A slim chance of a turn before lunch must not send someone off for one in the afternoon. */
const LONGEST_HEAD_START_MINUTES = 30;

/** `plainMinutes` is how long the visits ahead and the one in progress take. */
export const isVague = (windowMinutes: number, plainMinutes: number, {alertedAt}: Journey): boolean =>
  windowMinutes > plainMinutes + VAGUE_MINUTES + (alertedAt === null ? 0 : VAGUE_SLACK_MINUTES);

/** Minutes until it is time to leave, from those until a call first has a chance, and until the window begins. */
export const minutesToLeave = (arriveBy: number, earliest: number, {travelMinutes}: Journey): number =>
  Math.max(arriveBy, earliest - LONGEST_HEAD_START_MINUTES) - (travelMinutes ?? DEFAULT_TRAVEL_MINUTES);

/** The time to leave, and what follows from it for this patient. */
export const departure = (
  departAt: Instant | null,
  {travelMinutes, alertedAt}: Journey,
): Pick<Forecast, 'departAt' | 'leaveAt'> => ({
  departAt,
  leaveAt: travelMinutes === null ? null : (alertedAt ?? departAt),
});

/** When the patient is in the practice, if they set off at `now` at the latest. Without travel minutes: already. */
export function earliestArrival(journey: Journey, now: Instant): Instant {
  const {presence, travelMinutes, alertedAt, setOffAt, arrivedAt} = journey;
  if (!travelMinutes) return -Infinity;
  const expected = Math.min(alertedAt ?? now, setOffAt ?? now, now) + travelMinutes * MINUTE;
  return presence === 'here' ? Math.min(expected, arrivedAt ?? -Infinity) : expected;
}

export interface Traveller extends Journey {
  /** A caller whom the desk has not yet told to come. */
  awaitsRing?: boolean;
}

/** True for someone whom nobody has rung, or who has not had their travel minutes since the alert or setting off. */
export const cannotBeHereYet = (traveller: Traveller, now: Instant): boolean =>
  traveller.presence !== 'here' && (traveller.awaitsRing === true || earliestArrival(traveller, now) > now);

export interface NextCall<Ticket> {
  ticket: Ticket;
  /** They keep their place. */
  passedOver: Ticket[];
}

/** Whom Call next takes from the waiting tickets, given in order; null when there are none. */
export function pickNext<Ticket extends Traveller & {urgent: boolean}>(
  waiting: readonly Ticket[],
  now: Instant,
): NextCall<Ticket> | null {
  const someoneIsHere = waiting.some(({presence}) => presence === 'here');
  const firstInReach = waiting.findIndex(ticket => ticket.urgent || !cannotBeHereYet(ticket, now));
  const firstTold = waiting.findIndex(ticket => ticket.urgent || !ticket.awaitsRing);
  const place = Math.max(0, someoneIsHere ? firstInReach : firstTold);
  const ticket = waiting[place];
  return ticket ? {ticket, passedOver: waiting.slice(0, place)} : null;
}
