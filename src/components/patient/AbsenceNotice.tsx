import type {ReactElement} from 'react';
import type {Absence} from '#common/contract/practices';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {absencePeriod} from '#components/booking/absencePeriod';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {PhoneLink} from './PhoneLink';

interface Props {
  absence: Absence;
  queues: readonly {id: string; name: string}[];
  running: boolean;
}

export function AbsenceNotice({absence, queues, running}: Props): ReactElement {
  const t = useWords();
  const times = useTimes();
  const {queueIds, notice, coverName, coverPhone} = absence;
  const names = queues.filter(({id}) => queueIds.includes(id)).map(({name}) => name);
  const whole = t(running ? 'away.whole' : 'away.wholeLater');
  return (
    <Notice
      silent
      tone={running ? 'warning' : 'info'}
      icon="calendar"
      title={names.length === queues.length ? whole : t('away.some', {names: names.join(times.comma)})}
      text={absencePeriod(absence, times)}
    >
      {notice && <Text>{notice}</Text>}
      {(coverName ?? coverPhone) && (
        <Stack gap="none">
          <Text variant="label">{t('away.cover')}</Text>
          {coverName && <Text>{coverName}</Text>}
          {coverPhone && <PhoneLink number={coverPhone} />}
        </Stack>
      )}
    </Notice>
  );
}
