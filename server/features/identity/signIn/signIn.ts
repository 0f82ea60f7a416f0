import {CODE_DIGITS, CODE_LIFETIME} from '#common/contract/accounts';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';
import {enterLastPractice, startSession, type NewSession} from '../accounts/sessions';
import {countGuess, isGuessedAt, openCodes, redeemCode, type Asker} from './signInCodes';

type SignInRequest = Asker & Omit<NewSession, 'signInRef'> & {code: string; askedWith?: string};

/**
 * A token, or null for a wrong code. A code starts one session only. Where the answer got lost, a retry with the same
 * code and attempt gets that session again; the code alone does not.
 */
export async function signIn(
  services: Services,
  transaction: Transaction,
  request: SignInRequest,
): Promise<string | null> {
  const {email, code, attempt, askedWith = attempt} = request;
  const signInRef = attempt === undefined ? null : services.keys.hash('sign-in', `session ${attempt} ${code}`);
  const open = await openCodes(services, transaction, {...request, attempt: askedWith});
  const justBegun = await transaction.db
    .selectFrom('accounts')
    .innerJoin('sessions', 'sessions.accountId', 'accounts.id')
    .select(['sessions.accountId', 'sessions.id as sessionId', 'sessions.signInRef'])
    .where('accounts.email', '=', email)
    .where('sessions.createdAt', '>', transaction.now - CODE_LIFETIME)
    .execute();
  const begun = signInRef && justBegun.find(session => session.signInRef === signInRef);
  if (begun && (code.length === CODE_DIGITS.long || !(await isGuessedAt(services, transaction, email))))
    return enterLastPractice(services, transaction, begun, {again: true});
  if (await redeemCode(services, transaction, open, {email, code, signInRef}))
    return startSession(services, transaction, {...request, signInRef});
  // It may have been a guess at a retry.
  if (signInRef && justBegun.length > 0) await countGuess(services, transaction, email);
  return null;
}
