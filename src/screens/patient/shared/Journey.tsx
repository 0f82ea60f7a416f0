import type {ReactElement} from 'react';
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {useAction} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {BookingForecast} from './BookingForecast';
import {RingNotice} from './RingNotice';
import {TravelDialog} from './TravelDialog';

/** The travel time, which can be given from the day of booking, and on the day itself when to leave. */
export function Journey({booking}: {booking: Omit<OwnBooking, 'forecast'> & Partial<OwnBooking>}): ReactElement {
  const {id, start, travelMinutes, excusedUntil, forecast} = booking;
  const t = useWords();
  const change = useAction('patient', bookingRoutes.change);
  const dialog = useDialog<true>();
  const isGiven = typeof travelMinutes === 'number';
  return (
    <Stack gap="s">
      {forecast && (
        <Card tinted gap="xs">
          <BookingForecast {...{start, forecast}} />
          {excusedUntil && <Note>{t('booking.running.excused')}</Note>}
        </Card>
      )}
      <Button
        variant="secondary"
        icon="navigation"
        label={isGiven ? t('wait.travel.change', {minutes: travelMinutes}) : t('wait.travel.add')}
        onPress={() => dialog.open(true)}
      />
      {!isGiven && <Note>{t('booking.running.why')}</Note>}
      {isGiven && forecast && !forecast.alertedAt && <RingNotice recordId={booking.id} />}
      {dialog.subject && (
        <TravelDialog
          minutes={travelMinutes}
          change={{busy: change.busy, run: body => change.run({params: {id}, body})}}
          onClose={dialog.close}
        />
      )}
    </Stack>
  );
}
