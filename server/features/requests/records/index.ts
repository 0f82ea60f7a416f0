import {requestRoutes, type StaffRequest} from '#common/contract/requests';
import {INBOX_KINDS, REQUEST_KINDS} from '#common/domain/requests/kinds';
import type {Patient, Staff} from '#server/core/caller';
import {idIn, implement, type Feature} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {refuseBlocked} from '#server/features/identity';
import {linkToRecord} from '#server/features/notify';
import {answerRequest} from './answer';
import {askBack, replyTo, takeBackQuestion} from './questions';
import {changeRequest, findRequest, listRequests, viewOf, viewsOf, type RequestRow} from './rows';
import {sendRequest, withdraw} from './send';
import {noteExpired} from './expiry';
// For its rule on backups: the other files take only types from it.
import './tables';

interface AboutOne {
  scope: Scope;
  caller: Patient | Staff;
  params: {id: string};
}

const rowOf = ({scope, caller, params}: AboutOne): Promise<RequestRow> => findRequest(scope, caller, params.id);
const current = async (call: AboutOne): Promise<StaffRequest> => viewOf(call.scope, await rowOf(call));
const via = idIn('requests');

export const records: Feature = {
  endpoints: implement(requestRoutes, {
    send: {
      via: ({body}) => ['practices', body.practiceId],
      async run({scope, caller: {deviceRef}, language, address, body, services}) {
        const row = await sendRequest(scope, {deviceRef, language, address}, body);
        return {...(await viewOf(scope, row)), link: await linkToRecord(scope, services.publicUrl, row.id)};
      },
    },
    own: async ({scope, caller}) => ({items: await viewsOf(scope, await listRequests(scope, caller, INBOX_KINDS))}),
    list: async ({scope, caller}) => ({items: await viewsOf(scope, await listRequests(scope, caller, REQUEST_KINDS))}),
    one: {via, run: current},
    withdraw: {via, run: async call => withdraw(call.scope, await rowOf(call))},
    answer: {
      current,
      run: async call => viewOf(call.scope, await answerRequest(call.scope, await rowOf(call), call.body)),
    },
    assign: {
      current,
      async run(call) {
        const {scope, caller, body} = call;
        const row = await rowOf(call);
        const takenBy = body.taken === undefined ? row.takenBy : body.taken ? caller.accountId : null;
        return viewOf(scope, await changeRequest(scope, row, {takenBy, withDoctor: body.withDoctor ?? row.withDoctor}));
      },
    },
    ask: {current, run: async call => viewOf(call.scope, await askBack(call.scope, await rowOf(call), call.body))},
    unask: {current, run: async call => takeBackQuestion(call.scope, await rowOf(call))},
    reply: {
      via,
      async run(call) {
        const {scope, caller, body} = call;
        const row = await rowOf(call);
        await refuseBlocked(scope, caller.deviceRef);
        return viewOf(scope, await replyTo(scope, row, caller.deviceRef, body));
      },
    },
  }),
  listeners: {expiring: async (scope, {table, ids}) => table === 'requests' && noteExpired(scope, ids)},
};
