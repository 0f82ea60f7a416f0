import type {ReactElement} from 'react';
import type {Prescription} from '#common/contract/prescriptions';
import {useTimes} from '#common/data/useTimes';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useWords, type PatientKey, type Translate} from '#common/i18n';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {declineReason, PrescriptionStatus} from './PrescriptionStatus';

function nextStep(t: Translate<PatientKey>, request: Prescription): string {
  const status = statusOf(request);
  if (status === 'ready') return t(`prescriptions.pickup.${request.pickup ?? 'unknown'}`);
  return declineReason(t, request) || t(`prescriptions.next.${status}`);
}

/** A request as its patient sees it: how it stands, and what to do next. */
export function OwnRequest({request}: {request: Prescription}): ReactElement {
  const t = useWords();
  const {dayAndTime} = useTimes();
  return (
    <Card role="article" aria-label={request.medication}>
      <Stack gap="xs">
        <Text variant="subheading" level={2}>
          {request.medication}
        </Text>
        {request.note ? <Text color="quiet">{request.note}</Text> : null}
      </Stack>
      <Stack gap="s" role="status" aria-live="polite">
        <PrescriptionStatus request={request} />
        <Text>{nextStep(t, request)}</Text>
      </Stack>
      <Note>{t('prescriptions.sentAt', {when: dayAndTime(request.createdAt)})}</Note>
    </Card>
  );
}
