import type {Workflow} from '../../../common/contract/workflows';
import {queueRoutes} from '../../../common/contract/queues';
import {useView} from '../../../common/data/useView';
import {isWorkflowReminder} from '../../../common/domain/workflows';
import {useStaffWords} from '../../../common/i18n';
import type {Option} from '../../../components/Field';

export type RuleValues = Pick<Workflow, 'trigger' | 'conditionQueueId' | 'action' | 'payload'>;

export interface Names {
  queues: Option<string>[];
  sentence: (rule: RuleValues) => string;
}

/** What a rule can name, and the rule as a sentence. */
export function useNames(): Names {
  const t = useStaffWords();
  const queues = useView('staff', queueRoutes.list, {}).data?.items;

  function when({trigger, conditionQueueId}: RuleValues): string {
    if (!conditionQueueId) return t(`workflows.when.${trigger}`);
    const queue = queues?.find(({id}) => id === conditionQueueId)?.name ?? (queues ? t('workflows.deleted') : '…');
    return t(`workflows.whenIn.${trigger}`, {queue});
  }

  function then({action, payload}: RuleValues): string {
    if (action === 'send_reminder' && isWorkflowReminder(payload)) return t(`workflows.then.${payload}`);
    return t('workflows.then.send_chat', {text: payload.trim() || '…'});
  }

  return {
    queues: queues?.map(({id, name}) => ({value: id, label: name})) ?? [],
    sentence: rule => t('workflows.sentence', {when: when(rule), then: then(rule)}),
  };
}
