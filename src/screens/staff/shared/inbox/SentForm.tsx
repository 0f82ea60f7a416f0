import {useEffect, useRef, type ReactElement} from 'react';
import {submissionRoutes} from '#common/contract/forms';
import type {StaffRequest} from '#common/contract/requests';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords, useWords} from '#common/i18n';
import {copyWithToast} from '#common/toastIfFailed';
import {useAnswerInWords} from '#components/forms/FormAnswers';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {PdfButtons} from '../PdfButtons';
import {SentAnswers} from '../SentAnswers';

const mark = (id: string, read: boolean): void =>
  void act('staff', submissionRoutes.mark, {params: {id}, body: {read}});

/** A received form's answers. */
export function SentForm({request, onClose}: {request: StaffRequest; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {dayAndTime} = useTimes();
  const inWords = useAnswerInWords();
  const {id, patientName, text: title, createdAt} = request;
  const view = useView('staff', submissionRoutes.one, {params: {id}}, {memoryOnly: true});

  // Read means that the answers were on the screen.
  const isShown = view.data !== undefined;
  const wasRead = useRef(request.read);
  useEffect(() => void (isShown && !wasRead.current && mark(id, true)), [isShown, id]);

  const about = `${title}, ${dayAndTime(createdAt)}`;
  const answers = view.data?.answers.map(answer => ({heading: answer.label, lines: [inWords(answer)]})) ?? [];
  const asText = [
    `${patientName}\n${about}`,
    ...answers.map(({heading, lines}) => `${heading}\n${lines.join('')}`),
  ].join('\n\n');
  const markUnread = (): void => {
    mark(id, false);
    onClose();
  };
  return (
    <Loaded view={view}>
      {submission => (
        <>
          <SentAnswers request={request} answers={submission.answers} />
          <Row wrap>
            <Button
              variant="secondary"
              icon="copy"
              label={words('common.copy')}
              onPress={() => void copyWithToast(asText)}
            />
            <PdfButtons request={request} />
            {request.state === 'open' && <Button variant="quiet" label={t('inbox.markUnread')} onPress={markUnread} />}
          </Row>
        </>
      )}
    </Loaded>
  );
}
