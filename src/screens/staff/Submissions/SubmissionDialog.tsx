import {useEffect, useRef, type ReactElement} from 'react';
import {submissionRoutes, type Submission, type SubmissionSummary} from '#common/contract/forms';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords, useWords} from '#common/i18n';
import {printDocument} from '#common/platform/files';
import {TimeLeft} from '#components/expiry/TimeLeft';
import {Dialog} from '#components/overlays/Dialog';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {copyWithToast, toastIfFailed} from '../shared/toastIfFailed';

const mark = (id: string, read: boolean): void =>
  void act('staff', submissionRoutes.mark, {params: {id}, body: {read}});

export function SubmissionDialog({summary, onClose}: {summary: SubmissionSummary; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {date, dayAndTime} = useTimes();
  const {id, patientName, title, submittedAt, expiresAt} = summary;
  const view = useView('staff', submissionRoutes.one, {params: {id}}, {memoryOnly: true});

  // Read means that the answers were on the screen.
  const isShown = view.data !== undefined;
  const wasRead = useRef(summary.read);
  useEffect(() => void (isShown && !wasRead.current && mark(id, true)), [isShown, id]);

  function inWords({type, value}: Submission['answers'][number]): string {
    if (value === null) return words('forms.noAnswer');
    if (typeof value === 'boolean') return words(value ? 'common.yes' : 'common.no');
    return type === 'date' ? date(value) : value;
  }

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
      <Button
        variant="secondary"
        icon="printer"
        label={words('common.print')}
        onPress={() =>
          void toastIfFailed(printDocument({title: patientName, sections: [{lines: [about]}, ...answers]}))
        }
      />
      <Button variant="quiet" label={t('forms.inbox.markUnread')} onPress={markUnread} />
    </>
  );
  return (
    <Dialog wide title={patientName} onClose={onClose} actions={actions}>
      <Stack gap="xs">
        <Text color="quiet">{about}</Text>
        <TimeLeft expiresAt={expiresAt} waiting={false} />
      </Stack>
      <Loaded view={view}>
        {submission =>
          submission.answers.map(answer => (
            <Stack key={answer.key} gap="none">
              <Note selectable>{answer.label}</Note>
              <Text bold={answer.value !== null} selectable>
                {inWords(answer)}
              </Text>
            </Stack>
          ))
        }
      </Loaded>
    </Dialog>
  );
}
