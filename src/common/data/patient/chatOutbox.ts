import {asApiProblem} from '#common/client/ApiProblem';
import {call} from '#common/client/call';
import {isOnline, serverNow} from '#common/client/connection';
import type {ViewKey} from '#common/client/views/cache';
import {appendToView, cachedItems} from '#common/client/views/cachedList';
import {chatRoutes, type Message} from '#common/contract/chat';
import {addressOf} from '#common/contract/route';
import {isStale} from '#common/domain/requests/expiry';
import {iso, RETENTION} from '#common/domain/time';
import {newId} from '#common/platform/storage/ids';
import {changeLocalRecords, useLocalRecords, without, type UnsentMessage} from './localRecords';
import {newCopy} from './sentCopies';

const keyOf = (code: string): ViewKey => ['patient', addressOf(chatRoutes.own, {params: {code}})];

const cachedCopy = ({code, id}: UnsentMessage): Message | undefined =>
  cachedItems<Message>(keyOf(code)).find(message => message.clientId === id);

const amend = (id: string, changes: Partial<UnsentMessage>): Promise<void> =>
  changeLocalRecords(({unsent}) => ({
    unsent: unsent.map(message => (message.id === id ? {...message, ...changes} : message)),
  }));

/** The message enters the cached chat before it leaves the outbox, so that it never vanishes from the screen. */
function arrived(message: UnsentMessage, answer: Message): Promise<void> {
  const {id, code, patientName, body} = message;
  if (useLocalRecords.getState().unsent.some(other => other.id === id)) appendToView(keyOf(code), answer);
  const copy = newCopy('message', code, id, Date.parse(answer.sentAt));
  return changeLocalRecords(({unsent, sent}) => ({
    unsent: without(unsent, id),
    sent: sent.map(old => (old.id === id ? {...copy, body: {patientName, body}} : old)),
  }));
}

/** False where it has to wait for the network. */
async function send(message: UnsentMessage): Promise<boolean> {
  const {id, code, patientName, body} = message;
  const input = {params: {code}, body: {patientName, body, clientId: id}};
  try {
    const sent = cachedCopy(message) ?? (await call('patient', chatRoutes.send, input, {idempotencyKey: id})).answer;
    await arrived(message, sent);
  } catch (error) {
    const problem = asApiProblem(error);
    if (problem.isTransient) return false;
    await amend(id, {refusal: problem.code});
  }
  return true;
}

/** Only each practice's first message can go: one that waits for the patient holds up those behind it. */
function nextToSend(): UnsentMessage | undefined {
  const {unsent} = useLocalRecords.getState();
  return unsent
    .filter(message => message === unsent.find(({code}) => code === message.code))
    .find(message => cachedCopy(message) ?? (!message.refusal && !isStale(message.wantedAt, serverNow())));
}

let sending: Promise<void> | undefined;

async function sendInOrder(): Promise<void> {
  for (;;) {
    // Another tab may have sent or deleted some.
    await changeLocalRecords();
    const next = nextToSend();
    if (!next || !isOnline() || !(await send(next))) return;
  }
}

export const sendUnsent = (): Promise<void> => (sending ??= sendInOrder().finally(() => (sending = undefined)));

/** A queued message expires when the server would forget its idempotency key, so a retry can never send it twice. */
export async function queueMessage(code: string, content: Pick<UnsentMessage, 'patientName' | 'body'>): Promise<void> {
  const now = serverNow();
  const message = {...content, id: newId(), code, writtenAt: now, wantedAt: now, expiresAt: iso(now + RETENTION)};
  await changeLocalRecords(({unsent, sent}) => ({
    unsent: [...unsent, message],
    sent: [...sent, {...newCopy('message', code, message.id, now), body: content, unsent: true}],
  }));
  void sendUnsent();
}

export async function sendAfterAll(id: string): Promise<void> {
  await amend(id, {wantedAt: serverNow(), refusal: undefined});
  void sendUnsent();
}

export async function deleteUnsent(id: string): Promise<void> {
  await changeLocalRecords(({unsent, sent}) => ({unsent: without(unsent, id), sent: without(sent, id)}));
  void sendUnsent();
}
