import type {ReactElement} from 'react';
import type {OwnBooking} from '#common/contract/bookings';
import {useNow, useTimes} from '#common/data/useTimes';
import {SECOND} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {Text} from '#components/ui/Text';

interface Props {
  start: string;
  forecast: NonNullable<OwnBooking['forecast']>;
}

/** Whether the doctor is on time, and the one instruction that follows from it. */
export function BookingForecast({start, forecast: {delayMinutes, leaveAt, alertedAt}}: Props): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  const now = useNow(10 * SECOND);
  const state = delayMinutes === null ? 'unknown' : delayMinutes > 0 ? 'late' : 'onTime';
  // The clock decides too, so that a phone without a connection still says when to go.
  const mustLeave = leaveAt !== null && (alertedAt !== null || Date.parse(leaveAt) <= now);
  return (
    <>
      <Text>{t(`booking.running.${state}`, {time: time(start), minutes: delayMinutes})}</Text>
      {leaveAt ? (
        <Text variant="heading" color={mustLeave ? 'warning' : 'text'}>
          {mustLeave ? t('wait.advice.leaveNow') : t('wait.advice.leaveAt', {time: time(leaveAt)})}
        </Text>
      ) : (
        Date.parse(start) > now && <Text variant="label">{t('wait.advice.beThereBy', {time: time(start)})}</Text>
      )}
    </>
  );
}
