import {scheduleRoutes} from '#common/contract/schedules';
import {iso} from '#common/domain/time';
import {byId, implement, type Feature} from '#server/core/feature';
import {found} from '#server/core/refusal';
import {markSchedulesDue, setWeek, takeKindOutOfSchedules} from './changes';
import {fillSchedules, keepFilled, refillAfterWrongClock} from './fill';
import {matchFreedTime} from './matchSlots';
import {listOutside, timesOutside} from './outside';
import {scheduleView} from './rows';

export const schedules: Feature = {
  endpoints: implement(scheduleRoutes, {
    async list({scope}) {
      const items = [];
      for (const {id} of await scope.from('queues').select('id').orderBy('sortIndex').execute()) {
        items.push(await scheduleView(scope, id));
      }
      return {items};
    },
    set: {
      current: byId(async (scope, id) => scheduleView(scope, found(await scope.findRow('queues', id)).id)),
      async unscoped({write, services, caller, params, body}) {
        const answer = await write(caller.practiceId, async scope => {
          await setWeek(scope, params.id, body);
          const outside = (await timesOutside(scope, params.id)).map(time => ({...time, start: iso(time.start)}));
          return {...(await scheduleView(scope, params.id)), outside};
        });
        await fillSchedules(services, caller.practiceId);
        return answer;
      },
    },
    outside: byId(listOutside),
  }),
  listeners: {
    kind_deleting: (scope, {kindId}) => takeKindOutOfSchedules(scope, kindId),
    closed_days_changed: markSchedulesDue,
    clock_corrected: refillAfterWrongClock,
    scheduled_time_freed: matchFreedTime,
  },
  jobs: [keepFilled],
};
