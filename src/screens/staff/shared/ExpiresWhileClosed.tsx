import type {ReactElement} from 'react';
import {useExpiresWhileClosed} from '#common/data/staff/deskInbox';
import {useStaffWords} from '#common/i18n';
import {useRecentTime} from '#components/chat/useRecentTime';
import {Status} from '#components/ui/Status';

/** Marks what nobody has dealt with, if it will be gone before the practice next opens. */
export function ExpiresWhileClosed({expiresAt}: {expiresAt: string}): ReactElement | null {
  const t = useStaffWords();
  const when = useRecentTime(expiresAt);
  return useExpiresWhileClosed()(expiresAt) ? <Status tone="warning" label={t('expiry.at', {when})} /> : null;
}
