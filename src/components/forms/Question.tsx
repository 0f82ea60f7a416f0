import type {ReactElement} from 'react';
import type {Focusable} from '#common/data/useFields';
import {useTimes, useToday} from '#common/data/useTimes';
import {dateRangeOf, type AnswerValue, type FormField} from '#common/domain/requests/formFields';
import type {Signature} from '#common/domain/requests/signature';
import {useWords} from '#common/i18n';
import {FilePicker} from '#components/attachments/FilePicker';
import {CheckboxGroup} from '#components/fields/CheckboxGroup';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Segmented} from '#components/fields/Segmented';
import {TextField} from '#components/fields/TextField';
import {memoRow} from '#components/ui/memoRow';
import {Notice} from '#components/ui/Notice';
import {SignatureField} from './SignatureField';

interface Props {
  field: FormField;
  value: AnswerValue | undefined;
  onChange: (value: AnswerValue) => void;
  error?: string;
  ref?: (control: Focusable | null) => void;
}

const nothing = (): void => {};

/** One field of a practice's form, as the patient meets it. A photo question is only shown: picking is the screen's. */
export const Question = memoRow(function Question({field, value, onChange, error, ref}: Props): ReactElement {
  const t = useWords();
  const today = useTimes().date(useToday());
  const {label, type, required, unit} = field;
  const asked = {label, error, ref, optional: !required};
  const typed = {...asked, value: typeof value === 'string' ? value : '', onChangeText: onChange};
  const options = field.options?.map(option => ({value: option.key, label: option.label})) ?? [];
  const noAnswer = required ? [] : [{value: null, label: t('forms.noAnswer')}];

  switch (type) {
    case 'text':
      return <TextField {...typed} multiline />;
    case 'date': {
      const hint = dateRangeOf(field) === 'birth' ? t('questions.birthHint') : t('questions.dateHint', {date: today});
      return <TextField {...typed} hint={hint} keypad="date" width={220} />;
    }
    case 'number':
      return <TextField {...typed} hint={unit && t('questions.unitHint', {unit})} inputMode="decimal" width={160} />;
    case 'bool':
      return (
        <Segmented<AnswerValue>
          {...asked}
          fill
          error={error && t('forms.chooseOne')}
          options={[{value: true, label: t('common.yes')}, {value: false, label: t('common.no')}, ...noAnswer]}
          value={value}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <ChoiceGroup<AnswerValue>
          {...asked}
          error={error && t('questions.chooseOption')}
          options={[...options, ...noAnswer]}
          value={value}
          onChange={onChange}
        />
      );
    case 'choices':
      return (
        <CheckboxGroup
          {...asked}
          hint={t('questions.severalHint')}
          error={error && t('questions.chooseSome')}
          options={options}
          value={Array.isArray(value) ? value : []}
          onChange={onChange}
        />
      );
    case 'photo':
      return (
        <FilePicker {...asked} files={[]} sources={['camera', 'gallery', 'pdf']} onPick={nothing} onRemove={nothing} />
      );
    case 'signature':
      return <SignatureField {...asked} value={(value ?? undefined) as Signature | undefined} onChange={onChange} />;
    case 'info':
      return <Notice silent tone="neutral" icon="info" text={label} />;
  }
});
