import {index, practiceTable, required, requiredPartOf, startingAt, type Schema} from './columns';

export async function imports(schema: Schema): Promise<void> {
  await practiceTable(schema, 'imports')
    .addColumn('fileKey', 'text', required)
    .addColumn('format', 'text', required)
    .addColumn('tell', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('total', 'integer', required)
    .addColumn('added', 'integer', required)
    .addColumn('removed', 'integer', required)
    .addColumn('kept', 'integer', required)
    .addColumn('position', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'imports', ['practiceId']);
  await index(schema, 'imports', ['expiresAt']);

  await practiceTable(schema, 'importedRows')
    .addColumn('importId', 'text', requiredPartOf('imports'))
    .addColumn('bookingId', 'text', required)
    .addColumn('row', 'integer', required)
    .addColumn('start', 'bigint', required)
    .addColumn('isSettled', 'boolean', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'importedRows', ['importId', 'practiceId', 'start']);
  await index(schema, 'importedRows', ['practiceId']);
  await index(schema, 'importedRows', ['expiresAt']);

  await practiceTable(schema, 'calendarCopies')
    .addColumn('bookingId', 'text', required)
    .addColumn('queueId', 'text', required)
    .addColumn('start', 'bigint', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('isEntered', 'boolean', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'calendarCopies', ['practiceId', 'start']);
  await index(schema, 'calendarCopies', ['expiresAt']);

  await schema.alterTable('practices').addColumn('keepsSecondCalendar', 'boolean', startingAt(false)).execute();
}
