import {randomUUID} from 'node:crypto';
import type {Submission} from '#common/contract/forms';
import type {Problem} from '#common/contract/problems';
import {requestProblems, type Deliver, type NewRequest} from '#common/contract/requests';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import type {InboxKind} from '#common/domain/requests/kinds';
import {refuseFutureBirth} from '#server/core/birthDate';
import {refuseImpossiblePhone} from '#server/core/phone';
import {Refusal} from '#server/core/refusal';
import {forgetAnswersAbout} from '#server/db/idempotency';
import type {Scope} from '#server/db/scope';
import {noteOrigin, refuseBlocked, refuseSending} from '#server/features/identity';
import {addContact} from '#server/features/notify';
import {isHeld, scheduleFor} from '../delivery/holding';
import {attachUploads} from '../files/uploads';
import type {RequestRow} from './rows';
import type {Content} from './tables';

export interface Sender {
  deviceRef: string;
  language: Language;
  /** The network address. */
  address: string;
}

interface NewRecord {
  kind: InboxKind;
  content: Pick<Content, 'patientName' | 'text'> & Partial<Content>;
  form?: {id: string; answers: Submission['answers']};
  /** The ids of the device's uploads. */
  attachments?: string[];
  deliver: Deliver;
  email?: string | null;
}

/** The one way in for requests and forms. */
export async function addRecord(
  scope: Scope,
  {address, ...sender}: Sender,
  {
    kind,
    content: {patientName, text, note = null, birthDate = null, phone = null},
    form,
    attachments,
    deliver,
    email,
  }: NewRecord,
): Promise<RequestRow> {
  await refuseBlocked(scope, sender.deviceRef);
  const sending = {scope, address, deviceRef: sender.deviceRef};
  await refuseSending(sending, {conversations: 1});
  const beyondLimit = scope.from('requests').select('id').limit(1);
  if (await beyondLimit.offset(LIMITS.requestsInPractice - 1).executeTakeFirst()) {
    throw new Refusal(requestProblems.inbox_full);
  }
  const id = randomUUID();
  const added = scope.insert('requests', {
    ...sender,
    ...(await scheduleFor(scope, deliver)),
    id,
    kind,
    content: scope.seal(id, 'content', {patientName, text, note, birthDate, phone}),
    formId: form?.id ?? null,
    answers: form ? scope.seal(id, 'answers', form.answers) : null,
    read: false,
    withDoctor: false,
    state: 'open',
    cardNeeded: false,
    rev: scope.rev,
    createdAt: scope.now,
  });
  const row = await added.returningAll().executeTakeFirstOrThrow();
  await noteOrigin(sending, 'request', id);
  await addContact(scope, 'request', id, {phone, email, language: sender.language});
  return attachments?.length ? {...row, files: await attachUploads(scope, row, sender.deviceRef, attachments)} : row;
}

export async function sendRequest(
  scope: Scope,
  sender: Sender,
  {kind, attachments, deliver, email, ...content}: NewRequest,
  overLimit: Problem = requestProblems.request_limit,
): Promise<RequestRow> {
  refuseFutureBirth(scope, content.birthDate);
  refuseImpossiblePhone(scope, content.phone);
  if (!scope.practice.requestKinds.includes(kind)) throw new Refusal(requestProblems.request_not_offered);
  const own = scope.from('requests').select('id').where('deviceRef', '=', sender.deviceRef).where('kind', '!=', 'form');
  if ((await own.where('state', '=', 'open').execute()).length >= LIMITS.openRequests) throw new Refusal(overLimit);
  return addRecord(scope, sender, {kind, content, attachments, deliver, email});
}

export async function withdraw(scope: Scope, row: RequestRow): Promise<void> {
  if (!isHeld(scope, row)) throw new Refusal(requestProblems.already_delivered);
  await forgetAnswersAbout(scope, [row.id]);
  await scope.delete('requests').where('id', '=', row.id).execute();
}
