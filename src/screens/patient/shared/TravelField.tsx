import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {TextField, type TextFieldProps} from '#components/fields/TextField';

export function TravelField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const t = useWords();
  return (
    <TextField
      label={t('wait.travel.question')}
      hint={t('wait.travel.hint')}
      optional
      keypad="number"
      width={128}
      {...props}
    />
  );
}
