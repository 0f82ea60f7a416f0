import type {ReactElement} from 'react';
import {secondFactorRoutes} from '#common/contract/secondFactor';
import {useFields} from '#common/data/useFields';
import {useStaffWords, useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {OnlineButton} from '#screens/OnlineButton';
import {useProve} from './useProve';

export function ProofForm({onProved}: {onProved: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const fields = useFields(secondFactorRoutes.prove.body, {code: ''});
  const prove = useProve();
  const code = fields.text('code');

  async function submit(): Promise<void> {
    if ((await fields.submit(body => prove.run(body.code)))?.ok) onProved();
  }

  return (
    <>
      <TextField
        label={t('security.proof.code')}
        hint={t('security.proof.hint')}
        keypad="code"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        {...code}
        error={code.error ?? prove.errorText}
      />
      <OnlineButton label={words('common.continue')} onPress={submit} busy={prove.busy} />
    </>
  );
}
