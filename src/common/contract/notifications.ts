import * as z from 'zod/mini';
import {Reach} from './reach';
import {route} from './route';

export const reachRoutes = {
  ofRecord: route({
    method: 'GET',
    path: '/reach/:id',
    summary: 'What became of the latest push, mail or SMS about the ticket, booking or request with this id',
    who: ['staff'],
    answer: Reach,
    live: true,
  }),
  ownPush: route({
    method: 'GET',
    path: '/practices/:code/push',
    summary: "Whether the push service has refused this device's last push for good",
    who: ['patient'],
    answer: z.object({refused: z.boolean()}),
    live: true,
  }),
  stop: route({
    method: 'POST',
    path: '/practices/:code/claims/stop',
    summary: 'Stops mail and SMS about the record of a personal link, or starts them again. Needs no date of birth',
    who: ['patient'],
    body: z.object({token: z.string().check(z.maxLength(100)), stopped: z.optional(z.boolean())}),
  }),
};
