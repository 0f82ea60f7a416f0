import {splitDateAndTime, readDay} from '#common/domain/imports/cells';
import {countKnown} from '#common/domain/imports/headings';
import {IMPORT_LIMITS, type Fault, type Field, type SkipReason} from '#common/domain/imports/terms';
import {cleanText} from '#common/domain/input/typed';

export interface TableRow {
  row: number;
  cells: string[];
  /** Known before any cell is read. */
  skip?: {reason: SkipReason; fault?: Fault; value?: string; isSeries?: boolean};
}

/** What every format is read into. */
export interface Table {
  headingRow: number;
  headings: string[];
  /** Where the format says what its columns hold. */
  fields?: Field[];
  rows: TableRow[];
}

export class RefusedFile extends Error {
  constructor(readonly code: 'import_unreadable' | 'import_empty' | 'import_old_excel' | 'import_too_large') {
    super(code);
  }
}

/** Of a value that is named as being at fault. */
export const MOST_QUOTED = 80;

const ROWS_ABOVE_HEADINGS = 30;

const filledCells = ({cells}: TableRow): number => cells.filter(Boolean).length;
const holdsDate = ({cells}: TableRow): boolean => cells.some(cell => readDay(splitDateAndTime(cell).date, null));

const firstWithMost = (rows: TableRow[], count: (row: TableRow) => number): TableRow | undefined =>
  rows.toSorted((a, b) => count(b) - count(a))[0];

/** The row with the most headings that we know, or else the fullest before the first appointment. */
function findHeadings(rows: TableRow[]): TableRow | undefined {
  const top = rows.slice(0, ROWS_ABOVE_HEADINGS);
  const known = firstWithMost(top, ({cells}) => countKnown(cells));
  if (known && countKnown(known.cells) >= 2) return known;
  const first = top.findIndex(row => filledCells(row) > 2 && holdsDate(row));
  const fullest = firstWithMost(first < 0 ? top : top.slice(0, first), filledCells);
  return fullest && filledCells(fullest) > 1 ? fullest : undefined;
}

/** Without a title, empty rows, and headings that are repeated on each page. */
export function tableOf(lines: TableRow[]): Table {
  const rows = lines.map(line => ({...line, cells: line.cells.map(cleanText)})).filter(filledCells);
  const top = findHeadings(rows);
  const headingRow = top?.row ?? 0;
  const repeated = top?.cells.join();
  const below = rows.filter(({row, cells}) => row > headingRow && cells.join() !== repeated);
  const width = rows.reduce((most, {cells}) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  if (below.length > IMPORT_LIMITS.rows || width > IMPORT_LIMITS.columns) throw new RefusedFile('import_too_large');
  return {headingRow, headings: Array.from({length: width}, (_, column) => top?.cells[column] ?? ''), rows: below};
}
