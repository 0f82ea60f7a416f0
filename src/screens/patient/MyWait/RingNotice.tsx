import {useEffect, type ReactElement} from 'react';
import {checkRinging, turnOnRinging, useRinging} from '../../../common/data/patient/push';
import {useWords} from '../../../common/i18n';
import {keepAwake} from '../../../common/platform/attention';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';

/** Where no push can bring the call, only this screen can, so it says so and stays on. */
export function RingNotice(): ReactElement | null {
  const t = useWords();
  const ringing = useRinging();
  const mustStayOpen = ringing !== 'on' && ringing !== 'unknown';
  useEffect(() => void checkRinging(), []);
  useEffect(() => (ringing === 'on' ? undefined : keepAwake()), [ringing]);

  if (!mustStayOpen) return null;
  return (
    <Notice tone="neutral" icon="bell-off" title={t('push.keepOpen')} silent>
      <Stack gap="s">
        <Text>{t('push.why')}</Text>
        {ringing === 'undecided' && (
          <Button label={t('push.turnOn')} variant="secondary" small onPress={() => void turnOnRinging()} />
        )}
        {ringing === 'denied' && <Text color="quiet">{t('push.blocked')}</Text>}
      </Stack>
    </Notice>
  );
}
