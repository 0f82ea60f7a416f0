import {index, practiceTable, required, type Schema} from './columns';

export async function arrival(schema: Schema): Promise<void> {
  // The queue is no foreign key: its statistics stay when it is deleted.
  await practiceTable(schema, 'queueDays')
    .addColumn('queueId', 'text', required)
    .addColumn('queueName', 'text', required)
    .addColumn('day', 'text', required)
    .addColumn('lesson', 'json')
    .addColumn('hours', 'json', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'queueDays', ['queueId', 'day'], true);
  await index(schema, 'queueDays', ['practiceId', 'day']);
  await index(schema, 'queueDays', ['expiresAt']);
}
