import {deliverMail} from '#server/adapters/mail';
import {consumer, type Consumer} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {unexpired} from '#server/db/unexpired';
import {WORDS} from '#server/words';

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
