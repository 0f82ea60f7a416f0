import type {ReactElement} from 'react';
import * as z from 'zod/mini';
import {accountRoutes, SignInCode} from '#common/contract/accounts';
import {enterWith} from '#common/data/staff/account';
import {useAskForCode, useCodeMail, type CodeRequest} from '#common/data/staff/codeRequest';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {deviceName} from '#common/platform/device/deviceName';
import {Checkbox} from '#components/fields/Checkbox';
import {TextField} from '#components/fields/TextField';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {OnlineButton} from '#screens/OnlineButton';
import {EntryScreen} from '../shared/EntryScreen';

const Form = z.extend(accountRoutes.verify.body, {code: SignInCode});

export function EnterCode({request, onBack}: {request: CodeRequest; onBack: () => void}): ReactElement {
  const t = useStaffWords();
  const {email, attempt: askedWith, signInAttempt: attempt} = request;
  const mail = useCodeMail(request);
  const fields = useFields(Form, {email, code: '', trusted: false});
  const verify = useAction('staff', accountRoutes.verify, {inline: true});
  const resend = useAskForCode();
  const code = fields.text('code');

  async function signIn(): Promise<void> {
    const outcome = await fields.submit(body =>
      verify.run({body: {...body, device: deviceName(), attempt, askedWith}}),
    );
    if (outcome?.ok) enterWith(outcome.answer.token);
  }

  async function sendAgain(): Promise<void> {
    if (!(await resend.ask(email)).ok) return;
    fields.set({code: ''});
    toast(t('account.signIn.sentAgain'));
  }

  const sendAgainButton = (
    <Button variant="quiet" label={t('account.signIn.sendAgain')} onPress={sendAgain} busy={resend.busy} />
  );
  if (mail === 'refused') {
    return (
      <EntryScreen title={t('account.signIn.notSent')} onBack={onBack}>
        <Notice tone="error" text={t('account.signIn.refused', {email})} />
        <Button label={t('account.signIn.changeAddress')} onPress={onBack} />
        {sendAgainButton}
      </EntryScreen>
    );
  }
  return (
    <EntryScreen
      title={t('account.signIn.checkMail')}
      subtitle={mail ? t(mail === 'sent' ? 'account.signIn.sentTo' : 'account.signIn.sendingTo', {email}) : email}
      onBack={onBack}
    >
      {mail === 'delayed' && <Notice tone="warning" text={t('account.signIn.delayed')} />}
      {mail === null && <Notice text={t('account.signIn.usedUp')} />}
      <Card gap="l">
        <TextField
          label={t('account.signIn.code')}
          keypad="number"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={signIn}
          {...code}
          error={code.error ?? verify.formError}
        />
        <Checkbox
          label={t('account.signIn.trusted')}
          hint={t('account.signIn.trustedHint')}
          {...fields.choice('trusted')}
        />
        <OnlineButton label={t('account.signIn.title')} onPress={signIn} busy={verify.busy} />
      </Card>
      {sendAgainButton}
    </EntryScreen>
  );
}
