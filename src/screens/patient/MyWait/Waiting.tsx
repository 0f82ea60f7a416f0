import type {ReactElement} from 'react';
import type {Ticket} from '#common/contract/tickets';
import {useWords} from '#common/i18n';
import {WaitHero} from '#components/patient/WaitHero';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {ChatNotice} from '../shared/ChatNotice';
import FamilyTickets from '../shared/FamilyTickets';
import {RecordOptions} from '../shared/contact/RecordOptions';
import {HoldUpNotice} from '../shared/HoldUp';
import {PatientCards} from '../shared/PatientCards';
import {RingNotice} from '../shared/RingNotice';
import {Advice} from './Advice';
import {Afterwards} from './Afterwards';
import {Leave} from './Leave';
import {Options} from './Options';
import {Whereabouts} from './Whereabouts';

export function Waiting({ticket, onChat}: {ticket: Ticket; onChat?: () => void}): ReactElement {
  const t = useWords();
  return (
    <>
      <Stack gap="m">
        <WaitHero {...ticket}>
          <Advice ticket={ticket} />
        </WaitHero>
        <Afterwards ticket={ticket} />
        <FamilyTickets except={ticket.id} replaces />
        <HoldUpNotice queue={ticket} />
        {ticket.passedOver && ticket.presence !== 'here' && <Notice text={t('wait.passedOver')} />}
        <Whereabouts ticket={ticket} />
        <RingNotice recordId={ticket.id} />
      </Stack>
      <ChatNotice />
      <PatientCards ticket={ticket} withoutAdvice />
      <Options ticket={ticket} onChat={onChat} />
      <RecordOptions recordId={ticket.id} />
      <Leave ticketId={ticket.id} variant="quietDanger" />
    </>
  );
}
