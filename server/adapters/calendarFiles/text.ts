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
