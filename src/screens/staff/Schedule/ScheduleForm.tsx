import type {ReactElement} from 'react';
import type {Queue} from '#common/contract/queues';
import type {Schedule} from '#common/contract/schedules';
import {useStaff} from '#common/data/practice';
import {useOffline} from '#common/data/useOffline';
import {useTimes, useToday} from '#common/data/useTimes';
import {mayDiscard} from '#common/discard';
import {withYear} from '#common/domain/booking/plannedDays';
import {SCHEDULE_LIMITS} from '#common/domain/booking/schedule';
import {readDate} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import {useStaffWords} from '#common/i18n';
import {Checkbox} from '#components/fields/Checkbox';
import {optionsOf} from '#components/fields/Field';
import {Segmented} from '#components/fields/Segmented';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {Menu} from '#components/overlays/Menu';
import {AccessStatus} from '#components/queue/AccessStatus';
import {MORNINGS, WeekEditor} from '#components/queue/WeekEditor';
import {Empty} from '#components/screen/Empty';
import {HeaderButton} from '#components/staff/HeaderButton';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {HolidayNote} from '../shared/HolidayNote';
import {StaffScreen} from '../shared/StaffScreen';
import {useConfirmLeave} from '../shared/useConfirmLeave';
import {BlockSettings} from './BlockSettings';
import {LeftOutside} from './LeftOutside';
import {NoKinds} from './NoKinds';
import {PlannedChanges} from './PlannedChanges';
import {asTyped, useScheduleEditor, type TypedBlock} from './useScheduleEditor';

interface Props {
  /** Not among the doctors once another desk has deleted its queue. */
  chosenId: string;
  doctors: {queue: Queue; schedule: Schedule}[];
  onChoose: (queueId: string) => void;
  onEditQueue: (queue: Queue | 'new') => void;
}

export function ScheduleForm({chosenId, doctors, onChoose, onEditQueue}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const today = useToday();
  const offline = useOffline();
  const mayAdd = useStaff().role === 'admin' && doctors.length < LIMITS.queues;
  const {queue, schedule} = doctors.find(doctor => doctor.queue.id === chosenId) ?? {};
  const editor = useScheduleEditor(schedule);
  const {week} = editor.values;
  const firstDay = readDate(withYear(editor.values.from, today)).value;
  const colleagues = doctors.filter(doctor => doctor.queue !== queue && doctor.schedule.week.length > 0);
  useConfirmLeave(editor.changed);

  /** What was typed for a queue that is gone comes along. */
  async function leaveFor(next: () => void): Promise<void> {
    if (queue) {
      if (!(await mayDiscard(editor.changed))) return;
      editor.reset();
    }
    next();
  }

  const save = (): void => void editor.save();

  const blockDefaults = {
    minutes: week.at(-1)?.minutes ?? String(Math.max(queue?.avgMinutes ?? 0, SCHEDULE_LIMITS.shortestSlot)),
    kindIds: [],
    online: 'always',
  } satisfies Partial<TypedBlock>;
  const startWithMornings = (): void => editor.set({week: MORNINGS.map(time => ({...time, ...blockDefaults}))});

  const add = mayAdd && (
    <HeaderButton
      icon="plus"
      label={t('schedule.addQueue')}
      disabledReason={offline?.reason}
      onPress={() => void leaveFor(() => onEditQueue('new'))}
    />
  );
  const isShown = week.length > 0 || editor.changed || Boolean(schedule?.earlier.length);
  const footer = isShown && (
    <Row wrap>
      <Button {...editor.saveButton} busyLabel={t('schedule.filling')} onPress={save} />
    </Row>
  );

  return (
    <StaffScreen title={t('shell.pages.Schedule')} subtitle={t('schedule.intro')} actions={add} footer={footer}>
      <EditorNotices editor={editor} />
      <Stack gap="s">
        <Segmented
          label={t('schedule.whose')}
          options={optionsOf(doctors.map(doctor => doctor.queue))}
          value={chosenId}
          onChange={id => void (id !== chosenId && leaveFor(() => onChoose(id)))}
        />
        <Row wrap>
          {queue && (
            <Button
              small
              variant="secondary"
              icon="edit-2"
              label={t('queues.edit', {name: queue.name})}
              onPress={() => onEditQueue(queue)}
            />
          )}
          {colleagues.length > 0 && (
            <Menu
              small
              variant="secondary"
              icon="copy"
              label={t('schedule.copyWeek')}
              text={t('schedule.copyWeek')}
              items={colleagues.map(other => ({
                label: other.queue.name,
                onPress: () => editor.set({week: asTyped(other.schedule.week)}),
              }))}
            />
          )}
          {queue && <AccessStatus access={queue.access} />}
        </Row>
      </Stack>
      {schedule && <PlannedChanges {...{schedule, editor, firstDay}} />}
      {queue && week.length > 0 && <NoKinds queue={queue} />}
      {queue && <LeftOutside key={queue.id} queueId={queue.id} />}
      {isShown ? (
        <>
          <WeekEditor
            path="week"
            hours={week}
            onChange={changed => editor.set({week: changed})}
            at={editor.at}
            onSubmit={save}
            mostADay={SCHEDULE_LIMITS.blocksADay}
            emptyText={t('schedule.noBlocks')}
            defaults={blockDefaults}
            settings={(block, name, onChange) => <BlockSettings queueId={chosenId} {...{block, name, onChange}} />}
          />
          <Card>
            <Stack gap="xs">
              <TextField
                label={t('schedule.from')}
                hint={t('schedule.fromHint')}
                keypad="date"
                autoComplete="off"
                width={140}
                onSubmitEditing={save}
                {...editor.text('from')}
              />
              <Note>{firstDay ? times.briefDay(firstDay > today ? firstDay : today) : t('appointments.dateForm')}</Note>
            </Stack>
            <Checkbox label={t('schedule.replaceSeries')} {...editor.choice('replaceSeries')} />
            <HolidayNote text={t('schedule.holidays')} />
          </Card>
        </>
      ) : (
        <Empty
          framed
          icon="calendar"
          title={t('schedule.empty')}
          hint={t('schedule.emptyHint')}
          action={<Button label={t('schedule.start')} onPress={startWithMornings} />}
        />
      )}
      {week.length > 0 && (
        <Row wrap>
          <Button label={t('schedule.removeAll')} variant="quietDanger" onPress={() => editor.set({week: []})} />
        </Row>
      )}
    </StaffScreen>
  );
}
