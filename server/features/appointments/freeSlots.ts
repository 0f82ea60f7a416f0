import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import {FIRST_FREE_DAYS, type FreeDays, type FreeSlot} from '../../../src/common/contract/slots';
import {bookableSpan} from '../../../src/common/domain/booking';
import {daysBetween} from '../../../src/common/domain/calendar';
import {addDays, DAY, dayOf, instantOf, iso, MINUTE, type Day, type Instant} from '../../../src/common/domain/time';
import type {Tables} from '../../adapters/database/tables';
import {preparedInPractice} from '../../core/preparedInPractice';
import type {Scope} from '../../core/scope';
import {closedDaysOf} from '../holidays/closedDays';
import {listQueues} from '../queues/queues';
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
  closed: Day[];
}

/** Nearly every patient looks at these, so their slots are remembered. */
const NEAR_DAYS = 14;

type Offer = (filter: SlotFilter) => Bounds;

/** With `isOffered`, the one definition of what a patient may book: free, within notice and horizon, not on a closed day. */
async function slotsOnOffer(scope: Scope): Promise<Offer> {
  const {practice, now} = scope;
  const {timeZone} = practice;
  const span = bookableSpan(practice, now);
  const [today, lastDay] = [dayOf(now, timeZone), dayOf(span.before, timeZone)];
  const closed = await scope.remember(`closedDays ${today}`, async () => [
    ...(await closedDaysOf(practice, today, lastDay)),
  ]);
  return ({from, until, queueId}) => ({
    from: Math.max(span.from, from ? instantOf(from, '00:00', timeZone) : 0),
    before: Math.min(span.before, until ? instantOf(until, '24:00', timeZone) : Infinity),
    queueId,
    closed: closed.filter(day => day >= (from ?? day) && day <= (until ?? day)),
  });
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

const selectOffered = preparedInPractice((scope, bounds: Bounds) =>
  scope
    .from('slots')
    .where(isOffered(bounds))
    .select(['id', 'queueId', 'start', 'minutes'])
    .orderBy('start')
    .orderBy('queueId'),
);

const selectIfOffered = preparedInPractice((scope, {id, bounds}: {id: string; bounds: Bounds}) =>
  scope.from('slots').select('start').where('id', '=', id).where(isOffered(bounds)),
);

const markIfOffered = preparedInPractice((scope, {id, bounds}: {id: string; bounds: Bounds}) =>
  scope.update('slots').set({state: 'booked'}).where('id', '=', id).where(isOffered(bounds)).returningAll(),
);

const edgeQuery = (order: 'asc' | 'desc'): ((scope: Scope, bounds: Bounds) => Promise<{day: Day}[]>) =>
  preparedInPractice((scope, bounds: Bounds) =>
    scope
      .from('slots')
      .where(isOffered(bounds))
      .select('day')
      .orderBy('start', order)
      .limit(eb => eb.lit(1)),
  );
const selectEdge = {asc: edgeQuery('asc'), desc: edgeQuery('desc')};

export const findOffered = async (scope: Scope, id: string): Promise<{start: Instant} | undefined> =>
  (await selectIfOffered(scope, {id, bounds: (await slotsOnOffer(scope))({})}))[0];

/** A patient's compare-and-set from free to booked. */
export const takeOffered = async (scope: Scope, id: string): Promise<SlotRow | undefined> =>
  (await markIfOffered(scope, {id, bounds: (await slotsOnOffer(scope))({})}))[0];

export const slotView = ({id, queueId, start, minutes}: Pick<SlotRow, keyof FreeSlot>): FreeSlot => ({
  id,
  queueId,
  start: iso(start),
  minutes,
});

/** The whole day, so that what is remembered does not depend on the clock. */
const freeSlotsOn = (scope: Scope, day: Day, closed: Day[]): Promise<FreeSlot[]> =>
  scope.remember(`freeSlots/${day}`, async fresh =>
    (await selectOffered(fresh, {...spanOfDays(scope, day, day), closed})).map(slotView),
  );

export async function listFreeSlots(scope: Scope, filter: SlotFilter): Promise<FreeSlot[]> {
  const {timeZone} = scope.practice;
  const bounds = (await slotsOnOffer(scope))(filter);
  if (bounds.from >= bounds.before) return [];
  if (bounds.before > scope.now + NEAR_DAYS * DAY) return (await selectOffered(scope, bounds)).map(slotView);

  const [from, before] = [iso(bounds.from), iso(bounds.before)];
  const slots: FreeSlot[] = [];
  for (const day of daysBetween(dayOf(bounds.from, timeZone), dayOf(bounds.before - 1, timeZone))) {
    for (const slot of await freeSlotsOn(scope, day, bounds.closed)) {
      if (slot.start >= from && slot.start < before && slot.queueId === (filter.queueId ?? slot.queueId))
        slots.push(slot);
    }
  }
  return slots;
}

/** Hops from day to day along the index, so the cost does not grow with the number of slots in the year. */
async function findFreeDays(
  scope: Scope,
  {from, queueId, days: wanted = FIRST_FREE_DAYS}: SlotFilter & {days?: number},
): Promise<FreeDays> {
  const offer = await slotsOnOffer(scope);
  const edgeDay = async (filter: SlotFilter, order: 'asc' | 'desc' = 'asc'): Promise<Day | null> =>
    (await selectEdge[order](scope, offer(filter)))[0]?.day ?? null;

  const days: FreeDays['days'] = [];
  let nextDay = await edgeDay({from, queueId});
  while (nextDay && days.length < wanted) {
    days.push({day: nextDay, slots: await listFreeSlots(scope, {from: nextDay, until: nextDay, queueId})});
    nextDay = await edgeDay({from: addDays(nextDay, 1), queueId});
  }
  const queueIds: string[] = [];
  for (const {id} of await listQueues(scope)) {
    if (await edgeDay({queueId: id})) queueIds.push(id);
  }
  return {days, nextDay, lastDay: await edgeDay({queueId}, 'desc'), queueIds};
}

/** Every patient starts on the first page. Slots begin on whole minutes, so once a minute is exact. */
export function listFreeDays(scope: Scope, query: Parameters<typeof findFreeDays>[1]): Promise<FreeDays> {
  if (query.from || (query.days ?? 0) > FIRST_FREE_DAYS) return findFreeDays(scope, query);
  const key = `freeDays/${query.queueId}/${query.days}/${Math.ceil(scope.now / MINUTE)}`;
  return scope.remember(key, fresh => findFreeDays(fresh, query));
}
