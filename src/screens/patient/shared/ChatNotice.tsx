import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {useOwnChat} from '#common/data/patient/chat';
import {usePractice} from '#common/data/practice';
import {useNow} from '#common/data/useTimes';
import {isStale} from '#common/domain/requests/expiry';
import {SECOND} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {chime} from '#common/platform/attention';
import type {RootNavigation} from '#common/routes';
import {messageText} from '#components/chat/messageText';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';
import {Text} from '#components/ui/Text';

/** Outside the chat: the practice has written, or a message in the outbox waits for the patient's word. */
export function ChatNotice({otherwise}: {otherwise?: ReactNode}): ReactNode {
  const t = useWords();
  const {code} = usePractice();
  const {navigate} = useNavigation<RootNavigation>();
  const {view, unread, unsent} = useOwnChat(code);
  const now = useNow(5 * SECOND);
  const count = view.data && unread.length;
  const counted = useRef(count);
  useEffect(() => {
    if ((count ?? 0) > (counted.current ?? Infinity)) chime('message');
    counted.current = count;
  }, [count]);

  const latest = unread.at(-1);
  const held = unsent.find(message => message.refusal ?? isStale(message.wantedAt, now));
  if (!latest && !held) return otherwise;
  return (
    <Notice
      tone={latest ? 'info' : 'warning'}
      icon="message-circle"
      title={latest ? t('chat.unread', {count}) : t('chat.held')}
    >
      <Text numberOfLines={4}>{latest ? messageText(t, latest) : held?.body}</Text>
      <NoticeButtons>
        <Button small variant="secondary" label={t('chat.open')} onPress={() => navigate('Chat', {code})} />
      </NoticeButtons>
    </Notice>
  );
}
