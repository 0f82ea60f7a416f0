import {agendaRoutes} from '#common/contract/agenda';
import type {StaffBooking} from '#common/contract/bookings';
import {useView} from '#common/data/useView';

/** Follows a booking wherever it moves. Undefined once it is cancelled. */
export function useStandingBooking(known: StaffBooking | undefined): StaffBooking | undefined {
  const view = useView('staff', agendaRoutes.booking, known ? {params: {id: known.id}} : null, {memoryOnly: true});
  const booking = view.problem?.code === 'not_found' ? undefined : (view.data ?? known);
  return booking?.state === 'cancelled' ? undefined : booking;
}
