import type {
  Compilable,
  DeleteQueryBuilder,
  DeleteResult,
  Insertable,
  InsertQueryBuilder,
  InsertResult,
  SelectQueryBuilder,
  Updateable,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type {Instant} from '../../src/common/domain/time';
import {openField, sealField, type Opened, type Sealed} from '../adapters/crypto/seal';
import {preparedByTable, Statement} from '../adapters/database/prepared';
import type {Db, PracticeRow, PracticeTable, Row, Tables} from '../adapters/database/tables';
import type {Event} from './events';
import {isWholeTable, readMarks, writeMarks} from './marks';
import {forgetTables, MOST_MEMOS, type Memos} from './memory';

/** What all scopes of one transaction share. */
export interface Sitting {
  /** Missing while a read is tried from memory alone. */
  db: Db | undefined;
  now: Instant;
  practice: PracticeRow;
  key: () => Buffer;
  expiringTables: ReadonlySet<string>;
  memos: Memos;
  /** Missing in a read. */
  writing?: {touched: Set<string>; emit: (scope: Scope, event: Event) => Promise<void>};
}

/** Thrown at the first query of a read that has no transaction. */
export const NOT_IN_MEMORY = new Error('Not in memory');

export type NewRow<Table extends PracticeTable> = Omit<Insertable<Tables[Table]>, 'practiceId'>;
type Select<Table extends PracticeTable> = SelectQueryBuilder<Tables, Table, object>;

/** Stands for any table, since the real name is only known at run time. */
type AnyTable = 'cards';

/** Kysely cannot type a query on a table that is itself a type parameter, so these are built untyped and cast. */
interface Narrowable {
  where(column: string, operator: string, value: unknown): Narrowable;
}
interface UntypedDb {
  selectFrom(table: string): Narrowable;
  updateTable(table: string): Narrowable;
  deleteFrom(table: string): Narrowable;
  insertInto(table: string): {values(rows: object[]): unknown};
}

/**
 * One practice's data, in one transaction. Its queries see only that practice's unexpired rows.
 * It notes the tables that were read and written, which is all that live updates need.
 */
export class Scope {
  constructor(
    private readonly sitting: Sitting,
    readonly tablesRead = new Set<string>(['practices']),
    private readonly deviceRef?: string,
  ) {}

  /** `prepared` for a query on a scope. In `build`, the practice has only its id, and that and `now` are blanks too. */
  static prepared<Values, Result>(
    build: (scope: Scope, values: Values) => Compilable<Result>,
  ): (scope: Scope, values: Values) => Promise<Result[]> {
    const statement = new Statement();
    const [read, touched] = [new Set<string>(), new Set<string>()];
    return async (scope, values) => {
      const query = statement.bind(scope.shared, {id: scope.practice.id, now: scope.now, values}, blanks => {
        const standIn = new Scope({
          ...scope.sitting,
          memos: new Map(),
          now: blanks.now,
          practice: {id: blanks.id} as PracticeRow,
          writing: scope.sitting.writing && {...scope.writing, touched},
        });
        const built = build(standIn, blanks.values);
        for (const table of standIn.tablesRead) if (table !== 'practices') read.add(table);
        return built;
      });
      for (const table of read) scope.noteRead(table);
      for (const table of touched) if (isWholeTable(table)) scope.touch(table as keyof Tables);
      return (await scope.shared.executeQuery(query)).rows;
    };
  }

  get now(): Instant {
    return this.sitting.now;
  }

  get practice(): PracticeRow {
    return this.sitting.practice;
  }

  /** Rises with every write to the practice, so it also orders rows made in the same millisecond. */
  get rev(): number {
    return this.sitting.practice.rev;
  }

  /** The same transaction, for the tables that belong to no practice. */
  get shared(): Db {
    if (!this.sitting.db) throw NOT_IN_MEMORY;
    return this.sitting.db;
  }

  /** To join a second table, join `scope.from(other).selectAll().as(name)`, so that it is filtered and noted too. */
  from<Table extends PracticeTable>(table: Table): Select<Table> {
    this.noteRead(table);
    return this.narrow(this.untyped.selectFrom(table), table, '>') as Select<Table>;
  }

  /** The rows that the sweep is about to delete. */
  expired<Table extends PracticeTable>(table: Table): Select<Table> {
    return this.narrow(this.untyped.selectFrom(table), table, '<=') as Select<Table>;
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

  async findRow<Table extends PracticeTable>(table: Table, id: string): Promise<Row<Table> | undefined> {
    return (await selectRow(table as AnyTable)(this, id))[0] as Row<Table> | undefined;
  }

  async rowsOfDevice<Table extends PracticeTable>(table: Table, deviceRef: string): Promise<Row<Table>[]> {
    return (await selectOfDevice(table as AnyTable)(this.onlyFor(deviceRef), deviceRef)) as Row<Table>[];
  }

  async insertRow<Table extends PracticeTable>(table: Table, row: NewRow<Table>): Promise<void> {
    const {deviceRef} = row as {deviceRef?: string | null};
    await insertRow(table as AnyTable)(this.onlyFor(deviceRef ?? undefined), row as NewRow<AnyTable>);
  }

  async updateRow<Table extends PracticeTable>(
    table: Table,
    id: string,
    changes: Updateable<Tables[Table]>,
  ): Promise<void> {
    await updateRow(table as AnyTable)(this, {id, changes});
  }

  async updatePractice(changes: Updateable<Tables['practices']>): Promise<void> {
    this.touch('practices');
    this.sitting.practice = await this.shared
      .updateTable('practices')
      .set({...changes, rev: this.rev})
      .where('id', '=', this.practice.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Encrypts a value under the practice's key, bound to its row and field. */
  seal<Value>(rowId: string, field: string, value: Value): Sealed<Value> {
    return sealField(this.sitting.key(), rowId, field, value);
  }

  open<Holder extends {id: string}, Field extends keyof Holder & string>(
    row: Holder,
    field: Field,
  ): Opened<Holder[Field]> {
    return openField(this.sitting.key(), row, field);
  }

  /**
   * Loads once and keeps the result, across requests, until one of the tables that `load` read is written.
   * The result is shared, so never change it. The clock is not watched: put the day or minute into the key,
   * and drop expired rows afterwards.
   */
  async remember<Value>(key: string, load: (scope: Scope) => Promise<Value>): Promise<Value> {
    const {memos} = this.sitting;
    let memo = memos.get(key);
    if (!memo) {
      const loader = this.fork();
      memo = {value: await load(loader), tables: loader.tablesRead};
      if (memos.size >= MOST_MEMOS) memos.clear();
      memos.set(key, memo);
    }
    for (const table of memo.tables) this.tablesRead.add(table);
    return memo.value as Value;
  }

  /** Runs the event's listeners now, and puts it into the outbox for its consumers. */
  emit(event: Event): Promise<void> {
    return this.writing.emit(this, event);
  }

  /** Marks a table as written. `insert`, `update` and `delete` do so themselves. */
  touch(table: keyof Tables): void {
    const marks = writeMarks(table, this.deviceRef);
    for (const mark of marks) this.writing.touched.add(mark);
    forgetTables(this.sitting.memos, marks);
  }

  /** The same transaction, noting its reads apart. */
  fork(): Scope {
    return new Scope(this.sitting);
  }

  /** For queries that keep to one device's rows by themselves. Other patients' views are then not rebuilt for them. */
  onlyFor(deviceRef: string | undefined): Scope {
    return new Scope(this.sitting, this.tablesRead, deviceRef);
  }

  private noteRead(table: string): void {
    for (const mark of readMarks(table, this.deviceRef)) this.tablesRead.add(mark);
  }

  private get writing(): NonNullable<Sitting['writing']> {
    if (!this.sitting.writing) throw new Error('A read may not write');
    return this.sitting.writing;
  }

  private get untyped(): UntypedDb {
    return this.shared as unknown as UntypedDb;
  }

  private narrow(query: Narrowable, table: string, expiry?: '>' | '<='): unknown {
    const owned = query.where(`${table}.practiceId`, '=', this.practice.id);
    const expires = expiry && this.sitting.expiringTables.has(table);
    return expires ? owned.where(`${table}.expiresAt`, expiry, this.now) : owned;
  }
}

const selectRow = preparedByTable((table: AnyTable) =>
  Scope.prepared((scope, id: string) => scope.from(table).selectAll().where('id', '=', id)),
);

const selectOfDevice = preparedByTable((table: AnyTable) =>
  Scope.prepared((scope, deviceRef: string) => scope.from(table).selectAll().where('deviceRef', '=', deviceRef)),
);

const insertRow = preparedByTable((table: AnyTable) =>
  Scope.prepared((scope, row: NewRow<AnyTable>) => scope.insert(table, row)),
);

const updateRow = preparedByTable((table: AnyTable) =>
  Scope.prepared((scope, {id, changes}: {id: string; changes: object}) =>
    scope.update(table).set(changes).where('id', '=', id),
  ),
);
