// An offer of an earlier time is derived from what is free now. Only the card that drew attention to it is stored.
import type {FreeSlot} from '#common/contract/slots';
import {timesOf} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import {dayOf, iso} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {cardsOfKind} from '#server/features/notify';
import {removeCards, tellPatient} from './bookingCards';
import {freeSlotsInOrder, needsOf, type SlotFilter} from './freeSlots';
import type {BookingRow, SlotRow} from './tables';
import {withStates} from './ticketLink';

const OFFERED = 3;

async function firstSlots(
  scope: Scope,
  filter: SlotFilter & {queueId: string},
  count: number,
  wanted: (slot: FreeSlot) => boolean = () => true,
): Promise<FreeSlot[]> {
  const found: FreeSlot[] = [];
  for await (const slot of freeSlotsInOrder(scope, filter)) if (wanted(slot) && found.push(slot) === count) break;
  return found;
}

/** Shared by all who need the same of one doctor. */
const soonestSlots = cached((scope, queueId: string, kindId?: string, minutes?: number) =>
  firstSlots(scope, {queueId, kindId, minutes}, OFFERED),
);

const wantsEarlier = (booking: BookingRow): boolean => booking.wantsEarlier && booking.state === 'booked';

/** The time that the patient has a card about, while it is free. */
export async function announcedSlot(scope: Scope, booking: BookingRow): Promise<FreeSlot | undefined> {
  const at = (await cardsOfKind(scope, 'earlier_slot')).find(({refId}) => refId === booking.id)?.at;
  if (!at) return undefined;
  const day = dayOf(Date.parse(at), scope.practice.timeZone);
  const filter = {...needsOf(booking), queueId: booking.queueId, from: day, until: day};
  return (await firstSlots(scope, filter, 1, ({start}) => start === at))[0];
}

/** The soonest times with the same doctor, and the announced one. Empty unless the patient asked. */
export async function earlierOffers(scope: Scope, booking: BookingRow): Promise<FreeSlot[]> {
  if (!wantsEarlier(booking)) return [];
  const {kindId, minutes} = needsOf(booking);
  const soonest = await soonestSlots(scope, booking.queueId, kindId ?? undefined, minutes);
  const announced = await announcedSlot(scope, booking);
  const offers = announced && !soonest.some(({id}) => id === announced.id) ? [...soonest, announced] : soonest;
  return offers.filter(({start}) => start < iso(booking.start));
}

export const withdrawOffer = (scope: Scope, booking: BookingRow): Promise<void> =>
  removeCards(scope, booking, ({kind}) => kind === 'earlier_slot');

/**
 * Tells those who asked about the first time that these newly free slots give them. The slots are of one queue and in
 * order. Nobody hears of the slot that they left themselves, or of one later than the one on their card.
 */
export async function offerEarlier(scope: Scope, opened: readonly SlotRow[], leftBy?: string): Promise<void> {
  const [first] = opened;
  if (!first) return;
  const {queueId} = first;
  const isNew = (slot: FreeSlot): boolean => opened.some(one => overlaps(one, timesOf(slot)));
  for (const booking of await withStates(scope, await scope.rowsWhere('bookings', 'wantsEarlier', true))) {
    const mayGain = booking.queueId === queueId && booking.id !== leftBy && booking.start > first.start;
    if (!mayGain || !wantsEarlier(booking)) continue;
    const filter = {...needsOf(booking), queueId, from: first.day, until: opened.at(-1)?.day};
    const [slot] = await firstSlots(scope, filter, 1, isNew);
    if (!slot || slot.start >= iso(booking.start)) continue;
    const announced = await announcedSlot(scope, booking);
    if (announced && !isNew(announced) && announced.start < slot.start) continue;
    await withdrawOffer(scope, booking);
    await tellPatient(scope, booking, 'earlier_slot', {at: Date.parse(slot.start), expiresAt: booking.start});
  }
}
