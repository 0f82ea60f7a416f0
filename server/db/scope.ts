import type {SelectQueryBuilder, Updateable} from 'kysely';
import {openField, sealField, type Opened, type Sealed} from '#server/adapters/crypto/seal';
import type {Event} from '#server/core/events';
import {validEntry} from './cache';
import {PracticeQueries, Reads, type NewRow} from './practiceQueries';
import {columnsOf, insertion, insertionOfMany, run} from './statements';
import type {PracticeTable, Row, Tables} from './tables';

const ROWS_AT_ONCE = 400;

/** All that a feature has of one practice, in one transaction: its rows, its key and its events. */
export class Scope extends PracticeQueries {
  /** Rises with every write to the practice, so it also orders rows made in the same millisecond. */
  get rev(): number {
    return this.practice.rev;
  }

  async rowsWhere<Table extends PracticeTable, Column extends keyof Row<Table> & string>(
    table: Table,
    column: Column,
    value: NonNullable<Row<Table>[Column]>,
  ): Promise<Row<Table>[]> {
    this.noteRead(table);
    const [condition, values] = this.visible(table, column, value);
    const rows = await run<Row<Table>>(this.shared, `select * from "${table}" where ${condition}`, values);
    this.reads.addRows(rows);
    return rows;
  }

  async findRow<Table extends PracticeTable>(table: Table, id: string): Promise<Row<Table> | undefined> {
    return (await this.rowsWhere(table, 'id' as never, id as never))[0];
  }

  /** Every row, in no order. They are cached, and stay so through `insertRow` and `updateRow`. */
  async allRows<Table extends PracticeTable>(table: Table): Promise<readonly Row<Table>[]> {
    const rows = this.cachedRows(table) ?? this.cacheRows(table, await this.fork().loadAll(table));
    this.noteRead(table);
    this.reads.addRows(rows);
    return rows as Row<Table>[];
  }

  /** The rows of a query that may find thousands, in its order. `columns` must choose `id` too. */
  async fetchInTurns<Table extends PracticeTable, Found extends {id: string}>(
    table: Table,
    query: SelectQueryBuilder<Tables, Table, object>,
    columns: (query: SelectQueryBuilder<Tables, Table, object>) => SelectQueryBuilder<Tables, Table, Found>,
  ): Promise<Found[]> {
    const first = (await columns(query)
      .limit(eb => eb.lit(ROWS_AT_ONCE))
      .execute()) as Found[];
    if (first.length < ROWS_AT_ONCE) return first;
    const ids = ((await query.select('id' as never).execute()) as {id: string}[]).map(({id}) => id);
    const rows = new Map(first.map(row => [row.id, row]));
    for (const missing = ids.filter(id => !rows.has(id)); missing.length > 0;) {
      await this.letOthersIn();
      // By id alone, since with the practice in the query SQLite may walk all its rows.
      const some = this.shared.selectFrom(table as 'cards').where('id', 'in', missing.splice(0, ROWS_AT_ONCE));
      for (const row of (await columns(some as never).execute()) as Found[]) rows.set(row.id, row);
    }
    this.reads.addRows([...rows.values()]);
    return ids.flatMap(id => rows.get(id) ?? []);
  }

  insertRow<Table extends PracticeTable>(table: Table, row: NewRow<Table>): Promise<void> {
    return this.writeRow(table, ...insertion(table, Object.assign({}, row, {practiceId: this.practice.id})));
  }

  /** In one statement, for up to some hundred rows. */
  async insertRows<Table extends PracticeTable>(table: Table, rows: readonly NewRow<Table>[]): Promise<void> {
    this.touch(table);
    const owned = rows.map(row => Object.assign({}, row, {practiceId: this.practice.id}));
    if (owned.length > 0) await run(this.shared, ...insertionOfMany(table, owned));
  }

  updateRow<Table extends PracticeTable>(table: Table, id: string, changes: Updateable<Tables[Table]>): Promise<void> {
    const [names, values] = columnsOf(changes);
    const [condition, bounds] = this.visible(table, 'id', id);
    return this.writeRow(
      table,
      `update "${table}" set ${names.map(name => `${name} = ?`).join(', ')} where ${condition}`,
      [...values, ...bounds],
    );
  }

  async updatePractice(changes: Updateable<Tables['practices']>): Promise<void> {
    this.touch('practices');
    this.transaction.practice = await this.shared
      .updateTable('practices')
      .set({...changes, rev: this.rev})
      .where('id', '=', this.practice.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Encrypts a value under the practice's key, bound to its row and field. */
  seal<Value>(rowId: string, field: string, value: Value): Sealed<Value> {
    return sealField(this.transaction.key(), rowId, field, value);
  }

  open<Holder extends {id: string}, Field extends keyof Holder & string>(
    row: Holder,
    field: Field,
  ): Opened<Holder[Field]> {
    return openField(this.transaction.key(), row, field);
  }

  /** Runs the event's listeners now, and puts it into the outbox for its consumers. */
  emit(event: Event): Promise<void> {
    return this.writing.emit(event);
  }

  /** Puts an event into the outbox that is delivered even if the practice is gone by then. */
  enqueue(event: Event): void {
    this.writing.enqueue(event);
  }

  /** The same transaction, noting its reads apart. */
  fork(): Scope {
    return new Scope(this.transaction);
  }

  private loadAll(table: PracticeTable): Promise<object[]> {
    // It stands for any table with an id.
    return this.fetchInTurns(table as 'cards', this.from(table as 'cards'), rows => rows.selectAll());
  }

  private cachedRows(table: PracticeTable): object[] | undefined {
    return validEntry(this.transaction.cache, table, this.now)?.value as object[] | undefined;
  }

  private cacheRows(table: PracticeTable, rows: object[]): object[] {
    const reads = new Reads();
    reads.addRows(rows);
    this.transaction.cache.set(table, {value: rows, tables: new Set([table]), from: this.now, until: reads.validUntil});
    return rows;
  }

  private async writeRow(table: PracticeTable, text: string, values: unknown[]): Promise<void> {
    const before = this.cachedRows(table) as {id: string}[] | undefined;
    this.touch(table);
    const [written] = await run<{id: string}>(this.shared, before ? `${text} returning *` : text, values);
    if (before && written) this.cacheRows(table, [...before.filter(({id}) => id !== written.id), written]);
  }

  /** The rows that `from` would see, with this value. The zero is explained at `unexpired`. */
  private visible(table: PracticeTable, column: string, value: unknown): [condition: string, values: unknown[]] {
    const owned = `"practiceId" = ? and "${column}" = ?`;
    return this.transaction.expiringTables.has(table)
      ? [`${owned} and "expiresAt" + 0 > ?`, [this.practice.id, value, this.now]]
      : [owned, [this.practice.id, value]];
  }
}
