import {useTimes, useToday} from '#common/data/useTimes';
import {addDays} from '#common/domain/time';
import {useWords} from '#common/i18n';

/** "today at 14:00", "tomorrow at 08:00", or with the whole date, in the practice's time. */
export function useWhen(): (instant: string) => string {
  const t = useWords();
  const times = useTimes();
  const today = useToday();
  return instant => {
    const day = times.dayOf(instant);
    const time = times.time(instant);
    if (day === today) return t('home.todayAt', {time});
    if (day === addDays(today, 1)) return t('home.tomorrowAt', {time});
    return t('home.dayAt', {day: times.day(instant), time});
  };
}
