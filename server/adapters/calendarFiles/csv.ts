import Papa from 'papaparse';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {withoutFormulaGuard} from '#server/core/spreadsheet';
import {RefusedFile, tableOf, type Table, type TableRow} from './table';

/** Room for a title and an empty row after each appointment. */
const MOST_LINES = 2 * IMPORT_LIMITS.rows + 100;

/** `="0171 3920001"` is how exports keep a spreadsheet from dropping the zero. */
const plainCell = (cell: string): string => withoutFormulaGuard(cell.replace(/^="([^"]*)"$/, '$1'));

const hasStrayQuote = ({errors}: {errors: Papa.ParseError[]}): boolean => errors.some(({type}) => type === 'Quotes');

export function readCsv(file: string): Table {
  const text = file.replace(/\r\n?/g, '\n');
  const {delimiter} = Papa.parse(text.slice(0, 100_000), {preview: 10, skipEmptyLines: 'greedy'}).meta;
  const format = {delimiter, newline: '\n'} as const;
  const rows: TableRow[] = [];
  function add(cells: string[], isBroken = false): void {
    const skip = isBroken ? ({reason: 'unreadable', fault: 'quotes'} as const) : undefined;
    if (rows.push({row: rows.length + 1, cells: cells.map(plainCell), skip}) > MOST_LINES)
      throw new RefusedFile('import_too_large');
  }
  /** A stray quotation mark swallows the rows after it, which are fine by themselves. */
  function addEachLine(lines: string): void {
    for (const line of lines.replace(/\n$/, '').split('\n')) {
      const parsed = Papa.parse<string[]>(line, format);
      add(parsed.data[0] ?? [], hasStrayQuote(parsed));
    }
  }
  let rowStart = 0;
  Papa.parse<string[]>(text, {
    ...format,
    step(result) {
      if (hasStrayQuote(result)) addEachLine(text.slice(rowStart, result.meta.cursor));
      else add(result.data);
      rowStart = result.meta.cursor;
    },
  });
  return tableOf(rows);
}
