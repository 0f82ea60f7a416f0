// Which cards are worth a mail or an SMS, and which are only pushed.
import type {CardKind} from '#common/contract/cards';
import {isUrgent, type Topic} from '#common/domain/notifications/channels';
import type {Events} from '#server/core/events';
import type {Scope} from '#server/db/scope';
import {openCard, type OpenCard} from '../cards/cards';
import {linkedDevicesOf} from '../contacts/access';
import {contactOf} from '../contacts/contacts';
import {pushStateOf} from '../push/reach';
import {notify} from './notify';

declare module '#server/core/events' {
  interface Events {
    card_push_due: {cardId: string};
  }
}

const TOPIC_OF_KIND: Partial<Record<string, Topic>> = {
  leave_now: 'leave_now',
  leave_later: 'leave_later',
  delayed: 'delayed',
  removed: 'place_lost',
  queue_cleared: 'place_lost',
  day_closed: 'place_lost',
  broadcast: 'notice',
  moved: 'moved',
  cancelled: 'cancelled',
  earlier_slot: 'earlier_slot',
  message: 'message',
} satisfies Partial<Record<CardKind, Topic>>;

/** Undefined for a card that is only pushed: of the workflows' cards, all but tomorrow's reminder. */
function topicOf({type, kind, trigger}: OpenCard): Topic | undefined {
  if (trigger) return trigger === 'slot_tomorrow' && type === 'reminder' ? 'reminder' : undefined;
  return type === 'request' || type === 'prescription' ? 'request_answered' : TOPIC_OF_KIND[kind];
}

/** Several workflows may remind of one appointment. Each is pushed, but one mail or SMS says it all. */
const wasReminded = async (scope: Scope, recordId: string, at: number | null): Promise<boolean> =>
  (await scope.rowsWhere('notifications', 'recordId', recordId)).some(row => row.topic === 'reminder' && row.at === at);

/** Those that list it. A link without a date of birth shows only the cards about the record itself. */
export async function devicesOfCard(scope: Scope, {deviceRef, ticketId, refId}: OpenCard): Promise<string[]> {
  const recordId = ticketId ?? refId;
  const linked = recordId ? await linkedDevicesOf(scope, recordId) : [];
  const shownOn = linked.filter(({verified}) => verified || recordId === refId);
  return [...new Set([{deviceRef}, ...shownOn].flatMap(device => device.deviceRef ?? []))];
}

export async function notifyOfCard(scope: Scope, {cardId}: Events['card_added']): Promise<void> {
  const row = await scope.findRow('cards', cardId);
  // The day ends at 04:00, when nobody wants to be woken, and by the morning it is no news.
  // An expiry is told by a last message, which outlives the request's addresses.
  if (!row || row.kind === 'day_ended' || row.kind === 'expired') return;
  const card = openCard(scope, row);
  const topic = topicOf(card);
  const contact = topic && card.refId ? await contactOf(scope, card.refId) : undefined;
  const at =
    card.at && topic && !isUrgent(topic) ? Math.min(Date.parse(card.at), card.movedFrom?.start ?? Infinity) : null;
  if (contact && topic && !(topic === 'reminder' && (await wasReminded(scope, contact.recordId, at)))) {
    await notify(scope, contact, topic, {cardId, at});
  } else if ((await pushStateOf(scope, await devicesOfCard(scope, card))) !== 'none') {
    await scope.emit({type: 'card_push_due', cardId});
  }
}
