import {randomUUID} from 'node:crypto';
import type {LostPractice} from '#common/contract/accounts';
import {DAY, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import type {CallerFor} from '#server/core/caller';
import type {Services} from '#server/core/services';
import type {Db} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';

declare module '#server/db/tables' {
  interface Tables {
    /** By keyed hashes, since it outlives both the practice and an account that is left without one. */
    lostPractices: {
      id: string;
      emailRef: string;
      practiceRef: string;
      loss: Sealed<LostPractice>;
      told: boolean;
      expiresAt: Instant;
    };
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
    return {id, ...refs, loss: keys.seal(id, 'loss', {name, reason}), told: false, expiresAt: clock() + TOLD_FOR};
  });
  if (rows.length > 0) await db.insertInto('lostPractices').values(rows).execute();
}

/** A loss from before this session began expires by then. A later one does not interrupt work in another practice. */
async function endOfEarlierLosses(db: Db, sessionId: string): Promise<Instant> {
  const session = await db.selectFrom('sessions').select('createdAt').where('id', '=', sessionId).executeTakeFirst();
  return (session?.createdAt ?? 0) + TOLD_FOR;
}

/** Why the caller is not where they expect to be, given the practices that are open to them. */
export async function lossToTell(
  {database: {db}, keys, clock}: Services,
  caller: CallerFor['account'],
  practices: readonly {id: string}[],
): Promise<LostPractice | null> {
  const lostPracticeId = caller.kind === 'account' ? caller.lostPracticeId : undefined;
  let losses = db
    .selectFrom('lostPractices')
    .selectAll()
    .where('emailRef', '=', refOf(keys, caller.email))
    .where(unexpired(clock()))
    .orderBy('expiresAt', 'desc');
  if (lostPracticeId) losses = losses.where('practiceRef', '=', refOf(keys, lostPracticeId));
  else if (practices.length > 0)
    losses = losses.where('told', '=', false).where('expiresAt', '<=', await endOfEarlierLosses(db, caller.sessionId));
  const open = practices.map(({id}) => refOf(keys, id));
  const loss = (await losses.execute()).find(({practiceRef}) => !open.includes(practiceRef));
  const invitation = practices.length === 0 ? await lapsedInvitation(db, caller.accountId) : undefined;
  if (invitation && !(loss && loss.expiresAt - TOLD_FOR > Number(invitation.invitedAt))) {
    return {name: invitation.name, reason: 'invitation_expired'};
  }
  return loss ? keys.open(loss, 'loss') : null;
}

/** For an account that no practice is open to: whatever membership it has is an invitation that ran out. */
const lapsedInvitation = (db: Db, accountId: string): Promise<{name: string; invitedAt: Instant | null} | undefined> =>
  db
    .selectFrom('members')
    .innerJoin('practices', 'practices.id', 'members.practiceId')
    .select(['practices.name', 'members.invitedAt'])
    .where('members.accountId', '=', accountId)
    .orderBy('members.invitedAt', 'desc')
    .executeTakeFirst();

/** Whoever chooses how to go on has read the notice, so their next sign-in does not repeat it. */
export async function markLossesTold(
  keys: ServerKeys,
  db: Db,
  {email, sessionId, lostPracticeId = ''}: {email: string; sessionId: string; lostPracticeId?: string},
): Promise<void> {
  const earlier = await endOfEarlierLosses(db, sessionId);
  await db
    .updateTable('lostPractices')
    .set({told: true})
    .where('emailRef', '=', refOf(keys, email))
    .where(eb => eb.or([eb('expiresAt', '<=', earlier), eb('practiceRef', '=', refOf(keys, lostPracticeId))]))
    .execute();
}

export const forgetLosses = (keys: ServerKeys, db: Db, email: string): Promise<unknown> =>
  db.deleteFrom('lostPractices').where('emailRef', '=', refOf(keys, email)).execute();
