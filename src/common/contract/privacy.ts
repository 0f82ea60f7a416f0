import * as z from 'zod/mini';
import {TextOrNull} from './fields';
import {route} from './route';

export const Provider = z.object({
  name: z.string(),
  address: TextOrNull,
  phone: TextOrNull,
  email: TextOrNull,
  imprint: TextOrNull,
});
export type Provider = z.infer<typeof Provider>;

export const privacyRoutes = {
  providers: route({
    method: 'GET',
    path: '/practices/:code/imprint',
    summary: 'Who answers for the data: the practice, and the operator of this server if one is named',
    who: ['anyone'],
    answer: z.object({practice: Provider, operator: z.nullable(Provider)}),
  }),
  erase: route({
    method: 'DELETE',
    path: '/devices/me',
    summary: 'Deletes everything about this device, in every practice; its tickets and bookings end',
    who: ['patient'],
  }),
};
