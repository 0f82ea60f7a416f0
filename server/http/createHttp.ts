import {readFileSync} from 'node:fs';
import {fastify, type FastifyInstance, type FastifyReply, type FastifyRequest} from 'fastify';
import {HEADERS} from '#common/contract/route';
import {LIMITS} from '#common/domain/limits';
import {SECOND} from '#common/domain/time';
import type {Config} from '#server/config';
import type {Endpoint} from '#server/core/feature';
import {notFound} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {messageOf, SetupError} from '#server/core/setupError';
import {version} from '../../package.json';
import {drain, refuseUnreadable} from './connections';
import {asRefusal} from './errors';
import type {Hub} from './hub';
import {mountContract} from './mount';
import {describeApi} from './openapi';
import {screenMeantBy, servePages} from './pages';
import {sendErrorPage, wantsPage} from './plainPage';
import {sendReload, wantsBuiltScript} from './replacedScript';
import {serveLive} from './socket';

function createFastify({tls, trustProxy}: Config, options: object): FastifyInstance {
  try {
    const https = tls && {cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile)};
    return fastify({...options, trustProxy, ...(https && {https})}) as FastifyInstance;
  } catch (error) {
    throw new SetupError(`Cannot use the TLS certificate (${messageOf(error)}). Check TLS_CERT_FILE and TLS_KEY_FILE.`);
  }
}

export async function createHttp(
  services: Services,
  endpoints: Endpoint[],
  hub: Hub,
  webRoot: string,
): Promise<FastifyInstance> {
  const {config, log, clock} = services;
  const isTls = config.tls !== undefined || config.publicUrl?.startsWith('https:');
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...(isTls && {'strict-transport-security': 'max-age=31536000; includeSubDomains'}),
  };
  const refuse = (error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const {status, body} = asRefusal(error, log, request.routeOptions?.url ?? 'http');
    if (body.code === 'too_large') body.message += `: at most ${request.routeOptions.bodyLimit} bytes`;
    if (body.details?.retryAfter) reply.header('retry-after', body.details.retryAfter);
    reply.code(status).headers(headers);
    return wantsPage(request) ? sendErrorPage(request, reply) : reply.send(body);
  };
  // Fastify's own logger stays off: its lines quote URLs, which hold ids.
  const app = createFastify(config, {
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 120 * SECOND,
    routerOptions: {maxParamLength: 300},
    frameworkErrors: refuse,
    clientErrorHandler: refuseUnreadable,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => {
    if (wantsBuiltScript(request)) return sendReload(reply);
    const screen = wantsPage(request) && screenMeantBy(request.url);
    return screen ? reply.redirect(screen) : refuse(notFound(), request, reply);
  });

  app.addHook('preClose', async () => drain(app.server));
  app.addHook('onRequest', ({socket}, reply, done) => {
    // Node keeps the address from its first reading on. A caller who is gone before that has none, and waits for nothing.
    if (!socket.remoteAddress) return void socket.destroy();
    reply.headers(headers).header(HEADERS.now, clock());
    done();
  });
  app.addHook('onResponse', ({method, routeOptions}, {statusCode: status, elapsedTime}, done) => {
    log[status < 400 ? 'debug' : 'info'](
      {method, route: routeOptions.url, status, ms: Math.round(elapsedTime)},
      'request',
    );
    done();
  });

  let document: object | undefined;
  app.get(
    '/openapi.json',
    async () =>
      (document ??= describeApi(
        endpoints.map(({route}) => route),
        version,
      )),
  );
  await mountContract(app, endpoints, services);
  await serveLive(app, endpoints, hub, services);
  await servePages(app, webRoot, services);
  return app;
}
