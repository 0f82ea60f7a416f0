// A slot is booked for as long as a standing booking overlaps it.
import {endOf, type Timed} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import {DAY, MINUTE} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {placeholders, run} from '#server/db/statements';
import type {BookingRow, SlotRow} from './tables';
import {withStates} from './ticketLink';

/** Some time of one doctor. */
export interface QueueTime extends Timed {
  queueId: string;
}

declare module '#server/core/events' {
  interface Events {
    /** A listener may put other slots in their place. */
    scheduled_time_freed: QueueTime;
  }
}

/** In order. No slot or booking is longer than a day, which bounds the search. */
export const slotsDuring = (scope: Scope, time: QueueTime): Promise<SlotRow[]> =>
  scope
    .from('slots')
    .selectAll()
    .where('queueId', '=', time.queueId)
    .where('start', '>', time.start - DAY)
    .where('start', '<', endOf(time))
    .where(eb => eb(eb('start', '+', eb('minutes', '*', MINUTE)), '>', time.start))
    .orderBy('start')
    .execute();

/** Without cancelled ones; those that were squeezed in come last. */
export async function bookingsDuring(scope: Scope, time: QueueTime): Promise<BookingRow[]> {
  const rows = await scope
    .from('bookings')
    .selectAll()
    .where('start', '>', time.start - DAY)
    .where('start', '<', endOf(time))
    .where('queueId', '=', time.queueId)
    .where('state', '!=', 'cancelled')
    .orderBy('start')
    .execute();
  const during = rows.filter(row => overlaps(row, time)).sort((a, b) => Number(a.squeezed) - Number(b.squeezed));
  return withStates(scope, during);
}

/** By id alone, since with the practice in the query either database may walk all its slots. */
async function setState(scope: Scope, slots: readonly SlotRow[], state: SlotRow['state']): Promise<void> {
  if (slots.length === 0) return;
  const ids = slots.map(({id}) => id);
  scope.touch('slots');
  await run(scope.shared, `update "slots" set "state" = ? where "id" in ${placeholders(ids.length)}`, [state, ...ids]);
}

export const markBooked = (scope: Scope, slots: readonly SlotRow[]): Promise<void> =>
  setState(
    scope,
    slots.filter(({state}) => state === 'free'),
    'booked',
  );

/** For slots that were just added or offered again: a booking off the grid may be there already. Returns the ids of those taken. */
export async function markSlotsUnderBookings(scope: Scope, time: QueueTime): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const booking of await bookingsDuring(scope, time)) {
    const slots = await slotsDuring(scope, booking);
    await markBooked(scope, slots);
    for (const {id} of slots) taken.add(id);
  }
  return taken;
}

/** Frees and returns the slots of this time that no booking needs any more. One that is over stays, as the day's record. */
export async function freeSlotsDuring(scope: Scope, time: QueueTime): Promise<SlotRow[]> {
  const booked = (await slotsDuring(scope, time)).filter(slot => slot.state === 'booked' && endOf(slot) > scope.now);
  const standing = booked.length > 0 ? await bookingsDuring(scope, timeOfSlots(booked)) : [];
  const freed = booked.filter(slot => !standing.some(booking => overlaps(booking, slot)));
  await setState(scope, freed, 'free');
  if (!freed.some(({scheduled}) => scheduled)) return freed.map(slot => ({...slot, state: 'free'}));
  await scope.emit({type: 'scheduled_time_freed', ...timeOfSlots(freed)});
  return (await slotsDuring(scope, timeOfSlots(freed))).filter(({state}) => state === 'free');
}

/** From the first to the last of one queue's slots, which are in order. */
export function timeOfSlots(slots: readonly QueueTime[]): QueueTime {
  const [first, last] = [slots[0], slots.at(-1)];
  if (!first || !last) throw new Error('No slots');
  return {queueId: first.queueId, start: first.start, minutes: (endOf(last) - first.start) / MINUTE};
}
