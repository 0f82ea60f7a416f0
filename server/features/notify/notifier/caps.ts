// How much mail and SMS may go out in a day. Sign-up is open, and anybody can type in anybody's number.
import {isUrgent, type TextChannel, type Topic} from '#common/domain/notifications/channels';
import {DAY, type Instant} from '#common/domain/time';
import type {Services} from '#server/core/services';
import {countUse, type Allowance} from '#server/db/counters';
import type {Db} from '#server/db/tables';
import {notifierSettings} from './settings';

/** From all practices together. Messages about a turn are counted apart, so that no others can use up a call. */
const MOST_A_DAY_TO_ONE: Record<TextChannel, number> = {sms: 10, mail: 20};
/** Of a practice's day. Strangers can order some messages at will, and must leave enough for those that staff send. */
const SHARES = {confirmations: 0.5, automatic: 0.75, source: 0.2, imports: 1 / 3};
/** These follow from a patient's own record, with nobody at the desk doing anything. */
const AUTOMATIC: readonly Topic[] = [
  'confirmed',
  'leave_now',
  'leave_later',
  'delayed',
  'reminder',
  'earlier_slot',
  'request_expired',
];

/** `anna+1@` and `an.na@` usually end in one mailbox. */
const mailboxOf = (address: string): string =>
  address.toLowerCase().replace(/^[^@]+(?=@)/, name => name.replace(/\+.*|\./g, ''));

type Cap = Omit<Allowance, 'window'>;

interface Sending {
  channel: TextChannel;
  to: string;
  topic: Topic;
  practiceId: string;
  /** A patient's device made the record, and not the desk. */
  madeOnline?: boolean;
  /** The address that it came from, unless that is the practice's own. */
  sourceRef?: string;
  /** Its patient can give it one address after another, and each is sent the news again. */
  recordId?: string;
}

/** Counts one of an import's confirmations, which must not use up the day's calls. Tells until when it has to wait. */
export function importsWaitUntil(
  {keys, clock, config}: Services,
  db: Db,
  {channel, practiceId}: Pick<Sending, 'channel' | 'practiceId'>,
): Promise<Instant | undefined> {
  const most = Math.ceil(notifierSettings(config).dailyLimits[channel] * SHARES.imports);
  return countUse(db, keys, clock(), [{key: `${channel} imports from ${practiceId}`, most, window: DAY}]);
}

/** Counts one message. The narrowest cap comes first, so that a flood that it stops cannot use up the practice's day. */
export async function isWithinCaps(
  {keys, clock, config, log}: Services,
  db: Db,
  {channel, to, topic, practiceId, madeOnline, sourceRef, recordId}: Sending,
): Promise<boolean> {
  const most = notifierSettings(config).dailyLimits[channel];
  const ofOne = (who: string): Cap => ({key: `${channel} ${who} ${isUrgent(topic)}`, most: MOST_A_DAY_TO_ONE[channel]});
  const share = (name: keyof typeof SHARES, of = practiceId): Cap => ({
    key: `${channel} ${name} from ${of}`,
    most: Math.ceil(most * SHARES[name]),
  });
  const isOrdered = madeOnline && AUTOMATIC.includes(topic);
  const caps = {
    recipient: ofOne(`to ${mailboxOf(to)}`),
    ...(recordId && {record: ofOne(`about ${recordId}`)}),
    ...(isOrdered && sourceRef && {source: share('source', sourceRef)}),
    ...(isOrdered && topic === 'confirmed' && {confirmations: share('confirmations')}),
    ...(isOrdered && {automatic: share('automatic')}),
    practice: {key: `${channel} from ${practiceId}`, most},
  };
  for (const [cap, allowance] of Object.entries(caps)) {
    if (!(await countUse(db, keys, clock(), [{...allowance, window: DAY}]))) continue;
    log.warn({task: channel, cap}, 'a message was not sent, because a daily limit is used up');
    return false;
  }
  return true;
}
