// Plain SQL for what nearly every request runs: building such a query with Kysely takes longer than running it.
import {CompiledQuery, type Insertable} from 'kysely';
import type {Db, Tables} from './tables';

/** Each `?` takes the next value. The text must hold nothing that a user sent. */
export const run = async <Row>(db: Db, text: string, values: unknown[]): Promise<Row[]> =>
  (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;

export const placeholders = (count: number): string => `(?${', ?'.repeat(count - 1)})`;

/** The quoted names of the fields that are given, and their values. */
export function columnsOf(fields: object): [names: string[], values: unknown[]] {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return [given.map(([name]) => `"${name}"`), given.map(([, value]) => value as unknown)];
}

export function insertion(table: keyof Tables, row: object): [text: string, values: unknown[]] {
  const [names, values] = columnsOf(row);
  return [`insert into "${table}" (${names.join(', ')}) values ${placeholders(names.length)}`, values];
}

export const insertRow = <Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<unknown> => run(db, ...insertion(table, row));
