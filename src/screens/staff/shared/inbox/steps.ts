import {requestRoutes, type RequestAnswer, type StaffRequest} from '#common/contract/requests';
import {act, type Action, type Outcome} from '#common/data/useAction';
import {KINDS} from '#common/domain/requests/kinds';
import {useTranslations} from '#common/i18n';
import {toastWithUndo} from '#common/overlays';

export type InboxDialog =
  | {name: 'detail'; id: string}
  | {name: 'ask'; request: StaffRequest}
  | {name: 'ready' | 'declined'; request: StaffRequest};

export type OpenDialog = (dialog: InboxDialog) => void;

type Send = Action<typeof requestRoutes.answer, StaffRequest>['run'];

const sendWithToast: Send = input => act('staff', requestRoutes.answer, input);

/** All that the practice has told the patient about a request. */
export const answerOf = ({
  state,
  outcome,
  reasonPreset,
  message,
  cardNeeded,
}: StaffRequest): Required<RequestAnswer> => ({state, outcome, reasonPreset, message, cardNeeded});

/** Replaces the answer that was shown, and no other. Says what the patient was told, and offers to take it back. */
export async function answerRequest(
  before: StaffRequest,
  body: RequestAnswer,
  send: Send = sendWithToast,
): Promise<Outcome<StaffRequest>> {
  const params = {id: before.id};
  const outcome = await send({params, body, shown: answerOf(before)});
  if (!outcome.ok) return outcome;
  const {kind, state, cardNeeded} = outcome.answer;
  const step = cardNeeded ? 'card_needed' : state === 'ready' && !KINDS[kind].issuesPapers ? 'done' : state;
  const told = useTranslations.getState().staff(`inbox.told.${step}`, {name: before.patientName});
  toastWithUndo(told, () => sendWithToast({params, body: answerOf(before), shown: answerOf(outcome.answer)}));
  return outcome;
}

/** Of two who take it at once, one is told that the other has it. */
export const setTaken = ({id, takenBy}: StaffRequest, taken: boolean): Promise<unknown> =>
  act('staff', requestRoutes.assign, {params: {id}, body: {taken}, shown: {takenBy}});

export const toggleWithDoctor = ({id, withDoctor}: StaffRequest): Promise<unknown> =>
  act('staff', requestRoutes.assign, {params: {id}, body: {withDoctor: !withDoctor}, shown: {withDoctor}});

export const toggleCardFirst = (request: StaffRequest): Promise<unknown> =>
  answerRequest(request, {state: 'open', cardNeeded: !request.cardNeeded});

export const takeBackQuestion = ({id, questions}: StaffRequest): Promise<unknown> =>
  act('staff', requestRoutes.unask, {params: {id}, shown: {questions}});
