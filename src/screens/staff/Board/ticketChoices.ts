import type {Board} from '#common/contract/desk';
import type {Room} from '#common/contract/rooms';
import type {BoardTicket} from '#common/contract/tickets';
import {isActive, isWaiting, mayMove} from '#common/domain/queue/states';
import {hasDevice} from '#components/board/ticketTags';
import type {IconName} from '#components/ui/Icon';
import type {ContactDialog} from '../shared/contact/useDeskContact';
import {removeAndBlock} from '../shared/removeAndBlock';
import {openDialog, usualRoom} from './deskState';
import {offerUndo, t} from './steps';
import * as actions from './ticketActions';

export interface Choice {
  label: string;
  run: () => unknown;
  icon?: IconName;
  destructive?: boolean;
  /** Set on what can be on or off. */
  on?: boolean;
  /** The dialog stays open. */
  stays?: boolean;
}

export interface ChoiceGroup {
  label: string;
  icon: IconName;
  choices: Choice[];
}

export interface TicketChoices {
  /** At most three, the main one first. */
  likely: Choice[];
  /** Everything else, in the menu's sections. */
  more: (Choice | ChoiceGroup)[][];
}

/** What the dialog can open, where it can. */
interface Openers {
  openChat?: () => void;
  openContact: (dialog: ContactDialog) => void;
}

type Offered<Item = Choice> = Item | false | undefined;

const LIKELY = 3;
const STATE_ICONS = {in_room: 'log-in', done: 'check', no_show: 'user-x'} as const;
const FLAG_ICONS = {urgent: 'zap', infectious: 'thermometer', needsFetching: 'user-check'} as const;

const offered = <Item>(items: Offered<Item>[]): Item[] => items.filter((item): item is Item => Boolean(item));

function group(
  name: 'callTo' | 'room' | 'where' | 'place' | 'queue' | 'thenBack',
  icon: IconName,
  all: Offered[],
): Offered<ChoiceGroup> {
  const choices = offered(all);
  return choices.length > 0 && {label: t(`board.group.${name}`), icon, choices};
}

const rooms = (ticket: BoardTicket, board: Board): Offered[] =>
  [...board.rooms, null].map(
    room =>
      (isWaiting(ticket) || ticket.roomId !== (room?.id ?? null)) && {
        label: room?.name ?? t('board.reception'),
        icon: room?.status === 'busy' ? 'user' : 'arrow-right',
        run: () => actions.callTo(ticket, room),
      },
  );

function places(ticket: BoardTicket, waiting: readonly BoardTicket[]): Offered[] {
  const index = waiting.findIndex(({id}) => id === ticket.id);
  const [isFirst, isLast] = [index <= 0, index < 0 || index === waiting.length - 1];
  const move = (name: 'first' | 'up' | 'down' | 'last', icon: IconName, gap: number): Choice => ({
    label: t(`board.do.${name}`),
    icon,
    run: () => actions.moveToGap(waiting, index, gap),
  });
  return [
    !isFirst && move('first', 'chevrons-up', 0),
    !isFirst && move('up', 'chevron-up', index - 1),
    !isLast && move('down', 'chevron-down', index + 2),
    !isLast && move('last', 'chevrons-down', waiting.length),
  ];
}

const presences = (ticket: BoardTicket): Choice[] =>
  (['home', 'on_way', 'here'] as const).map(presence => ({
    label: t(`board.presence.${presence}`),
    on: ticket.presence === presence,
    run: () => actions.setDetails(ticket, {presence}),
  }));

const call = (ticket: BoardTicket, room: Room | null): Choice => ({
  label: room ? t('board.do.callTo', {room: room.name}) : t('board.do.callToReception'),
  icon: 'arrow-right',
  run: () => actions.callTo(ticket, room),
});

const mark = (ticket: BoardTicket, state: keyof typeof STATE_ICONS): Offered =>
  mayMove('staff', ticket.state, state) && {
    label: t(`board.do.${state}`),
    icon: STATE_ICONS[state],
    run: () => actions.markAs(ticket, state),
  };

const flag = (ticket: BoardTicket, name: keyof typeof FLAG_ICONS): Choice => ({
  label: t(`board.tag.${name}`),
  icon: FLAG_ICONS[name],
  on: ticket[name],
  stays: name !== 'urgent',
  run: () => actions.setDetails(ticket, {[name]: !ticket[name]}),
});

