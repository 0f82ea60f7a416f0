import type {ReactElement} from 'react';
import {OwnReply, savedReplyRoutes, type SavedReply} from '../../../common/contract/savedReplies';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useStaffWords, useWords} from '../../../common/i18n';
import {replyText} from '../../../components/chat/messageText';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';

/** Without `reply`, it adds one. */
export function ReplyDialog({reply, onClose}: {reply?: SavedReply; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const add = useAction('staff', savedReplyRoutes.add);
  const change = useAction('staff', savedReplyRoutes.change);
  const fields = useFields(OwnReply, {text: reply ? replyText(words, reply) : ''});

  async function save(): Promise<void> {
    if (reply && !fields.changed) return onClose();
    const outcome = await fields.submit(body => (reply ? change.run({params: {id: reply.id}, body}) : add.run({body})));
    if (outcome?.ok) onClose();
  }

  return (
    <FormDialog
      title={t(reply ? 'chat.replies.edit' : 'chat.replies.add')}
      submit={{busy: add.busy || change.busy, disabledReason: offline?.reason, onPress: () => void save()}}
      changed={fields.changed}
      onClose={onClose}
    >
      <TextField
        {...fields.text('text')}
        label={t('chat.replies.text')}
        hint={t(reply?.preset ? 'chat.replies.losesTranslation' : 'chat.replies.ownHint')}
        multiline
      />
    </FormDialog>
  );
}
