import type {ReactElement} from 'react';
import type {Ticket} from '#common/contract/tickets';
import {useTicketChange} from '#common/data/patient/myTicket';
import {useOffline} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';

const SHARE_ROW = {flexGrow: 1};

/** The next step of the journey is the main button. A slip of the thumb can be taken back. */
export function Whereabouts({ticket: {id, presence, alertedAt}}: {ticket: Ticket}): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const change = useTicketChange(id);
  const tell = (next: Ticket['presence']) => () => void change.run({presence: next});
  const shared = {disabled: Boolean(offline), style: SHARE_ROW};
  // Each place in the row keeps its button when the words change, and with it the keyboard's focus.
  return (
    <Stack gap="xs">
      <Row wrap align="stretch">
        {presence !== 'here' && (
          <Button
            {...shared}
            {...(presence === 'home'
              ? {
                  variant: alertedAt ? 'primary' : 'secondary',
                  icon: 'navigation',
                  label: t('wait.onWay'),
                  onPress: tell('on_way'),
                }
              : {variant: 'quiet', label: t('wait.stillHome'), onPress: tell('home')})}
          />
        )}
        <Button
          {...shared}
          {...(presence === 'here'
            ? {variant: 'quiet', small: true, label: t('wait.notHere'), onPress: tell('home')}
            : {
                variant: presence === 'on_way' ? 'primary' : 'secondary',
                icon: 'map-pin',
                label: t('wait.here'),
                onPress: tell('here'),
              })}
        />
      </Row>
      {offline && <Note center>{offline.reason}</Note>}
    </Stack>
  );
}
