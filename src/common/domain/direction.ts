export type Direction = 'ltr' | 'rtl';

export const directionOf = (language: string): Direction => (language === 'ar' ? 'rtl' : 'ltr');

/** Takes its direction from its own first letter, and none from its neighbours. Without letters it runs left to right. */
export const isolated = (text: string): string => `\u2068${text}\u2069`;

/** Marks a text with Arabic words or isolated values. Otherwise its first letter decides, which may be a Latin name's. */
export const readFromTheRight = (text: string): string =>
  /^(?![\u0621-\u06d3\u200f])[^]*[\u0621-\u06d3\u2068]/.test(text) ? `\u200f${text}` : text;

/** From the right, `116 117` would show as `117 116`, and `8:00–12:00` as `12:00–8:00`. */
export const withFiguresInOrder = (text: string): string =>
  text.replace(/(?:\+|\b)\d+(?:[:.]\d+)*(?:(?:[ \u00a0–/-]| ?[(/)] ?)\d+(?:[:.]\d+)*)+/g, isolated);
