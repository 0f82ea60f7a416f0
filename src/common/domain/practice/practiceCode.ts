import {cleanFigures} from '../input/typed';

/** No 0/O, 1/I/L or U/V: a code is read off a door and over the phone. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTWXYZ23456789';
export const CODE_LENGTH = 6;

/** A code as people type or paste it: any letter case, with spaces or a dash, as the whole link, from a sentence's end. */
export function readPracticeCode(typed: string): string | null {
  const inLink = /\/p\/([^/?#]+)/i.exec(typed)?.[1];
  const code = cleanFigures(inLink ?? typed)
    .replace(/%20|[\s\u2010-\u2015-]|[.,;!)]{1,3}$/g, '')
    .toUpperCase();
  return code.length === CODE_LENGTH && /^[A-Z0-9]+$/.test(code) ? code : null;
}

export const practiceLink = (serverUrl: string, code: string): string => `${serverUrl}/p/${code}`;