const backToWaiting = (ticket: BoardTicket): Choice => ({
  label: t('board.do.backToWaiting'),
  icon: 'rotate-ccw',
  run: () => actions.backToWaiting(ticket),
});

const blocking = (ticket: BoardTicket): Offered =>
  hasDevice(ticket) && {
    label: t('source.remove'),
    icon: 'slash',
    destructive: true,
    run: () => removeAndBlock(ticket.id, {offerUndo}),
  };

/** What takes an active ticket further, the likeliest first. */
function nextSteps(ticket: BoardTicket, usual: Room | null): Offered[] {
  const rung: Offered = (ticket.ringNow || ticket.ringAboutDelay) && {
    label: t('board.do.rung'),
    icon: 'phone-call',
    run: () => actions.setDetails(ticket, {rung: true}),
  };
  if (!isWaiting(ticket)) {
    const again: Offered = ticket.state === 'called' && {
      label: t('board.do.callAgain'),
      icon: 'bell',
      run: () => actions.callAgain(ticket),
    };
    return [rung, mark(ticket, 'in_room'), again, mark(ticket, 'done'), backToWaiting(ticket)];
  }
  const arrived: Offered = ticket.presence !== 'here' && {
    label: t('board.do.arrived'),
    icon: 'map-pin',
    run: () => actions.setDetails(ticket, {presence: 'here'}),
  };
  return [rung, call(ticket, usual), arrived, flag(ticket, 'urgent')];
}

const contactChoices = ({openContact}: Openers): Offered[] => [
  {label: t('contact.edit'), icon: 'at-sign', stays: true, run: () => openContact('address')},
  {label: t('contact.link'), icon: 'link', stays: true, run: () => openContact('link')},
];

function everyChoice(
  ticket: BoardTicket,
  board: Board,
  openers: Openers,
): {ranked: Offered[]; sections: Offered<Choice | ChoiceGroup>[][]} {
  if (!isActive(ticket)) {
    return {
      ranked: [backToWaiting(ticket), mark(ticket, 'done')],
      sections: [
        [mark(ticket, 'in_room'), mark(ticket, 'no_show')],
        contactChoices(openers),
        [ticket.state !== 'done' && blocking(ticket)],
      ],
    };
  }
  const {openChat} = openers;
  const waits = isWaiting(ticket);
  const queue = board.queues.find(({id}) => id === ticket.queueId);
  const otherQueues = (send: typeof actions.sendOn): Offered[] =>
    board.queues.map(other => other !== queue && {label: other.name, run: () => send(ticket, other)});
  const ranked: Offered[] = [
    ...nextSteps(ticket, queue ? usualRoom(queue, board.rooms) : null),
    {label: t('board.do.edit'), icon: 'edit-2', run: () => openDialog({kind: 'edit', ticket})},
  ];
  const sections: Offered<Choice | ChoiceGroup>[][] = [
    [
      group(waits ? 'callTo' : 'room', 'arrow-right', rooms(ticket, board)),
      group('queue', 'corner-up-right', otherQueues(actions.moveToQueue)),
      !waits && group('thenBack', 'repeat', otherQueues(actions.sendOn)),
      group('place', 'list', places(ticket, queue?.waiting ?? [])),
      waits && group('where', 'map-pin', presences(ticket)),
    ],
    [flag(ticket, 'infectious'), flag(ticket, 'needsFetching')],
    [
      hasDevice(ticket) && openChat && {label: t('board.do.chat'), icon: 'message-circle', run: openChat},
      {label: t('board.do.slip'), icon: 'printer', run: () => actions.printSlip(ticket)},
      ...contactChoices(openers),
    ],
    [
      mark(ticket, 'no_show'),
      {label: t('board.do.remove'), icon: 'trash-2', destructive: true, run: () => actions.remove(ticket)},
      blocking(ticket),
    ],
  ];
  return {ranked, sections};
}

/** What can be done with a ticket in its present state. */
export function choicesFor(ticket: BoardTicket, board: Board, openers: Openers): TicketChoices {
  const {ranked, sections} = everyChoice(ticket, board, openers);
  const steps = offered(ranked);
  return {
    likely: steps.slice(0, LIKELY),
    more: [steps.slice(LIKELY), ...sections.map(offered<Choice | ChoiceGroup>)].filter(({length}) => length > 0),
  };
}
