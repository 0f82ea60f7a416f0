import {randomUUID} from 'node:crypto';
import type {JSONColumnType} from 'kysely';
import {deskProblems} from '#common/contract/desk';
import {isActive, UNDO_MINUTES} from '#common/domain/queue/states';
import {MINUTE, type Instant} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {liftBlock} from '#server/features/identity';
import {listQueues, type QueueRow} from '../today/queues';
import {holdRoom} from '../today/rooms';
import {roomUsedBy, type TicketRow} from '../today/rows';
import {DayEdit, difference, type QueueChanges} from './dayEdit';
import {rivalOf} from './guards';
import {refuseOverflow} from './guards';
import {refuseTakenRooms, roomsHeldByHand} from './occupancy';
import {withdrawCall} from './places';

/** How to take one action back. */
interface UndoStep {
  rev: number;
  /** The former values of the fields that changed; null for a ticket that the action made. */
  tickets: {id: string; former: Partial<TicketRow> | null}[];
  queues: {id: string; former: QueueChanges; changes: QueueChanges}[];
  /** Rooms that had been marked busy by hand. */
  heldRoomIds: string[];
  cardIds: string[];
  blockId?: string;
}

declare module '#server/db/tables' {
  interface Tables {
    undoSteps: {id: string; practiceId: string; step: JSONColumnType<UndoStep>; expiresAt: Instant};
  }
}

/** Runs a board action, and stores what it takes to undo it. */
export async function undoable<Result>(
  scope: Scope,
  action: (edit: DayEdit) => Result | Promise<Result>,
): Promise<{result: Result; undoId: string | null}> {
  const edit = await DayEdit.begin(scope, 'staff');
  const result = await action(edit);
  const heldRooms = await roomsHeldByHand(edit);
  await edit.save();

  const {changed, cardIds, blockId} = edit;
  const step: UndoStep = {
    rev: scope.rev,
    tickets: changed.map(ticket => {
      const old = edit.before.get(ticket.id);
      return {id: ticket.id, former: old ? difference(ticket, {...old, staffActedAt: undefined}) : null};
    }),
    queues: edit.queueChanges.map(({queue, changes}) => ({
      id: queue.id,
      changes,
      former: difference<QueueChanges>({...queue, ...changes}, queue),
    })),
    heldRoomIds: heldRooms.filter(id => changed.some(ticket => roomUsedBy(ticket) === id)),
    cardIds,
    blockId,
  };
  if (changed.length + step.queues.length + cardIds.length === 0 && !blockId) return {result, undoId: null};

  const undoId = randomUUID();
  const expiresAt = Math.min(
    scope.now + UNDO_MINUTES * MINUTE,
    edit.dayEndsAt,
    ...changed.map(ticket => ticket.expiresAt),
  );
  await scope.insertRow('undoSteps', {id: undoId, step: JSON.stringify(step), expiresAt});
  return {result, undoId};
}

const cannotUndo = (): Refusal => new Refusal(deskProblems.cannot_undo);

function restoreTickets(edit: DayEdit, {rev, tickets}: UndoStep, queues: readonly QueueRow[]): void {
  for (const {id, former} of tickets) {
    const ticket = edit.before.get(id);
    // What `edit.note` set, such as "passed over", is restored whatever has happened since.
    if (former && former.changedRev === undefined) {
      if (ticket) edit.note(id, former);
      continue;
    }
    if (ticket?.changedRev !== rev) throw cannotUndo();
    const restored = {...ticket, ...former};
    if (!queues.some(queue => queue.id === restored.queueId)) throw cannotUndo();

    const hasJoinedAgain = !isActive(ticket) && isActive(restored) && rivalOf(edit, ticket);
    // One quick patient must not keep a whole cleared queue from coming back.
    if (hasJoinedAgain && tickets.length > 1) continue;
    if (hasJoinedAgain) throw cannotUndo();
    if (former) edit.note(id, former);
    else edit.remove(id);
  }
}

/** An undo can take a call back, and can bring one back. */
function followCalls(edit: DayEdit): void {
  for (const {id: ticketId, queueId, calledAt, callRev} of edit.changed) {
    const old = edit.before.get(ticketId);
    if (!old || old.calledAt === calledAt) continue;
    withdrawCall(edit, old);
    if (calledAt !== null) edit.emit({type: 'ticket_called', ticketId, queueId});
    if (callRev !== null) edit.emit({type: 'call_announced', ticketId, callRev});
  }
}

export async function undo(scope: Scope, id: string): Promise<void> {
  const {step} = found(await scope.from('undoSteps').select('step').where('id', '=', id).executeTakeFirst());
  const edit = await DayEdit.begin(scope, 'staff');
  const queues = await listQueues(scope);
  restoreTickets(edit, step, queues);
  await refuseTakenRooms(edit, step.rev);
  for (const queue of queues) refuseOverflow(edit, queue.id);
  for (const {id: queueId, former, changes} of step.queues) {
    const queue = queues.find(each => each.id === queueId);
    if (!queue) continue;
    if (Object.keys(difference<QueueChanges>(queue, changes)).length > 0) throw cannotUndo();
    edit.changeQueue(queue, former);
  }
  followCalls(edit);
  await edit.save();

  for (const roomId of step.heldRoomIds) await holdRoom(scope, roomId, edit.dayEndsAt);
  if (step.cardIds.length > 0) await scope.delete('cards').where('id', 'in', step.cardIds).execute();
  if (step.blockId) await liftBlock(scope, step.blockId);
  await scope.delete('undoSteps').where('id', '=', id).execute();
}
