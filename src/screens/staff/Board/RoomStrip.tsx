import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {Board} from '#common/contract/desk';
import type {Room} from '#common/contract/rooms';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {Icon} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {openDialog} from './deskState';
import {callNext, toggleRoom} from './queueActions';
import {nameOf} from './ticketActions';

interface Props {
  board: Board;
  offline: boolean;
}

function RoomTile({room, board: {queues}, offline}: Props & {room: Room}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const sentHere = queues.flatMap(queue => queue.called).filter(({roomId}) => roomId === room.id);
  const ticket =
    sentHere.find(({state}) => state === 'in_room') ?? sentHere.find(({overtaken}) => !overtaken) ?? sentHere.at(-1);
  // Where doctors share a queue, each calls into their own room from here.
  const served =
    queues.find(({id}) => id === ticket?.queueId) ??
    queues.find(({lastRoomId}) => lastRoomId === room.id || queues.length === 1);
  const withPatients = queues.filter(({waiting}) => waiting.length > 0);
  const free = room.status === 'free';
  return (
    <View role="listitem" style={styles.tile}>
      <Touchable
        style={styles.room}
        disabled={offline && !ticket}
        accessibilityHint={ticket ? undefined : t(free ? 'board.room.markBusy' : 'board.room.markFree')}
        onPress={() => (ticket ? openDialog({kind: 'ticket', ticket}) : toggleRoom(room))}
      >
        <Text variant="small" bold numberOfLines={1}>
          {room.name}
        </Text>
        <Row gap="xs">
          <Icon
            name={free ? 'circle' : ticket?.state === 'called' ? 'arrow-right' : 'user'}
            size={12}
            color={free ? 'success' : 'info'}
          />
          <Text variant="small" color={free ? 'success' : 'info'} numberOfLines={1}>
            {ticket && !free ? nameOf(ticket) : t(`board.room.${room.status}`)}
          </Text>
        </Row>
      </Touchable>
      {served ? (
        <IconButton
          icon="skip-forward"
          color="brand"
          label={t('board.room.next', {queue: served.name, room: room.name})}
          disabled={offline || served.waiting.length === 0}
          onPress={() => callNext(served, room)}
        />
      ) : (
        <Menu
          icon="skip-forward"
          label={t('board.room.nextFrom', {room: room.name})}
          disabled={offline || withPatients.length === 0}
          items={withPatients.map(queue => ({label: queue.name, onPress: () => callNext(queue, room)}))}
        />
      )}
    </View>
  );
}

export function RoomStrip(props: Props): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  if (props.board.rooms.length === 0) return null;
  return (
    <ScrollView horizontal style={styles.strip}>
      <Row role="list" aria-label={t('shell.pages.Rooms')} style={styles.tiles}>
        {props.board.rooms.map(room => (
          <RoomTile key={room.id} room={room} {...props} />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  strip: {flexGrow: 0, flexShrink: 0, margin: -space.xs},
  tiles: {maxWidth: undefined, padding: space.xs},
  tile: {
    // Fixed, so that a change of patient moves no button from under the pointer.
    width: 216,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  room: {
    flex: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingLeft: space.m,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
}));
