import type {ReactElement} from 'react';
import type {AnswerValue, FormField} from '#common/contract/forms';
import type {Focusable} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {Segmented} from '#components/fields/Segmented';
import {TextField} from '#components/fields/TextField';
import {memoRow} from '#components/ui/memoRow';

interface Props {
  field: FormField;
  value: AnswerValue | undefined;
  onChange: (value: AnswerValue) => void;
  error?: string;
  ref?: (control: Focusable | null) => void;
}

/** One field of a practice's form, as the patient meets it. */
export const Question = memoRow(function Question({
  field: {label, type, required},
  value,
  onChange,
  error,
  ref,
}: Props): ReactElement {
  const t = useWords();
  const asked = {label, error, ref, optional: !required};
  if (type === 'bool') {
    const options = [
      {value: true, label: t('common.yes')},
      {value: false, label: t('common.no')},
      ...(required ? [] : [{value: null, label: t('forms.noAnswer')}]),
    ];
    return (
      <Segmented<AnswerValue>
        {...asked}
        fill
        error={error && t('forms.chooseOne')}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  const typed = {...asked, value: typeof value === 'string' ? value : '', onChangeText: onChange};
  return type === 'date' ? (
    <TextField {...typed} hint={t('forms.dateHint')} keypad="date" width={220} />
  ) : (
    <TextField {...typed} multiline />
  );
});
