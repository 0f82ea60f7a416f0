import {absenceRoutes, type Move, type StaffAbsence} from '#common/contract/absences';
import {bookingRoutes, type StaffBooking} from '#common/contract/bookings';
import type {FreeSlot} from '#common/contract/slots';
import {act} from '#common/data/useAction';
import {useTranslations, type StaffKey, type Translate} from '#common/i18n';
import {confirm, toast} from '#common/overlays';

const t: Translate<StaffKey> = (key, values) => useTranslations.getState().staff(key, values);

/** Each request is one transaction, which holds up the server's other writes while it runs. */
const MOVES_AT_ONCE = 10;

export const moveOf = ({id, sequence}: StaffBooking, slot: FreeSlot): Move => ({
  bookingId: id,
  ifSequence: sequence,
  slotId: slot.id,
});

/** Gives whether every booking was moved. */
export async function moveBookings({id}: StaffAbsence, moves: readonly Move[]): Promise<boolean> {
  let moved = 0;
  for (let first = 0; first < moves.length; first += MOVES_AT_ONCE) {
    const body = {moves: moves.slice(first, first + MOVES_AT_ONCE)};
    const outcome = await act('staff', absenceRoutes.move, {params: {id}, body});
    if (!outcome.ok) return false;
    moved += outcome.answer.moved;
  }
  if (moved === moves.length) toast(t('absence.didMove', {count: moved}));
  else toast(t('absence.skipped', {count: moves.length - moved}), {failed: absenceRoutes.move});
  return moved === moves.length;
}

export async function cancelBookings(bookings: readonly StaffBooking[]): Promise<void> {
  const sure = await confirm({
    title: t('absence.cancel.question', {count: bookings.length}),
    body: `${bookings.map(({name}) => name).join(', ')}\n\n${t('absence.cancel.effect')}`,
    confirmLabel: t('absence.cancel.label', {count: bookings.length}),
    cancelLabel: t('absence.cancel.keep'),
    destructive: true,
  });
  if (!sure) return;
  for (const {id, sequence} of bookings) {
    if (!(await act('staff', bookingRoutes.cancelById, {params: {id}, query: {ifSequence: sequence}})).ok) return;
  }
}

export const markTold = ({id, sequence}: StaffBooking, told: boolean): Promise<unknown> =>
  act('staff', absenceRoutes.told, {params: {id}, body: {told}, shown: {sequence}});
