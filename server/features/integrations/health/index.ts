import {healthRoutes} from '#common/contract/health';
import {implement, type Feature} from '#server/core/feature';
import {pingDatabase} from '#server/core/services';

export const health: Feature = {
  endpoints: implement(healthRoutes, {
    ready: {
      async unscoped({services}) {
        await pingDatabase(services);
        return {status: 'ready' as const};
      },
    },
  }),
};
