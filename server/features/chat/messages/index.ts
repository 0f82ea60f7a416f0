import {chatProblems, chatRoutes} from '#common/contract/chat';
import {implement, type Feature} from '#server/core/feature';
import {found, Refusal} from '#server/core/refusal';
import {admit, hasChatFrom, refuseBlocked} from '#server/features/identity';
import {noteEndings} from '#server/features/requests';
import {
  findThread,
  listMessages,
  markRead,
  openThread,
  requireChat,
  sendToPatient,
  sendToPractice,
  threadOfDevice,
} from './messages';
import {listThreads} from './threads';

export const chat: Feature = {
  endpoints: implement(chatRoutes, {
    own: async ({scope, caller}) => ({items: await listMessages(scope, await threadOfDevice(scope, caller.deviceRef))}),
    async send({scope, caller: {deviceRef}, language, address, body}) {
      await refuseBlocked(scope, deviceRef);
      const sending = {scope, address, deviceRef};
      const adding = {conversations: (await hasChatFrom(sending)) ? 0 : 1, messages: 1};
      return admit(sending, 'message', adding, () => sendToPractice(scope, {deviceRef, language}, body));
    },
    readOwn: async ({scope, caller, body}) =>
      markRead(scope, found(await threadOfDevice(scope, caller.deviceRef)), 'staff', body.messageId),
    threads: async ({scope}) => ({items: await listThreads(scope)}),
    async start({scope, body}) {
      const ticket = scope.from('tickets').select(['deviceRef', 'language']).where('id', '=', body.ticketId);
      const {deviceRef, language} = found(await ticket.executeTakeFirst());
      if (!deviceRef) throw new Refusal(chatProblems.ticket_without_device);
      return {id: (await openThread(scope, {deviceRef, language})).id};
    },
    messages: async ({scope, params}) => ({items: await listMessages(scope, await findThread(scope, params.id))}),
    async reply({scope, params, body}) {
      const thread = await findThread(scope, params.id);
      requireChat(scope);
      const message = await sendToPatient(scope, thread, body);
      await markRead(scope, thread, 'patient', message.id);
      return message;
    },
    read: async ({scope, params, body}) =>
      markRead(scope, await findThread(scope, params.id), 'patient', body.messageId),
  }),
  listeners: {
    async expiring(scope, {table, ids}) {
      if (table !== 'messages') return;
      const sent = scope.expiredAmong(table, ids).select(['id', 'clientId', 'read']).where('sender', '=', 'patient');
      await noteEndings(
        scope,
        (await sent.execute()).map(({id, clientId, read}) => ({id: clientId ?? id, kind: 'message', finished: read})),
      );
    },
  },
};
