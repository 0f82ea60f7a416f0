// How much mail and SMS may go out in a day. Sign-up is open, and anybody can type in anybody's number.
import {isUrgent, type TextChannel, type Topic} from '#common/domain/notifications/channels';
import {DAY} from '#common/domain/time';
import type {Services} from '#server/core/services';
import {countUse} from '#server/db/counters';
import type {Db} from '#server/db/tables';
import {notifierSettings} from './settings';

/** From all practices together. Messages about a turn are counted apart, so that no others can use up a call. */
const MOST_A_DAY_TO_ONE: Record<TextChannel, number> = {sms: 10, mail: 20};
/** Of a practice's day. Strangers can order confirmations at will, and must leave enough for calls and cancellations. */
const SHARE_OF_ONLINE_CONFIRMATIONS = 0.5;

/** `anna+1@` and `an.na@` usually end in one mailbox. */
const mailboxOf = (address: string): string =>
  address.toLowerCase().replace(/^[^@]+(?=@)/, name => name.replace(/\+.*|\./g, ''));

interface Sending {
  channel: TextChannel;
  to: string;
  topic: Topic;
  practiceId: string;
  /** A patient's device made the record, and not the desk. */
  madeOnline?: boolean;
}

/** Counts one message. The narrowest cap comes first, so that a flood that it stops cannot use up the practice's day. */
export async function isWithinCaps(
  {keys, clock, config, log}: Services,
  db: Db,
  {channel, to, topic, practiceId, madeOnline}: Sending,
): Promise<boolean> {
  const most = notifierSettings(config).dailyLimits[channel];
  const confirmations = {
    key: `${channel} confirmations from ${practiceId}`,
    most: Math.ceil(most * SHARE_OF_ONLINE_CONFIRMATIONS),
  };
  const caps = {
    recipient: {key: `${channel} to ${mailboxOf(to)} ${isUrgent(topic)}`, most: MOST_A_DAY_TO_ONE[channel]},
    ...(madeOnline && topic === 'confirmed' && {confirmations}),
    practice: {key: `${channel} from ${practiceId}`, most},
  };
  for (const [cap, allowance] of Object.entries(caps)) {
    if (!(await countUse(db, keys, clock(), [{...allowance, window: DAY}]))) continue;
    log.warn({task: channel, cap}, 'a message was not sent, because a daily limit is used up');
    return false;
  }
  return true;
}
