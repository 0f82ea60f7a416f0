import type * as z from 'zod/mini';
import {deskRoutes, type BoardQueue} from '#common/contract/desk';
import {printRoutes} from '#common/contract/print';
import {ticketRoutes, type BoardTicket, type ChangedTicket, type TicketChanges} from '#common/contract/tickets';
import {actOnShown} from '#common/data/staff/actOnShown';
import {shownOf} from '#common/data/staff/shownOf';
import {act, type Outcome} from '#common/data/useAction';
import type {StaffKey, Values} from '#common/i18n';
import {confirm} from '#common/overlays';
import {printPdf} from '#common/platform/files';
import {toastIfFailed} from '#common/toastIfFailed';
import {callText, endText, nameOf} from '../shared/ticketTexts';
import type {UsualRoom} from './deskState';
import {destination, settleCall} from './guessedRoom';
import {ask, offerServerUndo, t, whilePending} from './steps';

type Changes = z.input<typeof TicketChanges>;

export {callText, nameOf};

const told = (key: StaffKey, values?: Values) => (ticket: BoardTicket) => t(key, {who: nameOf(ticket), ...values});

type Describe = (changed: BoardTicket) => string;
type Send = (input: {params: {id: string}; shown: Partial<BoardTicket>}) => Promise<Outcome<ChangedTicket> | undefined>;

/** `actOnShown` tells of a refusal itself. */
const askInline: typeof ask = (route, input) => ask(route, input, {inline: true});

/** Every action names where this desk saw the patient, so that it never overrides what another desk has just done. */
function perform(ticket: BoardTicket, send: Send, describe: Describe, alsoShown: object = {}): Promise<void> {
  function sendFor(seen: BoardTicket): ReturnType<Send> {
    const {id, state, queueId, roomId} = seen;
    return send({params: {id}, shown: {state, queueId, roomId, ...shownOf(seen, alsoShown)}});
  }
  return whilePending(ticket.id, async () =>
    offerServerUndo(await actOnShown(ticket, ticketRoutes.change, sendFor), describe),
  );
}

const change = (ticket: BoardTicket, body: Changes, describe: Describe, alsoShown?: object): Promise<void> =>
  perform(ticket, input => askInline(ticketRoutes.change, {...input, body}), describe, alsoShown);

/** Asks first if somebody else is still in that room. */
function letIn(ticket: BoardTicket, changes: Changes, describe: Describe): Promise<void> {
  return perform(
    ticket,
    async input => {
      const send = (endsVisitOf: string | null): Promise<Outcome<ChangedTicket>> =>
        askInline(ticketRoutes.change, {...input, body: {...changes, endsVisitOf}});
      const first = await send(null);
      if (first.ok || first.problem.code !== 'room_occupied') return first;
      const {ticketId, number, room} = first.problem.details ?? {};
      const agreed = await confirm({
        title: t('board.occupied.title', {number, room}),
        body: t('board.occupied.body', {number, who: nameOf(ticket)}),
        confirmLabel: t('board.occupied.label', {number}),
      });
      return agreed ? send(String(ticketId)) : undefined;
    },
    describe,
  );
}

/** Calls someone who waits, and changes the room of someone who was called or has gone in. Null is reception. */
export function callTo(ticket: BoardTicket, room: UsualRoom | null): Promise<void> {
  const roomId = room?.id ?? null;
  if (ticket.state === 'in_room') return letIn(ticket, {roomId}, told('board.did.change'));
  const send: Send = async input => {
    const answer = await askInline(ticketRoutes.change, {...input, body: {state: 'called', ...destination(room)}});
    return settleCall(answer, ticket.queueId, chosen => callTo(ticket, chosen));
  };
  // If a colleague has called them to reception meanwhile, the room is still null, and only `lastCalledAt` differs.
  return perform(ticket, send, callText, {lastCalledAt: ticket.lastCalledAt});
}

export const callAgain = (ticket: BoardTicket): Promise<void> =>
  perform(ticket, input => askInline(deskRoutes.callAgain, input), told('board.did.callAgain'));

export const markAs = (ticket: BoardTicket, state: 'in_room' | 'done' | 'no_show'): Promise<void> =>
  state === 'in_room' ? letIn(ticket, {state}, told('board.did.in_room')) : change(ticket, {state}, endText);

export const backToWaiting = (ticket: BoardTicket): Promise<void> =>
  perform(ticket, input => askInline(deskRoutes.backToWaiting, input), told('board.did.backToWaiting'));

export const setDetails = (ticket: BoardTicket, changes: Changes): Promise<void> =>
  change(ticket, changes, told(changes.urgent ? 'board.did.urgent' : 'board.did.change'), changes);

/** `gap` 0 is the front of `waiting`, and its length the end. */
export async function moveToGap(waiting: readonly BoardTicket[], index: number, gap: number): Promise<void> {
  const ticket = waiting[index];
  if (!ticket || gap === index || gap === index + 1 || gap < 0 || gap > waiting.length) return;
  const place = gap > index ? gap : gap + 1;
  await change(ticket, {beforeId: waiting[gap]?.id ?? null}, told('board.did.reorder', {place}));
}

/** Last, unless `beforeId` is given. */
export const moveToQueue = (
  ticket: BoardTicket,
  {id: queueId, name}: Pick<BoardQueue, 'id' | 'name'>,
  beforeId?: string | null,
): Promise<void> =>
  perform(
    ticket,
    input => askInline(deskRoutes.move, {...input, body: {queueId, beforeId}}),
    told('board.did.move', {queue: name}),
  );

/** The end of the visit there returns them to the front of their present queue. */
export const sendOn = (ticket: BoardTicket, {id: queueId, name}: Pick<BoardQueue, 'id' | 'name'>): Promise<void> =>
  perform(
    ticket,
    input => askInline(deskRoutes.move, {...input, body: {queueId, thenBack: true}}),
    told('myRoom.sentOn', {queue: name}),
  );

export const remove = (ticket: BoardTicket): Promise<void> =>
  perform(ticket, input => askInline(deskRoutes.remove, {...input, body: {}}), told('board.did.remove'));

export async function printSlip({id, number}: BoardTicket): Promise<void> {
  const slip = await act('staff', printRoutes.slip, {params: {id}, query: {}});
  if (slip.ok) await toastIfFailed(printPdf({name: `${number}.pdf`, bytes: slip.answer}));
}
