import {useEffect, useRef} from 'react';
import {chatRoutes} from '#common/contract/chat';
import {submissionRoutes} from '#common/contract/forms';
import {prescriptionRoutes} from '#common/contract/prescriptions';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useStaffWords} from '#common/i18n';
import {tellScreenReader, chime, keepSoundReady} from '#common/platform/attention';
import {useView} from '../useView';

/** Sounds once for items that were not there before. Those in the first view are not new. */
function useChimeOnNew(items: readonly {id: string}[] | undefined, announcement: string): void {
  const known = useRef<Set<string>>(undefined);
  useEffect(keepSoundReady, []);
  useEffect(() => {
    if (!items) return;
    const ids = items.map(({id}) => id);
    const before = known.current;
    known.current = new Set(ids);
    if (!before || ids.every(id => before.has(id))) return;
    chime('message');
    tellScreenReader(announcement);
  }, [items, announcement]);
}

export function useUnreadMessages(): number {
  const t = useStaffWords();
  const threads = useView('staff', chatRoutes.threads, {}).data?.items;
  const fromPatients = threads?.flatMap(({last}) => (last?.from === 'patient' ? last : []));
  useChimeOnNew(fromPatients, t('chat.arrived'));
  return threads?.reduce((sum, thread) => sum + thread.unread, 0) ?? 0;
}

export function useOpenPrescriptions(): number {
  const t = useStaffWords();
  const requests = useView('staff', prescriptionRoutes.list, {}).data?.items;
  useChimeOnNew(requests, t('prescriptions.arrived'));
  return requests?.filter(request => statusOf(request) === 'open').length ?? 0;
}

export function useUnreadForms(): number {
  const t = useStaffWords();
  const sent = useView('staff', submissionRoutes.inbox, {}).data?.items;
  useChimeOnNew(sent, t('forms.arrived'));
  return sent?.filter(submission => !submission.read).length ?? 0;
}
