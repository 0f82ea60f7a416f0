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

function realDay(year: string, month: string, day: string): Reading<Day, 'invalid_date'> {
  const value = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  // A day that the month lacks runs over into the next.
  const exists = year.length === 4 && new Date(value).getUTCDate() === Number(day);
  return exists && Number(year) >= 1900 && Number(year) < 2200 ? {value} : {doubt: 'invalid_date'};
}

/**
 * `14.03.1948`, `14.3.1948`, `1948-03-14`, and `14031948` from a keypad without a dot.
 * Slashes are read only where day and month cannot be confused.
 */
export function readDate(typed: string): Reading<Day, 'invalid_date' | 'ambiguous_date' | 'short_year'> {
  const dotted = cleanLine(typed).replace(/^(\d\d)(\d\d)(\d{4})$/, '$1.$2.$3');
  const [, first = '', separator, second = '', third = ''] =
    /^(\d{1,4}) ?([./, -]) ?(\d{1,2}) ?[./, -] ?(\d{1,4})\.?$/.exec(dotted) ?? [];
  if (first.length === 4) return realDay(first, second, third);
  const eitherOrder = separator === '/' && Number(first) <= 12 && Number(second) <= 12;
  if (eitherOrder && Number(first) !== Number(second)) return {doubt: 'ambiguous_date'};
  if (third.length === 2) return {doubt: 'short_year'};
  return separator === '/' && Number(second) > 12 ? realDay(third, first, second) : realDay(third, second, first);
}

/** `14.03.1948`, the form that `readDate` reads back in every language. */
export const writeDate = (day: Day): string => day.split('-').reverse().join('.');

/** `8:00`, `08.00`, `8`, `0830`, `8h30`, `8 Uhr`. */
export function readTime(typed: string): Reading<WallTime, 'invalid_time'> {
  const [, hour, minute = '00'] = /^(\d{1,2})(?: ?[:.,h]? ?(\d{2}))? ?(?:uhr|h)?$/i.exec(cleanLine(typed)) ?? [];
  const value = `${twoDigits(hour ?? '')}:${minute}`;
  return hour !== undefined && Number(minute) < 60 && value <= '24:00' ? {value} : {doubt: 'invalid_time'};
}

/** `15`, `ca. 15 Min.`, `15,0`. Undefined while empty; what is no number is NaN, for the schema to refuse. */
export function readNumber(typed: string): number | undefined {
  const line = cleanLine(typed);
  if (line === '') return undefined;
  return Number(
    /^(?:ca\.? ?)?(-?\d+(?:[.,]\d\d?)?) ?(?:m|dk|(?:min|dak|хв)\p{L}*)?\.?$/iu.exec(line)?.[1]?.replace(',', '.'),
  );
}

/** `#0a7`, `00AA77`. */
export function readColor(typed: string): Reading<string, 'invalid_color'> {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(cleanLine(typed))?.[1]?.toUpperCase();
  if (!digits) return {doubt: 'invalid_color'};
  return {value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`};
}
