// One doctor's day as the desk sees it: stretches of like slots, and bookings that may lie on top of each other.
import {MINUTE, type Instant} from '../time';
import {endOf, type Timed} from './booking';
import {beyond, covers, overlaps, type SlotOnline} from './fitting';

/** What the desk counts in where there are no slots. */
export const STEP_MINUTES = 5;

interface SlotFacts extends Timed {
  state: 'free' | 'booked' | 'cancelled';
  kindIds: string[] | null;
  online: SlotOnline;
  evenIfClosed: boolean;
}

/** Slots that follow each other and are alike. `minutes` is the length of all of them. */
export interface Stretch extends SlotFacts {
  slotMinutes: number;
}

const continues = (stretch: Stretch, slot: SlotFacts): boolean =>
  endOf(stretch) === slot.start &&
  stretch.slotMinutes === slot.minutes &&
  stretch.state === slot.state &&
  stretch.online === slot.online &&
  stretch.evenIfClosed === slot.evenIfClosed &&
  stretch.kindIds?.join() === slot.kindIds?.join();

/** Of one doctor's slots, which are in order. */
export function stretchesOf(slots: readonly SlotFacts[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const slot of slots) {
    const last = stretches.at(-1);
    if (last && continues(last, slot)) last.minutes += slot.minutes;
    else stretches.push({...slot, slotMinutes: slot.minutes});
  }
  return stretches;
}

/** The stretch without its slots that are over; undefined if all are. */
export function restOf(stretch: Stretch, now: Instant): Stretch | undefined {
  if (endOf(stretch) <= now) return undefined;
  const over = Math.max(0, Math.floor((now - stretch.start) / MINUTE / stretch.slotMinutes)) * stretch.slotMinutes;
  return {...stretch, start: stretch.start + over * MINUTE, minutes: stretch.minutes - over};
}

function gridAt(stretches: readonly Stretch[], instant: Instant): {origin: Instant; step: number} {
  const stretch = stretches.find(one => one.start <= instant && instant < endOf(one));
  return {origin: stretch?.start ?? 0, step: (stretch?.slotMinutes ?? STEP_MINUTES) * MINUTE};
}

/** The nearest start of a slot. */
export function snapped(stretches: readonly Stretch[], instant: Instant): Instant {
  const {origin, step} = gridAt(stretches, instant);
  return origin + Math.round((instant - origin) / step) * step;
}

/** The start of the slot after this instant, or of the one before. */
export function stepFrom(stretches: readonly Stretch[], instant: Instant, direction: 1 | -1): Instant {
  const probe = direction > 0 ? instant : instant - 1;
  const {origin, step} = gridAt(stretches, probe);
  return origin + (Math.floor((probe - origin) / step) + Number(direction > 0)) * step;
}

export interface Lane {
  lane: number;
  lanes: number;
}

/** Puts visits that overlap side by side. They are in order, and so is the result. */
export function inLanes<Visit extends Timed>(visits: readonly Visit[]): (Visit & Lane)[] {
  const placed: (Visit & Lane)[] = [];
  let group: typeof placed = [];
  let laneEnds: Instant[] = [];
  for (const visit of visits) {
    if (laneEnds.every(end => end <= visit.start)) [group, laneEnds] = [[], []];
    const free = laneEnds.findIndex(end => end <= visit.start);
    const one = {...visit, lane: free < 0 ? laneEnds.length : free, lanes: 1};
    laneEnds[one.lane] = endOf(visit);
    placed.push(one);
    group.push(one);
    for (const member of group) member.lanes = laneEnds.length;
  }
  return placed;
}

export interface Obstacles<Visit> {
  /** The bookings in the way. */
  beside: Visit[];
  blocked: boolean;
  /** Part of it lies outside the slots. */
  outside: boolean;
  /** Its block is kept for other kinds. */
  otherKinds: boolean;
}

/** What makes this time a squeeze-in. What the booking `held` already with this doctor is not asked about again. */
export function obstaclesTo<Visit extends Timed>(
  wanted: Timed & {kindId: string | null},
  day: {stretches: readonly Stretch[]; others: readonly Visit[]},
  held?: Timed,
): Obstacles<Visit> {
  const needed = beyond(wanted, held);
  const isEntered = (time: Timed): boolean => needed.some(part => overlaps(part, time));
  const entered = day.stretches.filter(isEntered);
  const {kindId} = wanted;
  return {
    beside: day.others.filter(isEntered),
    blocked: entered.some(({state}) => state === 'cancelled'),
    outside: !needed.every(part => covers(day.stretches, part)),
    otherKinds: kindId !== null && entered.some(({kindIds}) => kindIds && !kindIds.includes(kindId)),
  };
}
