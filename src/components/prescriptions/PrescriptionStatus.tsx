import type {ReactElement} from 'react';
import type {Prescription} from '#common/contract/prescriptions';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useWords, type PatientKey, type Translate} from '#common/i18n';
import {Status} from '#components/ui/Status';

const LOOKS = {
  open: {tone: 'info', icon: 'clock'},
  card_needed: {tone: 'warning', icon: 'credit-card'},
  ready: {tone: 'success', icon: 'check-circle'},
  declined: {tone: 'error', icon: 'x-circle'},
} as const;

export function PrescriptionStatus({request}: {request: Prescription}): ReactElement {
  const t = useWords();
  const status = statusOf(request);
  return <Status label={t(`expiry.status.${status}`)} {...LOOKS[status]} />;
}

/** Empty where staff gave none. */
export const declineReason = (t: Translate<PatientKey>, {reason, reasonPreset}: Prescription): string =>
  [reasonPreset && t(`presets.${reasonPreset}`), reason].filter(Boolean).join('\n');
