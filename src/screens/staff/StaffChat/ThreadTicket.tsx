import type {ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {ticketRoutes} from '#common/contract/tickets';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';

const LOOKS = {
  waiting: {tone: 'info', icon: 'clock'},
  called: {tone: 'success', icon: 'bell'},
  in_room: {tone: 'success', icon: 'log-in'},
  done: {tone: 'neutral', icon: 'check'},
  no_show: {tone: 'warning', icon: 'user-x'},
  left: {tone: 'neutral', icon: 'log-out'},
} as const;

/** The patient's ticket, live: a card beside the chat, or a line above it. */
export function ThreadTicket({ticketId, asLine}: {ticketId: string; asLine?: boolean}): ReactElement | null {
  const t = useStaffWords();
  const ticket = useView('staff', ticketRoutes.get, {params: {id: ticketId}}).data;
  const queues = useView('staff', queueRoutes.list, {}).data?.items;
  if (!ticket) return null;

  const {number, state, ahead, waitMinutes, roomName, presence, endReason} = ticket;
  const queue = queues?.find(({id}) => id === ticket.queueId)?.name;
  const label =
    state === 'left'
      ? t(`board.left.${endReason ?? 'by_patient'}`)
      : t(state === 'waiting' || state === 'called' ? `chat.ticket.${state}` : `board.state.${state}`);
  const status = <Status label={label} {...LOOKS[state]} />;
  const facts =
    state === 'waiting'
      ? [
          t(ticket.forecast?.vague ? 'chat.ticket.vaguePlace' : 'chat.ticket.place', {ahead, minutes: waitMinutes}),
          t(`board.presence.${presence}`),
        ]
      : [roomName];
  if (asLine) {
    return (
      <Row wrap role="group" aria-label={t('chat.ticket.title')}>
        <Text bold>{number}</Text>
        {status}
        <Note>{[queue, ...facts].filter(Boolean).join(' · ')}</Note>
      </Row>
    );
  }
  return (
    <Card gap="xs" role="group" aria-label={t('chat.ticket.title')}>
      <Row wrap justify="space-between">
        <Text variant="title">{number}</Text>
        {status}
      </Row>
      <Text bold>{queue}</Text>
      {facts.map(
        fact =>
          fact && (
            <Text key={fact} color="quiet">
              {fact}
            </Text>
          ),
      )}
    </Card>
  );
}
