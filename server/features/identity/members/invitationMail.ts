import {INVITATION_DAYS} from '#common/contract/members';
import type {StaffLanguage} from '#common/domain/languages';
import type {Instant} from '#common/domain/time';
import {deliverMail} from '#server/adapters/mail';
import {consumer, type Consumer} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {WORDS} from '#server/words';
import {findAddressee} from './addressee';

declare module '#server/core/events' {
  interface Events {
    member_invited: {memberId: string; language: StaffLanguage; invitedAt: Instant};
  }
}

export const invitationMail = (services: Services): Consumer =>
  consumer({
    name: 'invitation-mail',
    events: ['member_invited'],
    async deliver({memberId, language, invitedAt}) {
      const invited = await findAddressee(services, memberId);
      // Sending it again replaces a mail that is still being tried.
      if (invited?.invitedAt !== invitedAt) return;
      const letter = {
        to: invited.email,
        ...WORDS[language].invitationMail(invited.practiceName, `${services.publicUrl}/staff`, INVITATION_DAYS),
      };
      await deliverMail(services, letter, async mail => {
        if (mail === invited.mail) return;
        await services.store.write(invited.practiceId, scope =>
          scope.update('members').set({mail}).where('id', '=', memberId).where('invitedAt', '=', invitedAt).execute(),
        );
      });
    },
  });
