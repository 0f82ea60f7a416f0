// Plays the rest of the queue many times over. Times here are minutes from the start of the current minute.
import {luck, NORMALS, RUNS, SHARES, TURNS} from './draws';
import {normalQuantile, normalTail, sum} from './maths';
import type {Pace} from './pace';
import type {Span} from './types';

export interface Doctor {
  /** `sinceMinutes` is negative while the called patient is still on the way. */
  visit: {sinceMinutes: number; persons: number; visits: number} | null;
  changeoverLeft: number;
  stalledMinutes: number;
  /** The others may have gone home; this one will be back. */
  sure: boolean;
}

export interface Party {
  persons: number;
  /** How many usual visits they take together. */
  visits: number;
  /** A booking goes next from this time on. */
  dueIn: number;
  /** If called before this, the doctor waits. */
  arrivesIn: number;
}

export interface Scene {
  /** Now, which is under a minute after 0. */
  start: number;
  pace: Pace;
  doctors: readonly Doctor[];
  waiting: readonly Party[];
  /** Those that have not checked in. */
  bookings: readonly Pick<Party, 'dueIn' | 'visits'>[];
  /** When no walk-in is called. */
  blocked: readonly Span[];
  /** Those among them that hold bookings up too. Opening hours do not: an appointment is seen outside them, or into a break. */
  pauses: readonly Span[];
}

const NO_SHOW_MINUTES = 1;
/** How long the queue's last doctor can be expected to stay away unannounced. */
const LONGEST_ABSENCE_MINUTES = 30;

const HORIZON_MINUTES = 3 * 24 * 60;
const NOT_CALLED = -1;

const sigmaOf = (spread: number): number => Math.sqrt(Math.log(1 + spread ** 2));

/** Log-normal values by rank. */
function lengths(mean: number, spread: number): Float64Array {
  const sigma = sigmaOf(spread);
  return NORMALS.map(z => mean * Math.exp(sigma * z - sigma ** 2 / 2));
}

/** The minutes that a visit still takes, by the share of such visits that are over sooner. */
function restOfVisit(
  {sinceMinutes, persons, visits}: NonNullable<Doctor['visit']>,
  pace: Pace,
): (share: number) => number {
  const sigma = sigmaOf(Math.hypot(pace.spread / Math.sqrt(persons), pace.doubt));
  const middle = visits * pace.visitMinutes * Math.exp((pace.doubt ** 2 - sigma ** 2) / 2);
  // Beyond the distribution's far end, a visit keeps the time to go that it had there.
  const since = Math.min(sinceMinutes, middle * Math.exp(2.5 * sigma));
  const stillGoing = since > 0 ? normalTail(Math.log(since / middle) / sigma) : 1;
  return share => Math.max(0, middle * Math.exp(-sigma * normalQuantile(stillGoing * (1 - share))) - since);
}

/** Minutes until the doctor's next call, by rank. */
function freeIn({visit, changeoverLeft, stalledMinutes, sure}: Doctor, pace: Pace): Float64Array {
  const rest = visit ? restOfVisit(visit, pace) : (share: number): number => 2 * share * changeoverLeft;
  // The longer somebody has been away, the longer they will stay away.
  const away = (share: number): number =>
    Math.min(sure ? LONGEST_ABSENCE_MINUTES : Infinity, (stalledMinutes * share) / (1 - share));
  return SHARES.map(share => Math.max(rest(share), away(share)));
}

const afterPause = (pauses: readonly Span[], time: number): number =>
  pauses.find(({from, until}) => from <= time && time < until)?.until ?? time;

