import {useState, type ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {StaffScreen} from '../shared/StaffScreen';
import {HoursForm} from './HoursForm';

export default function Hours(): ReactElement {
  const t = useStaffWords();
  const queues = useView('staff', queueRoutes.list, {});
  const [chosenId, choose] = useState<string>();
  const items = queues.data?.items ?? [];
  // Chosen once, so that what is typed never slides to the next queue when another desk deletes this one.
  if (!chosenId && items[0]) choose(items[0].id);
  if (chosenId) return <HoursForm queue={items.find(({id}) => id === chosenId)} queues={items} onChoose={choose} />;
  return (
    <StaffScreen title={t('shell.pages.Hours')} subtitle={t('hours.intro')}>
      <Loaded view={queues}>
        {() => <Empty framed icon="list" title={t('queues.empty')} hint={t('queues.emptyHint')} />}
      </Loaded>
    </StaffScreen>
  );
}
