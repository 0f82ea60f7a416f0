import type {Instant} from '#common/domain/time';
import {index, required, startingAt, table, type Schema} from './columns';
import type {StoredData} from './storedData';

/** Release 1.0's invitations never ran out. Their 14 days start now, and a mail that is still queued stays theirs. */
async function dateInvitations({db}: StoredData, invitedAt: Instant): Promise<void> {
  await db.updateTable('members').set({invitedAt}).where('joined', '=', false).execute();
  const queued = await db.selectFrom('outbox').selectAll().where('consumer', '=', 'invitation-mail').execute();
  for (const {id, event} of queued) {
    const dated = JSON.stringify({...(event as object), invitedAt});
    await db.updateTable('outbox').set({event: dated}).where('id', '=', id).execute();
  }
}

export async function signIn(schema: Schema, data: StoredData, now: Instant): Promise<void> {
  await schema.alterTable('signInCodes').addColumn('attemptRef', 'text').execute();
  await schema.alterTable('signInCodes').addColumn('mail', 'text').execute();
  await index(schema, 'signInCodes', ['attemptRef']);
  await schema.alterTable('signInCodes').addColumn('ownTries', 'integer', startingAt(0)).execute();
  await schema.alterTable('signInCodes').addColumn('otherTries', 'integer', startingAt(0)).execute();
  await schema.alterTable('signInCodes').addColumn('lastRef', 'text').execute();
  await schema.dropTable('wrongTries').execute();

  await schema.alterTable('sessions').addColumn('signInRef', 'text').execute();
  await schema.alterTable('sessions').addColumn('proofRef', 'text').execute();
  await schema.alterTable('secondFactors').addColumn('shownAt', 'bigint').execute();

  await schema.alterTable('members').addColumn('invitedAt', 'bigint').execute();
  await schema.alterTable('members').addColumn('mail', 'text').execute();
  await dateInvitations(data, now);

  await table(schema, 'lostPractices')
    .addColumn('emailRef', 'text', required)
    .addColumn('practiceRef', 'text', required)
    .addColumn('loss', 'text', required)
    .addColumn('told', 'boolean', startingAt(false))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'lostPractices', ['emailRef']);
  await index(schema, 'lostPractices', ['expiresAt']);
}
