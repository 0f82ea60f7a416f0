import {deskProblems} from '#common/contract/desk';
import {pickNext, type NextCall} from '#common/domain/forecast/arrival';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {awaitsRing} from '../today/callers';
import {findQueue, pauseEnd, type QueueRow} from '../today/queues';
import {findRoom} from '../today/rooms';
import type {TicketRow} from '../today/rows';
import {lookUpTicket} from '../today/today';
import type {DayEdit} from './dayEdit';
import {requireMove} from './guards';
import {endVisitIn} from './occupancy';

export interface Call {
  ticketId: string;
  callRev: number;
}

declare module '#server/core/events' {
  interface Events {
    /** The first call, Call again, and a change of room. `ticket_called` is raised for the first only. */
    call_announced: Call;
  }
}

/** False for a call that was undone, answered or repeated since: it must not be pushed late. */
export async function callStands(scope: Scope, {ticketId, callRev}: Call): Promise<boolean> {
  const ticket = await lookUpTicket(scope, ticketId);
  return ticket?.state === 'called' && ticket.callRev === callRev;
}

function stampCall(edit: DayEdit, ticketId: string): void {
  const {now, rev} = edit.scope;
  edit.change(ticketId, {lastCalledAt: now, callRev: rev});
  edit.emit({type: 'call_announced', ticketId, callRev: rev});
}

export async function callInto(edit: DayEdit, ticketId: string, roomId: string | null): Promise<void> {
  await endVisitIn(edit, roomId);
  edit.change(ticketId, {roomId});
  stampCall(edit, ticketId);
}

export async function callTicket(edit: DayEdit, ticketId: string, roomId: string | null): Promise<void> {
  const {now} = edit.scope;
  const queue = await findQueue(edit.scope, edit.ticket(ticketId).queueId);
  if (pauseEnd(queue, now)) edit.changeQueue(queue, {pausedUntil: now});
  edit.change(ticketId, {state: 'called', calledAt: now, passedOver: false});
  edit.emit({type: 'ticket_called', ticketId, queueId: queue.id});
  await callInto(edit, ticketId, roomId);
}

/** Where doctors share a queue, someone who has come back is left for the room that sent them, while others wait. */
export function nextFor(
  scope: Scope,
  {doctors}: QueueRow,
  waiting: readonly TicketRow[],
  roomId: string | null,
): NextCall<TicketRow> | null {
  const isForColleague = ({backForRoomId, urgent}: TicketRow): boolean =>
    doctors > 1 && !urgent && roomId !== null && backForRoomId !== null && backForRoomId !== roomId;
  const own = waiting.filter(ticket => !isForColleague(ticket));
  return pickNext(
    (own.length > 0 ? own : waiting).map(ticket => ({...ticket, awaitsRing: awaitsRing(scope, ticket)})),
    scope.now,
  );
}

export async function callNext(edit: DayEdit, queueId: string, roomId: string | null): Promise<string> {
  const {scope} = edit;
  const queue = await findQueue(scope, queueId);
  if (roomId) await findRoom(scope, roomId);
  const next = nextFor(scope, queue, edit.waitingIn(queueId), roomId);
  if (!next) throw new Refusal(deskProblems.queue_empty);

  for (const {id} of next.passedOver) edit.note(id, {passedOver: true});
  await callTicket(edit, next.ticket.id, roomId);
  return next.ticket.id;
}

export function callAgain(edit: DayEdit, ticketId: string): void {
  requireMove(edit.ticket(ticketId).state === 'called');
  stampCall(edit, ticketId);
}
