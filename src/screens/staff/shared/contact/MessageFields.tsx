import type {ReactElement} from 'react';
import {View} from 'react-native';
import {practiceRoutes, type Practice} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import type {Controls} from '#common/data/useFields';
import {useView} from '#common/data/useView';
import {LANGUAGES, type Language} from '#common/domain/languages';
import {useStaffWords} from '#common/i18n';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {Row} from '#components/ui/Row';

export interface MessageValues {
  email: string;
  language: Language;
}

export function useChannels(): Practice['channels'] {
  const {code} = useStaff().practice;
  return useView('staff', practiceRoutes.lookUp, {params: {code}}).data?.channels ?? {mail: false, sms: false};
}

interface Props {
  email: ReturnType<Controls<MessageValues>['text']>;
  /** Left out where the patient's own device has set it. */
  language?: {value: Language; onChange: (language: Language) => void};
  onSubmit: () => void;
}

const HALF = {flexGrow: 1, flexShrink: 1, flexBasis: 180};

/** What mail and SMS need beside the phone number, as far as the practice can send them. */
export function MessageFields({email, language, onSubmit}: Props): ReactElement | null {
  const t = useStaffWords();
  const {mail, sms} = useChannels();
  if (!mail && !sms) return null;
  return (
    <Row wrap gap="l" align="flex-start">
      {mail && (
        <View style={HALF}>
          <TextField
            {...email}
            label={t('contact.email')}
            optional
            keypad="email"
            autoComplete="off"
            onSubmitEditing={onSubmit}
          />
        </View>
      )}
      {language && (
        <View style={HALF}>
          <Select
            label={t('contact.language')}
            options={LANGUAGES.map(value => ({value, label: t(`chat.languages.${value}`)}))}
            value={language.value}
            onChange={language.onChange}
          />
        </View>
      )}
    </Row>
  );
}
