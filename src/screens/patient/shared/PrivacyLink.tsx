import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import type {PatientScreenProps, RootNavigation} from '#common/routes';
import {LinkText} from '#components/ui/LinkText';

export function PrivacyLink({withIcon}: {withIcon?: boolean}): ReactElement {
  const t = useWords();
  const {code} = useRoute<PatientScreenProps<'PracticeHome'>['route']>().params;
  const {navigate} = useNavigation<RootNavigation>();
  return (
    <LinkText
      small
      icon={withIcon ? 'shield' : undefined}
      label={t('home.privacy')}
      onPress={() => navigate('Privacy', {code})}
    />
  );
}
