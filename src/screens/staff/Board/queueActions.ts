import {serverNow} from '#common/client/connection';
import {checkInRoutes, type StaffBooking} from '#common/contract/bookings';
import {deskRoutes, whoWaits, type BoardQueue} from '#common/contract/desk';
import {queueRoutes} from '#common/contract/queues';
import {roomRoutes, type Room} from '#common/contract/rooms';
import {toastRefusal} from '#common/data/staff/actOnShown';
import {act, type Outcome} from '#common/data/useAction';
import {isOver} from '#common/domain/booking/booking';
import {confirm} from '#common/overlays';
import {checkInAtDesk} from '../shared/checkInAtDesk';
import type {UsualRoom} from './deskState';
import {destination, settleCall} from './guessedRoom';
import {ask, offerServerUndo, offerUndo, t, whilePending} from './steps';
import {callText} from './ticketActions';

export const callNext = (queue: BoardQueue, room: UsualRoom | null): Promise<void> =>
  whilePending(queue.id, async () => {
    const answer = await ask(deskRoutes.callNext, {params: {id: queue.id}, body: destination(room)}, {inline: true});
    const outcome = settleCall(answer, queue.id, chosen => callNext(queue, chosen));
    toastRefusal(outcome, deskRoutes.callNext);
    offerServerUndo(outcome, callText);
  });

export async function setOpen({id, name}: BoardQueue, open: boolean): Promise<void> {
  const outcome = await ask(queueRoutes.change, {params: {id}, body: {open, onlyToday: true}, shown: {open: !open}});
  offerServerUndo(outcome, () => t(open ? 'board.did.open' : 'board.did.close', {queue: name}));
}

export async function endPause({id, name, pausedUntil}: BoardQueue): Promise<void> {
  const outcome = await ask(deskRoutes.pause, {params: {id}, body: {until: null}, shown: {pausedUntil}});
  offerServerUndo(outcome, () => t('board.did.endPause', {queue: name}));
}

export async function moveAll({id, waiting}: BoardQueue, to: {id: string; name: string}): Promise<void> {
  const outcome = await ask(deskRoutes.moveAll, {params: {id}, body: {queueId: to.id}, shown: whoWaits(waiting)});
  offerServerUndo(outcome, ({count}) => t('board.did.moveAll', {total: count, queue: to.name}));
}

export async function clearQueue({id, name, waiting}: BoardQueue): Promise<void> {
  const question = {title: t('board.clear.title', {queue: name}), body: t('board.clear.body')};
  if (!(await confirm({...question, confirmLabel: t('board.clear.label'), destructive: true}))) return;
  const outcome = await ask(deskRoutes.clear, {params: {id}, shown: whoWaits(waiting)});
  offerServerUndo(outcome, () => t('board.did.clear', {queue: name}));
}

export async function closeDay(
  queues: readonly BoardQueue[],
  bookings: readonly StaffBooking[],
  expiring: {requests: number; chats: number},
): Promise<void> {
  const waiting = queues.reduce((sum, queue) => sum + queue.length, 0);
  const shown = whoWaits(queues.flatMap(queue => queue.waiting));
  const expected = bookings.filter(booking => booking.state === 'booked' && !isOver(booking, serverNow())).length;
  const body = [
    t('board.closeDay.body'),
    waiting > 0 && t('board.closeDay.waiting', {count: waiting}),
    expected > 0 && t('board.closeDay.expected', {count: expected}),
    expiring.requests > 0 && t('expiry.closingRequests', {count: expiring.requests}),
    expiring.chats > 0 && t('expiry.closingChats', {count: expiring.chats}),
  ]
    .filter(Boolean)
    .join('\n\n');
  const question = {title: t('board.closeDay.title'), body, confirmLabel: t('board.closeDay.label')};
  if (!(await confirm({...question, destructive: true}))) return;
  offerServerUndo(await ask(deskRoutes.closeDay, {shown}), () => t('board.did.closeDay'));
}

/** Never frees a room that a colleague has called a patient to meanwhile. */
export async function toggleRoom({id, name, status}: Room): Promise<void> {
  const send = (value: Room['status']): Promise<Outcome<unknown>> =>
    ask(roomRoutes.change, {params: {id}, body: {status: value}, shown: {ticketId: null}});
  const next = status === 'free' ? 'busy' : 'free';
  if ((await send(next)).ok) offerUndo(t(`board.did.${next}`, {room: name}), () => send(status));
}

export const checkIn = (booking: StaffBooking): Promise<void> =>
  whilePending(booking.id, async () => {
    const {id, name, slotId} = booking;
    const done = await checkInAtDesk(booking, input => ask(checkInRoutes.checkIn, input, {inline: true}));
    if (done)
      offerUndo(t('board.did.checkIn', {who: name}), () =>
        act('staff', checkInRoutes.undo, {params: {id}, shown: {slotId, ticketId: done.ticketId}}),
      );
  });
