import {useState} from 'react';
import {serverNow} from '#common/client/connection';
import {bookingRoutes, type StaffBooking} from '#common/contract/bookings';
import {deskRoutes, type Board} from '#common/contract/desk';
import {setupRoutes} from '#common/contract/setup';
import {useTimes} from '#common/data/useTimes';
import {useView, type View} from '#common/data/useView';
import {queueDayOf} from '#common/domain/time';
import {useDesk} from './deskState';

const NO_BOOKINGS: StaffBooking[] = [];

/** The live board, held still during a drag so that no row shifts under the pointer. */
export function useBoard(): View<Board> & {bookings: readonly StaffBooking[]; withHint: boolean} {
  // Asked for with the board: if it came after the rows, it would push them down under the pointer.
  const withHint = useView('staff', setupRoutes.view, {}).data?.showHint === true;
  const view = useView('staff', deskRoutes.board, {});
  const {timeZone} = useTimes();
  const day = view.data?.day ?? queueDayOf(serverNow(), timeZone);
  const bookings = useView('staff', bookingRoutes.list, {query: {day}}).data?.items ?? NO_BOOKINGS;
  const dragging = useDesk(desk => desk.dragging);
  const [shown, setShown] = useState(view.data);
  if (!dragging && shown !== view.data) setShown(view.data);
  return {...view, data: shown, bookings, withHint};
}
