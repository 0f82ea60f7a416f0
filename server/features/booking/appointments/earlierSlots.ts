import type {Scope} from '#server/db/scope';
import {removeCards, tellPatient} from './bookingCards';
import {listFreeSlots, needsOf} from './freeSlots';
import {updateBooking} from './queries';
import type {BookingRow, SlotRow} from './tables';
import {withStates} from './ticketLink';

async function wantingEarlier(scope: Scope, queueId: string): Promise<BookingRow[]> {
  const rows = await scope.rowsWhere('bookings', 'wantsEarlier', true);
  return withStates(
    scope,
    rows.filter(row => row.queueId === queueId),
  );
}

export async function withdrawOffer(scope: Scope, booking: BookingRow): Promise<BookingRow> {
  await removeCards(scope, booking, ({kind}) => kind === 'earlier_slot');
  return updateBooking(scope, booking, {offeredSlotId: null});
}

/** Takes back the cards about slots of this queue that are no longer free. */
export async function withdrawLostOffers(scope: Scope, queueId: string): Promise<void> {
  const offered = (await wantingEarlier(scope, queueId)).filter(({offeredSlotId}) => offeredSlotId);
  if (offered.length === 0) return;
  const slotIds = [...new Set(offered.map(({offeredSlotId}) => offeredSlotId ?? ''))];
  const free = await scope.from('slots').select('id').where('id', 'in', slotIds).where('state', '=', 'free').execute();
  for (const booking of offered) {
    if (!free.some(({id}) => id === booking.offeredSlotId)) await withdrawOffer(scope, booking);
  }
}

/**
 * Tells those who asked about the first of these newly free slots that they could book. The slots are of one queue and
 * in order. Nobody hears of the slot that they left themselves, or of one later than the one they already know of.
 */
export async function offerEarlier(scope: Scope, opened: readonly SlotRow[], leftBy?: string): Promise<void> {
  const [first] = opened;
  const bookings = first ? await wantingEarlier(scope, first.queueId) : [];
  if (!first || bookings.length === 0) return;
  for (const booking of bookings) {
    if (booking.id === leftBy) continue;
    const filter = {...needsOf(booking), queueId: first.queueId, until: opened.at(-1)?.day};
    const bookable = await listFreeSlots(scope, {...filter, from: booking.offeredSlotId ? undefined : first.day});
    const place = (id: string | null): number => bookable.findIndex(slot => slot.id === id);
    const slot = opened.find(({id}) => place(id) >= 0);
    if (!slot || booking.start <= slot.start) continue;
    if (place(booking.offeredSlotId) >= 0 && place(booking.offeredSlotId) <= place(slot.id)) continue;
    await withdrawOffer(scope, booking);
    await updateBooking(scope, booking, {offeredSlotId: slot.id});
    await tellPatient(scope, booking, 'earlier_slot', {at: slot.start, expiresAt: slot.start});
  }
}
