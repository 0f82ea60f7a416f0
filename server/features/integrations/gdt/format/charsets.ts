import {isAscii, isUtf8} from 'node:buffer';
import anyAscii from 'any-ascii';
import iconv from 'iconv-lite';
import type {GdtCharset} from '#common/domain/gdt/files';
import {asAscii, firstOf, type Line} from './records';

/** Field 9206. It has no value for UTF-8. */
export const CHARSET_CODES: Record<GdtCharset, string | undefined> = {
  ascii: '1',
  cp437: '2',
  cp1252: '3',
  utf8: undefined,
};

/** The German seven-bit set has the second row's letters in the places of the first row's signs. */
const SIGNS = '[\\]{|}~';
const UMLAUTS = 'ÄÖÜäöüß';

const exchange = (text: string, from: string, to: string): string =>
  [...text].map(character => to[from.indexOf(character)] ?? character).join('');

/** Name and address: where a wrong set shows, as signs among the letters. */
const isWords = ({field}: Line): boolean => ['3100', '3101', '3102', '3106', '3107', '3113'].includes(field);

const NOT_IN_A_NAME = /[^ -~À-ÖØ-öø-žȘ-ț\u00a0´‘’–]|(?<=\p{Ll})[ŠŒŽŸ]|(?<!\p{L})[šœ]\p{Ll}/gu;

function statedCharset(record: readonly Line[]): string {
  const version = asAscii(firstOf(record, '0001') ?? firstOf(record, '9218'));
  const code = asAscii(firstOf(record, '9206'));
  if (code === CHARSET_CODES.cp1252) return 'cp1252';
  return code !== CHARSET_CODES.cp437 && parseFloat(version ?? '') >= 3 ? 'iso-8859-15' : 'cp437';
}

/** Field 9206 is often wrong or absent. It holds unless the names make more sense in another set that GDT allows. */
export function decoderFor(record: readonly Line[]): (line: Line) => string {
  const bytes = Buffer.concat(record.map(({content}) => content));
  if (isAscii(bytes)) {
    const saysSevenBit = asAscii(firstOf(record, '9206')) === CHARSET_CODES.ascii;
    return line => {
      const text = line.content.toString();
      const hasRemark = !saysSevenBit && /\[[^\]]+]/.test(text);
      return isWords(line) && !hasRemark ? exchange(text, SIGNS, UMLAUTS) : text;
    };
  }
  if (record.every(({content}) => isUtf8(content))) return ({content}) => content.toString();
  const oddities = (charset: string): number =>
    record.filter(isWords).flatMap(({content}) => iconv.decode(content, charset).match(NOT_IN_A_NAME) ?? []).length;
  const charset = [statedCharset(record), 'cp1252', 'cp437', 'iso-8859-15'].reduce((best, other) =>
    oddities(other) < oddities(best) ? other : best,
  );
  return ({content}) => iconv.decode(content, charset);
}

/** What the set lacks is spelled in plain letters, never as "?". */
export function spellable(text: string, charset: GdtCharset): string {
  if (charset === 'utf8') return text;
  const has = (character: string): boolean =>
    charset === 'ascii'
      ? UMLAUTS.includes(character)
      : iconv.decode(iconv.encode(character, charset), charset) === character;
  const spelled = text.replace(/[^\n -~]/gu, character => (has(character) ? character : anyAscii(character)));
  return charset === 'ascii' ? exchange(spelled, SIGNS, '(/)(/)-') : spelled;
}

export const encode = (text: string, charset: GdtCharset): Buffer =>
  iconv.encode(charset === 'ascii' ? exchange(text, UMLAUTS, SIGNS) : text, charset);
