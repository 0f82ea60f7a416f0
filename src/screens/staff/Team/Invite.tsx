import type {ReactElement} from 'react';
import type {Role} from '#common/contract/accounts';
import {memberRoutes} from '#common/contract/members';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useSendInTurn} from '#common/data/useSendInTurn';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {TextField} from '#components/fields/TextField';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {OnlineButton} from '#screens/OnlineButton';

const ROLES: Role[] = ['staff', 'admin'];
const EMPTY = {email: '', role: 'staff' as Role};

export function Invite(): ReactElement {
  const t = useStaffWords();
  const fields = useFields(memberRoutes.invite.body, EMPTY);
  const invite = useAction('staff', memberRoutes.invite, {inline: true});
  const email = fields.text('email');

  const submit = useSendInTurn(email.value, invite.busy, async () => {
    const outcome = await fields.submit(body => invite.run({body}));
    if (!outcome?.ok) return false;
    fields.clearSent(EMPTY);
    toast(t('settings.team.sending', {email: outcome.answer.email}));
    return true;
  });

  return (
    <Section title={t('settings.team.invite')} hint={t('settings.team.inviteHint')}>
      <Card>
        <TextField
          label={t('account.signIn.email')}
          keypad="email"
          autoComplete="off"
          onSubmitEditing={submit}
          {...email}
          error={email.error ?? invite.errorText}
        />
        <ChoiceGroup
          label={t('settings.team.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`settings.roles.${value}`),
            hint: t(`settings.roleHints.${value}`),
          }))}
          {...fields.choice('role')}
        />
        <Row wrap>
          <OnlineButton icon="send" label={t('settings.team.send')} onPress={submit} busy={invite.busy} />
        </Row>
      </Card>
    </Section>
  );
}
