import * as z from 'zod/mini';
import {route} from './route';

export const healthRoutes = {
  ready: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    who: ['anyone'],
    answer: z.object({status: z.literal('ready')}),
  }),
};
