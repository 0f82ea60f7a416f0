import {index, practiceTable, required, type Schema} from './columns';

export async function security(schema: Schema): Promise<void> {
  await schema
    .createTable('secondFactors')
    .addColumn('id', 'text', column => column.primaryKey().notNull().references('accounts.id').onDelete('cascade'))
    .addColumn('secret', 'text', required)
    .addColumn('confirmedAt', 'bigint')
    .addColumn('lastStep', 'bigint', required)
    .addColumn('recoveryHashes', 'json', required)
    .addColumn('wrongTries', 'integer', required)
    .addColumn('pausedUntil', 'bigint', required)
    .execute();

  await practiceTable(schema, 'auditEntries')
    .addColumn('position', 'bigint', required)
    .addColumn('deed', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'auditEntries', ['practiceId', 'position']);
  await index(schema, 'auditEntries', ['expiresAt']);

  // "Delete my data" looks for a device in every practice.
  for (const name of ['idempotencyKeys', 'cards', 'bookings', 'threads', 'messages', 'prescriptions', 'submissions']) {
    await index(schema, name, ['deviceRef']);
  }
}
