import type {ReactElement} from 'react';
import type {Receipt} from '#common/data/patient/localRecords';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {NoticeButtons} from '#components/ui/NoticeButtons';

interface Props {
  receipt: Receipt;
  onDismiss: () => void;
  /** Leads to the screen where it can be sent again. */
  onSendAgain?: () => void;
}

/** What is left of a request after its 24 hours: "Expired, please send again", or its last status. */
export function ExpiredNotice({receipt: {kind, status, sentAt}, onDismiss, onSendAgain}: Props): ReactElement {
  const t = useWords();
  const {dayAndTime} = useTimes();
  const lost = status === 'open' || status === 'unsent';
  const what = t(`expiry.sent.${kind}`, {when: dayAndTime(sentAt)});
  return (
    <Notice
      silent
      tone={lost ? 'warning' : 'neutral'}
      icon="clock"
      title={lost ? t('expiry.expired') : t('expiry.lastStatus', {status: t(`expiry.status.${status}`)})}
      text={`${what} ${t(lost ? `expiry.lost.${status}` : 'expiry.deleted')}`}
    >
      <NoticeButtons>
        {lost && onSendAgain && (
          <Button small variant="secondary" label={t('expiry.sendAgain')} onPress={onSendAgain} />
        )}
        <Button small variant="secondary" label={t('common.dismiss')} onPress={onDismiss} />
      </NoticeButtons>
    </Notice>
  );
}
