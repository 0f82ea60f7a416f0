import type {ReactElement} from 'react';
import {workflowRoutes} from '#common/contract/workflows';
import {useView} from '#common/data/useView';
import {LIMITS} from '#common/domain/limits';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {HeaderButton} from '#components/staff/HeaderButton';
import {StaffScreen} from '../shared/StaffScreen';
import {RemindNow} from './RemindNow';
import {RuleDialog} from './RuleDialog';
import {RuleRow} from './RuleRow';
import {useNames} from './useNames';

export default function Workflows(): ReactElement {
  const t = useStaffWords();
  const view = useView('staff', workflowRoutes.list, {});
  const names = useNames();
  const {subject: editing, open, close} = useDialog<{id?: string}>();
  const full = (view.data?.items.length ?? 0) >= LIMITS.workflows;

  const add = (
    <HeaderButton
      icon="plus"
      label={t('workflows.add')}
      disabledReason={full && t('workflows.problems.workflow_limit', {limit: LIMITS.workflows})}
      onPress={() => open({})}
    />
  );
  return (
    <StaffScreen title={t('shell.pages.Workflows')} subtitle={t('workflows.intro')} actions={add}>
      <LoadedList
        view={view}
        label={t('shell.pages.Workflows')}
        empty={<Empty framed icon="zap" title={t('workflows.none')} hint={t('workflows.noneHint')} />}
      >
        {rule => <RuleRow key={rule.id} workflow={rule} names={names} onEdit={() => open({id: rule.id})} />}
      </LoadedList>
      <RemindNow />
      {editing && <RuleDialog id={editing.id} workflows={view.data?.items ?? []} names={names} onClose={close} />}
    </StaffScreen>
  );
}
