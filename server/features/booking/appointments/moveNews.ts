// News of a move may wait for the morning. Until then the patient has the old time, and what follows starts from there.
import {UNDO_MINUTES} from '#common/domain/queue/states';
import {MINUTE} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {cardWaitingForMorning, contactOf, withdrawNews, type FormerPlace} from '#server/features/notify';
import {tellPatient} from './bookingCards';
import type {BookingRow} from './tables';

export interface UnsentMove {
  from: FormerPlace;
  /** A device has had the new time on show for longer than a slip takes to undo. */
  mayBeSeen: boolean;
}

/** Ask before the booking's cards are changed. */
export async function unsentMove(scope: Scope, {id}: BookingRow): Promise<UnsentMove | undefined> {
  const from = (await cardWaitingForMorning(scope, id, 'moved'))?.movedFrom;
  if (!from) return undefined;
  const hasDevice = Boolean((await contactOf(scope, id))?.deviceRefs.length);
  return {from, mayBeSeen: hasDevice && scope.now - from.leftAt > UNDO_MINUTES * MINUTE};
}

export async function tellOfMove(
  scope: Scope,
  before: BookingRow,
  after: BookingRow,
  unsent: UnsentMove | undefined,
): Promise<void> {
  const movedFrom = unsent?.from ?? {start: before.start, queueId: before.queueId, leftAt: scope.now};
  const isUndone = movedFrom.start === after.start && movedFrom.queueId === after.queueId;
  if (isUndone && !unsent?.mayBeSeen) await withdrawNews(scope, after.id, 'moved');
  else await tellPatient(scope, after, 'moved', {movedFrom});
}
