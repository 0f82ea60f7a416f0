import type {Trigger} from '#common/contract/cards';
import type {Workflow} from '#common/contract/workflows';
import {isWorkflowReminder, type WorkflowAction} from '#common/domain/practice/workflows';
import {dayOf, iso} from '#common/domain/time';
import type {Event} from '#server/core/events';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import {openThread, sendToPatient} from '#server/features/chat';
import {addCard, type NewCard} from '#server/features/notify';
import {publishedForm} from '#server/features/requests';
import {recipientOf, type Recipient} from './recipients';
import {listWorkflows} from './rules';
import {sendOnce, type Sent} from './ticketRuns';

declare module '#server/db/tables' {
  interface Tables {
    /** The id names the rule, the booking and its day. */
    workflowRuns: {id: string; practiceId: string; workflowId: string; bookingId: string};
  }
}

inBackups('workflowRuns', 'with its booking');

type Action = (scope: Scope, workflow: Workflow, recipient: Recipient) => Promise<Sent>;

function cardFor({trigger}: Workflow, recipient: Recipient, text?: string): Omit<NewCard, 'type' | 'kind'> {
  const {deviceRef, refId, slot, occasion} = recipient;
  const content = {text, at: slot && iso(slot.start)};
  const ticketId = occasion?.ticketId;
  return {deviceRef, refId, ticketId, trigger, expiresAt: slot?.end, content: (text ?? slot) ? content : undefined};
}

const ACTIONS: Record<WorkflowAction, Action> = {
  async send_reminder(scope, workflow, recipient) {
    const kind = workflow.payload;
    if (!isWorkflowReminder(kind)) return {};
    return {cardId: await addCard(scope, {type: 'reminder', kind, ...cardFor(workflow, recipient)})};
  },
  async send_chat(scope, workflow, recipient) {
    const {deviceRef} = recipient;
    const body = workflow.payload;
    if (!deviceRef) return {};
    if (!scope.practice.chatEnabled) {
      return {cardId: await addCard(scope, {type: 'notice', kind: 'broadcast', ...cardFor(workflow, recipient, body)})};
    }
    const message = await sendToPatient(scope, await openThread(scope, {...recipient, deviceRef}), {
      body,
      automatic: true,
    });
    return {messageId: message.id};
  },
  async send_form(scope, workflow, recipient) {
    const form = await publishedForm(scope, workflow.payload);
    if (!form || !recipient.deviceRef) return {};
    const card = cardFor(workflow, recipient, form.title);
    const content = {...card.content, bookingId: recipient.slot && recipient.refId};
    return {cardId: await addCard(scope, {...card, content, type: 'form', kind: 'fill_in', refId: form.id})};
  },
};

/** `slot_tomorrow` is raised by the clock and by staff. A booking that is moved to another day is reminded again. */
async function isFirstRun(
  scope: Scope,
  workflow: Workflow,
  event: Event<Trigger>,
  {slot}: Recipient,
): Promise<boolean> {
  if (event.type !== 'slot_tomorrow' || !slot) return true;
  const id = [workflow.id, event.bookingId, dayOf(slot.start, scope.practice.timeZone)].join('/');
  const run = scope.insert('workflowRuns', {id, workflowId: workflow.id, bookingId: event.bookingId});
  const added = run.onConflict(conflict => conflict.column('id').doNothing()).returning('id');
  return (await added.executeTakeFirst()) !== undefined;
}

/** The booking may come back to its day, and then needs its cards again. A chat message is still there. */
export async function forgetCardRuns(scope: Scope, bookingId: string): Promise<void> {
  const ids = (await listWorkflows(scope))
    .filter(
      ({trigger, action}) => trigger === 'slot_tomorrow' && !(action === 'send_chat' && scope.practice.chatEnabled),
    )
    .map(({id}) => id);
  if (ids.length === 0) return;
  await scope.delete('workflowRuns').where('bookingId', '=', bookingId).where('workflowId', 'in', ids).execute();
}

/** A practice's own words may say "tomorrow". On the day itself only the built-in reminder goes, which says "today". */
const comesTooLate = ({now, practice: {timeZone}}: Scope, {trigger, action}: Workflow, {slot}: Recipient): boolean =>
  trigger === 'slot_tomorrow' &&
  action !== 'send_reminder' &&
  dayOf(slot?.start ?? now, timeZone) === dayOf(now, timeZone);

const rulesFor = async (scope: Scope, event: Event<Trigger>): Promise<Workflow[]> =>
  (await listWorkflows(scope)).filter(
    ({enabled, trigger, conditionQueueId}) =>
      enabled && trigger === event.type && (conditionQueueId ?? event.queueId) === event.queueId,
  );

export const hasRuleFor = async (scope: Scope, event: Event<Trigger>): Promise<boolean> =>
  (await rulesFor(scope, event)).length > 0;

/** For a booking, says whether a rule has sent something now, or had done so before. */
export async function runWorkflows(scope: Scope, event: Event<Trigger>): Promise<'sent' | 'already' | undefined> {
  const due = await rulesFor(scope, event);
  const recipient = due.length > 0 && (await recipientOf(scope, event));
  if (!recipient) return undefined;
  let outcome: 'sent' | 'already' | undefined;
  for (const workflow of due) {
    if (workflow.conditionKindId && workflow.conditionKindId !== recipient.kind?.id) continue;
    if (comesTooLate(scope, workflow, recipient)) continue;
    // Only the built-in reminder also goes by mail or SMS.
    if (!recipient.deviceRef && workflow.action !== 'send_reminder') continue;
    const send = (): Promise<Sent> => ACTIONS[workflow.action](scope, workflow, recipient);
    if (recipient.occasion) await sendOnce(scope, workflow.id, recipient.occasion, send);
    else if (!(await isFirstRun(scope, workflow, event, recipient))) outcome ??= 'already';
    else if (Object.keys(await send()).length > 0) outcome = 'sent';
  }
  return outcome;
}
