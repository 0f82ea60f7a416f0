import {index, practiceTable, required, type Schema} from './columns';

export async function prescriptions(schema: Schema): Promise<void> {
  await practiceTable(schema, 'prescriptions')
    .addColumn('deviceRef', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('request', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('cardNeeded', 'boolean', required)
    .addColumn('details', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'prescriptions', ['practiceId', 'deviceRef']);
  await index(schema, 'prescriptions', ['expiresAt']);
}
