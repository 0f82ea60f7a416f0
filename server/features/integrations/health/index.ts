import {healthRoutes} from '#common/contract/health';
import {implement, type Feature} from '#server/core/feature';

export const health: Feature = {
  endpoints: implement(healthRoutes, {
    ready: {
      async unscoped({services}) {
        await services.database.db.selectFrom('serverSettings').select('name').limit(1).execute();
        return {status: 'ready' as const};
      },
    },
  }),
};
