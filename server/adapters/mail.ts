import {isIP} from 'node:net';
import {unescape} from 'node:querystring';
import type {Transporter} from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';
import type {MailState} from '#common/contract/accounts';
import {directionOf} from '#common/domain/direction';
import type {Language} from '#common/domain/languages';
import {SECOND} from '#common/domain/time';
import {isLoopback, type Config} from '#server/config';
import type {Log} from '#server/core/log';
import {rightToLeftHtml} from './mailHtml';

export interface Mail {
  to: string;
  subject: string;
  /** Always text, so a practice's name cannot become markup. */
  text: string;
  language?: Language;
  /** The same for every try, so that a mailbox can drop a second copy. */
  id?: string;
  calendarFile?: string;
  /** A page where the reader can stop further mail. */
  stopUrl?: string;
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

/** The port on which TLS begins before the greeting, whatever the URL's scheme says. */
const TLS_PORT = '465';

/** The name to greet with. Without one, nodemailer says `[127.0.0.1]`, which some relays refuse. */
function ownName({publicUrl, host}: Config): string | undefined {
  const name = (publicUrl ? new URL(publicUrl).hostname : host).replace(/^\[|\]$/g, '');
  if (isLoopback(name)) return undefined;
  return isIP(name) === 0 ? name : `[${isIP(name) === 6 ? 'IPv6:' : ''}${name}]`;
}

export function smtpOptions(smtpUrl: string, config: Config): SMTPTransport.Options {
  const url = new URL(smtpUrl);
  const local = isLoopback(url.hostname);
  return {
    name: ownName(config),
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:' || url.port === TLS_PORT,
    // Unlike decodeURIComponent, this takes a password with a bare % as it stands.
    auth: url.username ? {user: unescape(url.username), pass: unescape(url.password)} : undefined,
    ignoreTLS: local,
    requireTLS: !local,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  };
}

export function createMailer(config: Config): Mailer {
  const {smtpUrl, mailFrom: from} = config;
  if (!smtpUrl) return terminalMailer;
  const connect = async (): Promise<Transporter> =>
    (await import('nodemailer')).createTransport(smtpOptions(smtpUrl, config));
  return {
    async send({id, calendarFile, stopUrl, language, ...mail}) {
      const readsFromRight = language && directionOf(language) === 'rtl';
      const contentType = 'text/calendar; charset=utf-8';
      await (
        await connect()
      ).sendMail({
        ...mail,
        from,
        html: readsFromRight ? rightToLeftHtml(mail.text, language, stopUrl) : undefined,
        messageId: id && `<${id}@${/@([^>\s]+)/.exec(from)?.[1]}>`,
        attachments: calendarFile ? [{filename: 'appointment.ics', content: calendarFile, contentType}] : [],
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(language && {'Content-Language': language}),
          ...(stopUrl && {'List-Unsubscribe': `<${stopUrl}>`}),
        },
      });
    },
    verify: async () => void (await (await connect()).verify()),
  };
}

/** SMTP's 5xx is final. A refused login is not about this mail, and the operator can mend it. */
export function isRefusal(error: unknown): boolean {
  const {code, responseCode} = error as {code?: string; responseCode?: number};
  return responseCode === undefined ? code === 'EENVELOPE' : responseCode >= 500 && code !== 'EAUTH';
}

/** For a consumer of the outbox: notes what became of the mail, and throws only where another try may help. */
export async function deliverMail(
  {mailer, log}: {mailer: Mailer; log: Log},
  mail: Mail,
  note?: (state: MailState) => Promise<unknown>,
): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (err) {
    await note?.(isRefusal(err) ? 'refused' : 'delayed');
    if (isRefusal(err)) return log.warn({task: 'mail', err}, 'the mail server refused a mail');
    throw err;
  }
  await note?.('sent');
}
