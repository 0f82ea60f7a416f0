import type {TextStyle} from 'react-native';
import {font} from '#common/theme';

/** Of a bold letter in a word, in units of the type's size. */
const LETTER_WIDTH = 0.62;
const LINE_HEIGHT = 1.15;

/** Bold type, as large as keeps the longest word whole: "Behandlungszimmer" is an everyday room. */
export function fittingType(text: string, width: number, {least, most}: {least: number; most: number}): TextStyle {
  const longest = Math.max(...text.split(/[\s-]/).map(word => word.length));
  const size = Math.max(least, Math.min(most, Math.floor(width / (longest * LETTER_WIDTH))));
  return font(size, Math.round(size * LINE_HEIGHT), '700');
}
