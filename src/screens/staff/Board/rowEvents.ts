import type {RowEvents} from '../../../components/board/TicketRow';
import {openDialog, useDesk} from './deskState';
import {whilePending} from './steps';

const nextPaint = (): Promise<void> => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

export const ROW_EVENTS: RowEvents = {
  open(ticket) {
    // Letting go of a dragged row is also a click on it.
    if (useDesk.getState().dragging) return;
    // A dialog makes the browser paint the whole board again, so the row shows the press first.
    void whilePending(ticket.id, nextPaint).then(() => openDialog({kind: 'ticket', ticket}));
  },
  focus: ({id, queueId}) => useDesk.setState({ticketId: id, queueId}),
  blur: () => useDesk.setState({ticketId: null}),
};
