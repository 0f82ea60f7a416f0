import {useState, type ReactElement} from 'react';
import * as z from 'zod/mini';
import {agendaRoutes, DeskBooking, LONGEST_VISIT} from '#common/contract/agenda';
import {isSlotLost, type StaffBooking} from '#common/contract/bookings';
import {DayInput, TimeInput} from '#common/contract/fields';
import type {FreeSlot} from '#common/contract/slots';
import {putAwayWith, type Prefill} from '#common/data/staff/gdt/sentPatients';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {unlessTyped, useAskBeforeClosing} from '#common/discard';
import {endOf} from '#common/domain/booking/booking';
import {withYear} from '#common/domain/booking/plannedDays';
import {readDate, readNumber, readTime} from '#common/domain/input/typed';
import {instantOf, iso, type Instant} from '#common/domain/time';
import {useLanguage, useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {sharedLine} from '#components/booking/DayRangeFields';
import {Checkbox} from '#components/fields/Checkbox';
import {optionsOf} from '#components/fields/Field';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {Dialog} from '#components/overlays/Dialog';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
import {MessageFields} from '../../shared/contact/MessageFields';
import {blockTime} from '../blockTime';
import {KindSelect} from '../KindSelect';
import {NOBODY, PatientFields} from '../PatientFields';
import type {Calendar} from '../useCalendar';
import {useColumns, useKinds} from '../useColumns';
import {useWarnings} from '../useWarnings';
import {FreeTimes} from './FreeTimes';
import {Repeats} from './Repeats';

/** The time that was pressed. */
export interface Pressed {
  queueId: string;
  start: Instant;
  minutes: number;
  /** The kind that its block is kept for. */
  kindId?: string;
}

interface Props {
  calendar: Calendar;
  pressed?: Pressed;
  prefill?: Prefill;
  onBooked: (booking: StaffBooking) => void;
  onClose: () => void;
}

const Form = z.extend(z.omit(DeskBooking, {start: true, queueId: true, minutes: true}), {
  queueId: z.string().check(z.refine(id => id !== '', 'doctor_missing')),
  day: DayInput,
  time: TimeInput,
  minutes: z.int().check(z.gte(1), z.lte(LONGEST_VISIT)),
});

export function NewBookingDialog({calendar, pressed, prefill, onBooked, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const kinds = useKinds();
  const warningsFor = useWarnings(calendar);
  const {today, now, queues} = calendar;
  const firstDay = pressed ? times.dayOf(pressed.start) : calendar.day > today ? calendar.day : today;
  const minutesOf = (kindId?: string): string =>
    String(kinds.find(({id}) => id === kindId)?.minutes ?? pressed?.minutes ?? '');
  const fields = useFields(
    Form,
    {
      ...NOBODY,
      email: '',
      ...prefill,
      language: useLanguage(),
      kindId: pressed?.kindId ?? '',
      queueId: pressed?.queueId ?? calendar.queueId ?? (queues.length === 1 ? queues[0]?.id : undefined) ?? '',
      day: times.date(firstDay),
      time: pressed ? times.time(pressed.start) : '',
      minutes: minutesOf(pressed?.kindId),
      everyDays: 0,
      visits: 4,
    },
    values => ({
      ...values,
      kindId: values.kindId || null,
      day: withYear(values.day, today),
      minutes: readNumber(values.minutes),
    }),
  );
  const book = useAction('staff', agendaRoutes.book, {inline: true});

  const {values} = fields;
  const [queueId, kindId] = [values.queueId || undefined, values.kindId || undefined];
  const day = readDate(withYear(values.day, today)).value;
  const time = readTime(values.time).value;
  const typedMinutes = readNumber(values.minutes);
  const minutes = typedMinutes && typedMinutes <= LONGEST_VISIT ? typedMinutes : undefined;
  const wanted = day && time ? instantOf(day, time, times.timeZone) : undefined;
  const visit = queueId && wanted && minutes ? {queueId, start: wanted, minutes} : undefined;
  const isBegun = Boolean(values.name || values.phone || values.birthDate || values.reason || values.email);
  useAskBeforeClosing(isBegun);

  const column = useColumns(day ?? firstDay, day ?? firstDay, today).data?.find(one => one.queueId === queueId);
  const isOver = visit !== undefined && endOf(visit) <= now;
  const warnings =
    visit && column && !isOver && !book.busy ? warningsFor(column, {...visit, kindId: kindId ?? null}) : undefined;
  // The tick holds only for the warning that was read: whoever has taken the time since was not meant.
  const warning = JSON.stringify([visit, warnings?.lines]);
  const [accepted, setAccepted] = useState<string>();
  const squeeze = accepted === warning;

  const {everyDays, visits} = values;
  const run =
    visit && everyDays > 0 ? {...visit, start: iso(visit.start), kindId, everyDays, count: visits - 1} : undefined;
  const proposed = useView('staff', agendaRoutes.repeats, run ? {query: run} : null, {memoryOnly: true});
  const repeats = run && proposed.data?.items.flatMap(({start}) => start ?? []);

  // A refusal is about the times that were sent, and goes once others are chosen.
  const chosenTimes = JSON.stringify([visit, kindId, run, squeeze]);
  const [sentTimes, setSentTimes] = useState<string>();

  async function submit(): Promise<void> {
    if (run && !repeats) return;
    setSentTimes(chosenTimes);
    const outcome = await fields.submit(({day: onDay, time: at, ...rest}) =>
      book.run({body: {...rest, start: iso(instantOf(onDay, at, times.timeZone)), squeeze, repeats}}),
    );
    const [first, ...more] = outcome?.ok ? outcome.answer.items : [];
    if (!first) return;
    const booked = {name: first.name, when: times.dayAndTime(first.start), count: more.length + 1};
    toast(t(more.length > 0 ? 'appointments.bookedRun' : 'appointments.bookedFor', booked));
    putAwayWith(prefill?.sentPatientId, [first, ...more]);
    onBooked(first);
    onClose();
  }

  // The times go once one is chosen, and the focus moves on to the name.
  const [choices, setChoices] = useState(0);
  function choose(slot: FreeSlot): void {
    setChoices(choices + 1);
    fields.set({
      queueId: slot.queueId,
      day: times.date(times.dayOf(slot.start)),
      time: times.time(slot.start),
      minutes: String(slot.minutes),
    });
  }

  const onSubmit = (): void => void submit();
  const figures = (name: 'day' | 'time' | 'minutes', width: number): ReactElement => (
    <Stack style={sharedLine(width)}>
      <TextField
        label={t(`appointments.visit.${name}`)}
        keypad={name === 'minutes' ? 'number' : 'date'}
        autoComplete="off"
        onSubmitEditing={onSubmit}
        {...fields.text(name)}
      />
    </Stack>
  );
  const refusal = isSlotLost(book.problem?.code) ? t('appointments.notFree') : book.formError;
  return (
    <Dialog
      wide
      title={t('appointments.newBooking')}
      onClose={unlessTyped(isBegun, onClose)}
      actions={
        <>
          <OnlineButton
            label={repeats?.length ? t('appointments.bookRun', {count: repeats.length + 1}) : t('appointments.book')}
            busy={book.busy || (run !== undefined && !repeats && !proposed.problem)}
            onPress={onSubmit}
          />
          {visit && warnings && !warnings.squeeze && (
            <OnlineButton
              variant="quietDanger"
              label={t('appointments.block', {from: times.time(visit.start), until: times.time(endOf(visit))})}
              onPress={() => void blockTime(visit.queueId, visit, true).then(done => done && onClose())}
            />
          )}
        </>
      }
    >
      {refusal && sentTimes === chosenTimes && <Notice tone="error" text={refusal} />}
      <Row wrap gap="xl" align="flex-start">
        <Stack gap="m" style={sharedLine(300)}>
          <KindSelect
            {...fields.choice('kindId')}
            onChange={chosen => fields.set({kindId: chosen, minutes: minutesOf(chosen)})}
          />
          {queues.length > 1 && (
            <Select
              label={t('appointments.queue')}
              options={[{value: '', label: t('appointments.anyQueue')}, ...optionsOf(queues)]}
              {...fields.choice('queueId')}
            />
          )}
          <Row wrap gap="m" align="flex-start">
            {figures('day', 110)}
            {figures('time', 75)}
            {figures('minutes', 75)}
          </Row>
          {isOver && <Notice tone="warning" text={t('appointments.warn.over')} />}
          {warnings && warnings.lines.length > 0 && (
            <Notice tone="warning" text={warnings.lines.join('\n')}>
              {warnings.squeeze && (
                <Checkbox
                  label={t(warnings.taken ? 'appointments.squeezeAnyway' : 'appointments.anyway')}
                  value={squeeze}
                  onChange={ticked => setAccepted(ticked ? warning : undefined)}
                />
              )}
            </Notice>
          )}
          {(!visit || isOver || (warnings?.squeeze && !squeeze)) && (
            <FreeTimes
              key={[day, queueId, kindId, minutes].join()}
              calendar={calendar}
              from={day ?? firstDay}
              needs={{queueId, kindId, minutes}}
              near={wanted ? iso(wanted) : undefined}
              onChoose={choose}
            />
          )}
        </Stack>
        <Stack gap="m" style={sharedLine(340)}>
          <PatientFields key={choices} {...{fields, onSubmit}} autoFocus={pressed !== undefined || choices > 0} />
          <MessageFields email={fields.text('email')} language={fields.choice('language')} onSubmit={onSubmit} />
          <Repeats fields={fields} proposed={run && proposed} time={time} />
        </Stack>
      </Row>
    </Dialog>
  );
}
