import {useState, type ReactElement} from 'react';
import {bookingRoutes, isSlotLost} from '#common/contract/bookings';
import {slotRoutes, type FreeSlot} from '#common/contract/slots';
import {act, useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {unlessTyped} from '#common/discard';
import {isOver} from '#common/domain/booking/booking';
import {useStaffWords, useWords} from '#common/i18n';
import {toast, toastWithUndo} from '#common/overlays';
import {NearestSlots} from '#components/booking/NearestSlots';
import {SlotSummary} from '#components/booking/SlotSummary';
import {TextField} from '#components/fields/TextField';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {OnlineButton} from '#screens/OnlineButton';
import type {Calendar} from './useCalendar';

interface Props {
  slot: FreeSlot;
  calendar: Calendar;
  onClose: () => void;
}

export function BookForCaller({slot: pressed, calendar, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const offline = useOffline();
  const [slot, setSlot] = useState(pressed);
  const [refusedId, setRefusedId] = useState<string>();
  const fields = useFields(bookingRoutes.book.body, {name: '', phone: '', birthDate: '', reason: ''});
  const book = useAction('staff', bookingRoutes.book, {inline: true});
  const closed = calendar.columns.data?.find(({slots}) => slots.some(({id}) => id === slot.id))?.closed;
  const free = (calendar.columns.data ?? [])
    .flatMap(({slots}) => slots)
    .filter(each => each.state === 'free' && !isOver(each, calendar.now));

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => book.run({params: {id: slot.id}, body}));
    if (!outcome?.ok) return setRefusedId(outcome && !outcome.problem.fields ? slot.id : undefined);
    toast(t('appointments.bookedFor', {name: outcome.answer.name, when: times.dayAndTime(slot.start)}));
    onClose();
  }

  async function cancelSlot(): Promise<void> {
    const params = {id: slot.id};
    // Should somebody book it in this moment, their booking stays.
    if (!(await act('staff', slotRoutes.change, {params, body: {state: 'cancelled'}, shown: {state: 'free'}})).ok)
      return;
    toastWithUndo(t('appointments.slotCancelled'), () =>
      act('staff', slotRoutes.change, {params, body: {state: 'free'}, shown: {state: 'cancelled'}}),
    );
    onClose();
  }

  const onSubmitEditing = (): void => void submit();
  return (
    <Dialog
      title={t('appointments.bookForCaller')}
      onClose={unlessTyped(fields.changed, onClose)}
      actions={
        <>
          <OnlineButton label={t('appointments.book')} busy={book.busy} onPress={onSubmitEditing} />
          <Button
            variant="quietDanger"
            label={t('appointments.cancelSlot')}
            disabled={Boolean(offline)}
            onPress={cancelSlot}
          />
        </>
      }
    >
      <SlotSummary slot={slot} queueName={calendar.queueName(slot.queueId)} />
      {closed && <Notice tone="warning" silent text={t('appointments.onClosedDay', {reason: closed})} />}
      {refusedId === slot.id && book.errorText && (
        <Notice tone="error" title={book.errorText}>
          {isSlotLost(book.problem?.code) && <NearestSlots lost={slot} free={free} onChoose={setSlot} />}
        </Notice>
      )}
      <TextField
        label={words('booking.name')}
        keypad="name"
        autoComplete="off"
        autoFocus
        {...fields.text('name')}
        {...{onSubmitEditing}}
      />
      <TextField
        label={t('appointments.phone')}
        hint={t('appointments.phoneHint')}
        optional
        keypad="phone"
        autoComplete="off"
        width={240}
        {...fields.text('phone')}
        {...{onSubmitEditing}}
      />
      <TextField
        label={words('booking.birthDate')}
        optional
        keypad="date"
        autoComplete="off"
        width={160}
        {...fields.text('birthDate')}
        {...{onSubmitEditing}}
      />
      <TextField
        label={words('booking.reason')}
        optional
        autoComplete="off"
        {...fields.text('reason')}
        {...{onSubmitEditing}}
      />
    </Dialog>
  );
}
