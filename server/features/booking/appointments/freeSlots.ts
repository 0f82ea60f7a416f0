import type {Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool} from 'kysely';
import {FIRST_FREE_DAYS, type FreeDays, type FreeSlot} from '#common/contract/slots';
import {bookableSpan} from '#common/domain/booking/booking';
import {daysBetween} from '#common/domain/booking/calendar';
import {addDays, DAY, dayOf, instantOf, iso, type Day, type Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Tables} from '#server/db/tables';
import {closedDaysOf} from '../holidays/closedDays';
import {spanOfDays} from './queries';
import type {SlotRow} from './tables';

export interface SlotFilter {
  from?: Day;
  until?: Day;
  queueId?: string;
}

interface Bounds {
  from: Instant;
  before: Instant;
  queueId?: string;
  closed: readonly Day[];
}

/** Nearly every patient looks at these, so their slots are cached. */
const NEAR_DAYS = 14;

const closedDaysAhead = cached(async ({practice, now}) => {
  const dayAt = (instant: Instant): Day => dayOf(instant, practice.timeZone);
  return [...(await closedDaysOf(practice, dayAt(now), dayAt(bookableSpan(practice, now).before)))];
});

/** With `isOffered`, the one definition of what a patient may book: free, within notice and horizon, not on a closed day. */
async function bookableBounds(scope: Scope, {from, until, queueId}: SlotFilter = {}): Promise<Bounds> {
  const {timeZone} = scope.practice;
  const span = bookableSpan(scope.practice, scope.now);
  return {
    from: Math.max(span.from, from ? instantOf(from, '00:00', timeZone) : 0),
    before: Math.min(span.before, until ? instantOf(until, '24:00', timeZone) : Infinity),
    queueId,
    closed: (await closedDaysAhead(scope)).filter(day => day >= (from ?? day) && day <= (until ?? day)),
  };
}

const isOffered =
  ({from, before, queueId, closed}: Bounds) =>
  (eb: ExpressionBuilder<Tables, 'slots'>): Expression<SqlBool> =>
    eb.and([
      eb('state', '=', 'free'),
      eb('start', '>=', from),
      eb('start', '<', before),
      ...(queueId ? [eb('queueId', '=', queueId)] : []),
      ...(closed.length > 0 ? [eb.or([eb('day', 'not in', closed), eb.ref('evenIfClosed')])] : []),
    ]);

const offered = (scope: Scope, bounds: Bounds): SelectQueryBuilder<Tables, 'slots', object> =>
  scope.from('slots').where(isOffered(bounds));

export const findOffered = async (scope: Scope, id: string): Promise<{start: Instant} | undefined> =>
  offered(scope, await bookableBounds(scope))
    .select('start')
    .where('id', '=', id)
    .executeTakeFirst();

/** A patient's compare-and-set from free to booked. */
export async function takeOffered(scope: Scope, id: string): Promise<SlotRow | undefined> {
  const marking = scope.update('slots').set({state: 'booked'}).where('id', '=', id);
  const bounds = await bookableBounds(scope);
  return marking.where(isOffered(bounds)).returningAll().executeTakeFirst();
}

export const slotView = ({id, queueId, start, minutes}: Pick<SlotRow, keyof FreeSlot>): FreeSlot => ({
  id,
  queueId,
  start: iso(start),
  minutes,
});

async function listOffered(scope: Scope, bounds: Bounds): Promise<FreeSlot[]> {
  const slots = offered(scope, bounds).select(['id', 'queueId', 'start', 'minutes']);
  return (await slots.orderBy('start').orderBy('queueId').execute()).map(slotView);
}

const freeSlotsOn = cached(async (scope, day: Day) =>
  listOffered(scope, {
    ...spanOfDays(scope, day, day),
    closed: (await closedDaysAhead(scope)).filter(one => one === day),
  }),
);

export async function listFreeSlots(scope: Scope, filter: SlotFilter): Promise<FreeSlot[]> {
  const {timeZone} = scope.practice;
  const bounds = await bookableBounds(scope, filter);
  if (bounds.from >= bounds.before) return [];
  if (bounds.before > scope.now + NEAR_DAYS * DAY) return listOffered(scope, bounds);

  const [from, before] = [iso(bounds.from), iso(bounds.before)];
  const slots: FreeSlot[] = [];
  for (const day of daysBetween(dayOf(bounds.from, timeZone), dayOf(bounds.before - 1, timeZone))) {
    for (const slot of await freeSlotsOn(scope, day)) {
      if (slot.start >= from && slot.start < before && slot.queueId === (filter.queueId ?? slot.queueId))
        slots.push(slot);
    }
  }
  return slots;
}

/** The first or the last day that has a bookable slot. */
async function outermostDay(scope: Scope, filter: SlotFilter, order: 'asc' | 'desc' = 'asc'): Promise<Day | null> {
  const slots = offered(scope, await bookableBounds(scope, filter));
  return (await slots.select('day').orderBy('start', order).limit(1).executeTakeFirst())?.day ?? null;
}

/** Hops from day to day along the index, so the cost does not grow with the number of slots in the year. */
export async function listFreeDays(
  scope: Scope,
  {from, queueId, days: wanted = FIRST_FREE_DAYS}: SlotFilter & {days?: number},
): Promise<FreeDays> {
  const days: FreeDays['days'] = [];
  let nextDay = await outermostDay(scope, {from, queueId});
  while (nextDay && days.length < wanted) {
    days.push({day: nextDay, slots: await listFreeSlots(scope, {from: nextDay, until: nextDay, queueId})});
    nextDay = await outermostDay(scope, {from: addDays(nextDay, 1), queueId});
  }
  const queueIds: string[] = [];
  for (const {id} of await scope.from('queues').select('id').orderBy('sortIndex').execute()) {
    if (await outermostDay(scope, {queueId: id})) queueIds.push(id);
  }
  return {days, nextDay, lastDay: await outermostDay(scope, {queueId}, 'desc'), queueIds};
}
