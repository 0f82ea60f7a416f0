import * as z from 'zod/mini';
import {Id} from './fields';
import {route} from './route';

/** Apart from `accounts.ts`, because any page of the app may have to send it. */
export const signOutRoutes = {
  report: route({
    method: 'POST',
    path: '/auth/signed-out',
    summary: "Ends the session with this id, a token's `sid`, if there is one. For a device that has dropped the token",
    who: ['anyone'],
    body: z.object({session: Id}),
  }),
};
