import type {Services} from '#server/core/services';
import type {Row} from '#server/db/tables';

type Addressee = Pick<Row<'members'>, 'practiceId' | 'invitedAt' | 'mail'> &
  Pick<Row<'practices'>, 'country' | 'timeZone'> & {email: string; practiceName: string};

/** What a mail to this member needs. Nothing once they have left the team. */
export const findAddressee = ({database}: Services, memberId: string): Promise<Addressee | undefined> =>
  database.db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.accountId')
    .innerJoin('practices', 'practices.id', 'members.practiceId')
    .select(['accounts.email', 'members.practiceId', 'members.invitedAt', 'members.mail'])
    .select(['practices.name as practiceName', 'practices.country', 'practices.timeZone'])
    .where('members.id', '=', memberId)
    .executeTakeFirst();
