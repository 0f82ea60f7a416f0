import type {ReactElement} from 'react';
import {OwnReply, savedReplyRoutes, type SavedReply} from '#common/contract/savedReplies';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useStaffWords, useWords} from '#common/i18n';
import {replyText} from '#components/chat/messageText';
import {TextField} from '#components/fields/TextField';
import {EditorDialog} from '#components/overlays/EditorDialog';

interface Props {
  /** Missing for a new one. */
  id?: string;
  replies: SavedReply[];
  onClose: () => void;
}

export function ReplyDialog({id, replies, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const add = useAction('staff', savedReplyRoutes.add, {inline: true});
  const change = useAction('staff', savedReplyRoutes.change, {inline: true});
  const reply = replies.find(each => each.id === id);
  const editor = useEditor({
    record: reply,
    schema: OwnReply,
    valuesOf: stored => ({text: stored ? replyText(words, stored) : ''}),
    fields: {text: {label: t('chat.replies.text')}},
    change: ({body: {text = ''}, shown}, stored) => change.run({params: {id: stored.id}, body: {text}, shown}),
    add: body => add.run({body}),
    actions: [change, add],
  });

  return (
    <EditorDialog title={t(id ? 'chat.replies.edit' : 'chat.replies.add')} editor={editor} onClose={onClose}>
      {() => (
        <TextField
          {...editor.text('text')}
          label={t('chat.replies.text')}
          hint={t(reply?.preset ? 'chat.replies.losesTranslation' : 'chat.replies.ownHint')}
          multiline
        />
      )}
    </EditorDialog>
  );
}
