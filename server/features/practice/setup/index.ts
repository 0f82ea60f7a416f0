import {randomUUID} from 'node:crypto';
import {setupRoutes, type SetupMark} from '#common/contract/setup';
import {implement, type Feature} from '#server/core/feature';
import {hasSchedule} from '#server/features/booking';
import {listQueues, listRooms} from '#server/features/queue';

declare module '#server/db/tables' {
  interface Tables {
    setupMarks: {id: string; practiceId: string; mark: SetupMark};
  }
}

export const setup: Feature = {
  endpoints: implement(setupRoutes, {
    async view({scope}) {
      const marks = await scope.from('setupMarks').select('mark').execute();
      return {
        steps: {
          rooms: (await listRooms(scope)).length > 0,
          hours: (await listQueues(scope)).some(({hours}) => hours.length > 0),
          schedule: await hasSchedule(scope),
          details: Boolean(scope.practice.address && scope.practice.phone),
          poster: marks.some(({mark}) => mark === 'posterPrinted'),
        },
        showHint: marks.length === 0,
      };
    },
    async mark({scope, body}) {
      await scope
        .insert('setupMarks', {id: randomUUID(), mark: body.mark})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  }),
};
