import {useState, type ReactElement} from 'react';
import {absenceRoutes, NewAbsence, type StaffAbsence} from '#common/contract/absences';
import type {Queue} from '#common/contract/queues';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {useTimes, useToday} from '#common/data/useTimes';
import {withYears} from '#common/domain/booking/plannedDays';
import type {Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {DayRangeFields, sharedLine} from '#components/booking/DayRangeFields';
import {Checkbox} from '#components/fields/Checkbox';
import {Chips} from '#components/fields/Chips';
import {optionsOf} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {FormDialog} from '#components/overlays/FormDialog';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';

export interface AbsenceDraft {
  /** What the calendar shows. */
  day: Day;
  queueId?: string;
}

interface Props extends AbsenceDraft {
  queues: Queue[];
  onAdded: (absence: StaffAbsence) => void;
  onClose: () => void;
}

const EVERYONE = 'everyone';

export function AbsenceForm({day, queueId, queues, onAdded, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const today = useToday();
  const offline = useOffline();
  const add = useAction('staff', absenceRoutes.add, {inline: true});
  const [byHour, setByHour] = useState(false);
  const allIds = queues.map(({id}) => id);
  const firstDay = times.date(day < today ? today : day);
  const fields = useFields(
    NewAbsence,
    {
      queueIds: allIds.filter(id => id === queueId || allIds.length === 1),
      from: firstDay,
      until: firstDay,
      fromTime: '',
      untilTime: '',
      coverName: '',
      coverPhone: '',
      notice: '',
    },
    values => ({...withYears(values, today), ...(!byHour && {fromTime: null, untilTime: null})}),
  );
  const who = fields.choice('queueIds');
  const isEveryone = allIds.every(id => who.value.includes(id));

  function choose(ids: string[]): void {
    if (ids.includes(EVERYONE) === isEveryone) who.onChange(ids.filter(id => id !== EVERYONE));
    else who.onChange(isEveryone ? [] : allIds);
  }

  async function save(): Promise<void> {
    const outcome = await fields.submit(body => add.run({body}));
    if (outcome?.ok) onAdded(outcome.answer);
  }

  const field = (
    name: 'fromTime' | 'untilTime' | 'coverName' | 'coverPhone',
    keypad?: 'date' | 'phone',
  ): ReactElement => (
    <Stack style={sharedLine(130)}>
      <TextField
        optional
        label={t(`absence.form.${name}`)}
        keypad={keypad}
        onSubmitEditing={save}
        {...fields.text(name)}
      />
    </Stack>
  );
  return (
    <FormDialog
      title={t('absence.title')}
      changed={fields.changed}
      submit={{label: t('absence.form.save'), busy: add.busy, disabledReason: offline?.reason, onPress: save}}
      onClose={onClose}
    >
      {queues.length > 1 && (
        <Chips
          {...who}
          label={t('absence.form.who')}
          error={who.error && t('absence.form.whoMissing')}
          options={[...optionsOf(queues), {value: EVERYONE, label: t('absence.everyone')}]}
          value={isEveryone ? [...who.value, EVERYONE] : who.value}
          onChange={choose}
        />
      )}
      <DayRangeFields from={fields.text('from')} until={fields.text('until')} onSubmit={save} />
      <Checkbox label={t('absence.form.byHour')} value={byHour} onChange={setByHour} />
      {byHour && (
        <Row wrap gap="m" align="flex-start">
          {field('fromTime', 'date')}
          {field('untilTime', 'date')}
        </Row>
      )}
      <Row wrap gap="m" align="flex-start">
        {field('coverName')}
        {field('coverPhone', 'phone')}
      </Row>
      <TextField optional multiline label={t('absence.form.notice')} {...fields.text('notice')} />
      <Note>{t('absence.form.effect')}</Note>
      {add.formError && <Notice tone="error" text={add.formError} />}
    </FormDialog>
  );
}
