import {chatRoutes, type Message} from '#common/contract/chat';
import {useView, type View} from '../useView';
import {useLocalRecords, type UnsentMessage} from './localRecords';
import {useCopyNews, useSentCopies} from './sentCopies';

export interface OwnChat {
  view: View<{items: Message[]}>;
  /** Written on this device, and not yet in the view. */
  unsent: UnsentMessage[];
  /** The practice's messages that the patient has not seen. */
  unread: Message[];
}

/** A patient's chat with a practice. */
export function useOwnChat(code: string): OwnChat {
  const view = useView('patient', chatRoutes.own, {params: {code}});
  const messages = view.data?.items ?? [];
  const arrived = new Map(messages.map(message => [message.clientId, message]));
  // A reply outlives the message that it answers.
  const lastReply = messages.filter(message => message.from === 'staff' && !message.automatic).at(-1);
  const unsent = useLocalRecords(kept => kept.unsent).filter(
    message => message.code === code && !arrived.has(message.id),
  );
  const answeredAt = lastReply ? Date.parse(lastReply.sentAt) : 0;
  useCopyNews(
    useSentCopies(code)
      .filter(copy => copy.kind === 'message' && !copy.unsent)
      .filter(({id, sentAt}) => arrived.get(id)?.read ?? answeredAt > sentAt)
      .map(({id}) => ({id, read: true})),
  );
  return {view, unsent, unread: messages.filter(message => message.from === 'staff' && !message.read)};
}
