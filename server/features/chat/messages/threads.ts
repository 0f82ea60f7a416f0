import type {Message, Thread} from '#common/contract/chat';
import {LIMITS} from '#common/domain/limits';
import {iso, isoOrNull} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {messageView} from './messages';

/** By thread: the message that this column points to. */
async function messagesAt(
  scope: Scope,
  column: 'lastMessageId' | 'namingMessageId',
): Promise<Map<string, Row<'messages'>>> {
  const messages = scope.from('messages').selectAll().as('message');
  const rows = scope.from('threads').innerJoin(messages, 'message.id', `threads.${column}`).selectAll('message');
  return new Map((await rows.execute()).map(row => [row.threadId, row]));
}

async function latestTickets(scope: Scope): Promise<Map<string | null, Row<'tickets'>>> {
  const ofThreads = scope.from('tickets').where('deviceRef', 'in', scope.from('threads').select('deviceRef'));
  const rows = await ofThreads.selectAll().orderBy('createdAt').execute();
  return new Map(rows.map(row => [row.deviceRef, row]));
}

const shortened = (message: Message): Message => ({
  ...message,
  body: [...message.body].slice(0, LIMITS.messagePreview).join(''),
});

/** A name is never copied into a thread: it is read from the record that the patient sent it with. */
export async function listThreads(scope: Scope): Promise<Thread[]> {
  const threads = await scope.from('threads').selectAll().orderBy('rev', 'desc').orderBy('id').execute();
  const lastMessages = await messagesAt(scope, 'lastMessageId');
  const namingMessages = await messagesAt(scope, 'namingMessageId');
  const notRead = scope.from('messages').where('sender', '=', 'patient').where('read', '=', false);
  const counted = notRead.select(({fn}) => [
    'threadId',
    fn.countAll().as('count'),
    fn.min('expiresAt').as('expiresAt'),
  ]);
  const unread = new Map((await counted.groupBy('threadId').execute()).map(row => [row.threadId, row]));
  const tickets = await latestTickets(scope);
  return threads.map(thread => {
    const ticket = tickets.get(thread.deviceRef);
    const naming = namingMessages.get(thread.id) ?? ticket;
    const last = lastMessages.get(thread.id);
    const waiting = unread.get(thread.id);
    return {
      id: thread.id,
      patientName: naming ? scope.open(naming, 'patientName') : null,
      unread: Number(waiting?.count ?? 0),
      unreadExpiresAt: isoOrNull(waiting?.expiresAt ?? null),
      language: thread.language,
      ticketId: ticket?.id ?? null,
      automatic: thread.automatic,
      last: last ? shortened(messageView(scope, last)) : null,
      expiresAt: iso(thread.expiresAt),
    };
  });
}
