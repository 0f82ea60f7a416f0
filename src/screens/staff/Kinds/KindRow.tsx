import type {ReactElement} from 'react';
import {confirmDelete} from '#common/confirmDelete';
import {kindRoutes, type Kind} from '#common/contract/kinds';
import type {Queue} from '#common/contract/queues';
import {useWorkflowWarning} from '#common/data/staff/workflows';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {onlineQueueIds} from '#common/domain/booking/kinds';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {KindDot} from '#components/booking/KindDot';
import {IconButton} from '#components/ui/IconButton';
import {ListRow} from '#components/ui/ListRow';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';

export const namesOf = (queues: Queue[], ids: string[]): string =>
  queues.flatMap(({id, name}) => (ids.includes(id) ? name : [])).join(', ');

interface Props {
  kind: Kind;
  queues: Queue[];
  onEdit: () => void;
}

export function KindRow({kind, queues, onEdit}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = Boolean(useOffline());
  const workflowWarning = useWorkflowWarning();
  const {name, hint} = kindWords(kind, useLanguage());
  const doctors = namesOf(queues, kind.queueIds);

  async function remove(): Promise<void> {
    if (await confirmDelete(t('kinds.deleteTitle', {name}), t('kinds.deleteBody'), workflowWarning(kind.id)))
      await act('staff', kindRoutes.remove, {params: {id: kind.id}, shown: {name: kind.name, minutes: kind.minutes}});
  }

  return (
    <ListRow
      leading={<KindDot color={kind.color} />}
      title={name}
      detail={[words('common.minutes', {count: kind.minutes}), doctors].filter(Boolean).join(' · ')}
      trailing={
        <Row wrap gap="xs">
          {!doctors && <Status tone="warning" label={t('kinds.noDoctor')} />}
          {kind.needsReferral && <Status icon="file-text" label={t('kinds.withReferral')} />}
          {doctors !== '' && onlineQueueIds(kind, queues).length === 0 && (
            <Status icon="phone" label={t('kinds.deskOnly')} />
          )}
        </Row>
      }
      actions={
        <>
          <IconButton icon="edit-2" label={`${words('common.edit')}: ${name}`} onPress={onEdit} />
          <IconButton icon="trash-2" label={`${words('common.delete')}: ${name}`} disabled={offline} onPress={remove} />
        </>
      }
    >
      {hint && <Note>{hint}</Note>}
    </ListRow>
  );
}
