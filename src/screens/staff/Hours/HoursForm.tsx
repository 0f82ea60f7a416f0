import {useState, type ReactElement} from 'react';
import {QueueHours, queueRoutes, type Queue} from '#common/contract/queues';
import {shownOf} from '#common/data/staff/shownOf';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction, type Outcome} from '#common/data/useAction';
import {mayDiscard} from '#common/discard';
import {readNumber} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import type {OpeningTime} from '#common/domain/queue/hours';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {Checkbox} from '#components/fields/Checkbox';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {MORNINGS, useWeekdayName, WeekEditor} from '#components/queue/WeekEditor';
import {Empty} from '#components/screen/Empty';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {HolidayNote} from '../shared/HolidayNote';
import {StaffScreen} from '../shared/StaffScreen';
import {useConfirmLeave} from '../shared/useConfirmLeave';

interface Props {
  /** Missing once another desk has deleted it. */
  queue: Queue | undefined;
  queues: Queue[];
  onChoose: (queueId: string) => void;
}

interface Values {
  hours: OpeningTime[];
  earlyJoinMinutes: string;
  autoClose: boolean;
}

const valuesOf = (queue: Queue | undefined): Values => ({
  hours: queue?.hours ?? [],
  earlyJoinMinutes: String(queue?.earlyJoinMinutes ?? 0),
  autoClose: queue?.autoClose ?? true,
});

export function HoursForm({queue, queues, onChoose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const weekdayName = useWeekdayName();
  const change = useAction('staff', queueRoutes.change, {inline: true});
  const setAll = useAction('staff', queueRoutes.setAllHours, {inline: true});
  const [forAll, setForAll] = useState(false);

  async function changeAll(own: Queue, changes: Partial<Queue>): Promise<Outcome<Queue>> {
    const {hours, earlyJoinMinutes, autoClose} = {...own, ...changes};
    const body = {hours, earlyJoinMinutes, autoClose};
    const seen = [...queues, own].map(each => [each.id, shownOf(each, body)] as const);
    const outcome = await setAll.run({body, shown: {queues: Object.fromEntries(seen)}});
    return outcome.ok ? {...outcome, answer: outcome.answer.items.find(({id}) => id === own.id) ?? own} : outcome;
  }

  const editor = useEditor({
    record: queue,
    schema: QueueHours,
    valuesOf,
    toInput: values => ({...values, earlyJoinMinutes: readNumber(values.earlyJoinMinutes) ?? 0}),
    fields: {
      hours: {
        label: t('shell.pages.Hours'),
        keyOf: ({weekday}) => weekday,
        describe: hours =>
          hours.map(({weekday, from, until}) => `${weekdayName(weekday)} ${from}–${until}`).join('\n') ||
          t('hours.closed'),
      },
      earlyJoinMinutes: {label: t('hours.early')},
      autoClose: {label: t('hours.autoClose')},
    },
    change: (changes, own) => (forAll ? changeAll(own, changes.body) : change.run({params: {id: own.id}, ...changes})),
    savesUnchanged: forAll,
    actions: [change, setAll],
  });
  const unsaved = editor.changed;
  useConfirmLeave(unsaved);
  const hasHours = editor.values.hours.length > 0;

  async function switchTo(queueId: string): Promise<void> {
    // What was typed for a queue that is gone comes along.
    if (queue) {
      if (!(await mayDiscard(unsaved))) return;
      editor.reset();
    }
    setForAll(false);
    onChoose(queueId);
  }

  async function save(): Promise<void> {
    if (!(await editor.save())) return;
    setForAll(false);
    toast(words('common.saved'));
  }

  const footer = (hasHours || unsaved || forAll) && (
    <Row wrap>
      <Button {...editor.saveButton} onPress={save} />
    </Row>
  );

  return (
    <StaffScreen title={t('shell.pages.Hours')} subtitle={t('hours.intro')} footer={footer}>
      <EditorNotices editor={editor} />
      {queues.some(({id}) => id !== queue?.id) && (
        <Stack gap="xs">
          <Select
            label={t('hours.queue')}
            options={optionsOf(queues)}
            value={queue?.id ?? ''}
            onChange={id => void switchTo(id)}
          />
          <Checkbox label={t('hours.forAll')} value={forAll} onChange={setForAll} />
        </Stack>
      )}
      {hasHours ? (
        <>
          <WeekEditor
            path="hours"
            mostADay={LIMITS.openingTimesADay}
            emptyText={t('hours.closed')}
            defaults={{}}
            hours={editor.values.hours}
            onChange={hours => editor.set({hours})}
            at={editor.at}
            onSubmit={save}
          />
          <Card>
            <TextField
              label={t('hours.early')}
              hint={t('hours.earlyHint')}
              keypad="number"
              width={96}
              onSubmitEditing={save}
              {...editor.text('earlyJoinMinutes')}
            />
            <Checkbox
              label={t('hours.autoClose')}
              hint={t('hours.autoCloseHint')}
              value={editor.values.autoClose}
              onChange={autoClose => editor.set({autoClose})}
            />
            <HolidayNote text={t('hours.holidays')} />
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
              onPress={() => editor.set({hours: MORNINGS})}
            />
          }
        />
      )}
      {hasHours && (
        <Row wrap>
          <Button label={t('hours.removeAll')} variant="quietDanger" onPress={() => editor.set({hours: []})} />
        </Row>
      )}
    </StaffScreen>
  );
}
