import {isOnline, useConnection} from '../api/connection';
import {useWords} from '../i18n';
import {useTimes} from './useTimes';

/** Undefined while online. `since` is for `OfflineBanner`, `reason` for a button's `disabledReason`. */
export function useOffline(): {since: string | undefined; reason: string} | undefined {
  const lastContact = useConnection(connection => (isOnline(connection) ? 'online' : connection.lastContact));
  const t = useWords();
  const {time} = useTimes();
  if (lastContact === 'online') return undefined;
  return {since: lastContact === null ? undefined : time(lastContact), reason: t('common.needsConnection')};
}
