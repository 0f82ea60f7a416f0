import {useState, type ReactElement} from 'react';
import {reachRoutes} from '#common/contract/notifications';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {OnlineButton} from '#screens/OnlineButton';

/** Asks for no date of birth: whoever gets a stranger's messages has to be able to end them. */
export function StopMessages({token, wasStopped}: {token: string; wasStopped: boolean}): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const [stopped, setStopped] = useState(wasStopped);
  const stop = useAction('patient', reachRoutes.stop);

  async function toggle(): Promise<void> {
    if ((await stop.run({params: {code}, body: {token, stopped: !stopped}})).ok) setStopped(!stopped);
  }

  return (
    <Stack gap="s">
      {stopped && <Notice tone="neutral" icon="bell-off" text={t('contact.stopped')} />}
      <OnlineButton
        variant="quiet"
        label={t(stopped ? 'contact.resume' : 'contact.stop')}
        busy={stop.busy}
        onPress={toggle}
      />
    </Stack>
  );
}
