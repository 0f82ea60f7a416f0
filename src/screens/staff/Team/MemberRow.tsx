import type {ReactElement} from 'react';
import type {Role} from '#common/contract/accounts';
import {memberRoutes, type Member} from '#common/contract/members';
import {act} from '#common/data/useAction';
import {useStaffWords, useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Menu} from '#components/overlays/Menu';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import {InvitationState} from './InvitationState';

export function MemberRow({member, isMe}: {member: Member; isMe: boolean}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {id, email, role, hasSecondFactor} = member;
  const otherRole: Role = role === 'admin' ? 'staff' : 'admin';
  const changeLabel = t(`settings.team.make.${otherRole}`);

  async function changeRole(): Promise<void> {
    // Anyone else's role can simply be changed back.
    const question = {
      title: t('settings.team.stepDown'),
      body: t('settings.team.stepDownHint'),
      confirmLabel: changeLabel,
    };
    if (isMe && !(await confirm(question))) return;
    await act('staff', memberRoutes.changeRole, {params: {id}, body: {role: otherRole}, shown: {role}});
  }

  async function remove(): Promise<void> {
    const question = {title: t('settings.team.removeQuestion', {email}), body: t('settings.team.removeHint')};
    if (!(await confirm({...question, confirmLabel: words('common.remove'), destructive: true}))) return;
    if ((await act('staff', memberRoutes.remove, {params: {id}, shown: {role}})).ok)
      toast(t('settings.team.removed', {email}));
  }

  return (
    <ListRow
      title={email}
      detail={[t(`settings.roles.${role}`), isMe && t('settings.team.you')].filter(Boolean).join(' · ')}
      actions={
        <Menu
          label={t('settings.team.actions', {email})}
          items={[
            {label: changeLabel, icon: 'user', onPress: () => void changeRole()},
            {label: t('settings.team.remove'), icon: 'user-x', destructive: true, onPress: () => void remove()},
          ]}
        />
      }
    >
      <InvitationState member={member} />
      {hasSecondFactor && <Status plain tone="success" icon="shield" label={t('security.factor.title')} />}
    </ListRow>
  );
}
