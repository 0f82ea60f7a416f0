import {randomUUID} from 'node:crypto';
import type {Account} from '../../../src/common/contract/accounts';
import {DAY, HOUR, type Instant} from '../../../src/common/domain/time';
import type {Db, Row} from '../../adapters/database/tables';
import {found} from '../../core/refusal';
import type {Services} from '../../core/services';
import type {Transaction} from '../../core/store';

export function accountFor(db: Db, now: Instant, email: string): Promise<Row<'accounts'>> {
  return db
    .insertInto('accounts')
    .values({id: randomUUID(), email, createdAt: now})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function practicesOf(db: Db, accountId: string): Promise<Account['practices']> {
  return db
    .selectFrom('members')
    .innerJoin('practices', 'practices.id', 'members.practiceId')
    .select(['practices.id', 'practices.name', 'members.role'])
    .where('members.accountId', '=', accountId)
    .orderBy('members.createdAt')
    .orderBy('practices.id')
    .execute();
}

export interface Session {
  accountId: string;
  sessionId: string;
}

/** A token for one of the account's practices, which its next sign-in will pick too. */
export async function enterPractice(
  services: Services,
  transaction: Transaction,
  {accountId, sessionId}: Session,
  practiceId: string,
): Promise<string> {
  const {db} = transaction;
  const member = found(
    await db
      .selectFrom('members')
      .selectAll()
      .where('accountId', '=', accountId)
      .where('practiceId', '=', practiceId)
      .executeTakeFirst(),
  );
  if (!member.joined) {
    await transaction.inPractice(practiceId, scope =>
      scope.update('members').set({joined: true}).where('id', '=', member.id).execute(),
    );
  }
  await db.updateTable('accounts').set({lastPracticeId: practiceId}).where('id', '=', accountId).execute();
  return services.tokens.sign({sid: sessionId, practiceId, role: member.role});
}

export async function startSession(
  services: Services,
  transaction: Transaction,
  email: string,
  trusted: boolean,
): Promise<string> {
  const {db, now} = transaction;
  const account = await accountFor(db, now, email);
  const session = {accountId: account.id, sessionId: randomUUID()};
  await db
    .insertInto('sessions')
    .values({
      id: session.sessionId,
      accountId: account.id,
      trusted,
      createdAt: now,
      expiresAt: now + (trusted ? 30 * DAY : 12 * HOUR),
    })
    .execute();
  const practices = await practicesOf(db, account.id);
  const practice = practices.find(({id}) => id === account.lastPracticeId) ?? practices[0];
  return practice
    ? enterPractice(services, transaction, session, practice.id)
    : services.tokens.sign({sid: session.sessionId, practiceId: null, role: null});
}

export async function endSession({db, inPractice}: Transaction, {accountId, sessionId}: Session): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).where('accountId', '=', accountId).execute();
  // Makes the session's open sockets check their token again.
  for (const {id} of await practicesOf(db, accountId)) await inPractice(id, async scope => scope.touch('members'));
}
