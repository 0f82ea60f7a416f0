import {unescape} from 'node:querystring';
import type {Transporter} from 'nodemailer';
import type {MailState} from '#common/contract/accounts';
import {SECOND} from '#common/domain/time';
import {isLoopback, type Config} from '#server/config';
import type {Log} from '#server/core/log';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so a practice's name cannot become markup. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and signs in without sending. */
  verify(): Promise<void>;
}

const SMTP_TIMEOUT = 10 * SECOND;

const terminalMailer: Mailer = {
  send: async ({to, subject, text}) => void process.stdout.write(`\nMail to ${to}: ${subject}\n\n${text}\n\n`),
  verify: async () => {},
};

async function connect(smtpUrl: string): Promise<Transporter> {
  const {createTransport} = await import('nodemailer');
  const url = new URL(smtpUrl);
  const local = isLoopback(url.hostname);
  return createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    // Unlike decodeURIComponent, this takes a password with a bare % as it stands.
    auth: url.username ? {user: unescape(url.username), pass: unescape(url.password)} : undefined,
    ignoreTLS: local,
    requireTLS: !local,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
}

export function createMailer({smtpUrl, mailFrom}: Config): Mailer {
  if (!smtpUrl) return terminalMailer;
  return {
    send: async mail => void (await (await connect(smtpUrl)).sendMail({...mail, from: mailFrom})),
    verify: async () => void (await (await connect(smtpUrl)).verify()),
  };
}

/** SMTP's 5xx is final. A refused login is not about this mail, and the operator can mend it. */
function isRefusal(error: unknown): boolean {
  const {code, responseCode} = error as {code?: string; responseCode?: number};
  return responseCode === undefined ? code === 'EENVELOPE' : responseCode >= 500 && code !== 'EAUTH';
}

/** For a consumer of the outbox: notes what became of the mail, and throws only where another try may help. */
export async function deliverMail(
  {mailer, log}: {mailer: Mailer; log: Log},
  mail: Mail,
  note: (state: MailState) => Promise<unknown>,
): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (err) {
    await note(isRefusal(err) ? 'refused' : 'delayed');
    if (isRefusal(err)) return log.warn({task: 'mail', err}, 'the mail server refused a mail');
    throw err;
  }
  await note('sent');
}
