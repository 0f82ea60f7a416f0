// What a ticket's patient is told without a card: the call, and what takes its place on a locked phone.
import {isActive} from '#common/domain/queue/states';
import type {Events} from '#server/core/events';
import type {Listeners} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {aboutTurn, notifyPatient, screenPath, type MessageReader, type News} from '#server/features/notify';
import {loadToday, lookUpTicket, roomNameOf} from '../today/today';
import {callStands} from './calls';
import {editDay} from './dayEdit';

/** For a caller, a message does what the desk's ring would, until it turns out to have been lost. */
async function countAsRing(scope: Scope, {recordId, topic, arrived}: Events['message_settled']): Promise<void> {
  const ticket = await lookUpTicket(scope, recordId);
  if (!ticket || ticket.deviceRef || ticket.presence === 'here' || !isActive(ticket)) return;
  const isSummons = topic === 'leave_now' || topic === 'called';
  // The alert may have been withdrawn, or fired again, while the message was on its way.
  const stillHolds = topic === 'called' || (ticket.alertedAt !== null) === (topic === 'leave_now');
  if (!(isSummons || topic === 'leave_later') || !stillHolds) return;
  const rung = isSummons === arrived;
  const alertedAt = isSummons && arrived ? (ticket.alertedAt ?? scope.now) : undefined;
  await editDay(scope, 'clock', edit => edit.note(recordId, {rung, alertedAt}));
}

export const ticketMessageListeners: Listeners = {
  call_announced: (scope, {ticketId, callRev}) => notifyPatient(scope, ticketId, 'called', {callRev}),
  call_withdrawn: (scope, {ticketId}) => notifyPatient(scope, ticketId, 'call_withdrawn'),
  message_settled: countAsRing,
  // Cards that no device holds have nothing left to say.
  ticket_deleted: (scope, {ticketId}) =>
    scope.delete('cards').where('refId', '=', ticketId).where('deviceRef', 'is', null).execute(),
  async ticket_state_changed(scope, {ticketId, from}) {
    const {state, callRev} = (await lookUpTicket(scope, ticketId)) ?? {};
    if (state === 'no_show') await notifyPatient(scope, ticketId, 'missed');
    if (from === 'no_show' && state === 'called') await notifyPatient(scope, ticketId, 'called', {callRev});
    if (from === 'left' && state === 'waiting') await notifyPatient(scope, ticketId, 'place_back');
  },
};

export const readTicketMessage: MessageReader = async (scope, {recordId: id, topic, callRev, cardId}, message) => {
  const ticket = await lookUpTicket(scope, id);
  if (!ticket || cardId) return ticket && message;
  const path = screenPath(scope, 'wait', id);
  const push = (say: News['say'], data: News['data'] = {type: 'notice', path}): News => ({
    ...aboutTurn(id),
    expiresAt: ticket.expiresAt,
    data,
    say,
  });

  if (topic === 'confirmed') return isActive(ticket) ? message : undefined;
  if (topic === 'missed') return ticket.state === 'no_show' ? {push: push(words => ({body: words.missed}))} : undefined;
  if (topic !== 'called')
    return ticket.state === 'waiting' ? {push: push(words => ({body: words.callWithdrawn}))} : undefined;

  if (!(await callStands(scope, {ticketId: id, callRev: Number(callRev)}))) return undefined;
  const room = roomNameOf(await loadToday(scope), ticket.roomId) ?? '';
  const say: News['say'] = words => ({title: words.yourTurn, body: room ? words.room(room) : words.reception});
  return {room, at: ticket.lastCalledAt ?? undefined, push: push(say, {type: 'called', roomName: room, path})};
};
