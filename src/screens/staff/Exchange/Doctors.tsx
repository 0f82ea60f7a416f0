import type {ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {useView} from '#common/data/useView';
import {LEFT_OUT} from '#common/domain/imports/terms';
import {useStaffWords} from '#common/i18n';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {Section} from '#components/ui/Section';
import type {PreviewProps} from './Columns';
import {SelectGrid} from './SelectGrid';
import {useCount} from './useCount';

export function Doctors({preview: {doctors}, choices, onChoose}: PreviewProps): ReactElement | null {
  const t = useStaffWords();
  const counted = useCount();
  const queues = useView('staff', queueRoutes.list, {}).data?.items ?? [];
  const options = [...optionsOf(queues), {value: LEFT_OUT, label: t('exchange.doctors.leaveOut')}];
  const ids = choices.doctors?.split(',') ?? doctors.map(({queueId}) => queueId ?? '');
  if (doctors.every(({rows}) => rows === 0)) return null;
  return (
    <Section title={t('exchange.doctors.title')} hint={t('exchange.doctors.hint')}>
      <SelectGrid>
        {doctors.map(
          ({calendar, rows}, place) =>
            rows > 0 && (
              <Select
                key={place}
                label={calendar ?? t('exchange.doctors.unnamed')}
                hint={t('exchange.appointments', counted(rows))}
                options={options}
                value={ids[place] || null}
                onChange={id => onChoose({doctors: ids.map((each, at) => (at === place ? id : each)).join()})}
              />
            ),
        )}
      </SelectGrid>
    </Section>
  );
}
