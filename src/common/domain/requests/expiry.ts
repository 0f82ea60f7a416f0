import {DAY, HOUR, type Instant} from '../time';
import type {InboxKind} from './kinds';

/** What a patient sends and the practice must deal with before it is deleted. */
export type SentKind = InboxKind | 'message';

/** Long enough to outlast a long weekend, so that the patient can send it once the practice is back. */
const DRAFT_LASTS = 2 * DAY;
/** How long a device keeps what it sent, and the server how that ended. */
export const COPY_LASTS = 14 * DAY;

/** `opensAt` is the practice's next opening, where it is closed now. */
export const draftExpiry = (now: Instant, opensAt: Instant | null): Instant =>
  Math.max(now, opensAt ?? now) + DRAFT_LASTS;

/** What was true an hour ago may not be now, so such a message asks before it goes. */
export const isStale = (wantedAt: Instant, now: Instant): boolean => now - wantedAt > HOUR;
