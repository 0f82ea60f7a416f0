// By which way, and when, a patient is told something.
import {isNight} from '../booking/booking';
import {addDays, dayOf, HOUR, instantOf, MINUTE, RETENTION, SECOND, type Instant} from '../time';

/** Cheapest first. */
export const CHANNELS = ['push', 'mail', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];
export const TEXT_CHANNELS = ['mail', 'sms'] as const;
export type TextChannel = (typeof TEXT_CHANNELS)[number];

/** These are about the patient's turn, and are worthless after ten minutes. */
const URGENT_TOPICS = ['leave_now', 'leave_later', 'delayed', 'called', 'call_withdrawn', 'missed'] as const;

export const TOPICS = [
  ...URGENT_TOPICS,
  'place_lost',
  'place_back',
  'notice',
  'confirmed',
  'reminder',
  'moved',
  'cancelled',
  'earlier_slot',
  'message',
  'request_answered',
  'request_expired',
  'practice_deleted',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface Occasion {
  topic: Topic;
  createdAt: Instant;
  /** The start of the appointment in question. For a move, the earlier of the old and the new. See `isUnasked`. */
  at: Instant | null;
}

export const URGENT_LIFETIME = 10 * MINUTE;
/** Nearer to an appointment than this, news cannot wait for somebody to read their mail. */
const SHORT_NOTICE = 24 * HOUR;
/** Nearer than this to the end of the night, it cannot wait for the morning either. */
const TIME_TO_GET_READY = 3 * HOUR;

export const isUrgent = (topic: Topic): boolean => (URGENT_TOPICS as readonly Topic[]).includes(topic);

/** An import's confirmation, which nobody is waiting for. No other is given the start, until which it can wait. */
export const isUnasked = (occasion: Occasion): occasion is Occasion & {topic: 'confirmed'; at: Instant} =>
  occasion.topic === 'confirmed' && occasion.at !== null;

const isAboutQueue = (topic: Topic): boolean =>
  isUrgent(topic) || topic === 'place_lost' || topic === 'place_back' || topic === 'notice';

/** Whether a patient who does not know would come at the wrong time, for an appointment before `until`. */
const changesPlansBefore = ({topic, at}: Occasion, until: Instant): boolean =>
  (topic === 'moved' || topic === 'cancelled' || topic === 'practice_deleted') && at !== null && at < until;

const isPressing = (occasion: Occasion): boolean =>
  isAboutQueue(occasion.topic) || changesPlansBefore(occasion, occasion.createdAt + SHORT_NOTICE);

/** Of the channels that a patient has, those to try, in order. Each is the fallback of the one before. */
export function channelsFor(occasion: Occasion, available: readonly Channel[]): Channel[] {
  const order: readonly Channel[] = isPressing(occasion) ? ['push', 'sms', 'mail'] : CHANNELS;
  const channels = order.filter(channel => available.includes(channel));
  if (occasion.topic !== 'confirmed') return channels;
  // It carries the link, which a push may not. A device that rings has the record already, and needs no paid copy.
  return channels.filter(channel => channel === 'mail' || (channel === 'sms' && !available.includes('push')));
}

/** How long a channel that keeps failing is tried before the next one takes over. */
export const patienceFor = (occasion: Occasion): number => (isPressing(occasion) ? 5 * SECOND : 15 * MINUTE);

/** After this, sending would do more harm than good. */
export const lastChance = (occasion: Occasion): Instant =>
  isUnasked(occasion) ? occasion.at : occasion.createdAt + (isUrgent(occasion.topic) ? URGENT_LIFETIME : RETENTION);

/** Null by day. */
export function endOfNight(now: Instant, timeZone: string): Instant | null {
  if (!isNight(now, timeZone)) return null;
  const day = dayOf(now, timeZone);
  const thisMorning = instantOf(day, '07:00', timeZone);
  return now < thisMorning ? thisMorning : instantOf(addDays(day, 1), '07:00', timeZone);
}

/** For so long after doing something, a patient is taken to be awake and waiting for the answer. */
export const AWAITS_ANSWER = HOUR;

/** The morning for which a message waits, or null if it may go now. */
export function heldUntil(occasion: Occasion, now: Instant, timeZone: string): Instant | null {
  const isAnswer = occasion.topic === 'confirmed' && !isUnasked(occasion) && now - occasion.createdAt < AWAITS_ANSWER;
  const morning = endOfNight(now, timeZone);
  if (!morning || isAboutQueue(occasion.topic) || isAnswer) return null;
  return changesPlansBefore(occasion, morning + TIME_TO_GET_READY) ? null : morning;
}
