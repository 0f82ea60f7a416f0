import {useEffect} from 'react';
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {usePractice} from '../practice';
import {useView, type View} from '../useView';
import {changeLocalRecords} from './localRecords';

/** This device's bookings in the practice. Their times are also stored, to be shown if the practice is deleted. */
export function useMyBookings(): View<{items: OwnBooking[]}> {
  const {code, timeZone} = usePractice();
  const view = useView('patient', bookingRoutes.mine, {params: {code}});
  // Another tab may have stored an older list.
  const bookings = view.fromDisk ? undefined : view.data?.items;
  useEffect(() => {
    if (!bookings) return;
    const own = bookings.map(({id, start, minutes, expiresAt}) => ({id, code, start, minutes, timeZone, expiresAt}));
    void changeLocalRecords(({visits}) => ({visits: [...visits.filter(visit => visit.code !== code), ...own]}));
  }, [bookings, code, timeZone]);
  return view;
}
