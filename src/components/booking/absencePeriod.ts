import type {Times} from '#common/data/useTimes';

/** "Mon 1 Feb", "Mon 1 Feb, 14:00–16:00" or "Mon 1 Feb – Fri 12 Feb" */
export function absencePeriod({startsAt, endsAt}: {startsAt: string; endsAt: string}, times: Times): string {
  const {comma} = times;
  const [first, last] = [times.shortDay(startsAt), times.shortDay(Date.parse(endsAt) - 1)];
  const [from, until] = [times.time(startsAt), times.time(endsAt)];
  if (first === last) {
    return from === '00:00' && until === '00:00'
      ? first
      : `${first}${comma}${from}–${until === '00:00' ? '24:00' : until}`;
  }
  const withTime = (day: string, time: string): string => (time === '00:00' ? day : `${day}${comma}${time}`);
  return `${withTime(first, from)} – ${withTime(last, until)}`;
}
