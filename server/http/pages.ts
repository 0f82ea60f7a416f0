import {createHash} from 'node:crypto';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {Config} from '#server/config';
import {collectorOrigins} from '#server/features/integrations';

/** The URLs that the browser app answers itself. */
const SCREEN_PATHS = ['/', '/p/*', '/staff', '/staff/*', '/tv'];
/** react-native-web makes an empty style element, then fills it through the CSS object model. */
const EMPTY_STYLE = `'sha256-${createHash('sha256').digest('base64')}'`;

export async function servePages(app: FastifyInstance, webRoot: string, {env}: Config): Promise<void> {
  await app.register(async pages => {
    // The API's policy allows nothing at all.
    pages.addHook('onRequest', async (_request, reply) => void reply.removeHeader('content-security-policy'));
    await pages.register(helmet, {
      strictTransportSecurity: false,
      xFrameOptions: {action: 'deny'},
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          connectSrc: ["'self'", ...collectorOrigins(env)],
          styleSrc: ["'self'", EMPTY_STYLE],
          imgSrc: ["'self'", 'data:', 'blob:'],
          frameSrc: ['blob:'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    pages.addHook('onRequest', async (request, reply) => {
      reply.header(
        'cache-control',
        request.url.startsWith('/assets/') ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    });
    await pages.register(fastifyStatic, {root: webRoot, preCompressed: true, cacheControl: false, index: false});
    for (const path of SCREEN_PATHS) pages.get(path, (_request, reply) => reply.sendFile('index.html'));
  });
}
