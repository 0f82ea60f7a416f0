import type {ReactElement} from 'react';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {useWords} from '#common/i18n';
import {WaitHero} from '#components/patient/WaitHero';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Text} from '#components/ui/Text';
import {HoldUpNotice} from './HoldUp';
import {callSentence} from './ticketWords';

export function MyTicket({ticket, onOpen}: {ticket: CurrentTicket; onOpen: () => void}): ReactElement {
  const t = useWords();
  const open = <Button label={t('wait.title')} onPress={onOpen} />;
  if (ticket.state === 'waiting') {
    return (
      <WaitHero {...ticket}>
        <HoldUpNotice queue={ticket} />
        {open}
      </WaitHero>
    );
  }
  return (
    <Card tinted gap="l">
      <Text variant="heading">
        {ticket.state === 'called' ? callSentence(t, ticket.roomName) : t('wait.end.in_room.title')}
      </Text>
      {open}
    </Card>
  );
}
