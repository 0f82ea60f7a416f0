import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useTimes} from '#common/data/useTimes';
import {isOver} from '#common/domain/booking/booking';
import {makeStyles} from '#common/theme';
import {Text} from '#components/ui/Text';
import {useInSlices} from '#components/ui/useInSlices';
import type {CalendarColumn, CalendarProps} from './calendarColumns';
import {ColumnTitle} from './ColumnTitle';
import {SlotTile} from './SlotTile';
import {useGridKeys} from './useGridKeys';

const HOURS_WIDTH = 56;
const LEAST_COLUMN_WIDTH = 124;
const HOURS_A_FRAME = 3;

/** Columns side by side, a band for each hour that has slots. A band is as high as its fullest cell needs. */
export function CalendarGrid({columns, now, onPress}: CalendarProps): ReactElement {
  const {time} = useTimes();
  const styles = useStyles();
  const keysFor = useGridKeys(columns.map(({slots}) => slots));
  const hourOf = new Map(
    columns.flatMap(({slots}) => slots.map(slot => [slot, time(slot.start).slice(0, 2)] as const)),
  );
  const hours = [...new Set(hourOf.values())].sort();
  const drawn = useInSlices(hours, HOURS_A_FRAME);

  /** Spare height is shared out by minutes, so that a time lies about level in all columns. */
  function cell({key, slots, place, closed}: CalendarColumn, hour: string): ReactElement {
    const inHour = slots.filter(slot => hourOf.get(slot) === hour);
    const begins = Number(inHour[0] ? time(inHour[0].start).slice(3) : 0);
    const unused = inHour.reduce((left, {minutes}) => left - minutes, 60 - begins);
    return (
      <View key={key} style={[styles.cell, Boolean(closed) && styles.closed]}>
        <View style={{flexGrow: begins}} />
        {inHour.map(slot => (
          <SlotTile
            key={slot.id}
            {...{slot, place}}
            {...keysFor(slot)}
            dimmed={isOver(slot, now) || Boolean(closed)}
            onPress={() => onPress(slot)}
            style={{marginVertical: 1, flexGrow: slot.minutes}}
          />
        ))}
        <View style={{flexGrow: Math.max(0, unused)}} />
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      style={styles.frame}
      contentContainerStyle={{flex: 1, minWidth: HOURS_WIDTH + columns.length * LEAST_COLUMN_WIDTH}}
    >
      <ScrollView stickyHeaderIndices={[0]}>
        <View>
          <View style={[styles.band, styles.head]}>
            <View style={styles.hour} />
            {columns.map(column => (
              <View key={column.key} style={[styles.cell, styles.title, column.today && styles.today]}>
                <ColumnTitle column={column} />
              </View>
            ))}
          </View>
        </View>
        {drawn.map((hour, index) => (
          <View key={hour} style={[styles.band, Number(hours[index + 1]) > Number(hour) + 1 && styles.beforeBreak]}>
            <Text aria-hidden variant="small" color="quiet" style={styles.hour}>{`${hour}:00`}</Text>
            {columns.map(column => cell(column, hour))}
          </View>
        ))}
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  frame: {flex: 1, borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card},
  band: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline},
  beforeBreak: {borderBottomWidth: space.m, borderColor: colors.ground},
  head: {backgroundColor: colors.card},
  hour: {width: HOURS_WIDTH, paddingTop: space.s, paddingRight: space.s, textAlign: 'right'},
  cell: {flex: 1, padding: space.xs, borderLeftWidth: 1, borderColor: colors.hairline},
  title: {padding: space.s},
  today: {backgroundColor: colors.brandTint},
  closed: {backgroundColor: colors.ground},
}));
