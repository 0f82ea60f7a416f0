import {consumer, type Consumer} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {aboutTurn, deliverNews, screenPath, type News} from '#server/features/notify';
import {findTicket, loadToday, loadTodayAtDesk, lookUpTicket, roomNameOf} from '../today/today';
import {callStands, type Call} from './calls';

async function newsOfCall(scope: Scope, call: Call): Promise<News | undefined> {
  if (!(await callStands(scope, call))) return undefined;
  const {id, deviceRef, roomId, expiresAt} = await findTicket(scope, call.ticketId);
  if (!deviceRef) return undefined;
  const roomName = roomNameOf(await loadToday(scope), roomId) ?? '';
  return {
    ...aboutTurn(id),
    deviceRef,
    expiresAt,
    data: {type: 'called', roomName, path: screenPath(scope, 'wait', id)},
    say: words => ({title: words.yourTurn, body: roomName ? words.room(roomName) : words.reception}),
  };
}

/** Takes the place of the call, which would otherwise stay on a locked phone. */
async function newsOfWithdrawal(scope: Scope, id: string): Promise<News | undefined> {
  const ticket = await lookUpTicket(scope, id);
  if (!ticket?.deviceRef || ticket.state !== 'waiting') return undefined;
  return {
    ...aboutTurn(id),
    deviceRef: ticket.deviceRef,
    expiresAt: ticket.expiresAt,
    data: {type: 'notice', path: screenPath(scope, 'wait', id)},
    say: words => ({body: words.callWithdrawn}),
  };
}

/** A consumer of its own, so that a broadcast to a full waiting room cannot delay a call. */
export const callPush = (services: Services): Consumer =>
  consumer({
    name: 'push-calls',
    events: ['call_announced', 'call_withdrawn'],
    wants: async (scope, {ticketId}) =>
      (await loadTodayAtDesk(scope)).devicesWithPush.has((await lookUpTicket(scope, ticketId))?.deviceRef ?? ''),
    deliver: (event, delivery) =>
      deliverNews(services, delivery, scope =>
        event.type === 'call_announced' ? newsOfCall(scope, event) : newsOfWithdrawal(scope, event.ticketId),
      ),
  });
