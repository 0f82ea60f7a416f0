import {savedReplyRoutes} from '../../../src/common/contract/savedReplies';
import {implement, type Feature} from '../../core/feature';
import {addBuiltInReplies, addReply, changeReply, listReplies, removeReply} from './savedReplies';

export const savedReplies: Feature = {
  endpoints: implement(savedReplyRoutes, {
    list: async ({scope}) => ({items: await listReplies(scope)}),
    add: ({scope, body}) => addReply(scope, body.text),
    restore: ({scope}) => addBuiltInReplies(scope),
    change: ({scope, params, body}) => changeReply(scope, params.id, body.text),
    remove: ({scope, params}) => removeReply(scope, params.id),
  }),
  listeners: {practice_created: addBuiltInReplies},
};
