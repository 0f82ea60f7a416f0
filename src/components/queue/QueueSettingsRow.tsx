import type {ReactElement} from 'react';
import type {Queue} from '#common/contract/queues';
import {useStaffWords} from '#common/i18n';
import {Toggle} from '#components/fields/Toggle';
import {IconButton} from '#components/ui/IconButton';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import {AccessStatus} from './AccessStatus';

interface Props {
  queue: Queue;
  disabled: boolean;
  onSwitch: (open: boolean) => void;
  onEdit: () => void;
  onDelete?: () => void;
}

export function QueueSettingsRow({queue, disabled, onSwitch, onEdit, onDelete}: Props): ReactElement {
  const t = useStaffWords();
  const {name, letter, access, closedReason} = queue;
  const facts = [
    t('queues.numbers', {letter}),
    t('queues.perVisit', {minutes: queue.avgMinutes}),
    queue.doctors > 1 && t('queues.doctorCount', {doctors: queue.doctors}),
    queue.maxLength !== null && t('queues.atMost', {limit: queue.maxLength}),
  ];
  return (
    <ListRow
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        access !== 'walk_in' ? (
          <AccessStatus access={access} />
        ) : closedReason ? (
          <Status icon="lock" label={t(`queues.closed.${closedReason}`)} />
        ) : (
          <Status tone="success" label={t('queues.open')} />
        )
      }
      actions={
        <>
          {access === 'walk_in' && (
            <Toggle
              label={t('queues.switch', {name})}
              hideLabel
              value={queue.open}
              onChange={onSwitch}
              disabled={disabled}
            />
          )}
          <IconButton icon="edit-2" label={t('queues.edit', {name})} onPress={onEdit} />
          {onDelete && (
            <IconButton icon="trash-2" label={t('queues.delete', {name})} onPress={onDelete} disabled={disabled} />
          )}
        </>
      }
    />
  );
}
