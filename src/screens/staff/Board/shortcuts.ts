import type {Board, BoardQueue} from '#common/contract/desk';
import type {BoardTicket} from '#common/contract/tickets';
import {isWaiting, mayMove} from '#common/domain/queue/states';
import {focusById} from '#common/platform/input/shortcuts';
import {rowId} from '#components/board/TicketRow';
import {walkInId} from './ColumnHeader';
import {openDialog, useDesk, useDeskSettings, usualRoom} from './deskState';
import {rowsOf, ticketsFound} from './found';
import {callNext} from './queueActions';
import {undoLast} from './steps';
import {backToWaiting, callAgain, callTo, markAs, moveToGap, setDetails} from './ticketActions';

type Keys = Record<string, () => unknown>;

export interface ShortcutContext {
  board: Board;
  search: string;
  startSearch: () => void;
  print: () => void;
}

export function goToRow(queue: BoardQueue | undefined, search: string, index: number): void {
  if (!queue) return;
  const rows = ticketsFound(rowsOf(queue), search);
  const row = rows[Math.max(0, Math.min(index, rows.length - 1))];
  useDesk.setState({queueId: queue.id, soughtId: row?.id ?? null});
  focusById(row ? rowId(row.id) : walkInId(queue.id));
}

function movingKeys({board: {queues}, search}: ShortcutContext, queue: BoardQueue, ticket?: BoardTicket): Keys {
  const column = queues.indexOf(queue);
  const row = ticket ? ticketsFound(rowsOf(queue), search).indexOf(ticket) : -1;
  return {
    ...Object.fromEntries(queues.map((one, index) => [String((index + 1) % 10), () => goToRow(one, search, 0)])),
    ArrowLeft: () => goToRow(queues[column - 1], search, row),
    ArrowRight: () => goToRow(queues[column + 1], search, row),
    ArrowUp: () => goToRow(queue, search, row - 1),
    ArrowDown: () => goToRow(queue, search, row + 1),
    Home: () => goToRow(queue, search, 0),
    End: () => goToRow(queue, search, Infinity),
  };
}

function ticketKeys({board}: ShortcutContext, queue: BoardQueue, ticket: BoardTicket): Keys {
  const place = queue.waiting.indexOf(ticket);
  const mark = (state: 'in_room' | 'done' | 'no_show') => () =>
    mayMove('staff', ticket.state, state) && markAs(ticket, state);
  return {
    c: () =>
      isWaiting(ticket)
        ? callTo(ticket, usualRoom(queue, board.rooms))
        : ticket.state === 'called' && callAgain(ticket),
    i: mark('in_room'),
    d: mark('done'),
    x: mark('no_show'),
    b: () => !isWaiting(ticket) && backToWaiting(ticket),
    u: () => isWaiting(ticket) && setDetails(ticket, {urgent: !ticket.urgent}),
    h: () => setDetails(ticket, {presence: 'here'}),
    'Shift+ArrowUp': () => moveToGap(queue.waiting, place, place - 1),
    'Shift+ArrowDown': () => moveToGap(queue.waiting, place, place + 2),
  };
}

export function handleShortcut(key: string, context: ShortcutContext): boolean {
  const {board} = context;
  const {queueId, ticketId, dragging} = useDesk.getState();
  const queue = board.queues.find(({id}) => id === queueId) ?? board.queues[0];
  // Speech input types letters by accident, so they can be switched off.
  if (!queue || dragging || (key.length === 1 && !useDeskSettings.getState().letterKeys)) return false;
  const ticket = rowsOf(queue).find(({id}) => id === ticketId);
  const keys: Keys = {
    ...movingKeys(context, queue, ticket),
    ...(ticket && ticketKeys(context, queue, ticket)),
    n: () => callNext(queue, usualRoom(queue, board.rooms)),
    w: () => openDialog({kind: 'walkIn', queueId: queue.id}),
    p: () => openDialog({kind: 'pause', queueId: queue.id}),
    m: () => openDialog({kind: 'broadcast'}),
    z: undoLast,
    'Ctrl+z': undoLast,
    'Ctrl+p': context.print,
    '/': context.startSearch,
    '?': () => openDialog({kind: 'help'}),
  };
  keys[key]?.();
  return key in keys;
}
