import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import type {Board} from '#common/contract/desk';
import type {BoardTicket} from '#common/contract/tickets';
import {useStaff} from '#common/data/practice';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {Dialog} from '#components/overlays/Dialog';
import {Menu, type MenuItem} from '#components/overlays/Menu';
import {RankedActions} from '#components/overlays/RankedActions';
import {Text} from '#components/ui/Text';
import {webProps} from '#components/ui/webProps';
import {useDeskContact} from '../shared/contact/useDeskContact';
import {closeDialog} from './deskState';
import {nameOf} from './ticketActions';
import {choicesFor, type Choice, type TicketChoices} from './ticketChoices';
import {TicketFacts} from './TicketFacts';

interface Props {
  ticket: BoardTicket;
  board: Board;
  offline: boolean;
}

function carryOut({stays, run}: Choice): void {
  if (!stays) closeDialog();
  run();
}

function MoreMenu({more, offline}: Pick<TicketChoices, 'more'> & {offline: boolean}): ReactElement {
  const t = useStaffWords();
  // Carried out once the menu has closed: only then can the closing dialog give the focus back to its row.
  const [chosen, setChosen] = useState<{choice: Choice}>();
  useEffect(() => chosen && carryOut(chosen.choice), [chosen]);
  const itemOf = (choice: Choice): MenuItem => {
    const {label, icon, destructive, on} = choice;
    return {label, icon, destructive, checked: on, onPress: () => setChosen({choice})};
  };
  const items = more.flatMap(section =>
    section.map((entry, index) => ({
      ...('choices' in entry
        ? {label: entry.label, icon: entry.icon, items: entry.choices.map(itemOf)}
        : itemOf(entry)),
      divided: index === 0,
    })),
  );
  const label = t('board.group.more');
  return <Menu label={label} text={label} variant="quiet" disabled={offline} items={items} />;
}

/** Everything about one ticket, its main action and the likely next two. The rest is in a menu. */
export function TicketDialog({ticket, board, offline}: Props): ReactElement {
  const t = useStaffWords();
  const {chatEnabled} = useStaff().practice;
  const navigation = useNavigation<StaffTabProps<'Board'>['navigation']>();
  const contact = useDeskContact(ticket.id);
  const {likely, more} = choicesFor(ticket, board, {
    openChat: chatEnabled ? () => navigation.navigate('StaffChat', {ticketId: ticket.id}) : undefined,
    openContact: contact.open,
  });
  const buttons = likely.map(choice => ({
    label: choice.label,
    icon: choice.on ? 'check' : choice.icon,
    accessibilityState: {selected: choice.on},
    ...webProps({'aria-pressed': choice.on}),
    onPress: () => carryOut(choice),
  }));
  const actions = (
    <RankedActions likely={buttons} disabled={offline}>
      <MoreMenu {...{more, offline}} />
    </RankedActions>
  );
  return (
    <Dialog title={nameOf(ticket)} onClose={closeDialog} actions={actions}>
      <TicketFacts ticket={ticket} queueName={board.queues.find(({id}) => id === ticket.queueId)?.name} />
      {contact.details}
      {offline && <Text color="warning">{t('board.offlineHint')}</Text>}
    </Dialog>
  );
}
