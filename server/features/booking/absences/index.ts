import {absenceRoutes} from '#common/contract/absences';
import {byId, implement, type Feature} from '#server/core/feature';
import {addAbsence, endAbsence, findAbsence, forgetQueue} from './absences';
import {absenceView, absenceViews} from './rows';

export const absences: Feature = {
  endpoints: implement(absenceRoutes, {
    list: async ({scope}) => ({items: await absenceViews(scope)}),
    add: async ({scope, body}) => absenceView(scope, await addAbsence(scope, body)),
    end: {
      current: byId(async (scope, id) => absenceView(scope, await findAbsence(scope, id))),
      run: async ({scope, params}) => endAbsence(scope, await findAbsence(scope, params.id)),
    },
  }),
  listeners: {queue_deleting: (scope, {queueId}) => forgetQueue(scope, queueId)},
};
