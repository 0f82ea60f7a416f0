import type {Updateable} from 'kysely';
import {openField, sealField, type Opened, type Sealed} from '#server/adapters/crypto/seal';
import type {Event} from '#server/core/events';
import {PracticeQueries, type NewRow} from './practiceQueries';
import type {PracticeTable, Row, Tables} from './tables';

/** Stands for any table, since the real name is only known at run time. */
type AnyTable = 'cards';

/** All that a feature has of one practice, in one transaction: its rows, its key and its events. */
export class Scope extends PracticeQueries {
  /** Rises with every write to the practice, so it also orders rows made in the same millisecond. */
  get rev(): number {
    return this.practice.rev;
  }

  async findRow<Table extends PracticeTable>(table: Table, id: string): Promise<Row<Table> | undefined> {
    const row = await this.from(table as AnyTable)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return row as Row<Table> | undefined;
  }

  async rowsOfDevice<Table extends PracticeTable>(table: Table, deviceRef: string): Promise<Row<Table>[]> {
    return (await this.from(table as AnyTable)
      .selectAll()
      .where('deviceRef', '=', deviceRef)
      .execute()) as Row<Table>[];
  }

  async insertRow<Table extends PracticeTable>(table: Table, row: NewRow<Table>): Promise<void> {
    await this.insert(table, row).execute();
  }

  async updateRow<Table extends PracticeTable>(
    table: Table,
    id: string,
    changes: Updateable<Tables[Table]>,
  ): Promise<void> {
    await this.update(table as AnyTable)
      .set(changes as object)
      .where('id', '=', id)
      .execute();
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

  /** The same transaction, noting its reads apart. */
  fork(): Scope {
    return new Scope(this.transaction);
  }
}
