import {workflowRoutes} from '#common/contract/workflows';
import {useStaffWords} from '#common/i18n';
import {useView} from '../useView';

/** For the question before a queue, kind or form is deleted: says how many workflows that switches off, if any. */
export function useWorkflowWarning(): (deletedId: string) => string | undefined {
  const t = useStaffWords();
  const workflows = useView('staff', workflowRoutes.list, {}).data?.items ?? [];
  return id => {
    const {length} = workflows.filter(
      rule => rule.enabled && [rule.conditionQueueId, rule.conditionKindId, rule.payload].includes(id),
    );
    return length > 0 ? t('workflows.switchedOff', {count: length}) : undefined;
  };
}
