import type {GdtCharset, Partners} from '#common/domain/gdt/files';
import {cleanLine, cleanText} from '#common/domain/input/typed';
import type {Day, WallTime} from '#common/domain/time';
import {CHARSET_CODES, encode, spellable} from './charsets';
import type {PatientRecord} from './readPatients';
import {LINE_OVERHEAD} from './records';

export interface Addressing extends Partners {
  charset: GdtCharset;
}

/** A field without content is left out. */
type Entry = [field: string, content: string | null | undefined];

const LONGEST_NAME = 28;
const LONGEST_TEXT = 60;
/** Field 8100 has five digits, and these lines leave room for the rest of the record. */
const MOST_TEXT_LINES = 1400;

const digits = (value: number, count: number): string => String(value).padStart(count, '0');

/** The longest beginning that fits into so many bytes. */
function cut(text: string, bytes: number, charset: GdtCharset): string {
  if (charset !== 'utf8') return text.slice(0, bytes);
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(bytes)).read);
}

function wrap(text: string, charset: GdtCharset): string[] {
  const lines: string[] = [];
  for (let rest of spellable(cleanText(text).replaceAll('\t', ' '), charset).split('\n')) {
    do {
      const fitting = cut(rest, LONGEST_TEXT, charset);
      const gap = fitting === rest ? -1 : rest.lastIndexOf(' ', fitting.length);
      const end = gap > 0 ? gap : fitting.length;
      // An empty field may be dropped, and the blank line with it.
      lines.push(rest.slice(0, end) || ' ');
      rest = rest.slice(end).trimStart();
    } while (rest);
  }
  return lines;
}

/** A record of GDT 2.1. Its contents are single lines that the character set can spell. */
function writeRecord(type: string, {ownName, softwareName, charset}: Addressing, entries: Entry[]): Buffer {
  function lineOf([field, content]: Entry): Buffer[] {
    if (!content) return [];
    const bytes = encode(content, charset);
    return [Buffer.from(digits(bytes.length + LINE_OVERHEAD, 3) + field), bytes, Buffer.from('\r\n')];
  }
  const withSize = (size: number): Buffer => {
    const head: Entry[] = [
      ['8000', type],
      ['8100', digits(size, 5)],
      ['8315', spellable(softwareName, charset)],
      ['8316', ownName],
      ['9206', CHARSET_CODES[charset]],
      ['9218', '02.10'],
    ];
    return Buffer.concat([...head, ...entries].flatMap(lineOf));
  };
  return withSize(withSize(0).length);
}

/** The record must have a patient number. Zero stands in for the one that we are asking for. */
export const writePatientRequest = (addressing: Addressing): Buffer => writeRecord('6300', addressing, [['3000', '0']]);

export interface Result {
  patient: Pick<PatientRecord, 'namePrefix' | 'lastName' | 'firstName' | 'birthDate'> & {patientNumber: string};
  procedure: string;
  day: Day;
  time: WallTime;
  title: string;
  text: string;
  /** The last line of a text that is too long. */
  continued: string;
  pdfPath: string;
}

const gdtDate = (day: Day): string => day.split('-').reverse().join('');

export function writeResult(addressing: Addressing, {patient, ...result}: Result): Buffer {
  const {charset} = addressing;
  const fitted = (text: string | null, bytes: number): string =>
    cut(spellable(cleanLine(text ?? ''), charset), bytes, charset);
  const lines = wrap(result.text, charset);
  if (lines.length > MOST_TEXT_LINES) lines.splice(MOST_TEXT_LINES, Infinity, ...wrap(result.continued, charset));
  return writeRecord('6310', addressing, [
    // Never shortened: a part of it would be another patient's number.
    ['3000', patient.patientNumber],
    ['3100', fitted(patient.namePrefix, 15)],
    ['3101', fitted(patient.lastName, LONGEST_NAME)],
    ['3102', fitted(patient.firstName, LONGEST_NAME)],
    ['3103', patient.birthDate && gdtDate(patient.birthDate)],
    ['8402', fitted(result.procedure, 6)],
    ['6200', gdtDate(result.day)],
    ['6201', `${result.time.replace(':', '')}00`],
    ...lines.map((line): Entry => ['6228', line]),
    ['6302', '000001'],
    ['6303', 'PDF'],
    ['6304', fitted(result.title, LONGEST_TEXT)],
    ['6305', result.pdfPath],
  ]);
}
