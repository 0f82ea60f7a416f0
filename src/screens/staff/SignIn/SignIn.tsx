import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTokens} from '../../../common/api/identity';
import {accountRoutes} from '../../../common/contract/accounts';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useStaffWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/fields/TextField';
import {DoorScreen} from '../shared/DoorScreen';
import {EnterCode} from './EnterCode';

export default function SignIn(): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation();
  const sessionEnded = useTokens(tokens => tokens.sessionEnded);
  const offline = useOffline();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const fields = useFields(accountRoutes.requestCode.body, {email: ''});
  const request = useAction('staff', accountRoutes.requestCode);

  const send = (): void =>
    void fields.submit(async body => {
      const outcome = await request.run({body});
      if (outcome.ok) setSentTo(body.email);
      return outcome;
    });

  if (sentTo) return <EnterCode email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <DoorScreen
      title={t('account.signIn.title')}
      subtitle={t('account.signIn.lead')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      {sessionEnded && <Notice text={t('account.signIn.ended')} />}
      <Card gap="l">
        <TextField
          label={t('account.signIn.email')}
          keypad="email"
          autoComplete="email"
          onSubmitEditing={send}
          {...fields.text('email')}
        />
        <Button
          label={t('account.signIn.sendCode')}
          onPress={send}
          busy={request.busy}
          disabledReason={offline?.reason}
        />
      </Card>
      <Text variant="small" color="quiet">
        {t('account.signIn.newHere')}
      </Text>
    </DoorScreen>
  );
}
