import {roomRoutes} from '../../../src/common/contract/rooms';
import {implement, type Feature} from '../../core/feature';
import {addRoom, changeRoom, listRooms, removeRoom} from './rooms';

export const rooms: Feature = {
  endpoints: implement(roomRoutes, {
    list: async ({scope}) => ({items: await listRooms(scope)}),
    add: ({scope, body}) => addRoom(scope, body.name),
    change: ({scope, params, body}) => changeRoom(scope, params.id, body),
    remove: ({scope, params}) => removeRoom(scope, params.id),
  }),
};
