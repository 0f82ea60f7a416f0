import type {ReactElement} from 'react';
import type {Room} from '#common/contract/rooms';
import {useStaffWords} from '#common/i18n';
import {Dialog} from '#components/overlays/Dialog';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {chooseUsualRoom, closeDialog, type OpenDialog} from './deskState';

type Props = Omit<Extract<OpenDialog, {kind: 'room'}>, 'kind'> & {rooms: readonly Room[]};

/** Asked once a queue on each computer, when the guessed room turns out to hold a colleague's patient. */
export function RoomDialog({queueId, taken, call, rooms}: Props): ReactElement {
  const t = useStaffWords();

  function choose(room: Room | null): void {
    chooseUsualRoom(queueId, room);
    closeDialog();
    void call(room);
  }

  return (
    <Dialog title={t('whichRoom.title')} onClose={closeDialog}>
      <Text>{t('whichRoom.text', taken)}</Text>
      <List label={t('shell.pages.Rooms')}>
        {[...rooms, null].map(room => (
          <ListRow
            key={room?.id ?? 'reception'}
            title={room?.name ?? t('board.reception')}
            trailing={
              room && (
                <Status tone={room.status === 'free' ? 'success' : 'info'} label={t(`board.room.${room.status}`)} />
              )
            }
            onPress={() => choose(room)}
          />
        ))}
      </List>
    </Dialog>
  );
}
