import {index, practiceTable, required, requiredPartOf, type Schema} from './columns';

export async function forms(schema: Schema): Promise<void> {
  await practiceTable(schema, 'forms')
    .addColumn('title', 'text', required)
    .addColumn('fields', 'json', required)
    .addColumn('published', 'boolean', required)
    .addColumn('version', 'integer', required)
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'forms', ['practiceId']);

  await practiceTable(schema, 'earlierForms')
    .addColumn('formId', 'text', requiredPartOf('forms'))
    .addColumn('version', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('fields', 'json', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'earlierForms', ['practiceId']);
  await index(schema, 'earlierForms', ['formId', 'version']);
  await index(schema, 'earlierForms', ['expiresAt']);

  await practiceTable(schema, 'submissions')
    .addColumn('formId', 'text', required)
    .addColumn('deviceRef', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('heading', 'text', required)
    .addColumn('answers', 'text', required)
    .addColumn('read', 'boolean', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('submittedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'submissions', ['practiceId', 'deviceRef']);
  await index(schema, 'submissions', ['expiresAt']);
}
