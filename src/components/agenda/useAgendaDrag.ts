import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {snapped, STEP_MINUTES} from '#common/domain/booking/agenda';
import type {Scroller} from '#components/board/DragList';
import type {AgendaColumn, Proposal, Visit} from './columns';
import {boxOf, instantAt, type Scale} from './scale';
import {HANDLE_HEIGHT} from './Tile';

interface Options {
  columns: readonly AgendaColumn[];
  scale: Scale;
  /** Of all columns together. */
  width: number;
  enabled: boolean;
  /** A finger drags only after a long press, so that it can still scroll. */
  byTouch: boolean;
  scroller: Scroller;
  propose: (proposal: Proposal | undefined) => void;
  onDrop: (proposal: Proposal) => void;
}

interface Pointer {
  x: number;
  y: number;
  absoluteY: number;
}

interface Grip {
  visit: Visit;
  column: AgendaColumn;
  atEdge: boolean;
}

const SLIP = 4;
const LONG_PRESS = 400;
const FOLLOW_EVERY = 30;

/** One gesture for the whole calendar. A booking is dragged by its middle, and lengthened by its lower edge. */
export function useAgendaDrag({columns, scale, width, enabled, byTouch, scroller, propose, onDrop}: Options): {
  gesture: ReturnType<typeof usePanGesture>;
  /** A browser ends a drag with a click, which must not open the booking. */
  isDragging: () => boolean;
} {
  const [grip, setGrip] = useState<Grip>();
  const drag = useRef({from: {x: 0, y: 0, absoluteY: 0}, offset: 0, to: {x: 0, y: 0, absoluteY: 0}, active: false});
  const held = useRef<Grip>(undefined);
  const placeAt = (x: number): number => (x / width) * columns.length;

  function gripAt({x, y}: Pointer): Grip | undefined {
    const column = columns[Math.floor(placeAt(x))];
    for (const visit of column?.visits ?? []) {
      const {top, height} = boxOf(scale, visit);
      if (!column || y < top || y >= top + height || Math.floor((placeAt(x) % 1) * visit.lanes) !== visit.lane)
        continue;
      const atEdge = y >= top + height - Math.min(HANDLE_HEIGHT * (byTouch ? 3 : 1), height * 0.3);
      return atEdge || visit.booking.state === 'booked' ? {visit, column, atEdge} : undefined;
    }
    return undefined;
  }

  function proposalFor({visit, column: own, atEdge}: Grip): Proposal {
    const {from, to, offset} = drag.current;
    const {booking, start, minutes} = visit;
    const down = to.absoluteY - from.absoluteY + scroller.offset.get() - offset;
    if (atEdge) {
      const longer = Math.round(down / scale.perMinute / STEP_MINUTES) * STEP_MINUTES;
      return {booking, column: own, start, minutes: Math.max(STEP_MINUTES, minutes + longer)};
    }
    const column = columns[Math.max(0, Math.min(Math.floor(placeAt(to.x)), columns.length - 1))] ?? own;
    const top = instantAt(scale, column.day, boxOf(scale, visit).top + down);
    return {booking, column, start: snapped(column.stretches, top), minutes};
  }

  const gesture = usePanGesture({
    enabled,
    disableReanimated: true,
    activateAfterLongPress: byTouch ? LONG_PRESS : 0,
    minDistance: byTouch ? undefined : SLIP,
    onBegin: pointer => {
      drag.current = {from: pointer, to: pointer, offset: scroller.offset.get(), active: false};
      held.current = gripAt(pointer);
    },
    onActivate: () => {
      drag.current.active = held.current !== undefined;
      setGrip(held.current);
    },
    onUpdate: pointer => void (drag.current.to = pointer),
    onDeactivate: ({canceled, ...pointer}) => {
      drag.current.to = pointer;
      setGrip(undefined);
      setTimeout(() => (drag.current.active = false));
      if (!held.current) return;
      if (canceled) propose(undefined);
      else onDrop(proposalFor(held.current));
    },
  });

  // By a timer, since the calendar also scrolls under a pointer that rests at its edge.
  const follow = useEffectEvent((gripped: Grip) => {
    if (!drag.current.active) return;
    scroller.nudge(drag.current.to.absoluteY);
    propose(proposalFor(gripped));
  });
  useEffect(() => {
    if (!grip) return undefined;
    const timer = setInterval(() => follow(grip), FOLLOW_EVERY);
    return () => clearInterval(timer);
  }, [grip]);

  return {gesture, isDragging: () => drag.current.active};
}
