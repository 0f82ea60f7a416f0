// A doctor's weekly schedule, and the slots that follow from it.
import {isSame} from '../input/merge';
import type {OpeningTime} from '../queue/hours';
import {dayOf, instantOf, MINUTE, weekdayOf, type Day} from '../time';
import {endOf, type Timed} from './booking';
import {covers, type SlotOnline} from './fitting';
import {overlapping, slotsOn, type PlannedSlot} from './series';

export const SCHEDULE_LIMITS = {blocksADay: 12, shortestSlot: 5, plannedChanges: 12} as const;

/** One stretch of a weekday, cut into slots of `minutes`. */
export interface Block extends OpeningTime {
  minutes: number;
  /** The only kinds that it takes; empty for any. */
  kindIds: string[];
  online: SlotOnline;
}

/** It holds from this day until the next one begins. */
export interface DatedWeek {
  from: Day;
  week: Block[];
}

export type ScheduledSlot = PlannedSlot & Pick<Block, 'kindIds' | 'online'>;

const blocksOn = (day: Day, weeks: readonly DatedWeek[]): Block[] =>
  weeks.findLast(({from}) => from <= day)?.week.filter(({weekday}) => weekday === weekdayOf(day)) ?? [];

/** The week that holds today, and those to come. */
export const currentWeeks = (weeks: readonly DatedWeek[], today: Day): DatedWeek[] =>
  weeks.filter(one => !weeks.some(({from}) => from > one.from && from <= today));

/**
 * The new week replaces all that was planned from its day on, or with `keepLater` holds only until the next change.
 * A planned week that is sent again with a later day is postponed.
 */
export function withWeek(
  weeks: readonly DatedWeek[],
  {from, week}: DatedWeek,
  today: Day,
  keepLater = false,
): DatedWeek[] {
  const added = {from, week: [...week].sort((a, b) => a.weekday - b.weekday || a.from.localeCompare(b.from))};
  const earlier = currentWeeks(weeks, today).filter(one => one.from < from && from > today);
  const later = keepLater ? weeks.filter(one => one.from > from) : [];
  const last = earlier.at(-1);
  const isPostponed = last && last.from > today && isSame(last.week, added.week);
  return [...(isPostponed ? earlier.slice(0, -1) : earlier), added, ...later];
}

/** In order. Blocks are wall-clock times, so a clock change is treated as in a series. */
export function scheduledSlots(day: Day, weeks: readonly DatedWeek[], timeZone: string): ScheduledSlot[] {
  const slots: ScheduledSlot[] = [];
  for (const {from, until, minutes, kindIds, online} of blocksOn(day, weeks)) {
    for (const slot of slotsOn(day, {startTime: from, endTime: until, minutes}, timeZone)) {
      const last = slots.at(-1);
      // A block that ends in the hour which the clock skips can run into the next.
      if (!last || endOf(last) <= slot.start) slots.push({...slot, kindIds, online});
    }
  }
  return slots;
}

/** Whether some minute of the visit lies in no block. What comes before the first week is not its matter. */
export function isOutside(visit: Timed, weeks: readonly DatedWeek[], timeZone: string): boolean {
  const day = dayOf(visit.start, timeZone);
  const blocks = blocksOn(day, weeks).map(({from, until}) => {
    const start = instantOf(day, from, timeZone);
    return {start, minutes: (instantOf(day, until, timeZone) - start) / MINUTE};
  });
  return weeks.some(({from}) => from <= day) && !covers(blocks, visit);
}

export interface SlotChanges<Slot> {
  remove: Slot[];
  /** Slots that the schedule has at the same time, with what it says of them now. */
  keep: [Slot, ScheduledSlot][];
  add: ScheduledSlot[];
}

/**
 * What makes the existing slots match the planned ones; both are in order. Only free slots that the schedule may touch
 * are removed. The others stay, and no slot is added across them.
 */
export function slotChanges<Slot extends Timed & {state: string}>(
  existing: readonly Slot[],
  planned: readonly ScheduledSlot[],
  mayTouch: (slot: Slot) => boolean,
): SlotChanges<Slot> {
  const byStart = new Map(planned.map(slot => [slot.start, slot]));
  const remove: Slot[] = [];
  const keep: [Slot, ScheduledSlot][] = [];
  const staying: Slot[] = [];
  for (const slot of existing) {
    const same = byStart.get(slot.start);
    const isPlanned = same?.minutes === slot.minutes;
    if (isPlanned && mayTouch(slot)) keep.push([slot, same]);
    (!isPlanned && mayTouch(slot) && slot.state === 'free' ? remove : staying).push(slot);
  }
  const blocked = new Set(overlapping(planned, staying));
  return {remove, keep, add: planned.filter(slot => !blocked.has(slot))};
}

/** Time that was only for deleted kinds is kept for the desk, so that it does not open to everyone unasked. */
export function withoutDeletedKinds<Time extends {kindIds: string[] | null; online: SlotOnline}>(
  time: Time,
  exists: (kindId: string) => boolean,
): Time {
  if (!time.kindIds || time.kindIds.every(exists)) return time;
  const kindIds = time.kindIds.filter(exists);
  return {...time, kindIds, online: kindIds.length > 0 ? time.online : 'never'};
}
