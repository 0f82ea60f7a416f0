import {MINUTE, type Instant} from '../time';

/** Whole minutes since the patient joined, checked in or came from another queue. The wait ends with the first call. */
export function minutesWaited(
  ticket: {createdAt: string; calledAt: string | null; waitingSince?: string},
  now: Instant,
): number {
  const until = ticket.calledAt === null ? now : Date.parse(ticket.calledAt);
  return Math.max(0, Math.floor((until - Date.parse(ticket.waitingSince ?? ticket.createdAt)) / MINUTE));
}
