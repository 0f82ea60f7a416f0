// Names and numbers within Arabic text that other programs show. Only the two oldest direction marks are used, since
// not every mail program or phone knows Unicode's isolates.
import {directionOf} from '#common/domain/direction';
import type {Language} from '#common/domain/languages';

const [LEFT_TO_RIGHT, RIGHT_TO_LEFT] = ['\u200e', '\u200f'];

/** Among Arabic words, `040 123456` would show as `123456 040`, and `1. Stock` as `Stock .1`. */
export const inOwnOrder = (language: Language, value: string): string =>
  directionOf(language) === 'ltr' || /^$|\p{Script=Arabic}/u.test(value)
    ? value
    : LEFT_TO_RIGHT + value + LEFT_TO_RIGHT;

/** A text's first letter decides its direction, and that may be a Latin name's. */
export const inReadingOrder = (language: Language, text: string): string =>
  directionOf(language) === 'ltr' ? text : RIGHT_TO_LEFT + text;
