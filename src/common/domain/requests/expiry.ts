import {DAY, HOUR, RETENTION, type Instant} from '../time';
import type {InboxKind} from './kinds';

/** What a patient sends and the practice must deal with before it is deleted. */
export type SentKind = InboxKind | 'message';
export type RequestKind = 'message' | 'prescription' | 'form';

const EXPIRES_SOON = 4 * HOUR;
/** Long enough to outlast a long weekend, so that the patient can send it once the practice is back. */
const DRAFT_LASTS = 2 * DAY;
/** How long a device keeps what it sent, and the server how that ended. */
export const RECEIPT_LASTS = 14 * DAY;

export const expiresSoon = (expiresAt: Instant, now: Instant): boolean => expiresAt - now <= EXPIRES_SOON;

/** `opensAt` is the practice's next opening, where it is closed now. */
export const draftExpiry = (now: Instant, opensAt: Instant | null): Instant =>
  Math.max(now, opensAt ?? now) + DRAFT_LASTS;

export const receiptExpiry = (sentAt: Instant): Instant => sentAt + RETENTION + RECEIPT_LASTS;

/** What was true an hour ago may not be now, so such a message asks before it goes. */
export const isStale = (wantedAt: Instant, now: Instant): boolean => now - wantedAt > HOUR;
