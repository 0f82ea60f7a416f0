import type {ReactElement} from 'react';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {useTimes} from '#common/data/useTimes';
import {headlineFor} from '#common/domain/queue/waitAdvice';
import {useWords} from '#common/i18n';
import {placeSentence} from '#components/patient/WaitHero';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {useHoldUp} from '../shared/HoldUp';
import {MyTicket} from '../shared/MyTicket';

/** A waiting ticket in a few lines, which leaves the actions on the first screen. */
export function OwnTicket({ticket, onOpen}: {ticket: CurrentTicket; onOpen: () => void}): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  const holdUp = useHoldUp()(ticket);
  if (ticket.state !== 'waiting') return <MyTicket {...{ticket, onOpen}} />;
  const {turnAt} = headlineFor(ticket, ticket.forecast);
  return (
    <Card tinted gap="s">
      <Stack gap="none">
        <Row wrap gap="xs" justify="space-between">
          <Note>{ticket.queueName}</Note>
          <Text variant="small" color="quiet">
            {t('wait.number')}{' '}
            <Text variant="small" bold>
              {ticket.number}
            </Text>
          </Text>
        </Row>
        <Text variant="heading">{placeSentence(t, ticket)}</Text>
        {turnAt && <Text>{t('wait.turnAt', {time: time(turnAt)})}</Text>}
      </Stack>
      {holdUp ? <Status plain tone="warning" icon="pause-circle" label={holdUp} /> : null}
      <Button small label={t('wait.title')} onPress={onOpen} />
    </Card>
  );
}
