// News that a record has gone. It has no contact left to read, so it keeps its own copy of the address until it is sent.
import {randomUUID} from 'node:crypto';
import type {PushData} from '#common/contract/push';
import {
  channelsFor,
  heldUntil,
  patienceFor,
  type Channel,
  type Occasion,
  type TextChannel,
} from '#common/domain/notifications/channels';
import {personalLink} from '#common/domain/practice/personalLink';
import {HOUR, RETENTION, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import type {Event} from '#server/core/events';
import {consumer, RetryLater, type Consumer, type Delivery} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {PracticeRow, Row} from '#server/db/tables';
import {unexpired} from '#server/db/unexpired';
import {contactRowOf, type Contact} from '../contacts/contacts';
import {holdAddresses, releaseAddress} from '../push/addresses';
import {sendPush} from '../push/deliver';
import {pushStateOf} from '../push/reach';
import {channelsOf, textAddressesOf, type TextAddresses} from './addresses';
import {isWithinCaps} from './caps';
import {SEND_TEXT, type TextOutcome} from './sendText';
import {wordText} from './wording';

interface Content {
  occasion: Occasion;
  practice: Pick<PracticeRow, 'id' | 'code' | 'name' | 'phone' | 'address' | 'timeZone'>;
  channels: Channel[];
  deviceRefs: string[];
  push: PushData & {type: 'booking' | 'notice' | 'prescription'};
  addresses: TextAddresses;
  about: Pick<Ending, 'kind' | 'language' | 'start'>;
  /** Of a link that outlives the record. */
  token?: string;
}

declare module '#server/db/tables' {
  interface Tables {
    lastMessages: {
      id: string;
      deviceRef: string | null;
      content: Sealed<Content>;
      /** The channel for which it has been counted against the caps. */
      counted: TextChannel | null;
      expiresAt: Instant;
    };
  }
}

declare module '#server/core/events' {
  interface Events {
    last_message_due: {messageId: string; channel: Channel};
  }
}

inBackups('lastMessages', 'never');

/** Somebody who would otherwise come for nothing is worth a day of trying. */
const TRIED_FOR = {practice_deleted: RETENTION, request_expired: HOUR, request_answered: HOUR};

type Ending = Pick<Contact, 'recordId' | 'kind' | 'phone' | 'language' | 'deviceRefs'> & {
  topic: keyof typeof TRIED_FOR;
  /** Of a booking. */
  start?: Instant;
  push: Content['push'];
};

/** Call it just before the record is deleted. Returns the event for the outbox, unless there is no way to its patient. */
export async function leaveLastMessage(scope: Scope, ending: Ending): Promise<Event<'last_message_due'> | undefined> {
  const {now, shared} = scope;
  const {topic, deviceRefs, push, kind, language, start} = ending;
  const contact = await contactRowOf(scope, ending.recordId);
  const email = contact ? scope.open(contact, 'email') : null;
  const addresses = textAddressesOf(scope, {phone: ending.phone, email, stopped: contact?.stopped ?? false});
  const occasion = {topic, createdAt: now, at: start ?? now};
  const channels = channelsFor(occasion, channelsOf((await pushStateOf(scope, deviceRefs)) !== 'none', addresses));
  if (!channels[0]) return undefined;

  const id = randomUUID();
  const {code, name, phone, address, timeZone} = scope.practice;
  const practice = {id: scope.practice.id, code, name, phone, address, timeZone};
  const token = contact && topic === 'request_answered' ? scope.open(contact, 'token') : undefined;
  const expiresAt = Math.max((heldUntil(occasion, now, timeZone) ?? now) + HOUR, now + TRIED_FOR[topic]);
  const plain = {occasion, practice, channels, deviceRefs, push, addresses, about: {kind, language, start}, token};
  const content = scope.transaction.serverKeys.seal(id, 'content', plain);
  await shared.insertInto('lastMessages').values({id, deviceRef: deviceRefs[0], content, expiresAt}).execute();
  await holdAddresses(shared, deviceRefs, expiresAt);
  return {type: 'last_message_due', messageId: id, channel: channels[0]};
}

async function send(
  services: Services,
  {id, counted, expiresAt}: Row<'lastMessages'>,
  {occasion, practice, deviceRefs, push: data, addresses, about, token}: Content,
  channel: Channel,
  delivery: Delivery,
): Promise<TextOutcome> {
  if (channel === 'push') {
    const news = {data, tag: `ended-${data.path}`, urgent: false, expiresAt};
    return sendPush(services, delivery, deviceRefs, {...news, say: words => ({body: words[data.type]})});
  }
  const to = addresses[channel] ?? '';
  const link = token && personalLink(services.publicUrl, practice.code, token);
  const text = wordText(practice, occasion, about, {at: about.start}, link);
  const mayGo =
    counted === channel ||
    (await services.store.transaction(async ({db}) => {
      const {topic} = occasion;
      const madeOnline = topic === 'request_expired';
      const isWithin = await isWithinCaps(services, db, {channel, to, practiceId: practice.id, topic, madeOnline});
      if (isWithin) await db.updateTable('lastMessages').set({counted: channel}).where('id', '=', id).execute();
      return isWithin;
    }));
  const outcome = mayGo && (await SEND_TEXT[channel](services, {id, to, text, endsAt: expiresAt}, delivery.attempts));
  // No report could show whether an unanswered SMS went out, so it is not repeated.
  return outcome && !outcome.unanswered ? outcome : {state: 'failed'};
}

export const lastMessages = (services: Services): Consumer =>
  consumer({
    name: 'last-messages',
    events: ['last_message_due'],
    async deliver({messageId, channel}, delivery) {
      const {database, store, keys, clock} = services;
      const stored = database.db.selectFrom('lastMessages').selectAll().where('id', '=', messageId);
      const row = await stored.where(unexpired(clock())).executeTakeFirst();
      if (!row) return;
      const content = keys.open(row, 'content');
      const {occasion, channels, deviceRefs} = content;
      const morning = heldUntil(occasion, clock(), content.practice.timeZone);
      if (morning) throw new RetryLater(morning - clock());

      const outcome = await send(services, row, content, channel, delivery);
      const next = outcome.state === 'sent' ? undefined : channels[channels.indexOf(channel) + 1];
      if (outcome.state === 'delayed' && !(next && clock() + outcome.wait - delivery.createdAt > patienceFor(occasion)))
        throw new RetryLater(outcome.wait);
      await store.transaction(async transaction => {
        if (next) return transaction.enqueue({type: 'last_message_due', messageId, channel: next});
        await transaction.db.deleteFrom('lastMessages').where('id', '=', messageId).execute();
        for (const deviceRef of deviceRefs) await releaseAddress(transaction, deviceRef, row.expiresAt);
      });
    },
  });
