import type {Language} from '#common/domain/languages';
import type {Occasion} from '#common/domain/notifications/channels';
import {smsText} from '#common/domain/notifications/smsText';
import type {RecordKind} from '#common/domain/practice/personalLink';
import {wallTimeOf} from '#common/domain/time';
import type {PracticeRow} from '#server/db/tables';
import {datesIn} from '#server/words/dates';
import {inOwnOrder, inReadingOrder} from '#server/words/inOrder';
import {MESSAGE_WORDS} from '#server/words/messages';
import type {Message} from './message';

/** One message, worded for both channels. */
export interface Text {
  language: Language;
  subject: string;
  mail: string;
  sms: string;
  link?: string;
}

const DAY_AND_TIME = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;

export function wordText(
  practice: Pick<PracticeRow, 'name' | 'phone' | 'address' | 'timeZone'>,
  {topic, createdAt}: Occasion,
  {kind, language}: {kind: RecordKind; language: Language},
  {at, room = '', preset}: Message,
  link?: string,
): Text {
  const words = MESSAGE_WORDS[language];
  const {timeZone} = practice;
  const quoted = (value: string | null): string => inOwnOrder(language, value ?? '');
  const [name, phone] = [quoted(practice.name), quoted(practice.phone)];
  // An SMS may arrive late, so "Time to leave" says when that was.
  const moment = topic === 'leave_now' ? createdAt : at;
  const dates = datesIn(language, {...DAY_AND_TIME, timeZone});
  const facts = {
    room: quoted(room),
    when: moment ? dates.format(moment) : '',
    time: moment ? wallTimeOf(moment, timeZone) : '',
  };
  const key = preset ?? topic;
  const say = key === 'confirmed' ? words.confirmed[kind] : words.sentences[key];
  const sentence = typeof say === 'string' ? say : say(facts);
  const invitation = kind === 'booking' && topic !== 'cancelled' ? words.seeOrChange : words.details;
  const signature = [name, quoted(practice.address), phone].filter(Boolean).join('\n');
  const paragraphs = link ? [`${invitation}\n${link}`, signature, `${words.keepPrivate} ${words.stop}`] : [signature];
  return {
    language,
    link,
    subject: inReadingOrder(language, `${name}: ${sentence}`),
    mail: [sentence, ...paragraphs].join('\n\n'),
    sms: inReadingOrder(
      language,
      smsText(name, [sentence, link ? `${words.infoAndStop} ${link}` : phone].filter(Boolean).join(' ')),
    ),
  };
}
