import {memberRoutes} from '../../../src/common/contract/members';
import {staffLanguageFor} from '../../../src/common/domain/languages';
import {implement, type Feature} from '../../core/feature';
import {invitationMail} from './invitationMail';
import {changeRole, invite, listMembers, removeMember} from './members';

export const members: Feature = {
  consumers: services => [invitationMail(services)],
  endpoints: implement(memberRoutes, {
    mine: ({caller}) => ({role: caller.role}),
    list: async ({scope}) => ({items: await listMembers(scope)}),
    invite: ({scope, body, language}) => invite(scope, body.email, body.role ?? 'staff', staffLanguageFor(language)),
    changeRole: ({scope, params, body}) => changeRole(scope, params.id, body.role),
    remove: ({scope, params}) => removeMember(scope, params.id),
  }),
};
