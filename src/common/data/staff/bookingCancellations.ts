import {bookingRoutes, type CancelledBooking} from '#common/contract/bookings';
import {wasReached} from '#common/contract/reach';
import {useView} from '../useView';

/** A mail or SMS has gone out, or is about to. */
export const getsText = ({reach}: CancelledBooking): boolean =>
  reach.channel !== 'push' && (wasReached(reach) || reach.state === 'pending' || reach.state === 'held');

export const mustBePhoned = (booking: CancelledBooking): boolean => !booking.hasDevice && !getsText(booking);

/** How many patients learn of their cancelled booking only if staff phone them. */
export const usePatientsToPhone = (): number =>
  useView('staff', bookingRoutes.untold, {}).data?.items.filter(mustBePhoned).length ?? 0;
