// When a patient who is not in the practice is sent off, called back, or told of a delay.
import {MINUTE, type Instant} from '../time';

/** Smaller changes are left unsaid, so that the advice does not flap. */
const TOLERANCE = 10 * MINUTE;
/** Someone who already knows of a delay hears again only when it has grown by this much. */
const FURTHER_DELAY = 30 * MINUTE;

export type AlertStep = 'fire' | 'withdraw';

/**
 * What becomes of the leave-now alert of a patient at home. `departAt` is the time to leave as things stand, whatever
 * was said before, and null where nobody should be sent off.
 */
export function alertStep(alerted: boolean, departAt: Instant | null, now: Instant): AlertStep | null {
  if (alerted) return departAt === null || departAt > now + TOLERANCE ? 'withdraw' : null;
  return departAt !== null && departAt <= now ? 'fire' : null;
}

/** Whoever has only read the push is about to leave at `pushedTime`, although that has since moved later. */
export const wouldLeaveTooSoon = (pushedTime: Instant, departAt: Instant | null, now: Instant): boolean =>
  pushedTime <= now + TOLERANCE && (departAt ?? Infinity) > Math.max(pushedTime, now) + TOLERANCE;

/** When a patient who is on the way expects to be called. */
export interface Expectation {
  /** As it was forecast when they set off. */
  expectedAt: Instant;
  /** As it was forecast when they were last told of a delay. */
  delayedTo: Instant | null;
}

export type DelayStep = 'tell' | 'withdraw';

/** Whether a patient on the way is told that their turn has moved to `likely`, or that news is taken back. */
export function delayStep({expectedAt, delayedTo}: Expectation, likely: Instant, now: Instant): DelayStep | null {
  const delayBeyond = (told: Instant): number => likely - Math.max(told, now);
  if (delayedTo === null) return delayBeyond(expectedAt) > TOLERANCE ? 'tell' : null;
  if (likely - expectedAt <= TOLERANCE / 2) return 'withdraw';
  return delayBeyond(delayedTo) > FURTHER_DELAY ? 'tell' : null;
}
