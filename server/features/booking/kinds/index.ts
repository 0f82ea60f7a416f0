import {kindRoutes} from '#common/contract/kinds';
import {byId, implement, type Feature} from '#server/core/feature';
import {
  addKind,
  addStarters,
  changeKind,
  findKind,
  listKinds,
  listOnlineKinds,
  removeKind,
  takeQueueOutOfKinds,
} from './kinds';

export const kinds: Feature = {
  endpoints: implement(kindRoutes, {
    list: async ({scope}) => ({items: await listKinds(scope)}),
    offered: async ({scope}) => ({items: await listOnlineKinds(scope)}),
    add: ({scope, body}) => addKind(scope, body),
    addStarters: async ({scope, body, language}) => ({items: await addStarters(scope, body, language)}),
    change: {current: byId(findKind), run: ({scope, params, body}) => changeKind(scope, params.id, body)},
    remove: {current: byId(findKind), run: byId(removeKind)},
  }),
  listeners: {queue_deleting: (scope, {queueId}) => takeQueueOutOfKinds(scope, queueId)},
};
