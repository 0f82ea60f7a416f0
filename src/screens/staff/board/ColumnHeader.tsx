import type {ReactElement} from 'react';
import type {Board, BoardQueue} from '../../../common/contract/desk';
import {useTimes} from '../../../common/data/useTimes';
import {useStaffWords} from '../../../common/i18n';
import {makeStyles} from '../../../common/theme';
import {IconButton} from '../../../components/IconButton';
import {Button} from '../../../components/Button';
import {Menu} from '../../../components/Menu';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {Status} from '../../../components/Status';
import {Text} from '../../../components/Text';
import {CallNext} from './CallNext';
import {openDialog} from './deskState';
import {clearQueue, endPause, moveAll, setOpen} from './queueActions';

export type QueueName = Pick<BoardQueue, 'id' | 'name'>;

interface Props {
  queue: BoardQueue;
  queueNames: readonly QueueName[];
  rooms: Board['rooms'];
  narrow: boolean;
  offline: boolean;
}

export const walkInId = (queueId: string): string => `walk-in-${queueId}`;

function QueueMenu({queue, queueNames, offline}: Props): ReactElement {
  const t = useStaffWords();
  const queueId = queue.id;
  const anyone = queue.waiting.length > 0;
  const others = anyone ? queueNames.filter(({id}) => id !== queueId) : [];
  const shut = !queue.open || queue.closedReason === 'day_closed';
  return (
    <Menu
      small
      label={t('board.queueMenu', {queue: queue.name})}
      disabled={offline}
      items={[
        queue.pausedUntil !== null && {label: t('board.pause.end'), icon: 'play', onPress: () => endPause(queue)},
        {
          label: t('board.pause.open'),
          icon: 'pause',
          shortcut: 'P',
          onPress: () => openDialog({kind: 'pause', queueId}),
        },
        anyone && {
          label: t('board.broadcast.open'),
          icon: 'message-square',
          onPress: () => openDialog({kind: 'broadcast', queueId}),
        },
        {
          label: t(shut ? 'board.openQueue' : 'board.closeQueue'),
          icon: shut ? 'unlock' : 'lock',
          onPress: () => setOpen(queue, shut),
        },
        ...others.map((other, index) => ({
          label: t('board.moveAll', {queue: other.name}),
          icon: 'corner-up-right' as const,
          divided: index === 0,
          onPress: () => moveAll(queue, other),
        })),
        anyone && {
          label: t('board.clear.label'),
          icon: 'trash-2',
          destructive: true,
          divided: true,
          onPress: () => clearQueue(queue),
        },
      ]}
    />
  );
}

export function ColumnHeader(props: Props): ReactElement {
  const {queue, rooms, narrow, offline} = props;
  const t = useStaffWords();
  const styles = useStyles();
  const {time} = useTimes();
  const {length, closedReason, pausedUntil} = queue;
  const walkIn = {
    id: walkInId(queue.id),
    icon: 'user-plus',
    label: t('board.walkIn.open'),
    small: true,
    disabled: offline,
    onPress: () => openDialog({kind: 'walkIn', queueId: queue.id}),
  } as const;
  return (
    <Stack gap="s" style={[styles.header, narrow && styles.tight]}>
      <Stack gap="none">
        <Row gap="xs">
          <Text
            variant={narrow ? 'subheading' : 'heading'}
            level={2}
            numberOfLines={narrow ? 1 : undefined}
            style={styles.fill}
          >
            {queue.name}
          </Text>
          <QueueMenu {...props} />
        </Row>
        <Row wrap={!narrow} gap="xs" justify="space-between">
          <Text variant="small" color="quiet">
            {t('board.waitingCount', {count: length})}
            {!narrow && length > 0 && ` · ${t('board.newcomer', {minutes: queue.etaMinutes})}`}
          </Text>
          {narrow ? <IconButton color="brand" {...walkIn} /> : <Button variant="secondary" {...walkIn} />}
        </Row>
      </Stack>
      <CallNext queue={queue} rooms={rooms} offline={offline} />
      {(pausedUntil || closedReason) && (
        <Row wrap gap="xs">
          {pausedUntil && (
            <Status tone="warning" icon="pause" label={t('board.pause.until', {time: time(pausedUntil)})} />
          )}
          {closedReason && <Status icon="lock" label={t(`board.closed.${closedReason}`)} />}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({space}) => ({
  header: {padding: space.m, paddingBottom: space.s},
  tight: {padding: space.s, paddingTop: space.xs},
  fill: {flex: 1},
}));
