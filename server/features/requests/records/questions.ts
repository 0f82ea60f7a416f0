import {requestProblems, type NewQuestion, type Question} from '#common/contract/requests';
import {LIMITS} from '#common/domain/limits';
import {KINDS} from '#common/domain/requests/kinds';
import {iso} from '#common/domain/time';
import {invalidInput, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {attachUploads} from '../files/uploads';
import {changeRequest, type RequestRow} from './rows';
import {tellOfChange} from './tell';

function questionsOf(scope: Scope, row: RequestRow): {replied: Question[]; open: Question | undefined} {
  if (row.state !== 'open') throw new Refusal(requestProblems.already_answered);
  const all = scope.open(row, 'questions') ?? [];
  return {replied: all.filter(({reply}) => reply !== null), open: all.find(({reply}) => reply === null)};
}

async function saveQuestions(scope: Scope, row: RequestRow, questions: Question[]): Promise<RequestRow> {
  const last = questions.at(-1);
  const after = await changeRequest(scope, row, {
    questions: scope.seal(row.id, 'questions', questions),
    lastQuestion: last ? (last.reply === null ? 'asked' : 'replied') : null,
    read: true,
  });
  await tellOfChange(scope, after);
  return after;
}

export function askBack(scope: Scope, row: RequestRow, {preset = null, text = null}: NewQuestion): Promise<RequestRow> {
  if (preset && !KINDS[row.kind].questions.includes(preset)) throw invalidInput({preset: {code: 'invalid'}});
  const {replied} = questionsOf(scope, row);
  if (replied.length >= LIMITS.questionsOnRequest) throw new Refusal(requestProblems.question_limit);
  return saveQuestions(scope, row, [...replied, {preset, text, askedAt: iso(scope.now), reply: null}]);
}

export async function takeBackQuestion(scope: Scope, row: RequestRow): Promise<void> {
  const {replied, open} = questionsOf(scope, row);
  if (!open) throw new Refusal(requestProblems.no_open_question);
  await saveQuestions(scope, row, replied);
}

export async function replyTo(
  scope: Scope,
  row: RequestRow,
  deviceRef: string,
  {text, askedAt, attachments}: {text: string; askedAt?: string; attachments?: string[]},
): Promise<RequestRow> {
  const {replied, open} = questionsOf(scope, row);
  if (!open || Date.parse(askedAt ?? open.askedAt) !== Date.parse(open.askedAt)) {
    throw new Refusal(requestProblems.no_open_question);
  }
  const files = attachments?.length ? await attachUploads(scope, row, deviceRef, attachments) : row.files;
  return saveQuestions(scope, {...row, files}, [...replied, {...open, reply: text}]);
}
