import {EventEmitter} from 'node:events';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import type {Instant} from '#common/domain/time';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {Config} from '#server/config';
import type {Clock} from '#server/core/clock';
import type {Event} from '#server/core/events';
import type {Consumer} from '#server/core/feature';
import {throttled} from './throttled';
import {evictTables, PracticeCache, type CacheEntries} from './cache';
import type {Change, Database} from './database';
import {EventRouter} from './eventRouter';
import {LongRead} from './longRead';
import {LongWrite} from './longWrite';
import {loadPractice, practiceKeys} from './openPractice';
import {addToOutbox, type Queued} from './outboxRows';
import type {PracticeTransaction} from './practiceQueries';
import {raiseRevision, readRevision} from './revisions';
import {Scope} from './scope';
import type {Db, PracticeRow} from './tables';

/** A write to what belongs to no practice: accounts, sessions, the list of practices. */
export interface Transaction {
  db: Db;
  now: Instant;
  /** Puts the event into the outbox. */
  enqueue: (event: Event, practiceId?: string) => void;
  /** Goes on inside one practice, still in this transaction. */
  inPractice: <T>(practiceId: string, work: (scope: Scope) => Promise<T>) => Promise<T>;
}

interface WriteOf {
  practiceId: string;
  holder: LongWrite<unknown>;
}

interface Signals {
  /** A write was committed, in this process or another. */
  changed: [change: Change];
  /** Changes of other processes may have been missed. */
  resync: [];
  enqueued: [consumerName: string];
}

/** Takes back a transaction that met a practice between two steps of a long write. */
class PracticeLocked extends Error {
  constructor(readonly untilFree: Promise<void>) {
    super('practice locked');
  }
}

/** Opens every transaction, and tells the process what was committed. */
export class Store extends EventEmitter<Signals> {
  readonly events = new EventRouter();
  private readonly cache = new PracticeCache();
  private readonly longWrites = new Map<string, {holder: LongWrite<unknown>; untilFree: Promise<void>}>();
  private readonly keyOf: (practice: PracticeRow) => Buffer;

  constructor(
    private readonly database: Database,
    private readonly keys: ServerKeys,
    private readonly clock: Clock,
    private readonly config: Config,
  ) {
    super();
    this.keyOf = practiceKeys(keys);
  }

  /** Starts hearing of other processes' writes. */
  follow(): Promise<void> {
    return this.database.listen(
      change => {
        const cache = this.cache.forWrite(change.practiceId, change.rev);
        evictTables(cache, change.tables);
        this.committed(change, cache);
      },
      () => {
        this.cache.clear();
        this.emit('resync');
      },
    );
  }

  /** One consistent view of a practice. The long reads of one lane run one after another. */
  read<T>(practiceId: string, work: (scope: Scope) => T | Promise<T>, lane = practiceId): Promise<T> {
    return this.database.read(async (db, longRead = new LongRead(letOthersRun)) => {
      const rev = await readRevision(db, practiceId);
      return work(await this.open(practiceId, rev, {db, cache: this.cache.forRead(practiceId, rev), longRead}));
    }, lane);
  }

  /** Writes to one practice run one after another, across processes, so a count that was read stays true. */
  async write<T>(practiceId: string, work: (scope: Scope) => Promise<T>): Promise<T> {
    if (this.database.locksRows) return this.commit(({inPractice}) => inPractice(practiceId, work));
    const holder = new LongWrite(work);
    let unlock: (() => void) | undefined;
    const step = async (scope: Scope): Promise<void> => {
      await holder.runStep(scope);
      if (holder.outcome || unlock) return;
      this.longWrites.set(practiceId, {holder, untilFree: new Promise(resolve => (unlock = resolve))});
    };
    try {
      for (;;) {
        const commitStep = (): Promise<void> =>
          this.transaction(({inPractice}) => inPractice(practiceId, step), {practiceId, holder});
        await (unlock ? throttled(this.database, commitStep) : commitStep());
        if (holder.outcome) return holder.outcome.value;
      }
    } finally {
      if (unlock) this.longWrites.delete(practiceId);
      unlock?.();
    }
  }

  async transaction<T>(work: (transaction: Transaction) => Promise<T>, of?: WriteOf): Promise<T> {
    for (;;) {
      try {
        return await this.commit(work, of);
      } catch (error) {
        if (!(error instanceof PracticeLocked)) throw error;
        await error.untilFree;
      }
    }
  }

  private async commit<T>(work: (transaction: Transaction) => Promise<T>, of?: WriteOf): Promise<T> {
    const written: [Change, CacheEntries][] = [];
    const queued: Queued[] = [];
    const queue = (consumers: Consumer[], event: Event, practiceId: string | null): void =>
      void queued.push(...consumers.map(({name}) => ({consumer: name, event, practiceId})));
    const enqueue: Transaction['enqueue'] = (event, practiceId) =>
      queue(this.events.consumersOf(event), event, practiceId ?? null);

    const result = await this.database.write(async db => {
      const now = this.clock();
      const inPractice: Transaction['inPractice'] = async (practiceId, scopedWork) => {
        const lock = this.longWrites.get(practiceId);
        if (lock && lock.holder !== of?.holder) throw new PracticeLocked(lock.untilFree);
        const rev = await raiseRevision(db, practiceId);
        const cache = this.cache.forWrite(practiceId, rev);
        const tables = new Set<string>();
        const emit = async (event: Event): Promise<void> =>
          queue(await this.events.raise(scope, event), event, practiceId);
        const scope = await this.open(practiceId, rev, {
          db,
          cache,
          writing: {tables, emit, enqueue, longWrite: of?.holder},
        });
        const value = await scopedWork(scope);
        const change = {practiceId, rev, tables: [...tables]};
        if (tables.size > 0) enqueue({type: 'changed', tables: change.tables}, practiceId);
        await this.database.notify(db, change);
        written.push([change, cache]);
        return value;
      };
      const value = await work({db, now, enqueue, inPractice});
      await addToOutbox(db, now, queued);
      return value;
    }, of?.practiceId);

    for (const [change, cache] of written) this.committed(change, cache);
    for (const {consumer} of queued) this.emit('enqueued', consumer);
    return result;
  }

  private async open(
    id: string,
    rev: number,
    given: Pick<PracticeTransaction, 'db' | 'cache' | 'longRead' | 'writing'>,
  ): Promise<Scope> {
    const practice = await loadPractice(given.db, id, rev, given.cache);
    const key = (): Buffer => this.keyOf(practice);
    const {config, database, keys: serverKeys} = this;
    const transaction = {
      practice,
      key,
      config,
      serverKeys,
      now: this.clock(),
      expiringTables: database.catalog.expiring,
      ...given,
    };
    // The scopes that a long write already holds move on to this step.
    const earlier = given.writing?.longWrite?.scope?.transaction;
    return new Scope(earlier ? Object.assign(earlier, transaction) : transaction);
  }

  private committed(change: Change, cache: CacheEntries): void {
    this.cache.keep(change.practiceId, change.rev, cache);
    this.emit('changed', change);
  }
}
