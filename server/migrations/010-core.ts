import {index, partOf, practiceTable, required, startingAt, table, type Schema} from './columns';

export async function core(schema: Schema): Promise<void> {
  await schema
    .createTable('serverSettings')
    .addColumn('name', 'text', column => column.primaryKey())
    .addColumn('value', 'text', required)
    .execute();

  await table(schema, 'practices')
    .addColumn('code', 'text', column => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('wrappedKey', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('primaryColor', 'text', required)
    .addColumn('logoId', 'text')
    .addColumn('address', 'text')
    .addColumn('phone', 'text')
    .addColumn('email', 'text')
    .addColumn('onCallPhone', 'text')
    .addColumn('imprint', 'text')
    .addColumn('region', 'text')
    .addColumn('closedDays', 'json', startingAt('[]'))
    .addColumn('chatEnabled', 'boolean', startingAt(true))
    .addColumn('bookingNoticeMinutes', 'integer', startingAt(0))
    .addColumn('bookingHorizonDays', 'integer', startingAt(365))
    .addColumn('requireSecondFactor', 'boolean', startingAt(false))
    .addColumn('suspendedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await practiceTable(schema, 'displays')
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(schema, 'displays', ['practiceId']);

  await table(schema, 'idempotencyKeys')
    .addColumn('practiceId', 'text', partOf('practices'))
    .addColumn('deviceRef', 'text')
    .addColumn('subjectId', 'text')
    .addColumn('fingerprint', 'text', required)
    .addColumn('answer', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'idempotencyKeys', ['practiceId', 'subjectId']);
  await index(schema, 'idempotencyKeys', ['expiresAt']);

  await table(schema, 'counters')
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'counters', ['expiresAt']);

  await table(schema, 'outbox')
    .addColumn('practiceId', 'text', partOf('practices'))
    .addColumn('consumer', 'text', required)
    .addColumn('event', 'json', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'outbox', ['consumer', 'dueAt']);
}
