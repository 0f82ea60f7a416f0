import type {ReactElement} from 'react';
import {deliveryRoutes} from '#common/contract/requests';
import {sumOf, useInboxSummary} from '#common/data/staff/deskInbox';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {INBOX_KINDS, type InboxKind} from '#common/domain/requests/kinds';
import {useStaffWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';
import {OnlineButton} from '#screens/OnlineButton';
import {UnansweredNotice} from '../UnansweredNotice';

/** What has expired, what is about to, and what waits sealed for the next opening. */
export function InboxNotices({onlyKind}: {onlyKind?: InboxKind}): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const summary = useInboxSummary();
  const expiring = sumOf(summary, onlyKind, kind => kind.expiring);
  // Of every kind, since they are opened together.
  const count = sumOf(summary, undefined, kind => kind.held);
  const day = summary?.deliverAt && times.moment(summary.deliverAt).format('dddd');

  async function openNow(): Promise<void> {
    const question = {title: t('inbox.openNowTitle'), body: t('inbox.openNowBody'), confirmLabel: t('inbox.openNow')};
    if (await confirm(question)) await act('staff', deliveryRoutes.deliverNow, {});
  }

  return (
    <>
      {(onlyKind ? [onlyKind] : INBOX_KINDS).map(kind => (
        <UnansweredNotice key={kind} kind={kind} />
      ))}
      {expiring > 0 && (
        <Notice silent tone="warning" title={t('expiry.soon', {count: expiring})} text={t('expiry.soonHint')} />
      )}
      {count > 0 && (
        <Notice icon="moon" title={day ? t('inbox.held', {count, day}) : t('inbox.heldForStaff', {count})}>
          <NoticeButtons>
            <OnlineButton small variant="secondary" label={t('inbox.openNow')} onPress={() => void openNow()} />
          </NoticeButtons>
        </Notice>
      )}
    </>
  );
}
