import type * as z from 'zod/mini';
import {deskRoutes, type BoardQueue} from '../../../common/contract/desk';
import {printRoutes} from '../../../common/contract/print';
import type {Room} from '../../../common/contract/rooms';
import {ticketRoutes, type BoardTicket, type ChangedTicket, type TicketChanges} from '../../../common/contract/tickets';
import {act, type Outcome} from '../../../common/data/useAction';
import type {StaffKey, Values} from '../../../common/i18n';
import {printPdf} from '../../../common/platform/files';
import {handOver} from '../shared/handOver';
import {ask, noteStep, say, whilePending} from './steps';

type Changes = z.input<typeof TicketChanges>;

export const nameOf = ({number, patientName}: BoardTicket): string => `${number} ${patientName}`;

export const callText = (ticket: BoardTicket): string =>
  say(ticket.roomName ? 'board.did.call' : 'board.did.callToReception', {who: nameOf(ticket), room: ticket.roomName});

const told = (key: StaffKey, values?: Values) => (ticket: BoardTicket) => say(key, {who: nameOf(ticket), ...values});

function perform(
  {id}: BoardTicket,
  send: (params: {id: string}) => Promise<Outcome<ChangedTicket>>,
  describe: (changed: BoardTicket) => string,
): Promise<void> {
  return whilePending(id, async () => noteStep(await send({id}), describe));
}

/** Names the state that this desk saw, so that it never overrides what another desk has just done. */
const change = (ticket: BoardTicket, changes: Changes, describe: (changed: BoardTicket) => string): Promise<void> =>
  perform(ticket, params => ask(ticketRoutes.change, {params, body: {...changes, ifState: ticket.state}}), describe);

/** Calls someone who waits, and changes the room of someone who was called. Null is reception. */
export function callTo(ticket: BoardTicket, room: Room | null): Promise<void> {
  const roomId = room?.id ?? null;
  if (ticket.state === 'waiting') return change(ticket, {state: 'called', roomId}, callText);
  return change(ticket, {roomId}, ticket.state === 'called' ? callText : told('board.did.change'));
}

export const callAgain = (ticket: BoardTicket): Promise<void> =>
  perform(ticket, params => ask(deskRoutes.callAgain, {params}), told('board.did.callAgain'));

export const markAs = (ticket: BoardTicket, state: 'in_room' | 'done' | 'no_show'): Promise<void> =>
  change(ticket, {state}, told(`board.did.${state}`));

export const backToWaiting = (ticket: BoardTicket): Promise<void> =>
  perform(ticket, params => ask(deskRoutes.backToWaiting, {params}), told('board.did.backToWaiting'));

export const setDetails = (ticket: BoardTicket, changes: Changes): Promise<void> =>
  change(ticket, changes, told(changes.urgent ? 'board.did.urgent' : 'board.did.change'));

/** `gap` 0 is the front of `waiting`, and its length the end. */
export async function moveToGap(waiting: readonly BoardTicket[], index: number, gap: number): Promise<void> {
  const ticket = waiting[index];
  if (!ticket || gap === index || gap === index + 1 || gap < 0 || gap > waiting.length) return;
  const place = gap > index ? gap : gap + 1;
  await change(ticket, {beforeId: waiting[gap]?.id ?? null}, told('board.did.reorder', {place}));
}

export const moveToQueue = (ticket: BoardTicket, {id: queueId, name}: BoardQueue): Promise<void> =>
  perform(ticket, params => ask(deskRoutes.move, {params, body: {queueId}}), told('board.did.move', {queue: name}));

export const remove = (ticket: BoardTicket, block: boolean): Promise<void> =>
  perform(
    ticket,
    params => ask(deskRoutes.remove, {params, body: {block}}),
    told(block ? 'board.did.block' : 'board.did.remove'),
  );

export async function printSlip({id, number}: BoardTicket): Promise<void> {
  const slip = await act('staff', printRoutes.slip, {params: {id}, query: {}});
  if (slip.ok) await handOver(printPdf({name: `${number}.pdf`, bytes: slip.answer}));
}
