import {SECOND} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {readState} from '#server/db/serverState';

/** Late enough to keep SEQUENCE within its 32 bits. */
const COUNTED_FROM = Date.UTC(2025, 0);

/**
 * What a calendar file adds to a booking's `sequence`. A restore sets that back, and calendar apps ignore an entry with a
 * lower SEQUENCE than they hold. No booking changes once a second, so this is above all that went out before the restore.
 */
export async function firstSequence(scope: Scope): Promise<number> {
  const {at = COUNTED_FROM} = (await readState(scope.shared, 'lastRestore')) ?? {};
  return Math.max(0, Math.floor((at - COUNTED_FROM) / SECOND));
}
