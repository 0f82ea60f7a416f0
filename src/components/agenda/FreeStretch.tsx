import {useState, type ReactElement, type RefObject} from 'react';
import {Text, View} from 'react-native';
import {useTimes} from '#common/data/useTimes';
import {endOf} from '#common/domain/booking/booking';
import {MINUTE, type Instant} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {font, makeStyles} from '#common/theme';
import {Touchable} from '#components/ui/Touchable';
import {webProps, type KeyEvent} from '#components/ui/webProps';
import type {AgendaColumn} from './columns';
import {boxOf, type Scale} from './scale';

interface Props {
  id: string;
  stretch: AgendaColumn['stretches'][number];
  place: string;
  scale: Scale;
  tabStop: boolean;
  /** The time that the arrow keys are heading for. */
  aim: RefObject<Instant>;
  onPress: (start: Instant) => void;
  onKeyDown: (event: KeyEvent, start: Instant) => void;
}

const LEAST_LINE = 16;
const UNCHANGED = {hover: 'transparent', pressed: 'transparent'};

/** Any number of free slots as one button, with a cursor on the slot that is meant. A day can have over a thousand. */
export function FreeStretch({id, stretch, place, scale, tabStop, aim, onPress, onKeyDown}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {time} = useTimes();
  const {start, minutes, slotMinutes, note} = stretch;
  const [meant, setMeant] = useState(start);
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const [count, slotLength, slotHeight] = [minutes / slotMinutes, slotMinutes * MINUTE, slotMinutes * scale.perMinute];
  const index = Math.max(0, Math.min(Math.floor((meant - start) / slotLength), count - 1));
  const chosen = start + index * slotLength;
  const slotsALine = Math.ceil((LEAST_LINE * scale.textScale) / slotHeight);
  const lines = Array.from({length: Math.floor(count / slotsALine)}, (_, line) =>
    time(start + line * slotsALine * slotLength),
  );

  function pointAt(y: number): void {
    if (Number.isFinite(y)) setMeant(start + Math.floor(y / slotHeight) * slotLength);
  }
  const follow = ({nativeEvent}: {nativeEvent: {offsetY: number}}): void => pointAt(nativeEvent.offsetY);

  function handleKey(event: KeyEvent): void {
    const next = index + ({ArrowUp: -1, ArrowDown: 1}[event.key] ?? NaN);
    if (!(next >= 0 && next < count)) return onKeyDown(event, chosen);
    event.preventDefault();
    setMeant(start + next * slotLength);
  }

  // One text for all times. Each line is shifted to lie level with the first of its slots.
  const ruler = {
    lineHeight: slotsALine * slotHeight,
    marginTop: ((1 - slotsALine) * slotHeight) / 2,
    fontSize: 12 * scale.textScale,
  };
  const box = [styles.stretch, boxOf(scale, stretch)];
  return (
    <>
      <View aria-hidden style={box}>
        <Text allowFontScaling={false} style={[styles.small, styles.times, ruler]}>
          {lines.join('\n')}
        </Text>
        {note && <Text style={[styles.small, styles.note, {left: 48 * scale.textScale}]}>{note}</Text>}
      </View>
      <Touchable
        id={id}
        aria-label={[t('appointments.freeUntil', {time: time(chosen), until: time(endOf(stretch))}), place, note]
          .filter(Boolean)
          .join(', ')}
        tabIndex={tabStop ? 0 : -1}
        feedback={UNCHANGED}
        style={box}
        onPress={() => onPress(chosen)}
        onKeyDown={handleKey}
        onTouchStart={({nativeEvent}) => pointAt(nativeEvent.locationY)}
        {...webProps({onPointerMove: follow, onPointerDown: follow})}
        onHoverIn={() => setHovered(true)}
        onHoverOut={() => setHovered(false)}
        onPressIn={() => setHovered(true)}
        onPressOut={() => setHovered(false)}
        onFocus={() => {
          setFocused(true);
          if (aim.current) setMeant(aim.current);
        }}
        onBlur={() => setFocused(false)}
      >
        {(hovered || focused) && (
          <View aria-hidden style={[styles.cursor, {top: index * slotHeight, minHeight: slotHeight}]}>
            <Text numberOfLines={1} style={[styles.small, styles.chosen]}>{`+ ${time(chosen)}`}</Text>
          </View>
        )}
      </Touchable>
    </>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  stretch: {position: 'absolute', left: 1, right: 0},
  small: {...font(12, 14), color: colors.quiet, fontVariant: ['tabular-nums'], pointerEvents: 'none'},
  times: {paddingLeft: space.s},
  note: {position: 'absolute', top: 2, right: space.s, color: colors.brand, textAlign: 'right'},
  cursor: {
    position: 'absolute',
    left: 1,
    right: 2,
    justifyContent: 'center',
    paddingLeft: 6,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.brand,
    backgroundColor: colors.brandTintPressed,
    pointerEvents: 'none',
  },
  chosen: {color: colors.text, fontWeight: '600'},
}));
