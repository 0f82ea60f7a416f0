import type {ApiProblem} from '../ApiProblem';

/** A whole view, the refusal of it, or only the word that it has changed and must be fetched. */
export type Update = {rev: number; view: unknown} | {problem: ApiProblem} | {changed: true};

/** `fresh` marks a view that the server built after this subscription reached it. */
export type Listener = (update: Update, fresh?: {askedAt: number}) => void;

export interface Transport {
  /** Returns the way to unsubscribe. */
  subscribe(topic: string, listener: Listener): () => void;
  /** While false, screens poll. */
  readonly connected: boolean;
  /** The network is back, or the app is in front again: what is held may be dead. */
  wake(): void;
  close(): void;
}

let moment = 0;

/** Orders what happens on this device, whatever its clock does. */
export const nextMoment = (): number => ++moment;

/** Doubles with each failure, and is spread out, so that a restarted server is not met by everybody at once. */
export const backoff = (failures: number, first: number, longest: number): number =>
  Math.min(first * 2 ** failures, longest) * (0.5 + Math.random() / 2);
