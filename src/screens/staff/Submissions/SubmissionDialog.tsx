import {useEffect, useRef, type ReactElement} from 'react';
import {submissionRoutes, type SubmissionSummary} from '#common/contract/forms';
import {requestRoutes} from '#common/contract/requests';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords, useWords} from '#common/i18n';
import {useAnswerInWords} from '#components/forms/FormAnswers';
import {TimeLeft} from '#components/expiry/TimeLeft';
import {Dialog} from '#components/overlays/Dialog';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {PdfButtons} from '../shared/PdfButtons';
import {SentAnswers} from '../shared/SentAnswers';
import {copyWithToast} from '#common/toastIfFailed';

const mark = (id: string, read: boolean): void =>
  void act('staff', submissionRoutes.mark, {params: {id}, body: {read}});

export function SubmissionDialog({summary, onClose}: {summary: SubmissionSummary; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {dayAndTime} = useTimes();
  const inWords = useAnswerInWords();
  const {id, patientName, title, submittedAt, expiresAt} = summary;
  const view = useView('staff', submissionRoutes.one, {params: {id}}, {memoryOnly: true});
  const request = useView('staff', requestRoutes.one, {params: {id}}, {memoryOnly: true}).data;

  // Read means that the answers were on the screen.
  const isShown = view.data !== undefined;
  const wasRead = useRef(summary.read);
  useEffect(() => void (isShown && !wasRead.current && mark(id, true)), [isShown, id]);

  const about = `${title}, ${dayAndTime(submittedAt)}`;
  const answers = view.data?.answers.map(answer => ({heading: answer.label, lines: [inWords(answer)]})) ?? [];
  const asText = [
    `${patientName}\n${about}`,
    ...answers.map(({heading, lines}) => `${heading}\n${lines.join('')}`),
  ].join('\n\n');
  const markUnread = (): void => {
    mark(id, false);
    onClose();
  };
  const actions = isShown && (
    <>
      <Button icon="copy" label={words('common.copy')} onPress={() => void copyWithToast(asText)} />
      <PdfButtons request={{id, patientName, createdAt: submittedAt}} />
      <Button variant="quiet" label={t('forms.inbox.markUnread')} onPress={markUnread} />
    </>
  );
  return (
    <Dialog wide title={patientName} onClose={onClose} actions={actions}>
      <Stack gap="xs">
        <Text color="quiet">{about}</Text>
        <TimeLeft expiresAt={expiresAt} waiting={false} />
      </Stack>
      <Loaded view={view}>{({answers: all}) => request && <SentAnswers request={request} answers={all} />}</Loaded>
    </Dialog>
  );
}
