import {useContext, useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {makeStyles} from '#common/theme';
import type {Viewport} from '#components/ui/useViewport';
import {VirtualRows, type VirtualRowsHandle, type VirtualRowsProps} from '#components/ui/VirtualRows';
import {
  landingIn,
  nearestGap,
  SidewaysScroller,
  targetAt,
  useDropTarget,
  useHovering,
  type Landing,
} from './dropTargets';
import {GRIP_WIDTH} from './TicketRow';

/** The scroll view around the list. */
export interface Scroller extends Viewport {
  offset: SharedValue<number>;
  /** Scrolls a little if the pointer, at this place in the window along its axis, is near an edge. */
  nudge: (pointer: number) => void;
}

/** `gap` 0 is above the first row of its own list. */
export type Drop = {index: number} & ({gap: number} | Landing);

interface Props extends Pick<VirtualRowsProps, 'drawRow' | 'usualHeight' | 'keptIds'> {
  id: string;
  label: string;
  /** What a row that is dropped here from another list is said to have moved to. */
  name: string;
  /** They must not change between `onLift` and `onDrop`. */
  rowIds: readonly string[];
  enabled: boolean;
  /** On a touch screen only the rows' left edge drags, so that the rest still scrolls. */
  byGrip: boolean;
  scroller: Scroller;
  drawLifted: (index: number) => ReactNode;
  onLift: () => void;
  /** Null when the drag was cancelled, or ended beside every list. */
  onDrop: (drop: Drop | null) => void;
}

const NUDGE_EVERY = 16;
/** Further than a hurried click slips. */
const SIDEWAYS = 16;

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

/** A row from another list, drawn where it would land in this one. */
function Hovering({listId}: {listId: string}): ReactElement | null {
  const styles = useStyles();
  const hovering = useHovering(state => (state.hovering?.target.id === listId ? state.hovering : null));
  if (!hovering) return null;
  return (
    <View aria-hidden pointerEvents="none" style={[styles.above, {top: hovering.y}]}>
      <View testID="hovering" style={[styles.lifted, styles.belowLine]}>
        {hovering.row}
      </View>
      <View style={styles.line} />
    </View>
  );
}

interface LiftedProps {
  top: number;
  height: number;
  edges: SharedValue<number[]>;
  pressedAt: SharedValue<Press>;
  pointerY: SharedValue<number>;
  offset: SharedValue<number>;
  /** The pointer is not over this list. */
  isAway: boolean;
  children: ReactNode;
}

/** The dragged row's copy, the place that it left, and the line where it would land. */
function Lifted({top, height, edges, pressedAt, pointerY, offset, isAway, children}: LiftedProps): ReactElement {
  const styles = useStyles();
  const following = useAnimatedStyle(() => {
    const lowest = (edges.value.at(-1) ?? 0) - height;
    return {
      transform: [
        {translateY: Math.max(0, Math.min(top + travelled(pressedAt.value, pointerY.value, offset.value), lowest))},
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

  return (
    <View aria-hidden pointerEvents="none" style={styles.above}>
      <View style={[styles.hole, {top, height}]} />
      <View style={isAway && styles.hidden}>
        <Animated.View testID="lifted" style={[styles.lifted, following]}>
          {children}
        </Animated.View>
        <Animated.View style={[styles.line, landing]} />
      </View>
    </View>
  );
}

/** One gesture for the whole list. A copy of the row follows the pointer and a line shows where it lands: no row moves. */
export function DragList({
  id,
  label,
  name,
  rowIds,
  drawRow,
  usualHeight,
  keptIds = [],
  enabled,
  byGrip,
  scroller,
  drawLifted,
  onLift,
  onDrop,
}: Props): ReactElement {
  const styles = useStyles();
  const list = useRef<VirtualRowsHandle>(null);
  const liftedIndex = useRef<number>(null);
  const [lifted, setLifted] = useState<{index: number; top: number; height: number} | null>(null);
  const edges = useSharedValue<number[]>([]);
  const pressedAt = useSharedValue<Press>({y: 0, pointerY: 0, offset: 0});
  const [isAway, setIsAway] = useState(false);
  const pointerX = useSharedValue(0);
  const pointerY = useSharedValue(0);
  const {offset} = scroller;
  const sideways = useContext(SidewaysScroller);
  useDropTarget(() => ({id, name, rowIds, scroller, rows: list.current}));

  function lift(): void {
    if (!list.current) return;
    const measured = list.current.edges();
    const index = Math.max(
      0,
      measured.slice(0, -1).findLastIndex(edge => edge <= pressedAt.value.y),
    );
    const [top = 0, bottom = top] = measured.slice(index);
    edges.value = measured;
    liftedIndex.current = index;
    setLifted({index, top, height: bottom - top});
    setIsAway(false);
    onLift();
  }

  function drop(canceled: boolean): void {
    const index = liftedIndex.current;
    const gap = nearestGap(
      list.current?.edges() ?? [],
      pressedAt.value.y + travelled(pressedAt.value, pointerY.value, offset.value),
    );
    liftedIndex.current = null;
    setLifted(null);
    const target = targetAt(pointerX.value, sideways);
    const place = target && (target.id === id ? {gap} : landingIn(target, pointerY.value));
    onDrop(canceled || index === null || !place ? null : {index, ...place});
  }

  const followPointer = useEffectEvent((index: number) => {
    // Rows that scroll into view turn out taller or shorter than was assumed.
    const measured = list.current?.edges() ?? [];
    if (measured.at(-1) !== edges.value.at(-1)) edges.value = measured;
    sideways?.nudge(pointerX.value);
    const target = targetAt(pointerX.value, sideways);
    target?.scroller.nudge(pointerY.value);
    setIsAway(target?.id !== id);
    const landing = target && target.id !== id ? landingIn(target, pointerY.value) : null;
    const {hovering} = useHovering.getState();
    if (landing?.target.id === hovering?.target.id && landing?.y === hovering?.y) return;
    useHovering.setState({hovering: landing && {...landing, row: drawLifted(index)}});
  });

  const pan = usePanGesture({
    enabled,
    activeOffsetX: [-SIDEWAYS, SIDEWAYS],
    activeOffsetY: [-5, 5],
    onBegin: ({y, absoluteX, absoluteY}) => {
      'worklet';
      pressedAt.value = {y, pointerY: absoluteY, offset: offset.value};
      pointerX.value = absoluteX;
      pointerY.value = absoluteY;
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(lift);
    },
    onUpdate: ({absoluteX, absoluteY}) => {
      'worklet';
      pointerX.value = absoluteX;
      pointerY.value = absoluteY;
    },
    onDeactivate: ({absoluteX, absoluteY, canceled}) => {
      'worklet';
      pointerX.value = absoluteX;
      pointerY.value = absoluteY;
      scheduleOnRN(drop, canceled);
    },
  });

  useEffect(() => {
    if (!lifted) return;
    const timer = setInterval(() => followPointer(lifted.index), NUDGE_EVERY);
    return () => {
      clearInterval(timer);
      useHovering.setState({hovering: null});
    };
  }, [lifted]);

  const rows = (
    <View collapsable={false}>
      <VirtualRows
        ref={list}
        ids={rowIds}
        keptIds={[...keptIds, lifted && rowIds[lifted.index]]}
        viewport={scroller}
        {...{label, usualHeight, drawRow}}
      />
    </View>
  );
  return (
    <View>
      {byGrip && rows}
      <GestureDetector gesture={pan} touchAction={byGrip ? 'none' : 'pan-y'}>
        {byGrip ? <View testID="grips" collapsable={false} style={styles.grips} /> : rows}
      </GestureDetector>
      {lifted && (
        <Lifted {...lifted} {...{edges, pressedAt, pointerY, offset, isAway}}>
          {drawLifted(lifted.index)}
        </Lifted>
      )}
      <Hovering listId={id} />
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
  belowLine: {top: space.xs},
  hidden: {opacity: 0},
  line: {position: 'absolute', top: -1, left: 0, right: 0, height: 3, borderRadius: 2, backgroundColor: colors.brand},
}));
