// From a file's text to its calendars. A line that cannot be read costs its own event, not the file.
import ICAL from 'ical.js';
import {IMPORT_LIMITS} from '#common/domain/imports/terms';
import {RefusedFile} from './table';

/** As ical.js parses them (jCal, RFC 7265). Its classes are too slow for a whole calendar. */
export type Property = [name: string, parameters: Record<string, string | undefined>, type: string, ...unknown[]];
export type Component = [name: string, properties: Property[], components: Component[]];

/** The property that stands in for such a line, and quotes it. */
export const BROKEN_LINE = 'x-broken-line';

/** Editors leave spaces at the ends of lines. Before a folded line's next part, a space belongs to the text. */
const tidied = (text: string): string =>
  text
    .replaceAll('\x1a', '')
    .trim()
    .split(/\r\n?|\n/)
    .map((line, at, lines) => (/^[ \t]+\S/.test(lines[at + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');

function isReadable(line: string): boolean {
  try {
    return !line || /^(BEGIN|END):/i.test(line) || Boolean(ICAL.parse.property(line));
  } catch {
    return false;
  }
}

function withBrokenLinesMarked(text: string): string {
  let broken = 0;
  const marked = (line: string): string => {
    if (isReadable(line)) return line;
    if (++broken > IMPORT_LIMITS.rows) throw new RefusedFile('import_unreadable');
    return `${BROKEN_LINE}:${line}`;
  };
  const unfolded = text.replace(/\n[ \t]/g, '');
  return unfolded.split('\n').map(marked).join('\n');
}

function parse(text: string): unknown[] {
  try {
    return ICAL.parse(text) as unknown[];
  } catch {
    return ICAL.parse(withBrokenLinesMarked(text)) as unknown[];
  }
}

/** Refuses a file whose BEGINs and ENDs do not pair up, since nobody could say which events it has lost. */
export function calendarsIn(text: string): Component[] {
  const parsed = parse(tidied(text));
  const roots = (typeof parsed[0] === 'string' ? [parsed] : parsed) as Component[];
  const isWhole = ([name, properties]: Component): boolean =>
    name === 'vcalendar' && !properties.some(([property]) => property === 'dtstart');
  if (!roots.every(isWhole)) throw new RefusedFile('import_unreadable');
  return roots;
}
