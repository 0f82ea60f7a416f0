import type {Language} from '#common/domain/languages';
import type {Occasion} from '#common/domain/notifications/channels';
import {smsText} from '#common/domain/notifications/smsText';
import type {RecordKind} from '#common/domain/practice/personalLink';
import {wallTimeOf} from '#common/domain/time';
import type {PracticeRow} from '#server/db/tables';
import {MESSAGE_WORDS} from '#server/words/messages';
import type {Message} from './message';

/** One message, worded for both channels. */
export interface Text {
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
  {name, phone, address, timeZone}: Pick<PracticeRow, 'name' | 'phone' | 'address' | 'timeZone'>,
  {topic, createdAt}: Occasion,
  {kind, language}: {kind: RecordKind; language: Language},
  {at, room = ''}: Message,
  link?: string,
): Text {
  const words = MESSAGE_WORDS[language];
  // An SMS may arrive late, so "Time to leave" says when that was.
  const moment = topic === 'leave_now' ? createdAt : at;
  const dates = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {...DAY_AND_TIME, timeZone});
  const facts = {room, when: moment ? dates.format(moment) : '', time: moment ? wallTimeOf(moment, timeZone) : ''};
  const say = topic === 'confirmed' ? words.confirmed[kind] : words.sentences[topic];
  const sentence = typeof say === 'string' ? say : say(facts);
  const invitation = kind === 'booking' && topic !== 'cancelled' ? words.seeOrChange : words.details;
  const signature = [name, address, phone].filter(Boolean).join('\n');
  const paragraphs = link ? [`${invitation}\n${link}`, signature, `${words.keepPrivate} ${words.stop}`] : [signature];
  return {
    link,
    subject: `${name}: ${sentence}`,
    mail: [sentence, ...paragraphs].join('\n\n'),
    sms: smsText(name, [sentence, link ? `${words.infoAndStop} ${link}` : phone].filter(Boolean).join(' ')),
  };
}
