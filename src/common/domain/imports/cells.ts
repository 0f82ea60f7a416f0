// Reading single cells, as other programs and spreadsheets write them.
import {cleanFigures, readDate, readInCentury, readNumber, readTime} from '../input/typed';
import {addDays, type Day, type WallTime} from '../time';
import type {DateOrder} from './terms';

/** `03/04/2027` and `03-04-27`. With dots, the day always comes first. */
const EITHER_ORDER = /^(\d\d?) ?[/-] ?(\d\d?) ?[/-] ?(\d{4}|\d\d)$/;
const WEEKDAY = /^(?!m[aä]r(?:ch|z|s|\.)? \d\d?,)\p{L}{2,10}\.?,? (?=\d\d?[./ -]+[\p{L}\d]+[./ -]+\d|\d{4}-|\p{L})/iu;
const TIME_AT_END = /(?:^|T|,? (?:um |at |à |alle )?)(\d\d?[:h]\d\d.*|\d\d?\.\d\d(?: ?uhr)?|\d\d? ?(?:uhr|[ap]m))$/i;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const MINUTES_A_DAY = 24 * 60;

const asTime = (minutes: number): WallTime =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

/** The two halves of a cell that may hold a date, a time or both. */
export function splitDateAndTime(cell: string): {date: string; time: string} {
  const text = cleanFigures(cell).replace(WEEKDAY, '');
  // A spreadsheet's days since 1900, where the cell has lost its format.
  const [, days, fraction] = /^(\d{5}|0(?=[.,]\d{3}))(?:[.,](\d+))?$/.exec(text) ?? [];
  if (days) {
    return {
      date: days === '0' ? '' : addDays(SPREADSHEET_DAY_ZERO, Number(days)),
      time: fraction ? asTime(Math.round(Number(`0.${fraction}`) * MINUTES_A_DAY)) : '',
    };
  }
  const time = TIME_AT_END.exec(text);
  if (time) return {date: text.slice(0, time.index), time: time[1] ?? ''};
  return /^\d{1,4}h?$/i.test(text) ? {date: '', time: text} : {date: text, time: ''};
}

/** The order that this date proves, `either` where it could be two days, and nothing where order is no question. */
export function orderShownBy(date: string): DateOrder | 'either' | undefined {
  const [, first, second] = EITHER_ORDER.exec(date)?.map(Number) ?? [];
  if (!first || !second || first === second || Math.min(first, second) > 12) return undefined;
  return first > 12 ? 'dayFirst' : second > 12 ? 'monthFirst' : 'either';
}

/** In a form that `readDate` reads in only one way. */
export const inOrder = (date: string, order: DateOrder | null): string =>
  date
    .replace(EITHER_ORDER, order === 'monthFirst' ? '$2.$1.$3' : '$1.$2.$3')
    .replace(/^(19\d\d|20\d\d)(0\d|1[0-2])([0-3]\d)$/, '$1-$2-$3');

/** An appointment's date, so a year of two digits is in this century. */
export function readDay(date: string, order: DateOrder | null): Day | undefined {
  const text = inOrder(date, order);
  const {value, doubt} = readDate(text);
  return doubt === 'short_year' ? readInCentury(text, 20) : value;
}

export interface Clock {
  time: WallTime;
  /** Minutes ahead of UTC, where the cell says so. */
  offset?: number;
  /** Of a cell such as `08:00 - 08:20`. */
  until?: WallTime;
}

function readWallTime(text: string): WallTime | undefined {
  const [, clock = '', half] = /^(.*?) ?(?:([ap])\.?m\.?)?$/i.exec(text.replace(/(:\d\d):\d\d(?:\.\d+)?/, '$1')) ?? [];
  const {value} = readTime(clock);
  if (!value || !half) return value;
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  return hour > 12 ? undefined : asTime(((hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0)) * 60 + minute);
}

/** `8:15`, `09h00`, `2:30:00 PM`, `08:00:00+01:00`, `08:00 - 08:20`. */
export function readClock(text: string): Clock | undefined {
  const [, from, to] = /^(\d\d?[:.h]\d\d) ?(?:[-–]|bis) ?(\d\d?[:.h]\d\d.*)$/.exec(text) ?? [];
  if (from && to) {
    const [time, until] = [readWallTime(from), readWallTime(to)];
    return time && until ? {time, until} : undefined;
  }
  const zone = / ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)$/.exec(text);
  const time = readWallTime(text.slice(0, zone?.index));
  if (!time || !zone) return time ? {time} : undefined;
  return {time, offset: (zone[1] === '-' ? -1 : 1) * (Number(zone[2] ?? 0) * 60 + Number(zone[3] ?? 0))};
}

/** `20`, `20 Min.`, `00:20`, `1h30`, `1,5 Std.`. NaN for anything else. */
export function readLength(cell: string): number {
  const text = cleanFigures(cell);
  const [, hours, minutes = 0] = /^(\d\d?) ?[:h] ?(\d\d)(?::00| ?min)?$/i.exec(text) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  if (/^\d[.,]?\d*e[+-]?\d+$/i.test(text)) return Number(text.replace(',', '.'));
  const inHours = /^(\d+(?:[.,]\d+)?) ?(?:h|std|stunden?|hours?)\.?$/i.exec(text)?.[1];
  return inHours ? Number(inHours.replace(',', '.')) * 60 : (readNumber(text.replace(/ ?(?:mn|')$/, '')) ?? NaN);
}

export const isYes = (cell: string): boolean =>
  /^(1|-1|x|ja|j|ein|wahr|yes|y|on|true|oui|vrai|s[iì]|vero)$/i.test(cell);

/** A status, or the beginning of a subject. A moved appointment has a second row at its new time. */
export const saysCancelled = (text: string): boolean =>
  /abgesagt|absage|storn|gelöscht|verschoben|cancel|deleted|moved|rescheduled|annul|supprimé|déplacé|disdett|spostat/i.test(
    text.replace(/\b(nicht|not|non) \p{L}+/giu, ''),
  );

/** `Müster, Jörg` is Jörg Müster. */
export const withFirstNameFirst = (name: string): string => name.replace(/^([^,]+?) ?, ?([^,]+)$/, '$2 $1');
