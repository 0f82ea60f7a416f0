import {roomRoutes, type Room} from '../../../src/common/contract/rooms';
import {byId, implement, type Feature} from '../../core/feature';
import type {Scope} from '../../core/scope';
import {roomUsedBy} from '../tickets/rows';
import {loadToday} from '../tickets/today';
import {addRoom, changeRoom, findRoom, listRooms, removeRoom} from './rooms';

async function roomWithPatient(scope: Scope, id: string): Promise<Room & {ticketId: string | null}> {
  const patient = (await loadToday(scope)).tickets.find(ticket => roomUsedBy(ticket) === id);
  return {...(await findRoom(scope, id)), ticketId: patient?.id ?? null};
}

export const rooms: Feature = {
  endpoints: implement(roomRoutes, {
    list: async ({scope}) => ({items: await listRooms(scope)}),
    add: ({scope, body}) => addRoom(scope, body.name),
    change: {current: byId(roomWithPatient), run: ({scope, params, body}) => changeRoom(scope, params.id, body)},
    remove: {current: byId(findRoom), run: byId(removeRoom)},
  }),
};
