import type {Feature} from '#server/core/feature';
import {incomingEndpoints} from './incoming';
import {outgoingEndpoints} from './outgoing';
import {dropNumbers} from './patientNumbers';

/** The exchange of files with the practice's own software. The folder is the browser's business. */
export const gdt: Feature = {
  endpoints: [...incomingEndpoints, ...outgoingEndpoints],
  listeners: {expiring: async (scope, {table, ids}) => table === 'requests' && dropNumbers(scope, ids)},
};
