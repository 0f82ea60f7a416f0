import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {fileIdsIn} from '#common/data/patient/fileIds';
import type {SentCopy} from '#common/data/patient/localRecords';
import {sendAgain} from '#common/data/patient/sendAgain';
import {changeCopy, deleteCopy} from '#common/data/patient/sentCopies';
import {useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import type {RootNavigation} from '#common/routes';
import {answerText, shownStatus, type ShownStatus} from '#components/requests/RequestStatus';
import {Button} from '#components/ui/Button';
import {NoticeButtons} from '#components/ui/NoticeButtons';
import {OnlineButton} from '#screens/OnlineButton';
import {RequestCard} from './RequestCard';

/** "Expired" takes the server's word for it, since staff may have read it while this device was away. */
export function endOf({kind, unsent, finished, answer, read}: SentCopy): ShownStatus {
  if (unsent || finished === false) return 'expired';
  if (answer && kind !== 'message') return shownStatus({kind, state: answer.state});
  if (kind === 'form' && (read || finished)) return 'read';
  return finished ? 'done' : 'unknown';
}

export const needsSendingAgain = (copy: SentCopy): boolean => ['expired', 'unknown'].includes(endOf(copy));

interface Props {
  /** One request or form, or a chat's messages that ended alike, oldest first. */
  copies: readonly [SentCopy, ...SentCopy[]];
  /** It can be put away from this screen, and stays in the list of requests. */
  asNotice?: boolean;
}

/** What the practice no longer holds, from the device's own copy. */
export function EndedRequest({copies, asNotice}: Props): ReactElement {
  const t = useWords();
  const {navigate} = useNavigation<RootNavigation>();
  const [busy, setBusy] = useState(false);
  const [copy] = copies;
  const {id, kind, code, text, sentAt, answer} = copy;
  const status = endOf(copy);

  function nextStep(): string {
    if (status === 'expired') return t(copy.unsent ? 'requests.neverSent' : 'requests.next.expired');
    if (status === 'ready' || status === 'declined')
      return (answer && answerText(t, answer)) || t(`requests.next.${status}`);
    if (answer) return answerText(t, answer);
    return status === 'read' ? '' : t(status === 'done' ? 'requests.next.done' : 'requests.next.unknown');
  }

  function writeAnew(): void {
    if (kind === 'message') navigate('Chat', {code});
    else if (kind === 'form') navigate('Forms', {code});
    else navigate('NewRequest', {code, kind});
  }

  async function again(): Promise<void> {
    if (!copies.some(({body}) => body)) return writeAnew();
    setBusy(true);
    let isSent = true;
    for (const one of copies) isSent &&= !one.body || (await sendAgain(one));
    setBusy(false);
    if (!isSent) return;
    if (kind === 'message') navigate('Chat', {code});
    // The list says when it will be delivered.
    else if (asNotice) navigate('Requests', {code});
    else toast(t('requests.sent'));
  }

  // A message is listed nowhere else, so putting it away deletes it.
  const putAway = (one: SentCopy): unknown =>
    asNotice && kind !== 'message' ? changeCopy(one.id, {dismissed: true}) : deleteCopy(one);
  return (
    <RequestCard files={fileIdsIn(copy.body).length} {...{id, kind, text, sentAt, status}} next={nextStep()}>
      <NoticeButtons>
        {needsSendingAgain(copy) && (
          <OnlineButton small busy={busy} label={t('requests.sendAgain')} onPress={() => void again()} />
        )}
        <Button
          small
          variant="quiet"
          label={t(asNotice ? 'common.dismiss' : 'requests.deleteCopy')}
          onPress={() => copies.forEach(putAway)}
        />
      </NoticeButtons>
    </RequestCard>
  );
}
