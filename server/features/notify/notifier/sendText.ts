import {isUrgent, type TextChannel, type Topic} from '#common/domain/notifications/channels';
import {DAY, MINUTE, type Instant} from '#common/domain/time';
import {isRefusal} from '#server/adapters/mail';
import {createSmsGateway} from '#server/adapters/sms';
import type {Services} from '#server/core/services';
import {countUse} from '#server/db/counters';
import type {Db} from '#server/db/tables';
import {retryWait} from '#server/jobs/outbox';
import type {Outcome} from '../push/deliver';
import {notifierSettings} from './settings';
import type {Text} from './wording';

/** From all practices together. Messages about a turn are counted apart, so that no others can use up a call. */
const MOST_A_DAY_TO_ONE: Record<TextChannel, number> = {sms: 10, mail: 20};
/** Long enough for a delivery report to show that the gateway took the message after all. */
const WAIT_FOR_REPORT = MINUTE;

export const addressRefOf = ({keys}: Services, address: string): string =>
  keys.hash('patient addresses', address.toLowerCase());

/** Counts one message. The recipient comes first, so that a flood to one number cannot use up the practice's day. */
export async function isWithinCaps(
  {keys, clock, config, log}: Services,
  db: Db,
  {channel, to, topic, practiceId}: {channel: TextChannel; to: string; topic: Topic; practiceId: string},
): Promise<boolean> {
  const caps = {
    recipient: {key: `${channel} to ${to.toLowerCase()} ${isUrgent(topic)}`, most: MOST_A_DAY_TO_ONE[channel]},
    practice: {key: `${channel} from ${practiceId}`, most: notifierSettings(config).dailyLimits[channel]},
  };
  for (const [cap, allowance] of Object.entries(caps)) {
    if (!(await countUse(db, keys, clock(), [{...allowance, window: DAY}]))) continue;
    log.warn({task: channel, cap}, 'a message was not sent, because a daily limit is used up');
    return false;
  }
  return true;
}

export interface Letter {
  id: string;
  to: string;
  text: Text;
  endsAt: Instant;
  calendarFile?: string;
  reportUrl?: string;
}

export type TextOutcome = Outcome & {gatewayId?: string; unanswered?: true};

async function sendMail({mailer, log}: Services, letter: Letter, attempts: number): Promise<TextOutcome> {
  const {id, to, text, calendarFile} = letter;
  try {
    await mailer.send({id, to, subject: text.subject, text: text.mail, stopUrl: text.link, calendarFile});
    return {state: 'sent'};
  } catch (err) {
    log.warn({task: 'mail', err}, 'the mail server did not take a mail');
    return isRefusal(err) ? {state: 'failed'} : {state: 'delayed', wait: retryWait(attempts)};
  }
}

async function sendSms({config, clock, log}: Services, letter: Letter, attempts: number): Promise<TextOutcome> {
  const {sms} = notifierSettings(config);
  if (!sms) return {state: 'failed'};
  const validMinutes = Math.max(1, Math.ceil((letter.endsAt - clock()) / MINUTE));
  const receipt = await createSmsGateway(sms).send({...letter, text: letter.text.sms, validMinutes});
  if (receipt.outcome === 'sent') return {state: 'sent', gatewayId: receipt.gatewayId};
  log.warn({task: 'sms', ...receipt}, 'the SMS gateway did not take a message');
  if (receipt.outcome === 'unanswered') return {state: 'delayed', wait: WAIT_FOR_REPORT, unanswered: true};
  return receipt.outcome === 'busy' ? {state: 'delayed', wait: retryWait(attempts)} : {state: 'failed'};
}

export const SEND_TEXT = {mail: sendMail, sms: sendSms};
