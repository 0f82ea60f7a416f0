import {MINUTE, type Instant} from '../time';
import type {Forecast, Journey} from './types';

/** The alert is timed as for this journey where the patient gave none. */
export const DEFAULT_TRAVEL_MINUTES = 15;

export const isAlertDue = ({alertAt}: Forecast, now: Instant): boolean => alertAt !== null && alertAt <= now;

/** True for someone who gave travel minutes and has not had that long since the alert, or since setting off. */
export function cannotBeHereYet({presence, travelMinutes, alertedAt, setOffAt}: Journey, now: Instant): boolean {
  if (presence === 'here' || !travelMinutes) return false;
  return now < Math.min(alertedAt ?? Infinity, setOffAt ?? Infinity) + travelMinutes * MINUTE;
}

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
