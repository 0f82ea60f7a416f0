import type {ReactElement} from 'react';
import {confirmDelete} from '#common/confirmDelete';
import {practiceRoutes} from '#common/contract/practices';
import {savedReplyRoutes, type SavedReply} from '#common/contract/savedReplies';
import {useStaff} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useView} from '#common/data/useView';
import {REPLY_PRESETS} from '#common/domain/notices/presets';
import {useStaffWords, useWords} from '#common/i18n';
import {replyText} from '#components/chat/messageText';
import {Toggle} from '#components/fields/Toggle';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {StaffScreen} from '../shared/StaffScreen';
import {ReplyDialog} from './ReplyDialog';

function ReplyRow({reply, onEdit}: {reply: SavedReply; onEdit: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const text = replyText(words, reply);
  async function remove(): Promise<void> {
    if (await confirmDelete(t('chat.replies.delete'), text))
      await act('staff', savedReplyRoutes.remove, {params: {id: reply.id}, shown: {text: reply.text}});
  }
  return (
    <ListRow
      title={text}
      detail={reply.preset && t('chat.replies.translated')}
      actions={
        <>
          <IconButton icon="edit-2" label={`${words('common.edit')}: ${text}`} onPress={onEdit} />
          <IconButton icon="trash-2" label={`${words('common.delete')}: ${text}`} onPress={remove} />
        </>
      }
    />
  );
}

export default function ChatSettings(): ReactElement {
  const t = useStaffWords();
  const {practice, role} = useStaff();
  const view = useView('staff', savedReplyRoutes.list, {});
  const {subject: editing, open, close} = useDialog<{id?: string}>();
  const builtIn = view.data?.items.filter(reply => reply.preset).length ?? REPLY_PRESETS.length;

  return (
    <StaffScreen title={t('shell.pages.ChatSettings')}>
      <Card>
        <Toggle
          label={t('chat.enabled')}
          hint={t(role === 'admin' ? 'chat.enabledHint' : 'chat.adminsOnly')}
          value={practice.chatEnabled}
          disabled={role !== 'admin'}
          onChange={chatEnabled =>
            void act('staff', practiceRoutes.change, {body: {chatEnabled}, shown: {chatEnabled: practice.chatEnabled}})
          }
        />
      </Card>
      <Section
        title={t('chat.replies.title')}
        hint={t('chat.replies.hint')}
        action={<Button icon="plus" label={t('chat.replies.add')} onPress={() => open({})} />}
      >
        <LoadedList
          view={view}
          label={t('chat.replies.title')}
          empty={<Empty framed icon="zap" title={t('chat.replies.none')} />}
        >
          {reply => <ReplyRow key={reply.id} reply={reply} onEdit={() => open({id: reply.id})} />}
        </LoadedList>
        {builtIn < REPLY_PRESETS.length && (
          <Row>
            <Button
              variant="secondary"
              icon="rotate-ccw"
              label={t('chat.replies.restore')}
              onPress={() => void act('staff', savedReplyRoutes.restore, {})}
            />
          </Row>
        )}
      </Section>
      {editing && <ReplyDialog id={editing.id} replies={view.data?.items ?? []} onClose={close} />}
    </StaffScreen>
  );
}
