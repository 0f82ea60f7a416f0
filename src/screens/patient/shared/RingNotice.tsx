import {useEffect, type ReactElement} from 'react';
import {reachRoutes} from '#common/contract/notifications';
import {useContact} from '#common/data/patient/contact';
import {checkPushStatus, turnOnPush, usePushStatus} from '#common/data/patient/push';
import {usePractice} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
import {chime} from '#common/platform/attention';
import {useNeedsTap} from '#common/platform/attention/needsTap';
import {keepAwake} from '#common/platform/attention/wakeLock';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {InsteadOfPush} from './contact/InsteadOfPush';

interface Props {
  /** The ticket or booking. */
  recordId: string;
}

/** After a reload a browser may give neither sound nor a wake lock. Any tap brings both; the button also plays the chime. */
function AskForTap(): ReactElement | null {
  const t = useWords();
  const {sound, screen} = useNeedsTap();
  if (!sound && !screen) return null;
  return (
    <Notice tone="warning" icon={sound ? 'volume-x' : 'sun'} title={t(sound ? 'push.soundOff' : 'push.screenOff')}>
      <Button
        small
        variant="secondary"
        label={t(sound ? 'push.soundOn' : 'push.screenOn')}
        onPress={() => sound && chime('message')}
      />
    </Notice>
  );
}

/** Where no push can bring the call, only an SMS or this screen can, so it says so and stays on. */
function KeepOpen({recordId}: Props): ReactElement | null {
  const t = useWords();
  const {code} = usePractice();
  const status = usePushStatus();
  const own = useView('patient', reachRoutes.ownPush, status === 'on' ? {params: {code}} : null, {memoryOnly: true});
  const ringing = own.data?.refused ? 'unavailable' : status;
  const mustStayOpen = ringing !== 'on' && ringing !== 'unknown';
  const contact = useContact(recordId).data;
  useEffect(() => void checkPushStatus(), []);
  // A lock that a tap has brought must outlast the other changes of status: WebKit would not grant it again.
  const rings = ringing === 'on';
  useEffect(() => (rings ? undefined : keepAwake()), [rings]);

  if (!mustStayOpen) return null;
  if (contact?.bySms && !contact.stopped) {
    return (
      <Notice
        tone="success"
        icon="message-square"
        title={t('contact.bySms')}
        text={contact.phone ?? undefined}
        silent
      />
    );
  }
  return (
    <Notice tone="neutral" icon="bell-off" title={t('push.keepOpen')} silent>
      <Stack gap="s">
        <Text>{t('push.why')}</Text>
        {ringing === 'undecided' && <Button label={t('push.turnOn')} variant="secondary" small onPress={turnOnPush} />}
        {ringing === 'denied' && <Text color="quiet">{t('push.blocked')}</Text>}
        {contact && <InsteadOfPush contact={contact} />}
      </Stack>
    </Notice>
  );
}

/** All that could keep the call from reaching the patient. */
export function RingNotice({recordId}: Props): ReactElement {
  return (
    <>
      <AskForTap />
      <KeepOpen recordId={recordId} />
    </>
  );
}
