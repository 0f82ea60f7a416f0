import * as z from 'zod/mini';
import {TextOrNull} from './fields';
import {route} from './route';

/** What removing would take away, by the names that it was sent under. */
export const FromSource = z.object({
  tickets: z.array(z.string()),
  bookings: z.array(z.string()),
  chats: z.array(z.string()),
  requests: z.array(z.string()),
  /** Requests that are not delivered yet, of which staff see only a count. */
  held: z.number(),
  devices: z.number(),
  /** False for the practice's own network, and where the address is not known: then only the device is meant. */
  byAddress: z.boolean(),
  /** Only on the practice's own network: the other devices that appeared there in the same rush, each with its names. */
  alongside: z.nullable(z.array(z.object({id: z.string(), names: z.array(z.string())}))),
});
export type FromSource = z.infer<typeof FromSource>;

/** `:id` is a ticket, booking, thread or request that a patient made. */
export const sourceRoutes = {
  preview: route({
    method: 'GET',
    path: '/sources/:id',
    summary: 'All that is still open from the device and network address of this ticket, booking, thread or request',
    who: ['staff'],
    answer: FromSource,
  }),
  remove: route({
    method: 'POST',
    path: '/sources/:id/remove',
    summary: 'Removes all that, and refuses the address and its devices for 24 hours. `POST /undo/{id}` takes it back',
    who: ['staff'],
    body: z.object({
      onlyDevice: z.optional(z.boolean()),
      /** Ids from the preview. With this list, even an empty one, that network takes no new devices for an hour. */
      alongside: z.optional(z.array(z.string()).check(z.maxLength(1500))),
    }),
    answer: z.object({count: z.number(), undoId: TextOrNull}),
  }),
};
