import {absenceRoutes} from '#common/contract/absences';
import {byId, implement, type Feature} from '#server/core/feature';
import {staffBooking} from '../appointments/queries';
import {addAbsence, endAbsence, findAbsence, forgetQueue, offerFreedTime} from './absences';
import {followTicket} from './handOver';
import {keepMove, markMoveTold, moveAll, moveBack, noteMoveSeen} from './moves';
import {absenceView, isAhead} from '../appointments/absentTime';
import {absenceSummaries, rebookingView} from './views';

export const absences: Feature = {
  endpoints: implement(absenceRoutes, {
    list: async ({scope}) => ({items: await absenceSummaries(scope)}),
    add: async ({scope, body}) => absenceView(scope, await addAbsence(scope, body)),
    end: {
      current: byId(async (scope, id) => absenceView(scope, await findAbsence(scope, id))),
      async run({scope, caller, params, query}) {
        const absence = await findAbsence(scope, params.id);
        await endAbsence(scope, absence);
        const movedBack =
          query.moveBack === 'true' && isAhead(absence, scope.now) ? await moveBack(scope, caller, absence.id) : 0;
        await offerFreedTime(scope, absence);
        return {movedBack};
      },
    },
    rebooking: async ({scope, params, query}) =>
      rebookingView(scope, await findAbsence(scope, params.id), query.without?.split(',') ?? []),
    async move({scope, caller, params, body}) {
      const skipped = await moveAll(scope, caller, await findAbsence(scope, params.id), body.moves);
      return {moved: body.moves.length - skipped.length, skipped};
    },
    told: {current: byId(staffBooking), run: ({scope, params, body}) => markMoveTold(scope, params.id, body.told)},
  }),
  listeners: {
    booking_altered: keepMove,
    card_dismissed: noteMoveSeen,
    check_in_moved: followTicket,
    queue_deleting: (scope, {queueId}) => forgetQueue(scope, queueId),
  },
};
