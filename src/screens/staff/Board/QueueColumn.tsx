import {memo, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View, type ViewProps} from 'react-native';
import type {StaffBooking} from '#common/contract/bookings';
import type {Board, BoardQueue} from '#common/contract/desk';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import type {RowWidth} from '#components/board/TicketRow';
import {Empty} from '#components/screen/Empty';
import {Note} from '#components/ui/Note';
import {webProps} from '#components/ui/webProps';
import {CalledCard} from './CalledCard';
import {ColumnHeader, type QueueName} from './ColumnHeader';
import {useDesk} from './deskState';
import {DueBookings} from './DueBookings';
import {foundIn} from './found';
import {useScroller} from '#components/board/useScroller';
import {WaitingList} from './WaitingList';

interface Props {
  queue: BoardQueue;
  queueNames: readonly QueueName[];
  rooms: Board['rooms'];
  /** Of all queues. */
  bookings: readonly StaffBooking[];
  search: string;
  width: RowWidth;
  offline: boolean;
  /** On a phone everything scrolls as one page, with this at its top. */
  above?: ReactNode;
}

/** Marks the queue that the keys act on. Apart from the column, so that a press in another queue draws no rows. */
function Frame({queue, queueNames, ...rest}: Pick<Props, 'queue' | 'queueNames'> & ViewProps): ReactElement {
  const styles = useStyles();
  const current = useDesk(desk => queueNames.length > 1 && (desk.queueId ?? queueNames[0]?.id) === queue.id);
  return <View {...rest} style={[styles.card, styles.column, current && styles.current]} />;
}

export const QueueColumn = memo(function QueueColumn(props: Props): ReactElement {
  const {queue, queueNames, rooms, search, width, offline, above} = props;
  const t = useStaffWords();
  const styles = useStyles();
  const {scroller, props: scrolling} = useScroller();
  const {called, waiting, bookings} = foundIn(queue, props.bookings, search);
  const narrow = width === 'narrow';

  const hasPlaceToGo = waiting.length > (above === undefined && queueNames.length > 1 ? 0 : 1);

  const header = <ColumnHeader {...{queue, queueNames, rooms, width, offline}} />;
  const due = <DueBookings {...{bookings, narrow, offline}} page={above === undefined ? undefined : scroller} />;
  const tickets = (
    <View style={[styles.tickets, !narrow && styles.roomy]}>
      {called.map(ticket => (
        <CalledCard key={ticket.id} {...{ticket, width, offline}} />
      ))}
      <WaitingList {...{queue, waiting, width, scroller}} canDrag={!offline && !search && hasPlaceToGo} />
      {waiting.length === 0 && !search && bookings.length > 0 && <Note style={styles.nobody}>{t('board.empty')}</Note>}
      {waiting.length + bookings.length === 0 && !(search && called.length > 0) && (
        <Empty
          icon={search ? 'search' : 'coffee'}
          title={t(search ? 'board.noMatch' : 'board.empty')}
          hint={
            search || narrow || queue.closedReason
              ? undefined
              : t(queue.access === 'walk_in' ? 'board.emptyHint' : 'queues.filledByDesk')
          }
        />
      )}
    </View>
  );
  const region = {
    role: 'region',
    'aria-label': queue.name,
    ...webProps({onFocus: () => useDesk.setState({queueId: queue.id})}),
  } as const;

  if (above !== undefined) {
    return (
      <ScrollView {...scrolling} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        {above}
        <View {...region} style={styles.card}>
          {header}
          {tickets}
          {due}
        </View>
      </ScrollView>
    );
  }
  return (
    <Frame {...region} {...{queue, queueNames}}>
      {header}
      <ScrollView {...scrolling} style={[styles.rows, bookings.length === 0 && styles.fill]}>
        {tickets}
      </ScrollView>
      {due}
    </Frame>
  );
});

/** Ten of them fit 1920 px. */
export const NARROWEST_COLUMN = 172;

const useStyles = makeStyles(({boxes, colors, space}) => ({
  page: {padding: space.m, paddingTop: 0, gap: space.s},
  card: {...boxes.card},
  column: {flex: 1, minWidth: NARROWEST_COLUMN},
  current: {borderColor: colors.brand},
  fill: {flexGrow: 1},
  nobody: {padding: space.s},
  rows: {flexGrow: 0, ...webProps({scrollbarWidth: 'thin'})},
  tickets: {padding: space.xs},
  roomy: {paddingHorizontal: space.m},
}));
