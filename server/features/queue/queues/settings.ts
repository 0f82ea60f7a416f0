import {randomUUID} from 'node:crypto';
import type * as z from 'zod/mini';
import {queueProblems, type QueueDetails, type QueueHours, type queueRoutes} from '#common/contract/queues';
import {LIMITS} from '#common/domain/limits';
import {isActive} from '#common/domain/queue/states';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {forgetTickets} from '../tickets/forget';
import {retireNumbers} from '../tickets/numbers';
import {undoable} from '../tickets/undo';
import {findQueue, listQueues} from '../today/queues';
import {loadQueueToday} from '../today/today';

/** Without I and J, which are read as 1 and as each other across a waiting room. */
const LETTERS = [...'ABCDEFGHKL'];

export async function addQueue(scope: Scope, details: z.output<typeof QueueDetails>): Promise<string> {
  const queues = await listQueues(scope);
  const letter = LETTERS.find(each => !queues.some(queue => queue.letter === each));
  if (!letter || queues.length >= LIMITS.queues) throw new Refusal(queueProblems.queue_limit);
  const {name, access = 'walk_in', avgMinutes = 10, doctors = 1, maxLength = null} = details;
  const id = randomUUID();
  const alwaysOpen = {open: true, hours: '[]', earlyJoinMinutes: 0, autoClose: true};
  const queue = {id, name, letter, access, avgMinutes, doctors, maxLength, ...alwaysOpen, sortIndex: scope.rev};
  await scope.insertRow('queues', queue);
  return id;
}

/** Returns an undo id if the queue was opened or closed, since the board offers Undo for that. */
export async function changeQueue(
  scope: Scope,
  id: string,
  {hours, open, onlyToday, ...changes}: z.output<typeof queueRoutes.change.body>,
): Promise<string | null> {
  const queue = await findQueue(scope, id);
  const sorted = hours?.sort((a, b) => a.weekday - b.weekday || a.from.localeCompare(b.from)) ?? queue.hours;
  await scope.updateRow('queues', id, {...changes, hours: JSON.stringify(sorted)});
  if (open === undefined) return null;
  const {undoId} = await undoable(scope, edit => {
    if (open) edit.changeQueue(queue, {open, closedUntil: null, joiningClosedUntil: null});
    else edit.changeQueue(queue, onlyToday ? {joiningClosedUntil: edit.dayEndsAt} : {open});
  });
  return undoId;
}

export async function setAllHours(scope: Scope, hours: z.output<typeof QueueHours>): Promise<void> {
  for (const {id} of await listQueues(scope)) await changeQueue(scope, id, hours);
}

export async function removeQueue(scope: Scope, id: string): Promise<void> {
  const {tickets} = await loadQueueToday(scope, id);
  if (tickets.some(isActive)) throw new Refusal(queueProblems.queue_not_empty);
  await scope.emit({type: 'queue_deleting', queueId: id});
  await retireNumbers(scope, tickets);
  const deleted = await scope.delete('tickets').where('queueId', '=', id).returning('id').execute();
  await forgetTickets(
    scope,
    deleted.map(ticket => ticket.id),
  );
  await scope.delete('queues').where('id', '=', id).execute();
}
