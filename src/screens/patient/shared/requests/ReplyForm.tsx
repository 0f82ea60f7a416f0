import type {ReactElement} from 'react';
import {requestRoutes} from '#common/contract/requests';
import {dropDraft, useKeepDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';

export function ReplyForm({id, askedAt}: {id: string; askedAt: string}): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const draftName = `reply/${id}`;
  const reply = useAction('patient', requestRoutes.reply);
  const fields = useFields(requestRoutes.reply.body, useSavedDraft<{text: string}>(draftName) ?? {text: ''});
  useKeepDraft(draftName, fields.values.text ? fields.values : null, typed => fields.set(typed ?? {text: ''}));

  async function send(): Promise<void> {
    const outcome = await fields.submit(({text}) => reply.run({params: {id}, body: {text, askedAt}}));
    if (outcome?.ok) await dropDraft(code, draftName);
  }

  return (
    <Stack gap="m">
      <TextField {...fields.text('text')} label={t('requests.reply')} multiline />
      <OnlineButton label={t('requests.sendReply')} busy={reply.busy} onPress={() => void send()} />
    </Stack>
  );
}
