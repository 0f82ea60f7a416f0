import {required, table, type Schema} from './columns';

export async function serverState(schema: Schema): Promise<void> {
  await table(schema, 'serverState').addColumn('value', 'json', required).execute();
}
