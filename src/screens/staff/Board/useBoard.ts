import {useEffect, useState} from 'react';
import {serverNow} from '#common/client/connection';
import {bookingRoutes, type StaffBooking} from '#common/contract/bookings';
import {deskRoutes, type Board} from '#common/contract/desk';
import {setupRoutes} from '#common/contract/setup';
import {useTimes} from '#common/data/useTimes';
import {useView, type View} from '#common/data/useView';
import {queueDayOf, SECOND} from '#common/domain/time';
import {useDesk} from './deskState';

const NO_BOOKINGS: StaffBooking[] = [];
const LONGEST_WAIT = 2 * SECOND;

/** The live board, held still during a drag so that no row shifts under the pointer. */
export function useBoard(): View<Board> & {bookings: readonly StaffBooking[]; withHint: boolean} {
  const setup = useView('staff', setupRoutes.view, {});
  const view = useView('staff', deskRoutes.board, {});
  const {timeZone} = useTimes();
  const day = view.data?.day ?? queueDayOf(serverNow(), timeZone);
  const due = useView('staff', bookingRoutes.list, {query: {day}});
  const dragging = useDesk(desk => desk.dragging);
  const [shown, setShown] = useState<Board>();
  const [waitedOut, setWaitedOut] = useState(false);
  useEffect(() => {
    const timer = shown ? undefined : setTimeout(() => setWaitedOut(true), LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [shown]);
  // What came after the rows would push them about under the pointer, and have them all drawn a second time.
  const isWhole = shown !== undefined || waitedOut || [setup, due].every(({data, problem}) => data ?? problem);
  if (isWhole && !dragging && shown !== view.data) setShown(view.data);
  return {...view, data: shown, bookings: due.data?.items ?? NO_BOOKINGS, withHint: setup.data?.showHint === true};
}
