import {credentialOf, dropToken, type Identity} from '../identity';
import {SocketTransport} from '../live/socket';
import type {Transport} from '../live/transport';
import {withMirror} from '../live/withMirror';
import {applyUpdate, refetch} from './cache';
import {noteFreshness} from './freshness';

interface Watched {
  identity: Identity;
  topic: string;
  screens: number;
  unsubscribe: () => void;
}

const transports = new Map<Identity, Transport>();
const watched = new Map<string, Watched>();

export const isLive = (identity: Identity): boolean => transports.get(identity)?.connected ?? false;

/** Whether a screen already hears of each change to this view. */
export const isFollowed = (identity: Identity, topic: string): boolean =>
  isLive(identity) && watched.has(`${identity} ${topic}`);

export const wakeTransports = (): void => transports.forEach(transport => transport.wake());

function listen(identity: Identity, topic: string): () => void {
  const credential = credentialOf(identity);
  if (!credential.deviceId && !credential.token) return () => {};
  const transport =
    transports.get(identity) ??
    withMirror(
      identity,
      new SocketTransport(
        credential,
        () => void refetch({queryKey: [identity]}),
        (heard, current) => noteFreshness([identity, heard], current),
      ),
    );
  transports.set(identity, transport);
  return transport.subscribe(topic, (update, fresh) => {
    if ('problem' in update && update.problem.code === 'unauthorized') dropToken(identity, credential.token);
    else applyUpdate([identity, topic], update, fresh?.askedAt);
  });
}

/** Keeps a view current for as long as any screen shows it. Returns the way to stop. */
export function watch(identity: Identity, topic: string): () => void {
  const key = `${identity} ${topic}`;
  const entry = watched.get(key) ?? {identity, topic, screens: 0, unsubscribe: listen(identity, topic)};
  watched.set(key, entry);
  entry.screens++;
  return () => {
    if (--entry.screens > 0) return;
    entry.unsubscribe();
    watched.delete(key);
  };
}

export function closeTransport(identity: Identity): void {
  transports.get(identity)?.close();
  transports.delete(identity);
}

/** Moves the identity's topics to a new connection, under its present credential. */
export function reconnect(identity: Identity): void {
  closeTransport(identity);
  for (const entry of watched.values())
    if (entry.identity === identity) entry.unsubscribe = listen(identity, entry.topic);
}
