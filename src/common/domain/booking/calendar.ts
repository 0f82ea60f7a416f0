import {addDays, iso, weekdayOf, type Day} from '../time';

export function daysBetween(from: Day, until: Day): Day[] {
  const days: Day[] = [];
  for (let day = from; day <= until; day = addDays(day, 1)) days.push(day);
  return days;
}

export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));

/** The first day of the month that lies `months` after this day's. */
export const addMonths = (day: Day, months: number): Day =>
  iso(Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1 + months)).slice(0, 10);
