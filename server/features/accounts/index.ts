import {accountProblems, accountRoutes} from '../../../src/common/contract/accounts';
import {staffLanguageFor} from '../../../src/common/domain/languages';
import {implement, type Feature} from '../../core/feature';
import {Refusal} from '../../core/refusal';
import {codeMail} from './codeMail';
import {endSession, enterPractice, practicesOf, startSession} from './sessions';
import {issueCode, redeemCode} from './signInCodes';

export const accounts: Feature = {
  consumers: services => [codeMail(services)],
  endpoints: implement(accountRoutes, {
    requestCode: {
      unscoped: ({services, transaction, body: {email}, address, language}) =>
        transaction(within => issueCode(services, within, {email, address}, staffLanguageFor(language))),
    },
    verify: {
      async unscoped({services, body: {email, code, trusted = false}, address}) {
        const token = await services.store.transaction(async within =>
          (await redeemCode(services, within, {email, address}, code))
            ? startSession(services, within, email, trusted)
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
    signOut: {unscoped: ({transaction, caller}) => transaction(within => endSession(within, caller))},
    me: {
      unscoped: async ({services, caller}) => ({
        practiceId: null,
        role: null,
        ...caller,
        practices: await practicesOf(services.database.db, caller.accountId),
      }),
    },
  }),
};
