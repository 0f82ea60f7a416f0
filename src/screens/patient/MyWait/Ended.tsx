import type {ReactElement} from 'react';
import type {Ticket} from '#common/contract/tickets';
import {usePractice} from '#common/data/practice';
import {useWords, type PatientKey} from '#common/i18n';
import {space, type Tone} from '#common/theme';
import {EmergencyNotice} from '#components/patient/EmergencyNotice';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import type {IconName} from '#components/ui/Icon';
import {IconTile} from '#components/ui/IconTile';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {useOnToMyWait} from '../shared/useOnToMyWait';
import {Afterwards} from './Afterwards';

interface Ending {
  title: PatientKey;
  text: PatientKey;
  icon: IconName;
  tone: Tone;
}

function endingOf(ticket: Ticket | null): Ending {
  const own = (kind: 'in_room' | 'done' | 'no_show' | 'left' | 'none', icon: IconName, tone: Tone): Ending => ({
    title: `wait.end.${kind}.title`,
    text: `wait.end.${kind}.text`,
    icon,
    tone,
  });
  if (!ticket) return own('none', 'help-circle', 'neutral');
  if (ticket.state === 'in_room') return own('in_room', 'user-check', 'success');
  if (ticket.state === 'done') return own('done', 'check', 'success');
  if (ticket.state === 'no_show') return own('no_show', 'bell-off', 'warning');
  if (!ticket.endReason || ticket.endReason === 'by_patient') return own('left', 'log-out', 'neutral');
  if (ticket.endReason === 'day_ended' && ticket.calledAt) {
    return {title: 'cards.endedAfterCall', text: 'cards.endedAfterCallText', icon: 'moon', tone: 'neutral'};
  }
  return {title: `cards.${ticket.endReason}`, text: 'cards.placeLost', icon: 'slash', tone: 'warning'};
}

interface Props {
  /** Null when it has expired or is another device's. */
  ticket: Ticket | null;
  onHome: () => void;
  onJoin: () => void;
}

export function Ended({ticket, onHome, onJoin}: Props): ReactElement {
  const t = useWords();
  const practice = usePractice();
  // An old tab moves on to the ticket that the device has taken since.
  useOnToMyWait({except: ticket?.id});
  const {title, text, icon, tone} = endingOf(ticket);
  const canJoin = tone !== 'success' && ticket?.endReason !== 'removed' && practice.queues.some(queue => queue.open);
  return (
    <>
      <Card role="status" aria-live="polite" style={{alignItems: 'center', paddingVertical: space.xxl}}>
        <IconTile name={icon} tone={tone} large />
        <Text variant="heading" level={2} center>
          {t(title)}
        </Text>
        <Text color="quiet" center>
          {t(text)}
        </Text>
      </Card>
      <Afterwards ticket={ticket} />
      <Stack gap="s">
        <Button label={t('wait.end.home')} onPress={onHome} />
        {canJoin && <Button variant="secondary" label={t('wait.end.again')} onPress={onJoin} />}
      </Stack>
      {tone === 'warning' && <EmergencyNotice practice={practice} />}
    </>
  );
}
