import {randomUUID} from 'node:crypto';
import {roomProblems, type Room} from '../../../src/common/contract/rooms';
import {LIMITS} from '../../../src/common/domain/limits';
import {found, Refusal} from '../../core/refusal';
import type {Scope} from '../../core/scope';

declare module '../../adapters/database/tables' {
  interface Tables {
    rooms: Room & {practiceId: string; sortIndex: number};
  }
}

export const listRooms = (scope: Scope): Promise<Room[]> =>
  scope.remember('rooms', fresh => fresh.from('rooms').select(['id', 'name', 'status']).orderBy('sortIndex').execute());

export const findRoom = async (scope: Scope, id: string): Promise<Room> =>
  found((await listRooms(scope)).find(room => room.id === id));

export async function addRoom(scope: Scope, name: string): Promise<Room> {
  if ((await listRooms(scope)).length >= LIMITS.rooms) throw new Refusal(roomProblems.room_limit);
  const room: Room = {id: randomUUID(), name, status: 'free'};
  await scope.insert('rooms', {...room, sortIndex: scope.rev}).execute();
  return room;
}

export async function changeRoom(scope: Scope, id: string, changes: Partial<Omit<Room, 'id'>>): Promise<Room> {
  const room = {...(await findRoom(scope, id)), ...changes};
  await scope.update('rooms').set({name: room.name, status: room.status}).where('id', '=', id).execute();
  return room;
}

export async function removeRoom(scope: Scope, id: string): Promise<void> {
  found(await scope.delete('rooms').where('id', '=', id).returning('id').executeTakeFirst());
}
