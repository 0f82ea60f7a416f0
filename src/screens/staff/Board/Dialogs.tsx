import {useEffect, type ReactElement} from 'react';
import type {StaffBooking} from '#common/contract/bookings';
import type {Board} from '#common/contract/desk';
import {isActive} from '#common/domain/queue/states';
import {BroadcastDialog} from './BroadcastDialog';
import {closeDialog, useDesk} from './deskState';
import {EditDialog} from './EditDialog';
import {FinishedDialog} from './Finished';
import {rowsOf} from './found';
import {HelpDialog} from './HelpDialog';
import {PauseDialog} from './PauseDialog';
import {RoomDialog} from './RoomDialog';
import {TicketDialog} from './TicketDialog';
import {useSentWalkIn, useUnfinishedWalkIn, WalkInDialog} from './WalkInDialog';

interface Props {
  board: Board;
  bookings: readonly StaffBooking[];
  offline: boolean;
}

export function Dialogs({board, bookings, offline}: Props): ReactElement | null {
  const dialog = useDesk(desk => desk.dialog);
  const queue = dialog && 'queueId' in dialog ? board.queues.find(({id}) => id === dialog.queueId) : undefined;
  const opened = dialog?.kind === 'ticket' ? dialog.ticket : undefined;
  const ticket = opened && isActive(opened) ? board.queues.flatMap(rowsOf).find(({id}) => id === opened.id) : opened;
  // Another desk has ended this ticket, or its patient has left.
  const gone = Boolean(opened && !ticket);
  useEffect(() => void (gone && closeDialog()), [gone]);
  useUnfinishedWalkIn(board.queues);
  useSentWalkIn();

  switch (dialog?.kind) {
    case 'ticket':
      return ticket ? <TicketDialog {...{ticket, board, offline}} /> : null;
    case 'edit':
      return <EditDialog ticket={dialog.ticket} />;
    case 'walkIn':
      return queue ? <WalkInDialog queue={queue} today={{queues: board.queues, bookings}} /> : null;
    case 'pause':
      return queue ? <PauseDialog queue={queue} /> : null;
    case 'room':
      return queue ? <RoomDialog {...dialog} rooms={board.rooms} /> : null;
    case 'broadcast':
      return <BroadcastDialog queues={board.queues} queueId={dialog.queueId} />;
    case 'help':
      return <HelpDialog />;
    case 'finished':
      return <FinishedDialog />;
    default:
      return null;
  }
}
