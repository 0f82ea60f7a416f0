import {isOnline} from '#common/client/connection';
import {dropExpiredLocalRecords, useLocalRecords} from './localRecords';

/** Drops what has expired and sends what waits, on whichever screen the patient is. */
export function syncLocalRecords(): void {
  dropExpiredLocalRecords();
  if (useLocalRecords.getState().unsent.length === 0 || !isOnline()) return;
  // Loaded only when needed, to keep the first page small. If that fails, the next round tries again.
  import('./chatOutbox').then(({sendUnsent}) => sendUnsent()).catch(() => {});
}
