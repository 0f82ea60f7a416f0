import type {ReactElement} from 'react';
import {confirmDelete} from '#common/confirmDelete';
import {roomRoutes, type Room} from '#common/contract/rooms';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {Empty} from '#components/screen/Empty';
import {LoadedList} from '#components/screen/LoadedList';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import {StaffScreen} from '../shared/StaffScreen';
import {AddRoom} from './AddRoom';
import {RenameRoom} from './RenameRoom';

function RoomRow({room: {id, name, status}, onRename}: {room: Room; onRename: () => void}): ReactElement {
  const t = useStaffWords();
  const disabled = Boolean(useOffline());
  const other = status === 'busy' ? 'free' : 'busy';

  async function remove(): Promise<void> {
    if (await confirmDelete(t('rooms.deleteTitle', {name}), t('rooms.deleteBody')))
      await act('staff', roomRoutes.remove, {params: {id}, shown: {name, status}});
  }

  return (
    <ListRow
      title={name}
      trailing={
        status === 'busy' ? (
          <Status tone="warning" icon="user" label={t('rooms.busy')} />
        ) : (
          <Status tone="success" label={t('rooms.free')} />
        )
      }
      actions={
        <>
          <Button
            small
            variant="quiet"
            label={t(`rooms.mark.${other}`)}
            aria-label={`${t(`rooms.mark.${other}`)}: ${name}`}
            disabled={disabled}
            onPress={() => void act('staff', roomRoutes.change, {params: {id}, body: {status: other}, shown: {status}})}
          />
          <IconButton icon="edit-2" label={t('rooms.rename', {name})} onPress={onRename} />
          <IconButton icon="trash-2" label={t('rooms.delete', {name})} onPress={remove} disabled={disabled} />
        </>
      }
    />
  );
}

export default function Rooms(): ReactElement {
  const t = useStaffWords();
  const rooms = useView('staff', roomRoutes.list, {});
  const {subject: renaming, open, close} = useDialog<Room>();
  return (
    <StaffScreen title={t('shell.pages.Rooms')} subtitle={t('rooms.intro')}>
      <LoadedList
        view={rooms}
        label={t('shell.pages.Rooms')}
        empty={<Empty framed icon="grid" title={t('rooms.empty')} hint={t('rooms.emptyHint')} />}
      >
        {room => <RoomRow key={room.id} room={room} onRename={() => open(room)} />}
      </LoadedList>
      {rooms.data && (
        <Card>
          <AddRoom rooms={rooms.data.items} />
        </Card>
      )}
      {renaming && <RenameRoom opened={renaming} rooms={rooms.data?.items ?? []} onClose={close} />}
    </StaffScreen>
  );
}
