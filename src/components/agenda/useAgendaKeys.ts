import {useRef, type RefObject} from 'react';
import {STEP_MINUTES, stepFrom} from '#common/domain/booking/agenda';
import {endOf} from '#common/domain/booking/booking';
import {MINUTE, type Instant} from '#common/domain/time';
import {focusById} from '#common/platform/input/shortcuts';
import type {KeyEvent} from '#components/ui/webProps';
import type {AgendaColumn, Proposal} from './columns';
import {instantAt, heightOf, sameTimeOn, type Scale} from './scale';
import {stopNearest, stopsOf, type Stop} from './stops';

interface Options {
  columns: readonly AgendaColumn[];
  scale: Scale;
  now: Instant;
  canMove: boolean;
  proposal: Proposal | undefined;
  propose: (proposal: Proposal | undefined) => void;
}

const DOWN: Record<string, 1 | -1> = {ArrowUp: -1, ArrowDown: 1};
const ACROSS: Record<string, 1 | -1> = {ArrowLeft: -1, ArrowRight: 1};
const LONGER: Record<string, 1 | -1> = {'-': -1, '+': 1};

/** The arrow keys walk the calendar. On a booking, Shift with an arrow proposes a move, and plus or minus a length. */
export function useAgendaKeys({columns, scale, now, canMove, proposal, propose}: Options): {
  aim: RefObject<Instant>;
  onKey: (column: AgendaColumn, stop: Stop, start: Instant, event: KeyEvent) => void;
} {
  const aim = useRef(0);
  const placeOf = ({key}: AgendaColumn): number => columns.findIndex(one => one.key === key);

  function changed(from: Proposal, {key, shiftKey}: KeyEvent): Proposal | undefined {
    const [down, across, longer] = [DOWN[key], ACROSS[key], LONGER[key]];
    if (longer) return {...from, minutes: Math.max(STEP_MINUTES, from.minutes + longer * STEP_MINUTES)};
    // Once a move has begun, the arrows go on with it.
    if (!(shiftKey || proposal) || from.booking.state !== 'booked') return undefined;
    if (down) return {...from, start: stepFrom(from.column.stretches, from.start, down)};
    const column = across && (columns[placeOf(from.column) + across] ?? from.column);
    return column && {...from, column, start: sameTimeOn(scale, column.day, from.start)};
  }

  function walk(column: AgendaColumn, stop: Stop, start: Instant, key: string): Stop | undefined {
    const [down, across] = [DOWN[key], ACROSS[key]];
    if (down) {
      const stops = stopsOf(column, now);
      const next = stops[stops.findIndex(({id}) => id === stop.id) + down];
      if (next) aim.current = down > 0 ? next.start : endOf(next) - MINUTE;
      return next;
    }
    const ahead = across === 1 ? columns.slice(placeOf(column) + 1) : columns.slice(0, placeOf(column)).reverse();
    const beside = ahead.find(one => stopsOf(one, now).length > 0);
    if (!beside) return undefined;
    aim.current = sameTimeOn(scale, beside.day, start);
    return stopNearest(stopsOf(beside, now), aim.current);
  }

  function onKey(column: AgendaColumn, stop: Stop, start: Instant, event: KeyEvent): void {
    const {key} = event;
    if (key === 'Escape') return propose(undefined);
    const from = canMove && stop.visit && (proposal ?? {...stop.visit, column});
    const next = from && changed(from, event);
    if (!next && !(key in DOWN || key in ACROSS)) return;
    event.preventDefault();
    if (next) {
      const {day} = next.column;
      if (next.start >= instantAt(scale, day, 0) && next.start < instantAt(scale, day, heightOf(scale))) propose(next);
      return;
    }
    const target = walk(column, stop, start, key);
    if (target) focusById(target.id);
    aim.current = 0;
  }

  return {aim, onKey};
}
