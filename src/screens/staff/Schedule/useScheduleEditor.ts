import {ScheduleInput, scheduleRoutes, type Schedule} from '#common/contract/schedules';
import {useEditor, type Editor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useToday} from '#common/data/useTimes';
import {withYear} from '#common/domain/booking/plannedDays';
import type {Block} from '#common/domain/booking/schedule';
import {readNumber, writeDate} from '#common/domain/input/typed';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {useWeekdayName} from '#components/queue/WeekEditor';
import {useBlockSummary} from './useBlockSummary';

export type TypedBlock = Omit<Block, 'minutes'> & {minutes: string};

export interface ScheduleValues {
  week: TypedBlock[];
  from: string;
  keepLater: boolean;
  replaceSeries: boolean;
}

export const asTyped = (week: Block[]): TypedBlock[] => week.map(block => ({...block, minutes: String(block.minutes)}));

export function useScheduleEditor(schedule: Schedule | undefined): Editor<ScheduleValues, ScheduleInput> {
  const t = useStaffWords();
  const words = useWords();
  const today = useToday();
  const weekdayName = useWeekdayName();
  const summaryOf = useBlockSummary();
  const set = useAction('staff', scheduleRoutes.set, {inline: true});
  const describe = (block: TypedBlock): string =>
    `${weekdayName(block.weekday)} ${block.from}–${block.until}, ${block.minutes} ${t('schedule.minutesUnit')}, ${summaryOf(block)}`;

  return useEditor({
    record: schedule,
    schema: ScheduleInput,
    valuesOf: (stored): ScheduleValues => ({
      week: asTyped(stored?.week ?? []),
      from: writeDate(stored?.from ?? today),
      keepLater: false,
      replaceSeries: false,
    }),
    toInput: ({week, from, keepLater, replaceSeries}) => ({
      week: week.map(block => ({...block, minutes: readNumber(block.minutes)})),
      from: withYear(from, today),
      keepLater: keepLater || undefined,
      replaceSeries: replaceSeries || undefined,
    }),
    fields: {
      week: {
        label: t('shell.pages.Schedule'),
        keyOf: ({weekday}) => weekday,
        describe: week => week.map(describe).join('\n'),
      },
      from: {label: t('schedule.from')},
      keepLater: {label: t('schedule.keepLater')},
      replaceSeries: {label: t('schedule.replaceSeries')},
    },
    // The route takes the whole week, also where only its day has changed.
    async change({body}, {queueId, week, from}) {
      const outcome = await set.run({params: {id: queueId}, body: {week, from, ...body}, shown: {week, from}});
      const count = outcome.ok ? outcome.answer.outside.length : 0;
      if (outcome.ok) toast(count > 0 ? t('schedule.savedWithOutside', {count}) : words('common.saved'));
      return outcome;
    },
    actions: [set],
  });
}
