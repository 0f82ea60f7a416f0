import {nextStartOf, opensWithinRetention} from '#common/domain/queue/hours';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {usePractice} from '../practice';
import {useNow, useTimes} from '../useTimes';

export interface Retention {
  /** Set where the practice will not open before something sent now is deleted. */
  warning: string | undefined;
  /** Call it before sending. Where there is a warning it asks, and false means "keep it as a draft". */
  maySend: () => Promise<boolean>;
}

export function useRetention(): Retention {
  const t = useWords();
  const {dayAndTime} = useTimes();
  const {queues} = usePractice();
  const staysClosed = opensWithinRetention(queues, useNow(MINUTE)) === false;
  const opensAt = nextStartOf(queues);
  const closed = opensAt ? t('expiry.closedUntil', {when: dayAndTime(opensAt)}) : t('expiry.closed');
  const warning = staysClosed ? `${closed} ${t('expiry.deletedUnread')}` : undefined;

  async function maySend(): Promise<boolean> {
    if (!warning) return true;
    const send = await confirm({
      title: t('expiry.ask'),
      body: warning,
      confirmLabel: t('expiry.sendAnyway'),
      cancelLabel: t('expiry.keepDraft'),
    });
    if (!send) toast(t('expiry.draftKept'));
    return send;
  }
  return {warning, maySend};
}
