import {index, practiceTable, required, requiredPartOf, table, type Schema} from './columns';

export async function accounts(schema: Schema): Promise<void> {
  await table(schema, 'accounts')
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('lastPracticeId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await table(schema, 'sessions')
    .addColumn('accountId', 'text', requiredPartOf('accounts'))
    .addColumn('trusted', 'boolean', required)
    .addColumn('device', 'text')
    .addColumn('secondFactorAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'sessions', ['accountId']);
  await index(schema, 'sessions', ['expiresAt']);

  await practiceTable(schema, 'members')
    .addColumn('accountId', 'text', requiredPartOf('accounts'))
    .addColumn('role', 'text', required)
    .addColumn('joined', 'boolean', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(schema, 'members', ['accountId', 'practiceId'], true);
  await index(schema, 'members', ['practiceId']);

  await table(schema, 'signInCodes')
    .addColumn('emailRef', 'text', required)
    .addColumn('clientRef', 'text', required)
    .addColumn('letter', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'signInCodes', ['emailRef']);
  await index(schema, 'signInCodes', ['expiresAt']);

  await table(schema, 'wrongTries')
    .addColumn('total', 'integer', required)
    .addColumn('codeId', 'text')
    .addColumn('onCode', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'wrongTries', ['expiresAt']);
}
