import * as z from 'zod/mini';
import {TextOrNull} from './fields';
import {Practice} from './practices';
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
    answer: z.object({
      practice: z.extend(Provider, z.pick(Practice, {country: true, timeZone: true, onCallPhone: true}).shape),
      operator: z.nullable(Provider),
    }),
    whileSuspended: true,
  }),
  erase: route({
    method: 'DELETE',
    path: '/devices/me',
    summary: 'Deletes everything about this device, in every practice; its tickets and bookings end',
    who: ['patient'],
  }),
};
