import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {Insertable} from 'kysely';
import {LRUCache} from 'lru-cache';
import {MINUTE, RETENTION, type Instant} from '../../src/common/domain/time';
import type {ServerKeys} from '../adapters/crypto/serverKeys';
import type {Change, Database} from '../adapters/database/database';
import {prepared, preparedByTable} from '../adapters/database/prepared';
import type {Db, PracticeRow, PracticeTable, Tables} from '../adapters/database/tables';
import type {Clock} from './clock';
import type {Event} from './events';
import type {Consumer, Listeners} from './feature';
import {forgetTables, Memory, type Memos, type Revision} from './memory';
import {found} from './refusal';
import {NOT_IN_MEMORY, Scope, type Sitting} from './scope';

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

const OUTBOX_ROWS_AT_ONCE = 500;

const selectPractice = prepared((db, id: string) => db.selectFrom('practices').selectAll().where('id', '=', id));

/** Raising the revision takes the practice's row lock, on both databases. */
const lockPractice = prepared((db, id: string) =>
  db
    .updateTable('practices')
    .set(eb => ({rev: eb('rev', '+', 1)}))
    .where('id', '=', id)
    .returningAll(),
);

const addToOutbox = prepared((db, rows: Insertable<Tables['outbox']>[]) => db.insertInto('outbox').values(rows));

const selectOwner = preparedByTable((table: 'members') =>
  prepared((db, id: string) => db.selectFrom(table).select('practiceId').where('id', '=', id)),
);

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
  private readonly owners = new LRUCache<string, string>({max: 50_000});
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
    return this.database.read(async db => {
      const practice = found((await selectPractice(db, practiceId))[0]);
      return work(new Scope(this.sitting(db, practice, this.memory.at(practiceId, practice.rev))));
    });
  }

  /**
   * Like `read`, but opens no transaction where what is remembered is enough and its revision is still the latest.
   * `work` may be started twice, and must let every error through.
   */
  async recall<T>(practiceId: string, work: (scope: Scope) => T | Promise<T>): Promise<T> {
    if (!this.database.remote) return this.read(practiceId, work);
    const practice = found((await selectPractice(this.database.db, practiceId))[0]);
    try {
      return await work(new Scope(this.sitting(undefined, practice, this.memory.at(practiceId, practice.rev))));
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
    const queued: {consumer: string; event: Event; practiceId: string | null}[] = [];
    const enqueue: Transaction['enqueue'] = (event, practiceId) => {
      for (const {name, events} of this.consumers) {
        if (events.includes(event.type)) queued.push({consumer: name, event, practiceId: practiceId ?? null});
      }
    };

    const result = await this.database.write(async db => {
      const now = this.clock();
      const earlier = this.uncommitted.get(db) ?? new Map<string, Revision>();
      this.uncommitted.set(db, earlier);
      const inPractice: Transaction['inPractice'] = async (practiceId, scopedWork) => {
        const touched = new Set<string>();
        const practice = found((await lockPractice(db, practiceId))[0]);
        const memos = this.memory.before(practiceId, practice.rev, earlier.get(practiceId));
        const sitting = this.sitting(db, practice, memos);
        const emit = async (scope: Scope, event: Event): Promise<void> => {
          for (const listeners of this.featureListeners) await listeners[event.type]?.(scope, event as never);
          enqueue(event, practiceId);
        };
        const value = await scopedWork(new Scope({...sitting, writing: {touched, emit}}));
        const change = {practiceId, rev: practice.rev, tables: [...touched]};
        if (touched.size > 0) enqueue({type: 'changed', tables: change.tables}, practiceId);
        await this.database.announce(db, change);
        written.push([change, memos]);
        return value;
      };
      const value = await work({db, now, enqueue, inPractice});
      for (let first = 0; first < queued.length; first += OUTBOX_ROWS_AT_ONCE) {
        const rows = queued
          .slice(first, first + OUTBOX_ROWS_AT_ONCE)
          .map(row => ({
            ...row,
            id: randomUUID(),
            event: JSON.stringify(row.event),
            attempts: 0,
            createdAt: now,
            dueAt: now,
            expiresAt: now + RETENTION,
          }));
        await addToOutbox(db, rows);
      }
      for (const [{practiceId, rev}, memos] of written) earlier.set(practiceId, {rev, memos});
      return value;
    });

    for (const [change, memos] of written) this.committed(change, memos);
    for (const {consumer} of queued) this.emit('enqueued', consumer);
    return result;
  }

  /** The practice that a row belongs to, which never changes. */
  async ownerOf(table: PracticeTable | 'practices', id: string): Promise<string> {
    if (table === 'practices') return id;
    return this.owner(`${table}/${id}`, async db => (await selectOwner(table as 'members')(db, id))[0]);
  }

  practiceWithCode(code: string): Promise<string> {
    return this.owner(code, db =>
      db.selectFrom('practices').select('id as practiceId').where('code', '=', code).executeTakeFirst(),
    );
  }

  /** Most of those rows are gone after a day, and the others are quickly found again. */
  forgetOwners(): void {
    this.owners.clear();
  }

  private async owner(key: string, look: (db: Db) => Promise<{practiceId: string} | undefined>): Promise<string> {
    const known = this.owners.get(key);
    if (known) return known;
    const {practiceId} = found(await look(this.database.db));
    this.owners.set(key, practiceId);
    return practiceId;
  }

  private sitting(db: Db | undefined, practice: PracticeRow, memos: Memos): Sitting {
    const key = (): Buffer => this.practiceKeys.memo(practice.id, {context: practice});
    return {db, practice, memos, key, now: this.clock(), expiringTables: this.database.catalog.expiring};
  }

  private committed(change: Change, memos: Memos): void {
    this.memory.keep(change.practiceId, change.rev, memos);
    this.emit('changed', change);
  }
}
