import {setImmediate as letRequestsIn} from 'node:timers/promises';
import websocket from '@fastify/websocket';
import type {FastifyInstance, preHandlerHookHandler} from 'fastify';
import Router from 'find-my-way';
import type {WebSocket} from 'ws';
import {ClientMessage, LIVE_LIMITS, LIVE_PATH, type ServerMessage} from '#common/contract/live';
import {commonProblems} from '#common/contract/problems';
import {SECOND} from '#common/domain/time';
import type {Endpoint, ScopedEndpoint} from '#server/core/feature';
import {found, invalidInput, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {noteStaffSource} from '#server/features/identity';
import {authenticate, readCredentials, type Credentials} from './authenticate';
import {clientAddress} from './clientAddress';
import {watchDatabase} from './databaseWatch';
import {parseInput, parseParams, practiceOf} from './dispatch';
import {asRefusal} from './errors';
import type {Hub, Subscriber} from './hub';
import {LARGE_ANSWER, readerOf, readLimitsOf, type Reader} from './readLimits';
import {SocketCount} from './socketCount';

const HEARTBEAT = 30 * SECOND;
const PINGS_AT_ONCE = 50;
const MOST_UNREAD_BYTES = 4 * 1024 * 1024;
const MOST_WAITING_MESSAGES = 4 * LIVE_LIMITS.topics;
/** A socket that found no place has this long to show a token. */
const TIME_TO_SHOW_TOKEN = 2 * SECOND;
const MOST_WITHOUT_PLACE = 500;
const MOST_OF_AN_ADDRESS = 500;
const MOST_OF_A_PRACTICE = 100;
const PING = JSON.stringify({ping: true} satisfies ClientMessage);
const PONG = JSON.stringify({pong: true} satisfies ServerMessage);
const STALE_PONG = JSON.stringify({pong: true, stale: true} satisfies ServerMessage);
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

interface LiveContext {
  services: Services;
  hub: Hub;
  topics: Router.Instance<Router.HTTPVersion.V1>;
  databaseAnswers: boolean;
  /** Staff and TVs fall back on places of their own, so that patients on their Wi-Fi cannot keep them out. */
  places: Record<'anyone' | 'withToken', SocketCount>;
  /** Oldest first. */
  withoutPlace: Set<WebSocket>;
}

function parseMessage(text: string): ClientMessage {
  try {
    return parseInput(ClientMessage, JSON.parse(text)) as ClientMessage;
  } catch {
    throw invalidInput({'': {code: 'unreadable'}});
  }
}

class Connection implements Subscriber {
  private credentials?: Credentials;
  private reader?: Reader;
  private readonly subscriptions = new Map<string, () => void>();
  /** Messages are handled in the order in which they came. */
  private handled: Promise<void> = Promise.resolve();
  private waiting = 0;
  private silentBeats = 0;
  private hasPinged = false;
  private pingedThisBeat = false;
  private freePlace?: () => void;

  constructor(
    private readonly socket: WebSocket,
    private readonly address: string,
    private readonly context: LiveContext,
  ) {
    socket.on('message', data => this.receive(String(data)));
    socket.on('pong', () => this.credentials && (this.silentBeats = 0));
    socket.on('close', () => {
      this.subscriptions.forEach(unsubscribe => unsubscribe());
      this.freePlace?.();
      context.withoutPlace.delete(socket);
    });
    this.freePlace = context.places.anyone.takePlace(address);
    if (!this.freePlace) this.awaitToken();
  }

  send(message: string): void {
    if (this.socket.bufferedAmount > MOST_UNREAD_BYTES) this.socket.terminate();
    else if (message.length < LARGE_ANSWER) this.socket.send(message);
    else this.sendLarge(message);
  }

  /** One caller's sockets share a bound, since each may leave megabytes unread. */
  private sendLarge(message: string): void {
    const release = this.reader && readLimitsOf(this.context.services).holdUnsent(this.reader, message.length);
    if (release) this.socket.send(message, release);
    else this.socket.terminate();
  }

  refuse(topic: string | null, {body, status}: Refusal): void {
    if (topic !== null) this.subscriptions.delete(topic);
    this.send(JSON.stringify({topic, error: {...body, status}}));
  }

  /** Ends a socket that is dead, or that never said who it is. */
  beat(): void {
    // Its own pings show that it lives, and spare the server one.
    if (this.pingedThisBeat) this.silentBeats = 0;
    else if (this.silentBeats++ >= 2) this.socket.terminate();
    else this.socket.ping();
    this.pingedThisBeat = false;
  }

  /** Tells whether its views can be trusted. A client that never pings expects no pong. */
  pong(): void {
    if (this.hasPinged) this.send(this.context.databaseAnswers ? PONG : STALE_PONG);
  }

  private awaitToken(): void {
    const {socket} = this;
    const {withoutPlace} = this.context;
    const [oldest] = withoutPlace.add(socket);
    if (oldest && withoutPlace.size > MOST_WITHOUT_PLACE && withoutPlace.delete(oldest)) oldest.terminate();
    setTimeout(() => this.freePlace ?? socket.close(TRY_AGAIN_LATER), TIME_TO_SHOW_TOKEN).unref();
  }

  private findPlace({claims}: Credentials): boolean {
    const {places, withoutPlace} = this.context;
    // By practice, since anybody on the Wi-Fi can sign up and get a token.
    if (claims?.practiceId && this.isOpen)
      this.freePlace ??= places.withToken.takePlace(this.address, claims.practiceId);
    if (this.freePlace) withoutPlace.delete(this.socket);
    return this.freePlace !== undefined;
  }

  private answerPing(): void {
    this.hasPinged = this.pingedThisBeat = true;
    this.pong();
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private receive(text: string): void {
    // Nearly all messages are this one.
    if (text === PING && this.credentials && this.waiting === 0) return this.answerPing();
    if (++this.waiting > MOST_WAITING_MESSAGES) return this.socket.terminate();
    this.handled = this.handled
      .then(() => (this.isOpen ? this.handle(parseMessage(text)) : undefined))
      .catch((error: unknown) => {
        this.refuse(null, asRefusal(error, this.context.services.log, 'live'));
        this.socket.close(POLICY_VIOLATION);
      })
      .finally(() => this.waiting--);
  }

  private async handle({deviceId, token, subscribe, unsubscribe, ping}: ClientMessage): Promise<void> {
    const {services} = this.context;
    if (!this.credentials) {
      const credentials = await readCredentials(services, deviceId, token);
      if (!credentials.patient && !credentials.claims) throw new Refusal(commonProblems.unauthorized);
      if (!this.findPlace(credentials)) return this.socket.close(TRY_AGAIN_LATER);
      this.credentials = credentials;
    }
    if (ping) this.answerPing();
    if (unsubscribe !== undefined) this.unsubscribe(unsubscribe);
    if (subscribe !== undefined) {
      await this.subscribe(subscribe, this.credentials).catch((error: unknown) =>
        this.refuse(subscribe, asRefusal(error, services.log, 'live')),
      );
    }
  }

  private unsubscribe(topic: string): void {
    this.subscriptions.get(topic)?.();
    this.subscriptions.delete(topic);
  }

  private async subscribe(topic: string, credentials: Credentials): Promise<void> {
    const {services, hub, topics} = this.context;
    this.unsubscribe(topic);
    if (this.subscriptions.size >= LIVE_LIMITS.topics) throw new Refusal(commonProblems.too_many_requests);
    const match = found(topics.find('GET', `/${topic}`));
    const endpoint = match.store as ScopedEndpoint;
    const request = {
      caller: await authenticate(services.database.db, services.clock(), endpoint.route, credentials),
      params: parseParams(match.params),
      query: parseInput(endpoint.route.query, match.searchParams),
      body: undefined,
      language: 'de' as const,
      address: this.address,
      services,
    };
    this.reader = readerOf(request, credentials.claims);
    readLimitsOf(services).count(this.reader);
    const practiceId = await practiceOf(endpoint, request);
    if (request.caller.kind === 'staff') await noteStaffSource(services, practiceId, this.address);
    if (this.isOpen)
      this.subscriptions.set(topic, hub.subscribe(this, {topic, practiceId, endpoint, request, credentials}));
  }
}

/** Or the reply, and the request with it, would stay in memory for as long as the socket lives. */
const dropReply: preHandlerHookHandler = (request, reply, done) => {
  if (request.ws) reply.raw.detachSocket(request.raw.socket);
  done();
};

async function forAll(connections: Set<Connection>, action: 'beat' | 'pong'): Promise<void> {
  for (const [place, connection] of [...connections].entries()) {
    connection[action]();
    if (place % PINGS_AT_ONCE === PINGS_AT_ONCE - 1) await letRequestsIn();
  }
}

export async function serveLive(
  app: FastifyInstance,
  endpoints: Endpoint[],
  hub: Hub,
  services: Services,
): Promise<void> {
  const topics = Router();
  for (const endpoint of endpoints) {
    if (endpoint.route.live && 'run' in endpoint) topics.on('GET', endpoint.route.path, () => {}, endpoint);
  }
  const places = {anyone: new SocketCount(MOST_OF_AN_ADDRESS), withToken: new SocketCount(MOST_OF_A_PRACTICE)};
  const context: LiveContext = {services, hub, topics, databaseAnswers: true, places, withoutPlace: new Set()};
  const connections = new Set<Connection>();
  const heartbeat = setInterval(() => void forAll(connections, 'beat'), HEARTBEAT).unref();
  services.onClose(() => clearInterval(heartbeat));
  watchDatabase(
    services,
    () => connections.size > 0 || !context.databaseAnswers,
    answers => {
      if (answers === context.databaseAnswers) return;
      context.databaseAnswers = answers;
      void forAll(connections, 'pong');
    },
  );

  await app.register(async live => {
    await live.register(websocket, {
      options: {maxPayload: LIVE_LIMITS.messageBytes},
      // Clients reconnect by themselves, and one that never reads would hold up the shutdown.
      preClose(done) {
        for (const socket of live.websocketServer.clients) socket.terminate();
        live.websocketServer.close(() => done());
      },
    });
    live.get(LIVE_PATH, {websocket: true, preHandler: dropReply}, (socket, request) => {
      // The plugin's own listener holds on to the request.
      socket.removeAllListeners('error').on('error', socket.terminate);
      const connection = new Connection(socket, clientAddress(request.ip), context);
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
    });
  });
}
