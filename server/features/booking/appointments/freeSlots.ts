import type {Kind} from '#common/contract/kinds';
import {FIRST_FREE_DAYS, MOST_SLOTS, type FreeDays, type FreeSlot} from '#common/contract/slots';
import {fitsIn} from '#common/domain/booking/fitting';
import {dayOf, instantOf, iso, type Day, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {findKind, listKinds} from '../kinds/kinds';
import {freeByDay, type Order} from './freeByDay';
import {blockRule, isKindOffered, offeredQueueIds, offeredSpan, workingTimeOn, type WorkingTime} from './offers';
import {spanOfDays, type Booker} from './queries';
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
  /** Each day's rule, asked for once for all doctors. */
  workingTimes: Map<Day, WorkingTime>;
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
    workingTimes: new Map(),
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
  {from, before, kind, minutes, by, workingTimes}: Search,
  queueId: string,
  order: Order = 'asc',
): AsyncGenerator<{day: Day; slots: FreeSlot[]}, undefined> {
  const {timeZone} = scope.practice;
  const isAllowed = await blockRule(scope, by, kind);
  const lengths = (await listKinds(scope)).filter(({queueIds}) => queueIds.includes(queueId)).map(one => one.minutes);
  // From midnight, so that what is cached serves all day.
  const span = {from: instantOf(dayOf(from, timeZone), '00:00', timeZone), before};
  for await (const {day, slots} of freeByDay(scope, queueId, span, order)) {
    const isWorking = workingTimes.get(day) ?? (await workingTimeOn(scope, day));
    workingTimes.set(day, isWorking);
    const free = slots.filter(slot => slot.start >= from && isAllowed(slot) && isWorking(slot, queueId));
    const starts =
      minutes === undefined
        ? free.map(({id, start, minutes: length}) => slotView({id, queueId, start, minutes: length}))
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

/** `flat` is slow on thousands of items. */
const merged = (lists: FreeSlot[][]): FreeSlot[] => ([] as FreeSlot[]).concat(...lists).sort(inOrder);

/** The starts at which the whole visit fits, earliest first. Each of them can be booked. */
export async function listFreeSlots(scope: Scope, filter: SlotFilter): Promise<FreeSlot[]> {
  const search = await searchFor(scope, filter);
  const found: FreeSlot[][] = [];
  for (const queueId of search.queueIds) for await (const {slots} of daysOf(scope, search, queueId)) found.push(slots);
  return merged(found);
}

/** The same for one doctor, read only as far as it is asked for. */
export async function* freeSlotsInOrder(
  scope: Scope,
  filter: SlotFilter & {queueId: string},
): AsyncGenerator<FreeSlot> {
  const search = await searchFor(scope, filter);
  for (const queueId of search.queueIds) for await (const {slots} of daysOf(scope, search, queueId)) yield* slots;
}

type FirstDays = Pick<FreeDays, 'days' | 'nextDay'>;

/** Each doctor's times on the first `count` days that have any, and the day after those. Fewer days once they hold `most` times. */
async function firstDays(scope: Scope, search: Search, count: number, most: number): Promise<FirstDays> {
  const byDay = new Map<Day, FreeSlot[][]>();
  let days: Day[] = [];
  let nextDay: Day | null = null;
  for (const queueId of search.queueIds) {
    // Once a next day is known, the other doctors need not look at it, or beyond it.
    const before: Instant = nextDay ? spanOfDays(scope, nextDay, nextDay).from : search.before;
    const own = {days: 0, times: 0};
    for await (const {day, slots} of daysOf(scope, {...search, before}, queueId)) {
      const isOver = own.days++ >= count || own.times >= most;
      byDay.set(day, [...(byDay.get(day) ?? []), slots]);
      own.times += slots.length;
      if (isOver) break;
    }
    const found = [...byDay.keys()].sort();
    let times = 0;
    days = [];
    for (const day of found) {
      if (days.length >= count || times >= most) break;
      days.push(day);
      for (const slots of byDay.get(day) ?? []) times += slots.length;
    }
    nextDay = found[days.length] ?? null;
  }
  return {days: days.map(day => ({day, slots: merged(byDay.get(day) ?? [])})), nextDay};
}

/** Whole days of what `listFreeSlots` gives, until they hold `most` times. */
export async function firstFreeSlots(
  scope: Scope,
  filter: SlotFilter,
  most: number,
): Promise<{slots: FreeSlot[]; nextDay: Day | null}> {
  const {days, nextDay} = await firstDays(scope, await searchFor(scope, filter), Infinity, most);
  return {slots: ([] as FreeSlot[]).concat(...days.map(({slots}) => slots)), nextDay};
}

export async function listFreeDays(
  scope: Scope,
  {days: count, ...filter}: SlotFilter & {days?: number},
): Promise<FreeDays> {
  const search = await searchFor(scope, filter);
  const most = count ? MOST_SLOTS.inFreeDays : MOST_SLOTS.inFirstFreeDays;
  const {days, nextDay} = await firstDays(scope, search, count ?? FIRST_FREE_DAYS, most);
  if (days.length === 0 && !filter.from && !filter.queueId) return {days, nextDay, lastDay: null, queueIds: []};

  const anyTime = await searchFor(scope, {...filter, from: undefined, queueId: undefined});
  const queueIds: string[] = [];
  let lastDay: Day | null = null;
  for (const queueId of anyTime.queueIds) {
    const isListed = days.some(({slots}) => slots.some(slot => slot.queueId === queueId));
    // For a doctor who is known to have time, only a later last day would be news.
    const from: Instant = isListed && lastDay ? spanOfDays(scope, lastDay, lastDay).before : anyTime.from;
    const last: Day | undefined = (await daysOf(scope, {...anyTime, from}, queueId, 'desc').next()).value?.day;
    if (isListed || last) queueIds.push(queueId);
    if (last && search.queueIds.includes(queueId) && last > (lastDay ?? '')) lastDay = last;
  }
  return {days, nextDay, lastDay, queueIds};
}
