import {deskRoutes, whoWaits, type BulkResult, type WhoWaits} from '#common/contract/desk';
import type {ChangedTicket} from '#common/contract/tickets';
import type {Language} from '#common/domain/languages';
import {isActive, isWaiting} from '#common/domain/queue/states';
import {isoOrNull, MINUTE, type Instant} from '#common/domain/time';
import {byId, implement} from '#server/core/feature';
import {invalidInput} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {block, foreignOrigins} from '#server/features/identity';
import {findQueue, listQueues, pauseEnd, type QueueRow} from '../today/queues';
import {endedFor, type TicketRow} from '../today/rows';
import {loadQueueToday, loadToday, loadTodayAtDesk} from '../today/today';
import {callAgain, callNext} from './calls';
import type {DayEdit} from './dayEdit';
import {requireMove} from './guards';
import {addWalkIn, type Joining} from './join';
import {refuseOthersRoom} from './occupancy';
import {backToWaiting, moveTo, reorder, sendOn} from './places';
import {undo, undoable} from './undo';
import {boardView, finishedView, staffView} from './views';

/** Runs an undoable action, which returns the id of the ticket to answer with. */
async function undoableOnTicket(scope: Scope, action: (edit: DayEdit) => Promise<string>): Promise<ChangedTicket> {
  const {result, undoId} = await undoable(scope, action);
  return {undoId, ...(await staffView(scope, result))};
}

export const addUndoableWalkIn = (scope: Scope, body: Joining, language: Language): Promise<ChangedTicket> =>
  undoableOnTicket(scope, edit => addWalkIn(edit, body, language));

export const onTicket = (
  scope: Scope,
  id: string,
  action: (edit: DayEdit, id: string) => void | Promise<void>,
): Promise<ChangedTicket> =>
  undoableOnTicket(scope, async edit => {
    await action(edit, id);
    return id;
  });

/** The action gives the tickets that it reached. */
async function onMany(scope: Scope, action: (edit: DayEdit) => Promise<TicketRow[]>): Promise<BulkResult> {
  const {result, undoId} = await undoable(scope, action);
  return {count: result.length, undoId};
}

async function waitingIn(edit: DayEdit, queueId: string): Promise<TicketRow[]> {
  return edit.waitingIn((await findQueue(edit.scope, queueId)).id);
}

const whoWaitsIn = async (scope: Scope, queueId: string): Promise<WhoWaits> =>
  whoWaits((await loadQueueToday(scope, queueId)).waiting);

function sendAway(edit: DayEdit, tickets: TicketRow[], why: 'removed' | 'queue_cleared' | 'day_closed'): TicketRow[] {
  for (const ticket of tickets) {
    edit.change(ticket.id, endedFor(why, edit.scope.now));
    edit.tell(ticket, {kind: why});
  }
  return tickets;
}

/** Its undo brings the tickets back and lifts the block. */
export async function removeWithBlock(scope: Scope, tickets: TicketRow[], blockId: string): Promise<string | null> {
  const {undoId} = await undoable(scope, edit => {
    sendAway(edit, tickets, 'removed');
    edit.blockId = blockId;
  });
  return undoId;
}

function pause(edit: DayEdit, queue: QueueRow, until: Instant | null): void {
  const {now} = edit.scope;
  const isPaused = pauseEnd(queue, now) !== null;
  if (until === null) return edit.changeQueue(queue, isPaused ? {pausedUntil: now} : {});
  if (until <= now || until > edit.dayEndsAt) throw invalidInput({until: {code: 'pause_not_today'}});
  // The forecast starts on the whole minute, and would fit a call in before a pause that began later.
  edit.changeQueue(queue, {pausedFrom: isPaused ? queue.pausedFrom : now - (now % MINUTE), pausedUntil: until});
}

export const deskEndpoints = implement(deskRoutes, {
  board: ({scope}) => boardView(scope),
  finished: async ({scope}) => ({items: await finishedView(scope)}),
  callNext: ({scope, params, body}) =>
    undoableOnTicket(scope, async edit => {
      await refuseOthersRoom(edit, body);
      return callNext(edit, params.id, body.roomId ?? null);
    }),
  callAgain: {current: byId(staffView), run: ({scope, params}) => onTicket(scope, params.id, callAgain)},
  backToWaiting: {current: byId(staffView), run: ({scope, params}) => onTicket(scope, params.id, backToWaiting)},
  move: {
    current: byId(staffView),
    run: ({scope, params, body}) =>
      onTicket(scope, params.id, async (edit, id) => {
        const queue = await findQueue(scope, body.queueId);
        if (body.thenBack) sendOn(edit, id, queue);
        else moveTo(edit, [edit.ticket(id)], queue);
        if (body.beforeId !== undefined) reorder(edit, id, body.beforeId);
      }),
  },
  remove: {
    current: byId(staffView),
    run: ({scope, params, body}) =>
      onTicket(scope, params.id, async (edit, id) => {
        const ticket = edit.ticket(id);
        // A prankster who has already left can still be blocked.
        requireMove(isActive(ticket) || body.block === true);
        sendAway(edit, [ticket].filter(isActive), 'removed');
        if (body.block && ticket.deviceRef) {
          edit.blockId = await block(scope, [ticket.deviceRef, ...(await foreignOrigins(scope, [id]))]);
        }
      }),
  },
  pause: {
    current: async ({scope, params}) => ({
      pausedUntil: isoOrNull(pauseEnd(await findQueue(scope, params.id), scope.now)),
    }),
    run: ({scope, params, body}) =>
      onMany(scope, async edit => {
        pause(edit, await findQueue(scope, params.id), body.until === null ? null : Date.parse(body.until));
        return edit.waitingIn(params.id);
      }),
  },
  moveAll: {
    current: byId(whoWaitsIn),
    run: ({scope, params, body}) =>
      onMany(scope, async edit => {
        const waiting = await waitingIn(edit, params.id);
        moveTo(edit, waiting, await findQueue(scope, body.queueId));
        return waiting;
      }),
  },
  clear: {
    current: byId(whoWaitsIn),
    run: ({scope, params}) =>
      onMany(scope, async edit => sendAway(edit, await waitingIn(edit, params.id), 'queue_cleared')),
  },
  broadcast: ({scope, body: {queueId, ...content}}) =>
    onMany(scope, async edit => {
      const waiting = queueId ? await waitingIn(edit, queueId) : edit.tickets.filter(isWaiting);
      const {reachOf} = await loadTodayAtDesk(scope);
      const reached = waiting.filter(
        ticket => ticket.deviceRef ?? reachOf(ticket, scope.open(ticket, 'details').phone).textChannel,
      );
      for (const ticket of reached) edit.tell(ticket, {kind: 'broadcast', content});
      return reached;
    }),
  closeDay: {
    current: async ({scope}) => whoWaits((await loadToday(scope)).tickets.filter(isWaiting)),
    run: ({scope}) =>
      onMany(scope, async edit => {
        for (const queue of await listQueues(scope)) edit.changeQueue(queue, {closedUntil: edit.dayEndsAt});
        return sendAway(edit, edit.tickets.filter(isWaiting), 'day_closed');
      }),
  },
  undo: ({scope, params}) => undo(scope, params.id),
});
