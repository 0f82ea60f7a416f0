import {heldUntil, type Topic} from '#common/domain/notifications/channels';
import type {Scope} from '#server/db/scope';
import {openCard, type OpenCard} from '../cards/cards';
import {isUnsettled} from './tables';

/** The card of a record's news that cannot have gone out yet. Undefined too once the patient has put it away. */
export async function cardWaitingForMorning(
  scope: Scope,
  recordId: string,
  topic: Topic,
): Promise<OpenCard | undefined> {
  const news = (await scope.rowsWhere('notifications', 'recordId', recordId)).find(row => row.topic === topic);
  const waits = news && isUnsettled(news) && !news.unanswered && heldUntil(news, scope.now, scope.practice.timeZone);
  const card = waits && news.cardId ? await scope.findRow('cards', news.cardId) : undefined;
  return card && openCard(scope, card);
}

export const isStillToTell = async (scope: Scope, recordId: string, topic: Topic): Promise<boolean> =>
  (await scope.rowsWhere('notifications', 'recordId', recordId)).some(row => row.topic === topic && isUnsettled(row));

export async function withdrawNews(scope: Scope, recordId: string, topic: Topic): Promise<void> {
  for (const news of await scope.rowsWhere('notifications', 'recordId', recordId))
    if (news.topic === topic) await scope.delete('notifications').where('id', '=', news.id).execute();
}
