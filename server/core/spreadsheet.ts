import {stringify} from 'csv-stringify/sync';

type Cell = string | number | null | undefined;

/** An Excel that splits at commas would start a cell in the middle of a text, where `escape_formulas` does not look. */
const asText = (cell: Cell): Cell => (typeof cell === 'string' ? cell.replace(/,(?=[\s"]*[=+\-@])/g, ",'") : cell);

/**
 * For Excel in Germany, Austria and Switzerland: a byte order mark and semicolons. Pass whole numbers only, since these
 * countries differ on the decimal mark.
 */
export const csvText = (rows: readonly (readonly Cell[])[], {bom = true} = {}): string =>
  stringify(
    rows.map(row => row.map(asText)),
    {bom, delimiter: ';', record_delimiter: 'windows', escape_formulas: true},
  );

/** Takes away the apostrophes that keep a spreadsheet from running a cell as a formula. */
export const withoutFormulaGuard = (cell: string): string => cell.replace(/(^|,)'(?=[\s"]*[=+\-@＝＋－＠])/g, '$1');
