import type {Updateable} from 'kysely';
import {openField, sealField, type Opened, type Sealed} from '../adapters/crypto/seal';
import {preparedByTable} from '../adapters/database/prepared';
import type {PracticeTable, Row, Tables} from '../adapters/database/tables';
import type {Event} from './events';
import {MOST_MEMOS} from './memory';
import {PracticeQueries, type NewRow} from './practiceQueries';
import {preparedInPractice} from './preparedInPractice';
import {writingIn} from './sitting';

/** Stands for any table, since the real name is only known at run time. */
type AnyTable = 'cards';

const selectRow = preparedByTable((table: AnyTable) =>
  preparedInPractice((scope, id: string) => scope.from(table).selectAll().where('id', '=', id)),
);

const selectOfDevice = preparedByTable((table: AnyTable) =>
  preparedInPractice((scope, deviceRef: string) => scope.from(table).selectAll().where('deviceRef', '=', deviceRef)),
);

const insertRow = preparedByTable((table: AnyTable) =>
  preparedInPractice((scope, row: NewRow<AnyTable>) => scope.insert(table, row)),
);

const updateRow = preparedByTable((table: AnyTable) =>
  preparedInPractice((scope, {id, changes}: {id: string; changes: object}) =>
    scope.update(table).set(changes).where('id', '=', id),
  ),
);

/** All that a feature has of one practice, in one transaction: its rows, its key, its memory and its events. */
export class Scope extends PracticeQueries {
  /** Rises with every write to the practice, so it also orders rows made in the same millisecond. */
  get rev(): number {
    return this.practice.rev;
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
    return writingIn(this.sitting).emit(event);
  }

  /** The same transaction, noting its reads apart. */
  fork(): Scope {
    return new Scope(this.sitting);
  }

  /** For queries that keep to one device's rows by themselves. Other patients' views are then not rebuilt for them. */
  onlyFor(deviceRef: string | undefined): Scope {
    return new Scope(this.sitting, this.tablesRead, deviceRef);
  }
}
