// Runs in the file worker, and knows nothing of the practice's calendar.
import {createHash} from 'node:crypto';
import type {ImportChoices, ImportPreview, SkippedRow} from '#common/contract/imports';
import {orderShownBy, splitDateAndTime} from '#common/domain/imports/cells';
import {fieldsOf} from '#common/domain/imports/headings';
import {DEFAULT_MINUTES, IMPORT_LIMITS, type Field} from '#common/domain/imports/terms';
import type {Country} from '#common/domain/practice/countries';
import {isEntry, readRow, type Entry} from './entries';
import type {Period} from './ics';
import {RefusedFile, type Table} from './table';
import {encodingOf, textOf, withWholeLetters} from './text';

export interface FileToRead extends Period {
  file: Buffer;
  country: Country;
  choices: ImportChoices;
}

type Layout = Omit<ImportPreview, 'items' | 'skipped' | 'doctors'>;

export interface ReadFile {
  layout: Layout;
  /** The same for the same sheet of the same file. */
  digest: string;
  calendars: {calendar: string | null; rows: number}[];
  /** `Entry`s by start, and `SkippedRow`s, as pieces of JSON, so that the server can take them in bit by bit. */
  entries: string[];
  skipped: string[];
}

const ROWS_IN_PIECE = 500;
const DATE_FIELDS: readonly Field[] = ['date', 'time', 'endDate', 'endTime', 'birthDate'];
const NAME_FIELDS: readonly Field[] = ['name', 'surnameFirst', 'lastName', 'firstName'];

const inPieces = (rows: unknown[]): string[] =>
  Array.from({length: Math.ceil(rows.length / ROWS_IN_PIECE)}, (_, piece) =>
    JSON.stringify(rows.slice(piece * ROWS_IN_PIECE, (piece + 1) * ROWS_IN_PIECE)),
  );

type Opened = Pick<Layout, 'format' | 'encoding' | 'sheets' | 'sheet'> & {table: Table};

async function open({file, choices, ...period}: FileToRead): Promise<Opened> {
  const signature = file.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw new RefusedFile('import_old_excel');
  if (signature === '504b0304') {
    return {format: 'xlsx', encoding: null, ...(await (await import('./xlsx')).readXlsx(file, choices.sheet))};
  }
  const whole = withWholeLetters(file);
  const {encoding = encodingOf(whole)} = choices;
  const text = textOf(whole, encoding);
  if (text.includes('\0') || text.startsWith('%PDF')) throw new RefusedFile('import_unreadable');
  const known = {encoding, sheets: [], sheet: 0};
  return /^\s*BEGIN:VCALENDAR/i.test(text)
    ? {...known, format: 'ics', table: (await import('./ics')).readIcs(text, period)}
    : {...known, format: 'csv', table: (await import('./csv')).readCsv(text)};
}

/** The file shows its order where some date can be read in only one way, and none in only the other. */
function dateOrderOf({rows}: Table, fields: Field[]): Pick<Layout, 'dateOrder' | 'ambiguousDate'> {
  const firstShowing = new Map<ReturnType<typeof orderShownBy>, {row: number; value: string}>();
  const columns = DATE_FIELDS.map(field => fields.indexOf(field));
  for (const {row, cells} of rows) {
    for (const column of columns) {
      if (!/\d ?[/-] ?\d\d? ?[/-] ?\d/.test(cells[column] ?? '')) continue;
      const {date: value} = splitDateAndTime(cells[column] ?? '');
      const order = orderShownBy(value);
      if (!firstShowing.has(order)) firstShowing.set(order, {row, value});
    }
  }
  const [dayFirst, monthFirst] = [firstShowing.get('dayFirst'), firstShowing.get('monthFirst')];
  if (!dayFirst !== !monthFirst) return {dateOrder: dayFirst ? 'dayFirst' : 'monthFirst', ambiguousDate: null};
  return {dateOrder: null, ambiguousDate: firstShowing.get('either') ?? monthFirst ?? null};
}

function layoutOf({table, ...opened}: Opened, choices: ImportChoices): Layout {
  const {headings, headingRow, rows} = table;
  const fields = (choices.columns?.split(',') as Field[] | undefined) ?? table.fields ?? fieldsOf(headings);
  const columns = headings.map((heading, column) => ({
    heading: heading.slice(0, 80),
    example: rows.find(({cells}) => cells[column])?.cells[column]?.slice(0, 80) ?? '',
    field: fields[column] ?? 'ignored',
  }));
  const has = (wanted: readonly Field[]): boolean => columns.some(({field}) => wanted.includes(field));
  const dated = fields.indexOf('date');
  const hasTime = has(['time']) || rows.some(({cells}) => splitDateAndTime(cells[dated] ?? '').time);
  const hasDate = has(['date']) || rows.some(({cells}) => splitDateAndTime(cells[fields.indexOf('time')] ?? '').date);
  const {dateOrder: shown, ambiguousDate} = dateOrderOf(table, fields);
  const dateOrder = choices.dateOrder ?? shown;
  const isComplete = opened.format === 'ics' ? has(['time', 'date']) : hasTime && hasDate;
  const question =
    !isComplete || !has(NAME_FIELDS) ? 'import_columns' : ambiguousDate && !dateOrder ? 'import_date_order' : null;
  return {...opened, headingRow, columns, dateOrder, ambiguousDate, question};
}

/** Also those with no row to import: staff's choices go by place in this list, which must not shift as time passes. */
function calendarsOf(rows: (Entry | SkippedRow)[]): ReadFile['calendars'] {
  const counts = new Map<string | null, number>();
  for (const row of rows) counts.set(row.calendar, (counts.get(row.calendar) ?? 0) + Number(isEntry(row)));
  return [...counts]
    .map(([calendar, rows]) => ({calendar, rows}))
    .sort((a, b) => (a.calendar ?? '').localeCompare(b.calendar ?? ''));
}

export async function readCalendarFile(given: FileToRead): Promise<ReadFile | {refused: RefusedFile['code']}> {
  const {file, choices} = given;
  let opened: Opened;
  try {
    opened = await open(given);
  } catch (error) {
    return {refused: error instanceof RefusedFile ? error.code : 'import_unreadable'};
  }
  if (opened.table.rows.length === 0 && opened.sheets.length < 2) return {refused: 'import_empty'};
  const layout = layoutOf(opened, choices);
  const digest = createHash('sha256').update(file).update(String(layout.sheet)).digest('hex');
  const unread = {digest, calendars: [], entries: [], skipped: []};
  if (layout.question) return {...unread, layout};

  const fields = layout.columns.map(({field}) => field);
  const reading = {...given, fields, dateOrder: layout.dateOrder, defaultMinutes: choices.minutes ?? DEFAULT_MINUTES};
  const rows = opened.table.rows.map(row => readRow(row, reading));
  const entries = rows.filter(isEntry).sort((a, b) => a.start - b.start);
  const calendars = calendarsOf(rows);
  if (calendars.length > IMPORT_LIMITS.doctors) {
    return {...unread, layout: {...layout, question: 'import_too_many_doctors'}};
  }
  return {layout, digest, calendars, entries: inPieces(entries), skipped: inPieces(rows.filter(row => !isEntry(row)))};
}
