import * as z from 'zod/mini';
import {InstantText, TextOrNull} from './fields';
import {route} from './route';

/** Where the mirror keeps things. `firestore.rules` names the same paths. */
export const MIRROR_PATHS = {
  queues: (practiceId: string): string => `practices/${practiceId}/queues`,
  staff: (practiceId: string, uid: string): string => `practices/${practiceId}/staff/${uid}`,
  ticket: (ticketId: string): string => `tickets/${ticketId}`,
  messages: (practiceId: string, deviceRef: string): string => `threads/${practiceId}_${deviceRef}/messages`,
};

export const FirestoreSession = z.object({
  /** For `signInWithCustomToken`. */
  token: z.string(),
  uid: z.string(),
  /** The rules refuse the session from then on. */
  endsAt: InstantText,
  /** Of staff. */
  practiceId: TextOrNull,
});
export type FirestoreSession = z.infer<typeof FirestoreSession>;

export const firestoreRoutes = {
  session: route({
    method: 'GET',
    path: '/firestore/session',
    summary: 'A Firebase custom token for the caller; null when this server keeps no mirror',
    who: ['patient', 'staff'],
    answer: z.object({session: z.nullable(FirestoreSession)}),
  }),
};
