import type {ReactElement} from 'react';
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {useQueueName} from '#common/data/patient/bookings';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useNow, useTimes} from '#common/data/useTimes';
import {dueAtOf, timesOf} from '#common/domain/booking/booking';
import {SECOND} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {KindAdvice} from '#components/booking/KindAdvice';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Divider} from '#components/ui/Divider';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {CalendarButton, EarlierSwitch} from '../shared/BookingExtras';
import {RecordOptions} from '../shared/contact/RecordOptions';
import {Journey} from '../shared/Journey';
import {CheckIn} from './CheckIn';
import {EarlierOffers} from './EarlierOffers';

interface Props {
  booking: OwnBooking;
  onMove: () => void;
  onTicket: (ticketId: string) => void;
  onCancelled: () => void;
}

export function Appointment(props: Props): ReactElement {
  const {booking, onMove, onCancelled} = props;
  const t = useWords();
  const times = useTimes();
  const offline = useOffline();
  const now = useNow(5 * SECOND);
  const queueName = useQueueName()(booking.queueId);
  const cancel = useAction('patient', bookingRoutes.cancelById);
  const when = times.dayAndTime(booking.start);
  const isOn = booking.state === 'booked' && !booking.doctorAbsent;
  const ahead = dueAtOf(timesOf(booking)) > now;

  async function askAndCancel(): Promise<void> {
    const sure = await confirm({
      title: t('booking.cancelQuestion'),
      body: t('booking.cancelBody', {when}),
      confirmLabel: t('booking.cancelAppointment'),
      cancelLabel: t('booking.keep'),
      destructive: true,
    });
    if (sure && (await cancel.run({params: {id: booking.id}, query: {ifSequence: booking.sequence}})).ok) onCancelled();
  }

  return (
    <Card gap="l" role="group" aria-label={when}>
      <SlotSummary slot={booking} queueName={queueName} />
      <Stack gap="none">
        {booking.name ? <Text variant="label">{booking.name}</Text> : <Text color="quiet">{t('link.limited')}</Text>}
        {booking.reason && <Text color="quiet">{booking.reason}</Text>}
      </Stack>
      <EarlierOffers booking={booking} />
      {isOn && <KindAdvice kind={booking.kind} />}
      {isOn && (ahead || booking.forecast) && <Journey booking={booking} />}
      <CheckIn {...props} now={now} />
      {booking.state === 'booked' && (
        <>
          {isOn && ahead && <CalendarButton booking={booking} />}
          {ahead && <EarlierSwitch booking={booking} />}
          <Divider />
          <Row wrap justify="space-between" gap="xs">
            {ahead && (
              <Button
                small
                variant="quiet"
                icon="repeat"
                label={t('booking.moveShort')}
                disabled={Boolean(offline)}
                onPress={onMove}
              />
            )}
            <OnlineButton
              small
              variant="quietDanger"
              label={t('booking.cancelAppointment')}
              busy={cancel.busy}
              onPress={askAndCancel}
            />
          </Row>
        </>
      )}
      {!booking.visited && <RecordOptions recordId={booking.id} />}
    </Card>
  );
}
