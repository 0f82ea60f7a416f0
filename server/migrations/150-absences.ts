import {index, practiceTable, required, requiredPartOf, type Schema} from './columns';

export async function absences(schema: Schema): Promise<void> {
  await practiceTable(schema, 'absences')
    .addColumn('queueIds', 'json', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('notice', 'text')
    .addColumn('coverName', 'text')
    .addColumn('coverPhone', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'absences', ['practiceId']);
  await index(schema, 'absences', ['expiresAt']);

  await practiceTable(schema, 'absenceMoves')
    .addColumn('absenceId', 'text', requiredPartOf('absences'))
    .addColumn('bookingId', 'text', requiredPartOf('bookings'))
    .addColumn('fromQueueId', 'text', required)
    .addColumn('fromStart', 'bigint', required)
    .addColumn('sequence', 'integer', required)
    .addColumn('wasHere', 'boolean', required)
    .addColumn('told', 'boolean', required)
    .execute();
  await index(schema, 'absenceMoves', ['practiceId']);
  await index(schema, 'absenceMoves', ['absenceId']);
  await index(schema, 'absenceMoves', ['bookingId']);
}
