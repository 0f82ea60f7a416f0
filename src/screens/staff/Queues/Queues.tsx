import {useState, type ReactElement} from 'react';
import {confirmDelete} from '#common/confirmDelete';
import {deskRoutes} from '#common/contract/desk';
import {queueRoutes, type Queue} from '#common/contract/queues';
import {useStaff} from '#common/data/practice';
import {useWorkflowWarning} from '#common/data/staff/workflows';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useView} from '#common/data/useView';
import {LIMITS} from '#common/domain/limits';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {QueueSettingsRow} from '#components/queue/QueueSettingsRow';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {HeaderButton} from '#components/staff/HeaderButton';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';
import {QueueDialog} from '../shared/QueueDialog';
import {StaffScreen} from '../shared/StaffScreen';
import {VisitReasons} from './VisitReasons';

export default function Queues(): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
  const isAdmin = useStaff().role === 'admin';
  const queues = useView('staff', queueRoutes.list, {});
  const workflowWarning = useWorkflowWarning();
  const {subject: editing, open: edit, close} = useDialog<Queue | 'new'>();
  const [triedPastLimit, setTriedPastLimit] = useState(false);
  const used = queues.data?.items.length ?? 0;
  const isAtLimit = used >= LIMITS.queues;

  function add(): void {
    setTriedPastLimit(isAtLimit);
    if (!isAtLimit) edit('new');
  }

  async function remove({id, name}: Queue): Promise<void> {
    const finished = await act('staff', deskRoutes.finished, {});
    if (!finished.ok) return;
    const count = finished.answer.items.filter(({queueId}) => queueId === id).length;
    const lost = count > 0 && t('queues.deleteFinished', {count});
    if (await confirmDelete(t('queues.deleteTitle', {name}), t('queues.deleteBody'), lost, workflowWarning(id)))
      await act('staff', queueRoutes.remove, {params: {id}, shown: {name}});
  }

  return (
    <StaffScreen
      title={t('shell.pages.Queues')}
      subtitle={t('queues.intro')}
      actions={
        isAdmin &&
        queues.data && (
          <HeaderButton icon="plus" label={t('queues.add')} onPress={add} disabledReason={offline?.reason} />
        )
      }
    >
      {triedPastLimit && isAtLimit && <Notice tone="error" text={t('queues.problems.queue_limit')} />}
      <LoadedList
        view={queues}
        label={t('shell.pages.Queues')}
        empty={<Empty framed icon="list" title={t('queues.empty')} hint={t('queues.emptyHint')} />}
      >
        {queue => (
          <QueueSettingsRow
            key={queue.id}
            queue={queue}
            disabled={Boolean(offline)}
            onSwitch={open =>
              void act('staff', queueRoutes.change, {params: {id: queue.id}, body: {open}, shown: {open: queue.open}})
            }
            onEdit={() => edit(queue)}
            onDelete={isAdmin ? () => void remove(queue) : undefined}
          />
        )}
      </LoadedList>
      {used > 0 && <Text color="quiet">{t('queues.switchHint')}</Text>}
      {queues.data && (
        <Text color="quiet">{isAdmin ? t('queues.used', {used, limit: LIMITS.queues}) : t('queues.adminsOnly')}</Text>
      )}
      <VisitReasons />
      {editing && (
        <QueueDialog
          opened={editing === 'new' ? undefined : editing}
          queues={queues.data?.items ?? []}
          onClose={close}
        />
      )}
    </StaffScreen>
  );
}
