import {readDate, readInCentury} from '../input/typed';
import {addDays, type Day} from '../time';

/** Far enough for the next 29 February. */
const YEARS_TRIED = 5;
const LONGEST_RANGE_DAYS = 183;

/**
 * Unlike a date of birth, a day in the calendar needs no century, and no year: it is the next such day from `earliest`.
 * What is no date stays as typed, for the schema to refuse.
 */
export function withYear(typed: string, earliest: Day): string {
  if (readDate(typed).doubt === 'short_year') return readInCentury(typed, 20) ?? typed;
  const days = Array.from({length: YEARS_TRIED}, (_, ahead) =>
    readDate(`${typed.trim()} ${parseInt(earliest) + ahead}`),
  );
  return days.find(({value}) => value && value >= earliest)?.value ?? typed;
}

/** `24.12.` to `2.1.` */
export function withYears<Range extends {from: string; until: string}>(range: Range, today: Day): Range {
  const from = withYear(range.from, today);
  const first = readDate(from).value ?? today;
  const until = withYear(range.until, first);
  // A last day shortly before the first is a slip, and must not become a year of cancellations.
  return {...range, from, until: until <= addDays(first, LONGEST_RANGE_DAYS) ? until : withYear(range.until, today)};
}
