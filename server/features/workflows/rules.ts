import {randomUUID} from 'node:crypto';
import {check} from '#common/contract/problems';
import {Rule, workflowProblems, type Workflow} from '#common/contract/workflows';
import {LIMITS} from '#common/domain/limits';
import {DEFAULT_WORKFLOWS} from '#common/domain/practice/workflows';
import {found, invalidInput, Refusal} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {findKind, remindAgain} from '#server/features/booking';
import {findQueue} from '#server/features/queue';
import {publishedForm} from '#server/features/requests';

declare module '#server/db/tables' {
  interface Tables {
    workflows: Workflow & {practiceId: string; sortIndex: number};
  }
}

export const listWorkflows = cached(scope => scope.from('workflows').selectAll().orderBy('sortIndex').execute());

export const findWorkflow = async (scope: Scope, id: string): Promise<Workflow> =>
  found((await listWorkflows(scope)).find(workflow => workflow.id === id));

const workflowOf = (
  id: string,
  {trigger, conditionQueueId = null, conditionKindId = null, action, payload, enabled = true}: Rule,
): Workflow => ({id, trigger, conditionQueueId, conditionKindId, action, payload, enabled, disabledBecause: null});

async function requireWhatItNames(
  scope: Scope,
  {conditionQueueId, conditionKindId, action, payload}: Workflow,
): Promise<void> {
  if (conditionQueueId) await findQueue(scope, conditionQueueId);
  if (conditionKindId) await findKind(scope, conditionKindId);
  if (action === 'send_form') found(await publishedForm(scope, payload));
}

/** A rule that starts after 17:00 still reaches tomorrow's bookings. */
async function catchUp(scope: Scope, {enabled, trigger}: Workflow): Promise<void> {
  if (enabled && trigger === 'slot_tomorrow') await remindAgain(scope);
}

export async function addDefaultWorkflows(scope: Scope): Promise<void> {
  const rows = DEFAULT_WORKFLOWS.map((rule, index) => ({
    ...workflowOf(randomUUID(), rule),
    sortIndex: index - DEFAULT_WORKFLOWS.length,
  }));
  await scope.insert('workflows', rows).execute();
}

export async function addWorkflow(scope: Scope, rule: Rule): Promise<Workflow> {
  const workflow = workflowOf(randomUUID(), rule);
  await requireWhatItNames(scope, workflow);
  if ((await listWorkflows(scope)).length >= LIMITS.workflows) {
    throw new Refusal(workflowProblems.workflow_limit, {details: {limit: LIMITS.workflows}});
  }
  await scope.insert('workflows', {...workflow, sortIndex: scope.rev}).execute();
  await catchUp(scope, workflow);
  return workflow;
}

export async function changeWorkflow(scope: Scope, id: string, changes: Partial<Rule>): Promise<Workflow> {
  const before = await findWorkflow(scope, id);
  const {value, fields} = check(Rule, {...before, ...changes});
  if (fields) throw invalidInput(fields);
  const workflow = workflowOf(id, value);
  // Switching off always works, whatever has become of what it names.
  const onlySwitchedOff = Object.entries(changes).every(([name, given]) => name === 'enabled' && !given);
  if (onlySwitchedOff) workflow.disabledBecause = before.disabledBecause;
  else await requireWhatItNames(scope, workflow);
  await scope.update('workflows').set(workflow).where('id', '=', id).execute();
  await catchUp(scope, workflow);
  return workflow;
}

export async function removeWorkflow(scope: Scope, id: string): Promise<void> {
  found(await scope.delete('workflows').where('id', '=', id).returning('id').executeTakeFirst());
}

/** The rule keeps the queue's id: without it, switching the rule on again would apply it to every queue. */
export async function disableRulesOfQueue(scope: Scope, queueId: string): Promise<void> {
  const disabled = scope.update('workflows').set({enabled: false, disabledBecause: 'queue_deleted'});
  await disabled.where('conditionQueueId', '=', queueId).execute();
}

export async function disableRulesOfKind(scope: Scope, kindId: string): Promise<void> {
  const disabled = scope.update('workflows').set({enabled: false, disabledBecause: 'kind_deleted'});
  await disabled.where('conditionKindId', '=', kindId).execute();
}

export async function disableRulesOfForm(scope: Scope, formId: string): Promise<void> {
  const disabled = scope.update('workflows').set({enabled: false, disabledBecause: 'form_deleted'});
  await disabled.where('action', '=', 'send_form').where('payload', '=', formId).execute();
}
