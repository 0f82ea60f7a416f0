import {secondFactorProblems, secondFactorRoutes} from '#common/contract/secondFactor';
import {implement, type Feature} from '#server/core/feature';
import {Refusal} from '#server/core/refusal';
import {confirmedFactor} from './factors';
import {begin, confirm, renewRecoveryCodes, turnOff} from './manage';
import {prove} from './prove';

export const secondFactor: Feature = {
  endpoints: implement(secondFactorRoutes, {
    prove: {
      async unscoped({services, caller, body}) {
        const proved = await services.store.transaction(within => prove(services, within, caller, body));
        if (!proved) throw new Refusal(secondFactorProblems.wrong_second_factor);
      },
    },
    status: {
      async unscoped({services, caller}) {
        const factor = await confirmedFactor(services.database.db, caller.accountId);
        return {on: factor !== undefined, recoveryCodesLeft: factor?.recoveryHashes.length ?? 0};
      },
    },
    begin: {
      unscoped: ({services, transaction, caller}) => transaction(within => begin(services, within, caller.accountId)),
    },
    confirm: {
      unscoped: ({services, transaction, caller, body}) =>
        transaction(async within => ({recoveryCodes: await confirm(services, within, caller, body.code)})),
    },
    renewRecoveryCodes: {
      unscoped: ({services, transaction, caller}) =>
        transaction(async within => ({recoveryCodes: await renewRecoveryCodes(services, within, caller)})),
    },
    turnOff: {unscoped: ({transaction, caller}) => transaction(within => turnOff(within, caller))},
    async require({scope, caller, body: {required}}) {
      if (required && !(await confirmedFactor(scope.shared, caller.accountId))) {
        throw new Refusal(secondFactorProblems.second_factor_first);
      }
      await scope.updatePractice({requireSecondFactor: required});
    },
  }),
};
