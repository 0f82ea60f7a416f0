import {analyse} from 'chardet';
import iconv from 'iconv-lite';
import {ENCODINGS, type Encoding} from '#common/domain/imports/terms';

const SAMPLE_BYTES = 32 * 1024;

/** The likeliest of those that a practice's programs write. Only bytes beyond ASCII can tell, so the sample starts there. */
export function encodingOf(file: Buffer): Encoding {
  const first = file.findIndex(byte => byte > 0x7f);
  if (first < 0) return 'UTF-8';
  const likely = analyse(file.subarray(first, first + SAMPLE_BYTES)).filter(({confidence}) => confidence > 50);
  return likely.flatMap(({name}) => ENCODINGS.filter(known => known === name))[0] ?? 'windows-1252';
}

export const textOf = (file: Buffer, encoding: Encoding): string => iconv.decode(file, encoding);

/** Some programs fold a calendar's lines by bytes, in the middle of a letter (RFC 5545, 3.1). */
export function withWholeLetters(file: Buffer): Buffer {
  if (!file.subarray(0, 100).includes('BEGIN:VCALENDAR')) return file;
  return Buffer.from(file.toString('latin1').replace(/\r?\n[ \t](?=[\x80-\xbf])/g, ''), 'latin1');
}
