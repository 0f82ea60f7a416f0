import type {Day, WallTime} from '../time';

export type Reading<T, Doubt extends string> = {value: T; doubt?: undefined} | {value?: undefined; doubt: Doubt};

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** One form for equal text: NFC, plain line breaks, no control, direction-override or half characters, trimmed. */
export const cleanText = (typed: string): string =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])\p{Cc}|[\u200b\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufeff]/gu, '')
    .normalize('NFC')
    .trim();

export const cleanLine = (typed: string): string =>
  cleanText(typed).replace(/\s+/g, gap => (/[\n\t]/.test(gap) ? ' ' : gap));

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs follow each other. */
function digitValue(digit: string): string {
  let code = digit.codePointAt(0) ?? 0;
  let steps = 0;
  while (DIGIT.test(String.fromCodePoint(--code))) steps++;
  return String(steps % 10);
}

/** The digits of any script become 0 to 9. */
export const withWesternDigits = (typed: string): string => typed.replace(/(?!\d)\p{Nd}/gu, digitValue);

/** For dates, numbers and codes: Western digits and commas, and no invisible marks. */
export const cleanFigures = (typed: string): string =>
  withWesternDigits(cleanLine(typed.normalize('NFKC').replace(/\p{Cf}/gu, ''))).replace(/[\u060c\u066b]/g, ',');

/** How each month's name begins in the patients' languages. Arabic has two sets of names. */
const MONTHS = [
  /^(j[aä]n|gen|oca|січ|ينا|كانون الث)/,
  /^(f[eé][bv]|şub|лют|فبر|شبا)/,
  /^(m(a|ä|ae)?r|бер|مار|[آا]ذا)/,
  /^(a[pv]r|nis|кві|[أإا][بف]ر|نيس)/,
  /^(ma[iyg]|тра|ماي|[أا]يا)/,
  /^(jui?n|giu|haz|чер|يون|حزي)/,
  /^(jui?l|lug|tem|лип|يول|تمو)/,
  /^(a[uogğ]|сер|[أا]غس|[آا]ب$)/,
  /^(se[pt]|eyl|вер|سبت|[أا]يل)/,
  /^(o[ckt]t|eki|жов|[أا]كت|تشرين ال[أا])/,
  /^(nov|kas|лис|نوف|تشرين الث)/,
  /^(d[eéi][zc]|ara|гру|ديس|كانون ال[أا])/,
];

/** `14. März 1948` and `March 14, 1948` become `14.3.1948`. */
function withMonthNumber(date: string): string {
  const [, day, name = '', year] =
    /^(\d\d?)(?:er|st|nd|rd|th)?[. -]*(\p{L}{3,}(?: ال\p{L}+)?|[آا]ب)[., -]*(\d+)$/u.exec(
      date.toLowerCase().replace(/^(\p{L}+)\.? (\d\d?)\b/u, '$2 $1'),
    ) ?? [];
  return day ? `${day}.${MONTHS.findIndex(start => start.test(name)) + 1}.${year}` : date;
}

type DateDoubt = 'invalid_date' | 'ambiguous_date' | 'short_year';

function realDay(year: string, month: string, day: string): Reading<Day, 'invalid_date'> {
  const value = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  // A day that the month lacks runs over into the next.
  const exists = year.length === 4 && new Date(value).getUTCDate() === Number(day);
  return exists && Number(year) >= 1900 && Number(year) < 2200 ? {value} : {doubt: 'invalid_date'};
}

/**
 * `14.03.1948`, `14.3.1948`, `1948-03-14`, `14. März 1948`, and `14031948` from a keypad without a dot.
 * Slashes are read only where day and month cannot be confused.
 */
export function readDate(typed: string): Reading<Day, DateDoubt> {
  const dotted = withMonthNumber(cleanFigures(typed)).replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1.$2.$3');
  const [, first = '', separator, second = '', third = ''] =
    /^(\d{1,4}) ?([./, -]) ?(\d{1,2}) ?[./, -] ?(\d{1,4})\.?$/.exec(dotted) ?? [];
  if (first.length === 4) return realDay(first, second, third);
  const eitherOrder = separator === '/' && Number(first) <= 12 && Number(second) <= 12;
  if (eitherOrder && Number(first) !== Number(second)) return {doubt: 'ambiguous_date'};
  if (third.length === 2) return {doubt: 'short_year'};
  return separator === '/' && Number(second) > 12 ? realDay(third, first, second) : realDay(third, second, first);
}

/** A date whose year has two digits, read in this century: 19 or 20. */
export const readInCentury = (typed: string, century: number): Day | undefined =>
  readDate(
    cleanFigures(typed)
      .replace(/\.$/, '')
      .replace(/\d\d$/, year => century + year),
  ).value;

const OLDEST_AGE = 115;

/** A year of two digits is read where only one century can be meant: `14.03.48`, but not `14.03.25`. */
export function readBirthDate(typed: string, today: Day): Reading<Day, DateDoubt> {
  const reading = readDate(typed);
  if (reading.doubt !== 'short_year') return reading;
  const earliest = String(parseInt(today) - OLDEST_AGE);
  const days = [19, 20].flatMap(century => readInCentury(typed, century) ?? []);
  const [value, other] = days.filter(day => day >= earliest && day <= today);
  if (days.length === 0) return {doubt: 'invalid_date'};
  return value && !other ? {value} : reading;
}

/** `14.03.1948`, the form that `readDate` reads back in every language. */
export const writeDate = (day: Day): string => day.split('-').reverse().join('.');

/** `8:00`, `08.00`, `8`, `0830`, `8h30`, `8 Uhr`. */
export function readTime(typed: string): Reading<WallTime, 'invalid_time'> {
  const [, hour, minute = '00'] = /^(\d{1,2})(?: ?[:.,h]? ?(\d{2}))? ?(?:uhr|h)?$/i.exec(cleanFigures(typed)) ?? [];
  const value = `${twoDigits(hour ?? '')}:${minute}`;
  return hour !== undefined && Number(minute) < 60 && value <= '24:00' ? {value} : {doubt: 'invalid_time'};
}

/** `15`, `ca. 15 Min.`, `15,0`. Undefined while empty; what is no number is NaN, for the schema to refuse. */
export function readNumber(typed: string): number | undefined {
  const line = cleanFigures(typed);
  if (line === '') return undefined;
  return Number(
    /^(?:ca\.? ?)?(-?\d+(?:[.,]\d\d?)?) ?(?:m|dk|(?:min|dak|хв|د)\p{L}*)?\.?$/iu.exec(line)?.[1]?.replace(',', '.'),
  );
}

/** An address as a mail program copies it: `Anna Muster <anna@example.org>`, `mailto:anna@example.org`. */
export const bareEmail = (typed: string): string =>
  withWesternDigits(cleanLine(typed.replace(/\p{Cf}/gu, '')))
    .replace(/^[^<]*<([^<>]*)>[,;]?$/, '$1')
    .replace(/^mailto:/i, '');

/** `#0a7`, `00AA77`. */
export function readColor(typed: string): Reading<string, 'invalid_color'> {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(cleanFigures(typed))?.[1]?.toUpperCase();
  if (!digits) return {doubt: 'invalid_color'};
  return {value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`};
}
