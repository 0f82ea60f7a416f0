import {index, practiceTable, required, requiredPartOf, type Schema} from './columns';

export async function workflows(schema: Schema): Promise<void> {
  await practiceTable(schema, 'workflows')
    .addColumn('trigger', 'text', required)
    .addColumn('conditionQueueId', 'text')
    .addColumn('action', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('enabled', 'boolean', required)
    .addColumn('disabledBecause', 'text')
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'workflows', ['practiceId']);

  await practiceTable(schema, 'workflowRuns')
    .addColumn('workflowId', 'text', requiredPartOf('workflows'))
    .addColumn('bookingId', 'text', requiredPartOf('bookings'))
    .execute();
  await index(schema, 'workflowRuns', ['practiceId']);
  await index(schema, 'workflowRuns', ['workflowId']);
  await index(schema, 'workflowRuns', ['bookingId']);
}
