import {index, practiceTable, required, type Schema} from './columns';

export async function visits(schema: Schema): Promise<void> {
  await schema.alterTable('tickets').addColumn('earlierVisits', 'text').execute();
  // The queue is no foreign key: its statistics stay when it is deleted.
  await practiceTable(schema, 'erasedCounts')
    .addColumn('queueId', 'text', required)
    .addColumn('queueName', 'text', required)
    .addColumn('day', 'text', required)
    .addColumn('hours', 'json', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'erasedCounts', ['practiceId', 'day']);
  await index(schema, 'erasedCounts', ['expiresAt']);
}
