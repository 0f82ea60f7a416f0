import type {ReactElement} from 'react';
import type {StaffBooking} from '#common/contract/bookings';
import type {CalendarSlot} from '#common/contract/slots';
import {BookForCaller} from './BookForCaller';
import {DaysDialog} from './DaysDialog';
import {SearchDialog} from './SearchDialog';
import {SeriesDialog} from './SeriesDialog';
import {SlotDialog} from './SlotDialog';
import {UntoldDialog} from './Untold';
import type {Calendar} from './useCalendar';

export type OpenDialog =
  {kind: 'book' | 'slot'; slot: CalendarSlot} | {kind: 'series' | 'find' | 'untold' | 'clear' | 'cancelDay'};

interface Props {
  dialog: OpenDialog;
  calendar: Calendar;
  onReplace: (dialog: OpenDialog) => void;
  onClose: () => void;
  onMove: (booking: StaffBooking) => void;
  /** Turns the calendar to a slot. */
  onShow: (slot: {start: string; queueId: string}) => void;
}

export function CalendarDialogs({dialog, calendar, onReplace, onClose, onMove, onShow}: Props): ReactElement | null {
  const onTell = (): void => onReplace({kind: 'untold'});
  const shared = {calendar, onClose};
  // The forms for days and series take their first queue once, as they open.
  const {knowsQueues} = calendar;
  switch (dialog.kind) {
    case 'book':
      return <BookForCaller {...shared} slot={dialog.slot} />;
    case 'slot': {
      const live = calendar.columns.data?.flatMap(({slots}) => slots).find(({id}) => id === dialog.slot.id);
      return <SlotDialog {...shared} {...{onMove, onTell}} slot={live ?? dialog.slot} />;
    }
    case 'series':
      return knowsQueues ? <SeriesDialog {...shared} onAdded={onShow} /> : null;
    case 'find':
      return (
        <SearchDialog
          onClose={onClose}
          onBooking={booking => {
            onShow(booking);
            onReplace({kind: 'slot', slot: {...booking, id: booking.slotId ?? '', state: 'booked', booking}});
          }}
        />
      );
    case 'untold':
      return <UntoldDialog {...shared} />;
    default:
      return knowsQueues ? <DaysDialog {...shared} kind={dialog.kind} onTell={onTell} /> : null;
  }
}
