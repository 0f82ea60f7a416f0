import type {ReactElement} from 'react';
import {bookingRoutes, type Booking} from '#common/contract/bookings';
import {useQueueName} from '#common/data/patient/bookings';
import {act} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {CalendarButton} from './BookingExtras';

interface Props {
  booking: Booking;
  byPractice?: boolean;
  onSeen?: () => void;
}

export function Cancelled({booking, byPractice, onSeen}: Props): ReactElement {
  const t = useWords();
  const queueName = useQueueName()(booking.queueId);

  async function acknowledge(): Promise<void> {
    if (!byPractice || (await act('patient', bookingRoutes.told, {params: {id: booking.id}})).ok) onSeen?.();
  }

  return (
    <Card gap="l">
      {byPractice ? (
        <Notice tone="warning" title={t('cards.cancelled')} />
      ) : (
        <Notice tone="success" title={t('booking.cancelled')} text={t('booking.erased')} />
      )}
      <SlotSummary slot={booking} queueName={queueName} struck />
      <CalendarButton booking={booking} />
      <Button variant={byPractice ? 'primary' : 'quiet'} label={t('booking.understood')} onPress={acknowledge} />
    </Card>
  );
}
