import {Children, useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {makeStyles} from '../../common/theme';
import {GRIP_WIDTH} from './TicketRow';

/** The scroll view around the list. */
export interface Scroller {
  offset: SharedValue<number>;
  /** Scrolls a little if the pointer, at this height in the window, is near an edge. */
  nudge: (pointerY: number) => void;
}

interface Props {
  label: string;
  /** One element a row. They must not change between `onLift` and `onDrop`. */
  children: ReactNode;
  enabled: boolean;
  /** On a touch screen only the rows' left edge drags, so that the rest still scrolls. */
  byGrip: boolean;
  scroller: Scroller;
  drawLifted: (index: number) => ReactNode;
  onLift: () => void;
  /** `gap` 0 is above the first row. Null when the drag was cancelled. */
  onDrop: (move: {index: number; gap: number} | null) => void;
}

const NUDGE_EVERY = 16;

interface Press {
  /** From the top of the list. */
  y: number;
  pointerY: number;
  offset: number;
}

/** How far the pointer has moved along the list, scrolling included. */
function travelled(press: Press, pointerY: number, offset: number): number {
  'worklet';
  return pointerY - press.pointerY + offset - press.offset;
}

function nearestGap(edges: number[], y: number): number {
  'worklet';
  let gap = 0;
  while (gap < edges.length - 1 && y > ((edges[gap] ?? 0) + (edges[gap + 1] ?? 0)) / 2) gap++;
  return gap;
}

/** One gesture for the whole list. A copy of the row follows the pointer and a line shows where it lands: no row moves. */
export function DragList({
  label,
  children,
  enabled,
  byGrip,
  scroller,
  drawLifted,
  onLift,
  onDrop,
}: Props): ReactElement {
  const styles = useStyles();
  const list = useRef<View>(null);
  const liftedIndex = useRef<number>(null);
  const [lifted, setLifted] = useState<{index: number; top: number; height: number} | null>(null);
  const edges = useSharedValue<number[]>([]);
  const pressedAt = useSharedValue<Press>({y: 0, pointerY: 0, offset: 0});
  const pointerY = useSharedValue(0);
  const {offset, nudge} = scroller;

  function lift(): void {
    if (!list.current) return;
    const {top, height} = list.current.getBoundingClientRect();
    const tops = Array.from(list.current.children, row => row.getBoundingClientRect().top - top);
    const index = Math.max(
      0,
      tops.findLastIndex(edge => edge <= pressedAt.value.y),
    );
    edges.value = [...tops, height];
    liftedIndex.current = index;
    setLifted({index, top: tops[index] ?? 0, height: (tops[index + 1] ?? height) - (tops[index] ?? 0)});
    onLift();
  }

  function drop(canceled: boolean): void {
    const index = liftedIndex.current;
    const gap = nearestGap(edges.value, pressedAt.value.y + travelled(pressedAt.value, pointerY.value, offset.value));
    liftedIndex.current = null;
    setLifted(null);
    onDrop(canceled || index === null ? null : {index, gap});
  }

  const pan = usePanGesture({
    enabled: enabled && Children.count(children) > 1,
    activeOffsetY: [-5, 5],
    onBegin: ({y, absoluteY}) => {
      'worklet';
      pressedAt.value = {y, pointerY: absoluteY, offset: offset.value};
      pointerY.value = absoluteY;
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(lift);
    },
    onUpdate: ({absoluteY}) => {
      'worklet';
      pointerY.value = absoluteY;
    },
    onDeactivate: ({absoluteY, canceled}) => {
      'worklet';
      pointerY.value = absoluteY;
      scheduleOnRN(drop, canceled);
    },
  });

  useEffect(() => {
    if (!lifted) return;
    const timer = setInterval(() => nudge(pointerY.value), NUDGE_EVERY);
    return () => clearInterval(timer);
  }, [lifted, nudge, pointerY]);

  const following = useAnimatedStyle(() => {
    const lowest = (edges.value.at(-1) ?? 0) - (lifted?.height ?? 0);
    return {
      transform: [
        {
          translateY: Math.max(
            0,
            Math.min((lifted?.top ?? 0) + travelled(pressedAt.value, pointerY.value, offset.value), lowest),
          ),
        },
      ],
    };
  });
  const landing = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          edges.value[
            nearestGap(edges.value, pressedAt.value.y + travelled(pressedAt.value, pointerY.value, offset.value))
          ] ?? 0,
      },
    ],
  }));

  const rows = (
    <View ref={list} role="group" aria-label={label} collapsable={false}>
      {children}
    </View>
  );
  return (
    <View>
      {byGrip && rows}
      <GestureDetector gesture={pan} touchAction={byGrip ? 'none' : 'pan-y'}>
        {byGrip ? <View testID="grips" collapsable={false} style={styles.grips} /> : rows}
      </GestureDetector>
      {lifted && (
        <View aria-hidden pointerEvents="none" style={styles.above}>
          <View style={[styles.hole, {top: lifted.top, height: lifted.height}]} />
          <Animated.View testID="lifted" style={[styles.lifted, following]}>
            {drawLifted(lifted.index)}
          </Animated.View>
          <Animated.View style={[styles.line, landing]} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  grips: {position: 'absolute', top: 0, bottom: 0, left: 0, width: GRIP_WIDTH},
  above: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2},
  hole: {position: 'absolute', left: 0, right: 0, backgroundColor: colors.card, opacity: 0.7},
  lifted: {
    position: 'absolute',
    left: space.m,
    right: 0,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
    opacity: 0.92,
  },
  line: {position: 'absolute', top: -1, left: 0, right: 0, height: 3, borderRadius: 2, backgroundColor: colors.brand},
}));
