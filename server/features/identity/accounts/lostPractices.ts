import {randomUUID} from 'node:crypto';
import type {LostPractice} from '#common/contract/accounts';
import {DAY, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {Services} from '#server/core/services';
import type {Db} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';

declare module '#server/db/tables' {
  interface Tables {
    /** By keyed hashes, since it outlives both the practice and an account that is left without one. */
    lostPractices: {id: string; emailRef: string; practiceRef: string; loss: Sealed<LostPractice>; expiresAt: Instant};
  }
}

/** As long as the longest session. */
const TOLD_FOR = 30 * DAY;

const refOf = (keys: ServerKeys, emailOrId: string): string => keys.hash('lost-practices', emailOrId);

/** Before the memberships go: notes the reason for one member, or for the whole team. */
export async function noteLoss(
  {keys, clock}: Services,
  db: Db,
  {practiceId, memberId}: {practiceId: string; memberId?: string},
  reason: LostPractice['reason'],
): Promise<void> {
  const team = db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .innerJoin('practices', 'practices.id', 'members.practiceId')
    .select(['accounts.email', 'practices.name'])
    .where('members.practiceId', '=', practiceId)
    .where('members.joined', '=', true);
  const members = await (memberId ? team.where('members.id', '=', memberId) : team).execute();
  const rows = members.map(({email, name}) => {
    const id = randomUUID();
    const refs = {emailRef: refOf(keys, email), practiceRef: refOf(keys, practiceId)};
    return {id, ...refs, loss: keys.seal(id, 'loss', {name, reason}), expiresAt: clock() + TOLD_FOR};
  });
  if (rows.length > 0) await db.insertInto('lostPractices').values(rows).execute();
}

/** The latest loss of this practice or, without one, of any. */
export async function latestLoss(
  {database, keys, clock}: Services,
  email: string,
  practiceId?: string,
): Promise<LostPractice | null> {
  const losses = database.db
    .selectFrom('lostPractices')
    .selectAll()
    .where('emailRef', '=', refOf(keys, email))
    .where(unexpired(clock()))
    .orderBy('expiresAt', 'desc');
  const row = await (
    practiceId ? losses.where('practiceRef', '=', refOf(keys, practiceId)) : losses
  ).executeTakeFirst();
  return row ? keys.open(row, 'loss') : null;
}

export const forgetLosses = (keys: ServerKeys, db: Db, email: string): Promise<unknown> =>
  db.deleteFrom('lostPractices').where('emailRef', '=', refOf(keys, email)).execute();
