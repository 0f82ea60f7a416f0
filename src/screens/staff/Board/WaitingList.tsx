import type {ReactElement} from 'react';
import type {BoardTicket} from '../../../common/contract/tickets';
import {useStaffWords} from '../../../common/i18n';
import {useTheme} from '../../../common/theme';
import {DragList, type Scroller} from '../../../components/board/DragList';
import {TicketRow, type RowWidth} from '../../../components/board/TicketRow';
import {useTopFirst} from '../../../components/useTopFirst';
import {useDesk, usePending} from './deskState';
import {ROW_EVENTS} from './rowEvents';
import {moveToGap} from './ticketActions';

interface Props {
  waiting: readonly BoardTicket[];
  width: RowWidth;
  canDrag: boolean;
  scroller: Scroller;
}

/** Long enough for the click that ends a drag to pass. */
const CLICK_PASSES = 50;
const TOUCH_TARGET = 44;
const ROWS_A_FRAME = 10;

export function WaitingList({waiting, width, canDrag, scroller}: Props): ReactElement {
  const t = useStaffWords();
  const byGrip = useTheme().size.row >= TOUCH_TARGET;
  const pending = usePending(waiting);
  const rows = useTopFirst(waiting, ROWS_A_FRAME);
  const grip = byGrip && canDrag && waiting.length > 1;
  return (
    <DragList
      label={t('board.waiting')}
      enabled={canDrag}
      byGrip={byGrip}
      scroller={scroller}
      onLift={() => useDesk.setState({dragging: true})}
      onDrop={move => {
        if (move) void moveToGap(waiting, move.index, move.gap);
        setTimeout(() => useDesk.setState({dragging: false}), CLICK_PASSES);
      }}
      drawLifted={index =>
        waiting[index] && <TicketRow ticket={waiting[index]} events={ROW_EVENTS} width={width} grip={grip} />
      }
    >
      {rows.map((ticket, index) => (
        <TicketRow
          key={ticket.id}
          ticket={ticket}
          events={ROW_EVENTS}
          width={width}
          grip={grip}
          tabStop={index === 0}
          pending={pending.includes(ticket.id)}
        />
      ))}
    </DragList>
  );
}
