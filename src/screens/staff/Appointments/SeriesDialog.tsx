import {useState, type ReactElement} from 'react';
import {check} from '#common/contract/problems';
import {SeriesInput, slotRoutes, type FreeSlot} from '#common/contract/slots';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import {unlessTyped, useAskBeforeClosing} from '#common/discard';
import {daysBetween, mondayOf} from '#common/domain/booking/calendar';
import {withYears} from '#common/domain/booking/plannedDays';
import {readNumber} from '#common/domain/input/typed';
import {addDays, weekdayOf} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {sharedLine} from '#components/booking/DayRangeFields';
import {Checkbox} from '#components/fields/Checkbox';
import {Chips} from '#components/fields/Chips';
import {TextField} from '#components/fields/TextField';
import {Dialog} from '#components/overlays/Dialog';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
import {QueueAndDays} from './QueueAndDays';
import {SeriesPreview} from './SeriesPreview';
import type {Calendar} from './useCalendar';

interface Props {
  calendar: Calendar;
  onAdded: (first: FreeSlot) => void;
  onClose: () => void;
}

const FOUR_WEEKS = 27;

export function SeriesDialog({calendar: {day, today, now, queues, queueId}, onAdded, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const first = day > today ? day : today;
  const initial = {
    queueId: queueId ?? queues[0]?.id ?? '',
    from: times.date(first),
    until: times.date(addDays(first, FOUR_WEEKS)),
    weekdays: [1, 2, 3, 4, 5],
    startTime: '08:00',
    endTime: '12:00',
    minutes: '15',
    includeHolidays: false,
  };
  const asInput = (values: typeof initial): object => ({
    ...withYears(values, today),
    minutes: readNumber(values.minutes),
  });
  const fields = useFields(SeriesInput, initial, asInput);
  useAskBeforeClosing(fields.changed);
  const add = useAction('staff', slotRoutes.addSeries, {inline: true});
  const [refused, setRefused] = useState<typeof initial>();
  const series = check(SeriesInput, asInput(fields.values)).value;
  const weekdays = daysBetween(mondayOf(today), addDays(mondayOf(today), 6)).map(each => ({
    value: weekdayOf(each),
    label: times.moment(each).format('dd'),
    spokenLabel: times.moment(each).format('dddd'),
  }));

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => add.run({body}));
    if (!outcome?.ok) return setRefused(outcome && fields.values);
    const {items} = outcome.answer;
    toast(t('appointments.added', {count: items.length}));
    if (items[0]) onAdded(items[0]);
    onClose();
  }

  const clash = add.problem?.code === 'slot_overlap' ? add.problem.details : undefined;
  const refusal = clash ? t('appointments.clash', {...clash, day: times.day(String(clash.day))}) : add.errorText;
  const clockField = (name: 'startTime' | 'endTime' | 'minutes'): ReactElement => (
    <Stack style={sharedLine(90)}>
      <TextField
        label={t(`appointments.${name}`)}
        keypad={name === 'minutes' ? 'number' : 'date'}
        autoComplete="off"
        onSubmitEditing={submit}
        {...fields.text(name)}
      />
    </Stack>
  );
  return (
    <Dialog
      title={t('appointments.addSlots')}
      onClose={unlessTyped(fields.changed, onClose)}
      actions={
        <Stack gap="s" style={{width: '100%'}}>
          {refused === fields.values && refusal && <Notice tone="error" text={refusal} />}
          <OnlineButton
            label={t('appointments.addSlots')}
            busy={add.busy}
            busyLabel={words('common.saving')}
            onPress={submit}
          />
        </Stack>
      }
    >
      <QueueAndDays fields={fields} queues={queues} onSubmit={submit} />
      <Chips label={t('appointments.weekdays')} options={weekdays} {...fields.choice('weekdays')} />
      <Row wrap gap="m" align="flex-start">
        {clockField('startTime')}
        {clockField('endTime')}
        {clockField('minutes')}
      </Row>
      <Checkbox label={t('appointments.includeHolidays')} {...fields.choice('includeHolidays')} />
      <SeriesPreview series={series} now={now} today={today} />
    </Dialog>
  );
}
