import type {Board} from '#common/contract/desk';
import type {BoardTicket} from '#common/contract/tickets';
import {isActive, isWaiting, mayMove} from '#common/domain/queue/states';
import {hasDevice} from '#components/board/ticketTags';
import type {ButtonProps} from '#components/ui/Button';
import type {IconName} from '#components/ui/Icon';
import {removeAndBlock} from '../shared/removeAndBlock';
import {openDialog, usualRoom} from './deskState';
import {offerUndo, t} from './steps';
import * as actions from './ticketActions';

export interface Choice {
  label: string;
  run: () => unknown;
  icon?: IconName;
  variant?: ButtonProps['variant'];
  /** Set on what can be on or off. */
  on?: boolean;
  /** The dialog stays open. */
  stays?: boolean;
  disabled?: boolean;
}

type Offered = (Choice | false)[];

const STATE_ICONS = {in_room: 'log-in', done: 'check', no_show: 'user-x'} as const;

function rooms(ticket: BoardTicket, board: Board): Offered {
  const queue = board.queues.find(({id}) => id === ticket.queueId);
  const usual = isWaiting(ticket) && queue ? usualRoom(queue, board.rooms) : undefined;
  return [...board.rooms, null].map(
    room =>
      (isWaiting(ticket) || ticket.roomId !== (room?.id ?? null)) && {
        label: room?.name ?? t('board.reception'),
        icon: room?.status === 'busy' ? 'user' : 'arrow-right',
        variant: room === usual ? 'primary' : 'secondary',
        run: () => actions.callTo(ticket, room),
      },
  );
}

function steps(ticket: BoardTicket): Offered {
  return [
    ...(['in_room', 'done', 'no_show'] as const).map(
      state =>
        mayMove('staff', ticket.state, state) && {
          label: t(`board.do.${state}`),
          icon: STATE_ICONS[state],
          run: () => actions.markAs(ticket, state),
        },
    ),
    ticket.state === 'called' && {label: t('board.do.callAgain'), icon: 'bell', run: () => actions.callAgain(ticket)},
    !isWaiting(ticket) && {
      label: t('board.do.backToWaiting'),
      icon: 'rotate-ccw',
      run: () => actions.backToWaiting(ticket),
    },
  ];
}

function places(ticket: BoardTicket, board: Board): Offered {
  const waiting = board.queues.find(({id}) => id === ticket.queueId)?.waiting ?? [];
  const index = waiting.findIndex(({id}) => id === ticket.id);
  if (index < 0 || waiting.length < 2) return [];
  const moves = [
    ['first', 'chevrons-up', 0],
    ['up', 'chevron-up', index - 1],
    ['down', 'chevron-down', index + 2],
    ['last', 'chevrons-down', waiting.length],
  ] as const;
  return moves.map(([name, icon, gap]) => ({
    label: t(`board.do.${name}`),
    icon,
    stays: name === 'up' || name === 'down',
    disabled: index === (name === 'first' || name === 'up' ? 0 : waiting.length - 1),
    run: () => actions.moveToGap(waiting, index, gap),
  }));
}

const presences = (ticket: BoardTicket): Offered =>
  (['home', 'on_way', 'here'] as const).map(presence => ({
    label: t(`board.presence.${presence}`),
    on: ticket.presence === presence,
    run: () => actions.setDetails(ticket, {presence}),
  }));

const flags = (ticket: BoardTicket): Offered =>
  (
    [
      ['urgent', 'zap'],
      ['infectious', 'thermometer'],
      ['needsFetching', 'user-check'],
    ] as const
  ).map(
    ([flag, icon]) =>
      (flag !== 'urgent' || isWaiting(ticket)) && {
        label: t(`board.tag.${flag}`),
        icon,
        on: ticket[flag],
        stays: flag !== 'urgent',
        run: () => actions.setDetails(ticket, {[flag]: !ticket[flag]}),
      },
  );

const blocking = (ticket: BoardTicket): Choice | false =>
  hasDevice(ticket) && {
    label: t('source.remove'),
    variant: 'quietDanger',
    run: () => removeAndBlock(ticket.id, {offerUndo}),
  };

const contact = (ticket: BoardTicket, openChat?: () => void): Offered => [
  (ticket.ringNow || ticket.ringAboutDelay) && {
    label: t('board.do.rung'),
    icon: 'phone-call',
    variant: 'primary',
    run: () => actions.setDetails(ticket, {rung: true}),
  },
  hasDevice(ticket) && openChat !== undefined && {label: t('board.do.chat'), icon: 'message-circle', run: openChat},
  {label: t('board.do.slip'), icon: 'printer', run: () => actions.printSlip(ticket)},
  {label: t('board.do.edit'), icon: 'edit-2', run: () => openDialog({kind: 'edit', ticket})},
  {label: t('board.do.remove'), variant: 'quietDanger', run: () => actions.remove(ticket)},
  blocking(ticket),
];

/** What can be done with a ticket in its present state, in groups. */
export function choicesFor(
  ticket: BoardTicket,
  board: Board,
  openChat?: () => void,
): {title: string; choices: Choice[]}[] {
  const waits = isWaiting(ticket);
  const queues = board.queues.map(
    queue => queue.id !== ticket.queueId && {label: queue.name, run: () => actions.moveToQueue(ticket, queue)},
  );
  const groups: Partial<Record<'callTo' | 'step' | 'room' | 'where' | 'flags' | 'place' | 'queue' | 'more', Offered>> =
    isActive(ticket)
      ? {
          callTo: waits ? rooms(ticket, board) : [],
          step: waits ? [] : steps(ticket),
          room: waits ? [] : rooms(ticket, board),
          where: waits ? [...presences(ticket), ...steps(ticket)] : [],
          flags: flags(ticket),
          place: places(ticket, board),
          queue: queues,
          more: contact(ticket, openChat),
        }
      : {step: steps(ticket), more: [ticket.state !== 'done' && blocking(ticket)]};
  return Object.entries(groups)
    .map(([name, offered]) => ({
      title: t(`board.group.${name as keyof typeof groups}`),
      choices: offered.filter(choice => choice !== false),
    }))
    .filter(({choices}) => choices.length > 0);
}
