import {index, practiceTable, required, type Schema} from './columns';

export async function queues(schema: Schema): Promise<void> {
  await practiceTable(schema, 'queues')
    .addColumn('name', 'text', required)
    .addColumn('avgMinutes', 'integer', required)
    .addColumn('open', 'boolean', required)
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'queues', ['practiceId']);

  await practiceTable(schema, 'rooms')
    .addColumn('name', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'rooms', ['practiceId']);
}
