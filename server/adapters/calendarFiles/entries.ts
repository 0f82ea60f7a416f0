// From a table's rows to appointments.
import * as z from 'zod/mini';
import {Email} from '#common/contract/fields';
import type {PreviewItem, SkippedRow} from '#common/contract/imports';
import {endOf} from '#common/domain/booking/booking';
import {
  inOrder,
  isYes,
  readClock,
  readDay,
  readLength,
  saysCancelled,
  splitDateAndTime,
  withFirstNameFirst,
  type Clock,
} from '#common/domain/imports/cells';
import type {DateOrder, Fault, Field, Remark} from '#common/domain/imports/terms';
import {cleanLine, readBirthDate} from '#common/domain/input/typed';
import {LIMITS} from '#common/domain/limits';
import type {Country} from '#common/domain/practice/countries';
import {DAY, dayOf, existingInstant, iso, MINUTE, minutesOf, type Day, type Instant} from '#common/domain/time';
import {readPhone} from '#server/core/phone';
import type {Period} from './ics';
import {MOST_QUOTED, type TableRow} from './table';

export interface Entry extends Omit<PreviewItem, 'start'> {
  start: Instant;
  kind: string | null;
  squeezed: boolean;
}

export interface Reading extends Period {
  country: Country;
  fields: Field[];
  dateOrder: DateOrder | null;
  defaultMinutes: number;
}

type Cell = (field: Field) => string;
type Skip = NonNullable<TableRow['skip']>;
/** Without `minutes`, the row has no length. */
type Timing = {start: Instant; minutes?: number; skip?: undefined} | {start?: Instant; skip: Skip};

const MINUTES_A_DAY = DAY / MINUTE;

const unreadable = (fault: Fault, value: string): Skip => ({
  reason: 'unreadable',
  fault,
  value: value.slice(0, MOST_QUOTED),
});

/** Either cell may hold both halves. The date column's date counts first, and the time column's time. */
function halvesOf(dateCell: string, timeCell: string): {date: string; time: string} {
  const [first, second] = [splitDateAndTime(dateCell), splitDateAndTime(timeCell)];
  const isJunk = first.date !== '' && second.date !== '' && second.time === '';
  return {date: first.date || second.date, time: isJunk ? timeCell : second.time || first.time};
}

function instantAt(day: Day, {time, offset}: Clock, timeZone: string): Instant | null {
  if (offset === undefined) return existingInstant(day, minutesOf(time), timeZone);
  return Date.parse(day) + (minutesOf(time) - offset) * MINUTE;
}

/** Undefined where the row names no end; NaN where that cannot be read. */
function endIn(cell: Cell, day: Day, {until}: Clock, {dateOrder, timeZone}: Reading): Instant | undefined {
  const {date, time} = halvesOf(cell('endDate'), cell('endTime') || (until ?? ''));
  if (!time && !cell('endTime')) return undefined;
  const [endDay, clock] = [date ? readDay(date, dateOrder) : day, readClock(time)];
  return (endDay && clock && instantAt(endDay, clock, timeZone)) || NaN;
}

function timingOf(cell: Cell, reading: Reading): Timing {
  const {date, time} = halvesOf(cell('date'), cell('time'));
  const day = readDay(date, reading.dateOrder);
  if (!day) return {skip: unreadable('date', cell('date') || cell('time'))};
  const clock = readClock(time || '00:00');
  const start = clock && instantAt(day, clock, reading.timeZone);
  if (isYes(cell('allDay')) || !time) return {start: start ?? undefined, skip: {reason: 'all_day'}};
  if (!clock || !start) return {skip: unreadable('time', time)};
  const end = cell('minutes') ? undefined : endIn(cell, day, clock, reading);
  const minutes = cell('minutes') ? readLength(cell('minutes')) : end === undefined ? 0 : (end - start) / MINUTE;
  // The day on which the clocks go forward has 23 hours.
  if (minutes >= MINUTES_A_DAY - 60) return {start, skip: {reason: 'all_day'}};
  if (!(minutes >= 0)) return {start, skip: unreadable('minutes', cell('minutes') || cell('endTime'))};
  return {start, minutes: Math.round(minutes) || undefined};
}

