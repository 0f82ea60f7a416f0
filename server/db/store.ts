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
import type {Change, Database, LongWrite} from './database';
import {EventRouter} from './eventRouter';
import {FirstTry, TooLong} from './firstTry';
import {LongRead} from './longRead';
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

/** In milliseconds. A usual list is over within its first batch. */
const LONGEST_BATCH = {first: 12, later: 8};

type Work<T> = (transaction: Transaction) => Promise<T>;
/** Gives a write its connection, and commits it. */
type Begin = <T>(work: (db: Db, longWrite?: LongWrite) => Promise<T>) => Promise<T>;

interface Signals {
  /** A write was committed, in this process or another. */
  changed: [change: Change];
  /** Changes of other processes may have been missed. */
  resync: [];
  enqueued: [consumerName: string];
}

/** Takes back a transaction that met a practice between two steps of a long write. */
class PracticeLocked extends Error {
  constructor(readonly untilFree: Promise<unknown>) {
    super('practice locked');
    // It may fail before the transaction has ended and anybody waits for it.
    untilFree.catch(() => {});
  }
}

async function onceUnlocked<T>(attempt: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof PracticeLocked)) throw error;
      await error.untilFree;
    }
  }
}

/** Opens every transaction, and tells the process what was committed. */
export class Store extends EventEmitter<Signals> {
  readonly events = new EventRouter();
  private readonly cache = new PracticeCache();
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
    return onceUnlocked(() =>
      this.database.read(async (db, pauses = new LongRead(letOthersRun)) => {
        this.stopIfLocked(practiceId);
        const rev = await readRevision(db, practiceId);
        return work(await this.open(practiceId, rev, {db, cache: this.cache.forRead(practiceId, rev), pauses}));
      }, lane),
    );
  }

  /** Writes to one practice run one after another, across processes, so a count that was read stays true. */
  async write<T>(practiceId: string, work: (scope: Scope) => Promise<T>): Promise<T> {
    const {database} = this;
    const {longWrites} = database;
    const firstTry = longWrites && new FirstTry();
    const whole: Work<T> = ({inPractice}) => {
      firstTry?.begin();
      return inPractice(practiceId, work);
    };
    try {
      return await onceUnlocked(() => this.commit(whole, run => database.write(run, practiceId), firstTry));
    } catch (error) {
      if (!(longWrites && error instanceof TooLong)) throw error;
      return this.commit(whole, run => longWrites.run(practiceId, run));
    }
  }

  /** For items that do not depend on each other. On SQLite, those that are done in a short while share a write. */
  async writeEach<Item>(
    practiceId: string,
    items: readonly Item[],
    work: (scope: Scope, item: Item) => Promise<void>,
  ): Promise<void> {
    const batchFrom = (first: number): Promise<number> =>
      this.write(practiceId, async scope => {
        const longest = this.database.locksRows ? Infinity : LONGEST_BATCH[first === 0 ? 'first' : 'later'];
        const endsAt = performance.now() + longest;
        let next = first;
        do await work(scope, items[next++] as Item);
        while (next < items.length && performance.now() < endsAt);
        return next;
      });
    for (let done = 0; done < items.length;)
      done = await (done > 0 ? throttled(this.database, () => batchFrom(done)) : batchFrom(0));
  }

  transaction<T>(work: Work<T>): Promise<T> {
    return onceUnlocked(() => this.commit(work, run => this.database.write(run)));
  }

  private stopIfLocked(practiceId: string): void {
    const untilFree = this.database.longWrites?.untilWhole(practiceId);
    if (untilFree) throw new PracticeLocked(untilFree);
  }

  private async commit<T>(work: Work<T>, begin: Begin, firstTry?: FirstTry): Promise<T> {
    const written: [Change, CacheEntries][] = [];
    const queued: Queued[] = [];
    const queue = (consumers: Consumer[], event: Event, practiceId: string | null): void =>
      void queued.push(...consumers.map(({name}) => ({consumer: name, event, practiceId})));
    const enqueue: Transaction['enqueue'] = (event, practiceId) =>
      queue(this.events.consumersOf(event), event, practiceId ?? null);

    const result = await begin(async (db, longWrite) => {
      const now = this.clock();
      const pauses = longWrite ?? firstTry;
      const inPractice: Transaction['inPractice'] = async (practiceId, scopedWork) => {
        if (!longWrite) this.stopIfLocked(practiceId);
        const rev = await raiseRevision(db, practiceId);
        const cache = this.cache.forWrite(practiceId, rev);
        const tables = new Set<string>();
        const emit = async (event: Event): Promise<void> =>
          queue(await this.events.raise(scope, event), event, practiceId);
        const scope = await this.open(practiceId, rev, {db, cache, pauses, writing: {tables, emit, enqueue}});
        const value = await scopedWork(scope);
        const change = {practiceId, rev, tables: [...tables]};
        if (tables.size > 0) enqueue({type: 'changed', tables: change.tables}, practiceId);
        await this.database.notify(db, change);
        written.push([change, cache]);
        return value;
      };
      const value = await work({db, now, enqueue, inPractice});
      await addToOutbox(db, now, queued, longWrite?.mark);
      return value;
    });

    for (const [change, cache] of written) this.committed(change, cache);
    for (const {consumer} of queued) this.emit('enqueued', consumer);
    return result;
  }

  private async open(
    id: string,
    rev: number,
    given: Pick<PracticeTransaction, 'db' | 'cache' | 'pauses' | 'writing'>,
  ): Promise<Scope> {
    const practice = await loadPractice(given.db, id, rev, given.cache);
    const key = (): Buffer => this.keyOf(practice);
    const {config, database, keys: serverKeys} = this;
    return new Scope({
      practice,
      key,
      config,
      serverKeys,
      now: this.clock(),
      expiringTables: database.catalog.expiring,
      ...given,
    });
  }

  private committed(change: Change, cache: CacheEntries): void {
    this.cache.keep(change.practiceId, change.rev, cache);
    this.emit('changed', change);
  }
}
