import {useEffect, useEffectEvent, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {Platform, ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useTimes} from '#common/data/useTimes';
import {endOf} from '#common/domain/booking/booking';
import type {Instant} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {makeStyles, useLayout, useTheme} from '#common/theme';
import {useScroller} from '#components/board/useScroller';
import {useTextScale} from '#components/staff/useTextScale';
import {Note} from '#components/ui/Note';
import {Backdrop, hoursWidth} from './Backdrop';
import {Column} from './Column';
import {changesTime, type AgendaColumn, type Proposal} from './columns';
import {ColumnTitle} from './ColumnTitle';
import {Ghost} from './Ghost';
import {heightOf, scaleFor, yOf} from './scale';
import {stopsOf, type Stop} from './stops';
import {useAgendaDrag} from './useAgendaDrag';
import {useAgendaKeys} from './useAgendaKeys';
import {useFocusAfterMove} from './useFocusAfterMove';

interface Props {
  columns: AgendaColumn[];
  now: Instant;
  zoom: number;
  canMove: boolean;
  /** A time to bring into view. */
  showing?: Instant;
  /** On a phone everything scrolls as one page, with this at its top. */
  above?: ReactNode;
  onPress: (column: AgendaColumn, stop: Stop, start: Instant) => void;
  /** The proposal is drawn until this has settled. */
  onMove: (proposal: Proposal) => Promise<unknown>;
}

/** The page's header, the toolbar and the line of help: a guess, until the frame has been measured. */
const AROUND_THE_GRID = 144;
const LEAST_COLUMN_WIDTH = 112;
const ROOMY_COLUMN = 220;
const BELOW_THE_MORNING = 12;
const THUMB = 44;
const LEAD_MINUTES = 30;

/** The calendar to scale: a column for each doctor or day, and every minute equally high. */
export function AgendaGrid({columns, now, zoom, canMove, showing, above, onPress, onMove}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {time, timeZone} = useTimes();
  const wide = useLayout() === 'wide';
  const byTouch = useTheme().size.small >= THUMB;
  const window = useWindowDimensions();
  const [titleHeight, setTitleHeight] = useState(THUMB);
  const [frameHeight, setFrameHeight] = useState<number>();
  const height = (frameHeight ?? window.height - AROUND_THE_GRID) - titleHeight - BELOW_THE_MORNING;
  const narrow = wide && window.width / columns.length < ROOMY_COLUMN;
  const [textScale, probe] = useTextScale();
  const scale = useMemo(
    () => scaleFor(columns, {timeZone, textScale, zoom, fit: wide && !byTouch ? {height} : {slotHeight: THUMB}}),
    [columns, timeZone, textScale, zoom, wide, byTouch, height],
  );
  const {scroller, props: scrolling, scrollTo} = useScroller();
  const [width, setWidth] = useState(0);
  const [proposal, setProposal] = useState<Proposal>();
  const [asking, setAsking] = useState(false);

  const follow = useFocusAfterMove(columns, asking);

  function propose(next: Proposal | undefined): void {
    const isSame = next?.start === proposal?.start && next?.minutes === proposal?.minutes;
    if (!asking && !(isSame && next?.column.key === proposal?.column.key)) setProposal(next);
  }

  async function settle(chosen: Proposal): Promise<void> {
    setProposal(chosen);
    setAsking(true);
    follow(chosen);
    if (changesTime(chosen)) await onMove(chosen);
    setAsking(false);
    setProposal(undefined);
  }

  // A browser cannot take a touch back from scrolling, so fingers move a booking from its dialog there.
  const canDrag = canMove && !(byTouch && Platform.OS === 'web');
  const {gesture, isDragging} = useAgendaDrag({
    ...{columns, scale, width, byTouch, scroller, propose},
    enabled: canDrag,
    onDrop: chosen => void settle(chosen),
  });
  const {aim, onKey} = useAgendaKeys({columns, scale, now, canMove, proposal, propose});

  function press(column: AgendaColumn, stop: Stop, start: Instant): void {
    if (isDragging()) return;
    if (proposal && !asking && proposal.booking.id === stop.visit?.booking.id) void settle(proposal);
    else onPress(column, stop, start);
  }

  const bringIntoView = useEffectEvent((instant: Instant) => {
    const below = yOf(scale, instant) - scroller.offset.get();
    if (below < 0 || below > height - 2 * THUMB) scrollTo(yOf(scale, instant) - LEAD_MINUTES * scale.perMinute);
  });
  const ofInterest = proposal && !isDragging() ? proposal.start : showing;
  useEffect(() => void (ofInterest && width > 0 && bringIntoView(ofInterest)), [ofInterest, width]);

  // Drawn to a guessed scale, every booking would be drawn twice.
  const isMeasured = width > 0 && (!wide || frameHeight !== undefined);
  const withTabStop = columns.find(column => stopsOf(column, now).length > 0);
  const day = (
    <ScrollView {...scrolling} stickyHeaderIndices={[1]} keyboardShouldPersistTaps="handled">
      <View>
        {probe}
        {above}
      </View>
      <View onLayout={event => setTitleHeight(event.nativeEvent.layout.height)}>
        <View style={[styles.head, {paddingLeft: wide ? hoursWidth(scale) : 0}]}>
          {columns.map(column => (
            <View key={column.key} style={[styles.title, column.today && styles.today]}>
              <ColumnTitle {...{column, now, narrow}} />
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.day, {height: heightOf(scale), paddingLeft: hoursWidth(scale)}]}>
        <Backdrop {...{columns, scale, now}} />
        <GestureDetector gesture={gesture} touchAction="manipulation">
          <View collapsable={false} style={styles.columns} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            {isMeasured &&
              columns.map(column => (
                <Column
                  key={column.key}
                  {...{column, scale, now, narrow, aim, onKey}}
                  hasTabStop={column === withTabStop}
                  withHandles={canDrag && !byTouch}
                  onPress={press}
                  onLeave={() => !isDragging() && propose(undefined)}
                />
              ))}
            {proposal && <Ghost {...{proposal, columns, scale}} />}
          </View>
        </GestureDetector>
      </View>
    </ScrollView>
  );
  if (!wide) return day;
  const minWidth = hoursWidth(scale) + columns.length * LEAST_COLUMN_WIDTH * textScale;
  return (
    <>
      <ScrollView
        horizontal
        contentContainerStyle={{flex: 1, minWidth}}
        // The scale must not change under a drag, nor for a screen that is out of sight.
        onLayout={({nativeEvent: {layout}}) => !proposal && layout.height > 0 && setFrameHeight(layout.height)}
      >
        {day}
      </ScrollView>
      {!byTouch && (
        <Note aria-live="polite" style={styles.help}>
          {proposal
            ? t('appointments.proposal', {
                from: time(proposal.start),
                until: time(endOf(proposal)),
                place: proposal.column.place,
              })
            : t('appointments.keys')}
        </Note>
      )}
    </>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  head: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: {flex: 1, paddingHorizontal: space.s, paddingVertical: 6, borderLeftWidth: 1, borderColor: colors.hairline},
  today: {backgroundColor: colors.brandTint},
  day: {backgroundColor: colors.card},
  columns: {flex: 1, flexDirection: 'row'},
  help: {
    flexShrink: 0,
    paddingHorizontal: space.l,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
