import {iso} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {addCard, withdrawCardsAbout, type NewCard} from '#server/features/notify';
import {NO_ANSWER, type RequestRow} from './rows';

/** The card quotes the answer whole, so that it can be read for a day however late it was given. */
function answerCard(scope: Scope, row: RequestRow, state: 'ready' | 'declined'): NewCard {
  const {id: refId, deviceRef, kind} = row;
  const {text, birthDate} = scope.open(row, 'content');
  const content = {
    text,
    birthDate: birthDate ?? undefined,
    sentAt: iso(row.createdAt),
    requestKind: kind,
    answer: {state, ...(scope.open(row, 'answer') ?? NO_ANSWER)},
  };
  return kind === 'prescription'
    ? {type: 'prescription', kind: state, deviceRef, refId, content}
    : {type: 'request', kind: 'answered', deviceRef, refId, content};
}

/** Leaves the patient one card that says how the request stands. */
export async function tellOfChange(scope: Scope, row: RequestRow, {wasAnswered = false} = {}): Promise<void> {
  const {id, deviceRef, state, expiresAt} = row;
  // A "ready" that was taken back must not go on sending the patient to the pharmacy.
  await withdrawCardsAbout(scope, deviceRef, id);
  const about = {deviceRef, refId: id, expiresAt};
  const type = row.kind === 'prescription' ? 'prescription' : 'request';
  if (state !== 'open') await addCard(scope, answerCard(scope, row, state));
  else if (row.lastQuestion === 'asked') await addCard(scope, {...about, type: 'request', kind: 'question'});
  else if (row.cardNeeded) await addCard(scope, {...about, type, kind: 'card_needed'});
  else if (wasAnswered) await addCard(scope, {...about, type, kind: 'reopened'});
}
