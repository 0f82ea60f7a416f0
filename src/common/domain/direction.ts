export type Direction = 'ltr' | 'rtl';

export const directionOf = (language: string): Direction => (language === 'ar' ? 'rtl' : 'ltr');

/** Takes its direction from its own first letter, and none from its neighbours. Without letters it runs left to right. */
export const isolated = (text: string): string => `\u2068${text}\u2069`;

/** A text's first letter decides its direction, and that may be a Latin name's. So an Arabic text begins with a mark. */
export const readFromTheRight = (text: string): string =>
  /^(?![\u0621-\u06d3\u200f])[^]*[\u0621-\u06d3\u2068]/.test(text) ? `\u200f${text}` : text;

const ARABIC = /[\u0621-\u06d3]/;

/** For a value in a sentence that runs from the left. An Arabic name would draw the figures beside it to its wrong side. */
export const isolatedIfArabic = (text: string): string => (ARABIC.test(text) ? `\u200e${isolated(text)}` : text);

/** Only from a word's start, so that a link stays as it is. */
const FIGURES =
  /(^|[\s\u0621-\u06d3\u200f])((?:\+|\(\+?\d+\) ?)?\d+(?:[:.]\d+)*(?:(?:[ \u00a0–/-]| \/ | ?\(\d+\) ?)\d+(?:[:.]\d+)*)+)/g;

/** From the right, `116 117` would show as `117 116`, and `8:00–12:00` as `12:00–8:00`. */
export const withFiguresInOrder = (text: string): string =>
  text.replace(FIGURES, (_, before: string, figures: string) => before + isolated(figures));
