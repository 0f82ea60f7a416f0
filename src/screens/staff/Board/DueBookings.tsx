import {memo, useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {StaffBooking} from '#common/contract/bookings';
import {useTimes} from '#common/data/useTimes';
import {useLanguage, useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {purposeOf} from '#components/board/visitPurpose';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {useViewport, type Viewport} from '#components/ui/useViewport';
import {VirtualRows} from '#components/ui/VirtualRows';
import {webProps} from '#components/ui/webProps';
import {usePending} from './deskState';
import {checkIn} from './queueActions';

interface RowProps {
  booking: StaffBooking;
  narrow: boolean;
  offline: boolean;
}

interface Props extends Omit<RowProps, 'booking'> {
  bookings: readonly StaffBooking[];
  /** On a phone, where everything scrolls as one page: the next few show, and the others on request. */
  page?: Viewport;
}

const SHOWN_AT_FIRST = 3;
const LEAST_ROWS = SHOWN_AT_FIRST - 1;
const ROW_HEIGHT = 42;
const TITLE_HEIGHT = 36;

const BookingRow = memo(function BookingRow({booking, narrow, offline}: RowProps): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {time} = useTimes();
  const busy = usePending([booking]).length > 0;
  const purpose = purposeOf({reason: booking.kind?.name ?? null, note: booking.reason}, useLanguage());
  const label = t('board.bookings.checkInNamed', {who: booking.name});
  const common = {small: true, disabled: offline, onPress: () => checkIn(booking)};
  return (
    <Row wrap={!narrow} gap="xs" style={styles.booking}>
      <View style={styles.words}>
        <Text numberOfLines={narrow ? 1 : 2} style={styles.timeFirst}>
          <Text variant="small" bold color="info">{`${time(booking.start)}\u2002`}</Text>
          {booking.name}
        </Text>
        {purpose ? (
          <Text variant="small" color="quiet" numberOfLines={1}>
            {purpose}
          </Text>
        ) : null}
        {booking.excusedUntil && (
          <Status
            plain
            tone="info"
            icon="clock"
            label={t('appointments.toldOfDelay', {time: time(booking.excusedUntil)})}
          />
        )}
      </View>
      {narrow ? (
        <IconButton icon={busy ? 'loader' : 'user-check'} color="brand" label={label} {...common} />
      ) : (
        <Button variant="secondary" label={t('board.bookings.checkIn')} aria-label={label} busy={busy} {...common} />
      )}
    </Row>
  );
});

/** Today's appointments whose patients have not checked in. In a column they take all the room that the queue leaves. */
export function DueBookings({bookings, narrow, offline, page}: Props): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  const {viewport, props: scrolling} = useViewport();
  const [all, setAll] = useState(false);
  if (bookings.length === 0) return null;
  const shown = page && !all ? bookings.slice(0, SHOWN_AT_FIRST) : bookings;
  const group = (
    <View role="group" aria-label={t('board.bookings.title')} style={[styles.bookings, !narrow && styles.roomy]}>
      <Text variant="small" bold color="quiet" level={3}>
        {`${t('board.bookings.title')} · ${bookings.length}`}
      </Text>
      <VirtualRows
        ids={shown.map(({id}) => id)}
        usualHeight={ROW_HEIGHT}
        firstHeight={LEAST_ROWS * ROW_HEIGHT}
        viewport={page ?? viewport}
        drawRow={index => shown[index] && <BookingRow booking={shown[index]} {...{narrow, offline}} />}
      />
      {page && bookings.length > SHOWN_AT_FIRST && (
        <Button
          small
          variant="quiet"
          aria-expanded={all}
          label={all ? t('board.bookings.fewer') : t('board.bookings.all', {total: bookings.length})}
          onPress={() => setAll(!all)}
        />
      )}
    </View>
  );
  if (page) return <View style={styles.ruled}>{group}</View>;
  // Half a row more than fits shows that the list goes on.
  const flexBasis = TITLE_HEIGHT + (Math.min(bookings.length, LEAST_ROWS) + 0.5) * ROW_HEIGHT;
  return (
    <ScrollView {...scrolling} style={[styles.ruled, styles.scroller, {flexBasis}]}>
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  ruled: {borderTopWidth: 1, borderColor: colors.hairline},
  scroller: {flexShrink: 0, ...webProps({scrollbarWidth: 'thin'})},
  bookings: {padding: space.s, paddingLeft: space.m},
  roomy: {paddingLeft: space.m + space.s, paddingRight: space.m + space.s},
  booking: {paddingVertical: 2},
  timeFirst: {writingDirection: 'ltr'},
  words: {flexGrow: 1, flexBasis: 100},
}));
