import {isDeepStrictEqual} from 'node:util';
import type {RequestAnswer} from '#common/contract/requests';
import {KINDS} from '#common/domain/requests/kinds';
import {invalidInput} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {changeRequest, NO_ANSWER, type RequestRow} from './rows';
import type {Answer} from './tables';
import {tellOfChange} from './tell';

function answerOf({state, outcome = null, reasonPreset = null, message = null}: RequestAnswer): Answer | null {
  if (state === 'open') return null;
  return {...NO_ANSWER, message, ...(state === 'ready' ? {outcome} : {reasonPreset})};
}

export async function answerRequest(scope: Scope, before: RequestRow, given: RequestAnswer): Promise<RequestRow> {
  const {state} = given;
  const {outcomes, issuesPapers} = KINDS[before.kind];
  const answer = answerOf(given);
  const cardNeeded = state === 'open' && given.cardNeeded === true;
  if (answer?.outcome && !outcomes.includes(answer.outcome)) throw invalidInput({outcome: {code: 'invalid'}});
  if (cardNeeded && !issuesPapers) throw invalidInput({cardNeeded: {code: 'invalid'}});
  const shown = [before.state, before.cardNeeded, scope.open(before, 'answer')];
  if (isDeepStrictEqual([state, cardNeeded, answer], shown)) return before;

  const sealed = answer && scope.seal(before.id, 'answer', answer);
  const after = await changeRequest(scope, before, {state, cardNeeded, answer: sealed, read: true});
  await tellOfChange(scope, after, {wasAnswered: true});
  return after;
}
