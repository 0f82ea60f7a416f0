import * as z from 'zod/mini';
import {route} from './route';

const optionalText = z.nullable(z.string());

export const Provider = z.object({
  name: z.string(),
  address: optionalText,
  phone: optionalText,
  email: optionalText,
  imprint: optionalText,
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
