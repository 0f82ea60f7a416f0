import {auditRoutes} from '#common/contract/audit';
import {implement, type Feature} from '#server/core/feature';
import {readLog} from './log';

export const audit: Feature = {
  endpoints: implement(auditRoutes, {
    list: ({scope, query}) => readLog(scope, Number(query.before ?? Number.MAX_SAFE_INTEGER)),
  }),
};
