import {notifyManager, QueryClient} from '@tanstack/react-query';
import {shallow} from 'zustand/shallow';
import {MINUTE} from '#common/domain/time';
import {ApiProblem} from '../ApiProblem';
import {serverNow} from '../connection';
import type {Identity} from '../identity';
import {nextMoment, type Update} from '../live/transport';
import {newer, withoutExpired, type Shown, type Snapshot} from './snapshot';

export type ViewKey = [identity: Identity, address: string];

// A timer, the default, is slowed to a crawl in a background tab, which is where a call arrives.
notifyManager.setScheduler(queueMicrotask);

/**
 * Every write to the cache passes this hook, so a slow GET can no more replace a newer view than a live update can.
 * So does what a screen selects: a view that comes again unchanged draws nothing.
 */
function kept(held: unknown, incoming: Snapshot | Shown): unknown {
  if ('receivedAt' in incoming) return newer(held as Snapshot | undefined, incoming);
  return shallow(held, incoming) ? held : incoming;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnWindowFocus: false,
      gcTime: 10 * MINUTE,
      structuralSharing: (held, incoming) => kept(held, incoming as Snapshot | Shown),
    },
  },
});
// Patients' views stay for the offline screens; `forgetExpired` ends them.
queryClient.setQueryDefaults(['patient'], {gcTime: Infinity});

/** An invalidation during a first fetch would be lost, hence the cancel. */
export async function refetch(filters: Parameters<QueryClient['invalidateQueries']>[0]): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** How socket messages, Firestore snapshots, pushes and the answers to writes all reach the cache. */
export function applyUpdate(key: ViewKey, update: Update, askedAt = 0): void {
  if ('changed' in update) return void refetch({queryKey: key});
  const content = 'problem' in update ? {problem: update.problem} : {view: update.view, rev: update.rev};
  queryClient.setQueryData<Snapshot>(key, {...content, askedAt, receivedAt: nextMoment()});
}

/** What has expired goes from the screen and from memory, offline too. */
export function forgetExpired(): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const held = query.state.data as Snapshot | undefined;
    const view = withoutExpired(held?.view, serverNow());
    if (!held || view === held.view) continue;
    const content = view === undefined ? {problem: new ApiProblem(404, {code: 'not_found'})} : {view};
    query.setState({data: {...held, view: undefined, ...content}});
  }
}
