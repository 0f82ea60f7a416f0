import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {use, useState, type ReactElement} from 'react';
import {QueueHours, queueRoutes, type Queue} from '../../../common/contract/queues';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {mayDiscard} from '../../../common/discard';
import type {OpeningTime} from '../../../common/domain/queue/hours';
import {readNumber} from '../../../common/domain/typed';
import {useStaffWords, useWords} from '../../../common/i18n';
import {toast} from '../../../common/overlays';
import type {SettingsRoutes} from '../../../common/routes';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/fields/Checkbox';
import {Empty} from '../../../components/Empty';
import {optionsOf} from '../../../components/fields/Field';
import {LinkText} from '../../../components/LinkText';
import {WeekEditor} from '../../../components/queue/WeekEditor';
import {Row} from '../../../components/Row';
import {Select} from '../../../components/fields/Select';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/fields/TextField';
import {OpenPagesContext} from '../shared/places';
import {StaffScreen} from '../shared/StaffScreen';
import {useKeepTyped} from '../shared/useKeepTyped';

interface Props {
  queue: Queue;
  queues: Queue[];
  onChoose: (queueId: string) => void;
}

interface Values {
  hours: OpeningTime[];
  earlyJoinMinutes: string;
  autoClose: boolean;
}

const MORNINGS: OpeningTime[] = [1, 2, 3, 4, 5].map(weekday => ({weekday, from: '08:00', until: '12:00'}));

const valuesOf = ({hours, earlyJoinMinutes, autoClose}: Queue): Values => ({
  hours,
  earlyJoinMinutes: String(earlyJoinMinutes),
  autoClose,
});

export function HoursForm({queue, queues, onChoose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const navigation = useNavigation<NavigationProp<SettingsRoutes>>();
  const {run, busy} = useAction('staff', queueRoutes.change);
  const fields = useFields(QueueHours, valuesOf(queue), values => ({
    ...values,
    earlyJoinMinutes: readNumber(values.earlyJoinMinutes) ?? 0,
  }));
  const [saved, setSaved] = useState(fields.values);
  const [forAll, setForAll] = useState(false);
  const unsaved = JSON.stringify(fields.values) !== JSON.stringify(saved);
  useKeepTyped(unsaved);
  const hasHours = fields.values.hours.length > 0;

  function show(shown: Queue): void {
    fields.set(valuesOf(shown));
    setSaved(valuesOf(shown));
    setForAll(false);
    onChoose(shown.id);
  }

  async function switchTo(queueId: string): Promise<void> {
    if (await mayDiscard(unsaved)) show(queues.find(({id}) => id === queueId) ?? queue);
  }

  async function save(): Promise<void> {
    const outcome = await fields.submit(async body => {
      for (const {id} of queues.filter(other => forAll && other.id !== queue.id)) {
        const other = await run({params: {id}, body});
        if (!other.ok) return other;
      }
      return run({params: {id: queue.id}, body});
    });
    if (!outcome?.ok) return;
    show(outcome.answer);
    toast(words('common.saved'));
  }

  const footer = (hasHours || unsaved || forAll) && (
    <Row wrap>
      <Button label={words('common.save')} onPress={() => void save()} busy={busy} disabledReason={offline?.reason} />
    </Row>
  );

  return (
    <StaffScreen title={t('shell.pages.Hours')} subtitle={t('hours.intro')} footer={footer}>
      {queues.length > 1 && (
        <Stack gap="xs">
          <Select
            label={t('hours.queue')}
            options={optionsOf(queues)}
            value={queue.id}
            onChange={id => void switchTo(id)}
          />
          <Checkbox label={t('hours.forAll')} value={forAll} onChange={setForAll} />
        </Stack>
      )}
      {hasHours ? (
        <>
          <WeekEditor
            hours={fields.values.hours}
            onChange={hours => fields.set({hours})}
            at={fields.at}
            onSubmit={() => void save()}
          />
          <Card>
            <TextField
              label={t('hours.early')}
              hint={t('hours.earlyHint')}
              keypad="number"
              width={96}
              onSubmitEditing={() => void save()}
              {...fields.text('earlyJoinMinutes')}
            />
            <Checkbox
              label={t('hours.autoClose')}
              hint={t('hours.autoCloseHint')}
              value={fields.values.autoClose}
              onChange={autoClose => fields.set({autoClose})}
            />
            <Stack gap="xs" align="flex-start">
              <Text color="quiet">{t('hours.holidays')}</Text>
              {use(OpenPagesContext).includes('BookingRules') && (
                <LinkText label={t('hours.setHolidays')} onPress={() => navigation.navigate('BookingRules')} />
              )}
            </Stack>
          </Card>
        </>
      ) : (
        <Empty
          framed
          icon="clock"
          title={t('hours.empty')}
          hint={t('hours.emptyHint')}
          action={
            <Button
              label={t('hours.start')}
              variant={unsaved ? 'secondary' : 'primary'}
              onPress={() => fields.set({hours: MORNINGS})}
            />
          }
        />
      )}
      {hasHours && (
        <Row wrap>
          <Button label={t('hours.removeAll')} variant="quietDanger" onPress={() => fields.set({hours: []})} />
        </Row>
      )}
    </StaffScreen>
  );
}
