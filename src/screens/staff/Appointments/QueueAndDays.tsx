import type {ReactElement} from 'react';
import type {Fields} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {DayRangeFields} from '#components/booking/DayRangeFields';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import type {Calendar} from './useCalendar';

interface Props {
  fields: Pick<Fields<{queueId: string; from: string; until: string}, unknown>, 'text' | 'choice'>;
  queues: Calendar['queues'];
  onSubmit?: () => void;
}

export function QueueAndDays({fields, queues, onSubmit}: Props): ReactElement {
  const t = useStaffWords();
  return (
    <>
      {queues.length !== 1 && (
        <Select label={t('appointments.queue')} options={optionsOf(queues)} {...fields.choice('queueId')} />
      )}
      <DayRangeFields from={fields.text('from')} until={fields.text('until')} onSubmit={onSubmit} />
    </>
  );
}
