import type {ReactElement} from 'react';
import {unansweredRoutes} from '#common/contract/unanswered';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import type {RequestKind} from '#common/domain/requests/expiry';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';

/** How many requests of a kind expired before anyone dealt with them, until staff have taken note. */
export function UnansweredNotice({kind}: {kind: RequestKind}): ReactElement | null {
  const t = useStaffWords();
  const {day} = useTimes();
  const acknowledge = useAction('staff', unansweredRoutes.acknowledge);
  const unanswered = useView('staff', unansweredRoutes.list, {}).data?.items.find(item => item.kind === kind);
  if (!unanswered) return null;
  const {count, since} = unanswered;
  return (
    <Notice tone="warning" title={t(`expiry.unanswered.${kind}`, {count})} text={t('expiry.since', {day: day(since)})}>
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
