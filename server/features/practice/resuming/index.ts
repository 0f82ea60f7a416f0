import {resumingRoutes} from '#common/contract/resuming';
import {implement, type Feature} from '#server/core/feature';
import {isKeyUsed} from '#server/db/idempotency';

export const resuming: Feature = {
  endpoints: implement(resumingRoutes, {
    keyUse: {unscoped: async request => ({used: await isKeyUsed(request, request.query.key)})},
    // Derived, never stored, and given only while the session and the membership last.
    draftKey: ({services, caller}) => ({key: services.keys.hash('drafts', `${caller.sessionId} ${caller.practiceId}`)}),
  }),
};
