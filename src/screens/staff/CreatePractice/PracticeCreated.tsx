import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Practice} from '#common/contract/practices';
import {useStaffWords} from '#common/i18n';
import type {RootRoutes} from '#common/routes';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Text} from '#components/ui/Text';
import {EntryScreen} from '../shared/EntryScreen';
import {useNewPractice} from '../shared/useNewPractice';

export function PracticeCreated({practice}: {practice: Practice}): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation<NavigationProp<RootRoutes>>();

  function goOn(): void {
    // The tabs are not there yet, so they get a whole state to start from, as they do from a link.
    const settings = {name: 'Settings', state: {routes: [{name: 'SettingsHome'}, {name: 'Setup'}]}};
    navigation.reset({routes: [{name: 'Staff', state: {routes: [settings]}}]});
    useNewPractice.setState({created: null});
  }

  return (
    <EntryScreen title={t('account.created.title', {name: practice.name})}>
      <Card tinted gap="s">
        <Text center variant="label">
          {t('account.created.code')}
        </Text>
        <Text center selectable variant="hero" testID="practice-code" adjustsFontSizeToFit>
          {practice.code}
        </Text>
        <Text center>{t('account.created.codeHint')}</Text>
      </Card>
      <Text>{t('account.created.ready')}</Text>
      <Button label={t('account.created.goOn')} onPress={goOn} />
    </EntryScreen>
  );
}
