import type {
  DeleteQueryBuilder,
  DeleteResult,
  Expression,
  Insertable,
  InsertQueryBuilder,
  InsertResult,
  KyselyPlugin,
  PluginTransformQueryArgs,
  PluginTransformResultArgs,
  QueryResult,
  RootOperationNode,
  SelectQueryBuilder,
  SqlBool,
  UnknownRow,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type {Instant} from '#common/domain/time';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {Config} from '#server/config';
import type {Event} from '#server/core/events';
import {evictTables, type CacheEntries} from './cache';
import type {LongRead} from './longRead';
import type {Db, PracticeRow, PracticeTable, Tables} from './tables';
import {expiredBy, unexpired} from './unexpired';

export type NewRow<Table extends PracticeTable> = Omit<Insertable<Tables[Table]>, 'practiceId'>;
type Select<Table extends PracticeTable> = SelectQueryBuilder<Tables, Table, object>;

/** What all scopes of one transaction share. */
export interface PracticeTransaction {
  db: Db;
  now: Instant;
  config: Config;
  serverKeys: ServerKeys;
  practice: PracticeRow;
  key: () => Buffer;
  expiringTables: ReadonlySet<string>;
  cache: CacheEntries;
  /** Missing where nobody waits for it, or where it has to be one transaction. */
  pauses?: Pick<LongRead, 'pauseIfDue'>;
  /** Missing in a read. */
  writing?: {
    tables: Set<string>;
    emit: (event: Event) => Promise<void>;
    /** Puts an event into the outbox that outlives the practice. */
    enqueue: (event: Event) => void;
  };
}

/** What a result was made from, which tells live views and the cache when it is out of date. */
export class Reads implements KyselyPlugin {
  readonly tables = new Set<string>(['practices']);

  constructor(public validUntil: Instant = Infinity) {}

  add(tables: Iterable<string>, validUntil: Instant): void {
    for (const table of tables) this.tables.add(table);
    this.validUntil = Math.min(this.validUntil, validUntil);
  }

  addRows(rows: readonly object[]): void {
    for (const {expiresAt} of rows as {expiresAt?: unknown}[]) {
      if (typeof expiresAt === 'number' && expiresAt < this.validUntil) this.validUntil = expiresAt;
    }
  }

  transformQuery({node}: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  async transformResult({result}: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    this.addRows(result.rows);
    return result;
  }
}

/** Kysely cannot type a query on a table that is itself a type parameter, so these are built untyped and cast. */
interface Narrowable {
  where(column: string, operator: string, value: unknown): Narrowable;
  where(condition: Expression<SqlBool>): Narrowable;
}
interface UntypedDb {
  selectFrom(table: string): Narrowable;
  updateTable(table: string): Narrowable;
  deleteFrom(table: string): Narrowable;
  insertInto(table: string): {values(rows: object[]): unknown};
}

/**
 * Builds queries that see only one practice's unexpired rows.
 * It notes the tables that were read and written, which is all that live updates need.
 */
export class PracticeQueries {
  constructor(
    readonly transaction: PracticeTransaction,
    readonly reads = new Reads(),
  ) {}

  get now(): Instant {
    return this.transaction.now;
  }

  get practice(): PracticeRow {
    return this.transaction.practice;
  }

  get config(): Config {
    return this.transaction.config;
  }

  /** The same transaction, for the tables that belong to no practice. */
  get shared(): Db {
    return this.transaction.db;
  }

  /** To join a second table, join `scope.from(other).selectAll().as(name)`, so that it is filtered and noted too. */
  from<Table extends PracticeTable>(table: Table): Select<Table> {
    this.noteRead(table);
    return (this.narrow(this.untyped.selectFrom(table), table, '>') as Select<Table>).withPlugin(this.reads);
  }

  /** The rows that the sweep is about to delete. */
  expired<Table extends PracticeTable>(table: Table): Select<Table> {
    return this.narrow(this.untyped.selectFrom(table), table, '<=') as Select<Table>;
  }

  /** Those of an `expiring` event's rows that have not been renewed since. By id alone, which no other index can rival. */
  expiredAmong<Table extends PracticeTable>(table: Table, ids: readonly string[]): Select<Table> {
    return this.untyped.selectFrom(table).where('id', 'in', ids).where(expiredBy(this.now)) as Select<Table>;
  }

  insert<Table extends PracticeTable>(
    table: Table,
    rows: NewRow<Table> | readonly NewRow<Table>[],
  ): InsertQueryBuilder<Tables, Table, InsertResult> {
    this.touch(table);
    const owned = ([rows].flat() as object[]).map(row => ({...row, practiceId: this.practice.id}));
    return this.untyped.insertInto(table).values(owned) as InsertQueryBuilder<Tables, Table, InsertResult>;
  }

  update<Table extends PracticeTable>(table: Table): UpdateQueryBuilder<Tables, Table, Table, UpdateResult> {
    this.touch(table);
    const query = this.narrow(this.untyped.updateTable(table), table, '>');
    return query as UpdateQueryBuilder<Tables, Table, Table, UpdateResult>;
  }

  /** Reaches expired rows too. */
  delete<Table extends PracticeTable>(table: Table): DeleteQueryBuilder<Tables, Table, DeleteResult> {
    this.touch(table);
    return this.narrow(this.untyped.deleteFrom(table), table) as DeleteQueryBuilder<Tables, Table, DeleteResult>;
  }

  /**
   * For a loop that may take long. On SQLite, a write that has grown long is rolled back here and run again from its
   * start, in steps, so before this it must have changed nothing but the database.
   */
  async letOthersIn(): Promise<void> {
    await this.transaction.pauses?.pauseIfDue();
  }

  /** Like `map`, for a long list. */
  async mapInTurns<Item, Value>(items: readonly Item[], make: (item: Item, place: number) => Value): Promise<Value[]> {
    const values: Value[] = [];
    for (const item of items) if (values.push(make(item, values.length)) % 100 === 0) await this.letOthersIn();
    return values;
  }

  /** Marks a table as written. `insert`, `update` and `delete` do so themselves. */
  touch(table: keyof Tables): void {
    this.writing.tables.add(table);
    evictTables(this.transaction.cache, [table]);
  }

  /** Marks a table as read. `from` does so itself. */
  noteRead(table: keyof Tables): void {
    this.reads.tables.add(table);
  }

  protected get writing(): NonNullable<PracticeTransaction['writing']> {
    if (!this.transaction.writing) throw new Error('A read may not write');
    return this.transaction.writing;
  }

  private get untyped(): UntypedDb {
    return this.shared as unknown as UntypedDb;
  }

  private narrow(query: Narrowable, table: string, expiry?: '>' | '<='): unknown {
    const owned = query.where(`${table}.practiceId`, '=', this.practice.id);
    if (!expiry || !this.transaction.expiringTables.has(table)) return owned;
    return expiry === '>' ? owned.where(unexpired(this.now, table)) : owned.where(`${table}.expiresAt`, '<=', this.now);
  }
}
