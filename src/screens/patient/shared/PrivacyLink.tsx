import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {usePractice} from '../../../common/data/practice';
import {useWords} from '../../../common/i18n';
import type {RootNavigation} from '../../../common/routes';
import {LinkText} from '../../../components/LinkText';

export function PrivacyLink({withIcon}: {withIcon?: boolean}): ReactElement {
  const t = useWords();
  const {code} = usePractice();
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
