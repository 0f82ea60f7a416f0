import {savedReplyRoutes} from '../../../src/common/contract/savedReplies';
import {implement, type Feature} from '../../core/feature';
import {found} from '../../core/refusal';
import {addBuiltInReplies, addReply, changeReply, listReplies} from './savedReplies';

export const savedReplies: Feature = {
  endpoints: implement(savedReplyRoutes, {
    list: async ({scope}) => ({items: await listReplies(scope)}),
    add: ({scope, body}) => addReply(scope, body.text),
    restore: ({scope}) => addBuiltInReplies(scope),
    change: ({scope, params, body}) => changeReply(scope, params.id, body.text),
    async remove({scope, params}) {
      found(await scope.delete('savedReplies').where('id', '=', params.id).returning('id').executeTakeFirst());
    },
  }),
  listeners: {practice_created: addBuiltInReplies},
};
