import {useTimes, useToday} from '#common/data/useTimes';
import {addDays} from '#common/domain/time';
import {useWords} from '#common/i18n';

/**
 * "today at 14:00", "tomorrow at 08:00" or "Mon 8 Feb at 08:00", in the practice's time. An opening is `From` then on,
 * and within the coming week needs no date: "Mon from 7:00".
 */
export function useWhen(preposition: 'At' | 'From' = 'At'): (instant: string) => string {
  const t = useWords();
  const times = useTimes();
  const today = useToday();
  return instant => {
    const day = times.dayOf(instant);
    const time = preposition === 'From' ? times.spokenTime(instant) : times.time(instant);
    if (day === today) return t(`home.today${preposition}`, {time});
    if (day === addDays(today, 1)) return t(`home.tomorrow${preposition}`, {time});
    const isNear = preposition === 'From' && day < addDays(today, 7);
    return t(`home.day${preposition}`, {
      day: isNear ? times.moment(instant).format('ddd') : times.shortDay(instant),
      time,
    });
  };
}
