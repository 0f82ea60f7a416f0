import type {AddressInfo} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {HOUR, SECOND} from '#common/domain/time';
import {automaticBackups} from './backup/automatic';
import type {Config} from './config';
import type {Endpoint, Job} from './core/feature';
import type {Services} from './core/services';
import {messageOf, SetupError} from './core/setupError';
import {features} from './features';
import {forgetOldVisitors} from './http/codeGuessing';
import {createHttp} from './http/createHttp';
import {Hub} from './http/hub';
import {Background} from './jobs/background';
import {watchClock} from './jobs/clockWatch';
import {sweep} from './jobs/sweep';
import {openServices, ownUrl, type ServiceOptions} from './openServices';

export interface Server {
  url: string;
  services: Services;
  background: Background;
  /** Finishes the requests under way, then lets go of everything. */
  close: () => Promise<void>;
}

export const endpoints: Endpoint[] = features.flatMap(feature => feature.endpoints ?? []);

const trimCaches: Job = {
  name: 'trimCaches',
  every: HOUR,
  async run(services) {
    services.owners.forget();
    forgetOldVisitors(services);
  },
};

async function listen(app: FastifyInstance, config: Config): Promise<string> {
  const {host, port} = config;
  await app.listen({host, port, backlog: 4096}).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or choose another with PORT=${port + 1}.`
        : `Cannot listen on ${host}:${port} (${messageOf(error)}). Check HOST and PORT.`,
    );
  });
  return ownUrl(config, (app.server.address() as AddressInfo).port);
}

export async function startServer(config: Config, options: ServiceOptions & {webRoot: string}): Promise<Server> {
  const {services, consumers, close} = await openServices(config, {...options, use: 'server'});
  try {
    const hub = new Hub(services);
    services.onClose(() => hub.idle());
    const liveRefresh: Job = {name: 'live', every: 20 * SECOND, run: () => hub.refreshAll()};
    const ofFeatures = [...features, automaticBackups].flatMap(feature => feature.jobs ?? []);
    const jobs = [watchClock, ...ofFeatures, sweep, trimCaches, liveRefresh];
    const background = new Background(services, jobs, consumers);
    services.onClose(() => background.stop());
    await services.store.follow();

    const app = await createHttp(services, endpoints, hub, options.webRoot);
    services.onClose(() => app.close());
    if (config.metrics) await (await import('./http/metrics')).serveMetrics(app, services, background, config.metrics);
    const url = await listen(app, config);
    services.publicUrl = config.publicUrl ?? url;
    background.start();
    return {url, services, background, close};
  } catch (error) {
    await close();
    throw error;
  }
}
