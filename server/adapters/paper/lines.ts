import bidiFactory from 'bidi-js';
import type {Letter} from './typefaces';

/** Letters of one typeface and direction, which are shaped together. */
export type Run = Letter;

const bidi = bidiFactory();

const joined = (letters: Letter[]): string => letters.map(({text}) => text).join('');

/** A line's runs from left to right. Within a run, the typeface itself turns Arabic letters round. */
export function runsOf(line: Letter[]): Run[] {
  const whole = joined(line);
  const embedding = bidi.getEmbeddingLevels(whole);
  const order = bidi.getReorderedIndices(whole, embedding);
  const runs: (Run & {start: number; joins: boolean})[] = [];
  let start = 0;
  for (const {text, face} of line) {
    const backwards = (embedding.levels[start] ?? 0) % 2 === 1;
    // Arabic digits run forwards, and a space or bracket between Arabic words backwards: those are placed one by one.
    const joins = backwards === (face === 'arabic');
    const last = runs.at(-1);
    if (joins && last?.joins && last.face === face) last.text += text;
    else runs.push({text: (backwards && bidi.getMirroredCharacter(text)) || text, face, start, joins});
    start += text.length;
  }
  return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start));
}

const trimmed = (line: Letter[]): Letter[] => (line.at(-1)?.text === ' ' ? line.slice(0, -1) : line);

/** Breaks after a space or hyphen, or else `anywhere`. */
export function linesOf(letters: Letter[], fits: (line: Letter[]) => boolean, anywhere: boolean): Letter[][] {
  const lines: Letter[][] = [];
  let word: Letter[] = [];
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
