import {memo, useMemo, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import type {StaffBooking} from '#common/contract/bookings';
import type {Board} from '#common/contract/desk';
import {useStaffWords} from '#common/i18n';
import {makeStyles, useLayout} from '#common/theme';
import {SidewaysScroller} from '#components/board/dropTargets';
import type {RowWidth} from '#components/board/TicketRow';
import {Chip} from '#components/ui/Chip';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {useViewport} from '#components/ui/useViewport';
import type {QueueName} from './ColumnHeader';
import {useDesk} from './deskState';
import {Finished} from './Finished';
import {foundIn, rowsOf} from './found';
import {NARROWEST_COLUMN, QueueColumn} from './QueueColumn';
import {RoomStrip} from './RoomStrip';
import {SetupHint} from './SetupHint';
import {useScroller} from '#components/board/useScroller';

interface Props {
  board: Board;
  bookings: readonly StaffBooking[];
  search: string;
  offline: boolean;
  withHint: boolean;
}

const RAIL_AND_MARGINS = 120;
const SIDE_LIST = 320;
const GAP = 6;
const COLUMN_FROM = {wide: 700, medium: 290};

/** The same array until a queue is added or renamed, so that an update draws only the columns that changed. */
function useQueueNames({queues}: Board): QueueName[] {
  const names = JSON.stringify(queues.map(({id, name}) => ({id, name})));
  return useMemo(() => JSON.parse(names) as QueueName[], [names]);
}

function SideBySide({board, withHint, ...shared}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const queueNames = useQueueNames(board);
  const {scroller, props: scrolling} = useScroller('x');
  const finished = useViewport();
  const {queues, rooms} = board;
  const room = useWindowDimensions().width - RAIL_AND_MARGINS;
  const withFinished = (room - SIDE_LIST) / queues.length >= 400;
  const each = (room - (withFinished ? SIDE_LIST : 0)) / queues.length;
  const width: RowWidth = each >= COLUMN_FROM.wide ? 'wide' : each >= COLUMN_FROM.medium ? 'medium' : 'narrow';
  return (
    <Stack gap="s" grow style={styles.desk}>
      {withHint && <SetupHint />}
      <RoomStrip board={board} offline={shared.offline} />
      <ScrollView
        horizontal
        {...scrolling}
        contentContainerStyle={[styles.columns, {minWidth: queues.length * (NARROWEST_COLUMN + GAP) - GAP}]}
      >
        <SidewaysScroller value={scroller}>
          {queues.map(queue => (
            <QueueColumn key={queue.id} {...{queue, queueNames, rooms, width}} {...shared} />
          ))}
        </SidewaysScroller>
        {withFinished && (
          <View role="region" aria-label={t('board.finished.title')} style={styles.finished}>
            <Text variant="subheading" level={2} color="quiet" style={styles.finishedTitle}>
              {t('board.finished.title')}
            </Text>
            <ScrollView {...finished.props} contentContainerStyle={styles.inFinished}>
              <Finished search={shared.search} width="medium" viewport={finished.viewport} />
            </ScrollView>
          </View>
        )}
      </ScrollView>
    </Stack>
  );
}

function OneAtATime({board, withHint, ...shared}: Props): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  const queueNames = useQueueNames(board);
  const chosenId = useDesk(desk => desk.queueId);
  const withMatches = board.queues.filter(one => {
    const found = foundIn(one, shared.bookings, shared.search);
    return rowsOf(found).length + found.bookings.length > 0;
  });
  const offered = shared.search && withMatches.length > 0 ? withMatches : board.queues;
  const queue = offered.find(({id}) => id === chosenId) ?? offered[0];
  if (!queue) return null;
  const above = (
    <>
      {withHint && <SetupHint />}
      <RoomStrip board={board} offline={shared.offline} />
    </>
  );
  return (
    <>
      {board.queues.length > 1 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.tabs}>
          <Row role="tablist" aria-label={t('shell.pages.Queues')} style={styles.inTabs}>
            {offered.map(({id, name, length}) => (
              <Chip
                key={id}
                role="tab"
                label={`${name} · ${length}`}
                chosen={id === queue.id}
                aria-selected={id === queue.id}
                onPress={() => useDesk.setState({queueId: id})}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      <QueueColumn key={queue.id} {...{queue, queueNames, above}} {...shared} rooms={board.rooms} width="medium" />
    </>
  );
}

export const Columns = memo(function Columns(props: Props): ReactElement {
  return useLayout() === 'wide' ? <SideBySide {...props} /> : <OneAtATime {...props} />;
});

const useStyles = makeStyles(({space}) => ({
  desk: {paddingHorizontal: space.l, paddingBottom: space.m},
  columns: {flex: 1, gap: GAP},
  finished: {width: SIDE_LIST, paddingLeft: space.s},
  finishedTitle: {padding: space.m, paddingBottom: 0},
  inFinished: {padding: space.xs},
  tabs: {flexGrow: 0, flexShrink: 0},
  inTabs: {maxWidth: undefined, paddingHorizontal: space.m, paddingTop: space.xs, paddingBottom: space.s},
}));
