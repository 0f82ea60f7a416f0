import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test, vi} from 'vitest';
import WebSocket from 'ws';
import {SocketTransport} from '#common/client/live/socket';
import {clientOf} from '#test/support/client';
import {eventually} from '#test/support/eventually';
import {onPostgres, secondServer, testServer} from '#test/support/onBothDatabases';
import {reservePort} from '#test/support/ports';
import {query, startCluster} from '#test/support/postgres';
import {portOf, spawnOn, startProxy} from './processes';

const settings = vi.hoisted(() => ({serverUrl: ''}));
vi.mock('#common/platform/device/settings', () => settings);

/** A browser's socket does not throw when nobody listens for its errors. */
class BrowserSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}
vi.stubGlobal('WebSocket', BrowserSocket);

const PATIENTS = 8;

test.runIf(onPostgres)(
  'clients of two servers are right again after each outage, with no tap',
  {timeout: 300_000},
  async ({annotate}) => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const setUp = await testServer({env: {DATABASE_URL: cluster.url}});
    const {admin, queueId} = await setUp.createPractice();
    const tickets = [];
    for (let place = 0; place < PATIENTS; place++) {
      const {deviceId, post} = setUp.patient();
      tickets.push({deviceId, ...(await post('/tickets', {queueId, patientName: 'Anna Berg'}))});
    }
    await setUp.stop();

    const line = await startProxy(() => portOf(cluster.url));
    const DATABASE_URL = `postgres://postgres@127.0.0.1:${line.port}/postgres`;
    const start = async () => spawnOn(setUp, {DATABASE_URL, PORT: String(await reservePort())});
    const servers = [await start(), await start()];
    let turn = 0;
    // It never learns that a server is dead, so clients keep meeting that one.
    const proxy = await startProxy(() => portOf(servers[turn++ % 2].url));
    settings.serverUrl = `http://127.0.0.1:${proxy.port}`;

    const shown = [];
    for (const [place, {id, deviceId}] of tickets.entries()) {
      const transport = new SocketTransport({deviceId}, () => {});
      onTestFinished(() => transport.close());
      transport.subscribe(`tickets/${id}`, update => (shown[place] = 'view' in update ? update.view : update));
    }
    const serversInUse = () => new Set([...proxy.links].map(({port}) => port)).size;

    let calls = 0;
    /** Calls on the first server, and tells how long after that every screen was right. */
    async function callAndSee(outage: string) {
      const since = performance.now();
      const desk = clientOf(servers[0].url, {token: admin.token});
      const headers = {'idempotency-key': randomUUID()};
      await eventually(async () => {
        const {status} = await desk.request('POST', `/queues/${queueId}/call-next`, {}, headers);
        expect([200, 503]).toContain(status);
        return status === 200;
      });
      calls++;
      const right = tickets.map((_, place) =>
        place < calls ? {state: 'called'} : {state: 'waiting', ahead: place - calls},
      );
      // Shorter than the 20 seconds after which a server rebuilds every view anyway.
      await expect.poll(() => shown, {timeout: 15_000, interval: 10}).toMatchObject(right);
      await annotate(`${outage}: right after ${Math.round(performance.now() - since)} ms`);
    }

    await callAndSee('no outage');
    expect(serversInUse()).toBe(2);

    const cut = await query(
      cluster.url,
      "select pg_terminate_backend(pid) from pg_stat_activity where query like 'listen %'",
    );
    expect(cut).toHaveLength(2);
    await callAndSee('LISTEN ended by the database');

    const listening = () => [...line.links].filter(({listens}) => listens);
    await eventually(() => listening().length === 2);
    for (const {near, far} of listening()) far.unpipe(near);
    await callAndSee('LISTEN silently dead');

    cluster.stop();
    const refused = await clientOf(servers[1].url, {token: admin.token}).request('POST', '/close-day');
    expect([refused.status, refused.body.code]).toEqual([503, 'unavailable']);
    expect((await clientOf(servers[0].url).request('GET', '/health')).status).toBe(503);
    cluster.start();
    await callAndSee('database restarted');

    expect(serversInUse()).toBe(2);
    await servers[1].stop('SIGKILL');
    await callAndSee('one server killed');
    await expect.poll(serversInUse, {timeout: 15_000}).toBe(1);
  },
);

test.runIf(onPostgres)('a server that freezes in the middle of a write does not keep its practice locked', async () => {
  const frozen = await testServer();
  const {id, admin} = await frozen.createPractice();
  const other = await secondServer(frozen);
  let thaw: () => void;
  const stuck = frozen.services.store.write(id, async scope => {
    await scope.updatePractice({city: 'Half done'});
    await new Promise<void>(resolve => (thaw = resolve));
  });
  await eventually(() => thaw);

  await clientOf(other.url, {token: admin.token}).patch('/practice', {name: 'Praxis West'}).finally(thaw);
  await expect(stuck).rejects.toThrow();
  expect(await admin.get('/practice')).toMatchObject({name: 'Praxis West', city: 'Hamburg'});
});
