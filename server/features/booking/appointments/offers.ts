// The one definition of which time is offered to whom. The lists of free times and the booking itself both ask here.
import type {Kind} from '#common/contract/kinds';
import {runsInto} from '#common/domain/booking/absence';
import {bookableSpan} from '#common/domain/booking/booking';
import {withoutDeletedKinds} from '#common/domain/booking/schedule';
import {dayOf, instantOf, type Day, type Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {closedDaysOf} from '../holidays/closedDays';
import {kindExists} from '../kinds/kinds';
import {absentSpansByQueue} from './absentTime';
import type {Booker} from './queries';
import type {SlotRow} from './tables';

/** No more than the rules need: a search reads thousands, and each text column adds a fifth to that. */
export type OfferedSlot = Omit<SlotRow, 'practiceId' | 'queueId' | 'day' | 'state' | 'scheduled' | 'expiresAt'>;

/** The starts that are offered. Notice and horizon bind patients only. */
export const offeredSpan = ({practice, now}: Scope, by: Booker['kind']): {from: Instant; before: Instant} =>
  by === 'patient' ? bookableSpan(practice, now) : {from: now, before: Number.MAX_SAFE_INTEGER};

/** In the practice's order. An internal queue is the desk's alone. */
export async function offeredQueueIds(scope: Scope, by: Booker['kind']): Promise<string[]> {
  const queues = (await scope.allRows('queues')).filter(({access}) => by === 'staff' || access !== 'internal');
  return queues.sort((a, b) => a.sortIndex - b.sortIndex).map(({id}) => id);
}

const closedDaysIn = cached(({practice}, year: string) => closedDaysOf(practice, `${year}-01-01`, `${year}-12-31`));

export type WorkingTime = (slot: OfferedSlot, queueId: string) => boolean;

/** Tells whether the doctor works at the time of a slot of this day. The desk is not offered other slots, but may book them. */
export async function workingTimeOn(scope: Scope, day: Day): Promise<WorkingTime> {
  const closed = (await closedDaysIn(scope, day.slice(0, 4))).has(day);
  const absent = await absentSpansByQueue(scope);
  // Set where staff have closed today.
  const reopens = new Map((await scope.allRows('queues')).map(({id, closedUntil}) => [id, closedUntil]));
  return (slot, queueId) =>
    (!closed || slot.evenIfClosed) &&
    slot.start >= (reopens.get(queueId) ?? 0) &&
    !runsInto(slot, absent.get(queueId) ?? []);
}

export const isKindOffered = (kind: Kind, queueId: string, by: Booker['kind']): boolean =>
  kind.queueIds.includes(queueId) && (kind.online || by === 'staff');

/** Tells whether a slot's block takes this kind from this caller. The desk may put a visit of no kind into any block. */
export async function blockRule(
  scope: Scope,
  by: Booker['kind'],
  kind: Kind | null,
): Promise<(slot: OfferedSlot) => boolean> {
  const {timeZone} = scope.practice;
  const midnight = instantOf(dayOf(scope.now, timeZone), '24:00', timeZone);
  const exists = await kindExists(scope);
  return slot => {
    const {kindIds, online, start} = withoutDeletedKinds(slot, exists);
    return (
      (!kindIds?.length || (kind ? kindIds.includes(kind.id) : by === 'staff')) &&
      (by === 'staff' || online === 'always' || (online === 'on_the_day' && start < midnight))
    );
  };
}
