import type {Schema} from './columns';

export async function advice(schema: Schema): Promise<void> {
  await schema.alterTable('tickets').addColumn('movedAt', 'bigint').execute();
  await schema.alterTable('tickets').addColumn('expectedAt', 'bigint').execute();
  await schema.alterTable('tickets').addColumn('delayedTo', 'bigint').execute();
}
