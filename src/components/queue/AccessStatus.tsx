import type {ReactElement} from 'react';
import type {QueueAccess} from '#common/domain/queue/hours';
import {useStaffWords} from '#common/i18n';
import {Status} from '#components/ui/Status';

/** Marks a queue that patients cannot join themselves. */
export function AccessStatus({access}: {access: QueueAccess}): ReactElement | null {
  const t = useStaffWords();
  if (access === 'walk_in') return null;
  return <Status icon={access === 'internal' ? 'eye-off' : 'calendar'} label={t(`queues.access.${access}`)} />;
}
