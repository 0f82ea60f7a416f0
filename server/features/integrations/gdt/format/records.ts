import iconv from 'iconv-lite';
import {fileProblems} from '#common/contract/gdt';
import {Refusal} from '#server/core/refusal';

/** Three digits of length, four of field, and CRLF. */
export const LINE_OVERHEAD = 9;

export interface Line {
  field: string;
  /** Not decoded yet: the record's field 9206 has a say in that. */
  content: Buffer;
  /** The length that the line states. */
  stated: number;
}

export interface Field extends Line {
  /** The names of the objects of GDT 3 that it stands in. */
  objects: string[];
}

const OPENS_OBJECT = ['8002', '8200'];
const CLOSES_OBJECT = ['8003', '8201'];

export const asAscii = (line: Line | undefined): string | undefined => line?.content.toString('latin1').trim();

export const firstOf = <Each extends Line>(lines: readonly Each[], wanted: string): Each | undefined =>
  lines.find(({field}) => field === wanted);

const incomplete = (cause: string): Refusal =>
  new Refusal(fileProblems.gdt_incomplete, {message: `The file is incomplete: ${cause}`});

/** One character for each byte, without a byte order mark and without the padding or Ctrl-Z at the end. */
function byteText(file: Buffer): string {
  const isUtf16 = ['fffe', 'feff'].includes(file.toString('hex', 0, 2));
  const bytes = isUtf16 ? Buffer.from(iconv.decode(file, 'utf16')) : file;
  const end = bytes.findLastIndex(byte => byte !== 0 && byte !== 0x1a) + 1;
  return bytes.toString('latin1', 0, end).replace(/^\xef\xbb\xbf/, '');
}

/** Some programs leave CRLF out of the length, so the last line is held to the way in which the first one counts. */
function isCutShort(last: Line, first: Line): boolean {
  const overhead = Math.min(LINE_OVERHEAD, first.stated - first.content.length);
  return last.content.length + overhead < last.stated;
}

/** Lines end where the line break is, since their stated lengths are often wrong. */
function readLines(file: Buffer): Line[] {
  const texts = byteText(file).split(/\r\n|\r|\n/);
  const lines: Line[] = [];
  for (const [index, text] of texts.entries()) {
    const isOpenEnded = index === texts.length - 1;
    if (text.trim() === '') continue;
    if (isOpenEnded && /^\d{1,6}$/.test(text)) throw incomplete('it ends inside a line');
    const [, stated, field, content = ''] = /^[ \t]*(\d{3})(\d{4})(.*)$/s.exec(text) ?? [];
    if (lines.length === 0 && field !== '8000') throw new Refusal(fileProblems.gdt_not_gdt);
    if (!field) {
      const message = `Line ${index + 1} does not begin with a length of three digits and a field of four`;
      throw new Refusal(fileProblems.gdt_bad_line, {message, details: {line: index + 1}});
    }
    const line = {field, content: Buffer.from(content, 'latin1'), stated: Number(stated)};
    if (isOpenEnded && (!lines[0] || isCutShort(line, lines[0]))) throw incomplete('it ends inside a line');
    lines.push(line);
  }
  if (lines.length === 0) throw incomplete('it is empty');
  return lines;
}

function refuseIfIncomplete(record: Field[]): void {
  if (firstOf(record, '8001')) return;
  if (firstOf(record, '8002')) throw incomplete('the record has no end (field 8001)');
  const stated = Number(asAscii(firstOf(record, '8100')));
  // Counted as it was written: a changed line break or character set makes a whole file shorter.
  const size = record.reduce((sum, line) => sum + Math.max(line.stated, line.content.length + LINE_OVERHEAD), 0);
  if (stated - size >= LINE_OVERHEAD) throw incomplete(`the record has ${size} bytes, and field 8100 says ${stated}`);
}

/** A file's records, each whole and beginning with its type. */
export function readRecords(file: Buffer): Field[][] {
  const records: Field[][] = [];
  let objects: string[] = [];
  for (const line of readLines(file)) {
    if (line.field === '8000') {
      records.push([]);
      objects = [];
    }
    // Real objects nest a few deep. The bound keeps a file of nothing but openings cheap.
    if (OPENS_OBJECT.includes(line.field)) objects = [...objects.slice(-15), asAscii(line) ?? ''];
    records.at(-1)?.push({...line, objects});
    if (CLOSES_OBJECT.includes(line.field)) objects = objects.slice(0, -1);
  }
  records.forEach(refuseIfIncomplete);
  return records;
}
