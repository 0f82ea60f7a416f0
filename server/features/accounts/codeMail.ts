import type {StaffLanguage} from '../../../src/common/domain/languages';
import {unexpired} from '../../adapters/database/unexpired';
import {deliverMail} from '../../adapters/mail';
import {consumer, type Consumer} from '../../core/feature';
import type {Services} from '../../core/services';

const WORDS: Record<StaffLanguage, {subject: string; lead: string; rest: string}> = {
  de: {
    subject: 'Ihr Anmeldecode für das Wartezimmer',
    lead: 'Ihr Anmeldecode lautet:',
    rest: 'Er gilt zehn Minuten und nur einmal. Wenn Sie ihn nicht angefordert haben, müssen Sie nichts tun.',
  },
  en: {
    subject: 'Your sign-in code for Waiting Room',
    lead: 'Your sign-in code is:',
    rest: 'It works once, for ten minutes. If you did not ask for it, you need do nothing.',
  },
  fr: {
    subject: 'Votre code de connexion à la salle d’attente',
    lead: 'Votre code de connexion est :',
    rest: 'Il est valable dix minutes, une seule fois. Si vous ne l’avez pas demandé, vous n’avez rien à faire.',
  },
  it: {
    subject: 'Il Suo codice di accesso alla sala d’attesa',
    lead: 'Il Suo codice di accesso è:',
    rest: 'Vale dieci minuti e una sola volta. Se non lo ha richiesto, non deve fare nulla.',
  },
};

export const codeMail = ({database, keys, mailer, log, clock}: Services): Consumer =>
  consumer({
    name: 'code-mail',
    events: ['code_requested'],
    async deliver({codeId}) {
      const row = await database.db
        .selectFrom('signInCodes')
        .selectAll()
        .where('id', '=', codeId)
        .where(unexpired(clock()))
        .executeTakeFirst();
      if (!row) return;
      const {email, code, language} = keys.open(row, 'letter');
      const {subject, lead, rest} = WORDS[language];
      await deliverMail({mailer, log}, {to: email, subject, text: `${lead}\n\n${code}\n\n${rest}`}, mail =>
        database.write(db => db.updateTable('signInCodes').set({mail}).where('id', '=', codeId).execute()),
      );
    },
  });
