import {memo, type ReactElement} from 'react';
import type {Board, BoardQueue} from '#common/contract/desk';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {makeStyles, textWidth} from '#common/theme';
import type {RowWidth} from '#components/board/TicketRow';
import {Menu} from '#components/overlays/Menu';
import {AccessStatus} from '#components/queue/AccessStatus';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {CallNext} from './CallNext';
import {openDialog} from './deskState';
import {clearQueue, endPause, moveAll, setOpen} from './queueActions';

export type QueueName = Pick<BoardQueue, 'id' | 'name'>;

interface Props {
  queue: BoardQueue;
  queueNames: readonly QueueName[];
  rooms: Board['rooms'];
  width: RowWidth;
  offline: boolean;
}

export const walkInId = (queueId: string): string => `walk-in-${queueId}`;

function QueueMenu({queue, queueNames, offline}: Props): ReactElement {
  const t = useStaffWords();
  const queueId = queue.id;
  const anyone = queue.waiting.length > 0;
  const others = anyone ? queueNames.filter(({id}) => id !== queueId) : [];
  const takesWalkIns = queue.access === 'walk_in';
  const shut = (takesWalkIns && !queue.open) || queue.closedReason === 'day_closed';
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
        (takesWalkIns || shut) && {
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

export const ColumnHeader = memo(function ColumnHeader(props: Props): ReactElement {
  const {queue, rooms, width, offline} = props;
  const narrow = width === 'narrow';
  const t = useStaffWords();
  const styles = useStyles();
  const {time} = useTimes();
  const {length, access, closedReason, pausedUntil} = queue;
  const walkIn = {
    id: walkInId(queue.id),
    icon: 'user-plus',
    label: t('board.walkIn.open'),
    small: width !== 'wide',
    disabled: offline,
    onPress: () => openDialog({kind: 'walkIn', queueId: queue.id}),
  } as const;
  const name = (
    <Text variant={narrow ? 'subheading' : 'heading'} level={2} numberOfLines={narrow ? 1 : undefined}>
      {queue.name}
    </Text>
  );
  const wait = queue.vague ? t('board.noTelling') : t('board.newcomer', {minutes: queue.waitMinutes});
  const count = (
    <Note>
      {t('board.waitingCount', {count: length})}
      {width === 'wide' && length > 0 && ` · ${wait}`}
    </Note>
  );
  const add = narrow ? <IconButton color="brand" {...walkIn} /> : <Button variant="secondary" {...walkIn} />;
  const call = <CallNext queue={queue} rooms={rooms} offline={offline} />;
  return (
    <Stack gap="s" style={[styles.header, narrow && styles.tight]}>
      {width === 'wide' ? (
        <Row wrap justify="flex-end">
          <Stack gap="none" style={styles.words}>
            {name}
            {count}
          </Stack>
          {add}
          <Stack style={styles.call}>{call}</Stack>
          <QueueMenu {...props} />
        </Row>
      ) : (
        <>
          <Stack gap="none">
            <Row gap="xs" justify="space-between">
              {name}
              <QueueMenu {...props} />
            </Row>
            <Row wrap={!narrow} gap="xs" justify="space-between">
              {narrow ? (
                count
              ) : (
                <Stack gap="none" style={styles.figures}>
                  {count}
                  {length > 0 && <Note>{wait}</Note>}
                </Stack>
              )}
              {add}
            </Row>
          </Stack>
          {call}
        </>
      )}
      {(pausedUntil || closedReason || access !== 'walk_in') && (
        <Row wrap gap="xs">
          <AccessStatus access={access} />
          {pausedUntil && (
            <Status tone="warning" icon="pause" label={t('board.pause.until', {time: time(pausedUntil)})} />
          )}
          {closedReason && <Status icon="lock" label={t(`board.closed.${closedReason}`)} />}
        </Row>
      )}
    </Stack>
  );
});

const useStyles = makeStyles(({space}) => ({
  header: {padding: space.m, paddingBottom: space.s},
  tight: {padding: space.s, paddingTop: space.xs},
  words: {flexGrow: 1, flexBasis: 120, paddingLeft: space.s},
  // Keeps its size whatever it says, so that Call next stays under the pointer.
  figures: {flexGrow: 1, flexBasis: textWidth(80), minHeight: textWidth(36), justifyContent: 'center'},
  call: {width: 240},
}));
