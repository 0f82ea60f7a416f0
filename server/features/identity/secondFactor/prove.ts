import {RECOVERY_CODE_LENGTH, secondFactorProblems} from '#common/contract/secondFactor';
import {DAY, MINUTE, SECOND} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';
import {lockAccount, tellPractices} from '../accounts/accounts';
import type {SignedIn} from '../accounts/sessions';
import {confirmedFactor, recoveryHash, unusedStepOf} from './factors';

const FREE_TRIES = 5;

/** A minute after the fifth wrong code, twice as long after each further one, a day at most. */
const pauseAfter = (wrongTries: number): number => Math.min(MINUTE * 2 ** (wrongTries - FREE_TRIES), DAY);

/** Returns false instead of throwing, because the wrong try has to be committed. */
export async function prove(
  {keys}: Services,
  transaction: Transaction,
  {accountId, sessionId}: SignedIn,
  {code, attempt}: {code: string; attempt?: string},
): Promise<boolean> {
  const {db, now} = transaction;
  const {email} = await lockAccount(db, accountId);
  const factor = found(await confirmedFactor(db, accountId));
  const proofRef = attempt === undefined ? null : keys.hash('sign-in', `proof ${attempt} ${code}`);
  const session = await db.selectFrom('sessions').select('proofRef').where('id', '=', sessionId).executeTakeFirst();
  // A retry after a lost answer. It succeeds, but does not make the session's proof fresh again.
  if (proofRef && session?.proofRef === proofRef) return true;
  const update = db.updateTable('secondFactors').where('id', '=', accountId);
  const tell = (action: string): Promise<void> => tellPractices(transaction, accountId, {actor: email, action});

  // A recovery code is too long to guess, so it works during a pause: nobody can lock the owner out.
  if (code.length === RECOVERY_CODE_LENGTH) {
    const used = recoveryHash(keys, accountId, code);
    if (!factor.recoveryHashes.includes(used)) return false;
    await update.set({recoveryHashes: JSON.stringify(factor.recoveryHashes.filter(hash => hash !== used))}).execute();
    await tell('recovery_code_used');
  } else {
    if (factor.pausedUntil > now) {
      const minutes = Math.ceil((factor.pausedUntil - now) / MINUTE);
      const retryAfter = Math.ceil((factor.pausedUntil - now) / SECOND);
      throw new Refusal(secondFactorProblems.second_factor_paused, {details: {minutes, retryAfter}});
    }
    const step = unusedStepOf(keys, factor, code, now);
    if (step === undefined) {
      const wrongTries = factor.wrongTries + 1;
      await update.set({wrongTries, pausedUntil: wrongTries < FREE_TRIES ? 0 : now + pauseAfter(wrongTries)}).execute();
      await tell('second_factor_wrong');
      return false;
    }
    await update.set({lastStep: step}).execute();
    await tell('second_factor_proved');
  }
  await update.set({wrongTries: 0, pausedUntil: 0}).execute();
  await db.updateTable('sessions').set({secondFactorAt: now, proofRef}).where('id', '=', sessionId).execute();
  return true;
}
