// One try at one notification by one channel, and what follows from it.
import {
  heldUntil,
  isUnasked,
  lastChance,
  patienceFor,
  type Channel,
  type TextChannel,
} from '#common/domain/notifications/channels';
import {DAY, SECOND, type Instant} from '#common/domain/time';
import {RetryLater, type Delivery} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {foreignOrigins} from '#server/features/identity';
import {contactOf, linkOf, type Contact} from '../contacts/contacts';
import {sendPush} from '../push/deliver';
import {textAddressesOf} from './addresses';
import {importsWaitUntil, isWithinCaps} from './caps';
import {readMessage, type Message, type Readers} from './message';
import {channelsLeft, mark, tryNextChannel} from './notify';
import {addressRefOf, SEND_TEXT, type Letter, type TextOutcome} from './sendText';
import {isUnsettled, type Notification} from './tables';
import {wordText} from './wording';

/** Undefined where a report, a newer message or another process has dealt with it meanwhile. */
async function stillDue(scope: Scope, id: string, channel: Channel | null): Promise<Notification | undefined> {
  const notification = await scope.findRow('notifications', id);
  return notification && isUnsettled(notification) && notification.channel === channel ? notification : undefined;
}

async function writeLetter(
  {publicUrl}: Services,
  scope: Scope,
  notification: Notification,
  contact: Contact,
  message: Message,
): Promise<Letter | undefined> {
  const {id, channel} = notification;
  const to = channel && channel !== 'push' && textAddressesOf(scope, contact)[channel];
  if (!to) return undefined;
  return {
    id,
    to,
    text: wordText(scope.practice, notification, contact, message, linkOf(scope, publicUrl, contact)),
    endsAt: Math.min(lastChance(notification), message.push?.expiresAt ?? scope.now + DAY),
    calendarFile: channel === 'mail' ? await message.calendarFile?.(contact.language, publicUrl) : undefined,
    reportUrl: `${publicUrl}/sms/kannel/reports/${id}`,
  };
}

async function sendLetter(
  services: Services,
  notification: Notification & {madeOnline: boolean},
  channel: TextChannel,
  letter: Letter,
  attempts: number,
): Promise<TextOutcome> {
  const addressRef = addressRefOf(services, letter.to);
  const mayGo =
    notification.addressRef === addressRef ||
    (await services.store.write(notification.practiceId, async scope => {
      const [sourceRef] = await foreignOrigins(scope, [notification.contactId]);
      const isWithin = await isWithinCaps(services, scope.shared, {...notification, channel, to: letter.to, sourceRef});
      if (isWithin) await scope.updateRow('notifications', notification.id, {addressRef});
      return isWithin;
    }));
  const outcome = mayGo ? await SEND_TEXT[channel](services, letter, attempts) : ({state: 'failed'} as const);
  // A gateway that is only slow may send every copy, so it gets no third.
  return 'unanswered' in outcome && notification.unanswered ? {state: 'failed'} : outcome;
}

/** An import's confirmations wait a second more for each day ahead, so that the soonest appointments go first. */
function retryAt({clock}: Services, notification: Notification, until: Instant): RetryLater {
  if (!isUnasked(notification)) return new RetryLater(until - clock());
  const daysAhead = Math.max(0, notification.at - until) / DAY;
  return new RetryLater(until - clock() + daysAhead * SECOND, notification.at);
}

/** An import's confirmations are spread over as many days as they need. */
async function awaitTurn(services: Services, notification: Notification, channel: TextChannel): Promise<void> {
  if (!isUnasked(notification) || notification.addressRef) return;
  const until = await services.store.write(notification.practiceId, async scope => {
    const nextTurn = await importsWaitUntil(services, scope.shared, {...notification, channel});
    if (nextTurn && notification.state !== 'delayed') await mark(scope, notification, {state: 'delayed'});
    return nextTurn;
  });
  if (until) throw retryAt(services, notification, until);
}

export async function markSent(
  scope: Scope,
  notification: Notification,
  changes: Partial<Notification>,
): Promise<void> {
  const {recordId, topic} = notification;
  await mark(scope, notification, changes);
  await scope.emit({type: 'message_settled', recordId, topic, arrived: true});
}

/** Returns the time until the next try, if there is to be one. */
async function note(scope: Scope, tried: Notification, outcome: TextOutcome): Promise<number | undefined> {
  const notification = await stillDue(scope, tried.id, tried.channel);
  if (!notification) return undefined;
  if (outcome.state !== 'delayed') {
    if (outcome.state === 'failed') await tryNextChannel(scope, notification);
    else await markSent(scope, notification, {state: 'sent', gatewayId: outcome.gatewayId ?? null});
    return undefined;
  }
  const contact = await contactOf(scope, notification.recordId);
  const since = notification.state === 'held' ? scope.now : notification.changedAt;
  const isOutOfPatience = scope.now + outcome.wait - since > patienceFor(notification);
  if (isOutOfPatience && contact && (await channelsLeft(scope, notification, contact, tried.channel)).length > 0) {
    return void (await tryNextChannel(scope, notification));
  }
  const unanswered = notification.unanswered || outcome.unanswered === true;
  if (notification.state !== 'delayed' || unanswered !== notification.unanswered)
    await mark(scope, notification, {state: 'delayed', unanswered});
  return outcome.wait;
}

export async function deliverNotification(
  services: Services,
  readers: Readers,
  {id, channel, practiceId}: {id: string; channel: Channel; practiceId: string},
  {attempts}: Delivery,
): Promise<void> {
  const {store, clock} = services;
  const due = await store.read(practiceId, async scope => {
    const notification = await stillDue(scope, id, channel);
    if (!notification) return undefined;
    const contact = await contactOf(scope, notification.recordId);
    const message = contact && (await readMessage(scope, readers, notification, contact));
    const letter = contact && message && (await writeLetter(services, scope, notification, contact, message));
    return {notification, contact, message, letter, timeZone: scope.practice.timeZone};
  });
  if (!due) return;
  const {notification, contact, message, letter, timeZone} = due;
  if (!contact || !message) {
    return void (await store.write(practiceId, scope => scope.delete('notifications').where('id', '=', id).execute()));
  }
  if (lastChance(notification) <= clock())
    return store.write(practiceId, scope => mark(scope, notification, {state: 'failed'}));
  const morning = heldUntil(notification, clock(), timeZone);
  if (morning) {
    await store.write(practiceId, scope => mark(scope, notification, {state: 'held'}));
    throw retryAt(services, notification, morning);
  }

  let outcome: TextOutcome = {state: 'failed'};
  if (channel === 'push' && message.push)
    outcome = await sendPush(services, {...notification, attempts}, contact.deviceRefs, message.push);
  if (channel !== 'push' && letter) {
    await awaitTurn(services, notification, channel);
    const madeOnline = contact.ownDeviceRef !== null;
    outcome = await sendLetter(services, {...notification, madeOnline}, channel, letter, attempts);
  }
  const wait = await store.write(practiceId, scope => note(scope, notification, outcome));
  if (wait !== undefined) throw new RetryLater(wait);
}
