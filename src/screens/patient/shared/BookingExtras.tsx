import type {ReactElement} from 'react';
import {bookingRoutes, type Booking} from '#common/contract/bookings';
import {saveToCalendar} from '#common/data/patient/bookings';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useNow} from '#common/data/useTimes';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {calendarAccess} from '#common/platform/calendar';
import {Toggle} from '#components/fields/Toggle';
import {OnlineButton} from '#screens/OnlineButton';

export function CalendarButton({booking}: {booking: Booking}): ReactElement | null {
  const t = useWords();
  const {code} = usePractice();
  const access = calendarAccess();
  if (access === 'none' || (access === 'add' && booking.state === 'cancelled')) return null;
  const changes = access === 'add' ? 'booking.addNewTime' : 'booking.updateCalendar';
  const adds = booking.sequence === 0 ? 'booking.addToCalendar' : changes;
  return (
    <OnlineButton
      variant="secondary"
      icon="calendar"
      label={t(booking.state === 'cancelled' ? 'booking.removeFromCalendar' : adds)}
      onPress={() => void saveToCalendar(code, booking)}
    />
  );
}

export function EarlierSwitch({booking}: {booking: Booking}): ReactElement | null {
  const t = useWords();
  const now = useNow(MINUTE);
  const {bookingNoticeMinutes} = usePractice();
  const offline = useOffline();
  const change = useAction('patient', bookingRoutes.change);
  // From here on, no earlier time could be booked.
  if (Date.parse(booking.start) <= now + bookingNoticeMinutes * MINUTE) return null;
  return (
    <Toggle
      label={t('booking.tellEarlier')}
      value={booking.wantsEarlier}
      disabled={Boolean(offline)}
      onChange={wantsEarlier => void change.run({params: {id: booking.id}, body: {wantsEarlier}})}
    />
  );
}
