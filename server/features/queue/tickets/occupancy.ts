import type {Room} from '#common/contract/rooms';
import {ticketProblems} from '#common/contract/tickets';
import {Refusal} from '#server/core/refusal';
import {listRooms} from '../today/rooms';
import {roomUsedBy, type TicketRow} from '../today/rows';
import type {DayEdit} from './dayEdit';
import {endVisit} from './places';

const visitsIn = (edit: DayEdit, roomId: string | null): TicketRow[] =>
  edit.tickets.filter(ticket => roomId !== null && ticket.roomId === roomId && ticket.state === 'in_room');

/** The next patient for a room shows that the visit there is over, even if nobody clicked Done. */
export async function endVisitIn(edit: DayEdit, roomId: string | null): Promise<void> {
  for (const {id} of visitsIn(edit, roomId)) await endVisit(edit, id, true);
}

/** Undefined for reception, which holds any number, and for a room that has been deleted. */
const roomWithId = async (edit: DayEdit, roomId: string | null): Promise<Room | undefined> =>
  (await listRooms(edit.scope)).find(({id}) => id === roomId);

const occupied = (room: Room, {id: ticketId, number}: TicketRow): Refusal =>
  new Refusal(ticketProblems.room_occupied, {details: {room: room.name, ticketId, number}});

/** For a desk that only guesses the room: it may follow its own patient there, and nobody else's. */
export async function refuseOthersRoom(
  edit: DayEdit,
  {roomId = null, roomFreeExcept: ownId}: {roomId?: string | null; roomFreeExcept?: string | null},
): Promise<void> {
  const room = ownId !== undefined && (await roomWithId(edit, roomId));
  if (!room) return;
  const ownCall = edit.tickets.find(ticket => ticket.id === ownId && ticket.roomId === room.id)?.callRev ?? 0;
  const other = edit.tickets
    .filter(ticket => ticket.id !== ownId && roomUsedBy(ticket) === room.id)
    .find(({state, callRev}) => state === 'in_room' || Number(callRev) > ownCall);
  if (other) throw occupied(room, other);
}

/** Before a patient goes in. A desk that gives `endsVisitOf` agrees to end that visit, and no other. */
export async function vacateRoom(edit: DayEdit, roomId: string | null, endsVisitOf?: string | null): Promise<void> {
  const room = await roomWithId(edit, roomId);
  if (!room) return;
  const other = visitsIn(edit, room.id).find(({id}) => id !== endsVisitOf);
  if (other && endsVisitOf !== undefined) throw occupied(room, other);
  await endVisitIn(edit, room.id);
}

/** The rooms that were busy with nobody called to them or in them, as the action found them. */
export async function roomsHeldByHand(edit: DayEdit): Promise<string[]> {
  const used = new Set([...edit.before.values()].map(roomUsedBy));
  return (await listRooms(edit.scope)).filter(({id, status}) => status === 'busy' && !used.has(id)).map(({id}) => id);
}

/** An undo puts nobody back into a room that has been taken since the revision of its action. */
export async function refuseTakenRooms(edit: DayEdit, sinceRev: number): Promise<void> {
  const held = await roomsHeldByHand(edit);
  for (const {id, state, roomId} of edit.changed) {
    const old = edit.before.get(id);
    const goesBackIn = state === 'in_room' && (old?.state !== 'in_room' || old.roomId !== roomId);
    const room = goesBackIn && (await roomWithId(edit, roomId));
    if (!room) continue;
    const others = edit.tickets.filter(other => other.id !== id && roomUsedBy(other) === room.id);
    const isTaken = others.some(other => other.state === 'in_room' || Number(other.callRev) > sinceRev);
    if (isTaken || held.includes(room.id)) {
      throw new Refusal(ticketProblems.room_occupied, {details: {room: room.name}});
    }
  }
}
