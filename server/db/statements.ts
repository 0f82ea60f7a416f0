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

/** A field that only some of the rows have is null in the others. */
export function insertionOfMany(table: keyof Tables, rows: readonly object[]): [text: string, values: unknown[]] {
  const names = new Set<string>();
  for (const row of rows) for (const name in row) names.add(name);
  const values: unknown[] = [];
  for (const row of rows as Record<string, unknown>[]) for (const name of names) values.push(row[name] ?? null);
  const tuples = Array<string>(rows.length).fill(placeholders(names.size));
  return [`insert into "${table}" ("${[...names].join('", "')}") values ${tuples.join(', ')}`, values];
}

export const insertRow = <Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<unknown> => run(db, ...insertion(table, row));
