import {useEffect, useRef} from 'react';
import {focusById, isFocusLost} from '#common/platform/input/shortcuts';
import type {AgendaColumn, Proposal} from './columns';
import {idOfBooking} from './stops';

/** In another column a booking is drawn anew, which drops the focus. This gives it back once the booking has arrived. */
export function useFocusAfterMove(columns: readonly AgendaColumn[], asking: boolean): (moved: Proposal) => void {
  const awaited = useRef<Proposal>(undefined);
  useEffect(() => {
    if (!awaited.current || asking) return;
    const {booking, column} = awaited.current;
    if (!columns.find(({key}) => key === column.key)?.visits.some(visit => visit.booking.id === booking.id)) return;
    awaited.current = undefined;
    if (isFocusLost()) focusById(idOfBooking(booking.id));
  }, [columns, asking]);
  return moved => void (awaited.current = moved);
}
