import {MOST_ENDINGS, unansweredRoutes} from '#common/contract/unanswered';
import {iso} from '#common/domain/time';
import {implement, type Feature} from '#server/core/feature';
import {acknowledge} from './counts';
import {findEndings} from './endings';

export const unanswered: Feature = {
  endpoints: implement(unansweredRoutes, {
    async list({scope}) {
      const rows = await scope.from('unanswered').selectAll().orderBy('kind').execute();
      return {items: rows.map(row => ({...row, since: iso(row.since)}))};
    },
    endings: async ({scope, query}) => ({items: await findEndings(scope, query.ids.split(',', MOST_ENDINGS))}),
    acknowledge: ({scope, body}) => acknowledge(scope, body.kind, body.count),
  }),
};
