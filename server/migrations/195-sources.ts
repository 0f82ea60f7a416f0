import {indexWhereSet} from './160-contacts';
import {index, partOf, practiceTable, required, table, type Schema} from './columns';

export async function sources(schema: Schema): Promise<void> {
  await practiceTable(schema, 'origins')
    .addColumn('sourceRef', 'text', required)
    .addColumn('ticketId', 'text', partOf('tickets'))
    .addColumn('bookingId', 'text', partOf('bookings'))
    .addColumn('messageId', 'text', partOf('messages'))
    .addColumn('requestId', 'text', partOf('requests'))
    .addColumn('uploadId', 'text', partOf('uploads'))
    .execute();
  await index(schema, 'origins', ['practiceId', 'sourceRef']);
  for (const column of ['ticketId', 'bookingId', 'messageId', 'requestId', 'uploadId']) {
    await indexWhereSet(schema, 'origins', column);
  }

  await table(schema, 'staffSources').addColumn('expiresAt', 'bigint', required).execute();
  await index(schema, 'staffSources', ['expiresAt']);

  await practiceTable(schema, 'removedRecords')
    .addColumn('blockId', 'text', required)
    .addColumn('deviceRef', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'removedRecords', ['practiceId', 'blockId']);
  await index(schema, 'removedRecords', ['deviceRef']);
  await index(schema, 'removedRecords', ['expiresAt']);
}
