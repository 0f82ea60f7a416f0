import {memberRoutes} from '#common/contract/members';
import {staffLanguageFor} from '#common/domain/languages';
import {byId, implement, type Feature} from '#server/core/feature';
import {invitationMail} from './invitationMail';
import {changeRole, findMember, invite, inviteAgain, listMembers, removeMember} from './members';
import {restoreMail, tellAdmins} from './restoreMail';

export const members: Feature = {
  consumers: services => [invitationMail(services), restoreMail(services)],
  listeners: {restored: tellAdmins},
  endpoints: implement(memberRoutes, {
    mine: ({caller}) => ({role: caller.role}),
    list: async ({scope}) => ({items: await listMembers(scope)}),
    invite: ({scope, body, language}) => invite(scope, body.email, body.role ?? 'staff', staffLanguageFor(language)),
    inviteAgain: ({scope, params, language}) => inviteAgain(scope, params.id, staffLanguageFor(language)),
    changeRole: {current: byId(findMember), run: ({scope, params, body}) => changeRole(scope, params.id, body.role)},
    remove: {current: byId(findMember), run: ({services, scope, params}) => removeMember(services, scope, params.id)},
  }),
};
