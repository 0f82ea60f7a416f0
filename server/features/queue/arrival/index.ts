import type {Feature} from '#server/core/feature';
import {leaveNowAlerts} from './alerts';
import {ownBookingEndpoints} from './bookingForecasts';
import {keepDays, keepDaysOfQueue, keepFinishedDays} from './queueDays';

export const arrival: Feature = {
  endpoints: ownBookingEndpoints,
  jobs: [keepDays, leaveNowAlerts],
  listeners: {
    expiring: async (scope, {table}) => table === 'tickets' && keepFinishedDays(scope),
    queue_deleting: (scope, {queueId}) => keepDaysOfQueue(scope, queueId),
  },
};
