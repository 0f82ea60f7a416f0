import type {ReactElement} from 'react';
import type {BoardTicket} from '#common/contract/tickets';
import {useStaffWords} from '#common/i18n';
import {useTheme} from '#common/theme';
import {DragList, type Drop, type Scroller} from '#components/board/DragList';
import {TicketRow, USUAL_HEIGHT, type RowWidth} from '#components/board/TicketRow';
import type {QueueName} from './ColumnHeader';
import {useDesk, usePending} from './deskState';
import {ROW_EVENTS} from './rowEvents';
import {moveToGap, moveToQueue} from './ticketActions';

interface Props {
  queue: QueueName;
  waiting: readonly BoardTicket[];
  width: RowWidth;
  canDrag: boolean;
  scroller: Scroller;
}

/** Long enough for the click that ends a drag to pass. */
const CLICK_PASSES = 50;
const TOUCH_TARGET = 44;

export function WaitingList({queue, waiting, width, canDrag, scroller}: Props): ReactElement {
  const t = useStaffWords();
  const byGrip = useTheme().size.row >= TOUCH_TARGET;
  const pending = usePending(waiting);
  const soughtId = useDesk(desk => waiting.find(({id}) => id === desk.soughtId)?.id);
  const grip = byGrip && canDrag;

  function move(drop: Drop): void {
    const ticket = waiting[drop.index];
    if ('gap' in drop) void moveToGap(waiting, drop.index, drop.gap);
    else if (ticket) void moveToQueue(ticket, drop.target, drop.beforeId);
  }

  return (
    <DragList
      id={queue.id}
      name={queue.name}
      rowIds={waiting.map(({id}) => id)}
      // The first row is the list's tab stop.
      keptIds={[waiting[0]?.id, soughtId]}
      usualHeight={USUAL_HEIGHT[width]}
      label={t('board.waiting')}
      enabled={canDrag}
      byGrip={byGrip}
      scroller={scroller}
      onLift={() => useDesk.setState({dragging: true})}
      onDrop={drop => {
        if (drop) move(drop);
        setTimeout(() => useDesk.setState({dragging: false}), CLICK_PASSES);
      }}
      drawLifted={index =>
        waiting[index] && <TicketRow ticket={waiting[index]} events={ROW_EVENTS} width={width} grip={grip} />
      }
      drawRow={index => {
        const ticket = waiting[index];
        return (
          ticket && (
            <TicketRow
              {...{ticket, width, grip}}
              events={ROW_EVENTS}
              tabStop={index === 0}
              pending={pending.includes(ticket.id)}
            />
          )
        );
      }}
    />
  );
}
