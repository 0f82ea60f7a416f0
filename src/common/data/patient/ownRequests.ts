import {appendToView} from '#common/client/views/cachedList';
import {cardRoutes, type Card} from '#common/contract/cards';
import {requestRoutes, type OwnRequest} from '#common/contract/requests';
import {addressOf} from '#common/contract/route';
import {MINUTE, SECOND} from '#common/domain/time';
import {useNow} from '../useTimes';
import {useView, type View} from '../useView';
import type {SentCopy} from './localRecords';
import {newCopy, useCopyNews, useEndings, useSentCopies, type News} from './sentCopies';

export interface OwnRequests {
  /** What the practice still holds. */
  view: View<{items: OwnRequest[]}>;
  /** The device's copies of what it no longer holds, oldest first. */
  ended: SentCopy[];
}

function newsOfRequest(code: string, request: OwnRequest): News {
  const {id, kind, text, formId, read, state, outcome, reasonPreset, message} = request;
  return {
    ...{id, text, formId, read},
    endsAt: Date.parse(request.expiresAt),
    answer: state === 'open' ? undefined : {state, outcome, reasonPreset, message},
    // A held one may yet be withdrawn, and must then leave nothing.
    orAdd: request.held ? undefined : newCopy(kind, code, id, Date.parse(request.createdAt)),
  };
}

/** A card outlives its request, so it can still tell a device that was away. */
function newsOfCard(code: string, {refId: id, requestKind, sentAt, text, answer}: Card): News[] {
  if (!id || !requestKind || !sentAt) return [];
  const orAdd = newCopy(requestKind, code, id, Date.parse(sentAt));
  return [answer ? {id, orAdd, text, answer} : {id, orAdd, finished: false}];
}

/** A patient's requests and sent forms. */
export function useOwnRequests(code: string): OwnRequests {
  const now = useNow(2 * SECOND);
  const view = useView('patient', requestRoutes.own, {params: {code}});
  const cards = useView('patient', cardRoutes.list, {params: {code}}).data?.items ?? [];
  const requests = view.data?.items ?? [];
  const isGone = (id: string | undefined): boolean => !requests.some(request => request.id === id);
  useCopyNews([
    ...cards.filter(({refId}) => isGone(refId)).flatMap(card => newsOfCard(code, card)),
    ...requests.map(request => newsOfRequest(code, request)),
  ]);
  // Staff can open a held request early, and then it ends earlier than this device expects. One just sent may not be listed yet.
  const isCurrent = view.data !== undefined && !view.fromDisk;
  const ended = useSentCopies(code).filter(
    ({id, kind, sentAt, endsAt}) =>
      kind !== 'message' && isGone(id) && (endsAt <= now || (isCurrent && sentAt + MINUTE <= now)),
  );
  useEndings(code, ended);
  return {view, ended};
}

/** Puts a new request into the cached list, so that its status shows even if the connection drops now. */
export function showRequest(code: string, request: OwnRequest): void {
  appendToView(['patient', addressOf(requestRoutes.own, {params: {code}})], request);
}
