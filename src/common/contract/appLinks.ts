import * as z from 'zod/mini';
import {route} from './route';

const strings = z.array(z.string());

/** Apple and Google fix these paths and shapes. */
export const appLinkRoutes = {
  apple: route({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'Lets practice links open the iOS app; 404 when none is set',
    who: ['anyone'],
    answer: z.object({
      applinks: z.object({
        details: z.array(z.object({appIDs: strings, components: z.array(z.object({'/': z.string()}))})),
      }),
    }),
  }),
  android: route({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'Lets practice links open the Android app; 404 when none is set',
    who: ['anyone'],
    answer: z.array(
      z.object({
        relation: strings,
        target: z.object({namespace: z.string(), package_name: z.string(), sha256_cert_fingerprints: strings}),
      }),
    ),
  }),
};
