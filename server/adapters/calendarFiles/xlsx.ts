import {Unzip, UnzipInflate, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import {countKnown} from '#common/domain/imports/headings';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {iso, MINUTE} from '#common/domain/time';
import {RefusedFile, tableOf, type Table} from './table';

/** This much can unpack to 16 MB, which is as far as the limit can be overshot. */
const PACKED_BYTES_AT_ONCE = 16 * 1024;
const MOST_PARTS = 2000;

/** Counts what really comes out, since a zip's stated sizes may lie, and packs that for the reader. */
function withinLimit(file: Buffer): Buffer {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip(part => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      if (size > IMPORT_LIMITS.unpackedBytes || parts.size > MOST_PARTS) throw new RefusedFile('import_too_large');
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < file.length; at += PACKED_BYTES_AT_ONCE) {
    unzip.push(file.subarray(at, at + PACKED_BYTES_AT_ONCE), at + PACKED_BYTES_AT_ONCE >= file.length);
  }
  const unpacked = Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
  return Buffer.from(zipSync(unpacked, {level: 0}).buffer);
}

/** The reader labels the wall clock as UTC, a millisecond short at times. A time alone lies on the sheet's day zero. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const [day = '', time = ''] = iso(Math.round(cell.getTime() / MINUTE) * MINUTE).split(/T|:00\.000Z/);
  if (day <= '1904-01-01') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** Without a choice, the first sheet whose headings we know. */
export async function readXlsx(
  file: Buffer,
  chosen?: number,
): Promise<{table: Table; sheets: string[]; sheet: number}> {
  const all = await readXlsxFile(withinLimit(file));
  const filled = all.filter(({data}) => data.length > 0);
  const tables = filled.map(({data}) => tableOf(data.map((cells, at) => ({row: at + 1, cells: cells.map(cellText)}))));
  const known = tables.findIndex(({headings, rows}) => countKnown(headings) >= 2 && rows.length > 0);
  const sheet = chosen ?? Math.max(known, 0);
  const table = tables[sheet];
  if (!table) throw new RefusedFile('import_empty');
  return {table, sheet, sheets: filled.map(({sheet: name}) => name)};
}
