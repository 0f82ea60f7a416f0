import {index, practiceTable, required, requiredPartOf, type Schema} from './columns';

export async function chat(schema: Schema): Promise<void> {
  await practiceTable(schema, 'threads')
    .addColumn('deviceRef', 'text', required)
    .addColumn('language', 'text')
    .addColumn('automatic', 'boolean', required)
    .addColumn('lastPosition', 'integer', required)
    .addColumn('lastMessageId', 'text')
    .addColumn('namingMessageId', 'text')
    .addColumn('rev', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'threads', ['practiceId', 'deviceRef']);
  await index(schema, 'threads', ['expiresAt']);

  await practiceTable(schema, 'messages')
    .addColumn('threadId', 'text', requiredPartOf('threads'))
    .addColumn('deviceRef', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('sender', 'text', required)
    .addColumn('patientName', 'text')
    .addColumn('content', 'text', required)
    .addColumn('automatic', 'boolean', required)
    .addColumn('read', 'boolean', required)
    .addColumn('clientId', 'text')
    .addColumn('sentAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'messages', ['threadId', 'position']);
  await index(schema, 'messages', ['practiceId', 'sender', 'read']);
  await index(schema, 'messages', ['expiresAt']);

  await practiceTable(schema, 'savedReplies')
    .addColumn('preset', 'text')
    .addColumn('text', 'text')
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'savedReplies', ['practiceId']);

  await practiceTable(schema, 'unanswered')
    .addColumn('kind', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('since', 'bigint', required)
    .execute();
  await index(schema, 'unanswered', ['practiceId', 'kind'], true);
}
