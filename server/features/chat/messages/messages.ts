import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {chatProblems, type Message} from '#common/contract/chat';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import type {ReplyPreset} from '#common/domain/notices/presets';
import {iso} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {run} from '#server/db/statements';
import type {Row} from '#server/db/tables';
import {refusalWithPhone} from '#server/features/identity';
import {chatExpiry} from './tables';

type ThreadRow = Row<'threads'>;
/** The patient's side of a chat. */
export interface Correspondent {
  deviceRef: string;
  language: Language | null;
}

export const messageView = (scope: Scope, row: Omit<Row<'messages'>, 'practiceId'>): Message => ({
  id: row.id,
  from: row.sender,
  patientName: scope.open(row, 'patientName'),
  ...scope.open(row, 'content'),
  automatic: row.automatic,
  read: row.read,
  clientId: row.clientId,
  sentAt: iso(row.sentAt),
  expiresAt: iso(row.expiresAt),
});

export const findThread = async (scope: Scope, id: string): Promise<ThreadRow> =>
  found(await scope.findRow('threads', id));

export const threadOfDevice = async (scope: Scope, deviceRef: string): Promise<ThreadRow | undefined> =>
  (await scope.rowsWhere('threads', 'deviceRef', deviceRef))[0];

export function requireChat(scope: Scope): void {
  if (!scope.practice.chatEnabled) throw new Refusal(chatProblems.chat_off);
}

export async function openThread(scope: Scope, patient: Correspondent): Promise<ThreadRow> {
  requireChat(scope);
  return (await threadOfDevice(scope, patient.deviceRef)) ?? addThread(scope, patient);
}

async function addThread(scope: Scope, {deviceRef, language}: Correspondent): Promise<ThreadRow> {
  const thread = {
    id: randomUUID(),
    practiceId: scope.practice.id,
    deviceRef,
    language,
    automatic: true,
    lastPosition: 0,
    lastMessageId: null,
    namingMessageId: null,
    rev: scope.rev,
    expiresAt: chatExpiry(scope.now),
  };
  await scope.insertRow('threads', thread);
  return thread;
}

export async function listMessages(scope: Scope, thread: ThreadRow | undefined): Promise<Message[]> {
  if (!thread) return [];
  const rows = await scope.from('messages').selectAll().where('threadId', '=', thread.id).orderBy('position').execute();
  return rows.map(row => messageView(scope, row));
}

interface NewMessage {
  sender: Message['from'];
  body: string;
  preset?: ReplyPreset;
  automatic?: boolean;
  patientName?: string;
  clientId?: string;
}

async function append(scope: Scope, thread: ThreadRow, message: NewMessage): Promise<Message> {
  const {sender, body, preset = null, automatic = false, patientName, clientId = null} = message;
  const id = randomUUID();
  const row = {
    id,
    sender,
    automatic,
    clientId,
    threadId: thread.id,
    deviceRef: thread.deviceRef,
    position: thread.lastPosition + 1,
    patientName: patientName ? scope.seal(id, 'patientName', patientName) : null,
    content: scope.seal(id, 'content', {body, preset}),
    read: false,
    sentAt: scope.now,
    expiresAt: chatExpiry(scope.now),
  };
  await scope.insertRow('messages', row);
  await scope.updateRow('threads', thread.id, {
    language: thread.language,
    automatic: thread.automatic && automatic,
    lastPosition: row.position,
    lastMessageId: id,
    namingMessageId: patientName ? id : thread.namingMessageId,
    rev: scope.rev,
    expiresAt: Math.max(thread.expiresAt, row.expiresAt),
  });
  return messageView(scope, row);
}

async function isFull(scope: Scope, thread: ThreadRow): Promise<boolean> {
  const own = scope.from('messages').where('threadId', '=', thread.id);
  const {bytes} = (await own.select(sql<number>`sum(length("content"))`.as('bytes')).executeTakeFirst()) ?? {};
  if (Number(bytes) >= LIMITS.bytesInThread) return true;
  const oldestAllowed = thread.lastPosition - LIMITS.messagesInThread + 1;
  if (oldestAllowed <= 0) return false;
  return (await own.select('id').where('position', '=', oldestAllowed).executeTakeFirst()) !== undefined;
}

/** For a patient's first message. The practice can still write to anybody, and be answered. */
async function refuseAnotherThread(scope: Scope): Promise<void> {
  const text = `select count(*) as "count" from "threads" where "practiceId" = ? and "expiresAt" + 0 > ? and not "automatic"`;
  const [begun] = await run<{count: number}>(scope.shared, text, [scope.practice.id, scope.now]);
  if (begun && begun.count >= LIMITS.threads) throw refusalWithPhone(scope, chatProblems.thread_full);
}

export async function sendToPractice(
  scope: Scope,
  patient: Correspondent,
  message: Pick<NewMessage, 'body' | 'patientName' | 'clientId'>,
): Promise<Message> {
  requireChat(scope);
  const existing = await threadOfDevice(scope, patient.deviceRef);
  if (!existing) await refuseAnotherThread(scope);
  else if (await isFull(scope, existing)) throw refusalWithPhone(scope, chatProblems.thread_full);
  const thread = existing ?? (await addThread(scope, patient));
  return append(scope, {...thread, language: patient.language}, {...message, sender: 'patient'});
}

export async function sendToPatient(
  scope: Scope,
  thread: ThreadRow,
  message: Pick<NewMessage, 'body' | 'preset' | 'automatic'>,
): Promise<Message> {
  const sent = await append(scope, thread, {...message, sender: 'staff'});
  await scope.emit({type: 'message_to_patient', messageId: sent.id});
  return sent;
}

/** Up to one message, so that what arrives while the request is on its way stays unread. */
export async function markRead(scope: Scope, thread: ThreadRow, sender: Message['from'], upTo: string): Promise<void> {
  const seen = scope.from('messages').select('position').where('threadId', '=', thread.id).where('id', '=', upTo);
  const {position} = found(await seen.executeTakeFirst());
  await scope
    .update('messages')
    .set({read: true})
    .where('threadId', '=', thread.id)
    .where('sender', '=', sender)
    .where('read', '=', false)
    .where('position', '<=', position)
    .execute();
}
