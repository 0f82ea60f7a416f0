import {accountProblems, accountRoutes} from '../../../src/common/contract/accounts';
import {staffLanguageFor} from '../../../src/common/domain/languages';
import {implement, type Feature} from '../../core/feature';
import {Refusal} from '../../core/refusal';
import {isSignUpOpen} from '../practices/signUp';
import {practicesOf} from './accounts';
import {codeMail} from './codeMail';
import {deleteAccount, forgetUnusedAccounts} from './deleteAccount';
import {endOtherSessions, endSession, enterPractice, listSessions, startSession} from './sessions';
import {issueCode, redeemCode} from './signInCodes';

export const accounts: Feature = {
  consumers: services => [codeMail(services)],
  jobs: [forgetUnusedAccounts],
  endpoints: implement(accountRoutes, {
    requestCode: {
      unscoped: ({services, transaction, body: {email}, address, language}) =>
        transaction(within => issueCode(services, within, {email, address}, staffLanguageFor(language))),
    },
    verify: {
      async unscoped({services, body, address}) {
        const token = await services.store.transaction(async within =>
          (await redeemCode(services, within, {email: body.email, address}, body.code))
            ? startSession(services, within, body)
            : null,
        );
        if (!token) throw new Refusal(accountProblems.wrong_code);
        return {token};
      },
    },
    switchPractice: {
      unscoped: ({services, transaction, caller, body}) =>
        transaction(async within => ({token: await enterPractice(services, within, caller, body.practiceId)})),
    },
    signOut: {
      unscoped: ({transaction, caller}) =>
        transaction(within => endSession(within, caller.accountId, caller.sessionId)),
    },
    me: {
      unscoped: async ({services: {database}, caller}) => ({
        practiceId: null,
        role: null,
        ...caller,
        practices: await practicesOf(database.db, caller.accountId),
        canCreatePractice: await isSignUpOpen(database.db),
      }),
    },
    delete: {unscoped: ({transaction, caller}) => transaction(within => deleteAccount(within, caller.accountId))},
    sessions: {unscoped: async ({services, caller}) => ({items: await listSessions(services, caller)})},
    endSession: {
      unscoped: ({transaction, caller, params}) =>
        transaction(within => endSession(within, caller.accountId, params.id)),
    },
    endOtherSessions: {unscoped: ({transaction, caller}) => transaction(within => endOtherSessions(within, caller))},
  }),
};
