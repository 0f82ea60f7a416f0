import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {onTestFinished} from 'vitest';
import {spawnServer} from '#test/support/process';
import type {TestServer} from '#test/support/server';

/** Makes a spawned command's clock run on from the test server's. */
export const atTimeOf = ({clock}: TestServer) => [
  '--import',
  `data:text/javascript,const{now}=Date;Date.now=()=>now()+${clock.now() - Date.now()}`,
];

/** The built server in a process of its own, on the test server's data. It gets the same port unless told otherwise. */
export async function spawnOn(server: TestServer, env = {}, nodeArgs: string[] = []) {
  const settings = {...server.env, PORT: new URL(server.url).port, LOG_LEVEL: 'warn', ...env};
  const spawned = await spawnServer(settings, {nodeArgs: [...atTimeOf(server), ...nodeArgs]});
  onTestFinished(async () => void (await spawned.stop('SIGKILL')));
  return spawned;
}

export const portOf = (url: string) => Number(new URL(url).port);

/** Passes each connection on to the loopback port that `choose` names. Without one, it stays open and silent. */
export async function startProxy(choose: () => number | undefined) {
  const links = new Set<{near: Socket; far?: Socket; port?: number; listens?: boolean}>();
  const proxy = createServer(near => {
    const port = choose();
    const far = port ? connect(port, '127.0.0.1') : undefined;
    const link = {near, far, port, listens: false};
    links.add(link);
    for (const socket of far ? [near, far] : [near]) {
      socket.on('error', () => {}).on('close', () => (links.delete(link), near.destroy(), far?.end()));
    }
    near.on('data', bytes => (link.listens ||= bytes.includes('listen ')));
    if (far) near.pipe(far).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const hangUp = () => links.forEach(({near}) => near.destroy());
  onTestFinished(() => void (hangUp(), proxy.close()));
  return {port: (proxy.address() as AddressInfo).port, links, hangUp};
}
