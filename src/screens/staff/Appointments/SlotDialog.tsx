import type {ReactElement} from 'react';
import {slotRoutes} from '#common/contract/slots';
import {useAction} from '#common/data/useAction';
import {useStaffWords, useWords} from '#common/i18n';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {BookedSlot, type SlotProps} from './BookedSlot';

export function SlotDialog(props: SlotProps): ReactElement {
  const {slot, calendar, onClose} = props;
  const t = useStaffWords();
  const words = useWords();
  const change = useAction('staff', slotRoutes.change);
  if (slot.booking) return <BookedSlot {...props} booking={slot.booking} />;

  async function offerAgain(): Promise<void> {
    if ((await change.run({params: {id: slot.id}, body: {state: 'free'}, shown: {state: slot.state}})).ok) onClose();
  }

  const cancelled = slot.state === 'cancelled';
  const action = cancelled ? (
    <OnlineButton label={t('appointments.offerAgain')} busy={change.busy} onPress={offerAgain} />
  ) : (
    <Button variant="secondary" label={words('common.done')} onPress={onClose} />
  );
  return (
    <Dialog title={t(`appointments.states.${slot.state}`)} onClose={onClose} actions={action}>
      <SlotSummary slot={slot} queueName={calendar.queueName(slot.queueId)} struck={cancelled} />
      {slot.state === 'booked' && <Text color="quiet">{t('appointments.expired')}</Text>}
    </Dialog>
  );
}
