import type {ReactElement} from 'react';
import {check} from '#common/contract/problems';
import {slotRoutes} from '#common/contract/slots';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {withYears} from '#common/domain/booking/plannedDays';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {QueueAndDays} from './QueueAndDays';
import type {Calendar} from './useCalendar';

interface Props {
  kind: 'cancelDay' | 'clear';
  calendar: Calendar;
  onClose: () => void;
  onTell: () => void;
}

/** Cancels a doctor's days, or deletes their free slots. It says whom that affects before anything happens. */
export function DaysDialog({kind, calendar: {day, today, queues, queueId}, onClose, onTell}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const schema = slotRoutes.cancelDays.body;
  const initial = {queueId: queueId ?? queues[0]?.id ?? '', from: times.date(day), until: times.date(day)};
  const fields = useFields(schema, initial, values => withYears(values, today));
  const cancel = useAction('staff', slotRoutes.cancelDays);
  const clear = useAction('staff', slotRoutes.clearDays);
  const days = check(schema, withYears(fields.values, today)).value;
  const query = kind === 'cancelDay' && days;
  const affected = useView('staff', slotRoutes.toCancel, query ? {query} : null, {memoryOnly: true}).data?.bookingIds;

  async function cancelDays(): Promise<void> {
    const shown = {bookingIds: affected ?? []};
    const outcome = await fields.submit(body => cancel.run({body, shown}));
    if (!outcome?.ok) return;
    toast(t('appointments.cancelDay.done', {count: outcome.answer.slots}));
    (outcome.answer.bookings > 0 ? onTell : onClose)();
  }

  async function clearDays(): Promise<void> {
    const outcome = await fields.submit(body => clear.run({body}));
    if (!outcome?.ok) return;
    toast(t('appointments.clear.done', {count: outcome.answer.slots}));
    onClose();
  }

  return (
    <Dialog
      title={t(`appointments.${kind}.title`)}
      onClose={onClose}
      actions={
        <>
          <OnlineButton
            variant="danger"
            label={t(`appointments.${kind}.confirm`)}
            busy={cancel.busy || clear.busy}
            onPress={() => void (kind === 'clear' ? clearDays() : cancelDays())}
          />
          <Button variant="quiet" label={words('common.back')} onPress={onClose} />
        </>
      }
    >
      <Text>{t(`appointments.${kind}.hint`)}</Text>
      <QueueAndDays fields={fields} queues={queues} />
      {affected && (
        <Notice
          tone={affected.length > 0 ? 'warning' : 'neutral'}
          icon="users"
          text={
            affected.length > 0
              ? t('appointments.cancelDay.affects', {count: affected.length})
              : t('appointments.cancelDay.affectsNobody')
          }
        />
      )}
    </Dialog>
  );
}
