import {CODE_LIFETIME} from '#common/contract/accounts';
import type {Services} from '#server/core/services';
import type {Transaction} from '#server/db/store';
import {enterLastPractice, startSession, type NewSession} from '../accounts/sessions';
import {admitTry, lockCodes, redeemCode, type Asker} from './signInCodes';

type SignInRequest = Asker & Omit<NewSession, 'signInRef'> & {code: string; attempt?: string};

/**
 * A token, or null for a wrong code. A code starts one session only. Where the answer got lost, a retry with the same
 * code and attempt gets that session again; the code alone does not.
 */
export async function signIn(
  services: Services,
  transaction: Transaction,
  request: SignInRequest,
): Promise<string | null> {
  const {email, code, attempt} = request;
  const signInRef = attempt === undefined ? null : services.keys.hash('sign-in', `session ${attempt} ${code}`);
  await lockCodes(services, transaction, request);
  const tries = await admitTry(services, transaction, request);
  const begun =
    signInRef &&
    (await transaction.db
      .selectFrom('accounts')
      .innerJoin('sessions', 'sessions.accountId', 'accounts.id')
      .select(['sessions.accountId', 'sessions.id as sessionId'])
      .where('accounts.email', '=', email)
      .where('sessions.signInRef', '=', signInRef)
      .where('sessions.createdAt', '>', transaction.now - CODE_LIFETIME)
      .executeTakeFirst());
  if (begun) return enterLastPractice(services, transaction, begun, {again: true});
  if (!(await redeemCode(services, transaction, request, {code, signInRef, tries}))) return null;
  return startSession(services, transaction, {...request, signInRef});
}
