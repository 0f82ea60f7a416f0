import bidiFactory from 'bidi-js';
import {isolated, withFiguresInOrder, type Direction} from '#common/domain/direction';
import {lettersOf, type Face, type Letter} from './typefaces';

/** With its level by Unicode's bidirectional algorithm: odd ones run from right to left. */
export interface Placed extends Letter {
  level: number;
}

/** Letters of one typeface and direction, which are shaped together. */
export type Run = Letter;

const bidi = bidiFactory();

/** Each part keeps its own order, whatever script its neighbours are in. */
export const sideBySide = (parts: string[], between = ' · '): string => parts.map(isolated).join(between);

/** A paragraph reads as its first word does, on all its lines. Direction marks have done their work after this. */
export function paragraphOf(paragraph: string, face: Face): {letters: Placed[]; direction: Direction} {
  const letters = lettersOf(withFiguresInOrder(paragraph), face);
  const {levels, paragraphs} = bidi.getEmbeddingLevels(letters.map(({text}) => text).join(''));
  let start = 0;
  const placed = letters.map(letter => {
    const level = levels[start] ?? 0;
    start += letter.text.length;
    return {...letter, level};
  });
  return {
    letters: placed.filter(({text}) => !/^\p{Bidi_Control}$/u.test(text)),
    direction: paragraphs[0]?.level ? 'rtl' : 'ltr',
  };
}

/** A line's runs from left to right. Within a run, the typeface itself turns Arabic letters round. */
export function runsOf(line: Placed[]): Run[] {
  const runs: (Placed & {joins: boolean})[] = [];
  for (const {text, face, level} of line) {
    const backwards = level % 2 === 1;
    // Arabic digits run forwards, and a space or bracket between Arabic words backwards: those are placed one by one.
    const joins = backwards === face.startsWith('arabic');
    const last = runs.at(-1);
    if (joins && last?.joins && last.face === face && last.level === level) last.text += text;
    else runs.push({text: (backwards && bidi.getMirroredCharacter(text)) || text, face, level, joins});
  }
  // The library orders the letters of a text, so one letter stands in for each run.
  const levels = Uint8Array.from(runs, ({level}) => level);
  const paragraphs = [{start: 0, end: runs.length - 1, level: 0}];
  return bidi.getReorderedIndices('x'.repeat(runs.length), {levels, paragraphs}).flatMap(index => runs[index] ?? []);
}

const trimmed = (line: Placed[]): Placed[] => (line.at(-1)?.text === ' ' ? line.slice(0, -1) : line);

/** Breaks after a space or hyphen, or else `anywhere`. */
export function linesOf(letters: Placed[], fits: (line: Placed[]) => boolean, anywhere: boolean): Placed[][] {
  const lines: Placed[][] = [];
  let word: Placed[] = [];
  for (const [index, letter] of letters.entries()) {
    word.push(letter);
    const mayBreak = anywhere || /^[ -]$/.test(letter.text) || index === letters.length - 1;
    if (!mayBreak) continue;
    const line = lines.at(-1);
    if (line && fits(trimmed([...line, ...word]))) line.push(...word);
    else lines.push(word);
    word = [];
  }
  return lines.map(trimmed);
}
