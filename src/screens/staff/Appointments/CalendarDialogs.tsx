import type {ReactElement} from 'react';
import type {StaffAbsence} from '#common/contract/absences';
import type {StaffBooking} from '#common/contract/bookings';
import type {Prefill} from '#common/data/staff/gdt/sentPatients';
import {STEP_MINUTES} from '#common/domain/booking/agenda';
import {AbsenceDialog} from './Absence/AbsenceDialog';
import {BookingDialog} from './BookingDialog';
import {DaysDialog} from './DaysDialog';
import {NewBookingDialog, type Pressed} from './NewBooking/NewBookingDialog';
import {SearchDialog} from './SearchDialog';
import {SeriesDialog} from './SeriesDialog';
import {UntoldDialog} from './Untold';
import type {Calendar} from './useCalendar';

export type OpenDialog =
  | {kind: 'new'; pressed?: Pressed; prefill?: Prefill}
  | {kind: 'absence'; absence?: StaffAbsence}
  | {kind: 'booking'; booking: StaffBooking}
  | {kind: 'series' | 'find' | 'untold' | 'clear' | 'cancelDay'};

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
    case 'new':
      return knowsQueues ? (
        <NewBookingDialog {...shared} pressed={dialog.pressed} prefill={dialog.prefill} onBooked={onShow} />
      ) : null;
    case 'booking':
      return (
        <BookingDialog
          {...shared}
          {...{onMove, onTell}}
          opened={dialog.booking}
          onSqueezeIn={({queueId, start}) =>
            onReplace({kind: 'new', pressed: {queueId, start: Date.parse(start), minutes: STEP_MINUTES}})
          }
        />
      );
    case 'series':
      return knowsQueues ? <SeriesDialog {...shared} onAdded={onShow} /> : null;
    case 'find':
      return (
        <SearchDialog
          onClose={onClose}
          onBooking={booking => {
            onShow(booking);
            onReplace({kind: 'booking', booking});
          }}
        />
      );
    case 'absence':
      return <AbsenceDialog absence={dialog.absence} day={calendar.day} queueId={calendar.queueId} onClose={onClose} />;
    case 'untold':
      return <UntoldDialog {...shared} />;
    default:
      return knowsQueues ? <DaysDialog {...shared} kind={dialog.kind} onTell={onTell} /> : null;
  }
}
