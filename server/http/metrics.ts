import {once} from 'node:events';
import {createServer} from 'node:http';
import type {FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import {SECOND} from '#common/domain/time';
import type {Config} from '#server/config';
import type {Services} from '#server/core/services';
import {messageOf, SetupError} from '#server/core/setupError';
import type {Background} from '#server/jobs/background';

function measure(app: FastifyInstance, {database, clock}: Services, background: Background): Registry {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({register});

  const requests = new Histogram({
    registers,
    name: 'waiting_room_request_seconds',
    help: 'Time to answer, by route template',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
  });
  app.addHook('onResponse', ({method, routeOptions}, {statusCode, elapsedTime}, done) => {
    requests.observe({method, route: routeOptions.url ?? 'unknown', status: statusCode}, elapsedTime / SECOND);
    done();
  });

  const gauge = (name: string, help: string, label: string, read: () => Promise<[string, number][]>): void =>
    void new Gauge({
      registers,
      name: `waiting_room_${name}`,
      help,
      labelNames: [label],
      async collect() {
        // With the database away, these are missing and the others still come.
        const values = await read().catch(() => []);
        this.reset();
        for (const [labelValue, value] of values) this.set({[label]: labelValue}, value);
      },
    });
  const age = (since: number | null | undefined): number => Math.max(0, clock() - (since ?? Infinity)) / SECOND;

  gauge('sweep_lag_seconds', 'How long the oldest expired row has waited to be deleted', 'table', () =>
    Promise.all(
      [...database.catalog.expiring].map(async (table): Promise<[string, number]> => {
        const oldest = database.db.selectFrom(table as 'sessions').select(eb => eb.fn.min('expiresAt').as('expiresAt'));
        return [table, age((await oldest.executeTakeFirst())?.expiresAt)];
      }),
    ),
  );
  gauge('outbox_lag_seconds', 'Age of the oldest event that is not delivered yet', 'consumer', async () => {
    const oldest = await database.db
      .selectFrom('outbox')
      .select(eb => ['consumer', eb.fn.min('createdAt').as('createdAt')])
      .groupBy('consumer')
      .execute();
    return background.consumerNames.map(name => [name, age(oldest.find(row => row.consumer === name)?.createdAt)]);
  });
  gauge('job_age_seconds', 'Time since a job last ended well', 'job', async () =>
    background.scheduled.flatMap(({job, finishedAt}): [string, number][] =>
      finishedAt ? [[job.name, age(finishedAt)]] : [],
    ),
  );
  return register;
}

/** On a port of their own, so that no proxy rule can make them public by mistake. */
export async function serveMetrics(
  app: FastifyInstance,
  services: Services,
  background: Background,
  at: NonNullable<Config['metrics']>,
): Promise<void> {
  const register = measure(app, services, background);
  const server = createServer(({url}, response) => {
    if (url !== '/metrics') return void response.writeHead(404).end();
    void register.metrics().then(text => response.writeHead(200, {'content-type': register.contentType}).end(text));
  });
  await once(server.listen(at), 'listening').catch((error: unknown) => {
    throw new SetupError(`Cannot serve metrics (${messageOf(error)}). Check METRICS_HOST and METRICS_PORT.`);
  });
  services.onClose(() => server.close().closeAllConnections());
}
