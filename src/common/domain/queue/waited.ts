import {MINUTE, type Instant} from '../time';

/** Whole minutes since the patient joined or checked in. The wait ends with the first call. */
export function minutesWaited(ticket: {createdAt: string; calledAt: string | null}, now: Instant): number {
  const until = ticket.calledAt === null ? now : Date.parse(ticket.calledAt);
  return Math.max(0, Math.floor((until - Date.parse(ticket.createdAt)) / MINUTE));
}
