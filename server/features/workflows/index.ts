import {TRIGGERS} from '../../../src/common/contract/cards';
import {workflowRoutes} from '../../../src/common/contract/workflows';
import {consumer, implement, type Feature} from '../../core/feature';
import {hasRuleFor, runWorkflows} from './engine';
import {
  addDefaultWorkflows,
  addWorkflow,
  changeWorkflow,
  disableRulesOfForm,
  disableRulesOfQueue,
  listWorkflows,
  removeWorkflow,
} from './rules';

export const workflows: Feature = {
  endpoints: implement(workflowRoutes, {
    list: async ({scope}) => ({items: await listWorkflows(scope)}),
    add: ({scope, body}) => addWorkflow(scope, body),
    change: ({scope, params, body}) => changeWorkflow(scope, params.id, body),
    remove: ({scope, params}) => removeWorkflow(scope, params.id),
  }),
  listeners: {
    practice_created: addDefaultWorkflows,
    queue_deleting: (scope, {queueId}) => disableRulesOfQueue(scope, queueId),
    form_deleting: (scope, {formId}) => disableRulesOfForm(scope, formId),
  },
  consumers: () => [consumer({name: 'workflows', events: TRIGGERS, wants: hasRuleFor, apply: runWorkflows})],
};
