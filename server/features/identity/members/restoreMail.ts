import {STAFF_LANGUAGES, type StaffLanguage} from '#common/domain/languages';
import {dayOf, wallTimeOf, type Instant} from '#common/domain/time';
import {deliverMail} from '#server/adapters/mail';
import type {Events} from '#server/core/events';
import {consumer, type Consumer} from '#server/core/feature';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {WORDS} from '#server/words';
import {findAddressee} from './addressee';
import {listMembers} from './members';

declare module '#server/core/events' {
  interface Events {
    restore_to_tell: {memberId: string; madeAt: Instant; hasBookings: boolean};
  }
}

export async function tellAdmins(scope: Scope, {madeAt, hasBookings}: Events['restored']): Promise<void> {
  for (const {id: memberId, role, joined} of await listMembers(scope))
    if (role === 'admin' && joined) await scope.emit({type: 'restore_to_tell', memberId, madeAt, hasBookings});
}

export const restoreMail = (services: Services): Consumer =>
  consumer({
    name: 'restore-mail',
    events: ['restore_to_tell'],
    async deliver({memberId, madeAt, hasBookings}) {
      const admin = await findAddressee(services, memberId);
      if (!admin) return;
      const when = `${dayOf(madeAt, admin.timeZone).split('-').reverse().join('.')}, ${wallTimeOf(madeAt, admin.timeZone)}`;
      // An admin's language is not stored.
      const languages: readonly StaffLanguage[] = admin.country === 'CH' ? STAFF_LANGUAGES : ['de', 'en'];
      const text = languages.map(language => WORDS[language].restoreMail.text(when, hasBookings)).join('\n\n---\n\n');
      const subject = `${admin.practiceName}: ${WORDS.de.restoreMail.subject} / ${WORDS.en.restoreMail.subject}`;
      await deliverMail(services, {to: admin.email, subject, text});
    },
  });
