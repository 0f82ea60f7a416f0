import type {FreeSlot, slotRoutes} from '#common/contract/slots';
import {MINUTE, type Day} from '#common/domain/time';
import {isLoopback} from '#server/config';
import type {OpenList, OwnTransactions, Request} from '#server/core/feature';
import {tooManyUntil} from '#server/core/refusal';
import {countUse} from '#server/db/counters';
import {firstFreeSlots} from './freeSlots';

type Listing = Request<typeof slotRoutes.free> & OwnTransactions<typeof slotRoutes.free>;

const LONG_LIST = 5000;
const SLOTS_A_STEP = 2000;

/** For the one read that anyone can make expensive. Refuses it past its limit. */
async function countLongList({services, address}: Listing): Promise<void> {
  if (isLoopback(address)) return;
  const allowance = {key: `long lists ${address}`, most: 30, window: 10 * MINUTE};
  const until = await services.store.transaction(({db, now}) => countUse(db, services.keys, now, [allowance]));
  if (until) throw tooManyUntil(until, services.clock());
}

async function* stepsFrom({read, query}: Listing, first: Day): AsyncGenerator<FreeSlot[]> {
  for (let from: Day | null = first; from;) {
    const filter = {...query, from};
    const step: Awaited<ReturnType<typeof firstFreeSlots>> = await read(scope =>
      firstFreeSlots(scope, filter, SLOTS_A_STEP),
    );
    yield step.slots;
    from = step.nextDay;
  }
}

/** Anyone may ask for a whole year. Its later days are read only as the caller takes them in. */
export async function listInSteps(request: Listing): Promise<OpenList<FreeSlot>> {
  const {slots, nextDay} = await request.read(scope => firstFreeSlots(scope, request.query, LONG_LIST));
  if (!nextDay) return {items: slots};
  await countLongList(request);
  return {items: slots, rest: stepsFrom(request, nextDay)};
}
