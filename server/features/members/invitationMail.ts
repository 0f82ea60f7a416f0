import type {StaffLanguage} from '../../../src/common/domain/languages';
import {consumer, type Consumer} from '../../core/feature';
import type {Services} from '../../core/services';

declare module '../../core/events' {
  interface Events {
    member_invited: {memberId: string; language: StaffLanguage};
  }
}

const WORDS: Record<StaffLanguage, (practice: string, link: string) => {subject: string; text: string}> = {
  de: (practice, link) => ({
    subject: `Einladung: ${practice}`,
    text: `Sie wurden in das Team von „${practice}“ aufgenommen. Melden Sie sich mit dieser E-Mail-Adresse an:\n\n${link}`,
  }),
  en: (practice, link) => ({
    subject: `Invitation: ${practice}`,
    text: `You have been added to the team of “${practice}”. Sign in with this email address:\n\n${link}`,
  }),
  fr: (practice, link) => ({
    subject: `Invitation : ${practice}`,
    text: `Vous faites désormais partie de l’équipe de « ${practice} ». Connectez-vous avec cette adresse e-mail :\n\n${link}`,
  }),
  it: (practice, link) => ({
    subject: `Invito: ${practice}`,
    text: `Ora fa parte del team di «${practice}». Acceda con questo indirizzo e-mail:\n\n${link}`,
  }),
};

export const invitationMail = (services: Services): Consumer =>
  consumer({
    name: 'invitation-mail',
    events: ['member_invited'],
    async deliver({memberId, language}) {
      const invited = await services.database.db
        .selectFrom('members')
        .innerJoin('accounts', 'accounts.id', 'members.accountId')
        .innerJoin('practices', 'practices.id', 'members.practiceId')
        .select(['accounts.email', 'practices.name'])
        .where('members.id', '=', memberId)
        .executeTakeFirst();
      if (invited)
        await services.mailer.send({
          to: invited.email,
          ...WORDS[language](invited.name, `${services.publicUrl}/staff`),
        });
    },
  });
