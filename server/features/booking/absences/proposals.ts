import type {FreeSlot} from '#common/contract/slots';
import {inLocalTime, isBetterReplacement, type DoctorTime, type LocalTime} from '#common/domain/booking/absence';
import {overlaps} from '#common/domain/booking/fitting';
import {isStation} from '#common/domain/booking/starterKinds';
import {dayOf, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {freeSlotsInOrder, needsOf} from '../appointments/freeSlots';
import type {BookingRow} from '../appointments/tables';

interface FreeTime extends LocalTime {
  slot: FreeSlot;
}

/** One doctor's free times for one length of visit. They are read once, and only as far as they are needed. */
class FreeTimes {
  private read: FreeTime[] = [];

  constructor(
    private readonly slots: AsyncGenerator<FreeSlot>,
    private readonly timeZone: string,
    /** The proposals so far, with any doctor. */
    private readonly taken: readonly DoctorTime[],
  ) {}

  /** Those from `earliest` on that lie on the first day that has any. */
  async firstDayFrom(earliest: Instant): Promise<FreeTime[]> {
    const times: FreeTime[] = [];
    for (let index = 0; ; index++) {
      const time = this.read[index] ?? (await this.readNext());
      if (!time || time.day !== (times[0] ?? time).day) return times;
      if (time.start >= earliest) times.push(time);
    }
  }

  drop(taken: DoctorTime): void {
    if (this.read[0]?.queueId === taken.queueId) this.read = this.read.filter(time => !overlaps(time, taken));
  }

  private async readNext(): Promise<FreeTime | undefined> {
    for (let next = await this.slots.next(); !next.done; next = await this.slots.next()) {
      const slot = next.value;
      const time = {...inLocalTime({...slot, start: Date.parse(slot.start)}, this.timeZone), slot};
      if (this.taken.some(other => other.queueId === time.queueId && overlaps(other, time))) continue;
      this.read.push(time);
      return time;
    }
    return undefined;
  }
}

/** The lab's bookings stay in the lab, and nobody else is sent there. */
async function queuesFor(scope: Scope, {queueId}: BookingRow): Promise<string[]> {
  const queues = [...(await scope.allRows('queues'))].sort((a, b) => a.sortIndex - b.sortIndex);
  const doctors = queues.filter(queue => !isStation(queue)).map(({id}) => id);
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
  const searches = new Map<string, FreeTimes>();
  const taken: DoctorTime[] = [];
  const loadOf = (queueId: string): number => taken.filter(time => time.queueId === queueId).length;
  const proposals = new Map<string, FreeSlot>();
  for (const booking of bookings) {
    await scope.letOthersIn();
    const lost = inLocalTime(booking, timeZone);
    let best: FreeTime | undefined;
    // Of equal times the first wins, so the patients are shared out among the colleagues.
    for (const queueId of (await queuesFor(scope, booking)).sort((a, b) => loadOf(a) - loadOf(b))) {
      if (best?.start === lost.start) break;
      if (withoutQueueIds.includes(queueId)) continue;
      const filter = {...needsOf(booking), queueId, from, by: 'staff'} as const;
      const key = JSON.stringify(filter);
      const search = searches.get(key) ?? new FreeTimes(freeSlotsInOrder(scope, filter), timeZone, taken);
      searches.set(key, search);
      for (const time of await search.firstDayFrom(earliest(booking))) {
        if (!best || isBetterReplacement(lost, time, best)) best = time;
      }
    }
    if (!best) continue;
    taken.push(best);
    for (const search of searches.values()) search.drop(best);
    proposals.set(booking.id, best.slot);
  }
  return proposals;
}
