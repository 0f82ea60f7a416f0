import type {ReactElement, ReactNode} from 'react';
import {useSentFor} from '#common/data/patient/sentCopies';
import {useTimes} from '#common/data/useTimes';
import type {SentKind} from '#common/domain/requests/expiry';
import type {Instant} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {kindName, RequestStatus, type ShownStatus} from '#components/requests/RequestStatus';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

interface Props {
  id: string;
  kind: SentKind;
  /** What was asked for, where this device knows it. */
  text: string | undefined;
  note?: string | null;
  /** How many photos and PDFs went with it. */
  files?: number;
  sentAt: Instant;
  status: ShownStatus;
  /** What to do next. */
  next: string;
  children?: ReactNode;
}

/** Something that the patient sent: what it was, how it stands, and what to do next. */
export function RequestCard({id, kind, text, note, files, sentAt, status, next, children}: Props): ReactElement {
  const t = useWords();
  const {shortDayAndTime} = useTimes();
  const person = useSentFor()(id);
  const title = text || kindName(t, kind);
  return (
    <Card role="article" aria-label={title}>
      <Stack gap="xs">
        <Text variant="subheading" level={2}>
          {title}
        </Text>
        {person ? <Text variant="small">{t('cards.forPerson', {name: person})}</Text> : null}
        {note ? <Text color="quiet">{note}</Text> : null}
        {files ? <Note>{t('files.count', {count: files})}</Note> : null}
        <Note>{t('requests.sentAt', {kind: kindName(t, kind), when: shortDayAndTime(sentAt)})}</Note>
      </Stack>
      <Stack gap="s" role="status" aria-live="polite">
        <RequestStatus status={status} />
        {next ? <Text>{next}</Text> : null}
      </Stack>
      {children}
    </Card>
  );
}
