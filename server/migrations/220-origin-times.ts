import type {Schema} from './columns';

export async function originTimes(schema: Schema): Promise<void> {
  await schema.alterTable('origins').addColumn('createdAt', 'bigint').execute();
}
