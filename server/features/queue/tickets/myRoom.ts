import {myRoomRoutes, type MyRoom, type NextVisit} from '#common/contract/myRoom';
import {isActive, isWaiting} from '#common/domain/queue/states';
import {implement} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {findRoom} from '../today/rooms';
import {nextStopOf} from '../today/route';
import type {TicketRow} from '../today/rows';
import {findTicket, loadToday, loadTodayAtDesk, queueIn} from '../today/today';
import {callAgain, callNext, nextFor} from './calls';
import {endVisit} from './places';
import {undoable} from './undo';
import {boardTicket} from './views';

interface Occupants {
  present?: TicketRow;
  /** Called to the room while somebody else is still in it. */
  atDoor?: TicketRow;
}

/** A call that a later one has overtaken is the board's to clear up. Reception holds every queue's patients. */
async function occupantsOf(scope: Scope, queueId: string, roomId: string | null): Promise<Occupants> {
  const today = await loadToday(scope);
  const {tickets} = queueIn(today, queueId);
  if (roomId) await findRoom(scope, roomId);
  const sentHere = (roomId ? today.tickets : tickets)
    .filter(ticket => ticket.roomId === roomId && ticket.callRev !== null)
    .sort((a, b) => Number(b.callRev) - Number(a.callRev));
  const [latest] = sentHere;
  if (!roomId) return {present: latest && isActive(latest) ? latest : undefined};
  const inside = sentHere.find(({state}) => state === 'in_room');
  const called = latest?.state === 'called' ? latest : undefined;
  return inside ? {present: inside, atDoor: called} : {present: called};
}

async function roomView(scope: Scope, queueId: string, roomId: string | null): Promise<MyRoom> {
  const today = await loadTodayAtDesk(scope);
  const served = queueIn(today, queueId);
  const {present, atDoor} = await occupantsOf(scope, queueId, roomId);
  const next = atDoor ?? nextFor(scope, served.queue, served.waiting, roomId)?.ticket;
  return {
    present: present ? boardTicket(today, scope, present) : null,
    next: next ? boardTicket(today, scope, next) : null,
    waiting: served.waiting.length,
    away: today.tickets
      .filter(ticket => nextStopOf(today.queues, ticket) === served)
      .map(ticket => boardTicket(today, scope, ticket)),
  };
}

async function nextVisit(scope: Scope, queueId: string, roomId: string | null): Promise<NextVisit> {
  const {present, atDoor} = await occupantsOf(scope, queueId, roomId);
  const {result: calledId, undoId} = await undoable(scope, async edit => {
    if (present) await endVisit(edit, present.id);
    if (atDoor) {
      callAgain(edit, atDoor.id);
      return atDoor.id;
    }
    return present && !edit.inQueue(queueId).some(isWaiting) ? undefined : callNext(edit, queueId, roomId);
  });
  const today = await loadTodayAtDesk(scope);
  const viewOf = async (id?: string): Promise<NextVisit['called']> =>
    id ? boardTicket(today, scope, await findTicket(scope, id)) : null;
  return {ended: await viewOf(present?.id), called: await viewOf(calledId), undoId};
}

export const myRoomEndpoints = implement(myRoomRoutes, {
  view: ({scope, params, query}) => roomView(scope, params.id, query.roomId ?? null),
  nextVisit: {
    current: async ({scope, params, body}) => ({
      presentId: (await occupantsOf(scope, params.id, body.roomId ?? null)).present?.id ?? null,
    }),
    run: ({scope, params, body}) => nextVisit(scope, params.id, body.roomId ?? null),
  },
});
