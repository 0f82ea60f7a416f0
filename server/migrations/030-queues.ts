import {index, practiceTable, required, type Schema} from './columns';

export async function queues(schema: Schema): Promise<void> {
  await practiceTable(schema, 'queues')
    .addColumn('name', 'text', required)
    .addColumn('avgMinutes', 'integer', required)
    .addColumn('letter', 'text', required)
    .addColumn('doctors', 'integer', required)
    .addColumn('maxLength', 'integer')
    .addColumn('open', 'boolean', required)
    .addColumn('closedUntil', 'bigint')
    .addColumn('hours', 'json', required)
    .addColumn('earlyJoinMinutes', 'integer', required)
    .addColumn('autoClose', 'boolean', required)
    .addColumn('pausedFrom', 'bigint')
    .addColumn('pausedUntil', 'bigint')
    .addColumn('staffActedAt', 'bigint')
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'queues', ['practiceId']);

  await practiceTable(schema, 'rooms')
    .addColumn('name', 'text', required)
    .addColumn('busyUntil', 'bigint', required)
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'rooms', ['practiceId']);
}
