import {cleanLine, readDate} from '../input/typed';
import {addDays, type Day} from '../time';

/** `1.2.`, typed in the middle of February, is still this year's. */
const LOOK_BACK_DAYS = 31;

/** Without a year, the first such day from `earliest`. What is no date stays as typed, for the schema to refuse. */
function withYear(typed: string, earliest: Day): string {
  const [, dayAndMonth, year] = /^(\d\d?\. ?\d\d?)(?:\. ?(\d\d)?)?$/.exec(cleanLine(typed)) ?? [];
  if (!dayAndMonth) return typed;
  const inYear = (wanted: number): Day | undefined => readDate(`${dayAndMonth}.${wanted}`).value;
  if (year) return inYear(2000 + Number(year)) ?? typed;
  const first = Number(earliest.slice(0, 4));
  return [inYear(first), inYear(first + 1)].find(day => day && day >= earliest) ?? typed;
}

/** Unlike a date of birth, a day in the calendar needs no century, and often no year: `24.12.` to `2.1.` */
export function withYears<Range extends {from: string; until: string}>(range: Range, today: Day): Range {
  const earliest = addDays(today, -LOOK_BACK_DAYS);
  const from = withYear(range.from, earliest);
  // Not counted from the first day: a last day before it is a slip, and must not become a year of cancellations.
  return {...range, from, until: withYear(range.until, earliest)};
}
