import {websiteRoutes} from '#common/contract/website';
import {implement, type Feature} from '#server/core/feature';
import {found} from '#server/core/refusal';
import {publicQueues} from '#server/features/queue';

export const website: Feature = {
  endpoints: implement(websiteRoutes, {
    async waitPicture({scope, query: {queueId, language}, language: ofVisitor}) {
      const all = await publicQueues(scope);
      const queues = queueId ? [found(all.find(({id}) => id === queueId))] : all;
      return {bytes: (await import('./waitPicture')).waitPicture(scope, queues, language ?? ofVisitor)};
    },
  }),
};
