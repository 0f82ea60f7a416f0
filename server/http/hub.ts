import {createHash} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {LIVE_LIMITS} from '#common/contract/live';
import {commonProblems} from '#common/contract/problems';
import {SECOND} from '#common/domain/time';
import {callerKey} from '#server/core/caller';
import type {AnyRequest, ScopedEndpoint} from '#server/core/feature';
import {Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {authenticate, type Credentials} from './authenticate';
import {refuseSuspended, shapeAnswer} from './dispatch';
import {asRefusal} from './errors';
import {isOpenList} from './openLists';
import {LARGE_ANSWER} from './readLimits';

export interface Subscriber {
  send(message: string): void;
  /** The topic has ended for this subscriber, and is already unsubscribed. */
  refuse(topic: string, refusal: Refusal): void;
}

export interface Subscription {
  topic: string;
  practiceId: string;
  endpoint: ScopedEndpoint;
  request: AnyRequest;
  credentials: Credentials;
}

/** One topic as one caller sees it. A public topic has one feed for everybody. */
interface Feed extends Subscription {
  key: string;
  /** Each with whether it has had a first view. */
  subscribers: Map<Subscriber, boolean>;
  due: boolean;
  sent?: {rev: number; content: string};
  tables?: ReadonlySet<string>;
}

interface Watched {
  id: string;
  feeds: Map<string, Feed>;
  changed: Set<string>;
  again: boolean;
  refreshing?: Promise<void>;
}

interface Built {
  feed: Feed;
  /** Those who were there before the view was made. */
  subscribers: [Subscriber, hasView: boolean][];
  json: string;
  /** Without its revision, and hashed where it is large. */
  content: string;
}

const isPatients = ({request}: Feed): boolean => request.caller.kind === 'patient';

const VIEWS_AT_ONCE = 100;
/** Of a longer view only a hash is kept. */
const LONGEST_KEPT = 2000;
/** In milliseconds. A practice that takes longer to refresh does so beside the next ones. */
const PATIENCE = 50;

/** Every view reads the practice's own row. */
const EVERYTHING = ['practices'];

/** Keeps subscribers current: rebuilds the views that read a changed table, and sends those that differ. */
export class Hub {
  private readonly watched = new Map<string, Watched>();
  private readonly underWay = new Set<Promise<void>>();

  constructor(private readonly services: Services) {
    services.store.on('changed', ({practiceId, tables}) => void this.refresh(practiceId, tables));
    services.store.on('resync', () => void this.refreshAll());
  }

  /** Returns the way to unsubscribe. */
  subscribe(subscriber: Subscriber, subscription: Subscription): () => void {
    const {practiceId: id, topic, request} = subscription;
    const practice: Watched = this.watched.get(id) ?? {id, feeds: new Map(), changed: new Set(), again: false};
    this.watched.set(id, practice);
    const key = `${callerKey(request.caller)} ${topic}`;
    const feed: Feed = practice.feeds.get(key) ?? {...subscription, key, subscribers: new Map(), due: true};
    practice.feeds.set(key, feed);
    feed.subscribers.set(subscriber, false);
    feed.due = true;
    void this.refresh(id, []);
    return () => {
      if (feed.subscribers.delete(subscriber) && feed.subscribers.size === 0) this.drop(practice, feed);
    };
  }

  /** For what changes with the clock alone: a forecast, an opening time, a session's end. */
  async refreshAll(): Promise<void> {
    for (const practiceId of [...this.watched.keys()]) {
      await Promise.race([this.refresh(practiceId, EVERYTHING), sleep(PATIENCE, undefined, {ref: false})]);
      await new Promise(setImmediate);
    }
  }

  /** Once the sockets are closed, this is the last of the hub's work with the database. */
  async idle(): Promise<void> {
    await Promise.all(this.underWay);
  }

  private drop(practice: Watched, feed: Feed): void {
    practice.feeds.delete(feed.key);
    if (practice.feeds.size === 0) this.watched.delete(practice.id);
  }

  private refresh(practiceId: string, tables: string[]): Promise<void> | undefined {
    const practice = this.watched.get(practiceId);
    if (!practice) return undefined;
    for (const table of tables) practice.changed.add(table);
    practice.again = true;
    if (!practice.refreshing) this.underWay.add((practice.refreshing = this.refreshWhileDue(practice)));
    return practice.refreshing;
  }

  private async refreshWhileDue(practice: Watched): Promise<void> {
    // Yields once, so that `refreshing` is set before this can end.
    await Promise.resolve();
    while (practice.again) {
      practice.again = false;
      const changed = [...practice.changed];
      practice.changed.clear();
      const due = [...practice.feeds.values()].filter(
        feed => feed.due || changed.some(table => feed.tables?.has(table)),
      );
      if (due.length > 0) await this.rebuild(practice, due);
    }
    this.underWay.delete(practice.refreshing as Promise<void>);
    practice.refreshing = undefined;
  }

  private async rebuild(practice: Watched, feeds: Feed[]): Promise<void> {
    const {store, log} = this.services;
    for (const feed of feeds) feed.due = false;
    try {
      const held = await store.read(practice.id, async scope => [
        // Patients first: theirs are small, and the call is for them.
        ...(await this.publish(practice, feeds.filter(isPatients), scope)),
        ...(await this.publish(
          practice,
          feeds.filter(feed => !isPatients(feed)),
          scope,
        )),
      ]);
      // The clock changed these views. They need a revision of their own, which an empty write gives.
      for (const feed of held) feed.due = true;
      if (held.length > 0) await store.write(practice.id, async () => {});
    } catch (error) {
      const refusal = asRefusal(error, log, 'live');
      if (refusal.status !== 503) return feeds.forEach(feed => this.end(practice, feed, refusal));
      await sleep(SECOND);
      for (const feed of feeds) feed.due = true;
      practice.again = true;
    }
  }

  /** Makes all views and then sends all, which is faster than taking turns. Returns the feeds that were held back. */
  private async publish(practice: Watched, feeds: Feed[], scope: Scope): Promise<Feed[]> {
    const views: Built[] = [];
    const heldBack: Feed[] = [];
    const sendAll = (): void => {
      for (const built of views.splice(0)) if (!this.send(built, scope.rev)) heldBack.push(built.feed);
    };
    for (const feed of feeds) {
      await scope.letOthersIn();
      const built = await this.build(practice, feed, scope.fork());
      if (built) views.push(built);
      if (views.length === VIEWS_AT_ONCE || (built && built.json.length > LARGE_ANSWER)) sendAll();
    }
    sendAll();
    return heldBack;
  }

  /** Nothing for a feed that has to end. */
  private async build(practice: Watched, feed: Feed, scope: Scope): Promise<Built | undefined> {
    const {endpoint, request, credentials} = feed;
    const subscribers = [...feed.subscribers];
    let view: object;
    try {
      refuseSuspended(scope, endpoint.route);
      const caller = await authenticate(scope.shared, scope.now, endpoint.route, credentials);
      const answer = await endpoint.run({scope, ...request, caller});
      if (isOpenList(answer)) throw new Refusal(commonProblems.too_large);
      view = shapeAnswer(endpoint.route, caller, answer) as object;
      if ('practiceId' in caller) scope.noteRead(caller.kind === 'staff' ? 'members' : 'displays');
    } catch (error) {
      const refusal = asRefusal(error, this.services.log, endpoint.route.path);
      if (refusal.status === 503) throw error;
      return void this.end(practice, feed, refusal);
    }
    feed.tables = scope.reads.tables;

    const json = JSON.stringify(view);
    // It would fill the socket and take every other topic down with it. The same URL still answers over HTTP.
    if (Buffer.byteLength(json) > LIVE_LIMITS.viewBytes) {
      return void this.end(practice, feed, new Refusal(commonProblems.too_large));
    }
    const content = 'rev' in view ? json.replace(`"rev":${scope.rev}`, '') : json;
    return {
      feed,
      subscribers,
      json,
      content: content.length > LONGEST_KEPT ? createHash('sha256').update(content).digest('base64') : content,
    };
  }

  /** False when the view has changed but the revision has not. */
  private send({feed, subscribers, json, content}: Built, rev: number): boolean {
    const differs = content !== feed.sent?.content;
    if (differs && rev === feed.sent?.rev) return false;

    const message = `{"topic":${JSON.stringify(feed.topic)},"rev":${rev},"view":${json}}`;
    for (const [subscriber, hasView] of subscribers) {
      if ((hasView && !differs) || !feed.subscribers.has(subscriber)) continue;
      feed.subscribers.set(subscriber, true);
      feed.sent = {rev, content};
      subscriber.send(message);
    }
    return true;
  }

  private end(practice: Watched, feed: Feed, refusal: Refusal): void {
    if (practice.feeds.get(feed.key) === feed) this.drop(practice, feed);
    const subscribers = [...feed.subscribers.keys()];
    feed.subscribers.clear();
    for (const subscriber of subscribers) subscriber.refuse(feed.topic, refusal);
  }
}
