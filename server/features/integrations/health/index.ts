import {healthRoutes} from '#common/contract/health';
import {commonProblems} from '#common/contract/problems';
import {implement, type Feature} from '#server/core/feature';
import {Refusal} from '#server/core/refusal';
import {pingDatabase} from '#server/core/services';
import {FAULTS} from '#server/db/faults';

export const health: Feature = {
  endpoints: implement(healthRoutes, {
    ready: {
      async unscoped({services}) {
        const fault = await services.database.fault();
        if (fault)
          throw new Refusal(commonProblems.unavailable, {message: `${FAULTS[fault].cause} The log says what to do.`});
        await pingDatabase(services);
        return {status: 'ready' as const};
      },
    },
  }),
};
