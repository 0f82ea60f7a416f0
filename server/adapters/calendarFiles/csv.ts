import Papa from 'papaparse';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {withoutFormulaGuard} from '#server/core/spreadsheet';
import {RefusedFile, tableOf, type Table, type TableRow} from './table';

/** Room for a title and an empty row after each appointment. */
const MOST_LINES = 2 * IMPORT_LIMITS.rows + 100;

export function readCsv(file: string): Table {
  const text = file.replace(/\r\n?/g, '\n');
  const sample = text.slice(0, 100_000);
  const {delimiter} = Papa.parse(sample, {preview: 10, skipEmptyLines: 'greedy'}).meta;
  const {data, errors, meta} = Papa.parse<string[]>(text, {delimiter, newline: '\n', preview: MOST_LINES});
  if (meta.truncated) throw new RefusedFile('import_too_large');
  // An open quotation mark swallows the rows after it.
  const broken = new Set(errors.filter(({type}) => type === 'Quotes').map(({row}) => row));
  return tableOf(
    data.map((cells, index): TableRow => ({
      row: index + 1,
      cells: cells.map(withoutFormulaGuard),
      ...(broken.has(index) && {skip: {reason: 'unreadable', fault: 'quotes'}}),
    })),
  );
}
