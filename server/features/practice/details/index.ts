import {practiceProblems, practiceRoutes} from '#common/contract/practices';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {implement, type Feature} from '#server/core/feature';
import {currentSettings, settingsView} from '#server/core/practiceSettings';
import {invalidInput, Refusal} from '#server/core/refusal';
import {addMember, enterLastPractice, enterPractice, isSignUpOpen, markLossesTold} from '#server/features/identity';
import {insertPractice} from './createPractice';
import {clearDeleted, deletePractice} from './deletePractice';
import {practiceView} from './views';

export const practices: Feature = {
  endpoints: implement(practiceRoutes, {
    create: {
      unscoped: ({services, transaction, caller, body}) =>
        transaction(async within => {
          if (!(await isSignUpOpen(within.db))) throw new Refusal(practiceProblems.sign_up_closed);
          const id = await insertPractice(services, within, body);
          const practice = await within.inPractice(id, async scope => {
            await addMember(scope, caller.accountId, 'admin', true);
            await scope.emit({type: 'practice_created'});
            return practiceView(scope, services);
          });
          await markLossesTold(services.keys, within.db, caller);
          return {practice, token: await enterPractice(services, within, caller, id)};
        }),
    },
    lookUp: ({scope, services}) => practiceView(scope, services),
    settings: currentSettings,
    change: {
      current: currentSettings,
      async run({scope, services, body: {requestKinds, visitReasons, ...rest}}) {
        await scope.updatePractice({
          ...rest,
          requestKinds: requestKinds && JSON.stringify(requestKinds),
          visitReasons: visitReasons && JSON.stringify(visitReasons),
        });
        return settingsView(scope, services);
      },
    },
    delete: {
      async unscoped({services, caller, query}) {
        const code = await services.store.read(caller.practiceId, scope => scope.practice.code);
        if (readPracticeCode(query.code) !== code) throw invalidInput({code: {code: 'not_this_practice'}});
        await deletePractice(services, caller.practiceId);
        return services.store.transaction(async within => {
          const token = await enterLastPractice(services, within, caller);
          await markLossesTold(services.keys, within.db, {...caller, lostPracticeId: caller.practiceId});
          return {token};
        });
      },
    },
  }),
  jobs: [clearDeleted],
};
