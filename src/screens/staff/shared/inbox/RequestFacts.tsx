import type {ReactElement} from 'react';
import type {StaffRequest} from '#common/contract/requests';
import {useTimes} from '#common/data/useTimes';
import {KINDS} from '#common/domain/requests/kinds';
import {useStaffWords, useTranslations, useWords} from '#common/i18n';
import {copyWithToast} from '#common/toastIfFailed';
import {useRecentTime} from '#components/chat/useRecentTime';
import {PhoneLink} from '#components/patient/PhoneLink';
import {QuestionsAndReplies} from '#components/requests/QuestionsAndReplies';
import {answerText, kindName, RequestStatus, shownStatus} from '#components/requests/RequestStatus';
import {IconButton} from '#components/ui/IconButton';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {ExpiresWhileClosed} from '../ExpiresWhileClosed';
import {useOwnEmail} from './useOwnEmail';

interface Props {
  request: StaffRequest;
}

/** In the desk's short words where there are some, and otherwise as the patient reads it. */
export function answerForStaff({outcome, ...rest}: Pick<StaffRequest, 'outcome' | 'reasonPreset' | 'message'>): string {
  const {staff, patient} = useTranslations.getState();
  return [outcome && staff(`inbox.outcomes.${outcome}`), answerText(patient, {...rest, outcome: null})]
    .filter(Boolean)
    .join('\n');
}

/** Stands under the patient's name. */
export function SenderFacts({request: {birthDate, phone, createdAt}}: Props): ReactElement {
  const t = useStaffWords();
  const {date} = useTimes();
  const time = useRecentTime(createdAt);
  return (
    <>
      <Note selectable>
        {[birthDate && t('inbox.born', {date: date(birthDate)}), t('inbox.sent', {time})].filter(Boolean).join(' · ')}
      </Note>
      {phone && <PhoneLink small number={phone} />}
    </>
  );
}

function Progress({request}: Props): ReactElement {
  const t = useStaffWords();
  const email = useOwnEmail();
  const {kind, state, read, takenBy, withDoctor, cardNeeded, awaitsReply, questions, expiresAt} = request;
  const holder = takenBy === email ? t('inbox.takenByMe') : takenBy && t('inbox.takenBy', {name: takenBy});
  if (state !== 'open') {
    return (
      <>
        <RequestStatus status={shownStatus(request)} />
        <Note>{answerForStaff(request)}</Note>
      </>
    );
  }
  return (
    <>
      {kind === 'form' && !read && <Status tone="info" icon="mail" label={t('inbox.unread')} />}
      {holder && <Status tone="info" icon="user-check" label={holder} />}
      {withDoctor && <Status tone="info" icon="user" label={t('inbox.withDoctor')} />}
      {cardNeeded && <RequestStatus status="card_needed" />}
      {awaitsReply && <Status icon="help-circle" label={t('inbox.asked')} />}
      {questions.length > 0 && !awaitsReply && (
        <Status tone="success" icon="message-square" label={t('inbox.replied')} />
      )}
      <ExpiresWhileClosed expiresAt={expiresAt} />
    </>
  );
}

/** What is asked for, and how it stands. */
export function RequestFacts({request}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {date} = useTimes();
  const {kind, patientName, birthDate, text, note, questions, attachments} = request;
  const who = [patientName, birthDate && date(birthDate)].filter(Boolean).join(', ');
  const copy = (): Promise<void> => copyWithToast([who, text, note].filter(Boolean).join('\n'));
  return (
    <Row align="flex-start">
      <Stack gap="xs" grow>
        <Row wrap>
          <Status plain icon={KINDS[kind].icon} label={kindName(words, kind)} />
          {attachments.length > 0 && (
            <Status plain icon="paperclip" label={t('inbox.files', {count: attachments.length})} />
          )}
          <Progress request={request} />
        </Row>
        <Text variant="subheading" selectable>
          {text}
        </Text>
        {note ? <Text selectable>{note}</Text> : null}
        <QuestionsAndReplies questions={questions} />
      </Stack>
      {kind !== 'form' && <IconButton icon="copy" label={t('inbox.copy')} onPress={copy} />}
    </Row>
  );
}
