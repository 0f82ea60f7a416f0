// Decides, in the transaction that has the news, which channel is tried. The outbox does the sending.
import {randomUUID} from 'node:crypto';
import type {CardKind} from '#common/contract/cards';
import {channelsFor, isUrgent, type Channel, type Occasion, type Topic} from '#common/domain/notifications/channels';
import type {Events} from '#server/core/events';
import type {Scope} from '#server/db/scope';
import {openCard, type OpenCard} from '../cards/cards';
import {contactOf, type Contact} from '../contacts/contacts';
import {pushStateOf} from '../push/reach';
import {channelsOf, textAddressesOf} from './addresses';
import type {Notification} from './tables';

export interface Due {
  notificationId: string;
  /** Mail and SMS with the same one leave in turn, so that a correction cannot overtake what it corrects. */
  inTurnWith: string;
}

declare module '#server/core/events' {
  interface Events {
    urgent_push_due: Due;
    push_due: Due;
    mail_due: Due;
    sms_due: Due;
    /** A card that is not worth a mail or an SMS. */
    card_push_due: {cardId: string};
    /** A mail or SMS has gone out, or the carrier has reported that it did not arrive after all. */
    text_settled: {recordId: string; topic: Topic; arrived: boolean};
  }
}

/** The channels that are left to try after `tried`, in order. */
export async function channelsLeft(
  scope: Scope,
  occasion: Occasion,
  contact: Contact,
  tried: Channel | null = null,
): Promise<Channel[]> {
  const push = await pushStateOf(scope, contact.deviceRefs);
  const hasPush = occasion.topic === 'confirmed' ? push === 'on' : push !== 'none';
  const available = channelsOf(hasPush, textAddressesOf(scope, contact));
  const channels = channelsFor(occasion, tried ? [...available, tried] : available);
  return channels.slice(tried ? channels.indexOf(tried) + 1 : 0);
}

function enqueue(
  scope: Scope,
  {id, topic, recordId}: Pick<Notification, 'id' | 'topic' | 'recordId'>,
  channel: Channel,
): Promise<void> {
  const type = channel === 'push' && isUrgent(topic) ? 'urgent_push_due' : (`${channel}_due` as const);
  return scope.emit({type, notificationId: id, inTurnWith: topic === 'confirmed' ? id : recordId});
}

export const mark = (scope: Scope, {id}: Notification, changes: Partial<Notification>): Promise<void> =>
  scope.updateRow('notifications', id, {...changes, changedAt: scope.now});

/** Hands the message to the channel after the one that was tried. With none left, it has failed. */
export async function tryNextChannel(scope: Scope, notification: Notification): Promise<void> {
  const contact = await contactOf(scope, notification.recordId);
  const [channel] = contact ? await channelsLeft(scope, notification, contact, notification.channel) : [];
  if (!channel) return mark(scope, notification, {state: 'failed'});
  await mark(scope, notification, {channel, state: 'pending', addressRef: null, gatewayId: null, unanswered: false});
  await enqueue(scope, notification, channel);
}

const confirmedNumbers = new WeakMap<object, Set<string | null>>();

/** A series of visits is confirmed by one SMS, for the first. Each has its own reminder, with its own link. */
function isConfirmedAlready({transaction}: Scope, {mobile}: Contact): boolean {
  const numbers = confirmedNumbers.get(transaction) ?? new Set();
  const isKnown = numbers.has(mobile);
  confirmedNumbers.set(transaction, numbers.add(mobile));
  return isKnown;
}

type Subject = Partial<Pick<Notification, 'cardId' | 'callRev' | 'at'>>;

async function notify(scope: Scope, contact: Contact, topic: Topic, subject: Subject): Promise<void> {
  const {recordId} = contact;
  const {cardId = null, callRev = null, at = null} = subject;
  const row = {id: randomUUID(), contactId: contact.id, recordId, topic, cardId, callRev, at, createdAt: scope.now};
  const [channel = null] = await channelsLeft(scope, row, contact);
  if (topic === 'confirmed' && channel === 'sms' && isConfirmedAlready(scope, contact)) return;
  await scope.delete('notifications').where('recordId', '=', recordId).where('topic', '=', topic).execute();
  if (!channel && topic === 'confirmed') return;
  const state = channel ? 'pending' : 'unreachable';
  await scope.insertRow('notifications', {...row, channel, state, rev: scope.rev, changedAt: scope.now});
  if (channel) await enqueue(scope, row, channel);
}

/** For news that leaves no card, such as a call. It takes the place of the record's earlier message on this topic. */
export async function notifyPatient(
  scope: Scope,
  recordId: string,
  topic: Topic,
  subject: Subject = {},
): Promise<void> {
  const contact = await contactOf(scope, recordId);
  if (contact) await notify(scope, contact, topic, subject);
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
function topicOf({type, kind, trigger}: OpenCard, contact: Contact): Topic | undefined {
  if (trigger) return trigger === 'slot_tomorrow' && type === 'reminder' ? 'reminder' : undefined;
  return contact.kind === 'request' ? 'request_answered' : TOPIC_OF_KIND[kind];
}

/** Several workflows may remind of one appointment. Each is pushed, but one mail or SMS says it all. */
const wasReminded = async (scope: Scope, recordId: string, at: number | null): Promise<boolean> =>
  (await scope.rowsWhere('notifications', 'recordId', recordId)).some(row => row.topic === 'reminder' && row.at === at);

export const devicesOfCard = async (scope: Scope, card: OpenCard): Promise<string[]> => [
  ...new Set(
    [card.deviceRef ?? [], (await contactOf(scope, card.ticketId ?? card.refId ?? ''))?.deviceRefs ?? []].flat(),
  ),
];

export async function notifyOfCard(scope: Scope, {cardId, movedFrom = Infinity}: Events['card_added']): Promise<void> {
  const row = await scope.findRow('cards', cardId);
  // The day ends at 04:00, when nobody wants to be woken, and by the morning it is no news.
  // An expiry is told by a last message, which outlives the request's addresses.
  if (!row || row.kind === 'day_ended' || row.kind === 'expired') return;
  const card = openCard(scope, row);
  const contact = card.refId ? await contactOf(scope, card.refId) : undefined;
  const topic = contact && topicOf(card, contact);
  const at = card.at && topic && !isUrgent(topic) ? Math.min(Date.parse(card.at), movedFrom) : null;
  if (contact && topic && !(topic === 'reminder' && (await wasReminded(scope, contact.recordId, at)))) {
    await notify(scope, contact, topic, {cardId, at});
  } else if ((await pushStateOf(scope, await devicesOfCard(scope, card))) !== 'none') {
    await scope.emit({type: 'card_push_due', cardId});
  }
}

/** A new number or address gets the link, and whatever could not be told so far and is still true. */
export async function notifyNewAddress(scope: Scope, {recordId}: Events['contact_changed']): Promise<void> {
  await notifyPatient(scope, recordId, 'confirmed');
  for (const untold of await scope.rowsWhere('notifications', 'recordId', recordId)) {
    if (untold.state === 'failed' || untold.state === 'unreachable')
      await notifyPatient(scope, recordId, untold.topic, untold);
  }
}
