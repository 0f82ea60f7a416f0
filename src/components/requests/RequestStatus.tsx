import type {ReactElement} from 'react';
import type {Card} from '#common/contract/cards';
import type {Question} from '#common/contract/requests';
import type {SentKind} from '#common/domain/requests/expiry';
import {KINDS, type InboxKind} from '#common/domain/requests/kinds';
import {statusOf, type Progress, type RequestStatus as OpenStatus} from '#common/domain/requests/status';
import {useWords, type PatientKey, type Translate} from '#common/i18n';
import {Status} from '#components/ui/Status';

/** `done` is a yes with nothing to collect. The last two are for what the practice no longer holds. */
export type ShownStatus = OpenStatus | 'read' | 'done' | 'expired' | 'unknown';

const LOOKS = {
  held: {tone: 'neutral', icon: 'moon'},
  open: {tone: 'info', icon: 'clock'},
  read: {tone: 'success', icon: 'check-circle'},
  with_doctor: {tone: 'info', icon: 'user'},
  asked: {tone: 'warning', icon: 'help-circle'},
  card_needed: {tone: 'warning', icon: 'credit-card'},
  ready: {tone: 'success', icon: 'check-circle'},
  done: {tone: 'success', icon: 'check-circle'},
  declined: {tone: 'error', icon: 'x-circle'},
  expired: {tone: 'warning', icon: 'alert-triangle'},
  unknown: {tone: 'neutral', icon: 'help-circle'},
} as const;

export function shownStatus(request: Progress & {kind: InboxKind; read?: boolean}): ShownStatus {
  const status = statusOf(request);
  if (status === 'ready' && !KINDS[request.kind].issuesPapers) return 'done';
  return status === 'open' && request.kind === 'form' && request.read ? 'read' : status;
}

export function RequestStatus({status}: {status: ShownStatus}): ReactElement {
  return <Status label={useWords()(`requests.status.${status}`)} {...LOOKS[status]} />;
}

export const kindName = (t: Translate<PatientKey>, kind: SentKind): string =>
  t(kind === 'message' ? 'requests.message' : `requests.kinds.${kind}`);

const lines = (...parts: (string | null)[]): string => parts.filter(Boolean).join('\n');

/** Empty where staff gave no more than the state. */
export const answerText = (
  t: Translate<PatientKey>,
  {outcome, reasonPreset, message}: Omit<NonNullable<Card['answer']>, 'state'>,
): string => lines(outcome && t(`requests.outcomes.${outcome}`), reasonPreset && t(`presets.${reasonPreset}`), message);

export const questionText = (t: Translate<PatientKey>, {preset, text}: Question): string =>
  lines(preset && t(`requests.questions.${preset}`), text);
