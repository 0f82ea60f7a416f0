import type {ReactElement} from 'react';
import {requestRoutes, type OwnRequest} from '#common/contract/requests';
import {dropDraft, useKeepDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';
import {Attachments} from '../Attachments';

const BLANK = {text: '', attachments: [] as string[]};

export function ReplyForm({request, askedAt}: {request: OwnRequest; askedAt: string}): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const {id} = request;
  const draftName = `reply/${id}`;
  const reply = useAction('patient', requestRoutes.reply);
  const fields = useFields(requestRoutes.reply.body, useSavedDraft<typeof BLANK>(draftName) ?? BLANK);
  const hasBegun = fields.values.text || fields.values.attachments.length > 0;
  useKeepDraft(draftName, hasBegun ? fields.values : null, typed => fields.set(typed ?? BLANK));

  async function send(): Promise<void> {
    const outcome = await fields.submit(valid => reply.run({params: {id}, body: {...valid, askedAt}}));
    if (outcome?.ok) await dropDraft(code, draftName);
  }

  return (
    <Stack gap="m">
      <TextField {...fields.text('text')} label={t('requests.reply')} multiline />
      <Attachments
        value={fields.values.attachments}
        others={request.attachments.map(file => file.id)}
        onChange={attachments => fields.set({attachments})}
      />
      <OnlineButton label={t('requests.sendReply')} busy={reply.busy} onPress={() => void send()} />
    </Stack>
  );
}
