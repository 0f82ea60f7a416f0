import {LIVE_PATH, type ClientMessage, type ServerMessage} from '#common/contract/live';
import {SECOND} from '#common/domain/time';
import {serverUrl} from '#common/platform/device/settings';
import {ApiProblem} from '../ApiProblem';
import {heardFromServer} from '../connection';
import {backoff, nextMoment, type Listener, type Transport} from './transport';

/** Also how long old values can pass for current: see `freshness.ts`. */
const PING_EVERY = 10 * SECOND;
const ANSWER_TIMEOUT = 5 * SECOND;
const FIRST_BACKOFF = 250;
const LONGEST_BACKOFF = 3 * SECOND;
/** A socket that is cut sooner has not worked, whatever it brought. Each new one costs the server all its views. */
const STEADY_AFTER = 30 * SECOND;
const LONGEST_BACKOFF_AFTER_CUTS = 60 * SECOND;

interface Subscription {
  listener: Listener;
  askedAt: number;
  /** This connection has brought its view, and so will bring every change. */
  answered?: boolean;
  /** The server has dropped the topic for a reason that may pass, and so cannot say when it has. */
  askAgain?: boolean;
}

/** Owns one WebSocket: opens it while there are topics, pings it, and subscribes again after every reconnect. */
export class SocketTransport implements Transport {
  private readonly topics = new Map<string, Subscription>();
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  /** In a row, each soon after opening. */
  private cuts = 0;
  private openedAt = 0;
  connected = false;

  constructor(
    private readonly credential: ClientMessage,
    private readonly onLost: () => void,
    /** Whether the view that a topic last brought is known to be current still. */
    private readonly onFreshness: (topic: string, current: boolean) => void = () => {},
  ) {}

  subscribe(topic: string, listener: Listener): () => void {
    this.topics.set(topic, {listener, askedAt: 0});
    if (this.connected) this.ask(topic);
    else if (!this.socket && !this.timer) this.open();
    return () => {
      this.topics.delete(topic);
      if (this.connected) this.send({unsubscribe: topic});
    };
  }

  wake(): void {
    if (this.connected) this.ping();
    else if (!this.socket && this.topics.size > 0) this.open();
  }

  close(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.connected = false;
    if (this.socket) Object.assign(this.socket, {onopen: null, onmessage: null, onclose: null}).close();
    this.socket = undefined;
  }

  private open(): void {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    this.socket = socket;
    this.after(2 * ANSWER_TIMEOUT, () => this.lose());
    socket.onopen = () => {
      this.connected = true;
      this.openedAt = Date.now();
      this.send(this.credential);
      for (const topic of this.topics.keys()) this.ask(topic);
      this.ping();
    };
    socket.onmessage = ({data}) => this.receive(JSON.parse(data as string) as ServerMessage);
    socket.onclose = () => this.lose({cut: this.connected});
  }

  private receive(message: ServerMessage): void {
    heardFromServer();
    this.after(PING_EVERY, () => this.ping());
    if ('pong' in message) return this.reportFreshness(!message.stale);
    if (message.topic === null) return;
    const subscription = this.topics.get(message.topic);
    if (subscription) {
      subscription.answered = 'view' in message;
      subscription.askAgain = 'error' in message && ['practice_suspended', 'too_large'].includes(message.error.code);
    }
    if ('view' in message) {
      this.failures = 0;
      this.reportFreshness(true);
      return subscription?.listener(message, subscription);
    }
    const problem = new ApiProblem(message.error.status, message.error);
    // A temporary failure, after which the server has dropped the topic. Reconnecting subscribes to it again.
    if (problem.isTransient) this.lose();
    // Too large for a socket, so it is fetched: now, and after each ping until it fits again.
    else if (problem.code === 'too_large') subscription?.listener({changed: true});
    else subscription?.listener({problem}, {askedAt: nextMoment()});
  }

  private reportFreshness(current: boolean): void {
    for (const [topic, {answered}] of this.topics) if (answered) this.onFreshness(topic, current);
  }

  private lose({cut} = {cut: false}): void {
    const wasConnected = this.connected;
    this.reportFreshness(false);
    for (const subscription of this.topics.values()) subscription.answered = false;
    this.close();
    if (wasConnected) this.onLost();
    if (wasConnected && Math.abs(Date.now() - this.openedAt) >= STEADY_AFTER) this.cuts = 0;
    const wait = Math.max(
      backoff(this.failures++, FIRST_BACKOFF, LONGEST_BACKOFF),
      cut ? backoff(this.cuts++, FIRST_BACKOFF, LONGEST_BACKOFF_AFTER_CUTS) : 0,
    );
    if (this.topics.size > 0) this.after(wait, () => this.open());
  }

  private ask(topic: string): void {
    const subscription = this.topics.get(topic);
    if (subscription) subscription.askedAt = nextMoment();
    this.send({subscribe: topic});
  }

  private ping(): void {
    for (const [topic, {askAgain}] of this.topics) if (askAgain) this.ask(topic);
    this.send({ping: true});
    this.after(ANSWER_TIMEOUT, () => this.lose());
  }

  private send(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private after(delay: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delay);
  }
}