/** For each waiting party, the whole minute at which it is called in each run. */
export function play({start, pace, doctors, waiting, bookings, blocked, pauses}: Scene): Int16Array[] {
  const [runs, turns] = [RUNS, TURNS];
  const {firstFree, visit, surprise} = luck();
  const visitLengths = lengths(pace.visitMinutes, pace.spread);
  const dayPaces = NORMALS.map(z => Math.exp(pace.doubt * z));
  const freeIns = doctors.map(doctor => freeIn(doctor, pace));
  const noShowBelow = pace.noShowRate * runs - 0.5;
  const interruptedAbove = (1 - Math.min(0.5, pace.interruptionRate)) * runs - 0.5;
  const due = [
    ...bookings.map(({dueIn, visits}) => ({dueIn, visits, place: -1})),
    ...waiting.map(({dueIn, visits}, place) => ({dueIn, visits, place})),
  ]
    .filter(({dueIn}) => dueIn < Infinity)
    .sort((a, b) => a.dueIn - b.dueIn);
  const persons = Uint8Array.from(waiting, party => party.persons);
  const visitsEach = Float64Array.from(waiting, party => party.visits / party.persons);
  const arrivals = Float64Array.from(waiting, party => party.arrivesIn);
  const calls = new Int16Array(waiting.length * runs).fill(NOT_CALLED);
  const free = new Float64Array(doctors.length);

  for (let run = 0; run < runs; run++) {
    const row = run * turns;
    const dayPace = dayPaces[run] ?? 1;
    for (let doctor = 0; doctor < free.length; doctor++) {
      free[doctor] = start + (freeIns[doctor]?.[firstFree[row + doctor] ?? 0] ?? 0);
    }
    let first = 0;
    let turn = 0;
    let nextDue = 0;
    let nextBlock = 0;
    while (first < persons.length) {
      let doctor = 0;
      for (let other = 1; other < free.length; other++) if ((free[other] ?? 0) < (free[doctor] ?? 0)) doctor = other;
      let time = free[doctor] ?? 0;
      while (nextBlock < blocked.length && (blocked[nextBlock]?.until ?? 0) <= time) nextBlock++;
      const block = nextBlock < blocked.length ? blocked[nextBlock] : undefined;
      const booking = nextDue < due.length ? due[nextDue] : undefined;
      if (block && block.from <= time) {
        time = Math.min(block.until, afterPause(pauses, Math.max(time, booking?.dueIn ?? Infinity)));
      }

      const chance = surprise[row + (turn & (turns - 1))] ?? 0;
      let place = time > start && chance > interruptedAbove ? -1 : first;
      let scale = 1;
      if (booking && booking.dueIn <= time) {
        nextDue++;
        scale = booking.visits;
        place = booking.place;
        if (place >= 0 && calls[place * runs + run] !== NOT_CALLED) continue;
      }
      if (place >= 0) {
        calls[place * runs + run] = Math.min(time + 0.5, HORIZON_MINUTES);
        time = Math.max(time, arrivals[place] ?? 0);
        scale = visitsEach[place] ?? 1;
      }

      let minutes = 0;
      for (let left = place >= 0 ? (persons[place] ?? 1) : 1; left > 0; left--) {
        minutes += scale * dayPace * (visitLengths[visit[row + (turn++ & (turns - 1))] ?? 0] ?? 0);
      }
      free[doctor] = time + (chance < noShowBelow ? NO_SHOW_MINUTES : minutes);
      while (first < persons.length && calls[first * runs + run] !== NOT_CALLED) first++;
    }
  }
  return waiting.map((_, place) => calls.subarray(place * runs, (place + 1) * runs));
}

const tally = new Uint8Array(HORIZON_MINUTES + 1);

/** The minutes by which these rising shares of the runs have called. Counting is ten times faster than sorting. */
export function minutesAt(calls: Int16Array, shares: readonly number[]): number[] {
  let least = HORIZON_MINUTES;
  let most = 0;
  for (let run = 0; run < calls.length; run++) {
    const minute = calls[run] ?? 0;
    tally[minute] = (tally[minute] ?? 0) + 1;
    least = Math.min(least, minute);
    most = Math.max(most, minute);
  }
  let minute = least - 1;
  let called = 0;
  const minutes = shares.map(share => {
    while (called <= share * calls.length) called += tally[++minute] ?? 0;
    return minute;
  });
  tally.fill(0, least, most + 1);
  return minutes;
}

/** The mean minute of the earliest `share` of the runs, rounded up. It is steadier than any one of these few runs. */
export function meanOfEarliest(calls: Int16Array, share: number): number {
  const runs = share * calls.length;
  const shares: number[] = [];
  for (let rank = 0; rank < runs; rank++) shares.push(rank / calls.length);
  const minutes = minutesAt(calls, shares);
  const first = minutes[0] ?? 0;
  return first + Math.ceil(sum(minutes.map((minute, rank) => (minute - first) * Math.min(1, runs - rank))) / runs);
}
