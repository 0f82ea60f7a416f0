import {roomRoutes, type Room} from '#common/contract/rooms';
import {byId, implement, type Feature} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {addRoom, changeRoom, findRoom, FREE, listRooms, removeRoom} from '../today/rooms';
import {roomUsedBy} from '../today/rows';
import {loadToday} from '../today/today';

async function roomWithPatient(scope: Scope, id: string): Promise<Room & {ticketId: string | null}> {
  const patient = (await loadToday(scope)).tickets.find(ticket => roomUsedBy(ticket) === id);
  return {...(await findRoom(scope, id)), ticketId: patient?.id ?? null};
}

export const rooms: Feature = {
  // No ticket comes back that could free them.
  listeners: {restored: scope => scope.update('rooms').set({busyUntil: FREE}).execute()},
  endpoints: implement(roomRoutes, {
    list: async ({scope}) => ({items: await listRooms(scope)}),
    add: ({scope, body}) => addRoom(scope, body.name),
    change: {current: byId(roomWithPatient), run: ({scope, params, body}) => changeRoom(scope, params.id, body)},
    remove: {current: byId(findRoom), run: byId(removeRoom)},
  }),
};
