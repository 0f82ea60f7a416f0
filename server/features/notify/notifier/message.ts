import type {Language} from '#common/domain/languages';
import type {RecordKind} from '#common/domain/practice/personalLink';
import type {Topic} from '#common/domain/notifications/channels';
import {wasReached} from '#common/contract/reach';
import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {currentCard, type CardReader} from '../cards/cards';
import type {Contact} from '../contacts/contacts';
import {newsOfCard, type News} from '../push/news';
import type {Notification} from './tables';

const SENTENCE_PRESETS = ['hold', 'same_time'] as const;

/** What a notification says at this moment. It is worked out anew for each try, so nothing untrue goes out. */
export interface Message {
  push?: News;
  /** The appointment's start, the time to leave, or the time of the call. */
  at?: Instant;
  /** In place of the topic's sentence. */
  preset?: (typeof SENTENCE_PRESETS)[number] | 'message';
  room?: string;
  calendarFile?: (language: Language, publicUrl: string) => Promise<string>;
}

/** Adds what only the record's own feature knows. Undefined: it is no longer true. */
export type MessageReader = (
  scope: Scope,
  notification: Notification,
  message: Message,
  contact: Contact,
) => Promise<Message | undefined>;

export interface Readers {
  cards: readonly CardReader[];
  messages: Partial<Record<RecordKind, MessageReader>>;
}

/** These take something back, and would only puzzle a patient who never heard it. */
const CORRECTS: Partial<Record<Topic, Topic>> = {call_withdrawn: 'called', place_back: 'place_lost'};

async function correctsNothing(scope: Scope, {topic, recordId, channel}: Notification): Promise<boolean> {
  // A withdrawn call is always pushed, since the call's own push may be on its way at this moment.
  if (!CORRECTS[topic] || (topic === 'call_withdrawn' && channel === 'push')) return false;
  const others = await scope.rowsWhere('notifications', 'recordId', recordId);
  return !others.some(other => other.topic === CORRECTS[topic] && (wasReached(other) || other.unanswered));
}

export async function readMessage(
  scope: Scope,
  readers: Readers,
  notification: Notification,
  contact: Contact,
): Promise<Message | undefined> {
  const card = notification.cardId ? await currentCard(scope, notification.cardId, readers.cards) : null;
  if (card === undefined || (await correctsNothing(scope, notification))) return undefined;
  const at = card?.at ? Date.parse(card.at) : undefined;
  const preset = SENTENCE_PRESETS.find(key => key === card?.preset);
  const message = card ? {push: newsOfCard(scope, card), at, preset} : {};
  const read = readers.messages[contact.kind];
  return read ? read(scope, notification, message, contact) : message;
}
