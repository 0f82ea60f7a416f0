import {useNow, useTimes} from '../../common/data/useTimes';
import {dayOf, MINUTE} from '../../common/domain/time';

/** `09:05` for today, otherwise `Mon 17:40`: enough for what is kept for a day. */
export function useRecentTime(instant: string | undefined): string | undefined {
  const {time, moment, timeZone} = useTimes();
  const today = dayOf(useNow(MINUTE), timeZone);
  if (!instant) return undefined;
  const isToday = dayOf(Date.parse(instant), timeZone) === today;
  return isToday ? time(instant) : `${moment(instant).format('ddd')} ${time(instant)}`;
}
