import type {ReactElement} from 'react';
import {useNow} from '#common/data/useTimes';
import {expiresSoon} from '#common/domain/requests/expiry';
import {HOUR, MINUTE} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {Status} from '#components/ui/Status';

interface Props {
  expiresAt: string;
  /** Nobody has dealt with it yet, so its last hours are a warning. */
  waiting: boolean;
  /** Shows nothing before the warning. */
  onlyWarning?: boolean;
}

/** For staff: how long until a patient's record is deleted. */
export function TimeLeft({expiresAt, waiting, onlyWarning}: Props): ReactElement | null {
  const t = useStaffWords();
  const now = useNow(MINUTE / 2);
  const left = Date.parse(expiresAt) - now;
  const warns = waiting && expiresSoon(Date.parse(expiresAt), now);
  if (onlyWarning && !warns) return null;
  const label =
    left >= HOUR
      ? t('expiry.hoursLeft', {count: Math.floor(left / HOUR)})
      : t('expiry.minutesLeft', {count: Math.max(1, Math.floor(left / MINUTE))});
  return (
    <Status
      label={label}
      icon={warns ? 'alert-triangle' : 'clock'}
      tone={warns ? 'warning' : 'neutral'}
      plain={!warns}
    />
  );
}