const nameIn = (cell: Cell): string =>
  cleanLine(`${cell('firstName')} ${cell('lastName')}`) ||
  cleanLine(withFirstNameFirst(cell('surnameFirst')) || cell('name'));

/** A spreadsheet turns `+49171…` into the number `49171…`, which would be a landline in Leer. */
function phoneIn(text: string, country: Country): string | undefined {
  const withPlus = /^[1-9]\d{10,}$/.test(text) ? readPhone(`+${text}`, country) : null;
  return (withPlus?.isMobile && withPlus.country === country ? withPlus : readPhone(text, country))?.e164;
}

function detailsOf(cell: Cell, reading: Reading): Omit<Entry, 'row' | 'start' | 'minutes' | 'calendar'> {
  const remarks: Remark[] = [];
  const cut = (text: string, most: number, remark: Remark): string => {
    const letters = text.length > most ? [...text] : [];
    if (letters.length <= most) return text;
    remarks.push(remark);
    return `${letters.slice(0, most - 1).join('')}…`;
  };
  const checked = (text: string, read: (text: string) => string | undefined, remark: Remark): string | null => {
    const value = text ? read(text) : null;
    if (value === undefined) remarks.push(remark);
    return value ?? null;
  };
  const today = dayOf(reading.now, reading.timeZone);
  const readBirth = (text: string): Day | undefined => {
    const {value} = readBirthDate(inOrder(splitDateAndTime(text).date, reading.dateOrder), today);
    return value && value <= today ? value : undefined;
  };
  const numberIn = (text: string): string | undefined => (text && phoneIn(text, reading.country)) || undefined;
  return {
    name: cut(nameIn(cell), LIMITS.name, 'name_cut'),
    reason: cut(cell('reason'), LIMITS.reason, 'reason_cut') || null,
    birthDate: checked(cell('birthDate'), readBirth, 'bad_birth_date'),
    phone: checked(cell('mobile') || cell('phone'), text => numberIn(text) ?? numberIn(cell('phone')), 'bad_phone'),
    email: checked(cell('email'), text => z.safeParse(Email, text).data, 'bad_email'),
    kind: cell('kind') || null,
    squeezed: isYes(cell('squeezed')),
    remarks,
  };
}

/** Outlook marks a cancellation in the subject: `Abgesagt: Jörg Müster`. */
const isCancelled = (cell: Cell): boolean =>
  saysCancelled(cell('status')) ||
  isYes(cell('cancelled')) ||
  saysCancelled(/^\p{L}+ ?:/u.exec(cell('name'))?.[0] ?? '');

export function readRow({row, cells, skip}: TableRow, reading: Reading): Entry | SkippedRow {
  const cell: Cell = field => cells[reading.fields.indexOf(field)] ?? '';
  const calendar = cleanLine(cell('calendar')).slice(0, MOST_QUOTED) || null;
  const timing = timingOf(cell, reading);
  const skipped = (why: Skip): SkippedRow => ({
    row,
    ...why,
    start: timing.start ? iso(timing.start) : null,
    name: nameIn(cell).slice(0, MOST_QUOTED) || null,
    calendar,
  });
  if (skip) return skipped(skip);
  if (isCancelled(cell)) return skipped({reason: 'cancelled'});
  if (timing.skip) return skipped(timing.skip);
  const {start, minutes = reading.defaultMinutes} = timing;
  if (endOf({start, minutes}) <= reading.now) return skipped({reason: 'past'});
  if (start > reading.horizon) return skipped({reason: 'too_far'});
  const details = detailsOf(cell, reading);
  if (!details.name) return skipped(unreadable('name', ''));
  if (!timing.minutes) details.remarks.push('no_length');
  return {row, start, minutes, calendar, ...details};
}

export const isEntry = (read: Entry | SkippedRow): read is Entry => 'remarks' in read;
