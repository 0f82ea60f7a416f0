import {roomRoutes} from '../../../src/common/contract/rooms';
import {byId, implement, type Feature} from '../../core/feature';
import {addRoom, changeRoom, findRoom, listRooms, removeRoom} from './rooms';

export const rooms: Feature = {
  endpoints: implement(roomRoutes, {
    list: async ({scope}) => ({items: await listRooms(scope)}),
    add: ({scope, body}) => addRoom(scope, body.name),
    change: {current: byId(findRoom), run: ({scope, params, body}) => changeRoom(scope, params.id, body)},
    remove: {current: byId(findRoom), run: byId(removeRoom)},
  }),
};
