import {MINUTE, type Instant} from '../time';
import type {Forecast, Journey} from './types';

/** The alert is timed as for this journey where the patient gave none. */
export const DEFAULT_TRAVEL_MINUTES = 15;

export const isAlertDue = ({alertAt}: Forecast, now: Instant): boolean => alertAt !== null && alertAt <= now;

/** When the patient is in the practice, if they set off at `now` at the latest. Without travel minutes: already. */
export function earliestArrival(journey: Journey, now: Instant): Instant {
  const {presence, travelMinutes, alertedAt, setOffAt, arrivedAt} = journey;
  if (!travelMinutes) return -Infinity;
  const expected = Math.min(alertedAt ?? now, setOffAt ?? now, now) + travelMinutes * MINUTE;
  return presence === 'here' ? Math.min(expected, arrivedAt ?? -Infinity) : expected;
}

/** True for someone who gave travel minutes and has not had that long since the alert, or since setting off. */
export const cannotBeHereYet = (journey: Journey, now: Instant): boolean =>
  journey.presence !== 'here' && earliestArrival(journey, now) > now;

export interface NextCall<Ticket> {
  ticket: Ticket;
  /** They keep their place. */
  passedOver: Ticket[];
}

/** Whom Call next takes from the waiting tickets, given in order; null when there are none. */
export function pickNext<Ticket extends Journey & {urgent: boolean}>(
  waiting: readonly Ticket[],
  now: Instant,
): NextCall<Ticket> | null {
  const someoneIsHere = waiting.some(({presence}) => presence === 'here');
  const place = someoneIsHere ? waiting.findIndex(ticket => ticket.urgent || !cannotBeHereYet(ticket, now)) : 0;
  const ticket = waiting[place];
  return ticket ? {ticket, passedOver: waiting.slice(0, place)} : null;
}
