import type {ReactElement} from 'react';
import {accountRoutes} from '#common/contract/accounts';
import {memberRoutes} from '#common/contract/members';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {LoadedList} from '#components/screen/LoadedList';
import {StaffScreen} from '../shared/StaffScreen';
import {Invite} from './Invite';
import {MemberRow} from './MemberRow';

export default function Team(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', memberRoutes.list, {});
  const ownEmail = useView('staff', accountRoutes.me, {}).data?.email;
  const title = t('shell.pages.Team');
  return (
    <StaffScreen title={title}>
      <LoadedList view={view} label={title}>
        {member => <MemberRow key={member.id} member={member} isMe={member.email === ownEmail} />}
      </LoadedList>
      <Invite />
    </StaffScreen>
  );
}
