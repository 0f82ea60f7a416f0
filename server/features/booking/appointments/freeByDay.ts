import {DAY, dayOf, type Day, type Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {run} from '#server/db/statements';
import type {OfferedSlot} from './offers';
import {spanOfDays} from './queries';

export type Order = 'asc' | 'desc';

interface DaySlots {
  day: Day;
  slots: OfferedSlot[];
}

/** A few days of a doctor who has time, and weeks of one who has not. */
const SLOTS_AT_ONCE = {asc: 200, desc: 100};
/** Nearly every patient looks at these, so their slots are cached. */
const NEAR_DAYS = 14;

/** A search runs this dozens of times. With `state` as a parameter, the index of free slots would not be used. */
function readFree(scope: Scope, queueId: string, from: Instant, before: Instant, order: Order): Promise<OfferedSlot[]> {
  scope.noteRead('slots');
  const columns = '"id", "start", "minutes", "evenIfClosed", "kindIds", "online"';
  const free = `"queueId" = ? and "practiceId" = ? and "state" = 'free' and "start" >= ? and "start" < ?`;
  const text = `select ${columns} from "slots" where ${free} order by "start" ${order} limit ${SLOTS_AT_ONCE[order]}`;
  return run(scope.shared, text, [queueId, scope.practice.id, from, before]);
}

const cachedFree = cached(readFree);

/** One doctor's free slots, a whole day at a time and each day in order. It reads only as far as it is asked. */
export async function* freeByDay(
  scope: Scope,
  queueId: string,
  {from, before}: {from: Instant; before: Instant},
  order: Order,
): AsyncGenerator<DaySlots> {
  let open: (DaySlots & {from: Instant; before: Instant}) | undefined;
  const inOrder = ({day, slots}: DaySlots): DaySlots => ({day, slots: order === 'asc' ? slots : slots.reverse()});
  for (let isFirst = true; ; isFirst = false) {
    await scope.letOthersIn();
    const isNear = from < scope.now + NEAR_DAYS * DAY && (order === 'asc' || isFirst);
    const rows = await (isNear ? cachedFree : readFree)(scope, queueId, from, before, order);
    for (const row of rows) {
      if (!open || row.start < open.from || row.start >= open.before) {
        if (open) yield inOrder(open);
        const day = dayOf(row.start, scope.practice.timeZone);
        open = {day, slots: [], ...spanOfDays(scope, day, day)};
      }
      open.slots.push(row);
    }
    const last = rows[SLOTS_AT_ONCE[order] - 1];
    if (!last) break;
    if (order === 'asc') from = last.start + 1;
    else before = last.start;
  }
  if (open) yield inOrder(open);
}
