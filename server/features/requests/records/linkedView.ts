import type {OwnRequest} from '#common/contract/requests';
import {iso} from '#common/domain/time';
import type {Patient} from '#server/core/caller';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {accessTo, answerCardOf} from '#server/features/notify';
import {findRequest, NO_ANSWER, viewOf} from './rows';

/** What a request's link opens: the request or, once that has expired, what its answer's card says of it. */
export async function linkedRequestView(scope: Scope, caller: Patient, id: string): Promise<OwnRequest> {
  if (await scope.findRow('requests', id)) return viewOf(scope, await findRequest(scope, caller, id));
  const {requestKind, text = '', answer, sentAt, deviceRef, expiresAt} = found(await answerCardOf(scope, id));
  const isLimited = found(await accessTo(scope, caller.deviceRef, {id, deviceRef})) === 'limited';
  return {
    ...{id, kind: requestKind, text, ...answer, createdAt: sentAt, expiresAt: iso(expiresAt)},
    ...{note: null, attachments: [], formId: null, questions: [], deliverAt: null},
    ...{read: true, held: false, withDoctor: false, cardNeeded: false, awaitsReply: false},
    ...(isLimited && {...NO_ANSWER, outcome: answer.outcome, text: ''}),
  };
}
