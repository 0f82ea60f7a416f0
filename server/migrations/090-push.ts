import {required, table, type Schema} from './columns';

export async function push(schema: Schema): Promise<void> {
  await table(schema, 'pushAddresses')
    .addColumn('deviceRef', 'text', column => column.notNull().unique())
    .addColumn('address', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('keptUntil', 'bigint', required)
    .execute();
}
