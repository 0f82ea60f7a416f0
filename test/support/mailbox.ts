import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {eventually} from './eventually';

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const unread: {
    to: string;
    subject: string;
    text: string;
    html?: string;
    language?: string;
    calendar?: string;
    stopUrl?: string;
  }[] = [];
  /** The names that senders greeted with. */
  const greetings: string[] = [];
  const logins: [user: string, password: string][] = [];
  /** Addresses that are answered with this SMTP code. */
  const refusing = new Map<string, number>();
  const tries: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onAuth({username, password}, _session, done) {
      logins.push([username, password]);
      done(null, {user: username});
    },
    onRcptTo({address}, _session, done) {
      tries.push(address);
      const responseCode = refusing.get(address);
      done(responseCode ? Object.assign(new Error('Not taken'), {responseCode}) : undefined);
    },
    onData(stream, session, done) {
      simpleParser(stream).then(({subject, text, html, attachments, headers}) => {
        const calendar = attachments.find(({contentType}) => contentType === 'text/calendar')?.content.toString();
        const stopUrl = headers.get('list')?.unsubscribe?.url;
        greetings.push(session.hostNameAppearsAs);
        const language = headers.get('content-language');
        unread.push({
          to: session.envelope.rcptTo[0].address,
          subject,
          text,
          html: html || undefined,
          language,
          calendar,
          stopUrl,
        });
        done();
      }, done);
    },
  });
  smtp.on('error', () => {});
  await new Promise(resolve => smtp.listen(0, '127.0.0.1', resolve));

  /** Waits for the next mail to this address whose text matches, and takes it out. */
  async function take(to: string, pattern = /./) {
    const mail = await eventually(() => unread.find(one => one.to === to && pattern.test(one.text)), `mail to ${to}`);
    return unread.splice(unread.indexOf(mail), 1)[0];
  }

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    unread,
    logins,
    greetings,
    refusing,
    triesTo: (to: string) => tries.filter(one => one === to).length,
    take,
    takeCode: async (to: string) => /^\d{8,}$/m.exec((await take(to, /^\d{8,}$/m)).text)[0],
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
