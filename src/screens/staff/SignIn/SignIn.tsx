import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTokens} from '#common/client/identity';
import {accountRoutes} from '#common/contract/accounts';
import {dropCodeRequest, useAskForCode, useCodeRequest} from '#common/data/staff/codeRequest';
import {useFields} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {OnlineButton} from '#screens/OnlineButton';
import {EntryScreen} from '../shared/EntryScreen';
import {EnterCode} from './EnterCode';

export default function SignIn(): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation();
  const sessionEnded = useTokens(tokens => tokens.sessionEnded);
  const {request} = useCodeRequest();
  const fields = useFields(accountRoutes.requestCode.body, {email: ''});
  const {ask, busy} = useAskForCode();
  const send = (): void => void fields.submit(({email}) => ask(email));

  function changeAddress(email: string): void {
    fields.set({email});
    dropCodeRequest();
  }

  if (request) return <EnterCode key={request.email} request={request} onBack={() => changeAddress(request.email)} />;
  return (
    <EntryScreen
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
        <OnlineButton label={t('account.signIn.sendCode')} onPress={send} busy={busy} />
      </Card>
      <Note>{t('account.signIn.newHere')}</Note>
    </EntryScreen>
  );
}
