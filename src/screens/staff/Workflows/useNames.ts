import {formRoutes} from '#common/contract/forms';
import {queueRoutes} from '#common/contract/queues';
import type {Workflow} from '#common/contract/workflows';
import {useView} from '#common/data/useView';
import {isWorkflowReminder} from '#common/domain/practice/workflows';
import {useStaffWords} from '#common/i18n';
import {optionsOf, type Option} from '#components/fields/Field';

export type RuleValues = Pick<Workflow, 'trigger' | 'conditionQueueId' | 'action' | 'payload'>;

export interface Names {
  queues: Option<string>[];
  /** The published ones. */
  forms: Option<string>[];
  lacksQueue: (rule: RuleValues) => boolean;
  lacksForm: (rule: RuleValues) => boolean;
  /** The second half of the sentence. */
  sends: (rule: Pick<RuleValues, 'action' | 'payload'>) => string;
  sentence: (rule: RuleValues) => string;
}

/** What a rule can name, and the rule as a sentence. */
export function useNames(): Names {
  const t = useStaffWords();
  const queues = useView('staff', queueRoutes.list, {}).data?.items;
  const forms = useView('staff', formRoutes.list, {}).data?.items;
  const published = forms?.filter(form => form.published);

  function when({trigger, conditionQueueId}: RuleValues): string {
    if (!conditionQueueId) return t(`workflows.when.${trigger}`);
    const queue = queues?.find(({id}) => id === conditionQueueId)?.name ?? (queues ? t('workflows.deleted') : '…');
    return t(`workflows.whenIn.${trigger}`, {queue});
  }

  function sends({action, payload}: Pick<RuleValues, 'action' | 'payload'>): string {
    if (action === 'send_reminder' && isWorkflowReminder(payload)) return t(`workflows.then.${payload}`);
    if (action === 'send_chat') return t('workflows.then.send_chat', {text: payload.trim() || '…'});
    const form = forms?.find(({id}) => id === payload)?.title ?? (forms && payload ? t('workflows.deleted') : '…');
    return t('workflows.then.send_form', {form});
  }

  return {
    queues: optionsOf(queues ?? []),
    forms: published?.map(({id, title}) => ({value: id, label: title})) ?? [],
    lacksQueue: ({conditionQueueId}) => conditionQueueId !== null && !!queues?.every(({id}) => id !== conditionQueueId),
    lacksForm: ({action, payload}) => action === 'send_form' && !!published?.every(({id}) => id !== payload),
    sends,
    sentence: rule => t('workflows.sentence', {when: when(rule), then: sends(rule)}),
  };
}
