import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import type {Services} from '#server/core/services';
import {collectorOrigins} from '#server/features/integrations';
import {clientAddress} from './clientAddress';
import {practiceOfCode} from './codeGuessing';
import {sendPlainPage, sourceHash, type PracticeToRing} from './plainPage';

/** The URLs that the browser app answers itself. */
const SCREEN_PATHS = ['/', '/p/*', '/staff', '/staff/*', '/tv'];
/** react-native-web makes an empty style element, then fills it through the CSS object model. */
const EMPTY_STYLE = sourceHash('');

/** An address as people copy it off a poster: `/k7m2px`, `/P/K7M-2PX`, `/TV`. Returns the screen's own, if it has one. */
export function screenMeantBy(url: string): string | undefined {
  const [, first = '', rest = ''] = /^\/+([^/?]*)(.*)$/.exec(url) ?? [];
  const section = first.toLowerCase();
  if (section === 'tv') return '/tv';
  if (section === 'p') return /^\/./.test(rest) ? `/p${rest}` : '/';
  if (section === 'staff') return `/staff${rest}`;
  const code = readPracticeCode(first);
  return code && /^\/?(\?|$)/.test(rest) ? `/p/${code}` : undefined;
}

/** The page's one inline script sorts out old browsers. A server without built screens has none. */
async function inlineScriptsOf(webRoot: string): Promise<string[]> {
  const page = await readFile(join(webRoot, 'index.html'), 'utf8').catch(() => '');
  return [...page.matchAll(/<script[^>]*>([^]*?)<\/script>/g)].flatMap(([, code]) => (code ? [sourceHash(code)] : []));
}

async function practiceToRing(services: Services, {url, ip}: FastifyRequest): Promise<PracticeToRing | undefined> {
  const code = readPracticeCode(url);
  if (!code) return undefined;
  const practiceId = await practiceOfCode({services, address: clientAddress(ip), params: {code}});
  return services.store.read(practiceId, async scope => scope.practice);
}

export async function servePages(app: FastifyInstance, webRoot: string, services: Services): Promise<void> {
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
          scriptSrc: ["'self'", ...(await inlineScriptsOf(webRoot))],
          connectSrc: ["'self'", ...collectorOrigins(services.config.env)],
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
    for (const path of SCREEN_PATHS)
      pages.get(path, async (request, reply) =>
        request.url.endsWith('?plain')
          ? sendPlainPage(request, reply, await practiceToRing(services, request))
          : reply.sendFile('index.html'),
      );
  });
}
