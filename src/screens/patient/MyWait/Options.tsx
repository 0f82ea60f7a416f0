import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ticketRoutes, type Ticket} from '#common/contract/tickets';
import {showTicket, useTicketChange} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {space} from '#common/theme';
import {Toggle} from '#components/fields/Toggle';
import {useDialog} from '#components/overlays/useDialog';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';
import {PartySize} from '../shared/PartySize';
import {TravelDialog} from '../shared/TravelDialog';

export function Options({ticket, onChat}: {ticket: Ticket; onChat?: () => void}): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const {code} = usePractice();
  const change = useTicketChange(ticket.id);
  const letOneAhead = useAction('patient', ticketRoutes.letOneAhead);
  const {subject: askingTravel, open, close} = useDialog<true>();
  const {travelMinutes} = ticket;

  async function swap(): Promise<void> {
    const question = {
      title: t('wait.letAhead.question'),
      body: t('wait.letAhead.body'),
      confirmLabel: t('wait.letAhead.action'),
    };
    if (!(await confirm(question))) return;
    const outcome = await letOneAhead.run({params: {id: ticket.id}});
    if (outcome.ok) showTicket(code, outcome);
  }

  return (
    <Section title={t('wait.options')}>
      <List>
        {ticket.presence !== 'here' && (
          <ListRow
            icon="clock"
            title={travelMinutes === null ? t('wait.travel.add') : t('wait.travel.change', {minutes: travelMinutes})}
            detail={offline?.reason ?? t('wait.travel.why')}
            onPress={offline ? undefined : () => open(true)}
          />
        )}
        {ticket.canLetOneAhead && (
          <ListRow
            icon="repeat"
            title={t('wait.letAhead.action')}
            detail={offline?.reason ?? t('wait.letAhead.hint')}
            onPress={offline ? undefined : () => void swap()}
          />
        )}
        {onChat && (
          <ListRow icon="message-circle" title={t('home.chat')} detail={t('home.chatHint')} onPress={onChat} />
        )}
        <View style={{padding: space.m}}>
          <PartySize value={ticket.persons} hint={offline?.reason} onChange={persons => void change.run({persons})} />
        </View>
        <View style={{paddingHorizontal: space.m, paddingVertical: space.xs}}>
          <Toggle
            label={t('wait.fetch')}
            hint={offline?.reason ?? t('wait.fetchHint')}
            value={ticket.wantsFetching}
            disabled={Boolean(offline)}
            onChange={wantsFetching => void change.run({wantsFetching})}
          />
        </View>
      </List>
      {askingTravel && <TravelDialog minutes={travelMinutes} change={change} onClose={close} />}
    </Section>
  );
}
