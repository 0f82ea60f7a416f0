import {accountProblems, accountRoutes, type Account} from '#common/contract/accounts';
import {signOutRoutes} from '#common/contract/signOut';
import {staffLanguageFor} from '#common/domain/languages';
import type {CallerFor} from '#server/core/caller';
import {implement, type Feature} from '#server/core/feature';
import {notFound, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {practicesOf} from '../accounts/accounts';
import {lossToTell, markLossesTold} from '../accounts/lostPractices';
import {endOtherSessions, endReportedSession, endSession, enterPractice, listSessions} from '../accounts/sessions';
import {isSignUpOpen} from '../accounts/signUp';
import {codeMail} from './codeMail';
import {deleteAccount, forgetUnusedAccounts} from './deleteAccount';
import {signIn} from './signIn';
import {issueCode, mailStateOf} from './signInCodes';

async function accountView(services: Services, caller: CallerFor['account']): Promise<Account> {
  const {db} = services.database;
  const practices = await practicesOf(db, services.clock(), caller.accountId);
  const {practiceId, role} = caller.kind === 'staff' ? caller : {practiceId: null, role: null};
  const lost = await lossToTell(services, caller, practices);
  return {email: caller.email, practiceId, role, practices, lost, canCreatePractice: await isSignUpOpen(db)};
}

export const accounts: Feature = {
  consumers: services => [codeMail(services)],
  jobs: [forgetUnusedAccounts],
  endpoints: implement(
    {...accountRoutes, ...signOutRoutes},
    {
      requestCode: {
        // Not the request's `transaction`, which counts against its address.
        unscoped: ({services, body, address, language}) =>
          services.store.transaction(within =>
            issueCode(services, within, {...body, address}, staffLanguageFor(language)),
          ),
      },
      codeMail: {unscoped: async ({services, params}) => ({mail: await mailStateOf(services, params.attempt)})},
      verify: {
        async unscoped({services, body, address}) {
          const token = await services.store.transaction(within => signIn(services, within, {...body, address}));
          if (!token) throw new Refusal(accountProblems.wrong_code);
          return {token};
        },
      },
      switchPractice: {
        unscoped: ({services, transaction, caller, body}) =>
          transaction(async within => {
            const token = await enterPractice(services, within, caller, body.practiceId);
            await markLossesTold(services.keys, within.db, caller);
            return {token};
          }),
      },
      signOut: {
        unscoped: ({transaction, caller}) =>
          transaction(async within => void (await endSession(within, caller.accountId, caller.sessionId))),
      },
      report: {unscoped: ({transaction, body}) => transaction(within => endReportedSession(within, body.session))},
      me: {unscoped: ({services, caller}) => accountView(services, caller)},
      delete: {
        unscoped: ({services, transaction, caller}) =>
          transaction(within => deleteAccount(services, within, caller.accountId)),
      },
      sessions: {unscoped: async ({services, caller}) => ({items: await listSessions(services, caller)})},
      endSession: {
        unscoped: ({transaction, caller, params}) =>
          transaction(async within => {
            if (!(await endSession(within, caller.accountId, params.id))) throw notFound();
          }),
      },
      endOtherSessions: {unscoped: ({transaction, caller}) => transaction(within => endOtherSessions(within, caller))},
    },
  ),
};
