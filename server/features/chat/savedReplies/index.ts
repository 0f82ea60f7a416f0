import {savedReplyRoutes} from '#common/contract/savedReplies';
import {byId, implement, type Feature} from '#server/core/feature';
import {addBuiltInReplies, addReply, changeReply, findReply, listReplies, removeReply} from './savedReplies';

export const savedReplies: Feature = {
  endpoints: implement(savedReplyRoutes, {
    list: async ({scope}) => ({items: await listReplies(scope)}),
    add: ({scope, body}) => addReply(scope, body.text),
    restore: ({scope}) => addBuiltInReplies(scope),
    change: {current: byId(findReply), run: ({scope, params, body}) => changeReply(scope, params.id, body.text)},
    remove: {current: byId(findReply), run: byId(removeReply)},
  }),
  listeners: {practice_created: addBuiltInReplies},
};
