import type {ReactElement} from 'react';
import type {Booking} from '#common/contract/bookings';
import {useQueueName} from '#common/data/patient/bookings';
import {usePractice} from '#common/data/practice';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {KindAdvice} from '#components/booking/KindAdvice';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Divider} from '#components/ui/Divider';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {CalendarButton, EarlierSwitch} from '../shared/BookingExtras';
import {RecordOptions} from '../shared/contact/RecordOptions';
import {Journey} from '../shared/Journey';
import {PatientScreen} from '../shared/PatientScreen';

interface Props {
  booking: Booking;
  onShowMine: () => void;
  onDone: () => void;
}

export function Confirmation({booking, onShowMine, onDone}: Props): ReactElement {
  const t = useWords();
  const times = useTimes();
  const practice = usePractice();
  const queueName = useQueueName()(booking.queueId);
  return (
    <PatientScreen
      title={t(booking.sequence === 0 ? 'booking.booked' : 'booking.moved')}
      onBack={onDone}
      backLabel={practice.name}
    >
      <Notice
        tone="success"
        text={t(booking.name ? 'booking.expected' : 'link.expected', {
          name: booking.name,
          when: times.dayAndTime(booking.start),
        })}
      />
      <Card gap="l">
        <SlotSummary slot={booking} queueName={queueName} />
        <KindAdvice kind={booking.kind} />
        <Stack gap="none">
          <Text variant="label">{practice.name}</Text>
          <Text color="quiet">{practice.address ?? practice.city}</Text>
        </Stack>
        {booking.state === 'booked' && <Journey booking={booking} />}
        <CalendarButton booking={booking} />
        <Divider />
        <EarlierSwitch booking={booking} />
      </Card>
      <RecordOptions recordId={booking.id} />
      <Note>{t('booking.keptUntil', {when: times.dayAndTime(booking.expiresAt)})}</Note>
      <Button variant="quiet" label={t('booking.mine')} onPress={onShowMine} />
    </PatientScreen>
  );
}
