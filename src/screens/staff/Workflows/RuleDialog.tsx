import {useState, type ReactElement} from 'react';
import {TRIGGERS} from '#common/contract/cards';
import {Rule, workflowRoutes, type Workflow} from '#common/contract/workflows';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {WORKFLOW_ACTIONS, WORKFLOW_REMINDERS, type WorkflowAction} from '#common/domain/practice/workflows';
import {useStaffWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {Segmented} from '#components/fields/Segmented';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {EditorDialog} from '#components/overlays/EditorDialog';
import {Card} from '#components/ui/Card';
import {Text} from '#components/ui/Text';
import type {Names, RuleValues} from './useNames';

const FIRST_PAYLOADS: Record<WorkflowAction, string> = {
  send_reminder: WORKFLOW_REMINDERS[0],
  send_chat: '',
  send_form: '',
};
const NEW_RULE: RuleValues = {
  trigger: 'ticket_created',
  conditionQueueId: null,
  conditionKindId: null,
  action: 'send_chat',
  payload: '',
};

interface Props {
  /** Without it, the dialog adds one. */
  id?: string;
  workflows: Workflow[];
  names: Names;
  onClose: () => void;
}

/** A payload means something only with its action, so the two are one field: `sends`. */
const valuesOf = ({trigger, conditionQueueId, conditionKindId, action, payload}: RuleValues = NEW_RULE): Values => ({
  trigger,
  conditionQueueId,
  conditionKindId,
  sends: {action, payload},
});
type Values = Pick<RuleValues, 'trigger' | 'conditionQueueId' | 'conditionKindId'> & {
  sends: Pick<RuleValues, 'action' | 'payload'>;
};

const ruleOf = ({sends, ...when}: Values): RuleValues => ({...when, ...sends});

export function RuleDialog({id, workflows, names, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const add = useAction('staff', workflowRoutes.add, {inline: true});
  const change = useAction('staff', workflowRoutes.change, {inline: true});
  const workflow = workflows.find(each => each.id === id);
  const queues = [{value: null, label: t('workflows.allQueues')}, ...names.queues];
  const kinds = [{value: null, label: t('kinds.rule.any')}, ...names.kinds];
  const editor = useEditor({
    record: workflow,
    schema: Rule,
    valuesOf,
    toInput(values) {
      const rule = ruleOf(values);
      return {
        ...rule,
        // A rule that was switched off for what it named goes back on once it is mended.
        ...(workflow?.disabledBecause && {enabled: true}),
        // What is gone counts as not chosen.
        ...(names.lacksQueue(rule) && {conditionQueueId: ''}),
        ...(names.lacksKind(rule) && {conditionKindId: ''}),
        ...(names.lacksForm(rule) && {payload: ''}),
      };
    },
    fields: {
      trigger: {label: t('workflows.trigger'), describe: trigger => t(`workflows.when.${trigger}`)},
      conditionQueueId: {
        label: t('workflows.queue'),
        describe: queueId => queues.find(({value}) => value === queueId)?.label ?? t('workflows.deleted'),
      },
      conditionKindId: {
        label: t('kinds.rule.question'),
        describe: kindId => kinds.find(({value}) => value === kindId)?.label ?? t('workflows.deleted'),
      },
      sends: {label: t('workflows.action'), describe: names.sends},
    },
    change: (changes, stored) => change.run({params: {id: stored.id}, ...changes}),
    add: body => add.run({body}),
    actions: [change, add],
  });
  const {action, payload} = editor.values.sends;
  // Each action keeps its own payload, so that a look at another loses no text.
  const [payloads, setPayloads] = useState(FIRST_PAYLOADS);

  function chooseAction(chosen: WorkflowAction): void {
    const kept = {...payloads, [action]: payload};
    setPayloads(kept);
    editor.set({sends: {action: chosen, payload: kept[chosen]}});
  }

  const setPayload = (typed: string): void => editor.set({sends: {action, payload: typed}});
  const queue = editor.choice('conditionQueueId');
  const kind = editor.choice('conditionKindId');
  const content = {...editor.at('payload'), value: payload};
  return (
    <EditorDialog title={t(id ? 'workflows.edit' : 'workflows.add')} editor={editor} onClose={onClose}>
      {() => (
        <>
          <Select
            {...editor.choice('trigger')}
            label={t('workflows.trigger')}
            options={TRIGGERS.map(value => ({value, label: t(`workflows.when.${value}`)}))}
          />
          <Select
            {...queue}
            error={queue.error && names.lacksQueue(ruleOf(editor.values)) ? t('workflows.chooseQueue') : queue.error}
            label={t('workflows.queue')}
            options={queues}
          />
          {(names.kinds.length > 0 || kind.value) && (
            <Select
              {...kind}
              error={kind.error && names.lacksKind(ruleOf(editor.values)) ? t('kinds.rule.choose') : kind.error}
              label={t('kinds.rule.question')}
              hint={kind.value && editor.values.trigger.startsWith('ticket_') ? t('kinds.rule.checkedIn') : undefined}
              options={kinds}
            />
          )}
          <Segmented
            fill
            label={t('workflows.action')}
            value={action}
            onChange={chooseAction}
            options={WORKFLOW_ACTIONS.map(value => ({value, label: t(`workflows.actions.${value}`)}))}
          />
          {action === 'send_reminder' && (
            <ChoiceGroup
              {...content}
              onChange={setPayload}
              label={t('workflows.reminder')}
              options={WORKFLOW_REMINDERS.map(value => ({value, label: t(`workflows.reminders.${value}`)}))}
            />
          )}
          {action === 'send_chat' && (
            <TextField
              {...content}
              onChangeText={setPayload}
              label={t('workflows.text')}
              hint={t('chat.replies.ownHint')}
              multiline
            />
          )}
          {action === 'send_form' && (
            <Select
              {...content}
              onChange={setPayload}
              error={content.error && t('workflows.chooseForm')}
              label={t('workflows.form')}
              hint={names.forms.length === 0 ? t('workflows.noForms') : undefined}
              options={names.forms}
            />
          )}
          <Card tinted>
            <Text>{names.sentence(ruleOf(editor.values))}</Text>
          </Card>
        </>
      )}
    </EditorDialog>
  );
}
