import type {ReactElement} from 'react';
import {unansweredRoutes} from '#common/contract/unanswered';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import type {SentKind} from '#common/domain/requests/expiry';
import {useStaffWords, useWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';

/** How many requests of a kind expired before anyone dealt with them, until staff have taken note. */
export function UnansweredNotice({kind}: {kind: SentKind}): ReactElement | null {
  const t = useStaffWords();
  const words = useWords();
  const {day} = useTimes();
  const acknowledge = useAction('staff', unansweredRoutes.acknowledge);
  const unanswered = useView('staff', unansweredRoutes.list, {}).data?.items.find(item => item.kind === kind);
  if (!unanswered) return null;
  const {count, since} = unanswered;
  const title =
    kind === 'message' || kind === 'form'
      ? t(`expiry.unanswered.${kind}`, {count})
      : t('expiry.unanswered.request', {count, kind: words(`requests.kinds.${kind}`)});
  return (
    <Notice tone="warning" title={title} text={t('expiry.since', {day: day(since)})}>
      <NoticeButtons>
        <Button
          small
          variant="secondary"
          label={t('expiry.noted')}
          busy={acknowledge.busy}
          onPress={() => void acknowledge.run({body: {kind, count}})}
        />
      </NoticeButtons>
    </Notice>
  );
}
