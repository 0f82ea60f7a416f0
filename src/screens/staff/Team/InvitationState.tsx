import type {ReactElement} from 'react';
import {memberRoutes, type Invitation, type Member} from '#common/contract/members';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import type {Tone} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';

const TONES: Record<Invitation['state'], Tone> = {
  sending: 'info',
  sent: 'info',
  unknown: 'info',
  delayed: 'warning',
  expired: 'warning',
  refused: 'error',
  failed: 'error',
};

export function InvitationState({member: {id, email, invitation}}: {member: Member}): ReactElement | null {
  const t = useStaffWords();
  const {moment} = useTimes();
  const offline = useOffline();
  const inviteAgain = useAction('staff', memberRoutes.inviteAgain);
  if (!invitation) return null;
  const {state, endsAt} = invitation;
  const tone = TONES[state];

  async function sendAgain(): Promise<void> {
    if ((await inviteAgain.run({params: {id}})).ok) toast(t('settings.team.sending', {email}));
  }

  return (
    <Row wrap>
      <Status
        plain
        tone={tone}
        icon={tone === 'info' ? 'mail' : undefined}
        label={t(`settings.team.invitation.${state}`)}
      />
      {(state === 'sent' || state === 'unknown') && (
        <Note>{t('settings.team.validUntil', {day: moment(endsAt).format('ll')})}</Note>
      )}
      <Button
        small
        variant="secondary"
        label={t('settings.team.sendAgain')}
        aria-label={`${t('settings.team.sendAgain')}: ${email}`}
        onPress={sendAgain}
        busy={inviteAgain.busy}
        disabled={Boolean(offline)}
      />
    </Row>
  );
}
