import {INVITATION_DAYS} from '../../../src/common/contract/members';
import type {StaffLanguage} from '../../../src/common/domain/languages';
import type {Instant} from '../../../src/common/domain/time';
import {deliverMail} from '../../adapters/mail';
import {consumer, type Consumer} from '../../core/feature';
import type {Services} from '../../core/services';

declare module '../../core/events' {
  interface Events {
    /** Release 1.0 queued it without `invitedAt`. */
    member_invited: {memberId: string; language: StaffLanguage; invitedAt?: Instant};
  }
}

const WORDS: Record<StaffLanguage, (practice: string, link: string) => {subject: string; text: string}> = {
  de: (practice, link) => ({
    subject: `Einladung: ${practice}`,
    text: `Sie wurden in das Team von „${practice}“ aufgenommen. Melden Sie sich innerhalb von ${INVITATION_DAYS} Tagen mit dieser E-Mail-Adresse an:\n\n${link}`,
  }),
  en: (practice, link) => ({
    subject: `Invitation: ${practice}`,
    text: `You have been added to the team of “${practice}”. Sign in with this email address within ${INVITATION_DAYS} days:\n\n${link}`,
  }),
  fr: (practice, link) => ({
    subject: `Invitation : ${practice}`,
    text: `Vous faites désormais partie de l’équipe de « ${practice} ». Connectez-vous dans les ${INVITATION_DAYS} jours avec cette adresse e-mail :\n\n${link}`,
  }),
  it: (practice, link) => ({
    subject: `Invito: ${practice}`,
    text: `Ora fa parte del team di «${practice}». Acceda entro ${INVITATION_DAYS} giorni con questo indirizzo e-mail:\n\n${link}`,
  }),
};

export const invitationMail = (services: Services): Consumer =>
  consumer({
    name: 'invitation-mail',
    events: ['member_invited'],
    async deliver({memberId, language, invitedAt = null}) {
      const invited = await services.database.db
        .selectFrom('members')
        .innerJoin('accounts', 'accounts.id', 'members.accountId')
        .innerJoin('practices', 'practices.id', 'members.practiceId')
        .select(['accounts.email', 'practices.name', 'members.practiceId', 'members.invitedAt', 'members.mail'])
        .where('members.id', '=', memberId)
        .executeTakeFirst();
      // Sending it again replaces a mail that is still being tried.
      if (invited?.invitedAt !== invitedAt) return;
      const letter = {to: invited.email, ...WORDS[language](invited.name, `${services.publicUrl}/staff`)};
      await deliverMail(services, letter, async mail => {
        if (mail === invited.mail) return;
        await services.store.write(invited.practiceId, scope =>
          scope
            .update('members')
            .set({mail})
            .where('id', '=', memberId)
            .where('invitedAt', invitedAt === null ? 'is' : '=', invitedAt)
            .execute(),
        );
      });
    },
  });
