import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {usePractice} from '#common/data/practice';
import {dialled} from '#common/domain/input/dialled';
import {useWords} from '#common/i18n';
import type {RootNavigation} from '#common/routes';
import {Menu, type MenuItem} from '#components/overlays/Menu';
import {useHelpNumbers} from '#components/patient/EmergencyNotice';

interface Props {
  /** Whom the messages are from, once that is no longer asked. */
  name?: string;
  onChangeName: () => void;
}

export function ChatMenu({name, onChangeName}: Props): ReactElement {
  const t = useWords();
  const practice = usePractice();
  const {navigate} = useNavigation<RootNavigation>();
  const calls = useHelpNumbers(practice, ['practice', 'advice']).map(({number, label}): MenuItem => ({
    label,
    icon: 'phone',
    // A tablet without a dialler refuses; the number is in the menu to be read.
    onPress: () => void Linking.openURL(`tel:${dialled(number)}`).catch(() => undefined),
  }));
  return (
    <Menu
      label={t('common.more')}
      items={[
        ...calls,
        name !== undefined && {label: t('chat.changeName', {name}), icon: 'user', onPress: onChangeName},
        {label: t('home.privacy'), icon: 'shield', onPress: () => navigate('Privacy', {code: practice.code})},
      ]}
    />
  );
}
