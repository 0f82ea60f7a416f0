import {MIRROR_PATHS} from '#common/contract/firestore';
import type {Documents} from '#server/adapters/firebase/firestore';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {practiceView} from '#server/features/practice';
import {boardTicket, loadTodayAtDesk, patientTicket, staffQueue} from '#server/features/queue';
import {staffUidOf} from './users';

/**
 * All that Firestore gets of a practice: numbers, states and ids. `version` moves with anything that the API would
 * show for the record, so a listener knows when to fetch it, and is keyed, so it tells nothing.
 */
export async function documentsOf(scope: Scope, services: Services): Promise<Documents> {
  const documents: Documents = new Map();
  const {id: practiceId, suspendedAt} = scope.practice;
  if (suspendedAt !== null) return documents;
  const add = (path: string, fields: object, shown: unknown): void => {
    const version = services.keys.hash('mirror', JSON.stringify([fields, shown])).slice(0, 12);
    documents.set(path, {...fields, practiceId, version, rev: scope.rev});
  };

  // The rules look these up, so that a removal does not wait for the end of a token.
  for (const {accountId, joined} of await scope.allRows('members')) {
    if (joined) add(MIRROR_PATHS.staff(practiceId, staffUidOf(accountId)), {}, null);
  }

  const today = await loadTodayAtDesk(scope);
  const practice = {...(await practiceView(scope, services)), queues: []};
  for (const queue of today.queues) {
    const view = staffQueue(scope, queue);
    const fields = {length: view.length, open: view.access === 'walk_in' && view.closedReason === null};
    add(`${MIRROR_PATHS.queues(practiceId)}/${view.id}`, fields, [view, practice]);
  }

  for (const row of today.byId.values()) {
    const {rev, ...ticket} = patientTicket(today, scope, row);
    const {ahead, etaMinutes, state, roomName} = ticket;
    const fields = {ahead, etaMinutes, state, roomName, owner: row.deviceRef};
    add(MIRROR_PATHS.ticket(row.id), fields, [ticket, boardTicket(today, scope, row)]);
  }

  const messages = await scope.from('messages').select(['id', 'deviceRef', 'read']).execute();
  for (const {id, deviceRef, read} of messages) {
    add(`${MIRROR_PATHS.messages(practiceId, deviceRef)}/${id}`, {messageId: id, owner: deviceRef}, read);
  }
  return documents;
}
