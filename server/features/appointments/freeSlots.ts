import type {SelectQueryBuilder} from 'kysely';
import {FIRST_FREE_DAYS, type FreeDays, type FreeSlot} from '../../../src/common/contract/slots';
import {bookableSpan} from '../../../src/common/domain/booking';
import {addDays, dayOf, instantOf, iso, type Day} from '../../../src/common/domain/time';
import type {Tables} from '../../adapters/database/tables';
import type {Scope} from '../../core/scope';
import {closedDaysOf} from '../holidays/closedDays';
import {listQueues} from '../queues/queues';
import type {SlotRow} from './tables';

export interface SlotFilter {
  from?: Day;
  until?: Day;
  queueId?: string;
}

type Offer = (filter: SlotFilter) => SelectQueryBuilder<Tables, 'slots', object>;

/** The one definition of what a patient may book: free, within notice and horizon, and not on a closed day. */
export async function slotsOnOffer(scope: Scope): Promise<Offer> {
  const {practice, now} = scope;
  const {timeZone} = practice;
  const span = bookableSpan(practice, now);
  const closed = [...(await closedDaysOf(practice, dayOf(now, timeZone), dayOf(span.before, timeZone)))];
  return ({from, until, queueId}) => {
    let slots = scope
      .from('slots')
      .where('state', '=', 'free')
      .where('start', '>=', Math.max(span.from, from ? instantOf(from, '00:00', timeZone) : 0))
      .where('start', '<', Math.min(span.before, until ? instantOf(until, '24:00', timeZone) : Infinity));
    if (queueId) slots = slots.where('queueId', '=', queueId);
    if (closed.length > 0) slots = slots.where(eb => eb.or([eb('day', 'not in', closed), eb.ref('evenIfClosed')]));
    return slots;
  };
}

export const slotView = ({id, queueId, start, minutes}: Pick<SlotRow, keyof FreeSlot>): FreeSlot => ({
  id,
  queueId,
  start: iso(start),
  minutes,
});

async function read(offer: Offer, filter: SlotFilter): Promise<FreeSlot[]> {
  const slots = offer(filter).select(['id', 'queueId', 'start', 'minutes']).orderBy('start').orderBy('queueId');
  return (await slots.execute()).map(slotView);
}

export const listFreeSlots = async (scope: Scope, filter: SlotFilter): Promise<FreeSlot[]> =>
  read(await slotsOnOffer(scope), filter);

/** Hops from day to day along the index, so the cost does not grow with the number of slots in the year. */
export async function listFreeDays(
  scope: Scope,
  {from, queueId, days: wanted = FIRST_FREE_DAYS}: SlotFilter & {days?: number},
): Promise<FreeDays> {
  const offer = await slotsOnOffer(scope);
  const edgeDay = async (filter: SlotFilter, order: 'asc' | 'desc' = 'asc'): Promise<Day | null> =>
    (await offer(filter).select('day').orderBy('start', order).limit(1).executeTakeFirst())?.day ?? null;

  const days: FreeDays['days'] = [];
  let nextDay = await edgeDay({from, queueId});
  while (nextDay && days.length < wanted) {
    days.push({day: nextDay, slots: await read(offer, {from: nextDay, until: nextDay, queueId})});
    nextDay = await edgeDay({from: addDays(nextDay, 1), queueId});
  }
  const queueIds: string[] = [];
  for (const {id} of await listQueues(scope)) {
    if (await edgeDay({queueId: id})) queueIds.push(id);
  }
  return {days, nextDay, lastDay: await edgeDay({queueId}, 'desc'), queueIds};
}
