import {memo, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import {dayOf, type Instant} from '#common/domain/time';
import {font, makeStyles} from '#common/theme';
import type {AgendaColumn} from './columns';
import {boxOf, clockOf, heightOf, yOf, type Scale} from './scale';

interface Props {
  columns: AgendaColumn[];
  scale: Scale;
  now: Instant;
}

const MINUTES_A_LINE = 30;
const HOURS_WIDTH = 48;

export const hoursWidth = ({textScale}: Scale): number => HOURS_WIDTH * textScale;

/** What lies under the bookings: the hours, and when each doctor works or is away. */
export const Backdrop = memo(function Backdrop({columns, scale, now}: Props): ReactElement {
  const styles = useStyles();
  const {first, last, perMinute} = scale;
  const lines = Array.from({length: (last - first) / MINUTES_A_LINE}, (_, index) => first + index * MINUTES_A_LINE);
  const [today, nowAt] = [dayOf(now, scale.timeZone), yOf(scale, now)];
  const showsNow = nowAt >= 0 && nowAt < heightOf(scale);
  return (
    <View aria-hidden style={styles.fill}>
      <View style={[styles.fill, styles.columns, {left: hoursWidth(scale)}]}>
        {columns.map(({key, day, stretches, absences, closed}) => (
          <View key={key} style={styles.column}>
            {stretches
              .filter(({state, evenIfClosed}) => state !== 'cancelled' && (!closed || evenIfClosed))
              .map(stretch => (
                <View
                  key={stretch.start}
                  style={[styles.band, stretch.note ? styles.kept : styles.working, boxOf(scale, stretch)]}
                />
              ))}
            {absences.map(absence => (
              <View key={absence.start} style={[styles.band, styles.absent, boxOf(scale, absence)]} />
            ))}
            {day <= today && (
              <View
                style={[
                  styles.band,
                  styles.past,
                  {height: day < today ? '100%' : Math.max(0, Math.min(nowAt, heightOf(scale)))},
                ]}
              />
            )}
            {day === today && showsNow && <View style={[styles.band, styles.now, {top: nowAt}]} />}
          </View>
        ))}
      </View>
      {showsNow && columns.some(({day}) => day === today) && (
        <View style={[styles.dot, {top: nowAt - 3, left: hoursWidth(scale) - 8}]} />
      )}
      {lines.map(minute => (
        <View key={minute} style={[styles.line, minute % 60 !== 0 && styles.half, {top: (minute - first) * perMinute}]}>
          <Text style={[styles.clock, minute % 60 === 0 && styles.hour, {width: hoursWidth(scale)}]}>
            {clockOf(minute)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({colors}) => ({
  fill: {position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none'},
  columns: {flexDirection: 'row', backgroundColor: colors.ground},
  column: {flex: 1, borderLeftWidth: 1, borderColor: colors.hairline},
  band: {position: 'absolute', left: 0, right: 0},
  working: {backgroundColor: colors.card},
  kept: {backgroundColor: colors.brandTint},
  absent: {backgroundColor: colors.warning.tint},
  past: {backgroundColor: colors.ground, opacity: 0.75},
  now: {height: 2, backgroundColor: colors.danger},
  dot: {position: 'absolute', width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger},
  line: {position: 'absolute', left: 0, right: 0, borderTopWidth: 1, borderColor: colors.hairline},
  half: {borderColor: colors.hover},
  clock: {...font(12, 16), color: colors.quiet, textAlign: 'center', fontVariant: ['tabular-nums']},
  hour: {color: colors.text, fontWeight: '600'},
}));
