import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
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
import {usePending} from './deskState';
import {checkIn} from './queueActions';

interface Props {
  bookings: readonly StaffBooking[];
  narrow: boolean;
  offline: boolean;
  /** Shows the next few, and the others on request. */
  folded: boolean;
}

const SHOWN_AT_FIRST = 3;

/** Today's appointments whose patients have not checked in. */
export function DueBookings({bookings, narrow, offline, folded}: Props): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  const {time} = useTimes();
  const language = useLanguage();
  const pending = usePending(bookings);
  const [all, setAll] = useState(false);
  if (bookings.length === 0) return null;
  return (
    <View role="group" aria-label={t('board.bookings.title')} style={[styles.bookings, !narrow && styles.roomy]}>
      <Text variant="small" bold color="quiet" level={3}>
        {t('board.bookings.title')}
      </Text>
      {(all || !folded ? bookings : bookings.slice(0, SHOWN_AT_FIRST)).map(booking => {
        const label = t('board.bookings.checkInNamed', {who: booking.name});
        const common = {small: true, disabled: offline, onPress: () => checkIn(booking)};
        const purpose = purposeOf({reason: booking.kind?.name ?? null, note: booking.reason}, language);
        const busy = pending.includes(booking.id);
        return (
          <Row key={booking.id} wrap={!narrow} gap="xs" style={styles.booking}>
            <View style={styles.words}>
              <Text numberOfLines={narrow ? 1 : 2}>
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
              <Button
                variant="secondary"
                label={t('board.bookings.checkIn')}
                aria-label={label}
                busy={busy}
                {...common}
              />
            )}
          </Row>
        );
      })}
      {folded && bookings.length > SHOWN_AT_FIRST && (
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
}

const useStyles = makeStyles(({colors, space}) => ({
  bookings: {padding: space.s, paddingLeft: space.m, borderTopWidth: 1, borderColor: colors.hairline},
  roomy: {paddingLeft: space.m + space.s, paddingRight: space.m + space.s},
  booking: {paddingVertical: 2},
  words: {flexGrow: 1, flexBasis: 100},
}));
