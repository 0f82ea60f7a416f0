import {isUnfinished} from '#common/domain/requests/status';
import {iso} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {addCard, leaveLastMessage, passLinkToAnswer, screenPath} from '#server/features/notify';
import {noteEndings} from '../unanswered/endings';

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
  for (const {id} of rows.filter(({state}) => state !== 'open')) await passLinkToAnswer(scope, id);
  for (const row of rows.filter(isUnfinished)) {
    const content = {requestKind: row.kind, sentAt: iso(row.createdAt)};
    await addCard(scope, {type: 'request', kind: 'expired', deviceRef: row.deviceRef, refId: row.id, content});
    const due = await leaveLastMessage(scope, {
      topic: 'request_expired',
      recordId: row.id,
      kind: 'request',
      language: row.language,
      deviceRefs: [row.deviceRef],
      phone: scope.open(row, 'content').phone,
      push: {type: 'prescription', path: screenPath(scope)},
    });
    if (due) await scope.emit(due);
  }
}
