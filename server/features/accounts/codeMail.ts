import {unexpired} from '../../adapters/database/unexpired';
import {deliverMail} from '../../adapters/mail';
import {consumer, type Consumer} from '../../core/feature';
import type {Services} from '../../core/services';
import {WORDS} from '../../words';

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
      const {subject, lead, rest} = WORDS[language].codeMail;
      await deliverMail({mailer, log}, {to: email, subject, text: `${lead}\n\n${code}\n\n${rest}`}, mail =>
        database.write(db => db.updateTable('signInCodes').set({mail}).where('id', '=', codeId).execute()),
      );
    },
  });
