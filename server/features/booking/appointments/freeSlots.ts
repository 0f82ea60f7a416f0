import type {Kind} from '#common/contract/kinds';
import {FIRST_FREE_DAYS, type FreeDays, type FreeSlot} from '#common/contract/slots';
import {fitsIn} from '#common/domain/booking/fitting';
import {dayOf, instantOf, iso, type Day, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {findKind, listKinds} from '../kinds/kinds';
import {freeByDay, type Order} from './freeByDay';
import {blockRule, isKindOffered, offeredQueueIds, offeredSpan, workingTimeOn} from './offers';
import type {Booker} from './queries';
import type {BookingRow, SlotRow} from './tables';

export interface SlotFilter {
  from?: Day;
  until?: Day;
  queueId?: string;
  kindId?: string | null;
  /** Without it, the kind's minutes, or else each slot's own. */
  minutes?: number;
  /** Whose rules apply; a patient's, unless told otherwise. */
  by?: Booker['kind'];
}

/** What a booking needs of another time. */
export const needsOf = ({kindId, minutes, keepsLength}: BookingRow): SlotFilter => ({
  kindId,
  minutes: keepsLength ? minutes : undefined,
});

interface Search {
  from: Instant;
  before: Instant;
  queueIds: string[];
  kind: Kind | null;
  minutes?: number;
  by: Booker['kind'];
}

async function searchFor(scope: Scope, filter: SlotFilter): Promise<Search> {
  const {from, until, queueId, kindId, by = 'patient'} = filter;
  const {timeZone} = scope.practice;
  const span = offeredSpan(scope, by);
  const kind = kindId ? await findKind(scope, kindId) : null;
  const queueIds = await offeredQueueIds(scope, by);
  return {
    from: Math.max(span.from, from ? instantOf(from, '00:00', timeZone) : 0),
    before: Math.min(span.before, until ? instantOf(until, '24:00', timeZone) : Infinity),
    queueIds: queueIds.filter(id => id === (queueId ?? id) && (!kind || isKindOffered(kind, id, by))),
    kind,
    minutes: filter.minutes ?? kind?.minutes,
    by,
  };
}

export const slotView = ({
  id,
  queueId,
  start,
  minutes,
}: Pick<SlotRow, 'id' | 'queueId' | 'start' | 'minutes'>): FreeSlot => ({id, queueId, start: iso(start), minutes});

/** A doctor's days with a time that fits. */
async function* daysOf(
  scope: Scope,
  {from, before, kind, minutes, by}: Search,
  queueId: string,
  order: Order = 'asc',
): AsyncGenerator<{day: Day; slots: FreeSlot[]}, undefined> {
  const {timeZone} = scope.practice;
  const isAllowed = blockRule(scope, by, kind);
  const lengths = (await listKinds(scope)).filter(({queueIds}) => queueIds.includes(queueId)).map(one => one.minutes);
  // From midnight, so that what is cached serves all day.
  const span = {from: instantOf(dayOf(from, timeZone), '00:00', timeZone), before};
  for await (const {day, slots} of freeByDay(scope, queueId, span, order)) {
    const isWorking = await workingTimeOn(scope, day);
    const free = slots.filter(slot => slot.start >= from && isAllowed(slot) && isWorking(slot));
    const starts =
      minutes === undefined
        ? free.map(slotView)
        : fitsIn(free, minutes, Math.min(minutes, ...lengths)).map(({slot: {id, start}, gapFree}) => ({
            id,
            queueId,
            start: iso(start),
            minutes,
            gapFree,
          }));
    if (starts.length > 0) yield {day, slots: starts};
  }
}

const inOrder = (a: FreeSlot, b: FreeSlot): number =>
  (a.start === b.start ? a.queueId < b.queueId : a.start < b.start) ? -1 : 1;

/** The starts at which the whole visit fits, earliest first. Each of them can be booked. */
export async function listFreeSlots(scope: Scope, filter: SlotFilter): Promise<FreeSlot[]> {
  const search = await searchFor(scope, filter);
  const found: FreeSlot[][] = [];
  for (const queueId of search.queueIds) for await (const {slots} of daysOf(scope, search, queueId)) found.push(slots);
  return found.flat().sort(inOrder);
}

/** The same for one doctor, read only as far as it is asked for. */
export async function* freeSlotsInOrder(
  scope: Scope,
  filter: SlotFilter & {queueId: string},
): AsyncGenerator<FreeSlot> {
  const search = await searchFor(scope, filter);
  for (const queueId of search.queueIds) for await (const {slots} of daysOf(scope, search, queueId)) yield* slots;
}

/** The last day of each doctor who has a time that fits at all. */
async function lastDays(scope: Scope, search: Search): Promise<Map<string, Day>> {
  const days = new Map<string, Day>();
  for (const queueId of search.queueIds) {
    const last = (await daysOf(scope, search, queueId, 'desc').next()).value;
    if (last) days.set(queueId, last.day);
  }
  return days;
}

export async function listFreeDays(
  scope: Scope,
  {days: wanted = FIRST_FREE_DAYS, ...filter}: SlotFilter & {days?: number},
): Promise<FreeDays> {
  const lastOf = await lastDays(scope, await searchFor(scope, {...filter, from: undefined, queueId: undefined}));
  const search = await searchFor(scope, filter);
  const queueIds = search.queueIds.filter(id => lastOf.has(id));
  const byDay = new Map<Day, FreeSlot[]>();
  let days: Day[] = [];
  for (const queueId of queueIds) {
    // One day more than is wanted gives `nextDay`. The other doctors need not look at it, or beyond it.
    const nextDay = days[wanted];
    const before = nextDay ? instantOf(nextDay, '00:00', scope.practice.timeZone) : search.before;
    let count = 0;
    for await (const {day, slots} of daysOf(scope, {...search, before}, queueId)) {
      byDay.set(day, [...(byDay.get(day) ?? []), ...slots]);
      if (++count > wanted) break;
    }
    days = [...byDay.keys()].sort();
  }
  return {
    days: days.slice(0, wanted).map(day => ({day, slots: byDay.get(day)?.sort(inOrder) ?? []})),
    nextDay: days[wanted] ?? null,
    lastDay:
      queueIds
        .flatMap(id => lastOf.get(id) ?? [])
        .sort()
        .at(-1) ?? null,
    queueIds: [...lastOf.keys()],
  };
}
