import type {ReactElement} from 'react';
import {useTimes} from '#common/data/useTimes';
import {addMonths} from '#common/domain/booking/calendar';
import type {Day} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {Select} from '#components/fields/Select';

interface Props {
  today: Day;
  lastDay: Day;
  value?: Day;
  onChange: (from?: Day) => void;
}

/** Jumps to a later month, where one has free slots. */
export function MonthSelect({today, lastDay, value, onChange}: Props): ReactElement | null {
  const t = useWords();
  const times = useTimes();
  const starts = new Set(value ? [value] : []);
  for (let month = addMonths(today, 1); month <= lastDay; month = addMonths(month, 1)) starts.add(month);
  if (starts.size === 0) return null;
  const later = [...starts]
    .sort()
    .map(day => ({value: day, label: t('booking.fromDay', {day: times.moment(day).format('LL')})}));
  return (
    <Select
      label={t('booking.fromWhen')}
      hideLabel
      options={[{value: '', label: t('booking.soonest')}, ...later]}
      value={value ?? ''}
      onChange={from => onChange(from || undefined)}
    />
  );
}
