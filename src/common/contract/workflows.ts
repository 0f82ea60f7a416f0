import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {isWorkflowReminder, WORKFLOW_ACTIONS} from '#common/domain/practice/workflows';
import {TRIGGERS} from './cards';
import {Id, list, text, TextOrNull} from './fields';
import {problems} from './problems';
import {route} from './route';

const Trigger = z.enum(TRIGGERS);
const Action = z.enum(WORKFLOW_ACTIONS);

export const Workflow = z.object({
  id: z.string(),
  trigger: Trigger,
  conditionQueueId: TextOrNull,
  /** Only for bookings of this kind, and the tickets that they were checked in to. */
  conditionKindId: TextOrNull,
  action: Action,
  /** By the action: a reminder's kind, plain text, or the id of a published form. */
  payload: z.string(),
  enabled: z.boolean(),
  /** Such a rule stays off until it names something that exists. */
  disabledBecause: z.nullable(z.enum(['queue_deleted', 'kind_deleted', 'form_deleted'])),
});
export type Workflow = z.infer<typeof Workflow>;

const RuleParts = z.object({
  trigger: Trigger,
  conditionQueueId: z.optional(z.nullable(Id)),
  conditionKindId: z.optional(z.nullable(Id)),
  action: Action,
  payload: text(LIMITS.message),
  enabled: z.optional(z.boolean()),
});

export const Rule = RuleParts.check(
  z.refine(({action, payload}) => action !== 'send_reminder' || isWorkflowReminder(payload), {
    error: 'unknown_reminder',
    path: ['payload'],
  }),
);
export type Rule = z.infer<typeof Rule>;

export const workflowProblems = problems({
  workflow_limit: [422, `A practice can have at most ${LIMITS.workflows} workflows`],
});

export const workflowRoutes = {
  list: route({
    method: 'GET',
    path: '/workflows',
    summary: "The practice's workflows",
    who: ['staff'],
    answer: list(Workflow),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/workflows',
    summary: 'Adds a workflow, switched on unless `enabled` is false',
    who: ['staff'],
    body: Rule,
    answer: Workflow,
    creates: true,
    problems: [workflowProblems.workflow_limit],
  }),
  change: route({
    method: 'PATCH',
    path: '/workflows/:id',
    summary: 'Changes a workflow, or switches it on or off',
    who: ['staff'],
    shown: Workflow,
    body: z.partial(RuleParts),
    answer: Workflow,
  }),
  remove: route({
    method: 'DELETE',
    path: '/workflows/:id',
    summary: 'Deletes a workflow',
    who: ['staff'],
    shown: Workflow,
  }),
};
