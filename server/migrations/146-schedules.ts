import {index, required, requiredPartOf, startingAt, type Schema} from './columns';

export async function schedules(schema: Schema): Promise<void> {
  await schema
    .createTable('schedules')
    .addColumn('id', 'text', column => requiredPartOf('queues')(column.primaryKey()))
    .addColumn('practiceId', 'text', requiredPartOf('practices'))
    .addColumn('weeks', 'json', required)
    .addColumn('fillFrom', 'text', required)
    .addColumn('skippedDays', 'json', required)
    .addColumn('replacesSeriesFrom', 'text')
    .addColumn('dueAt', 'bigint', required)
    .execute();
  await index(schema, 'schedules', ['practiceId']);
  await index(schema, 'schedules', ['dueAt']);
  await schema.alterTable('slots').addColumn('scheduled', 'boolean', startingAt(false)).execute();
}
