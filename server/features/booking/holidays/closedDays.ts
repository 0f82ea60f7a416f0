import type {ClosedDay} from '#common/contract/holidays';
import type {ClosedDays} from '#common/contract/practices';
import {daysBetween} from '#common/domain/booking/calendar';
import type {Day} from '#common/domain/time';
import {publicHolidays, type Place} from './publicHolidays';

type Closing = Place & {closedDays: ClosedDays};

const yearOf = (day: Day): number => Number(day.slice(0, 4));

export async function listClosedDays(
  practice: Closing,
  from: Day,
  until: Day,
  language?: string,
): Promise<ClosedDay[]> {
  const closed = new Map<Day, string | null>();
  for (const own of practice.closedDays) {
    const days = daysBetween(own.from > from ? own.from : from, own.until < until ? own.until : until);
    for (const day of days) closed.set(day, null);
  }
  for (let year = yearOf(from); year <= yearOf(until); year++) {
    for (const [day, name] of await publicHolidays(practice, year, language)) {
      if (day >= from && day <= until) closed.set(day, name);
    }
  }
  return [...closed].map(([day, holiday]) => ({day, holiday})).sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** The region's public holidays and the practice's own closed days, both ends included. */
export const closedDaysOf = async (practice: Closing, from: Day, until: Day): Promise<Set<Day>> =>
  new Set((await listClosedDays(practice, from, until)).map(({day}) => day));
