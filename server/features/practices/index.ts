import {practiceRoutes} from '../../../src/common/contract/practices';
import {implement, type Feature} from '../../core/feature';
import {enterPractice} from '../accounts/sessions';
import {addMember} from '../members/members';
import {insertPractice} from './createPractice';
import {practiceView, settingsView} from './views';

export const practices: Feature = {
  endpoints: implement(practiceRoutes, {
    create: {
      unscoped: ({services, transaction, caller, body}) =>
        transaction(async within => {
          const id = await insertPractice(services, within, body);
          const practice = await within.inPractice(id, async scope => {
            await addMember(scope, caller.accountId, 'admin', true);
            await scope.emit({type: 'practice_created'});
            return practiceView(scope, services);
          });
          return {practice, token: await enterPractice(services, within, caller, id)};
        }),
    },
    lookUp: ({scope, services}) => practiceView(scope, services),
    settings: ({scope, services}) => settingsView(scope, services),
    async change({scope, services, body}) {
      await scope.updatePractice(body);
      return settingsView(scope, services);
    },
  }),
};
