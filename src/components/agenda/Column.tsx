import type {ReactElement, RefObject} from 'react';
import {Text, View} from 'react-native';
import type {StaffBooking} from '#common/contract/bookings';
import {useTimes} from '#common/data/useTimes';
import {endOf} from '#common/domain/booking/booking';
import {kindWords} from '#common/domain/booking/starterKinds';
import type {Instant} from '#common/domain/time';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {font, makeStyles, useTheme} from '#common/theme';
import {useKindColors} from '#components/booking/KindDot';
import type {IconName} from '#components/ui/Icon';
import {memoRow} from '#components/ui/memoRow';
import type {KeyEvent} from '#components/ui/webProps';
import {erasedIn, type AgendaColumn} from './columns';
import {FreeStretch} from './FreeStretch';
import {boxOf, type Scale} from './scale';
import {stopsOf, type Stop} from './stops';
import {Tile} from './Tile';

interface Props {
  column: AgendaColumn;
  scale: Scale;
  now: Instant;
  /** The whole calendar is one tab stop. */
  hasTabStop: boolean;
  withHandles: boolean;
  /** Too narrow for times on the tiles. */
  narrow: boolean;
  aim: RefObject<Instant>;
  onPress: (column: AgendaColumn, stop: Stop, start: Instant) => void;
  onKey: (column: AgendaColumn, stop: Stop, start: Instant, event: KeyEvent) => void;
  onLeave: () => void;
}

function iconOf({visited, state, squeezed}: StaffBooking): IconName | undefined {
  if (visited) return 'check';
  if (state === 'checked_in') return 'log-in';
  return squeezed ? 'zap' : undefined;
}

export const Column = memoRow(function Column(props: Props): ReactElement {
  const {column, scale, now, hasTabStop, withHandles, narrow, aim, onPress, onKey, onLeave} = props;
  const t = useStaffWords();
  const words = useWords();
  const language = useLanguage();
  const {time} = useTimes();
  const {colors} = useTheme();
  const styles = useStyles();
  const shadesOf = useKindColors();
  const {place} = column;

  function draw(stop: Stop, index: number): ReactElement {
    const {id, start, minutes, stretch, visit} = stop;
    const tabStop = hasTabStop && index === 0;
    if (stretch?.state === 'free') {
      return (
        <FreeStretch
          key={id}
          {...{id, stretch, place, scale, tabStop, aim}}
          onPress={chosen => onPress(column, stop, chosen)}
          onKeyDown={(event, chosen) => onKey(column, stop, chosen, event)}
        />
      );
    }
    const {lane = 0, lanes = 1, booking} = visit ?? {};
    const state = t(`appointments.states.${booking?.state ?? 'cancelled'}`);
    const detail = booking
      ? [booking.kind && kindWords(booking.kind, language).name, booking.reason].filter(Boolean).join(' · ')
      : t('appointments.until', {until: time(endOf(stop))});
    const spoken = [detail, booking && state, place, words('common.minutes', {count: minutes})];
    return (
      <Tile
        key={id}
        {...{id, tabStop, detail}}
        label={[`${time(start)} ${booking?.name ?? state}`, ...spoken].filter(Boolean).join(', ')}
        time={narrow ? '' : `${time(start)} `}
        title={booking?.name ?? state}
        icon={booking ? iconOf(booking) : 'slash'}
        shades={booking ? shadesOf(booking.kind?.color ?? 'blue') : {fill: colors.neutral.tint, edge: colors.outline}}
        box={{...boxOf(scale, stop), left: `${(100 * lane) / lanes + 0.5}%`, width: `${100 / lanes - 1.5}%`}}
        textScale={scale.textScale}
        withHandle={withHandles && booking !== undefined}
        onPress={() => onPress(column, stop, start)}
        onKeyDown={event => onKey(column, stop, start, event)}
        onBlur={onLeave}
      />
    );
  }

  return (
    <View role="group" aria-label={place} style={styles.column}>
      {erasedIn(column).map(stretch => (
        <View key={stretch.start} style={[styles.erased, boxOf(scale, stretch)]}>
          <Text numberOfLines={1} style={styles.small}>
            {`${time(stretch.start)} ${t('appointments.states.booked')}`}
          </Text>
        </View>
      ))}
      {stopsOf(column, now).map(draw)}
    </View>
  );
});

const useStyles = makeStyles(({colors, space}) => ({
  column: {flex: 1},
  erased: {position: 'absolute', left: 1, right: 0, paddingLeft: space.s, backgroundColor: colors.neutral.tint},
  small: {...font(11, 12), color: colors.neutral.text},
}));
