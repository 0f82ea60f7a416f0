import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useMyBookings} from '#common/data/patient/myBookings';
import {useCurrentTicket, useOtherTickets, type CurrentTicket} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import {placeSentence} from '#components/patient/WaitHero';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {callSentence} from './ticketWords';

/** Whose ticket it is, where the device has appointments for more than one, or a second ticket. */
export function usePersonOf(): (ticketId: string) => string | undefined {
  const bookings = useMyBookings().data?.items ?? [];
  const isFamily = useOtherTickets().length > 0 || new Set(bookings.map(({name}) => name)).size > 1;
  return id => (isFamily && bookings.find(({ticketId}) => ticketId === id)?.name) || undefined;
}

interface Props {
  /** The ticket that the screen shows itself. */
  except?: string;
  /** On My wait, where another ticket takes the screen's place. */
  replaces?: boolean;
}

/** The device's tickets, each with its person and how it stands. */
export default function FamilyTickets({except, replaces}: Props): ReactElement | null {
  const t = useWords();
  const {code} = usePractice();
  const {dispatch} = useNavigation();
  const personOf = usePersonOf();
  const tickets = [useCurrentTicket() ?? [], useOtherTickets()].flat().filter(({id}) => id !== except);
  if (tickets.length === 0) return null;

  function standing(ticket: CurrentTicket): ReactElement {
    if (ticket.state === 'called')
      return <Status tone="success" icon="bell" label={callSentence(t, ticket.roomName)} />;
    return <Text>{ticket.state === 'waiting' ? placeSentence(t, ticket) : t('wait.end.in_room.title')}</Text>;
  }

  return (
    <List label={t('family.tickets')}>
      {tickets
        .sort((a, b) => a.number.localeCompare(b.number))
        .map(ticket => (
          <ListRow
            key={ticket.id}
            icon="user"
            title={personOf(ticket.id) ?? t('wait.title')}
            detail={`${ticket.queueName} · ${ticket.number}`}
            onPress={() => dispatch(StackActions[replaces ? 'replace' : 'push']('MyWait', {code, ticketId: ticket.id}))}
          >
            {standing(ticket)}
          </ListRow>
        ))}
    </List>
  );
}
