import type {ReactElement} from 'react';
import type {Addresses} from '#common/data/patient/contact';
import {usePractice} from '#common/data/practice';
import type {Controls} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';

interface Props {
  fields: {text: (name: keyof Addresses) => ReturnType<Controls<Addresses>['text']>};
  needsPhone?: boolean;
  phoneLabel?: string;
  onSubmit?: () => void;
}

/** Mail and SMS are promised only where this practice can send them. */
export function ContactFields({fields, needsPhone, phoneLabel, onSubmit}: Props): ReactElement {
  const t = useWords();
  const {mail, sms} = usePractice().channels;
  return (
    <>
      <TextField
        {...fields.text('phone')}
        label={phoneLabel ?? t('contact.phone')}
        hint={t(sms ? 'contact.smsHint' : 'contact.phoneHint')}
        optional={!needsPhone}
        keypad="phone"
        autoComplete="tel"
        onSubmitEditing={onSubmit}
      />
      {mail && (
        <TextField
          {...fields.text('email')}
          label={t('contact.email')}
          hint={t('contact.emailHint')}
          optional
          keypad="email"
          autoComplete="email"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
