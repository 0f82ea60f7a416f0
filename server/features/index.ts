import type {Feature} from '#server/core/feature';
import {bookingFeatures, readBookingCard, readBookingMessage} from './booking';
import {chatFeatures} from './chat';
import {identityFeatures} from './identity';
import {integrationsFeatures} from './integrations';
import {notifyFeatures} from './notify';
import {practiceFeatures} from './practice';
import {queueFeatures, readTicketCard, readTicketMessage} from './queue';
import {readFormCard, requestsFeatures} from './requests';
import {readReminderCard, workflows} from './workflows';

/** Listeners to one event run in this order. */
export const features: Feature[] = [
  ...identityFeatures,
  ...practiceFeatures,
  ...queueFeatures,
  ...requestsFeatures,
  ...bookingFeatures,
  ...chatFeatures,
  workflows,
  ...notifyFeatures({
    cards: [readTicketCard, readBookingCard, readReminderCard, readFormCard],
    messages: {ticket: readTicketMessage, booking: readBookingMessage},
  }),
  ...integrationsFeatures,
];
