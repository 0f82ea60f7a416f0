import type {StaffBooking} from '#common/contract/bookings';
import type {FreeSlot, slotRoutes} from '#common/contract/slots';
import {MINUTE, type Day} from '#common/domain/time';
import {isLoopback} from '#server/config';
import type {OpenList, OwnTransactions, Request} from '#server/core/feature';
import {tooManyUntil} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {countUse} from '#server/db/counters';
import type {Scope} from '#server/db/scope';
import {firstFreeSlots} from './freeSlots';
import {BOOKINGS_AT_ONCE, bookingsAfter, bookingViews} from './queries';
import {withStates} from './ticketLink';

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

type Cursor = Parameters<typeof bookingsAfter>[1];

async function bookingsFrom(scope: Scope, after: Cursor): Promise<{items: StaffBooking[]; next?: Cursor}> {
  const page = await bookingsAfter(scope, after);
  return {...(await bookingViews(scope, await withStates(scope, page))), next: page[BOOKINGS_AT_ONCE - 1]};
}

async function* laterBookings({store}: Services, practiceId: string, after?: Cursor): AsyncGenerator<StaffBooking[]> {
  while (after) {
    const cursor: Cursor = after;
    const {items, next} = await store.read(practiceId, scope => bookingsFrom(scope, cursor));
    yield items;
    after = next;
  }
}

/** All that are not cancelled. Those beyond a long list are read only as the caller takes them in. */
export async function listAllBookings(scope: Scope, services: Services): Promise<OpenList<StaffBooking>> {
  const items: StaffBooking[] = [];
  let next: Cursor | undefined = {start: 0, id: ''};
  while (next && items.length < LONG_LIST) {
    const page = await bookingsFrom(scope, next);
    items.push(...page.items);
    next = page.next;
  }
  return {items, rest: next && laterBookings(services, scope.practice.id, next)};
}
