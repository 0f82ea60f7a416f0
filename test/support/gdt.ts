// The practice software's side of GDT, written apart from the product's reader and writer.
import {randomUUID} from 'node:crypto';
import iconv from 'iconv-lite';
import type {Client} from './client';

export const GDT_SETTINGS = {
  ownName: 'WARTEZIM',
  softwareName: 'PRAX_EDV',
  charset: 'cp437',
  procedure: 'ALLG00',
  folderPath: '',
};

export type Fields = Record<number, string>;

export const KAETHE: Fields = {3000: '20981', 3101: 'Weiß', 3102: 'Käthe', 3103: '29021984', 3618: '0171 3920001'};

export function gdtLines(lines: [field: string, content: string][], charset = 'cp437'): Buffer {
  return Buffer.concat(
    lines.map(([field, content]) => {
      const length = String(iconv.encode(content, charset).length + 9).padStart(3, '0');
      return iconv.encode(`${length}${field}${content}\r\n`, charset);
    }),
  );
}

/** Käthe Weiß as a 6301 record, but for the fields that are given. */
export function gdtFile({8000: type = '6301', ...fields}: Fields = {}, charset = 'cp437'): Buffer {
  const rest = Object.entries({8315: 'WARTEZIM', 8316: 'PRAX_EDV', ...KAETHE, ...fields}).reverse();
  const withSize = (size: number) =>
    gdtLines([['8000', type], ['8100', String(size).padStart(5, '0')], ...rest], charset);
  return withSize(withSize(0).length);
}

/** As strict as a vendor may be: it goes by the stated lengths alone. Gives each field's contents. */
export function readStrictly(file: Buffer, charset = 'cp437'): Record<string, string[]> {
  const fields: Record<string, string[]> = {};
  for (let at = 0; at < file.length;) {
    const line = file.subarray(at, (at += Number(file.toString('latin1', at, at + 3)) || file.length));
    if (!/^\d{7}[^\r\n]+\r\n$/.test(line.toString('latin1'))) throw new Error(`Bad line before byte ${at}`);
    (fields[line.toString('latin1', 3, 7)] ??= []).push(iconv.decode(line.subarray(7, -2), charset));
  }
  if (Number(fields[8100]) !== file.length) throw new Error('Field 8100 is not the size of the file');
  return fields;
}

/** Hands a file over as a desk's browser does. Gives the latest patient that the desk then sees. */
export async function sendPatient(staff: Client, file: Buffer, query = {}) {
  const search = new URLSearchParams({ownName: 'WARTEZIM', version: randomUUID(), ...query});
  await staff.post(`/gdt/files?${search}`, file);
  return (await staff.get(`/gdt/patients?ownName=${search.get('ownName')}`)).items[0];
}
