// The owner's statistics. Only sums are kept, so that they can outlive the tickets they were counted from.
import {daysBetween} from '../booking/calendar';
import {DEFAULT_TRAVEL_MINUTES, type ForecastTicket} from '../forecast';
import {MINUTE, wallTimeOf, weekdayOf, type Day, type Instant} from '../time';

export const NO_COUNTS = {
  /** Persons who went in. A call alone does not count: it may stay unanswered. */
  seen: 0,
  noShows: 0,
  /** Persons who left, or were sent home, before their call. */
  left: 0,
  /** The minutes that those seen waited, all together, and how many of these they spent at home. */
  waitMinutes: 0,
  homeMinutes: 0,
  /** Calls for which a window had been forecast on joining, and those that fell inside it. */
  windows: 0,
  windowsHeld: 0,
};

export type Counts = typeof NO_COUNTS;
/** By the hour, in practice time, in which the wait began. */
export type HourCounts = Counts & {hour: number};
export type CountedTicket = ForecastTicket & {promisedFrom: Instant | null; promisedUntil: Instant | null};

const COUNTED = Object.keys(NO_COUNTS) as (keyof Counts)[];

function addTo(sums: Counts, counts: Counts): Counts {
  for (const key of COUNTED) sums[key] += counts[key];
  return sums;
}

export const total = (all: readonly Counts[]): Counts => all.reduce(addTo, {...NO_COUNTS});

/** The totals of the counts that share a key, in the order in which the keys first come. */
export function totalsBy<Item extends Counts, Key>(all: readonly Item[], keyOf: (item: Item) => Key): [Key, Counts][] {
  const totals = new Map<Key, Counts>();
  for (const item of all) {
    const key = keyOf(item);
    totals.set(key, addTo(totals.get(key) ?? {...NO_COUNTS}, item));
  }
  return [...totals];
}

export const totalsByHour = (all: readonly HourCounts[]): HourCounts[] =>
  totalsBy(all, ({hour}) => hour)
    .map(([hour, counts]) => ({hour, ...counts}))
    .sort((a, b) => a.hour - b.hour);

/** Nobody waits for an appointment before its time. */
const waitBegan = ({createdAt, bookedFor}: CountedTicket): Instant => Math.max(createdAt, bookedFor ?? 0);

/** The journey does not count: they would have made it anyway. */
function leftHomeAt({arrivedAt, setOffAt, alertedAt, travelMinutes}: CountedTicket): Instant {
  if (setOffAt !== null) return setOffAt;
  if (arrivedAt === null) return alertedAt ?? 0;
  // "Here" may be said long after arriving, so an earlier alert counts instead.
  return Math.min(alertedAt ?? Infinity, arrivedAt - (travelMinutes ?? DEFAULT_TRAVEL_MINUTES) * MINUTE);
}

function countsOf(ticket: CountedTicket): Counts | null {
  const {state, persons, calledAt, promisedFrom, promisedUntil} = ticket;
  if (state === 'no_show') return {...NO_COUNTS, noShows: persons};
  if (state === 'left') return {...NO_COUNTS, left: persons};
  if (state === 'waiting' || state === 'called' || calledAt === null) return null;
  const minutesUntil = (end: Instant): number => persons * Math.max(0, Math.round((end - waitBegan(ticket)) / MINUTE));
  const promised = promisedFrom !== null && promisedUntil !== null;
  return {
    ...NO_COUNTS,
    seen: persons,
    waitMinutes: minutesUntil(calledAt),
    homeMinutes: minutesUntil(Math.min(calledAt, leftHomeAt(ticket))),
    windows: Number(promised),
    // Patients read the window in whole minutes, so a call at 10:55:30 is within "to 10:55".
    windowsHeld: Number(
      promised && promisedFrom - (promisedFrom % MINUTE) <= calledAt && calledAt < promisedUntil + MINUTE,
    ),
  };
}

export function countByHour(tickets: readonly CountedTicket[], timeZone: string): HourCounts[] {
  const counted = tickets.flatMap(ticket => {
    const counts = countsOf(ticket);
    return counts ? [{...counts, hour: Number(wallTimeOf(waitBegan(ticket), timeZone).slice(0, 2))}] : [];
  });
  return totalsByHour(counted);
}

export interface Summary {
  total: Counts;
  /** Every day of the period, quiet ones too. */
  days: (Counts & {day: Day})[];
  /** Only the hours in which somebody was seen. */
  hours: (HourCounts & {weekday: number})[];
}

export function summarise(counted: readonly {day: Day; hours: HourCounts[]}[], from: Day, until: Day): Summary {
  const all = counted.flatMap(({day, hours}) => {
    const weekday = weekdayOf(day);
    return hours.map(counts => ({day, weekday, ...counts}));
  });
  const byDay = new Map(totalsBy(all, ({day}) => day));
  const days = daysBetween(from, until).map(day => ({day, ...(byDay.get(day) ?? NO_COUNTS)}));
  const hours = totalsBy(all, ({weekday, hour}) => weekday * 24 + hour)
    .filter(([, {seen}]) => seen > 0)
    .sort(([a], [b]) => a - b)
    .map(([hourOfWeek, counts]) => ({weekday: Math.floor(hourOfWeek / 24), hour: hourOfWeek % 24, ...counts}));
  return {total: total(days), days, hours};
}

/** Null where there is nothing to divide by, which is not the same as 0. */
const ratio = (part: number, whole: number): number | null => (whole > 0 ? part / whole : null);

export const meanWait = ({waitMinutes, seen}: Counts): number | null => ratio(waitMinutes, seen);
export const noShowShare = ({noShows, seen}: Counts): number | null => ratio(noShows, seen + noShows);
export const heldShare = ({windowsHeld, windows}: Counts): number | null => ratio(windowsHeld, windows);
export const homeShare = ({homeMinutes, waitMinutes}: Counts): number | null => ratio(homeMinutes, waitMinutes);
