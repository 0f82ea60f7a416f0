import {randomUUID} from 'node:crypto';
import {roomProblems, type Room} from '#common/contract/rooms';
import {LIMITS} from '#common/domain/limits';
import {queueDayEnd, queueDayOf, type Instant} from '#common/domain/time';
import {found, Refusal} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    /** A room is held until the day's end at most, by hand too, so that none is still busy the next morning. */
    rooms: {id: string; practiceId: string; name: string; busyUntil: Instant; sortIndex: number};
  }
}

export const FREE = 0;

export const roomRows = cached(scope => scope.from('rooms').selectAll().orderBy('sortIndex').execute());

export const listRooms = async (scope: Scope): Promise<Room[]> =>
  (await roomRows(scope)).map(({id, name, busyUntil}) => ({id, name, status: busyUntil > scope.now ? 'busy' : 'free'}));

export const findRoom = async (scope: Scope, id: string): Promise<Room> =>
  found((await listRooms(scope)).find(room => room.id === id));

export async function addRoom(scope: Scope, name: string): Promise<Room> {
  if ((await roomRows(scope)).length >= LIMITS.rooms) throw new Refusal(roomProblems.room_limit);
  const id = randomUUID();
  await scope.insert('rooms', {id, name, busyUntil: FREE, sortIndex: scope.rev}).execute();
  return {id, name, status: 'free'};
}

/** Does nothing to a room that has been deleted. */
export async function holdRoom(scope: Scope, id: string, busyUntil: Instant): Promise<void> {
  const room = (await roomRows(scope)).find(each => each.id === id);
  if (room && room.busyUntil !== busyUntil) await scope.updateRow('rooms', id, {busyUntil});
}

export function markBusy(scope: Scope, id: string): Promise<void> {
  const {timeZone} = scope.practice;
  return holdRoom(scope, id, queueDayEnd(queueDayOf(scope.now, timeZone), timeZone));
}

export async function changeRoom(scope: Scope, id: string, {name, status}: Partial<Omit<Room, 'id'>>): Promise<Room> {
  const room = await findRoom(scope, id);
  if (name) await scope.updateRow('rooms', id, {name});
  if (status && status !== room.status) await (status === 'busy' ? markBusy(scope, id) : holdRoom(scope, id, FREE));
  return findRoom(scope, id);
}

/** Whoever was called there now reads "Please come to reception". */
export async function removeRoom(scope: Scope, id: string): Promise<void> {
  found(await scope.delete('rooms').where('id', '=', id).returning('id').executeTakeFirst());
}
