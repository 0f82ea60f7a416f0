import {index, required, table, type Schema} from './columns';

export async function signIn(schema: Schema): Promise<void> {
  await schema.alterTable('signInCodes').addColumn('attemptRef', 'text').execute();
  await schema.alterTable('signInCodes').addColumn('mail', 'text').execute();
  await index(schema, 'signInCodes', ['attemptRef']);
  await schema.alterTable('wrongTries').addColumn('lastRef', 'text').execute();

  await schema.alterTable('sessions').addColumn('signInRef', 'text').execute();
  await schema.alterTable('sessions').addColumn('proofRef', 'text').execute();
  await schema.alterTable('secondFactors').addColumn('shownAt', 'bigint').execute();

  await schema.alterTable('members').addColumn('invitedAt', 'bigint').execute();
  await schema.alterTable('members').addColumn('mail', 'text').execute();

  await table(schema, 'lostPractices')
    .addColumn('emailRef', 'text', required)
    .addColumn('practiceRef', 'text', required)
    .addColumn('loss', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'lostPractices', ['emailRef']);
  await index(schema, 'lostPractices', ['expiresAt']);
}
