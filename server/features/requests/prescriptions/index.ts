import {prescriptionRoutes} from '#common/contract/prescriptions';
import {statusOf} from '#common/domain/requests/prescriptions';
import {idIn, implement, type Feature} from '#server/core/feature';
import {notFound} from '#server/core/refusal';
import {refuseBlocked} from '#server/features/identity';
import {countUnanswered} from '../unanswered/counts';
import {answerPrescription, findPrescription, listPrescriptions, requestPrescription, viewOf} from './prescriptions';

export const prescriptions: Feature = {
  endpoints: implement(prescriptionRoutes, {
    request: {
      via: ({body}) => ['practices', body.practiceId],
      async run({scope, caller: {deviceRef}, language, body}) {
        await refuseBlocked(scope, deviceRef);
        return requestPrescription(scope, {deviceRef, language}, body);
      },
    },
    own: async ({scope, caller}) => ({items: await listPrescriptions(scope, caller.deviceRef)}),
    list: async ({scope}) => ({items: await listPrescriptions(scope)}),
    one: {
      via: idIn('prescriptions'),
      async run({scope, caller, params}) {
        const row = await findPrescription(scope, params.id);
        if (caller.kind === 'patient' && caller.deviceRef !== row.deviceRef) throw notFound();
        return viewOf(scope, row);
      },
    },
    answer: {
      current: async ({scope, params}) => viewOf(scope, await findPrescription(scope, params.id)),
      run: ({scope, params, body}) => answerPrescription(scope, params.id, body),
    },
  }),
  listeners: {
    async expiring(scope, {table}) {
      if (table !== 'prescriptions') return;
      const rows = await scope.expired(table).select(['state', 'cardNeeded']).execute();
      await countUnanswered(scope, 'prescription', rows.filter(row => statusOf(row) === 'open').length);
    },
  },
};
