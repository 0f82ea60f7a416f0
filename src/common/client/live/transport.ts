import type {ApiProblem} from '../ApiProblem';

/** A whole view, the server's refusal to give it, or only a signal that it has changed and must be fetched. */
export type Update = {rev: number; view: unknown} | {problem: ApiProblem} | {changed: true};

/** `fresh` marks a view that the server built after this subscription reached it. */
export type Listener = (update: Update, fresh?: {askedAt: number}) => void;

export interface Transport {
  /** Returns the way to unsubscribe. */
  subscribe(topic: string, listener: Listener): () => void;
  /** While false, screens poll. */
  readonly connected: boolean;
  /** Checks the connection, which may have died while the network was away or the app was in the background. */
  wake(): void;
  close(): void;
}

let moment = 0;

/** A counter that orders requests and answers on this device, since its clock may jump. */
export const nextMoment = (): number => ++moment;

/** Doubles with each failure, and is spread out, so that a restarted server is not met by everybody at once. */
export const backoff = (failures: number, first: number, longest: number): number =>
  Math.min(first * 2 ** failures, longest) * (0.5 + Math.random() / 2);
