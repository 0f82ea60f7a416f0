import type {FreeSlot, slotRoutes} from '#common/contract/slots';
import {lastBookableDay} from '#common/domain/booking/booking';
import {addDays, dayOf, MINUTE, type Day} from '#common/domain/time';
import {isLoopback} from '#server/config';
import type {OwnTransactions, Request} from '#server/core/feature';
import {tooManyUntil} from '#server/core/refusal';
import {countUse} from '#server/db/counters';
import type {Scope} from '#server/db/scope';
import {listFreeSlots, type SlotFilter} from './freeSlots';

type Listing = Request<typeof slotRoutes.free> & OwnTransactions<typeof slotRoutes.free>;

const DAYS_AT_ONCE = 14;
const LONG_LIST = 5000;

async function readStep(scope: Scope, filter: SlotFilter): Promise<{slots: FreeSlot[]; nextDay?: Day}> {
  const today = dayOf(scope.now, scope.practice.timeZone);
  const horizon = lastBookableDay(scope.practice, scope.now);
  const from = filter.from && filter.from > today ? filter.from : today;
  const last = filter.until && filter.until < horizon ? filter.until : horizon;
  if (from > last) return {slots: []};
  const nextDay = addDays(from, DAYS_AT_ONCE);
  if (nextDay > last) return {slots: await listFreeSlots(scope, {...filter, from, until: last})};
  return {slots: await listFreeSlots(scope, {...filter, from, until: addDays(nextDay, -1)}), nextDay};
}

/** For the one read that anyone can make expensive. Refuses it past its limit. */
async function countLongList({services, address}: Listing): Promise<void> {
  if (isLoopback(address)) return;
  const allowance = {key: `long lists ${address}`, most: 30, window: 10 * MINUTE};
  const until = await services.store.transaction(({db, now}) => countUse(db, services.keys, now, [allowance]));
  if (until) throw tooManyUntil(until, services.clock());
}

/** Anyone may ask for a whole year. It is read a fortnight at a time, so that other requests get their turn in between. */
export async function listInSteps(request: Listing): Promise<FreeSlot[]> {
  const {read, query} = request;
  const slots: FreeSlot[] = [];
  let {from} = query;
  do {
    const step = await read(scope => readStep(scope, {...query, from}));
    const wasShort = slots.length <= LONG_LIST;
    for (const slot of step.slots) slots.push(slot);
    if (wasShort && slots.length > LONG_LIST) await countLongList(request);
    from = step.nextDay;
  } while (from);
  return slots;
}
