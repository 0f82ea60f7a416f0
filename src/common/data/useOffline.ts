import {isOnline, useConnection} from '#common/client/connection';
import {useStaleSince} from '#common/client/views/freshness';
import {useWords} from '#common/i18n';
import {useTimes} from './useTimes';

/** Undefined while online. `reason` is for a button's `disabledReason`. */
export function useOffline(): {reason: string} | undefined {
  const online = useConnection(isOnline);
  const t = useWords();
  return online ? undefined : {reason: t('common.needsConnection')};
}

/** Undefined while all that is shown is current. `since` is when it last was, as hh:mm in practice time. For `OfflineBanner`. */
export function useStale(): {offline: boolean; since: string | undefined} | undefined {
  const lastContact = useConnection(connection => (isOnline(connection) ? 'online' : connection.lastContact));
  const staleSince = useStaleSince();
  const {time} = useTimes();
  const offline = lastContact !== 'online';
  const since = staleSince ?? (offline ? lastContact : null);
  return offline || since !== null ? {offline, since: since === null ? undefined : time(since)} : undefined;
}
