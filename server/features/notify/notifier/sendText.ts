import {MINUTE, type Instant} from '#common/domain/time';
import {isRefusal} from '#server/adapters/mail';
import {createSmsGateway} from '#server/adapters/sms';
import type {Services} from '#server/core/services';
import {retryWait} from '#server/jobs/outbox';
import type {Outcome} from '../push/deliver';
import {notifierSettings} from './settings';
import type {Text} from './wording';

/** Long enough for a delivery report to show that the gateway took the message after all. */
const WAIT_FOR_REPORT = MINUTE;

export const addressRefOf = ({keys}: Services, address: string): string =>
  keys.hash('patient addresses', address.toLowerCase());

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
  const {subject, mail, link, language} = text;
  try {
    await mailer.send({id, to, subject, text: mail, language, stopUrl: link, calendarFile});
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
