import type {SelectQueryBuilder} from 'kysely';
import type {Kind} from '#common/contract/kinds';
import {FIRST_FREE_DAYS, type FreeDays, type FreeSlot} from '#common/contract/slots';
import {fitsIn} from '#common/domain/booking/fitting';
import {addDays, DAY, instantOf, iso, type Day, type Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Tables} from '#server/db/tables';
import {findKind, listKinds} from '../kinds/kinds';
import {blockRule, isKindOffered, offeredSpan, workingTimeOn, type OfferedSlot} from './offers';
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
}

/** Nearly every patient looks at these, so their slots are cached. */
const NEAR_DAYS = 14;

async function searchFor(scope: Scope, filter: SlotFilter): Promise<Search> {
  const {from, until, queueId, kindId, by = 'patient'} = filter;
  const {timeZone} = scope.practice;
  const span = offeredSpan(scope, by);
  const kind = kindId ? await findKind(scope, kindId) : null;
  const queues = [...(await scope.allRows('queues'))].sort((a, b) => a.sortIndex - b.sortIndex);
  return {
    from: Math.max(span.from, from ? instantOf(from, '00:00', timeZone) : 0),
    before: Math.min(span.before, until ? instantOf(until, '24:00', timeZone) : Infinity),
    queueIds: queues.map(({id}) => id).filter(id => id === (queueId ?? id) && (!kind || isKindOffered(kind, id, by))),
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

const freeIn = (
  scope: Scope,
  queueId: string,
  span: Pick<Search, 'from' | 'before'>,
): SelectQueryBuilder<Tables, 'slots', object> =>
  scope
    .from('slots')
    .where('queueId', '=', queueId)
    .where('state', '=', 'free')
    .where('start', '>=', span.from)
    .where('start', '<', span.before);

const readFree = (scope: Scope, queueId: string, day: Day): Promise<OfferedSlot[]> =>
  freeIn(scope, queueId, spanOfDays(scope, day, day))
    .select(['id', 'queueId', 'day', 'start', 'minutes', 'evenIfClosed', 'kindIds', 'online'])
    .orderBy('start')
    .execute();

const cachedFree = cached(readFree);

async function startsOn(scope: Scope, search: Search, queueId: string, day: Day): Promise<FreeSlot[]> {
  const {kind, minutes, by} = search;
  const isNear = spanOfDays(scope, day, day).from < scope.now + NEAR_DAYS * DAY;
  const [isWorking, isAllowed] = [await workingTimeOn(scope, day), blockRule(scope, by, kind)];
  const free = (await (isNear ? cachedFree : readFree)(scope, queueId, day)).filter(
    slot => slot.start >= search.from && isWorking(slot) && isAllowed(slot),
  );
  if (minutes === undefined) return free.map(slotView);
  const lengths = (await listKinds(scope)).filter(({queueIds}) => queueIds.includes(queueId)).map(one => one.minutes);
  return fitsIn(free, minutes, Math.min(minutes, ...lengths)).map(({slot, gapFree}) => ({
    ...slotView(slot),
    minutes,
    gapFree,
  }));
}

/** A queue's days with a time that fits. It hops along the index, so days without a free slot cost nothing. */
async function* daysOf(
  scope: Scope,
  search: Search,
  queueId: string,
  order: 'asc' | 'desc' = 'asc',
): AsyncGenerator<{day: Day; slots: FreeSlot[]}, undefined> {
  let {from, before} = search;
  for (;;) {
    const next = await freeIn(scope, queueId, {from, before}).select('day').orderBy('start', order).limit(1).execute();
    const day = next[0]?.day;
    if (!day) return;
    const slots = await startsOn(scope, search, queueId, day);
    if (slots.length > 0) yield {day, slots};
    if (order === 'asc') from = spanOfDays(scope, addDays(day, 1), day).from;
    else before = spanOfDays(scope, day, day).from;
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

export async function listFreeDays(
  scope: Scope,
  {days: wanted = FIRST_FREE_DAYS, ...filter}: SlotFilter & {days?: number},
): Promise<FreeDays> {
  const search = await searchFor(scope, filter);
  const byDay = new Map<Day, FreeSlot[]>();
  for (const queueId of search.queueIds) {
    let count = 0;
    for await (const {day, slots} of daysOf(scope, search, queueId)) {
      byDay.set(day, [...(byDay.get(day) ?? []), ...slots]);
      if (++count > wanted) break;
    }
  }
  const days = [...byDay.keys()].sort();

  const anyTime = await searchFor(scope, {...filter, from: undefined, queueId: undefined});
  const queueIds: string[] = [];
  const lastDays: Day[] = [];
  for (const queueId of anyTime.queueIds) {
    const last = (await daysOf(scope, anyTime, queueId, 'desc').next()).value;
    if (last) queueIds.push(queueId);
    if (last && search.queueIds.includes(queueId)) lastDays.push(last.day);
  }
  return {
    days: days.slice(0, wanted).map(day => ({day, slots: byDay.get(day)?.sort(inOrder) ?? []})),
    nextDay: days[wanted] ?? null,
    lastDay: lastDays.sort().at(-1) ?? null,
    queueIds,
  };
}
