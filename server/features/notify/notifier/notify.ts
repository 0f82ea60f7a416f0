// Decides, in the transaction that has the news, which channel is tried. The outbox does the sending.
import {randomUUID} from 'node:crypto';
import {
  channelsFor,
  isUnasked,
  isUrgent,
  type Channel,
  type Occasion,
  type Topic,
} from '#common/domain/notifications/channels';
import type {Events} from '#server/core/events';
import type {Scope} from '#server/db/scope';
import {contactOf, type Contact} from '../contacts/contacts';
import {pushStateOf} from '../push/reach';
import {channelsOf, textAddressesOf} from './addresses';
import {isUnsettled, UNSETTLED, type Notification} from './tables';
import {withdrawNews} from './unsent';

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
    /** A message has gone out, or it turns out not to have reached the patient after all. */
    message_settled: {recordId: string; topic: Topic; arrived: boolean};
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
function isConfirmedAlready({transaction}: Scope, {phone}: Contact): boolean {
  const numbers = confirmedNumbers.get(transaction) ?? new Set();
  const isKnown = numbers.has(phone);
  confirmedNumbers.set(transaction, numbers.add(phone));
  return isKnown;
}

type Subject = Partial<Pick<Notification, 'cardId' | 'callRev' | 'at'>>;

export async function notify(scope: Scope, contact: Contact, topic: Topic, subject: Subject): Promise<void> {
  const {recordId} = contact;
  const {cardId = null, callRev = null, at = null} = subject;
  const row = {id: randomUUID(), contactId: contact.id, recordId, topic, cardId, callRev, at, createdAt: scope.now};
  const [channel = null] = await channelsLeft(scope, row, contact);
  if (topic === 'confirmed' && channel === 'sms' && !isUnasked(row) && isConfirmedAlready(scope, contact)) return;
  await withdrawNews(scope, recordId, topic);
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

/** For a record that an undo has brought back: the outbox may have given up on what was on its way. */
export async function resumeNews(scope: Scope, recordId: string): Promise<void> {
  for (const news of (await scope.rowsWhere('notifications', 'recordId', recordId)).filter(isUnsettled)) {
    await notifyPatient(scope, recordId, news.topic, news);
  }
}

/** A backup holds what was on its way, but not the outbox that would send it. */
export async function resumeAllNews(scope: Scope): Promise<void> {
  const unsettled = scope.from('notifications').select('recordId').distinct().where('state', 'in', UNSETTLED);
  for (const {recordId} of await unsettled.execute()) {
    await scope.letOthersIn();
    await resumeNews(scope, recordId);
  }
}

/** A confirmation says nothing of these, so they are repeated if they went to the wrong address. */
const NOT_IN_CONFIRMATION: readonly Topic[] = ['cancelled', 'message', 'request_answered', 'leave_now', 'called'];

/** A new number or address gets the link, and whatever has not reached the patient so far and is still true. */
export async function notifyNewAddress(
  scope: Scope,
  {recordId, misdirected = []}: Events['contact_changed'],
): Promise<void> {
  await notifyPatient(scope, recordId, 'confirmed');
  for (const earlier of await scope.rowsWhere('notifications', 'recordId', recordId)) {
    const {state, topic, channel} = earlier;
    const wentAstray = misdirected.some(each => each === channel) && NOT_IN_CONFIRMATION.includes(topic);
    if (wentAstray) await scope.emit({type: 'message_settled', recordId, topic, arrived: false});
    if (wentAstray || state === 'failed' || state === 'unreachable')
      await notifyPatient(scope, recordId, topic, earlier);
  }
}
