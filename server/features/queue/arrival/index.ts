import type {Feature} from '#server/core/feature';
import {leaveNowAlerts} from './alerts';
import {ownBookingEndpoints} from './bookingForecasts';
import {keepDays, keepDaysOfExpiring, keepDaysOfQueue} from './queueDays';

export const arrival: Feature = {
  endpoints: ownBookingEndpoints,
  jobs: [keepDays, leaveNowAlerts],
  listeners: {
    expiring: async (scope, {table, ids}) => table === 'tickets' && keepDaysOfExpiring(scope, ids),
    queue_deleting: (scope, {queueId}) => keepDaysOfQueue(scope, queueId),
  },
};
