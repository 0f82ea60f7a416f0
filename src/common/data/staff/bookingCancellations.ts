import {bookingRoutes} from '#common/contract/bookings';
import {useView} from '../useView';

/** How many patients learn of their cancelled booking only if staff phone them. */
export const usePatientsToPhone = (): number =>
  useView('staff', bookingRoutes.untold, {}).data?.items.filter(({hasDevice}) => !hasDevice).length ?? 0;
