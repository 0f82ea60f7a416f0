import {hashKey, type Query} from '@tanstack/react-query';
import {create} from 'zustand';
import {SECOND, type Instant} from '#common/domain/time';
import {ApiProblem} from '../ApiProblem';
import {useConnection} from '../connection';
import {queryClient, type ViewKey} from './cache';
import type {Snapshot} from './snapshot';

/** A quiet socket is pinged after 10 seconds, which leaves its answer 3. */
const STALE_AFTER = 13 * SECOND;
/** A healthy server confirms a stored view within this time, and the banner would only flash. */
const GRACE = 300;

/** When the stalest view on screen was last right, by the server's clock. Null while all are current. */
export const useStaleSince = create<Instant | null>(() => null);

const cache = queryClient.getQueryCache();
/** By this device's clock. A view from disk has none. */
const confirmations = new WeakMap<Query, {at: number; inDoubt?: boolean}>();

/** By the server's clock. */
export const confirmedAt = (query: Query): Instant =>
  (confirmations.get(query)?.at ?? query.state.dataUpdatedAt) + useConnection.getState().clockOffset;

export function isStale(query: Query): boolean {
  if ((query.state.data as Snapshot | undefined)?.view === undefined) return false;
  const {at = 0, inDoubt} = confirmations.get(query) ?? {inDoubt: true};
  return inDoubt ?? (query.meta?.live === true && Date.now() - at > STALE_AFTER);
}

function note(query: Query | undefined, current: boolean): void {
  const before = query && confirmations.get(query);
  if (before && !current) before.inDoubt = true;
  if (query && current) confirmations.set(query, {at: Date.now()});
}

cache.subscribe(event => {
  if (event.type !== 'updated') return;
  const {query, action} = event;
  if (action.type === 'success') note(query, (query.state.data as Snapshot).receivedAt > 0);
  if (action.type === 'error' && action.error instanceof ApiProblem) note(query, false);
});

let look = (): void => {};

/** The socket reports that a view is still current, or that it can no longer tell. */
export function noteFreshness(queryKey: ViewKey, current: boolean): void {
  note(cache.get(hashKey(queryKey)), current);
  look();
}

/** Keeps `useStaleSince` right. `onStale` is one chance to have the views confirmed first. Returns the way to stop. */
export function watchFreshness(onStale: () => void): () => void {
  let grace: ReturnType<typeof setTimeout> | undefined;
  let isDue = false;
  const staleSince = (): Instant | null => {
    const stale = cache.findAll({type: 'active', predicate: isStale});
    return stale.length > 0 ? Math.min(...stale.map(confirmedAt)) : null;
  };
  function check(graceIsOver = false): void {
    isDue = false;
    const since = staleSince();
    if (since === null || graceIsOver || useStaleSince.getState() !== null) {
      clearTimeout(grace);
      grace = undefined;
      useStaleSince.setState(since);
    } else if (!grace) {
      grace = setTimeout(() => check(true), GRACE);
      onStale();
    }
  }
  // The cache also reports while React draws, and many changes at a time.
  look = () => {
    if (!isDue) queueMicrotask(check);
    isDue = true;
  };
  const timer = setInterval(look, SECOND);
  const unsubscribe = cache.subscribe(look);
  look();
  return () => {
    look = () => {};
    clearInterval(timer);
    clearTimeout(grace);
    unsubscribe();
  };
}
