import {randomInt} from 'node:crypto';
import {CODE_ALPHABET, CODE_LENGTH} from '#common/domain/practice/practiceCode';

/** In letters and digits that cannot be taken for one another. */
export const randomCode = (length = CODE_LENGTH): string =>
  Array.from({length}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
