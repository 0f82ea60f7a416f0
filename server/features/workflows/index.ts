import {TRIGGERS} from '../../../src/common/contract/cards';
import {workflowRoutes} from '../../../src/common/contract/workflows';
import {consumer, implement, type Feature} from '../../core/feature';
import {found} from '../../core/refusal';
import {runWorkflows} from './engine';
import {
  addDefaultWorkflows,
  addWorkflow,
  changeWorkflow,
  disableRulesOfForm,
  disableRulesOfQueue,
  listWorkflows,
} from './rules';

export const workflows: Feature = {
  endpoints: implement(workflowRoutes, {
    list: async ({scope}) => ({items: await listWorkflows(scope)}),
    add: ({scope, body}) => addWorkflow(scope, body),
    change: ({scope, params, body}) => changeWorkflow(scope, params.id, body),
    async remove({scope, params}) {
      found(await scope.delete('workflows').where('id', '=', params.id).returning('id').executeTakeFirst());
    },
  }),
  listeners: {
    practice_created: addDefaultWorkflows,
    queue_deleting: (scope, {queueId}) => disableRulesOfQueue(scope, queueId),
    form_deleting: (scope, {formId}) => disableRulesOfForm(scope, formId),
  },
  consumers: () => [consumer({name: 'workflows', events: TRIGGERS, apply: runWorkflows})],
};
