// Chat, and cards that are not worth a mail or an SMS.
import {RetryLater, type Delivery} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {currentCard, type CardReader} from '../cards/cards';
import {sendPush} from '../push/deliver';
import {newsOfCard, newsOfMessage, type News} from '../push/news';
import {devicesOfCard} from './notify';

type Subject = {cardId: string} | {messageId: string};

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
  return message && !message.read ? [[message.deviceRef], newsOfMessage(scope, message)] : undefined;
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
