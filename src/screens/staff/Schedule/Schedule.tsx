import {useState, type ReactElement} from 'react';
import {queueRoutes, type Queue} from '#common/contract/queues';
import {scheduleRoutes} from '#common/contract/schedules';
import {useStaff} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {QueueDialog} from '../shared/QueueDialog';
import {StaffScreen} from '../shared/StaffScreen';
import {ScheduleForm} from './ScheduleForm';

export default function Schedule(): ReactElement {
  const t = useStaffWords();
  const isAdmin = useStaff().role === 'admin';
  const queuesView = useView('staff', queueRoutes.list, {});
  const schedules = useView('staff', scheduleRoutes.list, {});
  const {subject: editing, open: edit, close} = useDialog<Queue | 'new'>();
  const [chosenId, choose] = useState<string>();
  const [addedId, setAddedId] = useState<string>();
  const queues = queuesView.data?.items ?? [];
  const doctors = queues.flatMap(queue => {
    const schedule = schedules.data?.items.find(({queueId}) => queueId === queue.id);
    return schedule ? {queue, schedule} : [];
  });
  // Chosen once, so that what is typed never slides to the next doctor when another desk deletes this one.
  if (!chosenId && doctors[0]) choose(doctors[0].queue.id);
  if (doctors.some(({queue}) => queue.id === addedId)) {
    choose(addedId);
    setAddedId(undefined);
  }

  const add = isAdmin && <Button label={t('schedule.addQueue')} onPress={() => edit('new')} />;
  const none = <Empty framed icon="list" title={t('queues.empty')} hint={t('queues.emptyHint')} action={add} />;
  return (
    <>
      {chosenId ? (
        <ScheduleForm chosenId={chosenId} doctors={doctors} onChoose={choose} onEditQueue={edit} />
      ) : (
        <StaffScreen title={t('shell.pages.Schedule')} subtitle={t('schedule.intro')}>
          <Loaded view={queuesView}>{() => <Loaded view={schedules}>{() => none}</Loaded>}</Loaded>
        </StaffScreen>
      )}
      {editing && (
        <QueueDialog
          opened={editing === 'new' ? undefined : editing}
          queues={queues}
          onAdded={setAddedId}
          onClose={close}
        />
      )}
    </>
  );
}
