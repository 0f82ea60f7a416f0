import {filledIn} from '#common/contract/filledIn';
import {formProblems, type Submission, type SubmissionSummary} from '#common/contract/forms';
import {check} from '#common/contract/problems';
import type {Deliver} from '#common/contract/requests';
import {LIMITS} from '#common/domain/limits';
import {answerTo, askedFields, photosOf, type AnswerValue} from '#common/domain/requests/formFields';
import {dayOf, iso} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {invalidInput, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {changeRequest, findRequest, holdingOf, listRequests, type RequestRow} from '../records/rows';
import {addRecord, type Sender} from '../records/send';
import {withdrawInvitations} from './cards';
import {formAsSeen} from './forms';

function summaryOf(scope: Scope, row: RequestRow): SubmissionSummary {
  const {id, formId, language, read, createdAt} = row;
  const {patientName, text: title} = scope.open(row, 'content');
  const submittedAt = iso(createdAt);
  return {id, formId: formId ?? '', language, read, patientName, title, submittedAt, ...holdingOf(scope, row)};
}

export const listSubmissions = async (scope: Scope, caller: Patient | Staff): Promise<SubmissionSummary[]> =>
  scope.mapInTurns(await listRequests(scope, caller, ['form']), row => summaryOf(scope, row));

export async function findSubmission(scope: Scope, caller: Staff, id: string): Promise<Submission> {
  const row = await findRequest(scope, caller, id, 'form');
  return {...summaryOf(scope, row), answers: scope.open(row, 'answers') ?? []};
}

export async function markSubmission(
  scope: Scope,
  caller: Staff,
  id: string,
  read: boolean,
): Promise<SubmissionSummary> {
  return summaryOf(scope, await changeRequest(scope, await findRequest(scope, caller, id, 'form'), {read}));
}

interface FilledIn {
  patientName: string;
  answers: Record<string, AnswerValue>;
  version?: number;
  attachments?: string[];
  deliver?: Deliver;
}

export async function submit(
  scope: Scope,
  formId: string,
  sender: Sender,
  {version, deliver, attachments = [], ...sent}: FilledIn,
): Promise<SubmissionSummary> {
  const {title, fields} = await formAsSeen(scope, formId, version);
  const {value, fields: problems} = check(filledIn(fields, dayOf(scope.now, scope.practice.timeZone)), sent);
  if (problems) throw invalidInput(problems);
  const own = await listRequests(scope, {kind: 'patient', deviceRef: sender.deviceRef}, ['form']);
  if (own.length >= LIMITS.submissions) throw new Refusal(formProblems.submission_limit);

  const answers = askedFields(fields, value.answers).map(field => answerTo(field, value.answers[field.key]));
  const content = {patientName: value.patientName, text: title};
  const row = await addRecord(scope, sender, {
    kind: 'form',
    content,
    form: {id: formId, answers},
    deliver,
    attachments: [...answers.flatMap(photosOf), ...attachments],
  });
  await withdrawInvitations(scope, sender.deviceRef, formId, value.patientName);
  return summaryOf(scope, row);
}
