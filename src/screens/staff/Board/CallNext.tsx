import type {ReactElement} from 'react';
import type {BoardQueue} from '#common/contract/desk';
import type {Room} from '#common/contract/rooms';
import {useStaffWords} from '#common/i18n';
import {makeStyles, useTheme} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {chooseUsualRoom, useDesk, useDeskSettings, usualRoom} from './deskState';
import {callNext} from './queueActions';

interface Props {
  queue: BoardQueue;
  rooms: readonly Room[];
  offline: boolean;
}

/** One click calls into the usual room. The menu calls into another, which is then the usual one at this desk. */
export function CallNext({queue, rooms, offline}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {colors} = useTheme();
  const usual = usualRoom(
    queue,
    rooms,
    useDeskSettings(settings => settings.rooms[queue.id]),
  );
  const calling = useDesk(({pending}) => pending.includes(queue.id));
  const reason = offline ? t('board.offline') : queue.waiting.length === 0 && t('board.nobodyWaits');
  const color = reason ? 'quiet' : 'onBrand';

  function callInto(room: Room | null): void {
    chooseUsualRoom(queue.id, room);
    void callNext(queue, room);
  }

  return (
    <Row gap="xs" align="stretch">
      <Touchable
        aria-busy={calling}
        disabled={Boolean(reason)}
        feedback={{hover: colors.brandPressed, pressed: colors.brandPressed}}
        style={[styles.button, reason ? styles.idle : styles.ready]}
        onPress={() => callNext(queue, usual)}
      >
        <Text variant="label" color={color} center>
          {t(calling ? 'board.calling' : 'board.callNext')}
        </Text>
        <Text variant="small" color={color} numberOfLines={1}>
          {reason || `→ ${usual?.name ?? t('board.reception')}`}
        </Text>
      </Touchable>
      {rooms.length > 0 && (
        <Row style={styles.other}>
          <Menu
            small
            icon="chevron-down"
            label={t('board.otherRoom')}
            disabled={Boolean(reason)}
            items={[...rooms, null].map(room => ({
              label: room ? room.name : t('board.reception'),
              shortcut: room ? t(`board.room.${room.status}`) : undefined,
              checked: room?.id === usual?.id,
              divided: !room,
              onPress: () => callInto(room),
            }))}
          />
        </Row>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  button: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
  ready: {backgroundColor: colors.brand},
  idle: {backgroundColor: colors.ground},
  other: {borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.control},
}));
