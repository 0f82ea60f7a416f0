// The forecast plays the queue forward RUNS times. Its luck is dealt once, here, so equal input gives equal output.
import {normalQuantile} from './maths';

export const RUNS = 128;
/** A power of two. Turns beyond it meet the same luck again. */
export const TURNS = 256;

/** Evenly spaced shares of 1, and the normal distribution's values at them. Luck is a rank in these. */
export const SHARES = Float64Array.from({length: RUNS}, (_, rank) => (rank + 0.5) / RUNS);
export const NORMALS = SHARES.map(normalQuantile);

let state = 1;
const nextShare = (): number => (state = (state * 48271) % 2147483647) / 2147483647;

function shuffled(): number[] {
  const keys = Array.from({length: RUNS}, nextShare);
  return keys.map((_, rank) => rank).sort((a, b) => (keys[a] ?? 0) - (keys[b] ?? 0));
}

/**
 * A rank for each run and turn, at `run * TURNS + turn`; each turn deals every rank once. Of a few shuffles, it takes
 * the one least related to the luck so far, which makes these few runs as steady as many more.
 */
function deal(luckSoFar: Float64Array, turns: number): Uint8Array {
  const ranks = new Uint8Array(RUNS * TURNS);
  const relation = (deck: number[]): number =>
    Math.abs(deck.reduce((total, rank, run) => total + (NORMALS[rank] ?? 0) * (luckSoFar[run] ?? 0), 0));
  for (let turn = 0; turn < turns; turn++) {
    const decks = Array.from({length: turn < 32 ? 8 : 1}, shuffled);
    const deck = decks.reduce((best, other) => (relation(other) < relation(best) ? other : best));
    deck.forEach((rank, run) => {
      ranks[run * TURNS + turn] = rank;
      luckSoFar[run] = (luckSoFar[run] ?? 0) + (NORMALS[rank] ?? 0);
    });
  }
  return ranks;
}

interface Luck {
  /** By doctor instead of by turn. The day's pace has the run's own number as its rank. */
  firstFree: Uint8Array;
  visit: Uint8Array;
  /** Low ranks are no-shows, high ranks interruptions. */
  surprise: Uint8Array;
}

let dealt: Luck | undefined;

/** Dealt on first use, so that an app that only imports the arrival rules never pays for it. */
export function luck(): Luck {
  return (dealt ??= {
    firstFree: deal(NORMALS.slice(), 64),
    visit: deal(NORMALS.slice(), TURNS),
    surprise: deal(NORMALS.slice(), TURNS),
  });
}
