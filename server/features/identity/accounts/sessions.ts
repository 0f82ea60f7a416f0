import {randomUUID} from 'node:crypto';
import type {Session} from '#common/contract/accounts';
import {DAY, HOUR, iso} from '#common/domain/time';
import {found} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {inBackups} from '#server/db/retention';
import type {Transaction} from '#server/db/store';
import {unexpired} from '#server/db/unexpired';
import {record} from '../audit/log';
import {accountFor, lockAccount, mayEnter, practicesOf, tellPractices} from './accounts';

// A restore must not bring back a session that was ended since.
inBackups('sessions', 'never');

export interface SignedIn {
  accountId: string;
  sessionId: string;
}

export interface NewSession {
  email: string;
  trusted?: boolean;
  device?: string;
  signInRef: string | null;
}

/** A token for one of the account's practices, which its next sign-in will pick too. */
export async function enterPractice(
  services: Services,
  {db, now, inPractice}: Transaction,
  {accountId, sessionId}: SignedIn,
  practiceId: string,
): Promise<string> {
  const {email} = await lockAccount(db, accountId);
  const member = found(
    await db
      .selectFrom('members')
      .selectAll()
      .where('accountId', '=', accountId)
      .where('practiceId', '=', practiceId)
      .where(mayEnter(now))
      .executeTakeFirst(),
  );
  const session = await db.selectFrom('sessions').select('device').where('id', '=', sessionId).executeTakeFirst();
  await inPractice(practiceId, async scope => {
    if (!member.joined) await scope.update('members').set({joined: true}).where('id', '=', member.id).execute();
    await record(scope, {actor: email, action: 'signed_in', subject: session?.device ?? undefined});
  });
  await db.updateTable('accounts').set({lastPracticeId: practiceId}).where('id', '=', accountId).execute();
  return services.tokens.sign({sid: sessionId, practiceId, role: member.role});
}

/** A token for the practice last used, else for the account's first, else for none. `again` logs no second sign-in. */
export async function enterLastPractice(
  services: Services,
  transaction: Transaction,
  session: SignedIn,
  {again = false} = {},
): Promise<string> {
  const {lastPracticeId} = await lockAccount(transaction.db, session.accountId);
  const practices = await practicesOf(transaction.db, transaction.now, session.accountId);
  const practice = practices.find(({id}) => id === lastPracticeId) ?? practices[0];
  return practice && !again
    ? enterPractice(services, transaction, session, practice.id)
    : services.tokens.sign({sid: session.sessionId, practiceId: practice?.id ?? null, role: practice?.role ?? null});
}

export async function startSession(
  services: Services,
  transaction: Transaction,
  {email, trusted = false, device, signInRef}: NewSession,
): Promise<string> {
  const {db, now} = transaction;
  const {id: accountId} = await accountFor(db, now, email);
  const id = randomUUID();
  const expiresAt = now + (trusted ? 30 * DAY : 12 * HOUR);
  await db
    .insertInto('sessions')
    .values({id, accountId, trusted, device, signInRef, createdAt: now, expiresAt})
    .execute();
  return enterLastPractice(services, transaction, {accountId, sessionId: id});
}

export async function listSessions({database, clock}: Services, {accountId, sessionId}: SignedIn): Promise<Session[]> {
  const rows = await database.db
    .selectFrom('sessions')
    .selectAll()
    .where('accountId', '=', accountId)
    .where(unexpired(clock()))
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => ({
    ...row,
    current: row.id === sessionId,
    createdAt: iso(row.createdAt),
    expiresAt: iso(row.expiresAt),
  }));
}

/** False where the account has no such session. */
export async function endSession(transaction: Transaction, accountId: string, id: string): Promise<boolean> {
  const {db} = transaction;
  const {email} = await lockAccount(db, accountId);
  const ended = await db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .returning('device')
    .executeTakeFirst();
  if (!ended) return false;
  await tellPractices(transaction, accountId, {actor: email, action: 'signed_out', subject: ended.device ?? undefined});
  return true;
}

/** Knowing a session's id is enough to end it, and good for nothing else. */
export async function endReportedSession(transaction: Transaction, id: string): Promise<void> {
  const session = await transaction.db
    .selectFrom('sessions')
    .select('accountId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (session) await endSession(transaction, session.accountId, id);
}

export async function endOtherSessions(transaction: Transaction, {accountId, sessionId}: SignedIn): Promise<void> {
  const {email} = await lockAccount(transaction.db, accountId);
  await transaction.db.deleteFrom('sessions').where('id', '!=', sessionId).where('accountId', '=', accountId).execute();
  await tellPractices(transaction, accountId, {actor: email, action: 'signed_out_elsewhere'});
}
