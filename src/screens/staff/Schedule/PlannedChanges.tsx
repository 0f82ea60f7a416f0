import type {ReactElement} from 'react';
import type {Schedule} from '#common/contract/schedules';
import {useTimes, useToday} from '#common/data/useTimes';
import {writeDate} from '#common/domain/input/typed';
import type {Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {Checkbox} from '#components/fields/Checkbox';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {asTyped, type useScheduleEditor} from './useScheduleEditor';

interface Props {
  schedule: Schedule;
  editor: ReturnType<typeof useScheduleEditor>;
  /** As it is typed. */
  firstDay?: Day;
}

/** The editor opens on the latest week. Where that has yet to begin, this says what saving does to it. */
export function PlannedChanges({schedule, editor, firstDay = schedule.from}: Props): ReactElement | null {
  const t = useStaffWords();
  const times = useTimes();
  const today = useToday();
  if (schedule.from <= today) return null;

  const next = [...schedule.earlier, schedule].find(({from}) => from > firstDay && from > today);
  if (next) {
    const {keepLater} = editor.values;
    const text = t(keepLater ? 'schedule.laterStays' : 'schedule.laterGoes', {day: times.day(next.from)});
    return (
      <Notice tone={keepLater ? 'info' : 'warning'} text={text}>
        <Checkbox label={t('schedule.keepLater')} {...editor.choice('keepLater')} />
      </Notice>
    );
  }

  const present = schedule.earlier.find(({from}) => from <= today)?.week ?? [];
  const editPresent = (): void => editor.set({week: asTyped(present), from: writeDate(today), keepLater: true});
  return (
    <Notice tone="info" text={t('schedule.planned', {day: times.day(schedule.from)})}>
      <Row wrap>
        <Button small variant="secondary" label={t('schedule.editPresent')} onPress={editPresent} />
      </Row>
    </Notice>
  );
}
