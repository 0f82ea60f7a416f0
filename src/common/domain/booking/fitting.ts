// Where a visit of some length fits into one doctor's slots.
import {MINUTE, type Instant} from '../time';
import {endOf, type Timed} from './booking';

export const SLOT_ONLINE = ['always', 'on_the_day', 'never'] as const;
/** When patients may book a slot themselves. The desk always may. */
export type SlotOnline = (typeof SLOT_ONLINE)[number];

export const overlaps = (a: Timed, b: Timed): boolean => a.start < endOf(b) && b.start < endOf(a);

/** Whether the slots, which are in order, leave no minute of the visit uncovered. */
export function covers(slots: readonly Timed[], visit: Timed): boolean {
  let reached = visit.start;
  for (const slot of slots) if (slot.start <= reached) reached = Math.max(reached, endOf(slot));
  return reached >= endOf(visit);
}

/** The parts of `visit` that `held` does not have already. */
export function beyond(visit: Timed, held?: Timed): Timed[] {
  if (!held || !overlaps(visit, held)) return [visit];
  const between = (from: Instant, until: Instant): Timed => ({start: from, minutes: (until - from) / MINUTE});
  return [between(visit.start, held.start), between(endOf(held), endOf(visit))].filter(({minutes}) => minutes > 0);
}

/** Splits slots that are in order wherever one does not begin as the one before ends. */
function runsOf<Slot extends Timed>(slots: readonly Slot[]): {slots: Slot[]; start: Instant; end: Instant}[] {
  const runs: {slots: Slot[]; start: Instant; end: Instant}[] = [];
  for (const slot of slots) {
    const run = runs.at(-1);
    if (run?.end !== slot.start) runs.push({slots: [slot], start: slot.start, end: endOf(slot)});
    else {
      run.slots.push(slot);
      run.end = endOf(slot);
    }
  }
  return runs;
}

export interface Fit<Slot> {
  slot: Slot;
  /** Leaves no free time that is too short for any visit, and lines up with the visits around it. */
  gapFree: boolean;
}

/**
 * The slots at which a visit of `minutes` can begin, among one doctor's free slots in order.
 * `shortest` is the doctor's shortest kind of visit: a gap below it is useless.
 */
export function fitsIn<Slot extends Timed>(free: readonly Slot[], minutes: number, shortest = minutes): Fit<Slot>[] {
  const isUseless = (gap: number): boolean => gap > 0 && gap < shortest * MINUTE;
  const fits: Fit<Slot>[] = [];
  for (const {slots, start, end} of runsOf(free)) {
    let last = 0;
    let nextInLine = start;
    for (const slot of slots) {
      const visitEnd = slot.start + minutes * MINUTE;
      if (visitEnd > end) break;
      // A visit takes its last slot whole.
      while ((slots[last]?.start ?? Infinity) < visitEnd) last++;
      const takenUntil = slots[last]?.start ?? end;
      const inLine = slot.start === nextInLine;
      if (inLine) nextInLine = takenUntil;
      const leavesGap = isUseless(slot.start - start) || isUseless(end - takenUntil);
      fits.push({slot, gapFree: !leavesGap && (inLine || takenUntil === end)});
    }
  }
  return fits;
}

/** The first `count` of the times that leave no gap, or of all where there are none. */
export function gapFreeFirst<Time extends {gapFree?: boolean}>(times: readonly Time[], count: number): Time[] {
  const preferred = times.filter(({gapFree}) => gapFree);
  return (preferred.length > 0 ? preferred : times).slice(0, count);
}
