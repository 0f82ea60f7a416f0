import {randomUUID} from 'node:crypto';
import {
  filledIn,
  formProblems,
  type AnswerValue,
  type Submission,
  type SubmissionSummary,
} from '#common/contract/forms';
import {check} from '#common/contract/problems';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {iso} from '#common/domain/time';
import {found, invalidInput, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {refuseBlocked} from '#server/features/identity';
import {withdrawCardsAbout} from '#server/features/notify';
import {formAsSeen} from './forms';
import {submissionExpiry} from './tables';

const SUMMARY = ['id', 'formId', 'language', 'heading', 'read', 'submittedAt', 'expiresAt'] as const;

const summaryOf = (scope: Scope, row: Pick<Row<'submissions'>, (typeof SUMMARY)[number]>): SubmissionSummary => ({
  ...row,
  ...scope.open(row, 'heading'),
  submittedAt: iso(row.submittedAt),
  expiresAt: iso(row.expiresAt),
});

export async function listSubmissions(scope: Scope, deviceRef?: string): Promise<SubmissionSummary[]> {
  const all = scope.from('submissions').select(SUMMARY).orderBy('rev');
  const rows = await (deviceRef ? all.where('deviceRef', '=', deviceRef) : all).execute();
  return rows.map(row => summaryOf(scope, row));
}

export async function findSubmission(scope: Scope, id: string): Promise<Submission> {
  const row = found(await scope.findRow('submissions', id));
  return {...summaryOf(scope, row), answers: scope.open(row, 'answers')};
}

export async function markSubmission(scope: Scope, id: string, read: boolean): Promise<SubmissionSummary> {
  const marked = scope.update('submissions').set({read}).where('id', '=', id).returning(SUMMARY);
  return summaryOf(scope, found(await marked.executeTakeFirst()));
}

export async function submit(
  scope: Scope,
  formId: string,
  sender: {deviceRef: string; language: Language},
  {version, ...sent}: {patientName: string; answers: Record<string, AnswerValue>; version?: number},
): Promise<SubmissionSummary> {
  await refuseBlocked(scope, sender.deviceRef);
  const {title, fields} = await formAsSeen(scope, formId, version);
  const {value, fields: problems} = check(filledIn(fields), sent);
  if (problems) throw invalidInput(problems);
  if ((await listSubmissions(scope, sender.deviceRef)).length >= LIMITS.submissions)
    throw new Refusal(formProblems.submission_limit);

  const id = randomUUID();
  const answers = fields.map(({key, label, type}) => ({key, label, type, value: value.answers[key] ?? null}));
  const row = {
    ...sender,
    id,
    formId,
    heading: scope.seal(id, 'heading', {patientName: value.patientName, title}),
    answers: scope.seal(id, 'answers', answers),
    read: false,
    rev: scope.rev,
    submittedAt: scope.now,
    expiresAt: submissionExpiry(scope.now),
  };
  await scope.insertRow('submissions', row);
  await withdrawCardsAbout(scope, sender.deviceRef, formId);
  return summaryOf(scope, row);
}
