import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {setupRoutes} from '#common/contract/setup';
import {act} from '#common/data/useAction';
import {useStaffWords, useWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {space} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

export function SetupHint(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const navigation = useNavigation<StaffTabProps<'Board'>['navigation']>();
  return (
    <Card tinted style={{padding: space.s, paddingLeft: space.m}}>
      <Row align="flex-start">
        <Row wrap grow justify="space-between">
          <Text>{t('setup.hint.text')}</Text>
          <Button
            small
            label={t('setup.hint.open')}
            onPress={() => navigation.navigate('Settings', {screen: 'Setup', initial: false})}
          />
        </Row>
        <IconButton
          small
          icon="x"
          label={words('common.dismiss')}
          onPress={() => act('staff', setupRoutes.mark, {body: {mark: 'hintDismissed'}})}
        />
      </Row>
    </Card>
  );
}
