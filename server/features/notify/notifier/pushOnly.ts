// Chat, and cards that are not worth a mail or an SMS.
import {AWAITS_ANSWER, endOfNight} from '#common/domain/notifications/channels';
import {RetryLater, type Delivery} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {currentCard, type CardReader} from '../cards/cards';
import {sendPush} from '../push/deliver';
import {newsOfCard, newsOfMessage, type News} from '../push/news';
import {devicesOfCard} from './cardNews';

type Subject = {cardId: string} | {messageId: string};

/** An answer at night waits for the morning, unless the patient has just written. */
async function holdAtNight(scope: Scope, {threadId}: Row<'messages'>): Promise<void> {
  const {now, practice} = scope;
  const morning = endOfNight(now, practice.timeZone);
  if (!morning) return;
  const thread = await scope.rowsWhere('messages', 'threadId', threadId);
  const isAwake = thread.some(({sender, sentAt}) => sender === 'patient' && now - sentAt < AWAITS_ANSWER);
  if (!isAwake) throw new RetryLater(morning - now);
}

async function whatToPush(
  scope: Scope,
  readers: readonly CardReader[],
  subject: Subject,
): Promise<[deviceRefs: string[], news: News] | undefined> {
  if ('cardId' in subject) {
    const card = await currentCard(scope, subject.cardId, readers);
    return card && [await devicesOfCard(scope, card), newsOfCard(scope, card)];
  }
  const message = await scope.findRow('messages', subject.messageId);
  if (!message || message.read) return undefined;
  await holdAtNight(scope, message);
  return [[message.deviceRef], newsOfMessage(scope, message)];
}

export async function deliverPushOnly(
  services: Services,
  readers: readonly CardReader[],
  subject: Subject,
  delivery: Delivery,
): Promise<void> {
  const due = await services.store.read(delivery.practiceId ?? '', scope => whatToPush(scope, readers, subject));
  const outcome = due && (await sendPush(services, delivery, ...due));
  if (outcome?.state === 'delayed') throw new RetryLater(outcome.wait);
}
