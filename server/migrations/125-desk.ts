import {index, practiceTable, required, type Schema} from './columns';

export async function desk(schema: Schema): Promise<void> {
  await schema.alterTable('cards').addColumn('ticketId', 'text').execute();
  await schema.alterTable('queues').addColumn('joiningClosedUntil', 'bigint').execute();

  await practiceTable(schema, 'ticketRuns')
    .addColumn('ticketId', 'text', required)
    .addColumn('calledAt', 'bigint')
    .addColumn('cardId', 'text')
    .addColumn('messageId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'ticketRuns', ['practiceId', 'ticketId']);
  await index(schema, 'ticketRuns', ['expiresAt']);
}
