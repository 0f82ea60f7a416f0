import {inboxRoutes} from '#common/contract/inbox';
import {INBOX_KINDS} from '#common/domain/requests/kinds';
import {iso} from '#common/domain/time';
import {implement, type Feature} from '#server/core/feature';
import {listRequests, viewsOf} from '../records/rows';
import {pageOf, summaryOf} from './overview';

export const inbox: Feature = {
  endpoints: implement(inboxRoutes, {
    page: async ({scope, caller, query}) => ({
      items: await viewsOf(scope, await pageOf(scope, caller.accountId, query)),
    }),
    summary: ({scope, caller}) => summaryOf(scope, caller.accountId),
    names: async ({scope, caller}) => ({
      items: await scope.mapInTurns(await listRequests(scope, caller, INBOX_KINDS), row => ({
        id: row.id,
        kind: row.kind,
        patientName: scope.open(row, 'content').patientName,
        expiresAt: iso(row.expiresAt),
      })),
    }),
  }),
};
