import {TRIGGERS} from '#common/contract/cards';
import {countedReminderRoutes} from '#common/contract/reminders';
import {workflowRoutes} from '#common/contract/workflows';
import {byId, consumer, implement, type Feature} from '#server/core/feature';
import {takeBackEarlyReminders} from './earlyReminders';
import {forgetCardRuns, hasRuleFor, runWorkflows} from './engine';
import {remindAndCount} from './remindNow';
import {
  addDefaultWorkflows,
  addWorkflow,
  changeWorkflow,
  disableRulesOfForm,
  disableRulesOfKind,
  disableRulesOfQueue,
  findWorkflow,
  listWorkflows,
  removeWorkflow,
} from './rules';
import {withdrawSent} from './ticketRuns';

export {readReminderCard} from './readReminderCard';

export const workflows: Feature = {
  endpoints: [
    ...implement(workflowRoutes, {
      list: async ({scope}) => ({items: [...(await listWorkflows(scope))]}),
      add: ({scope, body}) => addWorkflow(scope, body),
      change: {current: byId(findWorkflow), run: ({scope, params, body}) => changeWorkflow(scope, params.id, body)},
      remove: {current: byId(findWorkflow), run: byId(removeWorkflow)},
    }),
    ...implement(countedReminderRoutes, {send: ({scope}) => remindAndCount(scope)}),
  ],
  listeners: {
    practice_created: addDefaultWorkflows,
    clock_corrected: takeBackEarlyReminders,
    booking_changed_day: (scope, {bookingId}) => forgetCardRuns(scope, bookingId),
    call_withdrawn: withdrawSent,
    ticket_deleted: withdrawSent,
    queue_deleting: (scope, {queueId}) => disableRulesOfQueue(scope, queueId),
    kind_deleting: (scope, {kindId}) => disableRulesOfKind(scope, kindId),
    form_deleting: (scope, {formId}) => disableRulesOfForm(scope, formId),
  },
  consumers: () => [
    consumer({
      name: 'workflows',
      events: TRIGGERS,
      wants: hasRuleFor,
      apply: async (scope, event) => void (await runWorkflows(scope, event)),
    }),
  ],
};
