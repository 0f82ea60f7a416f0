import {secondFactorProblems} from '#common/contract/secondFactor';
import {HOUR, MINUTE} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';
import {lockAccount, tellPractices} from '../accounts/accounts';
import type {SignedIn} from '../accounts/sessions';
import type {Deed} from '../audit/log';
import {confirmedFactor, newSecret, replaceRecoveryCodes, unusedStepOf, uriOf} from './factors';

const PROOF_STAYS_FRESH = 5 * MINUTE;
/** A secret that was shown and then left alone is not offered for ever: somebody else may have seen it. */
const OFFERED_FOR = 12 * HOUR;

/** Every device gets the same secret until one confirms it, so the code works on whichever it is typed. */
export async function begin(
  {keys, publicUrl}: Services,
  {db, now}: Transaction,
  id: string,
): Promise<{secret: string; uri: string}> {
  const {email} = await lockAccount(db, id);
  if (await confirmedFactor(db, id)) throw new Refusal(secondFactorProblems.second_factor_exists);
  const earlier = await db.deleteFrom('secondFactors').where('id', '=', id).returningAll().executeTakeFirst();
  const secret = earlier?.shownAt && earlier.shownAt > now - OFFERED_FOR ? keys.open(earlier, 'secret') : newSecret();
  await db
    .insertInto('secondFactors')
    .values({
      id,
      secret: keys.seal(id, 'secret', secret),
      shownAt: now,
      lastStep: 0,
      recoveryHashes: '[]',
      wrongTries: 0,
      pausedUntil: 0,
    })
    .execute();
  // Authenticator apps split their label at a colon, which an IPv6 address has.
  return {secret, uri: uriOf(new URL(publicUrl).hostname.replaceAll(':', '.'), email, secret)};
}

export async function confirm(
  {keys}: Services,
  transaction: Transaction,
  {accountId, sessionId}: SignedIn,
  code: string,
): Promise<string[]> {
  const {db, now} = transaction;
  const {email} = await lockAccount(db, accountId);
  const factor = found(await db.selectFrom('secondFactors').selectAll().where('id', '=', accountId).executeTakeFirst());
  if (factor.confirmedAt !== null) throw new Refusal(secondFactorProblems.second_factor_exists);
  const lastStep = unusedStepOf(keys, factor, code, now);
  if (lastStep === undefined) throw new Refusal(secondFactorProblems.wrong_second_factor);

  await db.updateTable('secondFactors').set({confirmedAt: now, lastStep}).where('id', '=', accountId).execute();
  // What other sessions proved with an earlier secret no longer counts.
  await db
    .updateTable('sessions')
    .set({secondFactorAt: null, proofRef: null})
    .where('accountId', '=', accountId)
    .execute();
  await db.updateTable('sessions').set({secondFactorAt: now}).where('id', '=', sessionId).execute();
  await tellPractices(transaction, accountId, {actor: email, action: 'second_factor_on'});
  return replaceRecoveryCodes(keys, db, accountId);
}

/** A desk left signed in must not be enough to weaken the account. Returns the account's address. */
async function demandFreshProof({db, now}: Transaction, {accountId, sessionId}: SignedIn): Promise<string> {
  const {email} = await lockAccount(db, accountId);
  found(await confirmedFactor(db, accountId));
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('secondFactorAt', '>', now - PROOF_STAYS_FRESH)
    .executeTakeFirstOrThrow(() => new Refusal(secondFactorProblems.second_factor_stale));
  return email;
}

export async function renewRecoveryCodes(
  {keys}: Services,
  transaction: Transaction,
  session: SignedIn,
): Promise<string[]> {
  const actor = await demandFreshProof(transaction, session);
  await tellPractices(transaction, session.accountId, {actor, action: 'recovery_codes_renewed'});
  return replaceRecoveryCodes(keys, transaction.db, session.accountId);
}

/** Sessions that never proved the factor end with it, or they would now be let in. */
async function removeFactor(transaction: Transaction, accountId: string, deed: Omit<Deed, 'action'>): Promise<void> {
  const {db} = transaction;
  await db.deleteFrom('secondFactors').where('id', '=', accountId).execute();
  await db.deleteFrom('sessions').where('accountId', '=', accountId).where('secondFactorAt', 'is', null).execute();
  await tellPractices(transaction, accountId, {...deed, action: 'second_factor_off'});
  transaction.enqueue({type: 'removed'});
}

export async function turnOff(transaction: Transaction, session: SignedIn): Promise<void> {
  const actor = await demandFreshProof(transaction, session);
  await removeFactor(transaction, session.accountId, {actor});
}

/** For the operator. Every session ends, because one of them may be on the lost phone. */
export async function resetFactor(transaction: Transaction, accountId: string): Promise<void> {
  const {email} = await lockAccount(transaction.db, accountId);
  await transaction.db.deleteFrom('sessions').where('accountId', '=', accountId).execute();
  await removeFactor(transaction, accountId, {actor: null, subject: email});
}
