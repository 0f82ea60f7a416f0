import type {ReactElement} from 'react';
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useComma, useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';
import {OnlineButton} from '#screens/OnlineButton';

export function EarlierOffers({booking}: {booking: OwnBooking}): ReactElement | null {
  const t = useWords();
  const comma = useComma();
  const times = useTimes();
  const move = useAction('patient', bookingRoutes.change);
  const {id, start, sequence, earlier = []} = booking;
  if (earlier.length === 0) return null;

  async function take(slot: {id: string; start: string}): Promise<void> {
    const sure = await confirm({
      title: t('booking.confirmMove'),
      body: `${times.dayAndTime(slot.start)}\n\n${t('booking.givesUp', {when: times.dayAndTime(start)})}`,
      confirmLabel: t('booking.move'),
    });
    const body = {slotId: slot.id, ifSequence: sequence};
    if (sure && (await move.run({params: {id}, body})).ok) toast(t('booking.moved'));
  }

  return (
    <Notice tone="success" icon="calendar" title={t('cards.earlier_slot')}>
      <NoticeButtons>
        {earlier.map(slot => (
          <OnlineButton
            key={slot.id}
            small
            variant="secondary"
            label={`${times.shortDay(slot.start)}${comma}${times.time(slot.start)}`}
            busy={move.busy}
            onPress={() => void take(slot)}
          />
        ))}
      </NoticeButtons>
    </Notice>
  );
}
