import type {Thread} from '#common/contract/chat';
import {iso, isoOrNull, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {messageView} from './messages';

interface Inbox {
  threads: Row<'threads'>[];
  /** Each thread's last message, and the one that names its patient. */
  messages: Map<string, Row<'messages'>>;
  /** By thread: when each unread message expires, soonest first. */
  unread: Map<string, Instant[]>;
}

async function loadInbox(scope: Scope): Promise<Inbox> {
  const threads = await scope.from('threads').selectAll().orderBy('rev', 'desc').orderBy('id').execute();
  const messages: Inbox['messages'] = new Map();
  for (const column of ['lastMessageId', 'namingMessageId'] as const) {
    const named = scope
      .from('threads')
      .innerJoin(scope.from('messages').selectAll().as('named'), 'named.id', `threads.${column}`)
      .selectAll('named');
    for (const row of await named.execute()) messages.set(row.id, row);
  }
  const unread: Inbox['unread'] = new Map(threads.map(thread => [thread.id, []]));
  const waiting = scope.from('messages').where('sender', '=', 'patient').where('read', '=', false);
  for (const row of await waiting.select(['threadId', 'expiresAt']).orderBy('expiresAt').execute()) {
    unread.get(row.threadId)?.push(row.expiresAt);
  }
  return {threads, messages, unread};
}

async function latestTickets(scope: Scope): Promise<Map<string | null, Row<'tickets'>>> {
  const ofThreads = scope.from('tickets').where('deviceRef', 'in', scope.from('threads').select('deviceRef'));
  const rows = await ofThreads.selectAll().orderBy('createdAt').execute();
  return new Map(rows.map(row => [row.deviceRef, row]));
}

/** A name is never copied into a thread: it is read from the record that the patient sent it with. */
export async function listThreads(scope: Scope): Promise<Thread[]> {
  const {threads, messages, unread} = await loadInbox(scope);
  const tickets = await latestTickets(scope);
  return threads.map(thread => {
    const ticket = tickets.get(thread.deviceRef);
    const naming = messages.get(thread.namingMessageId ?? '') ?? ticket;
    const last = messages.get(thread.lastMessageId ?? '');
    const waiting = unread.get(thread.id) ?? [];
    return {
      id: thread.id,
      patientName: naming ? scope.open(naming, 'patientName') : null,
      unread: waiting.length,
      unreadExpiresAt: isoOrNull(waiting[0] ?? null),
      language: thread.language,
      ticketId: ticket?.id ?? null,
      automatic: thread.automatic,
      last: last ? messageView(scope, last) : null,
      expiresAt: iso(thread.expiresAt),
    };
  });
}
