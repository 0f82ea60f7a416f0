import type {ColumnDefinitionBuilder} from 'kysely';
import {index, practiceTable, required, requiredPartOf, table, type Schema} from './columns';

const clearedWith =
  (owner: string) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.references(`${owner}.id`).onDelete('set null');

export async function files(schema: Schema): Promise<void> {
  await schema.alterTable('requests').addColumn('files', 'text').execute();

  await practiceTable(schema, 'uploads')
    .addColumn('deviceRef', 'text', required)
    .addColumn('file', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'uploads', ['practiceId', 'deviceRef']);
  await index(schema, 'uploads', ['deviceRef']);
  await index(schema, 'uploads', ['expiresAt']);

  await table(schema, 'blobs')
    .addColumn('uploadId', 'text', clearedWith('uploads'))
    .addColumn('requestId', 'text', clearedWith('requests'))
    .addColumn('chargedTo', 'text', clearedWith('practices'))
    .addColumn('size', 'integer', required)
    .addColumn('writingUntil', 'bigint', required)
    .execute();
  await index(schema, 'blobs', ['uploadId']);
  await index(schema, 'blobs', ['requestId', 'uploadId']);
  await index(schema, 'blobs', ['chargedTo']);

  await table(schema, 'blobParts')
    .addColumn('blobId', 'text', requiredPartOf('blobs'))
    .addColumn('bytes', 'bytea', required)
    .execute();
  await index(schema, 'blobParts', ['blobId']);
}
