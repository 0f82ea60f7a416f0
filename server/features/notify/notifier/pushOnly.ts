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

function holdAtNight({now, practice}: Scope): void {
  const morning = endOfNight(now, practice.timeZone);
  if (morning) throw new RetryLater(morning - now);
}

async function hasJustWritten(scope: Scope, {threadId}: Row<'messages'>): Promise<boolean> {
  const thread = await scope.rowsWhere('messages', 'threadId', threadId);
  return thread.some(({sender, sentAt}) => sender === 'patient' && scope.now - sentAt < AWAITS_ANSWER);
}

async function whatToPush(
  scope: Scope,
  readers: readonly CardReader[],
  subject: Subject,
): Promise<[deviceRefs: string[], news: News] | undefined> {
  if ('cardId' in subject) {
    const card = await currentCard(scope, subject.cardId, readers);
    // The other triggers answer what the patient has just done, or come with their turn.
    if (card?.trigger === 'slot_tomorrow' || card?.kind === 'changed_by_link') holdAtNight(scope);
    return card && [await devicesOfCard(scope, card), newsOfCard(scope, card)];
  }
  const message = await scope.findRow('messages', subject.messageId);
  if (!message || message.read) return undefined;
  if (!(await hasJustWritten(scope, message))) holdAtNight(scope);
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
