import {EventEmitter} from 'node:events';
import {LRUCache} from 'lru-cache';
import {MINUTE, type Instant} from '../../src/common/domain/time';
import type {ServerKeys} from '../adapters/crypto/serverKeys';
import type {Change, Database} from '../adapters/database/database';
import {prepared} from '../adapters/database/prepared';
import type {Db, PracticeRow} from '../adapters/database/tables';
import type {Clock} from './clock';
import type {Event} from './events';
import type {Consumer, Listeners} from './feature';
import {forgetTables, Memory, type Memos, type Revision} from './memory';
import {addToOutbox, type Queued} from './outboxRows';
import {found} from './refusal';
import {raiseRevision, readRevision, sharedRevisionReader} from './revisions';
import {Scope} from './scope';
import {NOT_IN_MEMORY, type Sitting} from './sitting';

/** A write to what belongs to no practice: accounts, sessions, the list of practices. */
export interface Transaction {
  db: Db;
  now: Instant;
  /** Puts the event into the outbox. */
  enqueue: (event: Event, practiceId?: string) => void;
  /** Goes on inside one practice, still in this transaction. */
  inPractice: <T>(practiceId: string, work: (scope: Scope) => Promise<T>) => Promise<T>;
}

interface Signals {
  /** A write was committed, in this process or another. */
  changed: [change: Change];
  /** Changes of other processes may have been missed. */
  resync: [];
  enqueued: [consumerName: string];
}

const selectPractice = prepared((db, id: string) => db.selectFrom('practices').selectAll().where('id', '=', id));

/** Remembered like any other result. Only its revision changes with every write. */
async function loadPractice(db: Db | undefined, id: string, {rev, memos}: Revision): Promise<PracticeRow> {
  if (!memos.has('practice')) {
    if (!db) throw NOT_IN_MEMORY;
    memos.set('practice', {value: found((await selectPractice(db, id))[0]), tables: new Set(['practices'])});
  }
  return {...(memos.get('practice')?.value as PracticeRow), rev};
}

/** Opens every transaction, and tells the process what was committed. */
export class Store extends EventEmitter<Signals> {
  private readonly memory = new Memory();
  /** Not for long, so that a deleted practice's key leaves memory too. */
  private readonly practiceKeys = new LRUCache<string, Buffer, PracticeRow>({
    max: 5000,
    ttl: 5 * MINUTE,
    ttlAutopurge: true,
    memoMethod: (_id, _old, {context}) => this.keys.unwrapPracticeKey(context),
  });
  private readonly latestRevision: (practiceId: string) => Promise<number>;
  /** By transaction and practice: what the last write knew, while it waits for a commit that it shares. */
  private readonly uncommitted = new WeakMap<Db, Map<string, Revision>>();
  private featureListeners: Listeners[] = [];
  private consumers: Consumer[] = [];

  constructor(
    private readonly database: Database,
    private readonly keys: ServerKeys,
    private readonly clock: Clock,
  ) {
    super();
    this.latestRevision = sharedRevisionReader(database.db);
  }

  wire(listeners: Listeners[], consumers: Consumer[]): void {
    this.featureListeners = listeners;
    this.consumers = consumers;
  }

  /** Starts hearing of other processes' writes. */
  follow(): Promise<void> {
    return this.database.listen(
      change => {
        const memos = this.memory.before(change.practiceId, change.rev);
        forgetTables(memos, change.tables);
        this.committed(change, memos);
      },
      () => {
        this.memory.clear();
        this.emit('resync');
      },
    );
  }

  /** One consistent view of a practice. */
  read<T>(practiceId: string, work: (scope: Scope) => T | Promise<T>): Promise<T> {
    return this.database.read(async db => work(await this.reading(db, practiceId, await readRevision(db, practiceId))));
  }

  /**
   * Like `read`, but opens no transaction where what is remembered is enough and its revision is still the latest.
   * `work` may be started twice, and must let every error through.
   */
  async recall<T>(practiceId: string, work: (scope: Scope) => T | Promise<T>): Promise<T> {
    const rev = await this.latestRevision(practiceId);
    try {
      return await work(await this.reading(undefined, practiceId, rev));
    } catch (error) {
      if (error !== NOT_IN_MEMORY) throw error;
      return this.read(practiceId, work);
    }
  }

  /** Writes to one practice run one after another, across processes, so a count that was read stays true. */
  write<T>(practiceId: string, work: (scope: Scope) => Promise<T>): Promise<T> {
    return this.transaction(transaction => transaction.inPractice(practiceId, work));
  }

  async transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const written: [Change, Memos][] = [];
    const queued: Queued[] = [];
    const enqueue: Transaction['enqueue'] = (event, practiceId) => {
      for (const {name} of this.consumersOf(event))
        queued.push({consumer: name, event, practiceId: practiceId ?? null});
    };

    const result = await this.database.write(async db => {
      const now = this.clock();
      const earlier = this.uncommitted.get(db) ?? new Map<string, Revision>();
      this.uncommitted.set(db, earlier);
      const inPractice: Transaction['inPractice'] = async (practiceId, scopedWork) => {
        const touched = new Set<string>();
        const rev = await raiseRevision(db, practiceId);
        const memos = this.memory.before(practiceId, rev, earlier.get(practiceId));
        const emit = async (event: Event): Promise<void> => {
          for (const listeners of this.featureListeners) await listeners[event.type]?.(scope, event as never);
          for (const {name, wants} of this.consumersOf(event)) {
            if (!wants || (await wants(scope, event))) queued.push({consumer: name, event, practiceId});
          }
        };
        const sitting = await this.sitting(db, practiceId, {rev, memos});
        const scope = new Scope({...sitting, writing: {touched, emit}});
        const value = await scopedWork(scope);
        const change = {practiceId, rev, tables: [...touched]};
        if (touched.size > 0) enqueue({type: 'changed', tables: change.tables}, practiceId);
        await this.database.announce(db, change);
        written.push([change, memos]);
        return value;
      };
      const value = await work({db, now, enqueue, inPractice});
      await addToOutbox(db, now, queued);
      for (const [{practiceId, rev}, memos] of written) earlier.set(practiceId, {rev, memos});
      return value;
    });

    for (const [change, memos] of written) this.committed(change, memos);
    for (const {consumer} of queued) this.emit('enqueued', consumer);
    return result;
  }

  private consumersOf({type}: Event): Consumer[] {
    return this.consumers.filter(({events}) => events.includes(type));
  }

  private async reading(db: Db | undefined, practiceId: string, rev: number): Promise<Scope> {
    return new Scope(await this.sitting(db, practiceId, {rev, memos: this.memory.at(practiceId, rev)}));
  }

  private async sitting(db: Db | undefined, practiceId: string, revision: Revision): Promise<Sitting> {
    const practice = await loadPractice(db, practiceId, revision);
    const key = (): Buffer => this.practiceKeys.memo(practiceId, {context: practice});
    return {
      db,
      practice,
      key,
      memos: revision.memos,
      now: this.clock(),
      expiringTables: this.database.catalog.expiring,
    };
  }

  private committed(change: Change, memos: Memos): void {
    this.memory.keep(change.practiceId, change.rev, memos);
    this.emit('changed', change);
  }
}
