import type {ReactElement} from 'react';
import {MOST_REPEATS, type Repeat} from '#common/contract/agenda';
import type {Fields} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import type {View} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {sharedLine} from '#components/booking/DayRangeFields';
import {Select} from '#components/fields/Select';
import {Stepper} from '#components/fields/Stepper';
import {Loaded} from '#components/screen/Loaded';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

interface Props {
  fields: Pick<Fields<{everyDays: number; visits: number}, unknown>, 'choice' | 'values'>;
  /** Missing until the first visit has a time. */
  proposed?: View<{items: Repeat[]}>;
  time?: string;
}

const INTERVALS = [1, 2, 3, 7, 14, 21, 28, 42, 91];

/** A run of visits, with the time that each would get. */
export function Repeats({fields, proposed, time}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const {everyDays} = fields.values;
  const options = INTERVALS.map(days => ({
    value: days,
    label: days < 7 ? t('appointments.repeat.days', {count: days}) : t('appointments.repeat.weeks', {count: days / 7}),
  }));

  function line({day, start}: Repeat): ReactElement {
    const isSame = start !== null && times.time(start) === time;
    const when = start ? t('appointments.repeat.instead', {time: times.time(start)}) : t('appointments.repeat.skipped');
    return (
      <Text key={day} color={isSame ? 'text' : 'warning'}>
        {`${times.briefDay(day)}: ${isSame ? time : when}`}
      </Text>
    );
  }

  return (
    <>
      <Row wrap gap="m" align="flex-start">
        <Stack style={sharedLine(170)}>
          <Select
            label={t('appointments.repeat.label')}
            options={[{value: 0, label: t('appointments.repeat.never')}, ...options]}
            {...fields.choice('everyDays')}
          />
        </Stack>
        {everyDays > 0 && (
          <Stepper
            label={t('appointments.repeat.visits')}
            min={2}
            max={MOST_REPEATS + 1}
            {...fields.choice('visits')}
          />
        )}
      </Row>
      {proposed && (
        <Loaded view={proposed}>
          {({items}) => (
            <Card tinted gap="none" role="status" aria-live="polite">
              {items.map(line)}
            </Card>
          )}
        </Loaded>
      )}
    </>
  );
}
