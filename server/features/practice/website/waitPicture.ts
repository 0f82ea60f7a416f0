import type {PublicQueue} from '#common/contract/queues';
import {directionOf} from '#common/domain/direction';
import type {Language} from '#common/domain/languages';
import {escapeMarkup, WAIT_PICTURE, waitPictureHeight, websiteColor} from '#common/domain/practice/website';
import {headlineFor} from '#common/domain/queue/waitAdvice';
import {wallTimeOf} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {inOwnOrder} from '#server/words/inOrder';
import {WAIT_WORDS, type WaitWords} from '#server/words/website';

const {width, heading, line} = WAIT_PICTURE;
const MARGIN = 16;
const LONGEST_NAME = 30;

const shortened = (name: string): string =>
  [...name].length > LONGEST_NAME ? `${[...name].slice(0, LONGEST_NAME - 1).join('')}…` : name;

/** What somebody who joins now would be told. */
function waitOf(queue: PublicQueue, words: WaitWords, timeZone: string): string {
  if (queue.access !== 'walk_in') return words.byAppointment;
  if (!queue.open) return words.closed;
  const {minutes, turnAt} = headlineFor(queue, {likely: queue.likelyAt, vague: queue.vague});
  if (turnAt) return words.turnAt(wallTimeOf(Date.parse(turnAt), timeZone));
  if (!queue.calling) return words.notCalling;
  return minutes === null ? words.unknown : minutes < 5 ? words.short : words.about(minutes);
}

/** Attributes only: the API's content security policy allows no style, and a picture loads no font. */
export function waitPicture({now, practice}: Scope, queues: PublicQueue[], language: Language): string {
  const words = WAIT_WORDS[language];
  const color = websiteColor(practice.primaryColor);
  const lines = queues.map(queue => ({name: queue.name, wait: waitOf(queue, words, practice.timeZone)}));
  const height = waitPictureHeight(lines.length);
  const asOf = words.asOf(wallTimeOf(now, practice.timeZone));
  const spoken = [`${words.title}, ${asOf}`, ...lines.map(({name, wait}) => `${name}: ${wait}`)].join('. ');
  const direction = directionOf(language);
  /** `x` counts from the side on which reading begins. */
  const text = (x: number, y: number, looks: string, content: string): string =>
    `<text x="${direction === 'rtl' ? width - x : x}" y="${y}" ${looks}>${escapeMarkup(content)}</text>`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`,
    ` role="img" lang="${language}" direction="${direction}" font-family="system-ui, Arial, sans-serif"><title>${escapeMarkup(spoken)}</title>`,
    `<rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="12" fill="#FFFFFF" stroke="#D5DCE2"/>`,
    text(MARGIN, 28, 'font-size="14" font-weight="700" fill="#1C2733"', words.title),
    text(width - MARGIN, 28, 'font-size="12" fill="#4C5B69" text-anchor="end"', asOf),
    ...lines.flatMap(({name, wait}, place) => [
      text(MARGIN, heading + place * line + 14, 'font-size="13" fill="#4C5B69"', inOwnOrder(language, shortened(name))),
      text(MARGIN, heading + place * line + 36, `font-size="17" font-weight="700" fill="${color}"`, wait),
    ]),
    '</svg>',
  ].join('');
}
