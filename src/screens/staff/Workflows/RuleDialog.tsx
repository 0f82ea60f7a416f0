import {useState, type ReactElement} from 'react';
import {TRIGGERS} from '../../../common/contract/cards';
import {Rule, workflowRoutes, type Workflow} from '../../../common/contract/workflows';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {WORKFLOW_ACTIONS, WORKFLOW_REMINDERS, type WorkflowAction} from '../../../common/domain/workflows';
import {useStaffWords} from '../../../common/i18n';
import {Card} from '../../../components/Card';
import {ChoiceGroup} from '../../../components/fields/ChoiceGroup';
import {Segmented} from '../../../components/fields/Segmented';
import {Select} from '../../../components/fields/Select';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {Text} from '../../../components/Text';
import type {Names, RuleValues} from './useNames';

const FIRST_PAYLOADS: Record<WorkflowAction, string> = {
  send_reminder: WORKFLOW_REMINDERS[0],
  send_chat: '',
  send_form: '',
};
const NEW_RULE: RuleValues = {trigger: 'ticket_created', conditionQueueId: null, action: 'send_chat', payload: ''};

interface Props {
  /** Without it, the dialog adds one. */
  workflow?: Workflow;
  names: Names;
  onClose: () => void;
}

export function RuleDialog({workflow, names, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const add = useAction('staff', workflowRoutes.add);
  const change = useAction('staff', workflowRoutes.change);
  const initial: RuleValues = workflow ?? NEW_RULE;
  // A rule that was switched off for what it named goes back on once it is mended.
  const enabled = !workflow || workflow.enabled || workflow.disabledBecause !== null;
  // What is gone counts as not chosen.
  const fields = useFields(Rule, initial, values => ({
    ...values,
    enabled,
    ...(names.lacksQueue(values) && {conditionQueueId: ''}),
    ...(names.lacksForm(values) && {payload: ''}),
  }));
  const {action, payload} = fields.values;
  // Each action keeps its own payload, so that a look at another loses no text.
  const [payloads, setPayloads] = useState(FIRST_PAYLOADS);

  function chooseAction(chosen: WorkflowAction): void {
    const kept = {...payloads, [action]: payload};
    setPayloads(kept);
    fields.set({action: chosen, payload: kept[chosen]});
  }

  async function save(): Promise<void> {
    const outcome = await fields.submit(body =>
      workflow ? change.run({params: {id: workflow.id}, body}) : add.run({body}),
    );
    if (outcome?.ok) onClose();
  }

  const queue = fields.choice('conditionQueueId');
  const form = fields.choice('payload');
  return (
    <FormDialog
      title={t(workflow ? 'workflows.edit' : 'workflows.add')}
      submit={{busy: add.busy || change.busy, disabledReason: offline?.reason, onPress: () => void save()}}
      changed={fields.changed}
      onClose={onClose}
    >
      <Select
        {...fields.choice('trigger')}
        label={t('workflows.trigger')}
        options={TRIGGERS.map(value => ({value, label: t(`workflows.when.${value}`)}))}
      />
      <Select
        {...queue}
        error={queue.error && t('workflows.chooseQueue')}
        label={t('workflows.queue')}
        options={[{value: null, label: t('workflows.allQueues')}, ...names.queues]}
      />
      <Segmented
        fill
        label={t('workflows.action')}
        value={action}
        onChange={chooseAction}
        options={WORKFLOW_ACTIONS.map(value => ({value, label: t(`workflows.actions.${value}`)}))}
      />
      {action === 'send_reminder' && (
        <ChoiceGroup
          {...fields.choice('payload')}
          label={t('workflows.reminder')}
          options={WORKFLOW_REMINDERS.map(value => ({value, label: t(`workflows.reminders.${value}`)}))}
        />
      )}
      {action === 'send_chat' && (
        <TextField {...fields.text('payload')} label={t('workflows.text')} hint={t('chat.replies.ownHint')} multiline />
      )}
      {action === 'send_form' && (
        <Select
          {...form}
          error={form.error && t('workflows.chooseForm')}
          label={t('workflows.form')}
          hint={names.forms.length === 0 ? t('workflows.noForms') : undefined}
          options={names.forms}
        />
      )}
      <Card tinted>
        <Text>{names.sentence(fields.values)}</Text>
      </Card>
    </FormDialog>
  );
}
