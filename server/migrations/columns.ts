import type {ColumnDefinitionBuilder, CreateTableBuilder, Kysely} from 'kysely';

/** Migrations describe the tables of their own day, so they do not use today's types. */
export type Schema = Kysely<unknown>['schema'];
type Table = CreateTableBuilder<string, string>;

/** Both databases accept the types `text`, `integer`, `bigint` (instants), `double precision`, `boolean`, `json` and `bytea`. */
export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export const startingAt =
  (value: string | number | boolean) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().defaultTo(value);

/** The row goes when its owner goes. */
export const partOf =
  (table: string) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.references(`${table}.id`).onDelete('cascade');

export const requiredPartOf =
  (table: string) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    partOf(table)(column).notNull();

export const table = (schema: Schema, name: string): Table =>
  schema.createTable(name).addColumn('id', 'text', column => column.primaryKey().notNull());

export const practiceTable = (schema: Schema, name: string): Table =>
  table(schema, name).addColumn('practiceId', 'text', requiredPartOf('practices'));

export function index(schema: Schema, name: string, columns: string[], unique = false): Promise<void> {
  const builder = schema
    .createIndex(`${name}_${columns.join('_')}`)
    .on(name)
    .columns(columns);
  return (unique ? builder.unique() : builder).execute();
}
