import {MINUTE, type Instant} from '../time';
import {ownCheckIn, type Advised} from './booking';

/** Whoever is due later than this after a relative is not taken to come along. */
const TOGETHER_MINUTES = 90;

/** Whether `other` may check in with `first`, although its own check-in may not have opened. */
export const mayComeAlong = (first: Advised, other: Advised, now: Instant): boolean =>
  ownCheckIn(other, now) !== 'late' && other.start <= first.start + TOGETHER_MINUTES * MINUTE;
