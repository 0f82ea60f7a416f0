import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Board} from '#common/contract/desk';
import type {BoardTicket} from '#common/contract/tickets';
import {useStaff} from '#common/data/practice';
import {isActive} from '#common/domain/queue/states';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {useLayout} from '#common/theme';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Divider} from '#components/ui/Divider';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {webProps} from '#components/ui/webProps';
import {DeskContact} from '../shared/contact/DeskContact';
import {closeDialog} from './deskState';
import {nameOf} from './ticketActions';
import {choicesFor, type Choice} from './ticketChoices';
import {TicketFacts} from './TicketFacts';

interface Props {
  ticket: BoardTicket;
  board: Board;
  offline: boolean;
}

function ChoiceButton({choice, small, offline}: {choice: Choice; small: boolean; offline: boolean}): ReactElement {
  const {label, icon, variant = 'secondary', on, stays, run, disabled} = choice;
  return (
    <Button
      small={small}
      label={label}
      icon={on ? 'check' : icon}
      variant={on ? 'primary' : variant}
      disabled={offline || disabled}
      accessibilityState={{selected: on}}
      {...webProps({'aria-pressed': on})}
      repeats={stays && on === undefined}
      onPress={() => {
        if (!stays) closeDialog();
        run();
      }}
    />
  );
}

/** Everything about one ticket, and everything that can be done with it, each in one more click. */
export function TicketDialog({ticket, board, offline}: Props): ReactElement {
  const t = useStaffWords();
  const {chatEnabled} = useStaff().practice;
  const navigation = useNavigation<StaffTabProps<'Board'>['navigation']>();
  const small = useLayout() === 'phone';
  const queue = board.queues.find(({id}) => id === ticket.queueId);
  const openChat =
    chatEnabled && isActive(ticket) ? () => navigation.navigate('StaffChat', {ticketId: ticket.id}) : undefined;
  return (
    <Dialog wide title={nameOf(ticket)} onClose={closeDialog}>
      <TicketFacts ticket={ticket} queueName={queue?.name} />
      <DeskContact recordId={ticket.id} />
      <Divider />
      {offline && <Text color="warning">{t('board.offlineHint')}</Text>}
      {choicesFor(ticket, board, openChat).map(({title, choices}) => (
        <Row key={title} role="group" aria-label={title} wrap align="flex-start">
          <Text variant="label" color="quiet" style={{minWidth: 128, paddingTop: 8}}>
            {title}
          </Text>
          <Row wrap style={{flexGrow: 1, flexShrink: 1, flexBasis: 300}}>
            {choices.map((choice, index) => (
              <ChoiceButton key={index} {...{choice, small, offline}} />
            ))}
          </Row>
        </Row>
      ))}
    </Dialog>
  );
}
