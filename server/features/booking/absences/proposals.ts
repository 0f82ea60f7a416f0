import type {FreeSlot} from '#common/contract/slots';
import {bestReplacement, type DoctorTime} from '#common/domain/booking/absence';
import {overlaps} from '#common/domain/booking/fitting';
import {dayOf, type Day} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {freeSlotsInOrder, needsOf} from '../appointments/freeSlots';
import type {BookingRow} from '../appointments/tables';

interface FreeTime extends DoctorTime {
  day: Day;
  slot: FreeSlot;
}

/** Gives those usable times that lie on the first day that has any. */
type FirstDay = (isUsable: (time: FreeTime) => boolean) => Promise<FreeTime[]>;

/** Reads a doctor's free times once, and only as far as they are needed. */
function firstDayIn(slots: AsyncGenerator<FreeSlot>, timeZone: string): FirstDay {
  const read: FreeTime[] = [];
  async function readNext(): Promise<FreeTime | undefined> {
    const next = await slots.next();
    if (next.done) return undefined;
    const start = Date.parse(next.value.start);
    read.push({...next.value, start, day: dayOf(start, timeZone), slot: next.value});
    return read.at(-1);
  }
  return async isUsable => {
    const usable: FreeTime[] = [];
    for (let index = 0; ; index++) {
      const time = read[index] ?? (await readNext());
      if (!time || time.day !== (usable[0] ?? time).day) return usable;
      if (isUsable(time)) usable.push(time);
    }
  };
}

/** The lab's bookings stay in the lab, and nobody else is sent there. */
async function queuesFor(scope: Scope, {queueId}: BookingRow): Promise<string[]> {
  const queues = [...(await scope.allRows('queues'))].sort((a, b) => a.sortIndex - b.sortIndex);
  const doctors = queues.filter(({access}) => access !== 'internal').map(({id}) => id);
  return doctors.includes(queueId) ? doctors : [queueId];
}

/**
 * A new time for each booking, by its id, such that all of them can be taken together. It is never before the old time,
 * which the patient may come for without having read the news, unless they have checked in.
 */
export async function proposeTimes(
  scope: Scope,
  bookings: readonly BookingRow[],
  withoutQueueIds: readonly string[],
): Promise<Map<string, FreeSlot>> {
  const {timeZone} = scope.practice;
  const earliest = ({state, start}: BookingRow): number => (state === 'checked_in' ? scope.now : start);
  if (bookings.length === 0) return new Map();
  const from = dayOf(Math.min(...bookings.map(earliest)), timeZone);
  const searches = new Map<string, FirstDay>();
  const taken: DoctorTime[] = [];
  const proposals = new Map<string, FreeSlot>();
  for (const booking of bookings) {
    const free: FreeTime[] = [];
    for (const queueId of await queuesFor(scope, booking)) {
      if (withoutQueueIds.includes(queueId)) continue;
      const filter = {...needsOf(booking), queueId, from, by: 'staff'} as const;
      const key = JSON.stringify(filter);
      const firstDay = searches.get(key) ?? firstDayIn(freeSlotsInOrder(scope, filter), timeZone);
      searches.set(key, firstDay);
      const others = taken.filter(time => time.queueId === queueId);
      free.push(
        ...(await firstDay(time => time.start >= earliest(booking) && !others.some(one => overlaps(one, time)))),
      );
    }
    const best = bestReplacement(booking, free, timeZone);
    if (!best) continue;
    taken.push(best);
    proposals.set(booking.id, best.slot);
  }
  return proposals;
}
