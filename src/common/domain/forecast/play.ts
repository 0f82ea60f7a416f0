// Plays the rest of the queue many times over. Times here are minutes from the forecast's start.
import {NORMALS, rankIn, RUNS, SHARES} from './draws';
import {normalQuantile, normalTail} from './maths';
import type {Pace} from './pace';
import type {Span} from './types';

export type Doctor =
  | {busy: true; sinceMinutes: number; persons: number}
  | {busy: false; changeoverLeft: number; stalledMinutes: number; sure: boolean};

export interface Party {
  persons: number;
  /** A booking goes next from this time on. */
  dueIn: number;
}

export interface Scene {
  pace: Pace;
  doctors: readonly Doctor[];
  waiting: readonly Party[];
  /** When the bookings that have not checked in are due. */
  bookings: readonly number[];
  blocked: readonly Span[];
}

const NO_SHOW_MINUTES = 1;
/** How long the queue's last doctor can be expected to stay away unannounced. */
const LONGEST_ABSENCE_MINUTES = 30;

const sigmaOf = (spread: number): number => Math.sqrt(Math.log(1 + spread ** 2));

/** Log-normal values by rank. */
function lengths(mean: number, spread: number): Float64Array {
  const sigma = sigmaOf(spread);
  return NORMALS.map(z => mean * Math.exp(sigma * z - sigma ** 2 / 2));
}

/** Minutes until the doctor's next call, by rank. */
function freeIn(doctor: Doctor, pace: Pace): Float64Array {
  if (!doctor.busy) {
    // The longer somebody has been away, the longer they will stay away.
    const longest = doctor.sure ? LONGEST_ABSENCE_MINUTES : Infinity;
    return SHARES.map(
      share => doctor.changeoverLeft * 2 * share + Math.min(longest, (doctor.stalledMinutes * share) / (1 - share)),
    );
  }
  const sigma = sigmaOf(Math.hypot(pace.spread / Math.sqrt(doctor.persons), pace.doubt));
  const middle = doctor.persons * pace.visitMinutes * Math.exp(-(sigma ** 2) / 2);
  // Beyond the distribution's far end, a visit keeps the time to go that it had there.
  const since = Math.min(doctor.sinceMinutes, middle * Math.exp(2.5 * sigma));
  const stillGoing = normalTail(Math.log(since / middle) / sigma);
  return SHARES.map(share => Math.max(0, middle * Math.exp(-sigma * normalQuantile(stillGoing * (1 - share))) - since));
}

/** For each waiting party, RUNS times at which it is called, side by side. */
export function play({pace, doctors, waiting, bookings, blocked}: Scene): Float32Array {
  const visitLengths = lengths(pace.visitMinutes, pace.spread);
  const dayPaces = lengths(1, pace.doubt);
  const firstFree = doctors.map(doctor => freeIn(doctor, pace));
  const noShowRanks = pace.noShowRate * RUNS - 0.5;
  const urgentRanks = pace.urgentRate * RUNS - 0.5;
  const due = [...bookings.map(dueIn => ({dueIn, place: -1})), ...waiting.map(({dueIn}, place) => ({dueIn, place}))]
    .filter(({dueIn}) => dueIn < Infinity)
    .sort((a, b) => a.dueIn - b.dueIn);
  const persons = Uint8Array.from(waiting, party => party.persons);
  const calls = new Float32Array(waiting.length * RUNS).fill(-1);
  const free = new Float64Array(doctors.length);

  for (let run = 0; run < RUNS; run++) {
    const dayPace = dayPaces[rankIn(run, 0)] ?? 1;
    for (let doctor = 0; doctor < free.length; doctor++)
      free[doctor] = firstFree[doctor]?.[rankIn(run, 1 + doctor)] ?? 0;
    let nextDue = 0;
    let nextBlock = 0;
    let first = 0;
    for (let deck = 20; first < persons.length; deck += 3) {
      let doctor = 0;
      for (let other = 1; other < free.length; other++) if ((free[other] ?? 0) < (free[doctor] ?? 0)) doctor = other;
      let time = free[doctor] ?? 0;
      while (nextBlock < blocked.length && (blocked[nextBlock]?.until ?? 0) <= time) nextBlock++;
      const block = nextBlock < blocked.length ? blocked[nextBlock] : undefined;
      if (block && block.from <= time) time = block.until;

      let place = first;
      const booking = nextDue < due.length ? due[nextDue] : undefined;
      if (booking && booking.dueIn <= time) {
        place = booking.place;
        nextDue++;
        if (place >= 0 && (calls[place * RUNS + run] ?? 0) >= 0) continue;
      } else if (time > 0 && rankIn(run, deck + 1) < urgentRanks) place = -1;

      if (place >= 0) calls[place * RUNS + run] = time;
      if (rankIn(run, deck + 2) < noShowRanks) time += NO_SHOW_MINUTES;
      else {
        const count = place >= 0 ? (persons[place] ?? 1) : 1;
        for (let person = 0; person < count; person++)
          time += dayPace * (visitLengths[rankIn(run, deck + 100 * person)] ?? 0);
      }
      free[doctor] = time;
      while (first < persons.length && (calls[first * RUNS + run] ?? 0) >= 0) first++;
    }
  }
  return calls;
}
