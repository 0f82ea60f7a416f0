import type {ReactElement} from 'react';
import {practiceRoutes} from '#common/contract/practices';
import {useHeldTickets} from '#common/data/patient/myTicket';
import {useView} from '#common/data/useView';
import {Section} from '#components/ui/Section';
import {InPractice} from '../shared/InPractice';
import {MyTicket} from '../shared/MyTicket';

interface Props {
  code: string;
  onOpen: (ticketId: string) => void;
}

/** The ticket that the device holds in a practice, if any, as that practice's home shows it. */
export function HeldTicket({code, onOpen}: Props): ReactElement | null {
  const ticket = useHeldTickets(tickets => tickets[code]);
  const practice = useView('patient', practiceRoutes.lookUp, ticket ? {params: {code}} : null).data;
  if (!ticket || !practice) return null;
  return (
    <InPractice practice={practice}>
      <Section title={practice.name}>
        <MyTicket ticket={ticket} onOpen={() => onOpen(ticket.id)} />
      </Section>
    </InPractice>
  );
}
