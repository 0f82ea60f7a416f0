import {index, practiceTable, required, type Schema} from './columns';

export async function cards(schema: Schema): Promise<void> {
  await practiceTable(schema, 'cards')
    .addColumn('deviceRef', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('trigger', 'text')
    .addColumn('refId', 'text')
    .addColumn('content', 'text')
    .addColumn('rev', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'cards', ['practiceId', 'deviceRef']);
  await index(schema, 'cards', ['expiresAt']);
}
