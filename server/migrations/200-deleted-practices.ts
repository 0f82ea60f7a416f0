import {index, type Schema} from './columns';

export async function deletedPractices(schema: Schema): Promise<void> {
  await schema.alterTable('practices').addColumn('deletedAt', 'bigint').execute();
  await index(schema, 'practices', ['deletedAt']);
}
