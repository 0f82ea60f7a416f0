import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {Id} from './fields';
import {route} from './route';

export const websiteRoutes = {
  waitPicture: route({
    method: 'GET',
    path: '/practices/:code/wait.svg',
    summary: "A picture of the present wait, for the practice's website. Without `language`, in the visitor's",
    who: ['anyone'],
    query: z.object({language: z.optional(z.enum(LANGUAGES)), queueId: z.optional(Id)}),
    file: 'image/svg+xml; charset=utf-8',
  }),
};
