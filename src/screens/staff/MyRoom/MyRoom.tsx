import {useState, type ReactElement} from 'react';
import {queueRoutes} from '#common/contract/queues';
import {roomRoutes} from '#common/contract/rooms';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {useOwnRoom} from '../shared/ownRoom';
import {StaffScreen} from '../shared/StaffScreen';
import {ChooseRoom} from './ChooseRoom';
import {Visits} from './Visits';

export default function MyRoom(): ReactElement {
  const t = useStaffWords();
  const queuesView = useView('staff', queueRoutes.list, {});
  const roomsView = useView('staff', roomRoutes.list, {});
  const [own, setOwn] = useOwnRoom();
  const [changing, setChanging] = useState(false);
  const [queues, rooms] = [queuesView.data?.items, roomsView.data?.items];
  const queue = queues?.find(({id}) => id === own?.queueId);
  const room = rooms?.find(({id}) => id === own?.roomId);

  if (!changing && queues && queue && (room || rooms?.length === 0)) {
    return <Visits {...{queue, queues, room}} onChangeRoom={() => setChanging(true)} />;
  }
  return (
    <StaffScreen title={t('shell.tabs.MyRoom')} subtitle={t('myRoom.intro')}>
      <Loaded view={queuesView}>
        {({items}) =>
          items.length === 0 ? (
            <Empty framed icon="list" title={t('board.noQueues')} hint={t('board.noQueuesHint')} />
          ) : (
            <Loaded view={roomsView}>
              {loaded => (
                <ChooseRoom
                  queues={items}
                  rooms={loaded.items}
                  before={{queueId: queue?.id, roomId: room?.id}}
                  onChoose={chosen => {
                    setOwn(chosen);
                    setChanging(false);
                  }}
                />
              )}
            </Loaded>
          )
        }
      </Loaded>
    </StaffScreen>
  );
}
