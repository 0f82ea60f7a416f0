import type {RowEvents} from '#components/board/TicketRow';
import {openDialog, useDesk} from './deskState';

export const ROW_EVENTS: RowEvents = {
  open(ticket) {
    // Letting go of a dragged row is also a click on it.
    if (!useDesk.getState().dragging) openDialog({kind: 'ticket', ticket});
  },
  focus: ({id, queueId}) => useDesk.setState({ticketId: id, queueId}),
  blur: () => useDesk.setState({ticketId: null}),
};
