// Two desks that never chose a room both guess the same one. The server lets a guess follow only the desk's own patient.
import type {Room} from '#common/contract/rooms';
import type {ChangedTicket} from '#common/contract/tickets';
import type {Outcome} from '#common/data/useAction';
import {openDialog, useDesk, type UsualRoom} from './deskState';

interface Destination {
  roomId: string | null;
  roomFreeExcept?: string | null;
}

export const destination = (room: UsualRoom | null): Destination => ({
  roomId: room?.id ?? null,
  ...(room?.guessed && {roomFreeExcept: useDesk.getState().ownCalls[room.id] ?? null}),
});

/** Notes the call as this desk's own. Where the guess was refused it asks for a room to `call` into, and gives undefined. */
export function settleCall(
  outcome: Outcome<ChangedTicket>,
  queueId: string,
  call: (room: Room | null) => Promise<void>,
): Outcome<ChangedTicket> | undefined {
  if (outcome.ok) {
    const {id, roomId} = outcome.answer;
    if (roomId) useDesk.setState(({ownCalls}) => ({ownCalls: {...ownCalls, [roomId]: id}}));
  }
  if (outcome.ok || outcome.problem.code !== 'room_occupied') return outcome;
  const {room, number} = outcome.problem.details ?? {};
  openDialog({kind: 'room', queueId, taken: {room: String(room), number: String(number)}, call});
  return undefined;
}
