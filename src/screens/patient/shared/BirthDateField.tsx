import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {TextField, type TextFieldProps} from '#components/fields/TextField';

export function BirthDateField(props: Omit<TextFieldProps, 'label'> & {label?: string}): ReactElement {
  const t = useWords();
  return (
    <TextField
      label={t('booking.birthDate')}
      hint={t('booking.birthDateHint')}
      optional
      keypad="date"
      width={220}
      {...props}
    />
  );
}
