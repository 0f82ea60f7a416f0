import {isUnfinished} from '#common/domain/requests/status';
import {iso} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {
  addCard,
  answerCardOf,
  isStillToTell,
  leaveLastMessage,
  linkedDevicesOf,
  passLinkToAnswer,
  screenPath,
  withdrawNews,
} from '#server/features/notify';
import {noteEndings} from '../unanswered/endings';
import type {RequestRow} from './rows';

async function tellLast(
  scope: Scope,
  row: Pick<RequestRow, 'id' | 'deviceRef' | 'language' | 'content'>,
  topic: 'request_expired' | 'request_answered',
): Promise<void> {
  const devices = [row, ...(await linkedDevicesOf(scope, row.id))];
  const due = await leaveLastMessage(scope, {
    topic,
    recordId: row.id,
    kind: 'request',
    language: row.language,
    // Of an expiry, only the device that sent the request has a card.
    deviceRefs: topic === 'request_expired' ? [row.deviceRef] : devices.map(({deviceRef}) => deviceRef),
    phone: scope.open(row, 'content').phone,
    push: {type: 'prescription', path: screenPath(scope)},
  });
  if (due) await scope.emit(due);
}

/** Both sides learn of what expires unfinished. The card quotes nothing of it. */
export async function noteExpired(scope: Scope, ids: string[]): Promise<void> {
  const rows = await scope
    .expiredAmong('requests', ids)
    .select(['id', 'deviceRef', 'kind', 'state', 'read', 'language', 'content', 'createdAt'])
    .execute();
  await noteEndings(
    scope,
    rows.map(row => ({id: row.id, kind: row.kind, finished: !isUnfinished(row)})),
  );
  for (const row of rows.filter(({state}) => state !== 'open')) {
    // News of a late answer waits for the morning, by when the request has taken its addresses with it.
    if ((await isStillToTell(scope, row.id, 'request_answered')) && (await answerCardOf(scope, row.id))) {
      await withdrawNews(scope, row.id, 'request_answered');
      await tellLast(scope, row, 'request_answered');
    }
    await passLinkToAnswer(scope, row.id);
  }
  for (const row of rows.filter(isUnfinished)) {
    const content = {requestKind: row.kind, sentAt: iso(row.createdAt)};
    await addCard(scope, {type: 'request', kind: 'expired', deviceRef: row.deviceRef, refId: row.id, content});
    await tellLast(scope, row, 'request_expired');
  }
}
