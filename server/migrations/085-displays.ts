import {index, partOf, required, table, type Schema} from './columns';

export async function displays(schema: Schema): Promise<void> {
  await table(schema, 'pairings')
    .addColumn('code', 'text', column => column.notNull().unique())
    .addColumn('displayId', 'text', partOf('displays'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'pairings', ['expiresAt']);
}
