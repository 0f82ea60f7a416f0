import {useTimes, useToday} from '#common/data/useTimes';

/** `09:05` for today, otherwise `Mon 17:40`: enough for what is kept for a day. */
export function useRecentTime(instant: string | undefined): string | undefined {
  const times = useTimes();
  const today = useToday();
  if (!instant) return undefined;
  const time = times.time(instant);
  return times.dayOf(instant) === today ? time : `${times.moment(instant).format('ddd')} ${time}`;
}
