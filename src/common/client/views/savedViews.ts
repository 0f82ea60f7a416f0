import {RETENTION, type Instant} from '#common/domain/time';
import {storage} from '#common/platform/storage';
import {serverNow, useConnection} from '../connection';
import {onIdentityEnd} from '../identity';
import {forgetExpired, queryClient} from './cache';
import {confirmedAt} from './freshness';
import type {Snapshot} from './snapshot';

interface SavedViews {
  lastContact: Instant | null;
  clockOffset: number;
  views: {address: string; view: unknown; rev?: number; savedAt: Instant}[];
}

const KEY = 'views';
const SAVE_AFTER = 200;

/** A view goes after a day, unless its records say themselves when they go, as bookings do. */
const isKept = (view: unknown, savedAt: Instant): boolean =>
  serverNow() - savedAt < RETENTION || JSON.stringify(view).includes('"expiresAt":');

/** Only patients' views are written to disk, never staff's. */
function saveViews(): Promise<void> {
  const {lastContact, clockOffset} = useConnection.getState();
  const views: SavedViews['views'] = [];
  for (const query of queryClient.getQueryCache().findAll({queryKey: ['patient']})) {
    const {view, rev} = (query.state.data as Snapshot | undefined) ?? {};
    const savedAt = confirmedAt(query);
    if (view === undefined || query.meta?.memoryOnly) continue;
    if (isKept(view, savedAt)) views.push({address: String(query.queryKey[1]), view, rev, savedAt});
    else if (!query.isActive()) queryClient.getQueryCache().remove(query);
  }
  return storage.setItem(KEY, JSON.stringify({lastContact, clockOffset, views} satisfies SavedViews));
}

export async function loadViews(): Promise<void> {
  const {views = [], ...connection} = JSON.parse((await storage.getItem(KEY)) ?? '{}') as Partial<SavedViews>;
  useConnection.setState(connection);
  for (const {address, view, rev, savedAt} of views.filter(saved => isKept(saved.view, saved.savedAt))) {
    const updatedAt = savedAt - (connection.clockOffset ?? 0);
    queryClient.setQueryData<Snapshot>(['patient', address], {view, rev, askedAt: 0, receivedAt: 0}, {updatedAt});
  }
  forgetExpired();
}

// Another tab may have saved them again just before it heard of the erasure.
onIdentityEnd('patient', () => void storage.removeItem(KEY).catch(() => {}));

export function keepSavingViews(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({type, query}) => {
    if (query.queryKey[0] !== 'patient' || (type !== 'updated' && type !== 'removed')) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      // A full or blocked storage costs only the offline view.
      saveViews().catch(() => {});
    }, SAVE_AFTER);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
