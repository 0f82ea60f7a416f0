import {formRoutes} from '#common/contract/forms';
import {kindRoutes} from '#common/contract/kinds';
import {queueRoutes} from '#common/contract/queues';
import type {Workflow} from '#common/contract/workflows';
import {useView} from '#common/data/useView';
import {kindWords} from '#common/domain/booking/starterKinds';
import {isWorkflowReminder} from '#common/domain/practice/workflows';
import {useLanguage, useStaffWords} from '#common/i18n';
import {optionsOf, type Option} from '#components/fields/Field';

export type RuleValues = Pick<Workflow, 'trigger' | 'conditionQueueId' | 'conditionKindId' | 'action' | 'payload'>;

export interface Names {
  queues: Option<string>[];
  kinds: Option<string>[];
  /** The published ones. */
  forms: Option<string>[];
  lacksQueue: (rule: RuleValues) => boolean;
  lacksKind: (rule: RuleValues) => boolean;
  lacksForm: (rule: RuleValues) => boolean;
  /** The second half of the sentence. */
  sends: (rule: Pick<RuleValues, 'action' | 'payload'>) => string;
  sentence: (rule: RuleValues) => string;
}

/** What a rule can name, and the rule as a sentence. */
export function useNames(): Names {
  const t = useStaffWords();
  const queues = useView('staff', queueRoutes.list, {}).data?.items;
  const language = useLanguage();
  const kinds = useView('staff', kindRoutes.list, {}).data?.items.map(kind => ({
    ...kind,
    ...kindWords(kind, language),
  }));
  const forms = useView('staff', formRoutes.list, {}).data?.items;
  const published = forms?.filter(form => form.published);

  function when({trigger, conditionQueueId}: RuleValues): string {
    if (!conditionQueueId) return t(`workflows.when.${trigger}`);
    const queue = queues?.find(({id}) => id === conditionQueueId)?.name ?? (queues ? t('workflows.deleted') : '…');
    return t(`workflows.whenIn.${trigger}`, {queue});
  }

  function whenForKind(rule: RuleValues): string {
    if (!rule.conditionKindId) return when(rule);
    const kind = kinds?.find(({id}) => id === rule.conditionKindId)?.name ?? (kinds ? t('workflows.deleted') : '…');
    return t('kinds.rule.only', {when: when(rule), kind});
  }

  function sends({action, payload}: Pick<RuleValues, 'action' | 'payload'>): string {
    if (action === 'send_reminder' && isWorkflowReminder(payload)) return t(`workflows.then.${payload}`);
    if (action === 'send_chat') return t('workflows.then.send_chat', {text: payload.trim() || '…'});
    const form = forms?.find(({id}) => id === payload)?.title ?? (forms && payload ? t('workflows.deleted') : '…');
    return t('workflows.then.send_form', {form});
  }

  return {
    queues: optionsOf(queues ?? []),
    kinds: optionsOf(kinds ?? []),
    forms: published?.map(({id, title}) => ({value: id, label: title})) ?? [],
    lacksQueue: ({conditionQueueId}) => conditionQueueId !== null && !!queues?.every(({id}) => id !== conditionQueueId),
    lacksKind: ({conditionKindId}) => conditionKindId !== null && !!kinds?.every(({id}) => id !== conditionKindId),
    lacksForm: ({action, payload}) => action === 'send_form' && !!published?.every(({id}) => id !== payload),
    sends,
    sentence: rule => t('workflows.sentence', {when: whenForKind(rule), then: sends(rule)}),
  };
}
