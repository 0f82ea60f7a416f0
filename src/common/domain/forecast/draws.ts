// The forecast plays the queue forward RUNS times. Its luck is dealt once, here, so equal input gives equal output.
import {normalQuantile} from './maths';

export const RUNS = 256;
const DECKS = 509;

/** Evenly spaced shares of 1, and the normal distribution's values at them. */
export const SHARES = Float64Array.from({length: RUNS}, (_, rank) => (rank + 0.5) / RUNS);
export const NORMALS = SHARES.map(normalQuantile);

let state = 1;
const nextShare = (): number => (state = (state * 48271) % 2147483647) / 2147483647;

/** Every rank once. The second half mirrors the first, so that each lucky run has an unlucky twin. */
function shuffledDeck(): Uint8Array {
  const deck = new Uint8Array(RUNS);
  for (let card = 0; card < RUNS / 2; card++) {
    const place = Math.floor(nextShare() * (card + 1));
    deck[card] = deck[place] ?? 0;
    deck[place] = nextShare() < 0.5 ? card : RUNS - 1 - card;
  }
  for (let run = 0; run < RUNS / 2; run++) deck[RUNS - 1 - run] = RUNS - 1 - (deck[run] ?? 0);
  return deck;
}

const decks = new Uint8Array(DECKS * RUNS);
for (let deck = 0; deck < DECKS; deck++) decks.set(shuffledDeck(), deck * RUNS);

/** The rank that the `deck`th random event has in this run. */
export const rankIn = (run: number, deck: number): number => decks[(deck % DECKS) * RUNS + run] ?? 0;
