import {randomUUID} from 'node:crypto';
import type {ExpressionBuilder, Expression, SqlBool} from 'kysely';
import type {Account} from '#common/contract/accounts';
import {INVITATION_DAYS} from '#common/contract/members';
import {commonProblems} from '#common/contract/problems';
import {DAY, type Instant} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Transaction} from '#server/db/store';
import type {Db, Row, Tables} from '#server/db/tables';
import {record, type Deed} from '../audit/log';

export function accountFor(db: Db, now: Instant, email: string): Promise<Row<'accounts'>> {
  return db
    .insertInto('accounts')
    .values({id: randomUUID(), email, createdAt: now})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Writes to one account run one after another. This lock comes before any practice's, so that none can deadlock. */
export function lockAccount(db: Db, accountId: string): Promise<Row<'accounts'>> {
  return db
    .updateTable('accounts')
    .set(eb => ({createdAt: eb.ref('createdAt')}))
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal(commonProblems.unauthorized));
}

/** A member who has joined, or whose invitation has not run out. */
export const mayEnter =
  (now: Instant) =>
  (eb: ExpressionBuilder<Tables, 'members'>): Expression<SqlBool> =>
    eb.or([eb('members.joined', '=', true), eb('members.invitedAt', '>', now - INVITATION_DAYS * DAY)]);

export function practicesOf(db: Db, now: Instant, accountId: string): Promise<Account['practices']> {
  return db
    .selectFrom('members')
    .innerJoin('practices', 'practices.id', 'members.practiceId')
    .select(['practices.id', 'practices.name', 'members.role'])
    .where('members.accountId', '=', accountId)
    .where(mayEnter(now))
    .orderBy('members.createdAt')
    .orderBy('practices.id')
    .execute();
}

/** In the order of their ids, which every transaction that locks several practices keeps to. */
export async function inEachPractice(
  {db, inPractice}: Transaction,
  accountId: string,
  work: (scope: Scope, member: Row<'members'>) => Promise<unknown>,
): Promise<void> {
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('practiceId')
    .execute();
  for (const member of members) await inPractice(member.practiceId, scope => work(scope, member));
}

/** Logs the deed where the account works, and makes its open sockets check their token again. */
export function tellPractices(transaction: Transaction, accountId: string, deed: Deed): Promise<void> {
  return inEachPractice(transaction, accountId, async (scope, {joined}) => {
    scope.touch('members');
    if (joined) await record(scope, deed);
  });
}
