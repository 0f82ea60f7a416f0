import {useState, type ReactElement} from 'react';
import {requestRoutes, type OwnRequest} from '#common/contract/requests';
import {changeLocalRecords, without} from '#common/data/patient/localRecords';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {QuestionsAndReplies} from '#components/requests/QuestionsAndReplies';
import {answerText, shownStatus} from '#components/requests/RequestStatus';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {OnlineButton} from '#screens/OnlineButton';
import {RecordOptions} from '../contact/RecordOptions';
import {useHeldText} from '../useDelivery';
import {ReplyForm} from './ReplyForm';
import {RequestCard} from './RequestCard';

/** A request or form that the practice holds. */
export function LiveRequest({request}: {request: OwnRequest}): ReactElement {
  const t = useWords();
  const {shortDayAndTime} = useTimes();
  const heldText = useHeldText();
  const {id, kind, text, note, state, awaitsReply, questions} = request;
  // On demand, since each is a live view and a device may hold dozens of requests.
  const [showsOptions, setShowsOptions] = useState(false);
  const status = shownStatus(request);
  const question = awaitsReply ? questions.at(-1) : undefined;

  function nextStep(): string {
    if (request.held) return heldText(request);
    if (state !== 'open') return answerText(t, request) || (status === 'done' ? '' : t(`requests.next.${state}`));
    const steps = [
      awaitsReply &&
        (question ? t('requests.next.asked', {when: shortDayAndTime(request.expiresAt)}) : t('link.question')),
      request.cardNeeded && t('requests.next.card_needed'),
    ];
    return steps.filter(Boolean).join('\n') || (kind === 'form' ? '' : t('requests.next.open'));
  }

  async function withdraw(): Promise<void> {
    const asked = {title: t('requests.withdrawQuestion'), body: text, confirmLabel: t('requests.withdraw')};
    if (!(await confirm({...asked, destructive: true}))) return;
    const {ok} = await act('patient', requestRoutes.withdraw, {params: {id}});
    if (ok) await changeLocalRecords(({sent}) => ({sent: without(sent, id)}));
  }

  return (
    <RequestCard
      files={request.attachments.length}
      {...{id, kind, text, note, status}}
      sentAt={Date.parse(request.createdAt)}
      next={nextStep()}
    >
      {!text && <Note>{t('link.limited')}</Note>}
      <QuestionsAndReplies questions={questions.filter(({reply}) => reply !== null || awaitsReply)} />
      {question && <ReplyForm request={request} askedAt={question.askedAt} />}
      {request.held && (
        <OnlineButton small variant="secondary" label={t('requests.withdraw')} onPress={() => void withdraw()} />
      )}
      {kind !== 'form' && (
        <Button
          small
          variant="quiet"
          icon={showsOptions ? 'chevron-up' : 'chevron-down'}
          label={t('link.options')}
          aria-expanded={showsOptions}
          onPress={() => setShowsOptions(!showsOptions)}
        />
      )}
      {showsOptions && <RecordOptions recordId={id} />}
    </RequestCard>
  );
}
