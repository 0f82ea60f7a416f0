import type {ReactElement} from 'react';
import {View} from 'react-native';
import {confirmDelete} from '#common/confirmDelete';
import {workflowRoutes, type Workflow} from '#common/contract/workflows';
import {useStaff} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useStaffWords, useWords} from '#common/i18n';
import {space, useLayout} from '#common/theme';
import {Toggle} from '#components/fields/Toggle';
import {IconButton} from '#components/ui/IconButton';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import type {Names} from './useNames';

const ICONS = {send_reminder: 'bell', send_chat: 'message-circle', send_form: 'clipboard'} as const;

interface Props {
  workflow: Workflow;
  names: Names;
  onEdit: () => void;
}

export function RuleRow({workflow, names, onEdit}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {chatEnabled} = useStaff().practice;
  const {id, trigger, conditionQueueId, conditionKindId, action, payload, enabled, disabledBecause} = workflow;
  const shown = {trigger, conditionQueueId, conditionKindId, action, payload};
  const sentence = names.sentence(workflow);

  function switchTo(on: boolean): void {
    if (on && (disabledBecause ?? names.lacksForm(workflow))) onEdit();
    else void act('staff', workflowRoutes.change, {params: {id}, body: {enabled: on}, shown});
  }

  async function remove(): Promise<void> {
    if (await confirmDelete(t('workflows.delete'), sentence))
      await act('staff', workflowRoutes.remove, {params: {id}, shown});
  }

  return (
    <ListRow
      icon={useLayout() === 'wide' ? ICONS[action] : undefined}
      title={sentence}
      actions={
        <>
          <IconButton icon="edit-2" label={`${words('common.edit')}: ${sentence}`} onPress={onEdit} />
          <IconButton icon="trash-2" label={`${words('common.delete')}: ${sentence}`} onPress={remove} />
          <View style={{paddingHorizontal: space.s}}>
            <Toggle hideLabel label={sentence} value={enabled} onChange={switchTo} />
          </View>
        </>
      }
    >
      {disabledBecause && <Status plain tone="warning" label={t(`workflows.disabledBecause.${disabledBecause}`)} />}
      {!enabled && !disabledBecause && <Status plain label={t('workflows.off')} />}
      {enabled && action === 'send_chat' && !chatEnabled && <Status plain tone="info" label={t('workflows.asCard')} />}
      {enabled && names.lacksForm(workflow) && <Status plain tone="warning" label={t('workflows.unpublished')} />}
      {enabled && payload === 'insurance_card_and_referral' && names.kinds.length > 0 && (
        <Status plain tone="info" label={t('kinds.rule.referral')} />
      )}
    </ListRow>
  );
}
