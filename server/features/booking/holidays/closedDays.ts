import type {ClosedDay, HolidayTick} from '#common/contract/holidays';
import type {ClosedDays} from '#common/contract/practices';
import {daysBetween} from '#common/domain/booking/calendar';
import type {Place} from '#common/domain/practice/region';
import type {Day} from '#common/domain/time';
import {holidaysOf} from './publicHolidays';

type Closing = Place & {closedDays: ClosedDays; holidayChoices: Record<string, boolean>};

const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** The practice closes on those that are customary, unless it has chosen otherwise. */
export async function listHolidays(
  practice: Closing,
  from: Day,
  until: Day,
  language?: string,
): Promise<HolidayTick[]> {
  const ticks: HolidayTick[] = [];
  for (let year = yearOf(from); year <= yearOf(until); year++) {
    for (const {key, day, name, customary} of await holidaysOf(practice, year, language)) {
      if (day < from || day > until) continue;
      const usually = practice.holidayChoices[key] ?? customary;
      const closed = practice.holidayChoices[day] ?? usually;
      ticks.push({key, day, name, closed, isException: closed !== usually});
    }
  }
  return ticks;
}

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
  for (const holiday of await listHolidays(practice, from, until, language)) {
    if (holiday.closed) closed.set(holiday.day, holiday.name);
  }
  return [...closed].map(([day, holiday]) => ({day, holiday})).sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** The holidays that the practice keeps and its own closed days, both ends included. */
export const closedDaysOf = async (practice: Closing, from: Day, until: Day): Promise<Set<Day>> =>
  new Set((await listClosedDays(practice, from, until)).map(({day}) => day));
